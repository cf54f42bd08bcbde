import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatAmountHint } from '../../i18n/formatAmountHint';
import { DIMENSION_RANGES, parseDimension } from '../../lib/tins';
import { useTins } from '../../state/appContext';
import type { TinRole } from '../../state/tinsStore';
import { SPACING } from '../../theme';
import { FieldHint } from '../../ui/FieldHint';
import { NumberField } from '../../ui/NumberField';
import { useWrappingStyle } from '../../ui/useWrappingStyle';

interface DimensionFieldProps {
  role: TinRole;
  dimension: 'size' | 'width';
}

export function DimensionField({ role, dimension }: DimensionFieldProps): ReactElement {
  const tin = useTins((state) => state.tins[role]);
  const updateTin = useTins((state) => state.updateTin);
  const columnStyle = useWrappingStyle(120);
  const textKey = `${dimension}Text` as const;
  const amount = parseDimension(tin[textKey], tin.unit);
  const name = dimension === 'size' ? t(`tins.sizeNames.${tin.shape}`) : t('tins.width');
  const hintValues = { ...DIMENSION_RANGES[tin.unit], unit: t(`tins.units.${tin.unit}`) };

  return (
    <View style={[columnStyle, styles.column]}>
      <NumberField
        label={`${t(`tins.names.${role}`)}, ${name}`}
        caption={name}
        value={tin[textKey]}
        onChangeText={(text) => updateTin(role, { [textKey]: text })}
        isInvalid={!amount.ok}
        testID={`tin-${role}-${dimension}-input`}
      />
      {!amount.ok && (
        <FieldHint
          text={formatAmountHint(amount, t('tins.hints', { ...hintValues, returnObjects: true }))}
          testID={`tin-${role}-${dimension}-hint`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 4, gap: SPACING.xs } });
