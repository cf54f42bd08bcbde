import { INGREDIENTS } from '../../data/ingredients';
import { CATEGORIES, type Category, type Ingredient } from '../../data/ingredientTypes';
import { findIngredient } from '../../lib/findIngredient';
import type { SearchMatch } from '../../lib/searchIngredients';
import type { Pin } from '../../state/storedRecords';
import { getListPosition, type ListPosition } from '../../ui/listStyles';

export type Section = Category | 'pinned';

export interface RowItem extends SearchMatch, ListPosition {
  isInPinnedSection: boolean;
}

export type ListItem = { key: string } & (
  | { type: 'recipeCard' }
  | { type: 'searchSummary'; matchCount: number }
  | { type: 'sectionHeader'; section: Section; rowCount: number }
  | { type: 'noPins' }
  | ({ type: 'row' } & RowItem)
);

/** The first item keeps this key in both modes, so the scroll position has a constant anchor. */
const FIRST_ITEM_KEY = 'first';

/**
 * Catalogue and search rows are keyed by index, so a keystroke updates the mounted rows and does
 * not mount new ones, each with its own gesture handlers.
 */
function getRowKey(index: number): string {
  return `row-${index}`;
}

function createSection(section: Section, ingredients: readonly Ingredient[]): ListItem[] {
  const isInPinnedSection = section === 'pinned';
  return [
    { type: 'sectionHeader', key: section, section, rowCount: ingredients.length },
    ...ingredients.map((ingredient, index): ListItem => ({
      type: 'row',
      key: isInPinnedSection ? ingredient.id : getRowKey(INGREDIENTS.indexOf(ingredient)),
      ingredient,
      alias: null,
      isInPinnedSection,
      ...getListPosition(index, ingredients.length),
    })),
  ];
}

export function createCatalogueItems(pins: readonly Pin[]): ListItem[] {
  const pinnedIngredients = pins.flatMap((pin) => findIngredient(pin.ingredientId) ?? []);
  return [
    { type: 'recipeCard', key: FIRST_ITEM_KEY },
    ...createSection('pinned', pinnedIngredients),
    ...(pins.length === 0 ? [{ type: 'noPins', key: 'no-pins' } as const] : []),
    ...CATEGORIES.flatMap((category) =>
      createSection(
        category,
        INGREDIENTS.filter((ingredient) => ingredient.category === category),
      ),
    ),
  ];
}

export function createSearchItems(matches: readonly SearchMatch[]): ListItem[] {
  return [
    { type: 'searchSummary', key: FIRST_ITEM_KEY, matchCount: matches.length },
    ...matches.map((match, index): ListItem => ({
      type: 'row',
      key: getRowKey(index),
      ...match,
      isInPinnedSection: false,
      ...getListPosition(index, matches.length),
    })),
  ];
}
