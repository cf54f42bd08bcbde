import { INGREDIENTS } from '../data/ingredients';
import type { Ingredient } from '../data/ingredientTypes';
import { splitWords } from './splitWords';

export interface SearchMatch {
  ingredient: Ingredient;
  /** The alias that matched, or null when the name did. */
  alias: string | null;
}

interface IndexEntry extends SearchMatch {
  /** The words, separated by spaces. */
  spacedText: string;
  /** The words without spaces, so that "selfraising" matches. */
  joinedText: string;
  /** The index in joinedText at which each word starts. */
  wordOffsets: number[];
}

/** Match quality, best first. */
const RANK = { exact: 0, firstWordPrefix: 1, wordPrefix: 2, substring: 3 } as const;
/** Added to the rank of an alias match, which sorts it after every name match. */
const ALIAS_RANK_OFFSET = 4;

let searchIndex: IndexEntry[] | undefined;

function createIndexEntry(ingredient: Ingredient, alias: string | null): IndexEntry {
  const words = splitWords(alias ?? ingredient.name);
  const wordOffsets = words.map((_, index) => words.slice(0, index).join('').length);
  return {
    ingredient,
    alias,
    spacedText: words.join(' '),
    joinedText: words.join(''),
    wordOffsets,
  };
}

/** Builds the index on the first call, which keeps it out of start-up. */
export function loadSearchIndex(): IndexEntry[] {
  searchIndex ??= INGREDIENTS.flatMap((ingredient) =>
    [null, ...ingredient.aliases].map((alias) => createIndexEntry(ingredient, alias)),
  );
  return searchIndex;
}

function hasWordPrefix({ joinedText, wordOffsets }: IndexEntry, queryWord: string): boolean {
  return wordOffsets.some((offset) => joinedText.startsWith(queryWord, offset));
}

/** Returns null when entry lacks one of queryWords. */
function rankEntry(entry: IndexEntry, queryWords: string[], joinedQuery: string): number | null {
  if (entry.joinedText === joinedQuery) return RANK.exact;
  if (entry.joinedText.startsWith(joinedQuery)) return RANK.firstWordPrefix;

  let rank: number = RANK.wordPrefix;
  for (const queryWord of queryWords) {
    if (hasWordPrefix(entry, queryWord)) continue;
    if (!entry.spacedText.includes(queryWord)) return null;
    rank = RANK.substring;
  }
  return rank;
}

export function isSearchQuery(query: string): boolean {
  return query.trim() !== '';
}

/** Returns the ingredients whose name, or one alias, contains every word of query, best first. */
export function searchIngredients(query: string): SearchMatch[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];

  const joinedQuery = queryWords.join('');
  const bestMatches = new Map<Ingredient, { alias: string | null; rank: number }>();
  for (const entry of loadSearchIndex()) {
    const entryRank = rankEntry(entry, queryWords, joinedQuery);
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
