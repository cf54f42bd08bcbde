import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OVEN_CHART, type OvenRow } from '../../data/ovenChart';
import { t } from '../../i18n';
import { formatGasMark, spellOvenSettings } from '../../i18n/formatOven';
import { findMatchingChartRow } from '../../lib/oven';
import { useOven } from '../../state/appContext';
import { type OvenState, selectOvenTemperature } from '../../state/ovenStore';
import { BORDER_WIDTHS, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { useListStyles } from '../../ui/listStyles';
import { createThemedStyles } from '../../ui/themeContext';

const COLUMNS = ['gas', 'celsius', 'fanCelsius', 'fahrenheit'] as const;

function selectMatchingRow(state: OvenState): OvenRow | undefined {
  const temperature = selectOvenTemperature(state);
  return temperature ? findMatchingChartRow(temperature.gas) : undefined;
}

export function OvenChart(): ReactElement {
  const styles = useStyles();
  const listStyles = useListStyles();
  const matchingRow = useOven(selectMatchingRow);

  function renderRow(row: OvenRow): ReactElement {
    const isMatching = row === matchingRow;
    const settings = spellOvenSettings(row);
    return (
      <View
        key={row.gas}
        accessible
        role="group"
        aria-label={isMatching ? t('oven.matchingRow', { settings }) : settings}
        style={[styles.row, styles.bodyRow, isMatching && styles.matchingRow]}
      >
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="quantity"
            color={isMatching ? 'onAccent' : 'text'}
            style={column === 'gas' ? styles.firstCell : styles.cell}
          >
            {column === 'gas' ? formatGasMark(row.gas) : row[column]}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t('oven.chart')}
      </AppText>
      <View style={listStyles.card}>
        <View aria-hidden style={styles.row}>
          {COLUMNS.map((column) => (
            <AppText
              key={column}
              variant="label"
              color="textMuted"
              style={column === 'gas' ? styles.firstCell : styles.cell}
            >
              {t(`oven.columns.${column}`)}
            </AppText>
          ))}
        </View>
        {OVEN_CHART.map(renderRow)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  bodyRow: { borderTopWidth: BORDER_WIDTHS.soft, borderColor: colors.border },
  matchingRow: { backgroundColor: colors.accent },
  firstCell: { flex: 4 },
  cell: { flex: 5, textAlign: 'right' },
}));
