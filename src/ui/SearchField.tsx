import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { AppTextInput } from './AppTextInput';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import { createThemedStyles, useIsLargeText } from './themeContext';

const CLEAR_LABEL = t('search.clearField');

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>): ReactElement {
  const styles = useStyles();
  return (
    <FlatPressable
      aria-label={CLEAR_LABEL}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    >
      <Icon name="close" />
    </FlatPressable>
  );
});

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  testID: string;
}

export const SearchField = memo(function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  testID,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('search.shortPlaceholder') : label}
        variant="body"
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        testID={testID}
      />
      {/* The button stays mounted, so the first keystroke does not have to mount it. */}
      <View style={value === '' && styles.hidden}>
        <ClearButton onChangeText={onChangeText} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colorScheme === 'light' ? colors.outline : colors.textMuted,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.button,
  },
  hidden: { display: 'none' },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
