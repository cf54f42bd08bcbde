import { Fragment, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import { formatDecimal } from '../../lib/rounding';
import {
  type CupStandard,
  GRAMS_PER_UNIT,
  isVolumeUnit,
  listMassUnits,
  MILLILITRES_PER_UNIT,
  type Unit,
  VOLUME_UNITS,
} from '../../lib/units';
import { useCupStandard } from '../../state/appContext';
import type { ConverterSide, ConverterStore } from '../../state/converterStore';
import { OptionTile } from '../../ui/OptionTile';
import { RadioGrid } from '../../ui/RadioGrid';
import { SectionLabel } from '../../ui/SectionLabel';
import { Sheet } from '../../ui/Sheet';
import { useSheetControls } from '../../ui/SheetHost';

/** Returns the size of unit in ml or g, or the full name of a metric unit. */
function describeUnit(unit: Unit, cupStandard: CupStandard): string {
  if (unit === 'ml' || unit === 'g' || unit === 'kg') return t(`units.${unit}.spokenSingular`);
  return isVolumeUnit(unit)
    ? `${formatDecimal(MILLILITRES_PER_UNIT[cupStandard][unit], 1)} ${t('units.ml.plural')}`
    : `${formatDecimal(GRAMS_PER_UNIT[unit], 1)} ${t('units.g.plural')}`;
}

interface UnitSheetProps {
  store: ConverterStore;
  side: ConverterSide;
}

export function UnitSheet({ store, side }: UnitSheetProps): ReactElement {
  const cupStandard = useCupStandard();
  const { closeSheet } = useSheetControls();
  const { ingredient, selectUnit, [side]: selectedUnit } = useStore(store);
  const groups: { label: string; units: readonly Unit[] }[] = [
    { label: t('converter.volume'), units: VOLUME_UNITS },
    { label: t('converter.weight'), units: listMassUnits(ingredient) },
  ];

  return (
    <Sheet title={t(`converter.${side}`)}>
      {groups.map(({ label, units }) => (
        <Fragment key={label}>
          <SectionLabel text={label} />
          <RadioGrid label={label} columnCount={3}>
            {units.map((unit) => (
              <OptionTile
                key={unit}
                title={t(`units.${unit}.singular`)}
                detail={describeUnit(unit, cupStandard)}
                hint={t(`units.${unit}.spokenPlural`)}
                isSelected={unit === selectedUnit}
                testID={`unit-option-${unit}`}
                onPress={() => {
                  selectUnit(side, unit);
                  closeSheet();
                }}
              />
            ))}
          </RadioGrid>
        </Fragment>
      ))}
    </Sheet>
  );
}
