import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { useCupStandard } from '../state/appContext';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { AppText } from '../ui/AppText';
import { FlatPressable } from '../ui/FlatPressable';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { useSheetControls } from '../ui/SheetHost';
import { createThemedStyles } from '../ui/themeContext';
import { CupStandardPicker, formatCupVolume } from './CupStandardPicker';

export function CupStandardButton(): ReactElement {
  const styles = useStyles();
  const cupStandard = useCupStandard();
  const { openSheet, closeSheet } = useSheetControls();
  const text = `${t(`cupStandard.${cupStandard}`)} · ${formatCupVolume(cupStandard)}`;

  function openPicker(): void {
    openSheet(
      <Sheet title={t('cupStandard.title')}>
        <CupStandardPicker onSelect={closeSheet} />
        <AppText variant="detail" color="textMuted">
          {t('cupStandard.help')}
        </AppText>
      </Sheet>,
    );
  }

  return (
    <FlatPressable
      aria-label={t('cupStandard.buttonLabel', { standard: text })}
      testID="cup-standard-button"
      onPress={openPicker}
      style={styles.touchArea}
    >
      <View style={styles.pill}>
        <AppText variant="captionBold">{text}</AppText>
        <Icon name="chevron-down" size={18} />
      </View>
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  touchArea: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? 0 : SPACING.xs,
    minHeight: 36,
    paddingLeft: SPACING.md,
    paddingRight: isCompact ? SPACING.xs : SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: BORDER_WIDTHS.soft,
    borderRadius: RADII.list,
  },
}));
