import { Fragment, type ReactElement, useState } from 'react';

import { COMMON_TIN_SIZES, TIN_SHAPES, type TinShape, type TinSize } from '../../data/tinSizes';
import { t } from '../../i18n';
import { useTins } from '../../state/appContext';
import type { TinRole } from '../../state/tinsStore';
import { Chip } from '../../ui/Chip';
import { RadioGrid } from '../../ui/RadioGrid';
import { SectionLabel } from '../../ui/SectionLabel';
import { Sheet } from '../../ui/Sheet';
import { useSheetControls } from '../../ui/SheetHost';
import { LengthUnitControl } from './LengthUnitControl';

export function CommonSizesSheet({ role }: { role: TinRole }): ReactElement {
  const tin = useTins((state) => state.tins[role]);
  const updateTin = useTins((state) => state.updateTin);
  const { closeSheet } = useSheetControls();
  // The tin's own unit changes only when a size is chosen.
  const [unit, setUnit] = useState(tin.unit);

  function renderSize(shape: TinShape, size: TinSize): ReactElement {
    const sizeText = String(size[0]);
    const widthText = String(size[1] ?? tin.widthText);
    return (
      <Chip
        key={size.join()}
        text={size.join('×')}
        hint={`${t(`tins.shapes.${shape}`)}, ${size.join(` ${t('tins.by')} `)} ${t(`tins.spokenUnits.${unit}`)}`}
        isSelected={
          shape === tin.shape &&
          unit === tin.unit &&
          sizeText === tin.sizeText &&
          widthText === tin.widthText
        }
        onPress={() => {
          updateTin(role, { shape, unit, sizeText, widthText });
          closeSheet();
        }}
      />
    );
  }

  return (
    <Sheet title={t(`tins.names.${role}`)}>
      <LengthUnitControl
        label={t('tins.commonSizes')}
        selectedUnit={unit}
        onSelect={setUnit}
        testIdPrefix="common-sizes-unit"
      />
      {TIN_SHAPES.map((shape) => (
        <Fragment key={shape}>
          <SectionLabel text={t(`tins.shapes.${shape}`).toUpperCase()} />
          <RadioGrid label={t(`tins.shapes.${shape}`)} columnCount={4}>
            {COMMON_TIN_SIZES[unit][shape].map((size) => renderSize(shape, size))}
          </RadioGrid>
        </Fragment>
      ))}
    </Sheet>
  );
}
