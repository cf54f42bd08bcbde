import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../data/ingredientTypes';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';
import type { IconName } from '../../ui/iconGlyphs';

type Section = Category | 'pinned';

const SECTION_ICONS: Record<Section, IconName> = {
  pinned: 'pin',
  flours: 'barley',
  sugars: 'cube-outline',
  dairy: 'egg-outline',
  fats: 'water-outline',
  grains: 'rice',
  nuts: 'peanut-outline',
  leaveners: 'bread-slice-outline',
  spices: 'shaker-outline',
};

interface SectionHeaderProps {
  section: Section;
  rowCount: number;
}

export const SectionHeader = memo(function SectionHeader({
  section,
  rowCount,
}: SectionHeaderProps): ReactElement {
  const isPinned = section === 'pinned';
  return (
    <View style={styles.header}>
      <IconBadge icon={SECTION_ICONS[section]} fill={isPinned ? 'accentMuted' : section} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {t(isPinned ? 'pins.pinned' : `categories.${section}`)}
      </AppText>
      {rowCount > 0 && (
        <AppText aria-hidden variant="quantitySmall" color="textMuted">
          {rowCount}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
