/** A vulgar fraction, or the superscript numerator of a fraction such as ¹⁄₂. */
const FRACTION_START = /[¼-¾⅐-⅞]|[¹²³⁰⁴-⁹]{1,3}(?=[/⁄])/g;
const FRACTION_BEFORE_DIGIT = /[¼-¾⅐-⅞₀-₉](?=[0-9０-９\u0660-\u0669\u06f0-\u06f9])/g;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Soft hyphen, zero-width characters and bidirectional marks. */
const INVISIBLE_CHARACTER = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/**
 * Rewrites digits, fractions, separators, dashes and spaces as ASCII: "١½" becomes "1 1/2".
 * The result is trimmed and has single spaces.
 */
export function normalizeNumerals(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTER, '')
      // Without the spaces, NFKC would turn 1½ into 11⁄2, and ½2 into 1⁄22.
      .replace(FRACTION_START, ' $&')
      .replace(FRACTION_BEFORE_DIGIT, '$& ')
      .normalize('NFKC')
      // Both Arabic-Indic blocks start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/[\u066c\u060c]/g, ',')
      .replace(/[\u2044\u2215]/g, '/')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
