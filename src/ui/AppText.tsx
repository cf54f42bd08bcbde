import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the only wrapper of Text.
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAXIMUM_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme';
import { useTheme } from './themeContext';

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
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[styles.base, styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, base: { flexShrink: 1 } });
