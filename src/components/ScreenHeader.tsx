import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { createThemedStyles, useIsLargeText, useTheme } from '../ui/themeContext';
import { CupStandardButton } from './CupStandardButton';

/** The header of a tab: its title and the cup standard. */
export function TabHeader({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, styles.wrapping]}>
      <AppText role="heading" variant={isCompact || isLargeText ? 'titleSmall' : 'titleLarge'}>
        {title}
      </AppText>
      <CupStandardButton />
    </View>
  );
}

function navigateBack(): void {
  // A screen opened by a link has no screen below it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a pushed screen: back, the cup standard and an optional action. */
export function StackHeader({ action }: { action?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        testID="back-button"
        onPress={navigateBack}
      />
      <CupStandardButton />
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: gutter,
    paddingVertical: SPACING.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  action: { width: MINIMUM_TOUCH_SIZE },
}));
