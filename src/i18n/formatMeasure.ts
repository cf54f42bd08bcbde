import type { FractionGlyph } from '../lib/fractions';
import type { Measure, MeasureTerm } from '../lib/measure';
import type { Multiplier } from '../lib/multipliers';
import { t } from '.';

export interface MeasureSegment {
  text: string;
  isNumber: boolean;
}

/** Splits a measure's text into numbers and the words between them. */
export function listMeasureSegments({ terms, isUpperBound }: Measure): MeasureSegment[] {
  const segments = terms.flatMap(({ value, text, unit }, index) => {
    const unitName = t(`units.${unit}.${value > 1 ? 'plural' : 'singular'}`);
    const separator = index < terms.length - 1 ? ' + ' : '';
    return [
      { text, isNumber: true },
      { text: ` ${unitName}${separator}`, isNumber: false },
    ];
  });
  return isUpperBound
    ? [{ text: `${t('measure.lessThan')} `, isNumber: false }, ...segments]
    : segments;
}

/** Returns "¾ cup + 1 tbsp". */
export function formatMeasure(measure: Measure): string {
  return listMeasureSegments(measure)
    .map(({ text }) => text)
    .join('');
}

/** Spells out fraction glyphs, which screen readers skip or misread: "1½" is "1 and one half". */
export function spellFractions(text: string): string {
  return text.replace(/(\d?)([⅛¼⅓½⅔¾])/g, (_, digit: string, glyph: FractionGlyph) =>
    digit === ''
      ? t(`fractions.${glyph}`)
      : `${digit} ${t('measure.and')} ${t(`fractions.${glyph}`)}`,
  );
}

/** Returns "times 1 and one half", for screen readers. */
export function spellMultiplier({ text }: Multiplier): string {
  return t('multiplier.spoken', { amount: spellFractions(text) });
}

function spellTerm({ value, text, unit }: MeasureTerm): string {
  const isSingular = value === 1 || (value < 1 && !text.includes('.'));
  return `${spellFractions(text)} ${t(`units.${unit}.${isSingular ? 'spokenSingular' : 'spokenPlural'}`)}`;
}

/** Returns "three quarters cup plus 1 tablespoon", for screen readers. */
export function spellMeasure({ terms, isUpperBound }: Measure): string {
  const words = terms.map(spellTerm).join(` ${t('measure.plus')} `);
  return isUpperBound ? `${t('measure.lessThan')} ${words}` : words;
}
