import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING, type Theme } from '../theme';
import { AppText } from './AppText';
import { createThemedStyles, useIsLargeText, useTheme } from './themeContext';
import { useAnnouncement } from './useAnnouncement';

interface ResultCardProps {
  fill: 'primary' | 'oven' | 'tin';
  /** The result in words, announced when it changes. Null shows emptyText in place of children. */
  spokenResult: string | null;
  /** Further detail in words, read on focus but not announced. */
  spokenDetail?: string;
  emptyText: string;
  illustration: ReactNode;
  /** A full-width row under the result and the illustration. */
  footer?: ReactNode;
  children?: ReactNode;
}

function getCardMetrics({ isCompact }: Theme): { padding: number; illustrationSize: number } {
  return isCompact
    ? { padding: SPACING.lg, illustrationSize: 76 }
    : { padding: SPACING.xl, illustrationSize: 116 };
}

/** Returns the side of a result card's illustration and the width that remains for its text. */
export function useResultCardLayout(): { illustrationSize: number; textWidth: number } {
  const theme = useTheme();
  const { padding, illustrationSize } = getCardMetrics(theme);
  const innerWidth =
    useWindowDimensions().width - 2 * (theme.gutter + BORDER_WIDTHS.outline + padding);
  return {
    illustrationSize,
    textWidth: useIsLargeText() ? innerWidth : innerWidth - illustrationSize - SPACING.sm,
  };
}

export function ResultCard({
  fill,
  spokenResult,
  spokenDetail,
  emptyText,
  illustration,
  footer,
  children,
}: ResultCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The empty card keeps the last result's height, so the fields below it do not move.
  const [resultHeight, setResultHeight] = useState(0);
  const isEmpty = spokenResult === null;
  useAnnouncement(spokenResult);

  return (
    <View
      accessible
      role="group"
      aria-label={spokenResult ?? emptyText}
      accessibilityHint={spokenDetail}
      testID="result-card"
    >
      {!isEmpty && <View style={styles.shadow} />}
      <View
        style={[
          styles.card,
          isEmpty
            ? [styles.emptyCard, { minHeight: resultHeight }]
            : { backgroundColor: colors[fill] },
        ]}
        onLayout={({ nativeEvent }) => {
          if (!isEmpty) setResultHeight(nativeEvent.layout.height);
        }}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            {isEmpty ? (
              <AppText variant="heading" color="textMuted">
                {emptyText}
              </AppText>
            ) : (
              children
            )}
          </View>
          {!isLargeText && illustration}
        </View>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { colors, shadowOffsets, colorScheme } = theme;
  const { padding } = getCardMetrics(theme);
  return {
    shadow: {
      ...StyleSheet.absoluteFill,
      borderRadius: RADII.resultCard,
      backgroundColor: colors.outline,
      transform: [{ translateX: shadowOffsets.card }, { translateY: shadowOffsets.card }],
    },
    card: {
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: padding,
      paddingVertical: padding - 6,
      borderRadius: RADII.resultCard,
      borderWidth: BORDER_WIDTHS.outline,
      borderColor: colorScheme === 'light' ? colors.outline : 'transparent',
    },
    emptyCard: {
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
      borderStyle: 'dashed',
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1 },
  };
});
