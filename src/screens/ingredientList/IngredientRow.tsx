import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';

import { usePinToggle } from '../../components/usePinToggle';
import { t } from '../../i18n';
import { formatDensity } from '../../i18n/formatDensity';
import { useCupStandard, useIsPinned } from '../../state/appContext';
import { useListRowStyle } from '../../ui/listStyles';
import { createThemedStyles, useIsLargeText, useTheme } from '../../ui/themeContext';
import type { RowItem } from './listItems';
import { PER_CUP_SUFFIX, RowColumns, RowTextsContext } from './RowColumns';

const LONG_PRESS_DURATION_MS = 400;
const PIN_ACTIONS = [{ name: 'togglePin', label: t('pins.pin') }];
const UNPIN_ACTIONS = [{ name: 'togglePin', label: t('pins.unpin') }];

interface IngredientRowProps extends RowItem {
  testIdPrefix?: string;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const IngredientRow = memo(function IngredientRow({
  ingredient,
  alias,
  testIdPrefix = 'ingredient-row',
  isFirst,
  isLast,
}: IngredientRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = useListRowStyle({ isFirst, isLast });
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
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
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityHint={spoken}
      accessibilityLabel={`${ingredient.name}, ${subtitle}, ${cupWeight}${PER_CUP_SUFFIX}, ${density}${isPinned ? `, ${t('pins.pinned')}` : ''}`}
      accessibilityActions={isPinned ? UNPIN_ACTIONS : PIN_ACTIONS}
      onAccessibilityAction={() => togglePin(ingredient.id)}
      delayLongPress={LONG_PRESS_DURATION_MS}
      onLongPress={() => togglePin(ingredient.id)}
      onPress={openIngredient}
      testID={`${testIdPrefix}-${ingredient.id}`}
      onActiveStateChange={setIsPressed}
      // Android reports no active state while the finger is down, and shows a ripple instead.
      foreground
      rippleColor={colors.border}
    >
      {/* On Android this button cannot draw per-side borders, so an inner view has the row style. */}
      <View style={[rowStyle, isLargeText && styles.stackedRow, isPressed && styles.pressedRow]}>
        <RowTextsContext value={{ name: ingredient.name, subtitle, cupWeight, density }}>
          <RowColumns isPinned={isPinned} isStacked={isLargeText} />
        </RowTextsContext>
      </View>
    </BaseButton>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  pressedRow: { backgroundColor: colors.accentMuted },
}));
