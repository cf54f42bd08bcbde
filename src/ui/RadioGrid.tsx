import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme';

interface RadioGridProps {
  label: string;
  /** Columns at the default text size. Larger text gets fewer. */
  columnCount: number;
  children: ReactNode;
}

export function RadioGrid({ label, columnCount, children }: RadioGridProps): ReactElement {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const scaledColumnCount = Math.max(1, Math.floor(columnCount / fontScale + 0.25));
  // Rounded down, so that rounding error never wraps the last column.
  const width = `${Math.floor(1000 / scaledColumnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
