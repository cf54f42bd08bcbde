import type { Ingredient } from '../data/ingredientTypes';
import {
  type CupStandard,
  GRAMS_PER_UNIT,
  isVolumeUnit,
  MILLILITRES_PER_UNIT,
  type Unit,
  type VolumeUnit,
} from './units';

export interface Quantity {
  amount: number;
  unit: Unit;
}

function getMeasuredSpoonGrams(unit: VolumeUnit, ingredient: Ingredient): number | null {
  if (unit === 'tsp') return ingredient.tspGrams;
  if (unit === 'tbsp') return ingredient.tbspGrams;
  return null;
}

export function convertToGrams(
  { amount, unit }: Quantity,
  ingredient: Ingredient,
  cupStandard: CupStandard,
): number {
  if (!isVolumeUnit(unit)) return amount * GRAMS_PER_UNIT[unit];

  const millilitres = amount * MILLILITRES_PER_UNIT[cupStandard][unit];
  const spoonGrams = getMeasuredSpoonGrams(unit, ingredient);
  if (spoonGrams === null) return millilitres * ingredient.densityGPerMl;
  return (millilitres / MILLILITRES_PER_UNIT.us[unit]) * spoonGrams;
}

export function convertToMillilitres(
  { amount, unit }: Quantity,
  ingredient: Ingredient,
  cupStandard: CupStandard,
): number {
  if (isVolumeUnit(unit)) return amount * MILLILITRES_PER_UNIT[cupStandard][unit];
  return (amount * GRAMS_PER_UNIT[unit]) / ingredient.densityGPerMl;
}

/** Returns the unrounded amount of quantity in toUnit. */
export function convertQuantity(
  quantity: Quantity,
  toUnit: Unit,
  ingredient: Ingredient,
  cupStandard: CupStandard,
): number {
  return isVolumeUnit(toUnit)
    ? convertToMillilitres(quantity, ingredient, cupStandard) /
        MILLILITRES_PER_UNIT[cupStandard][toUnit]
    : convertToGrams(quantity, ingredient, cupStandard) / GRAMS_PER_UNIT[toUnit];
}

export function getGramsPerCup(ingredient: Ingredient, cupStandard: CupStandard): number {
  return convertToGrams({ amount: 1, unit: 'cup' }, ingredient, cupStandard);
}
