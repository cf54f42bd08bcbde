import { convertIngredientLine } from './convertIngredientLine';
import { findOvenTemperature } from './findOvenTemperature';
import { isHeading } from './isHeading';
import { parseIngredientLine } from './parseIngredientLine';
import { selectQuantity } from './selectQuantity';
import { splitLines } from './splitLines';
import type { RecipeLine, RecipeOptions } from './types';

function convertLine(text: string, options: RecipeOptions): RecipeLine {
  const correction = options.corrections?.get(text) ?? null;
  const ingredientLine = parseIngredientLine(text);
  const details = ingredientLine
    ? convertIngredientLine(ingredientLine, correction ?? {}, options)
    : (findOvenTemperature(text) ?? { kind: 'text' as const, isHeading: isHeading(text) });
  const acceptsIngredient = ingredientLine !== null && selectQuantity(ingredientLine) !== undefined;
  return { text, correctionKey: text, correction, acceptsIngredient, ...details };
}

/** Returns one RecipeLine per non-blank line of text, in order. Never throws. */
export function convertRecipe(text: string, options: RecipeOptions): RecipeLine[] {
  return splitLines(text).map((line) => convertLine(line, options));
}
