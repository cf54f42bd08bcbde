import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatAmountHint } from '../../i18n/formatAmountHint';
import { spellFractions } from '../../i18n/formatMeasure';
import { roundToFraction } from '../../lib/fractions';
import { OVEN_RANGES, OVEN_UNITS } from '../../lib/oven';
import { parseAmount } from '../../lib/parseAmount';
import { useOven } from '../../state/appContext';
import { selectOvenTemperature } from '../../state/ovenStore';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FieldHint } from '../../ui/FieldHint';
import { InputCard } from '../../ui/InputCard';
import { KeyRow } from '../../ui/KeyRow';
import { NumberField } from '../../ui/NumberField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useWrappingStyle } from '../../ui/useWrappingStyle';
import { OvenEquivalents } from './OvenEquivalents';

/** The gas marks that a number pad cannot type. */
const FRACTIONAL_GAS_MARKS = ['¼', '½'] as const;

export function TemperatureCard(): ReactElement {
  const oven = useOven((state) => state);
  const { text, unit, setText, setUnit } = oven;
  const fieldStyle = useWrappingStyle(72);
  const unitStyle = useWrappingStyle(208);
  const range = OVEN_RANGES[unit];
  const amount = parseAmount(text, { range });
  const temperature = selectOvenTemperature(oven);

  return (
    <InputCard>
      <View style={styles.row}>
        <NumberField
          label={t('oven.input')}
          value={text}
          onChangeText={setText}
          isInvalid={!amount.ok}
          testID="oven-input"
          style={fieldStyle}
        />
        <SegmentedControl
          label={t('oven.unitGroup')}
          values={OVEN_UNITS}
          selectedValue={unit}
          onSelect={setUnit}
          getText={(value) => t(`oven.units.${value}`)}
          getHint={(value) => t(`oven.spokenUnits.${value}`)}
          testIdPrefix="oven-unit"
          style={unitStyle}
        />
      </View>
      <View style={styles.readout}>
        {temperature && <OvenEquivalents temperature={temperature} />}
        {!amount.ok && (
          <FieldHint
            text={formatAmountHint(amount, t('oven.hints', { returnObjects: true }))}
            testID="oven-hint"
          />
        )}
        {!amount.ok && (
          <AppText variant="caption" color="textMuted" style={styles.rangeHelp}>
            {t(`oven.rangeHelp.${unit}`, {
              minimum: roundToFraction(range.minimum).text,
              maximum: range.maximum,
            })}
          </AppText>
        )}
      </View>
      {unit === 'gas' && (
        <KeyRow
          keys={FRACTIONAL_GAS_MARKS}
          getText={(mark) => t('oven.gasKey', { mark })}
          getHint={spellFractions}
          onPress={setText}
        />
      )}
    </InputCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // As tall as the equivalents, so that the chart does not move when a hint replaces them.
  readout: { minHeight: 46, justifyContent: 'center' },
  rangeHelp: { paddingLeft: SPACING.xl + SPACING.xs },
});
