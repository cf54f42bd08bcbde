import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { usePinToggle } from '../../components/usePinToggle';
import { t } from '../../i18n';
import { formatDensity } from '../../i18n/formatMeasure';
import { useCupStandard, useIsPinned } from '../../state/appContext';
import { SPACING, TEXT_STYLES } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { useListRowStyle } from '../../ui/listStyles';
import { createThemedStyles, useIsLargeText } from '../../ui/themeContext';
import type { RowItem } from './listItems';

const LONG_PRESS_DURATION_MS = 400;

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const IngredientRow = memo(function IngredientRow({
  ingredient,
  alias,
  isInPinnedSection,
  isFirst,
  isLast,
}: RowItem): ReactElement {
  const styles = useStyles();
  const rowStyle = useListRowStyle({ isFirst, isLast });
  const isLargeText = useIsLargeText();
  const isPinned = useIsPinned(ingredient.id);
  const togglePin = usePinToggle();
  const { cupWeight, density, spoken } = formatDensity(ingredient, useCupStandard());
  const subtitle = capitalize(alias ?? ingredient.aliases[0] ?? '');

  function openIngredient(): void {
    Keyboard.dismiss();
    router.navigate(`/ingredient/${ingredient.id}`);
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${ingredient.name}, ${subtitle}, ${spoken}${isPinned ? `, ${t('pins.pinned')}` : ''}`}
      accessibilityActions={[{ name: 'togglePin', label: t(isPinned ? 'pins.unpin' : 'pins.pin') }]}
      onAccessibilityAction={() => togglePin(ingredient.id)}
      delayLongPress={LONG_PRESS_DURATION_MS}
      onLongPress={() => togglePin(ingredient.id)}
      onPress={openIngredient}
      testID={`${isInPinnedSection ? 'pinned' : 'ingredient'}-row-${ingredient.id}`}
    >
      {/* On Android this Pressable cannot draw per-side borders, so an inner view has the row style. */}
      {({ pressed }) => (
        <View style={[rowStyle, isLargeText && styles.stackedRow, pressed && styles.pressedRow]}>
          <View style={!isLargeText && styles.names}>
            <View style={styles.nameRow}>
              <AppText variant="bodyBold">{ingredient.name}</AppText>
              {isPinned && <Icon name="pin" size={16} color="primary" />}
            </View>
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          <View style={!isLargeText && styles.figures}>
            <AppText variant="quantity">
              {cupWeight}
              <AppText variant="caption" color="textMuted" style={styles.suffix}>
                {t('measure.perCupSuffix')}
              </AppText>
            </AppText>
            <AppText variant="caption" color="textMuted">
              {density}
            </AppText>
          </View>
        </View>
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  pressedRow: { backgroundColor: colors.accentMuted },
  names: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figures: { alignItems: 'flex-end' },
  suffix: { lineHeight: TEXT_STYLES.quantity.lineHeight },
}));
