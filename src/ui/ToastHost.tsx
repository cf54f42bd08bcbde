import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './themeContext';

const DEFAULT_DURATION_MS = 2000;
/** Places the toast above the tab bar. */
const BOTTOM_OFFSET = 84;

export function showToast(text: string, durationMs: number = DEFAULT_DURATION_MS): void {
  // Android would draw the toast behind the keyboard.
  if (Platform.OS === 'android') Keyboard.dismiss();
  Toast.show({ text1: text, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(text);
}

function ToastMessage({ text, isVisible }: { text?: string; isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <AppText variant="detailBold" color="surface">
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastMessage text={text1} isVisible={isVisible} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gutter }) => ({
  // Taps pass through a toast, and a hidden one rests below the screen.
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    marginHorizontal: gutter,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.inputCard,
    backgroundColor: colors.text,
  },
}));
