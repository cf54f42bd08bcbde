const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** Returns the trimmed, non-blank lines of text. */
export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}
