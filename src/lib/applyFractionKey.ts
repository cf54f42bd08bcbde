import type { FractionGlyph } from './fractions';
import { normalizeNumerals } from './normalizeNumerals';

/** Leading digits that are not the numerator of a fraction, without leading zeros. */
const WHOLE_PART = /^0*([1-9]\d*)(?!\d* ?\/)/;

/** Replaces the fractional part of amountText with glyph: "2.5" and ¼ give "2¼". */
export function applyFractionKey(amountText: string, glyph: FractionGlyph): string {
  const wholePart = WHOLE_PART.exec(normalizeNumerals(amountText))?.[1] ?? '';
  return wholePart + glyph;
}
