import type { ReactElement } from 'react';

import { t } from '../i18n';
import { CUP_STANDARDS, type CupStandard, MILLILITRES_PER_UNIT } from '../lib/units';
import { useCupStandard, usePreferences } from '../state/appContext';
import { OptionTile } from '../ui/OptionTile';
import { RadioGrid } from '../ui/RadioGrid';

export function formatCupVolume(cupStandard: CupStandard): string {
  return `${MILLILITRES_PER_UNIT[cupStandard].cup} ${t('units.ml.plural')}`;
}

export function CupStandardPicker({ onSelect }: { onSelect?: () => void }): ReactElement {
  const selectedStandard = useCupStandard();
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <RadioGrid label={t('cupStandard.title')} columnCount={2}>
      {CUP_STANDARDS.map((cupStandard) => (
        <OptionTile
          key={cupStandard}
          title={t(`cupStandard.${cupStandard}`)}
          detail={formatCupVolume(cupStandard)}
          isSelected={cupStandard === selectedStandard}
          showsCheck
          testID={`cup-standard-${cupStandard}`}
          onPress={() => {
            updateSettings({ cupStandard });
            onSelect?.();
          }}
        />
      ))}
    </RadioGrid>
  );
}
