import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the only wrapper of Text.
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, MAXIMUM_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme';
import { createThemedStyles } from './themeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[styles.base, styles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, base: { flexShrink: 1 } });

const useColorStyles = createThemedStyles(({ colors }) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
});
