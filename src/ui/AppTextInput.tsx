import { type ComponentProps, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { MAXIMUM_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme';
import { useTheme } from './themeContext';

interface AppTextInputProps extends ComponentProps<typeof TextInput> {
  'aria-label': string;
  variant: TextVariant;
}

/** A borderless, themed text input. The enclosing field draws the border. */
export function AppTextInput({ variant, style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // The variant's lineHeight is omitted because it misaligns single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={colors.primary}
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
