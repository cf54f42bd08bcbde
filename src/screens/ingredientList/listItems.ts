import { INGREDIENTS } from '../../data/ingredients';
import { CATEGORIES, type Category } from '../../data/ingredientTypes';
import { isSearchQuery, type SearchMatch, searchIngredients } from '../../lib/searchIngredients';
import { getListPosition, type ListPosition } from '../../ui/listStyles';

export interface RowItem extends SearchMatch, ListPosition {}

export type ListItem =
  { type: 'sectionHeader'; section: Category; rowCount: number } | ({ type: 'row' } & RowItem);

export interface ListItems {
  /** The number of search results, or null for the catalogue. */
  matchCount: number | null;
  /** The first LEADING_ROW_COUNT rows. */
  leadingItems: ListItem[];
  trailingItems: ListItem[];
}

/** How many rows fit between the search field and the keyboard. */
export const LEADING_ROW_COUNT = 5;

function createRows(matches: readonly SearchMatch[]): ListItem[] {
  return matches.map((match, index) => ({
    type: 'row',
    ...match,
    ...getListPosition(index, matches.length),
  }));
}

function createSection(section: Category): [header: ListItem, ...rows: ListItem[]] {
  const ingredients = INGREDIENTS.filter(({ category }) => category === section);
  return [
    { type: 'sectionHeader', section, rowCount: ingredients.length },
    ...createRows(ingredients.map((ingredient) => ({ ingredient, alias: null }))),
  ];
}

export const [FIRST_SECTION_HEADER] = createSection(CATEGORIES[0]);
/** Every item after FIRST_SECTION_HEADER. */
const CATALOGUE_ITEMS = CATEGORIES.flatMap(createSection).slice(1);

/** Returns the search results for query, or the categories when it is blank. */
export function createListItems(query: string): ListItems {
  const isSearch = isSearchQuery(query);
  const items = isSearch ? createRows(searchIngredients(query)) : CATALOGUE_ITEMS;
  return {
    matchCount: isSearch ? items.length : null,
    leadingItems: items.slice(0, LEADING_ROW_COUNT),
    trailingItems: items.slice(LEADING_ROW_COUNT),
  };
}
