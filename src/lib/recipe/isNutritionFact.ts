import {
  NUTRIENT_INGREDIENT_WORDS,
  NUTRIENT_WORDS,
  NUTRITION_FILLER_WORDS,
} from './tables/lineWords';
import { isPercentage, type Token } from './tokenize';

function startsWithNumber(tokens: readonly Token[]): boolean {
  return tokens.find(({ type }) => type !== 'symbol')?.type === 'number';
}

/**
 * Whether a line is a row of a nutrition table: "12 g protein". "Salt 0.9 g" can also be an
 * ingredient, so it counts only after previousFact, a row with the same word order.
 */
export function isNutritionFact(
  tokens: readonly Token[],
  previousFact: readonly Token[] | null,
): boolean {
  const continuesTable =
    previousFact !== null && startsWithNumber(previousFact) === startsWithNumber(tokens);
  const isNutrient = (word: string): boolean =>
    NUTRIENT_WORDS.has(word) || (continuesTable && NUTRIENT_INGREDIENT_WORDS.has(word));

  const words = tokens.filter(({ type }) => type === 'word').map(({ value }) => value);
  return (
    words.some(isNutrient) &&
    words.every(
      (word) =>
        NUTRIENT_WORDS.has(word) ||
        NUTRIENT_INGREDIENT_WORDS.has(word) ||
        NUTRITION_FILLER_WORDS.has(word) ||
        isPercentage(word),
    )
  );
}
