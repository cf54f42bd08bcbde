import { countsIngredient } from './countsIngredient';
import { matchName } from './matchName';
import { parseQuantity, type ParsedQuantity } from './parseQuantity';
import { NEUTRAL_DESCRIPTORS } from './tables/descriptors';
import {
  APPROXIMATION_WORDS,
  EXTRACT_WORDS,
  LEADING_WORDS,
  METADATA_WORDS,
  NOT_LEVEL_WORDS,
  SENTENCE_WORDS,
  STEP_START_WORDS,
  UNIT_MODIFIER_WORDS,
  UNIT_SIZE_WORDS,
} from './tables/lineWords';
import { getValue, listStems, stemWord, type Token, tokenize } from './tokenize';
import { isCount } from './writtenQuantity';

/** The tokens of an ingredient line, reordered so that the name follows the amount. */
export interface LocatedAmount {
  tokens: Token[];
  startIndex: number;
  quantity: ParsedQuantity;
}

const MAXIMUM_LABEL_WORD_COUNT = 7;
const LEADING_WORD_SETS = [
  APPROXIMATION_WORDS,
  LEADING_WORDS,
  NOT_LEVEL_WORDS,
  UNIT_SIZE_WORDS,
  UNIT_MODIFIER_WORDS,
];
const LABEL_SEPARATORS = [':', '-', '=', '|', 'x', '×'];

function isLeadingWord(word: string): boolean {
  return LEADING_WORD_SETS.some((words) => words.has(word));
}

/** Removes bullets, checkboxes and the number of a numbered list. */
function removeListMarker(tokens: Token[]): Token[] {
  const isMarker = (token: Token, index: number): boolean =>
    token.type === 'symbol' ||
    (token.value === 'x' && getValue(tokens, index + 1) === ']') ||
    (token.value === 'o' && index === 0);
  const content = tokens.slice(
    Math.max(
      0,
      tokens.findIndex((token, index) => !isMarker(token, index)),
    ),
  );
  const isNumbered =
    /^\d{1,2}$/.test(getValue(content, 0)) && ['.', ')', ':'].includes(getValue(content, 1));
  return isNumbered ? content.slice(2) : content;
}

/** Finds an amount that only qualifiers such as "about" or "a scant" precede. */
function locateLeadingAmount(tokens: Token[]): LocatedAmount | null {
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    const word = getValue(tokens, startIndex);
    const quantity = parseQuantity(tokens, startIndex);
    if (quantity && !isCount(quantity)) return { tokens, startIndex, quantity };
    if (!isLeadingWord(word)) {
      return quantity && countsIngredient(tokens, quantity.endIndex)
        ? { tokens, startIndex, quantity }
        : null;
    }
  }
  return null;
}

function prependSpace(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) => (index === 0 ? { ...token, hasSpaceBefore: true } : token));
}

function isLabel(tokens: readonly Token[]): boolean {
  const words = listStems(tokens);
  const isNutrient = words.length === 1 && words[0] === 'fat';
  return (
    words.length > 0 &&
    words.length <= MAXIMUM_LABEL_WORD_COUNT &&
    !isNutrient &&
    !words.slice(0, 2).some((word) => METADATA_WORDS.has(word))
  );
}

/** Handles "Flour: 2 cups", "Topping: 2 tbsp sugar" and "Juice of 1 lemon". */
function locateLabelledAmount(tokens: Token[]): LocatedAmount | null {
  const numberIndex = tokens.findIndex(
    (token, index) =>
      index > 0 &&
      !isLeadingWord(token.value) &&
      parseQuantity(tokens, index) !== null &&
      getValue(tokens, index + 1) !== 'and',
  );
  const quantity = parseQuantity(tokens, numberIndex);
  if (quantity === null) return null;

  const prefix = tokens.slice(0, numberIndex);
  if (prefix.every((token) => EXTRACT_WORDS.has(token.value))) {
    const note = prefix
      .filter((token) => token.value !== 'of' && token.value !== 'from')
      .map((token) => ({ ...token, text: token.text.toLowerCase() }));
    return locateLeadingAmount([
      ...tokens.slice(numberIndex),
      ...tokenize(','),
      ...prependSpace(note),
    ]);
  }

  const labelLength =
    prefix.findLastIndex(
      (token) => token.type === 'word' && !isLeadingWord(token.value) && token.value !== 'x',
    ) + 1;
  const label = prefix.slice(0, labelLength);
  const gap = prefix.slice(labelLength);
  if (!isLabel(label)) return null;

  const rest = tokens.slice(quantity.endIndex);
  const restWord = rest[0]?.type === 'word' ? stemWord(getValue(rest, 0)) : null;
  const isKnown = matchName(listStems(label)) !== null;
  const hasSeparator = gap.some((token) => LABEL_SEPARATORS.includes(token.value));
  const hasOwnName =
    restWord !== null &&
    !rest.every((token) => token.type !== 'word' || NEUTRAL_DESCRIPTORS.has(token.value));
  if (hasOwnName && !(isKnown && hasSeparator)) {
    return gap.some((token) => token.value === ':')
      ? locateLeadingAmount(tokens.slice(labelLength + 1))
      : null;
  }

  const isSentence =
    STEP_START_WORDS.has(getValue(label, 0)) ||
    label.some((token) => SENTENCE_WORDS.has(token.value) || token.value === 'with') ||
    gap.some((token) => token.value === 'plus' || token.value === 'to');
  if (isSentence || (isCount(quantity) && !isKnown && !hasSeparator)) return null;
  if (isCount(quantity) && rest.length > 0 && !countsIngredient([...rest, ...label], 0))
    return null;
  return locateLeadingAmount([
    ...gap.filter((token) => token.type === 'word' && token.value !== 'x'),
    ...tokens.slice(numberIndex, quantity.endIndex),
    ...prependSpace(label),
    ...gap.filter((token) => token.value === '(' || token.value === ')'),
    ...(restWord === null ? [] : tokenize(',')),
    ...rest,
  ]);
}

/** Finds the amount of an ingredient line. Returns null for headings, steps and other prose. */
export function locateAmount(lineTokens: Token[]): LocatedAmount | null {
  const tokens = removeListMarker(lineTokens);
  return (
    locateLeadingAmount(tokens) ??
    (tokens[0]?.type === 'word' ? locateLabelledAmount(tokens) : null)
  );
}
