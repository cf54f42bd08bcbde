import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { LENGTH_UNITS, type LengthUnit } from '../../data/tinSizes';
import { t } from '../../i18n';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface LengthUnitControlProps {
  label: string;
  selectedUnit: LengthUnit;
  onSelect: (unit: LengthUnit) => void;
  testIdPrefix: string;
  style?: StyleProp<ViewStyle>;
}

export function LengthUnitControl({
  selectedUnit,
  ...controlProps
}: LengthUnitControlProps): ReactElement {
  return (
    <SegmentedControl
      values={LENGTH_UNITS}
      selectedValue={selectedUnit}
      getText={(unit) => t(`tins.units.${unit}`)}
      getHint={(unit) => t(`tins.spokenUnits.${unit}`)}
      {...controlProps}
    />
  );
}
