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
  REMARK_WORDS,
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

function getRole(
  clause: Clause,
  nextClause: Clause | undefined,
  isBeforeName: boolean,
): ClassifiedClause['role'] {
  const { before, quantity, after, bracketGroup } = clause;
  if (quantity === null) return hasOtherCount(clause) ? 'extra' : 'description';

  const precedesName = isBeforeName && bracketGroup === 0;
  const hasNoObject = precedesName || after.every(isFiller);
  const firstWord = getValue(before, 0);
  if (getSign(firstWord) !== null) {
    const hasPurpose = REMARK_WORDS.has(getValue(nextClause?.before ?? [], 0));
    const isBare = hasNoObject && before.slice(1).every(isFiller);
    return isBare && bracketGroup === 0 && (precedesName || !hasPurpose) ? 'addend' : 'extra';
  }
  const isAlternative =
    firstWord === 'or' && !isBeforeName && bracketGroup === 0 && after.length > 0;
  // In "2 tsp cocoa 10 ml", the name itself precedes the equivalent.
  const hasNoSubject = precedesName || before.every(isFiller);
  const followsName = before.some(isNameWord);
  const isRestated = hasNoSubject && (followsName ? after.every(isFiller) : hasNoObject);
  return isRestated && !isAlternative ? 'equivalent' : 'extra';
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
  return role === 'equivalent' && before.some(isNameWord) ? before : after;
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
      return { ...clause, role, description: [], isBeforeName };
    }

    const nextClause = clauses
      .slice(index + 1)
      .find((other) => !other.quantity || other.before.length > 0);
    const role = getRole(clause, nextClause, isBeforeName);
    const description = getDescription(clause, role, isBeforeName);
    const classifiedClause = { ...clause, role, description, isBeforeName };

    const introducesOther =
      OTHER_INGREDIENT_WORDS.has(getValue(before, 0)) && !before.slice(1).every(isFiller);
    if (role === 'extra' || (role === 'description' && introducesOther))
      endedGroups.add(bracketGroup);
    if (bracketGroup === 0 && description.some(isNameWord)) isBeforeName = false;
    return classifiedClause;
  });
}
