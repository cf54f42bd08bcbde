import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { AppTextInput } from './AppTextInput';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import { createThemedStyles, useIsLargeText } from './themeContext';

const CLEAR_LABEL = t('search.clearField');

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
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
        testID={testID}
      />
      {value !== '' && (
        <FlatPressable
          aria-label={CLEAR_LABEL}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close" />
        </FlatPressable>
      )}
    </View>
  );
}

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
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
