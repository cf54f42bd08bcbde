import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import { formatAmountHint } from '../../i18n/formatAmountHint';
import { spellFractions } from '../../i18n/formatMeasure';
import { FRACTION_GLYPHS } from '../../lib/fractions';
import { useCupStandard, useHaptics } from '../../state/appContext';
import {
  type ConverterState,
  type ConverterStore,
  parseConverterAmount,
} from '../../state/converterStore';
import { FieldHint } from '../../ui/FieldHint';
import { IconButton } from '../../ui/IconButton';
import { InputCard } from '../../ui/InputCard';
import { KeyRow } from '../../ui/KeyRow';
import { NumberField } from '../../ui/NumberField';
import { useTheme } from '../../ui/themeContext';
import { useWrappingStyle } from '../../ui/useWrappingStyle';
import { UnitButton } from './UnitButton';

function selectHint({ amountText, fromUnit }: ConverterState): string | null {
  const amount = parseConverterAmount(amountText, fromUnit);
  return amount.ok ? null : formatAmountHint(amount, t('converter.hints', { returnObjects: true }));
}

function AmountField({
  store,
  isInvalid,
}: {
  store: ConverterStore;
  isInvalid: boolean;
}): ReactElement {
  const amountText = useStore(store, (state) => state.amountText);
  const fieldStyle = useWrappingStyle(72);
  return (
    <NumberField
      label={t('converter.amount')}
      value={amountText}
      onChangeText={store.getState().setAmountText}
      isInvalid={isInvalid}
      testID="amount-input"
      style={fieldStyle}
    />
  );
}

export function AmountCard({ store }: { store: ConverterStore }): ReactElement {
  const haptics = useHaptics();
  const cupStandard = useCupStandard();
  const hint = useStore(store, selectHint);
  const unitsStyle = useWrappingStyle(useTheme().isCompact ? 180 : 196);
  const { swapUnits, pressFractionKey } = store.getState();

  return (
    <InputCard>
      <View style={styles.row}>
        <AmountField store={store} isInvalid={hint !== null} />
        <View style={[styles.units, unitsStyle]}>
          <UnitButton store={store} side="fromUnit" />
          <IconButton
            icon="swap-horizontal"
            label={t('converter.swap')}
            isRound
            testID="swap-button"
            onPress={() => {
              haptics.playTap();
              swapUnits(cupStandard);
            }}
          />
          <UnitButton store={store} side="toUnit" />
        </View>
      </View>
      {hint !== null && <FieldHint text={hint} testID="amount-hint" />}
      <KeyRow keys={FRACTION_GLYPHS} getHint={spellFractions} onPress={pressFractionKey} />
    </InputCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  units: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
