import { INGREDIENTS } from '../data/ingredients';
import type { Ingredient } from '../data/ingredientTypes';
import { splitWords } from './splitWords';

export interface SearchMatch {
  ingredient: Ingredient;
  /** The alias that matched, or null when the name did. */
  alias: string | null;
}

interface IndexEntry extends SearchMatch {
  words: string[];
  /** For each word, that word joined to all later ones, so that "selfraising" is a prefix. */
  joinedSuffixes: string[];
}

/** Match quality, best first. */
const RANK = { exact: 0, firstWordPrefix: 1, wordPrefix: 2, substring: 3 } as const;
/** Added to the rank of an alias match, which sorts it after every name match. */
const ALIAS_RANK_OFFSET = 4;

let searchIndex: IndexEntry[] | undefined;

function createIndexEntry(ingredient: Ingredient, alias: string | null): IndexEntry {
  const words = splitWords(alias ?? ingredient.name);
  return {
    ingredient,
    alias,
    words,
    joinedSuffixes: words.map((_, index) => words.slice(index).join('')),
  };
}

/** Builds the index on the first search, which keeps it out of start-up. */
function getSearchIndex(): IndexEntry[] {
  searchIndex ??= INGREDIENTS.flatMap((ingredient) =>
    [null, ...ingredient.aliases].map((alias) => createIndexEntry(ingredient, alias)),
  );
  return searchIndex;
}

function rankEntry({ words, joinedSuffixes }: IndexEntry, queryWords: string[]): number | null {
  const isPrefix = (queryWord: string): boolean =>
    joinedSuffixes.some((suffix) => suffix.startsWith(queryWord));
  const isSubstring = (queryWord: string): boolean =>
    words.some((word) => word.includes(queryWord));

  if (!queryWords.every((queryWord) => isPrefix(queryWord) || isSubstring(queryWord))) return null;

  const joinedQuery = queryWords.join('');
  if (joinedSuffixes[0] === joinedQuery) return RANK.exact;
  if (joinedSuffixes[0]?.startsWith(joinedQuery)) return RANK.firstWordPrefix;
  return queryWords.every(isPrefix) ? RANK.wordPrefix : RANK.substring;
}

/** Returns the ingredients whose name, or one alias, contains every word of query, best first. */
export function searchIngredients(query: string): SearchMatch[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];

  const bestMatches = new Map<Ingredient, { alias: string | null; rank: number }>();
  for (const entry of getSearchIndex()) {
    const entryRank = rankEntry(entry, queryWords);
    if (entryRank === null) continue;
    const rank = entryRank + (entry.alias === null ? 0 : ALIAS_RANK_OFFSET);
    if (rank < (bestMatches.get(entry.ingredient)?.rank ?? Infinity)) {
      bestMatches.set(entry.ingredient, { alias: entry.alias, rank });
    }
  }
  return [...bestMatches]
    .sort(([, left], [, right]) => left.rank - right.rank)
    .map(([ingredient, { alias }]) => ({ ingredient, alias }));
}
