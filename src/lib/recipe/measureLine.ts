import type { Ingredient } from '../../data/ingredientTypes';
import { convertQuantity, convertToGrams, type Quantity } from '../convert';
import { roundToFraction } from '../fractions';
import { type Measure, roundQuantity } from '../measure';
import { isWithinTolerance } from '../rounding';
import { type CupStandard, GRAMS_PER_UNIT, isVolumeUnit } from '../units';
import type { IngredientLine } from './parseIngredientLine';
import { findCupsAndSpoons } from './selectQuantity';
import { UNIT_READING_SIZES } from './tables/units';
import type { ConvertedLine, LineCorrection, RecipeOptions } from './types';
import { estimateSize, type Term, type WrittenQuantity } from './writtenQuantity';

type Measurement = Pick<ConvertedLine, 'grams' | 'measure' | 'maximumMeasure' | 'isWeightStated'>;

/** Largest relative error at which a stated cup or spoon amount keeps its own unit. */
const EXACT_FRACTION_TOLERANCE = 0.02;

/** Applies the user's readings and factor to terms. */
function resolveTerms(
  terms: readonly Term[],
  correction: LineCorrection,
  factor: number,
): Quantity[] {
  const { amountReading = 'smaller', unitReading } = correction;
  return terms.flatMap(({ readings, unit, sign }) => {
    if (unit === null) return [];
    const { size, readings: unitReadings } = unit.definition;
    const hasReading =
      unitReading &&
      (unitReadings?.includes(unitReading) || (size.unit === 'oz' && unitReading === 'floz'));
    const resolvedSize = hasReading ? UNIT_READING_SIZES[unitReading] : size;
    return {
      amount: sign * readings[amountReading] * resolvedSize.amount * factor,
      unit: resolvedSize.unit,
    };
  });
}

function sumGrams(
  quantities: readonly Quantity[],
  ingredient: Ingredient | undefined,
  cupStandard: CupStandard,
): number {
  return quantities.reduce((total, quantity) => {
    if (!isVolumeUnit(quantity.unit))
      return total + quantity.amount * GRAMS_PER_UNIT[quantity.unit];
    return ingredient ? total + convertToGrams(quantity, ingredient, cupStandard) : total;
  }, 0);
}

/** Keeps stated cups and spoons term by term, or returns null if a term is no kitchen fraction. */
function keepCupsAndSpoons(quantities: readonly Quantity[]): Measure | null {
  const isExact = quantities.every(
    ({ amount }) =>
      amount > 0 &&
      isWithinTolerance(roundToFraction(amount).value, amount, EXACT_FRACTION_TOLERANCE),
  );
  const terms = quantities.map(({ amount, unit }) => ({ ...roundToFraction(amount), unit }));
  return isExact ? { terms, isUpperBound: false } : null;
}

function roundVolume(
  quantities: readonly Quantity[],
  areStated: boolean,
  ingredient: Ingredient,
  cupStandard: CupStandard,
): Measure {
  const unit = areStated ? (quantities[0]?.unit ?? 'cup') : 'cup';
  const amount = quantities.reduce(
    (total, quantity) => total + convertQuantity(quantity, unit, ingredient, cupStandard),
    0,
  );
  return (
    (areStated ? keepCupsAndSpoons(quantities) : null) ??
    roundQuantity({ amount, unit }, cupStandard)
  );
}

/** Calculates the result of a line that has no open question. A volume requires ingredient. */
export function measureLine(
  line: IngredientLine,
  quantity: WrittenQuantity,
  ingredient: Ingredient | undefined,
  correction: LineCorrection,
  { target, cupStandard, multiplier, weightUnit = 'g' }: RecipeOptions,
): Measurement {
  const count = (line.weightScope ?? correction.weightScope) === 'each' ? line.firstQuantity : null;
  const resolveBound = (source: WrittenQuantity, bound: keyof WrittenQuantity): Quantity[] => {
    const itemCount = count ? estimateSize(count[bound] ?? count.minimum) : 1;
    return resolveTerms(source[bound] ?? source.minimum, correction, itemCount * multiplier);
  };

  const statedVolume = target === 'volume' ? findCupsAndSpoons(line) : undefined;
  const displayedQuantity = statedVolume ?? quantity;
  const roundBound = (bound: keyof WrittenQuantity): Measure => {
    const quantities = resolveBound(displayedQuantity, bound);
    if (target === 'volume' && ingredient) {
      return roundVolume(quantities, statedVolume !== undefined, ingredient, cupStandard);
    }
    const amount = sumGrams(quantities, ingredient, cupStandard) / GRAMS_PER_UNIT[weightUnit];
    return roundQuantity({ amount, unit: weightUnit }, cupStandard);
  };

  const minimumQuantities = resolveBound(quantity, 'minimum');
  return {
    grams: sumGrams(minimumQuantities, ingredient, cupStandard),
    measure: roundBound('minimum'),
    maximumMeasure: (displayedQuantity.maximum ?? count?.maximum) ? roundBound('maximum') : null,
    isWeightStated: minimumQuantities.every(({ unit }) => !isVolumeUnit(unit)),
  };
}
