import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthUnit } from '../../data/tinSizes';
import { t } from '../../i18n';
import { spellFractions } from '../../i18n/formatMeasure';
import { createCustomMultiplier, getBatchHint } from '../../lib/multipliers';
import { formatDecimal } from '../../lib/rounding';
import { compareTins } from '../../lib/tins';
import { useTins } from '../../state/appContext';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { ResultCard } from '../../ui/ResultCard';
import { ResultValue } from '../../ui/ResultValue';
import { TinLegendMark, TinOutlines } from './TinOutlines';

const AREA_DECIMALS: Record<LengthUnit, number> = { cm: 0, in: 1 };

function formatBatchHint(multiplier: number): string {
  const hint = getBatchHint(multiplier);
  if (hint.kind === 'near') return t('tins.near', { nearest: hint.nearest.text });
  const bounds = { lower: hint.lower?.text, upper: hint.upper?.text };
  if (hint.lower === undefined) return t('tins.under', bounds);
  return t(hint.upper === undefined ? 'tins.over' : 'tins.between', bounds);
}

export function TinResult(): ReactElement {
  const tins = useTins((state) => state.tins);
  const comparison = compareTins(tins.from, tins.to);
  const cardProps = {
    fill: 'tin',
    emptyText: t('tins.empty'),
    illustration: <TinOutlines comparison={comparison} />,
  } as const;
  if (comparison === null) return <ResultCard {...cardProps} spokenResult={null} />;

  const { unit } = tins.from;
  const amount = createCustomMultiplier(comparison.multiplier).text;
  const batchHint = formatBatchHint(comparison.multiplier);
  const areas = {
    from: formatDecimal(comparison.from.area, AREA_DECIMALS[unit]),
    to: formatDecimal(comparison.to.area, AREA_DECIMALS[unit]),
  };

  const legend = (
    <View style={styles.legend}>
      {(['from', 'to'] as const).map((role) => (
        <View key={role} style={styles.legendItem}>
          <TinLegendMark role={role} />
          <AppText variant="quantitySmall" color="onTin">
            {t(`tins.areas.${role}`, { area: areas[role], unit: t(`tins.units.${unit}`) })}
          </AppText>
        </View>
      ))}
    </View>
  );

  return (
    <ResultCard
      {...cardProps}
      spokenResult={t('tins.spokenResult', {
        amount,
        hint: spellFractions(batchHint),
        ...areas,
        unit: t(`tins.spokenUnits.${unit}`),
      })}
      footer={legend}
    >
      <AppText variant="label" color="onTin">
        {t('tins.scale')}
      </AppText>
      <ResultValue
        segments={[{ text: `×${amount}`, isNumber: true }]}
        color="onTin"
        testID="tin-multiplier"
      />
      <Badge text={batchHint} />
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
});
