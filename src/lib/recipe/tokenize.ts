import { normalizeNumerals } from '../normalizeNumerals';
import { splitWords } from '../splitWords';

export interface Token {
  type: 'number' | 'word' | 'symbol';
  /** As written, with ASCII numerals. */
  text: string;
  /** For a word: lower case, without accents or apostrophes. Otherwise equal to text. */
  value: string;
  hasSpaceBefore: boolean;
}

/** Trade marks, footnote marks, Markdown emphasis and prices. */
const DECORATION = /[®™©](?:['’]s)?|[†‡_]|\*(?! ?\d)|[¹²³⁴-⁹]+(?![/⁄])|[$£€] ?\d[\d.,]*/gi;
const PERCENTAGE = /\d+(?:\.\d+)? ?(?:%|per ?cent\b)/;
const FRACTION = /(?:\d+(?: ?[-&+] ?| and | ))?\d+ ?\/ ?\d+/;
const DECIMAL = /\d+(?:[.,]\d+| 0\d\d)*|\.\d+/;
/** Latin, Greek, Cyrillic, Arabic and East Asian letters, without × and ÷. */
const WORD = /[a-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff][a-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff'’]*/;
const TOKEN = new RegExp(
  `( ?)(?:(${PERCENTAGE.source}|${WORD.source})|(${FRACTION.source}|${DECIMAL.source})|\\S)`,
  'gi',
);
const NON_ASCII_LETTER = /[^a-z]/i;

function normalizeWord(word: string): string {
  return NON_ASCII_LETTER.test(word) ? splitWords(word).join('') : word.toLowerCase();
}

/** Splits a line into numbers, words and symbols. A percentage such as "2%" is a word. */
export function tokenize(line: string): Token[] {
  const matches = normalizeNumerals(line.replace(DECORATION, ' ')).matchAll(TOKEN);
  return Array.from(matches, ([match, space, word, number]): Token => {
    const hasSpaceBefore = space !== '';
    if (word !== undefined) {
      return { type: 'word', text: word, value: normalizeWord(word), hasSpaceBefore };
    }
    const text = match.trimStart();
    return { type: number === undefined ? 'symbol' : 'number', text, value: text, hasSpaceBefore };
  });
}

export function isPercentage(word: string): boolean {
  return (word.endsWith('%') || word.endsWith('cent')) && PERCENTAGE.test(word);
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map((token) => (token.hasSpaceBefore ? ` ${token.text}` : token.text))
    .join('')
    .trimStart();
}

/** Returns the value of tokens[index], or '' when index is out of bounds. */
export function getValue(tokens: readonly Token[], index: number): string {
  return tokens[index]?.value ?? '';
}

/** Returns the first index from startIndex whose token does not satisfy shouldSkip. */
export function skipTokens(
  tokens: readonly Token[],
  startIndex: number,
  shouldSkip: (value: string) => boolean,
): number {
  let index = startIndex;
  while (index < tokens.length && shouldSkip(getValue(tokens, index))) index += 1;
  return index;
}

/** Removes a final "s", so that singular and plural compare equal. */
export function stemWord(word: string): string {
  const isPlural =
    word.length > 2 && word.endsWith('s') && !word.endsWith('ss') && !word.endsWith('us');
  return isPlural ? word.slice(0, -1) : word;
}

/** Returns the stemmed words and numbers of tokens, without percentages. A slash becomes "or". */
export function listStems(tokens: readonly Token[]): string[] {
  return tokens
    .filter(({ type, value }) => (type !== 'symbol' || value === '/') && !isPercentage(value))
    .map(({ value }) => (value === '/' ? 'or' : stemWord(value)));
}
