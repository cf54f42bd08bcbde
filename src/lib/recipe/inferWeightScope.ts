import { type ClassifiedClause, hasQualifier } from './classifyClauses';
import { CONTAINER_WORDS, EACH_WORDS, PORTION_WORDS, TOTAL_WORDS } from './tables/lineWords';
import { listStems } from './tokenize';
import type { WeightScope } from './types';
import { estimateSize } from './writtenQuantity';

const MAXIMUM_EGG_GRAMS = 75;

function isItemWord(word: string): boolean {
  return CONTAINER_WORDS.has(word) || PORTION_WORDS.has(word);
}

/** Whether the size is written as an adjective, with its unit in the singular: "(6 ounce)". */
function hasSingularUnit({ quantity }: ClassifiedClause): boolean {
  const term = quantity?.minimum[0];
  const unitText = term?.unit?.text.toLowerCase();
  return unitText === 'ounce' || (unitText === 'pound' && (term?.readings.smaller ?? 0) > 1);
}

/** Whether the size could be that of a single whole egg: "3 eggs (50 g)". */
function mayWeighOneEgg({ quantity }: ClassifiedClause, words: readonly string[]): boolean {
  const isWholeEgg = words.includes('egg') && !words.includes('yolk') && !words.includes('white');
  return isWholeEgg && estimateSize(quantity?.minimum ?? []) <= MAXIMUM_EGG_GRAMS;
}

/** Returns whether the measure after a count is that of each item, or null if it is ambiguous. */
export function inferWeightScope(clauses: readonly ClassifiedClause[]): WeightScope | null {
  const sizeIndex = clauses.findIndex((clause) => clause.role === 'equivalent');
  const size = clauses[sizeIndex];
  if (size === undefined) return 'total';

  const statesEach = clauses.some((clause) => hasQualifier(clause, EACH_WORDS));
  const statesTotal = clauses.some((clause) => hasQualifier(clause, TOTAL_WORDS));
  if (statesEach && statesTotal) return null;
  if (statesEach || statesTotal) return statesEach ? 'each' : 'total';

  const words = listStems(clauses.flatMap((clause) => clause.description));
  const wordsBeforeSize = listStems([
    ...clauses.slice(0, sizeIndex).flatMap((clause) => clause.description),
    ...size.before,
  ]);
  const followsNoun = !size.isBeforeName || wordsBeforeSize.some(isItemWord);
  if (mayWeighOneEgg(size, words)) return null;
  // A stray "each" may or may not refer to the size: "4 potatoes (8 oz), each halved".
  if (followsNoun)
    return wordsBeforeSize.some(isItemWord) || words.includes('each') ? null : 'total';

  if (size.bracketGroup === 0 && !size.followsComma) return 'each';
  if (words.some((word) => word === 'egg' || word === 'yolk') && !words.some(isItemWord))
    return 'total';
  if (hasSingularUnit(size)) return 'each';
  const isApproximate = size.before.length > 0;
  // "2 (500 ml) cups chicken stock" counts cups, not chickens.
  const countsItems = words[0] !== 'cup' && words.some(isItemWord);
  return countsItems && !isApproximate ? 'each' : null;
}

/**
 * Keeps only the first run of sizes after a count: "2 (8 oz) packs cheese (450 g)" has two scopes.
 */
export function removeLaterSizes(clauses: readonly ClassifiedClause[]): ClassifiedClause[] {
  let hasSize = false;
  let hasRunEnded = false;
  return clauses.filter(({ role, description, isBeforeName }) => {
    if (hasRunEnded) return role !== 'equivalent';
    const endsWithSize = role === 'equivalent' && !isBeforeName;
    hasSize ||= role === 'equivalent';
    hasRunEnded = hasSize && description.length > 0 && !endsWithSize;
    return true;
  });
}
