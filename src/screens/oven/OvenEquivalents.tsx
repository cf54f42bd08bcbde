import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spellFractions } from '../../i18n/formatMeasure';
import { formatGasMark } from '../../i18n/formatOven';
import { OVEN_UNITS, type OvenTemperature, type OvenUnit } from '../../lib/oven';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { useIsLargeText, useTheme } from '../../ui/themeContext';

export function OvenEquivalents({ temperature }: { temperature: OvenTemperature }): ReactElement {
  // "above 9" and three decimals do not fit one line at the large size.
  const isCrowded = useTheme().isCompact || typeof temperature.gas !== 'number';
  const isLargeText = useIsLargeText();
  const values: Record<OvenUnit, string> = {
    celsius: String(temperature.celsius),
    fahrenheit: String(temperature.fahrenheit),
    gas: formatGasMark(temperature.gas),
    fan: String(temperature.fanCelsius),
  };
  return (
    <View style={styles.row} testID="oven-equivalents">
      {OVEN_UNITS.map((unit) => (
        <View
          key={unit}
          style={isLargeText && styles.halfWidth}
          accessible
          role="group"
          aria-label={`${t(`oven.spokenUnits.${unit}`)}: ${spellFractions(values[unit])}`}
        >
          <AppText variant={isCrowded ? 'quantity' : 'quantityLarge'}>{values[unit]}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(unit === 'gas' ? 'oven.gasMark' : `oven.units.${unit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: '47%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
