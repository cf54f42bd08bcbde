import type { Quantity } from '../../convert';
import type { UnitReading } from '../types';

export interface UnitDefinition {
  /** One of this unit. For an ambiguous unit it is nominal and serves comparisons only. */
  size: Quantity;
  /** Full names in the singular; each also matches with a plural "s". */
  names: readonly string[];
  abbreviations: readonly string[];
  /** The possible meanings of an ambiguous unit. */
  readings?: readonly UnitReading[];
  /** Units that add to this one without a "plus": "1 lb 2 oz". */
  subunits?: readonly Quantity['unit'][];
}

export const UNIT_READING_SIZES: Record<UnitReading, Quantity> = {
  tbsp: { amount: 1, unit: 'tbsp' },
  tsp: { amount: 1, unit: 'tsp' },
  oz: { amount: 1, unit: 'oz' },
  floz: { amount: 1, unit: 'floz' },
  pintUs: { amount: 473.176, unit: 'ml' },
  pintUk: { amount: 568.261, unit: 'ml' },
  quartUs: { amount: 946.353, unit: 'ml' },
  quartUk: { amount: 1136.52, unit: 'ml' },
  gallonUs: { amount: 3785.41, unit: 'ml' },
  gallonUk: { amount: 4546.09, unit: 'ml' },
};

function defineUnit(
  amount: number,
  unit: Quantity['unit'],
  names: string,
  abbreviations: string,
  details: Pick<UnitDefinition, 'readings' | 'subunits'> = {},
): UnitDefinition {
  return {
    size: { amount, unit },
    names: names.split(' '),
    abbreviations: abbreviations.split(' '),
    ...details,
  };
}

export const FLUID_OUNCE = defineUnit(1, 'floz', 'fluidounce', 'floz flounce fluidoz');
export const GRAM = defineUnit(1, 'g', 'gram gramme', 'g gr gm grm');
export const TABLESPOON = defineUnit(
  1,
  'tbsp',
  'tablespoon tablespoonful',
  'tbsp tbs tbl tb tblsp tbls tblspn tbspn',
  {
    subunits: ['tsp'],
  },
);
/** A "T" in a line without lower-case letters. */
export const CAPITAL_SPOON: UnitDefinition = { ...TABLESPOON, readings: ['tbsp', 'tsp'] };

export const UNIT_DEFINITIONS: readonly UnitDefinition[] = [
  defineUnit(1, 'cup', 'cup cupful', 'c', { subunits: ['tbsp', 'tsp'] }),
  TABLESPOON,
  defineUnit(1, 'tsp', 'teaspoon teaspoonful', 'tsp t ts tspn teasp'),
  defineUnit(2, 'tsp', 'dessertspoon dessertspoonful', 'dsp dssp dstspn'),
  defineUnit(1, 'ml', 'millilitre milliliter', 'ml cc'),
  defineUnit(10, 'ml', 'centilitre centiliter', 'cl'),
  defineUnit(100, 'ml', 'decilitre deciliter', 'dl'),
  defineUnit(1000, 'ml', 'litre liter', 'l lt ltr'),
  FLUID_OUNCE,
  defineUnit(500, 'ml', 'pint', 'pt', { readings: ['pintUs', 'pintUk'], subunits: ['floz'] }),
  defineUnit(1000, 'ml', 'quart', 'qt', { readings: ['quartUs', 'quartUk'] }),
  defineUnit(4000, 'ml', 'gallon', 'gal', { readings: ['gallonUs', 'gallonUk'] }),
  GRAM,
  defineUnit(1, 'kg', 'kilogram kilogramme kilo', 'kg', { subunits: ['g'] }),
  defineUnit(1, 'oz', 'ounce', 'oz'),
  defineUnit(1, 'lb', 'pound', 'lb', { subunits: ['oz'] }),
  defineUnit(1, 'stick', 'stick', 'stk'),
];
