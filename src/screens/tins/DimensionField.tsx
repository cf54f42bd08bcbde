import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '../../i18n';
import { formatAmountHint } from '../../i18n/formatAmountHint';
import { DIMENSION_RANGES, parseDimension } from '../../lib/tins';
import { useTins } from '../../state/appContext';
import type { TinRole } from '../../state/tinsStore';
import { SPACING } from '../../theme';
import { FieldHint } from '../../ui/FieldHint';
import { NumberField } from '../../ui/NumberField';

/** The field's narrowest width at the default text size. Below it, the row wraps. */
const FIELD_WIDTH = 120;

interface DimensionFieldProps {
  role: TinRole;
  dimension: 'size' | 'width';
}

export function DimensionField({ role, dimension }: DimensionFieldProps): ReactElement {
  const tin = useTins((state) => state.tins[role]);
  const updateTin = useTins((state) => state.updateTin);
  const flexBasis = FIELD_WIDTH * useWindowDimensions().fontScale;
  const textKey = `${dimension}Text` as const;
  const amount = parseDimension(tin[textKey], tin.unit);
  const name = dimension === 'size' ? t(`tins.sizeNames.${tin.shape}`) : t('tins.width');
  const hintValues = { ...DIMENSION_RANGES[tin.unit], unit: t(`tins.units.${tin.unit}`) };

  return (
    <View style={[styles.column, { flexBasis }]}>
      <NumberField
        label={`${t(`tins.spokenRoles.${role}`)}, ${name}`}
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

const styles = StyleSheet.create({ column: { flexGrow: 4, flexShrink: 1, gap: SPACING.xs } });
