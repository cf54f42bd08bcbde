import {
  NON_COUNT_WORDS,
  SENTENCE_WORDS,
  STEP_OR_NAME_WORDS,
  STEP_START_WORDS,
} from './tables/lineWords';
import { getValue, skipTokens, stemWord, type Token } from './tokenize';

/** A larger first number of "2 x 20 cm" is a dimension, as in "9 x 13 inch". */
const MAXIMUM_SIZED_ITEM_COUNT = 4;

/** Whether the words from startIndex read like "Cream the butter", unlike "corn on the cob". */
function hasSentenceStart(tokens: readonly Token[], startIndex: number): boolean {
  const words = tokens.slice(startIndex, startIndex + 3).map((token) => token.value);
  const isNounPhrase = [',', '(', 'on', 'in', 'from', 'for'].includes(words[1] ?? '');
  return !isNounPhrase && words.some((word) => SENTENCE_WORDS.has(word));
}

/** Whether the words from startIndex read like "Roll out the pastry.", unlike "roll of pastry". */
function isStepWithFullStop(tokens: readonly Token[], startIndex: number): boolean {
  const firstToken = tokens[startIndex];
  const isCapitalized = firstToken !== undefined && firstToken.text !== firstToken.value;
  return isCapitalized && STEP_OR_NAME_WORDS.has(firstToken.value) && tokens.at(-1)?.value === '.';
}

/** Whether the number that ends at endIndex counts an ingredient, unlike "12 minutes". */
export function countsIngredient(tokens: readonly Token[], endIndex: number): boolean {
  const nextToken = tokens[endIndex];
  const isJoined = nextToken?.hasSpaceBefore === false;
  // "5-spice", "9-inch"
  if (isJoined && nextToken.value === '-' && tokens[endIndex + 1]?.type === 'word') return false;

  // Skips the second dimension of "9 x 13 inch".
  const hasDimension =
    ['x', '×', 'by'].includes(getValue(tokens, endIndex)) &&
    tokens[endIndex + 1]?.type === 'number';
  const wordIndex = skipTokens(
    tokens,
    hasDimension ? endIndex + 2 : endIndex,
    (value) => value === '-',
  );
  const word = getValue(tokens, wordIndex);
  const isSizedItem =
    hasDimension && Number(getValue(tokens, endIndex - 1)) <= MAXIMUM_SIZED_ITEM_COUNT;
  if (NON_COUNT_WORDS.has(word) || NON_COUNT_WORDS.has(stemWord(word))) return isSizedItem;

  const isSentence =
    STEP_START_WORDS.has(word) ||
    isStepWithFullStop(tokens, wordIndex) ||
    word === 'and' ||
    hasSentenceStart(tokens, wordIndex);
  return (
    !isSentence &&
    tokens.slice(endIndex).some((token) => token.type === 'word' && token.value !== 'x')
  );
}
