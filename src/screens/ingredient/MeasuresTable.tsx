import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import { formatMeasure, spellMeasure } from '../../i18n/formatMeasure';
import { convertQuantity } from '../../lib/convert';
import { type MeasureTerm, roundConverterResult } from '../../lib/measure';
import type { VolumeUnit } from '../../lib/units';
import { usePreferences } from '../../state/appContext';
import { type ConverterStore, selectWeightUnit } from '../../state/converterStore';
import { BORDER_WIDTHS, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FlatPressable } from '../../ui/FlatPressable';
import { useListStyles } from '../../ui/listStyles';
import { SectionLabel } from '../../ui/SectionLabel';
import { createThemedStyles, useIsLargeText } from '../../ui/themeContext';

type CommonMeasure = MeasureTerm & { unit: VolumeUnit };

const COMMON_MEASURES: readonly CommonMeasure[] = [
  { value: 1, text: '1', unit: 'cup' },
  { value: 3 / 4, text: '¾', unit: 'cup' },
  { value: 2 / 3, text: '⅔', unit: 'cup' },
  { value: 1 / 2, text: '½', unit: 'cup' },
  { value: 1 / 3, text: '⅓', unit: 'cup' },
  { value: 1 / 4, text: '¼', unit: 'cup' },
  { value: 1, text: '1', unit: 'tbsp' },
  { value: 1, text: '1', unit: 'tsp' },
];
const TWO_COLUMNS = [COMMON_MEASURES.slice(0, 4), COMMON_MEASURES.slice(4)];

export function MeasuresTable({ store }: { store: ConverterStore }): ReactElement {
  const styles = useStyles();
  const listStyles = useListStyles();
  const columns = useIsLargeText() ? [COMMON_MEASURES] : TWO_COLUMNS;
  const { cupStandard, weightUnit: defaultUnit } = usePreferences((state) => state.settings);
  const weightUnit = useStore(store, selectWeightUnit) ?? defaultUnit;
  const multiplier = useStore(store, (state) => state.multiplier);
  const { ingredient, loadMeasure } = store.getState();

  function renderRow(term: CommonMeasure, index: number): ReactElement {
    const volume = { terms: [term], isUpperBound: false };
    const amount = convertQuantity(
      { amount: term.value * multiplier.value, unit: term.unit },
      weightUnit,
      ingredient,
      cupStandard,
    );
    const weight = roundConverterResult({ amount, unit: weightUnit }, cupStandard);
    return (
      <FlatPressable
        key={index}
        aria-label={`${formatMeasure(volume)}, ${formatMeasure(weight)}`}
        accessibilityHint={`${spellMeasure(volume)}, ${spellMeasure(weight)}`}
        onPress={() => loadMeasure(term.text, term.unit, weightUnit)}
        style={[styles.row, index > 0 && styles.dividedRow]}
      >
        <AppText variant="quantitySmall" color="textMuted">
          {formatMeasure(volume)}
        </AppText>
        <AppText variant="quantity">{formatMeasure(weight)}</AppText>
      </FlatPressable>
    );
  }

  return (
    <View style={styles.section} testID="measures-table">
      <SectionLabel
        text={t('converter.measures') + (multiplier.value === 1 ? '' : ` × ${multiplier.text}`)}
      />
      <View style={[listStyles.card, styles.table]}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map(renderRow)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  section: { gap: SPACING.md },
  table: {
    flexDirection: 'row',
    gap: isCompact ? SPACING.md : SPACING.xl,
    paddingHorizontal: isCompact ? SPACING.md : SPACING.lg,
  },
  column: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  dividedRow: { borderTopWidth: BORDER_WIDTHS.soft, borderColor: colors.border },
}));
