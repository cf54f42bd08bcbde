import type { StyleProp, ViewStyle } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { createThemedStyles } from './themeContext';

export const MINIMUM_ROW_HEIGHT = 56;

export interface ListPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export function getListPosition(index: number, rowCount: number): ListPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Returns the style of one row of a list card. Each row draws its share, so lists can virtualize. */
export function useListRowStyle({ isFirst, isLast }: ListPosition): StyleProp<ViewStyle> {
  const styles = useListStyles();
  return [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
}

export const useListStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTHS.soft,
    borderRadius: RADII.list,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MINIMUM_ROW_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: BORDER_WIDTHS.soft,
    borderRightWidth: BORDER_WIDTHS.soft,
    borderBottomWidth: BORDER_WIDTHS.soft,
  },
  firstRow: {
    borderTopWidth: BORDER_WIDTHS.soft,
    borderTopLeftRadius: RADII.list,
    borderTopRightRadius: RADII.list,
  },
  lastRow: { borderBottomLeftRadius: RADII.list, borderBottomRightRadius: RADII.list },
}));
