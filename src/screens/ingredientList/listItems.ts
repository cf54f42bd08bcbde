import { INGREDIENTS } from '../../data/ingredients';
import { CATEGORIES, type Category, type Ingredient } from '../../data/ingredientTypes';
import { isSearchQuery, type SearchMatch, searchIngredients } from '../../lib/searchIngredients';
import { getListPosition, type ListPosition } from '../../ui/listStyles';

export interface RowItem extends SearchMatch, ListPosition {}

export type ListItem = { key: string } & (
  { type: 'sectionHeader'; section: Category; rowCount: number } | ({ type: 'row' } & RowItem)
);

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

function createSectionHeader(section: Category): ListItem {
  const rowCount = INGREDIENTS.filter(({ category }) => category === section).length;
  return { type: 'sectionHeader', key: section, section, rowCount };
}

function createSection(section: Category): ListItem[] {
  const isInSection = ({ category }: Ingredient): boolean => category === section;
  const matches = INGREDIENTS.filter(isInSection).map((ingredient) => ({
    ingredient,
    alias: null,
  }));
  return [createSectionHeader(section), ...createRows(matches, INGREDIENTS.findIndex(isInSection))];
}

export const FIRST_SECTION_HEADER = createSectionHeader(CATEGORIES[0]);
/** Every item after FIRST_SECTION_HEADER. */
const CATALOGUE_ITEMS = CATEGORIES.flatMap(createSection).slice(1);

/** How many rows fit between the search field and the keyboard. */
const LEADING_ROW_COUNT = 5;

interface ListItems {
  /** The first LEADING_ROW_COUNT rows. */
  leadingItems: ListItem[];
  trailingItems: ListItem[];
}

/** Returns the search results for query, or the categories when it is blank. */
export function createListItems(query: string): ListItems {
  const items = isSearchQuery(query) ? createRows(searchIngredients(query), 0) : CATALOGUE_ITEMS;

  return {
    leadingItems: items.slice(0, LEADING_ROW_COUNT),
    trailingItems: items.slice(LEADING_ROW_COUNT),
  };
}
