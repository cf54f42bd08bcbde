import { floorToInteger, formatDecimal, isWithinTolerance } from './rounding';

export const FRACTION_GLYPHS = ['⅛', '¼', '⅓', '½', '⅔', '¾'] as const;

export type FractionGlyph = (typeof FRACTION_GLYPHS)[number];

/** A whole number plus a kitchen fraction. */
export interface MixedNumber {
  value: number;
  text: string;
}

const FRACTION_VALUES: Record<FractionGlyph, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};

/** Absolute margin that absorbs floating-point error when two values are compared. */
const COMPARISON_MARGIN = 1e-9;

export function createMixedNumber(wholePart: number, glyph?: FractionGlyph): MixedNumber {
  if (glyph === undefined) return { value: wholePart, text: String(wholePart) };
  return { value: wholePart + FRACTION_VALUES[glyph], text: `${wholePart || ''}${glyph}` };
}

/** Lists the mixed numbers from the integer below value to the integer above it, ascending. */
function listCandidates(value: number, glyphs: readonly FractionGlyph[]): MixedNumber[] {
  const wholePart = floorToInteger(value);
  return [
    createMixedNumber(wholePart),
    ...glyphs.map((glyph) => createMixedNumber(wholePart, glyph)),
    createMixedNumber(wholePart + 1),
  ];
}

/** Returns the nearest mixed number. A tie rounds up. */
export function roundToFraction(value: number): MixedNumber {
  return listCandidates(value, FRACTION_GLYPHS).reduce((nearest, candidate) =>
    Math.abs(candidate.value - value) <= Math.abs(nearest.value - value) + COMPARISON_MARGIN
      ? candidate
      : nearest,
  );
}

/** Returns the largest mixed number that does not exceed value. Skips ⅛, which cup sets lack. */
export function floorToCupFraction(value: number): MixedNumber {
  const cupGlyphs = FRACTION_GLYPHS.filter((glyph) => glyph !== '⅛');
  return listCandidates(value, cupGlyphs).reduce((largest, candidate) =>
    candidate.value <= value + COMPARISON_MARGIN ? candidate : largest,
  );
}

/** Formats the nearest mixed number if it is within the relative tolerance, else a decimal. */
export function formatFractionOrDecimal(
  value: number,
  tolerance: number,
  maximumDecimals: number,
): string {
  const nearest = roundToFraction(value);
  return isWithinTolerance(nearest.value, value, tolerance)
    ? nearest.text
    : formatDecimal(value, maximumDecimals);
}
