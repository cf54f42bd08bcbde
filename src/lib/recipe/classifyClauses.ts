import { getSign } from './parseQuantity';
import type { Clause } from './splitClauses';
import {
  APPROXIMATION_WORDS,
  CONTAINER_WORDS,
  EACH_WORDS,
  EQUIVALENT_WORDS,
  ITEM_SIZE_WORDS,
  NOT_LEVEL_WORDS,
  OTHER_INGREDIENT_WORDS,
  TOTAL_WORDS,
} from './tables/lineWords';
import { getValue, stemWord, type Token } from './tokenize';

export interface ClassifiedClause extends Clause {
  /**
   * - equivalent: restates the amount, "(125 g)".
   * - addend: adds to or subtracts from it, "flour, plus 2 tbsp".
   * - extra: an amount of something else or for another purpose, "plus 2 tbsp for dusting".
   * - description: the name or a note.
   */
  role: 'equivalent' | 'addend' | 'extra' | 'description';
  /** The tokens that describe the ingredient. */
  description: Token[];
  /** Whether no word of the name precedes the quantity. */
  isBeforeName: boolean;
}

const FILLER_WORD_SETS = [
  APPROXIMATION_WORDS,
  EQUIVALENT_WORDS,
  EACH_WORDS,
  TOTAL_WORDS,
  NOT_LEVEL_WORDS,
];

/** Whether token can accompany a restated amount without changing what it measures. */
function isFiller({ value }: Token): boolean {
  return FILLER_WORD_SETS.some((words) => words.has(value)) || CONTAINER_WORDS.has(stemWord(value));
}

function isNameWord(token: Token): boolean {
  return token.type === 'word' && !isFiller(token) && !ITEM_SIZE_WORDS.has(token.value);
}

/** Whether clause gives a count of something else: "plus 1 yolk", "or 6 small". */
function hasOtherCount({ before }: Clause): boolean {
  const firstWord = getValue(before, 0);
  return (firstWord === 'or' || getSign(firstWord) !== null) && before[1]?.type === 'number';
}

/** Returns the words that the quantity of clause applies to: "butter" in "25g/1oz butter". */
function findObject(clause: Clause, laterClauses: readonly Clause[]): Token[] {
  if (!clause.after.every(isFiller)) return clause.after;
  for (const { before, after, bracketGroup, followsComma } of laterClauses) {
    if (bracketGroup !== clause.bracketGroup) continue;
    if (followsComma) break;
    const words = [...before, ...after];
    if (!words.every(isFiller)) return words;
  }
  return [];
}

function getRole(
  clause: Clause,
  laterClauses: readonly Clause[],
  isBeforeName: boolean,
): ClassifiedClause['role'] {
  const { before, quantity, bracketGroup } = clause;
  if (quantity === null) return hasOtherCount(clause) ? 'extra' : 'description';

  const isSigned = getSign(getValue(before, 0)) !== null;
  if (isBeforeName && bracketGroup === 0 && before.slice(isSigned ? 1 : 0).every(isFiller)) {
    return isSigned ? 'addend' : 'equivalent';
  }
  const object = findObject(clause, laterClauses);
  if (isSigned) {
    const isBare = object.length === 0 && before.slice(1).every(isFiller);
    return isBare && bracketGroup === 0 ? 'addend' : 'extra';
  }
  // In "2 tsp cocoa 10 ml", the name itself precedes the equivalent.
  const hasNoSubject = (isBeforeName && bracketGroup === 0) || before.every(isFiller);
  const hasNoObject =
    object.length === 0 || ['in', 'at', 'if', 'with', 'plus'].includes(getValue(object, 0));
  return hasNoSubject && hasNoObject ? 'equivalent' : 'extra';
}

function getDescription(
  clause: Clause,
  role: ClassifiedClause['role'],
  isBeforeName: boolean,
): Token[] {
  const { before, after, bracketGroup } = clause;
  if (role === 'description') return before;
  if (!isBeforeName || bracketGroup > 0) return [];
  if (role === 'extra') return [...before, ...clause.quantityTokens, ...after];
  if (role === 'addend' || !before.some(isNameWord)) return after;
  return before.slice(
    0,
    before.findLastIndex(
      (token) => !isFiller(token) || CONTAINER_WORDS.has(stemWord(token.value)),
    ) + 1,
  );
}

/** Assigns a role to each clause that follows the first amount of a line. */
export function classifyClauses(clauses: readonly Clause[]): ClassifiedClause[] {
  /** Bracket groups, or 0 for the whole line, that have turned to another ingredient. */
  const endedGroups = new Set<number>();
  let isBeforeName = true;

  return clauses.map((clause, index) => {
    const { before, quantity, bracketGroup } = clause;
    if (endedGroups.has(0) || endedGroups.has(bracketGroup)) {
      const role = quantity || hasOtherCount(clause) ? 'extra' : 'description';
      return { role, description: [], isBeforeName, ...clause };
    }

    const role = getRole(clause, clauses.slice(index + 1), isBeforeName);
    const description = getDescription(clause, role, isBeforeName);
    const classifiedClause = {
      role,
      description,
      isBeforeName: isBeforeName && !before.some(isNameWord),
      ...clause,
    };

    const introducesOther =
      OTHER_INGREDIENT_WORDS.has(getValue(before, 0)) && !before.slice(1).every(isFiller);
    if (role === 'extra' || (role === 'description' && introducesOther))
      endedGroups.add(bracketGroup);
    if (bracketGroup === 0 && description.some(isNameWord)) isBeforeName = false;
    return classifiedClause;
  });
}

/** Whether clause restates the amount with one of words: "(6 oz each)". */
export function hasQualifier(clause: ClassifiedClause, words: ReadonlySet<string>): boolean {
  return (
    clause.role === 'equivalent' &&
    [...clause.before, ...clause.after].some(
      (token) => words.has(token.value) && !clause.description.includes(token),
    )
  );
}
