import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { KeepVisibleContext } from './ScreenScrollView';
import { createThemedStyles } from './themeContext';

/** Tells the enclosing InputCard that one of its fields gained or lost focus. */
export const FieldFocusContext = createContext<(hasFocus: boolean) => void>(() => {});

/** A card of fields. As a direct child of ScreenScrollView, it stays whole above the keyboard. */
export function InputCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const keepVisible = use(KeepVisibleContext);
  const bottomOffset = useRef(0);
  const isFocused = useRef(false);

  const changeFocus = useCallback(
    (hasFocus: boolean): void => {
      isFocused.current = hasFocus;
      keepVisible(hasFocus ? bottomOffset.current : null);
    },
    [keepVisible],
  );

  function updateBottomOffset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    bottomOffset.current = layout.y + layout.height;
    if (isFocused.current) keepVisible(bottomOffset.current);
  }

  return (
    <View style={styles.card} onLayout={updateBottomOffset}>
      <FieldFocusContext value={changeFocus}>{children}</FieldFocusContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.inputCard,
  },
}));
