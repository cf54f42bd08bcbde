import type { Ingredient } from '../data/ingredientTypes';

export const CUP_STANDARDS = ['us', 'metric'] as const;
export const VOLUME_UNITS = ['cup', 'tbsp', 'tsp', 'ml', 'floz', 'tbspAu'] as const;
/** The weight units that a scale displays. */
export const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'] as const;

export type CupStandard = (typeof CUP_STANDARDS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
/** A unit that needs no density: a weight unit or the US butter stick. */
export type MassUnit = WeightUnit | 'stick';
export type Unit = VolumeUnit | MassUnit;

const FIXED_MILLILITRES = { ml: 1, floz: 29.574, tbspAu: 20 };

export const MILLILITRES_PER_UNIT: Record<CupStandard, Record<VolumeUnit, number>> = {
  us: { cup: 236.6, tbsp: 14.787, tsp: 4.929, ...FIXED_MILLILITRES },
  metric: { cup: 250, tbsp: 15, tsp: 5, ...FIXED_MILLILITRES },
};

const GRAMS_PER_OUNCE = 28.3495;

export const GRAMS_PER_UNIT: Record<MassUnit, number> = {
  g: 1,
  kg: 1000,
  oz: GRAMS_PER_OUNCE,
  lb: 453.592,
  stick: 4 * GRAMS_PER_OUNCE,
};

export function isVolumeUnit(unit: Unit): unit is VolumeUnit {
  return unit in MILLILITRES_PER_UNIT.us;
}

export function isWeightUnit(unit: Unit): unit is WeightUnit {
  return !isVolumeUnit(unit) && unit !== 'stick';
}

/** Whether amounts in unit commonly exceed 1000, so that "1.250" could mean 1250. */
export function isCountedInThousands(unit: Unit): boolean {
  return unit === 'g' || unit === 'ml';
}

export function listMassUnits(ingredient: Ingredient): readonly MassUnit[] {
  return ingredient.id === 'butter' ? [...WEIGHT_UNITS, 'stick'] : WEIGHT_UNITS;
}
