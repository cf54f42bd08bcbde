import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MeasureSegment } from '../i18n/formatMeasure';
import { type ColorName, MAXIMUM_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { useResultCardLayout } from './ResultCard';
import { useTheme } from './themeContext';

interface ResultValueProps {
  /** Numbers are set at full size, and the words between them smaller. */
  segments: readonly MeasureSegment[];
  color: ColorName;
  testID: string;
}

/** Generous advance widths in em, so that a fitted line does not wrap. */
const CHARACTER_WIDTHS = { digit: 0.62, fraction: 0.9, word: 0.52 };

const MINIMUM_WORD_FONT_SIZE = 17;
const WORD_SIZE_RATIO = 0.42;
/** The natural line height of the quantity font, in em. */
const LINE_HEIGHT_RATIO = 1.28;
/** Two lines at this share of the largest size are no taller than one line at the largest. */
const MINIMUM_SIZE_RATIO = 7 / 16;

function getWordFontSize(fontSize: number): number {
  return Math.max(MINIMUM_WORD_FONT_SIZE, Math.round(fontSize * WORD_SIZE_RATIO));
}

function estimateWidth({ text, isNumber }: MeasureSegment, fontSize: number): number {
  if (!isNumber) return text.length * CHARACTER_WIDTHS.word * getWordFontSize(fontSize);
  const fractionCount = text.match(/[¼-¾⅓-⅞]/g)?.length ?? 0;
  return (
    fontSize *
    ((text.length - fractionCount) * CHARACTER_WIDTHS.digit +
      fractionCount * CHARACTER_WIDTHS.fraction)
  );
}

/** Returns the largest font size at which segments fit one line, or else the minimum size. */
function fitFontSize(
  segments: readonly MeasureSegment[],
  width: number,
  maximumFontSize: number,
): number {
  const minimumFontSize = maximumFontSize * MINIMUM_SIZE_RATIO;
  for (let fontSize = maximumFontSize; fontSize > minimumFontSize; fontSize -= 4) {
    const lineWidth = segments.reduce((sum, segment) => sum + estimateWidth(segment, fontSize), 0);
    if (lineWidth <= width) return fontSize;
  }
  return minimumFontSize;
}

/** Replaces the spaces of a sum with non-breaking ones, except before its plus signs. */
function keepTermsTogether(text: string): string {
  return text.replace(/ (?!\+)/g, '\u00a0');
}

/** The large number of a ResultCard. It shrinks to fit, then wraps, and needs no second layout. */
export function ResultValue({ segments, color, testID }: ResultValueProps): ReactElement {
  const maximumFontSize = useTheme().isCompact ? 48 : 64;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  const fontSize = fitFontSize(
    segments,
    useResultCardLayout().textWidth / fontScale,
    maximumFontSize,
  );

  const isSum = segments.some(({ text }) => text.includes('+'));
  const wordStyle = { fontSize: getWordFontSize(fontSize) };

  return (
    <View style={[styles.container, { minHeight: Math.ceil(maximumFontSize * LINE_HEIGHT_RATIO) }]}>
      <AppText testID={testID} variant="result" color={color} style={{ fontSize }}>
        {segments.map(({ text, isNumber }, index) =>
          isNumber ? (
            text
          ) : (
            <AppText key={index} variant="resultWord" color={color} style={wordStyle}>
              {isSum ? keepTermsTogether(text) : text}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center', marginVertical: -4 } });
