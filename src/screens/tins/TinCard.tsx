import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIN_SHAPES } from '../../data/tinSizes';
import { t } from '../../i18n';
import { useTins } from '../../state/appContext';
import type { TinRole } from '../../state/tinsStore';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FlatPressable } from '../../ui/FlatPressable';
import { Icon } from '../../ui/Icon';
import { InputCard } from '../../ui/InputCard';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSheetControls } from '../../ui/SheetHost';
import { useWrappingStyle } from '../../ui/useWrappingStyle';
import { CommonSizesSheet } from './CommonSizesSheet';
import { DimensionField } from './DimensionField';
import { LengthUnitControl } from './LengthUnitControl';

export function TinCard({ role }: { role: TinRole }): ReactElement {
  const { shape, unit } = useTins((state) => state.tins[role]);
  const updateTin = useTins((state) => state.updateTin);
  const { openSheet } = useSheetControls();
  const unitStyle = useWrappingStyle(100);
  const tinName = t(`tins.names.${role}`);

  return (
    <InputCard>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="label">
          {t(`tins.roles.${role}`)}
        </AppText>
        <FlatPressable
          aria-label={t('tins.commonSizesLabel', { tin: tinName })}
          onPress={() => openSheet(<CommonSizesSheet role={role} />)}
          style={styles.sizesButton}
        >
          <AppText variant="captionBold" color="tin">
            {t('tins.commonSizes')}
          </AppText>
          <Icon name="chevron-down" size={18} color="tin" />
        </FlatPressable>
      </View>
      <SegmentedControl
        label={t('tins.shapeGroup', { tin: tinName })}
        values={TIN_SHAPES}
        selectedValue={shape}
        onSelect={(nextShape) => updateTin(role, { shape: nextShape })}
        getText={(value) => t(`tins.shapes.${value}`)}
        testIdPrefix={`tin-${role}-shape`}
      />
      <View style={styles.fieldRow}>
        <DimensionField role={role} dimension="size" />
        {shape === 'rectangle' && <DimensionField role={role} dimension="width" />}
        <LengthUnitControl
          label={t('tins.unitGroup', { tin: tinName })}
          selectedUnit={unit}
          onSelect={(nextUnit) => updateTin(role, { unit: nextUnit })}
          testIdPrefix={`tin-${role}-unit`}
          style={unitStyle}
        />
      </View>
    </InputCard>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the button's touch area overlap the card's padding.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    paddingLeft: 2,
  },
  sizesButton: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
});
