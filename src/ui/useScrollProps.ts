import { Keyboard, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';
import { useTheme } from './themeContext';

function dismissKeyboard(): void {
  Keyboard.dismiss();
}

/** Returns the props that every scroll view and list of a screen shares. */
export function useScrollProps(
  rowGap: number = 0,
): Pick<
  ScrollViewProps,
  'onScrollBeginDrag' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
> {
  const { gutter } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    onScrollBeginDrag: dismissKeyboard,
    // Without this, the first tap only dismisses the keyboard.
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      rowGap,
      paddingHorizontal: gutter,
      paddingTop: SPACING.xs,
      paddingBottom: bottom + SPACING.xl,
    },
  };
}
