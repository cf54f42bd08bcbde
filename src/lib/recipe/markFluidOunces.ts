import { isWithinTolerance } from '../rounding';
import type { IngredientMatch } from './matchIngredient';
import { DRINK_NAMES, LIQUID_IDS } from './tables/ingredientNames';
import { FLUID_OUNCE } from './tables/units';
import { estimateSize, isInUnits, type Term, type WrittenQuantity } from './writtenQuantity';

/** Largest relative difference between ounces as grams and the millilitres that restate them. */
const RESTATEMENT_TOLERANCE = 0.15;

function markTerms(terms: readonly Term[]): Term[] {
  return terms.map((term) => ({
    ...term,
    unit: term.unit && { ...term.unit, definition: FLUID_OUNCE },
  }));
}

/** Reads "oz" as fluid ounces in "2 oz lime juice" and "240 ml/8 oz milk". */
export function markFluidOunces(
  quantities: WrittenQuantity[],
  match: IngredientMatch,
  lastNameWord: string,
): WrittenQuantity[] {
  const isDrink = match.type === 'unknown' && DRINK_NAMES.has(lastNameWord);
  const mayBeLiquid = match.type !== 'known' || LIQUID_IDS.has(match.ingredientId);
  const millilitres = quantities.find((quantity) => isInUnits(quantity, 'ml'));
  const isRestated = (ounces: WrittenQuantity): boolean =>
    millilitres !== undefined &&
    isWithinTolerance(
      estimateSize(ounces.minimum),
      estimateSize(millilitres.minimum),
      RESTATEMENT_TOLERANCE,
    );

  return quantities.map((quantity) =>
    isInUnits(quantity, 'oz') && (isDrink || (mayBeLiquid && isRestated(quantity)))
      ? {
          minimum: markTerms(quantity.minimum),
          maximum: quantity.maximum && markTerms(quantity.maximum),
        }
      : quantity,
  );
}
