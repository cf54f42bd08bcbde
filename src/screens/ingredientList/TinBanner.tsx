import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { useTins } from '../../state/appContext';
import { RADII, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FlatPressable } from '../../ui/FlatPressable';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/themeContext';

/** Shows the applied tin multiplier until it is dismissed. */
export const TinBanner = memo(function TinBanner(): ReactElement | null {
  const styles = useStyles();
  const multiplier = useTins((state) => state.appliedMultiplier);
  const setAppliedMultiplier = useTins((state) => state.setAppliedMultiplier);
  if (multiplier === null) return null;

  return (
    <View style={styles.banner} testID="tin-banner">
      <Icon name="cake-variant-outline" color="onTin" />
      <AppText variant="detailBold" color="onTin" style={styles.text}>
        {t('ingredientList.tinBanner', { amount: multiplier.text })}
      </AppText>
      <FlatPressable
        aria-label={t('ingredientList.tinBannerDismiss')}
        onPress={() => setAppliedMultiplier(null)}
        style={styles.dismissButton}
      >
        <Icon name="close" color="onTin" />
      </FlatPressable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.tin,
  },
  text: { flex: 1 },
  dismissButton: { alignItems: 'center', justifyContent: 'center' },
}));
