import { splitWords } from '../splitWords';
import { HEADING_WORDS } from './tables/lineWords';

const MAXIMUM_HEADING_LENGTH = 60;
const MAXIMUM_UNMARKED_WORD_COUNT = 6;

/** Whether a line without an amount looks like a heading: "For the icing:", "Method". */
export function isHeading(line: string): boolean {
  if (line.length > MAXIMUM_HEADING_LENGTH) return false;
  if (line.endsWith(':') || line.startsWith('#')) return true;

  const words = splitWords(line);
  if (words.length === 1) return HEADING_WORDS.has(words[0] ?? '');
  const isSentence = /[,.]/.test(line) || words.length > MAXIMUM_UNMARKED_WORD_COUNT;
  return !isSentence && (words[0] === 'for' || words[0] === 'to');
}
