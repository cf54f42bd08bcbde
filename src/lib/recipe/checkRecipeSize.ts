import { splitLines } from './splitLines';
import type { RecipeSizeError } from './types';

const MAXIMUM_CHARACTER_COUNT = 50_000;
const MAXIMUM_LINE_COUNT = 1000;

/** Returns the limit that text exceeds, or null. Blank lines do not count as lines. */
export function checkRecipeSize(text: string): RecipeSizeError | null {
  if (text.length > MAXIMUM_CHARACTER_COUNT) {
    return { exceeded: 'characters', count: text.length, limit: MAXIMUM_CHARACTER_COUNT };
  }
  const lineCount = splitLines(text).length;
  return lineCount > MAXIMUM_LINE_COUNT
    ? { exceeded: 'lines', count: lineCount, limit: MAXIMUM_LINE_COUNT }
    : null;
}
