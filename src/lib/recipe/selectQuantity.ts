import { type Unit } from '../units';
import type { IngredientLine } from './parseIngredientLine';
import { DENSE_LIQUID_IDS } from './tables/ingredientNames';
import { GRAM } from './tables/units';
import type { UnitReading } from './types';
import {
  estimateSize,
  hasAmbiguousNumber,
  hasOnlyUnits,
  isInUnits,
  isMass,
  listTerms,
  type WrittenQuantity,
} from './writtenQuantity';

/** Publishers round small equivalents widely: 10 g for ½ oz is within this ratio. */
const MAXIMUM_EQUIVALENT_RATIO = 1.5;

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

/** Returns one ambiguous weight for two that disagree, as in the misprint "25 g/10 oz", or null. */
function combineContradictoryWeights(
  left: WrittenQuantity,
  right: WrittenQuantity,
): WrittenQuantity | null {
  const quantities = [left, right];
  if (
    !quantities.every(
      (quantity) => isMass(quantity) && !quantity.maximum && !hasAmbiguousNumber(quantity),
    )
  )
    return null;

  const sizes = quantities.map((quantity) => estimateSize(quantity.minimum));
  const readings = { smaller: Math.min(...sizes), larger: Math.max(...sizes) };
  if (readings.larger <= readings.smaller * MAXIMUM_EQUIVALENT_RATIO) return null;
  const unit = { definition: GRAM, text: 'g', modifiers: [] };
  return { minimum: [{ readings, unit, sign: 1 }], maximum: null };
}

/** Selects the measure from which the weight is calculated, or undefined for a plain count. */
export function selectQuantity(line: IngredientLine): WrittenQuantity | undefined {
  const matchedId = getMatchedId(line);
  // Millilitres settle whether the fluid ounces of "10 fl oz (275 ml)" are US or UK ones.
  const hasMillilitres = line.quantities.some(
    (quantity) =>
      isInUnits(quantity, 'ml') && !hasAmbiguousNumber(quantity) && !findUnitReadings(quantity),
  );
  const isUsable = (unit: Unit): boolean =>
    (unit !== 'stick' || matchedId === 'butter') && (unit !== 'floz' || !hasMillilitres);
  const [best, second] = line.quantities
    .filter((quantity) => hasOnlyUnits(quantity, isUsable))
    .sort((left, right) => rankQuantity(left) - rankQuantity(right));
  return best && second ? (combineContradictoryWeights(best, second) ?? best) : best;
}

/** Finds the measure that the line states in cups or spoons. */
export function findCupsAndSpoons(line: IngredientLine): WrittenQuantity | undefined {
  return line.quantities.find((quantity) => isInUnits(quantity, 'cup', 'tbsp', 'tsp'));
}

/**
 * Lists the possible meanings of the unit of quantity. The list is empty when there is only one.
 */
export function listUnitReadings(
  line: IngredientLine,
  quantity: WrittenQuantity,
): readonly UnitReading[] {
  const mayBeFluid =
    line.match.type === 'known' &&
    DENSE_LIQUID_IDS.has(line.match.ingredientId) &&
    line.quantities.length === 1 &&
    isInUnits(quantity, 'oz');
  return mayBeFluid ? ['oz', 'floz'] : (findUnitReadings(quantity) ?? []);
}
