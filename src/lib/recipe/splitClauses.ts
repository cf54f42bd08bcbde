import { parseQuantity } from './parseQuantity';
import { EXAMPLE_WORDS, REMARK_WORDS } from './tables/lineWords';
import { getValue, type Token } from './tokenize';
import { isCount, type WrittenQuantity } from './writtenQuantity';

/** A run of tokens between two separators, with at most one quantity that has a unit. */
export interface Clause {
  /** All tokens of a clause without a quantity; otherwise those before the quantity. */
  before: Token[];
  quantity: WrittenQuantity | null;
  quantityTokens: Token[];
  after: Token[];
  /** 0 outside brackets. The clauses of one pair of brackets share a positive number. */
  bracketGroup: number;
  /** Whether a comma or semicolon precedes the clause. */
  followsComma: boolean;
}

const OPENING_BRACKETS = ['(', '[', '{'];
const CLOSING_BRACKETS = [')', ']', '}'];
const PUNCTUATION = [',', ';', ':', '|', '=', ...OPENING_BRACKETS, ...CLOSING_BRACKETS];

const DEGREE_WORDS = ['°', 'degrees', 'c', 'f'];

function isSeparator(tokens: readonly Token[], index: number): boolean {
  const value = getValue(tokens, index);
  const nextToken = tokens[index + 1];
  if (value === '/') return nextToken?.type === 'number';
  if (value === '-') return tokens[index]?.hasSpaceBefore === true;
  return PUNCTUATION.includes(value);
}

/** Whether the word at index is the first of a clause: "for dusting", "or 2 small", "110 °F". */
function startsClause(tokens: readonly Token[], index: number): boolean {
  const value = getValue(tokens, index);
  const previousValue = getValue(tokens, index - 1);
  const nextValue = getValue(tokens, index + 1);
  if (previousValue === '-' || previousValue === 'such') return false;
  if (tokens[index]?.type === 'number') return DEGREE_WORDS.includes(nextValue);
  if (value === 'or' || value === 'and') {
    return tokens[index + 1]?.type === 'number' && !nextValue.startsWith('00');
  }
  return REMARK_WORDS.has(value) || EXAMPLE_WORDS.has(value);
}

function createClause(bracketGroup: number, followsComma: boolean): Clause {
  return { before: [], quantity: null, quantityTokens: [], after: [], bracketGroup, followsComma };
}

function isEmpty({ before, quantity }: Clause): boolean {
  return quantity === null && before.length === 0;
}

/** Splits the tokens from startIndex at punctuation, remarks and quantities. */
export function splitClauses(tokens: readonly Token[], startIndex: number): Clause[] {
  let clause = createClause(0, false);
  const clauses = [clause];
  let bracketDepth = 0;
  let bracketGroupCount = 0;
  const appendClause = (followsComma: boolean = false): void => {
    clause = createClause(bracketDepth > 0 ? bracketGroupCount : 0, followsComma);
    clauses.push(clause);
  };

  let nextIndex = startIndex;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    if (OPENING_BRACKETS.includes(token.value)) {
      if (bracketDepth === 0) bracketGroupCount += 1;
      bracketDepth += 1;
    } else if (CLOSING_BRACKETS.includes(token.value)) {
      bracketDepth = Math.max(0, bracketDepth - 1);
    }
    if (isSeparator(tokens, index)) {
      appendClause(token.value === ',' || token.value === ';');
      continue;
    }

    const quantity = parseQuantity(tokens, index);
    if (quantity && !isCount(quantity)) {
      if (clause.quantity) appendClause();
      clause.quantity = quantity;
      clause.quantityTokens = tokens.slice(index, quantity.endIndex);
      nextIndex = quantity.endIndex;
    } else {
      if (!isEmpty(clause) && startsClause(tokens, index)) appendClause();
      (clause.quantity ? clause.after : clause.before).push(token);
    }
  }
  return clauses.filter((candidate) => !isEmpty(candidate));
}
