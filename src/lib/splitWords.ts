const COMBINING_MARK = /[\u0300-\u036f]/g;
const APOSTROPHE = /['`´‘’ʼ]/g;
/** White space, zero-width characters, dashes and punctuation. */
const WORD_SEPARATOR = /[\s\u200b-\u2015\-,.;:!?()/&"“”]+/;

/** Splits text into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}
