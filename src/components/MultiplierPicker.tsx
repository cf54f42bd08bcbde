import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { spellMultiplier } from '../i18n/formatMeasure';
import { BATCH_MULTIPLIERS, type Multiplier } from '../lib/multipliers';
import { useHaptics, useTins } from '../state/appContext';
import { SPACING } from '../theme';
import { Chip } from '../ui/Chip';

interface MultiplierPickerProps {
  selected: Multiplier;
  onSelect: (multiplier: Multiplier) => void;
}

/** The batch buttons, and the tin multiplier while one is applied. */
export function MultiplierPicker({ selected, onSelect }: MultiplierPickerProps): ReactElement {
  const haptics = useHaptics();
  const tinMultiplier = useTins((state) => state.appliedMultiplier);

  function selectMultiplier(multiplier: Multiplier): void {
    haptics.playTap();
    onSelect(multiplier);
  }

  return (
    <View role="radiogroup" aria-label={t('multiplier.group')} style={styles.group}>
      {tinMultiplier !== null && (
        <Chip
          text={t('multiplier.custom', { amount: tinMultiplier.text })}
          hint={spellMultiplier(tinMultiplier)}
          isSelected={selected.isCustom}
          isFullWidth
          testID="multiplier-custom"
          onPress={() => selectMultiplier(tinMultiplier)}
        />
      )}
      {BATCH_MULTIPLIERS.map((multiplier) => (
        <Chip
          key={multiplier.value}
          text={`×${multiplier.text}`}
          hint={spellMultiplier(multiplier)}
          isSelected={!selected.isCustom && selected.value === multiplier.value}
          testID={`multiplier-${multiplier.value}`}
          onPress={() => selectMultiplier(multiplier)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.sm },
});
