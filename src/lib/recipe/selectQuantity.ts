import { type Unit } from '../units';
import type { IngredientLine } from './parseIngredientLine';
import { FLUID_INGREDIENT_IDS } from './tables/ingredientNames';
import type { UnitReading } from './types';
import {
  hasAmbiguousNumber,
  hasOnlyUnits,
  isMass,
  listTerms,
  type WrittenQuantity,
} from './writtenQuantity';

function isInUnits(quantity: WrittenQuantity, ...units: Unit[]): boolean {
  return hasOnlyUnits(quantity, (unit) => units.includes(unit));
}

function findUnitReadings(quantity: WrittenQuantity): readonly UnitReading[] | undefined {
  return listTerms(quantity)
    .map((term) => term.unit?.definition.readings)
    .find(Boolean);
}

function getMatchedId({ match }: IngredientLine): string {
  if (match.type === 'unknown') return '';
  return match.type === 'known' ? match.ingredientId : (match.ingredientIds[0] ?? '');
}

/** Ranks the equivalents of a line, best first: grams, other weights, sticks, volumes. */
function rankQuantity(quantity: WrittenQuantity): number {
  const ambiguityPenalty = hasAmbiguousNumber(quantity) || findUnitReadings(quantity) ? 3 : 0;
  if (!isMass(quantity)) return 6 + ambiguityPenalty;
  if (isInUnits(quantity, 'g', 'kg')) return ambiguityPenalty;
  return (isInUnits(quantity, 'stick') ? 2 : 1) + ambiguityPenalty;
}

/** Selects the measure from which the weight is calculated, or undefined for a plain count. */
export function selectQuantity(line: IngredientLine): WrittenQuantity | undefined {
  const matchedId = getMatchedId(line);
  // In "240 ml/8 oz milk", the ounces are fluid.
  const hasFluidOunces =
    FLUID_INGREDIENT_IDS.has(matchedId) &&
    line.quantities.some((quantity) => isInUnits(quantity, 'ml'));
  const isUsable = (unit: Unit): boolean =>
    (unit !== 'stick' || matchedId === 'butter') && (unit !== 'oz' || !hasFluidOunces);
  return line.quantities
    .filter((quantity) => hasOnlyUnits(quantity, isUsable))
    .sort((left, right) => rankQuantity(left) - rankQuantity(right))[0];
}

/** Finds the measure that the line states in cups or spoons. */
export function findCupsAndSpoons(line: IngredientLine): WrittenQuantity | undefined {
  return line.quantities.find((quantity) => isInUnits(quantity, 'cup', 'tbsp', 'tsp'));
}

/** Lists the possible meanings of the unit of quantity. The list is empty when there is only one. */
export function listUnitReadings(
  line: IngredientLine,
  quantity: WrittenQuantity,
): readonly UnitReading[] {
  const mayBeFluid =
    FLUID_INGREDIENT_IDS.has(getMatchedId(line)) &&
    line.quantities.length === 1 &&
    isInUnits(quantity, 'oz');
  return mayBeFluid ? ['oz', 'floz'] : (findUnitReadings(quantity) ?? []);
}
