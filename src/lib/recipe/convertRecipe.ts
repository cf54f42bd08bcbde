import { convertIngredientLine } from './convertIngredientLine';
import { findOvenTemperature } from './findOvenTemperature';
import { isHeading } from './isHeading';
import { isNutritionFact } from './isNutritionFact';
import { type IngredientLine, parseIngredientLine } from './parseIngredientLine';
import { selectQuantity } from './selectQuantity';
import { splitLines } from './splitLines';
import { type Token, tokenize } from './tokenize';
import type { RecipeLine, RecipeOptions } from './types';

/** A longer line is prose. The limit also bounds the time that one line takes. */
const MAXIMUM_INGREDIENT_LINE_LENGTH = 400;

function convertLine(
  text: string,
  ingredientLine: IngredientLine | null,
  options: RecipeOptions,
): RecipeLine {
  const correction = options.corrections?.get(text) ?? null;
  const details = ingredientLine
    ? convertIngredientLine(ingredientLine, correction ?? {}, options)
    : (findOvenTemperature(text) ?? { kind: 'text' as const, isHeading: isHeading(text) });
  const acceptsIngredient = ingredientLine !== null && selectQuantity(ingredientLine) !== undefined;
  return { text, correctionKey: text, correction, acceptsIngredient, ...details };
}

/** Returns one RecipeLine per non-blank line of text, in order. Never throws. */
export function convertRecipe(text: string, options: RecipeOptions): RecipeLine[] {
  let nutritionFact: Token[] | null = null;
  return splitLines(text).map((line) => {
    const tokens = line.length <= MAXIMUM_INGREDIENT_LINE_LENGTH ? tokenize(line) : [];
    nutritionFact = isNutritionFact(tokens, nutritionFact) ? tokens : null;
    return convertLine(line, nutritionFact ? null : parseIngredientLine(tokens), options);
  });
}
