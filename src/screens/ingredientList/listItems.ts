import { INGREDIENTS } from '../../data/ingredients';
import { CATEGORIES, type Category, type Ingredient } from '../../data/ingredientTypes';
import { type SearchMatch, searchIngredients } from '../../lib/searchIngredients';
import { getListPosition, type ListPosition } from '../../ui/listStyles';

export interface RowItem extends SearchMatch, ListPosition {}

export type ListItem = { key: string } & (
  { type: 'sectionHeader'; section: Category; rowCount: number } | ({ type: 'row' } & RowItem)
);

export function isSearchQuery(query: string): boolean {
  return query.trim() !== '';
}

/**
 * Rows are keyed by their index among all rows, so a keystroke updates the mounted rows and does
 * not mount new ones.
 */
function createRows(matches: readonly SearchMatch[], firstIndex: number): ListItem[] {
  return matches.map((match, index) => ({
    type: 'row',
    key: `row-${firstIndex + index}`,
    ...match,
    ...getListPosition(index, matches.length),
  }));
}

function createSection(section: Category): ListItem[] {
  const isInSection = ({ category }: Ingredient): boolean => category === section;
  const matches = INGREDIENTS.filter(isInSection).map((ingredient) => ({
    ingredient,
    alias: null,
  }));
  return [
    { type: 'sectionHeader', key: section, section, rowCount: matches.length },
    ...createRows(matches, INGREDIENTS.findIndex(isInSection)),
  ];
}

const CATALOGUE_ITEMS = CATEGORIES.flatMap(createSection);

/** How many rows fit between the search field and the keyboard. */
const LEADING_ROW_COUNT = 5;

interface ListItems {
  /** The first LEADING_ROW_COUNT rows, and the header above them. */
  leadingItems: ListItem[];
  trailingItems: ListItem[];
}

/** Returns the search results for query, or the categories when it is blank. */
export function createListItems(query: string): ListItems {
  const isSearch = isSearchQuery(query);
  const items = isSearch ? createRows(searchIngredients(query), 0) : CATALOGUE_ITEMS;
  const leadingItemCount = LEADING_ROW_COUNT + (isSearch ? 0 : 1);
  return {
    leadingItems: items.slice(0, leadingItemCount),
    trailingItems: items.slice(leadingItemCount),
  };
}
