import { INGREDIENTS } from '../data/ingredients';
import type { Ingredient } from '../data/ingredientTypes';

const INGREDIENTS_BY_ID = new Map(INGREDIENTS.map((ingredient) => [ingredient.id, ingredient]));

export function findIngredient(ingredientId: string): Ingredient | undefined {
  return INGREDIENTS_BY_ID.get(ingredientId);
}
