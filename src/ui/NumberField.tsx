import { type ReactElement, use, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFocusContext } from './InputCard';
import { createThemedStyles, useTheme } from './themeContext';

interface NumberFieldProps {
  label: string;
  /** A short visible label at the end of the field. */
  caption?: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

export function NumberField({
  label,
  caption,
  isInvalid,
  style,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const notifyCard = use(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    notifyCard(hasFocus);
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <AppTextInput
        aria-label={label}
        variant={isCompact ? 'quantity' : 'quantityLarge'}
        inputMode="decimal"
        // On iOS this adds a Done bar to the number pad, which has no return key.
        returnKeyType="done"
        selectTextOnFocus
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={styles.input}
        {...inputProps}
      />
      {caption !== undefined && (
        <AppText aria-hidden variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTHS.soft,
    borderColor: colors.textMuted,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
  caption: { flexShrink: 0, paddingRight: SPACING.md },
}));
