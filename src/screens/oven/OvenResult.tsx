import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { spellOvenSettings } from '../../i18n/formatOven';
import { useOven } from '../../state/appContext';
import { selectOvenTemperature } from '../../state/ovenStore';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { ResultCard } from '../../ui/ResultCard';
import { ResultValue } from '../../ui/ResultValue';
import { OvenDial } from './OvenDial';

export function OvenResult(): ReactElement {
  const temperature = selectOvenTemperature(useOven((state) => state));
  const settings = temperature && {
    celsius: temperature.nearestCelsius,
    fahrenheit: temperature.nearestFahrenheit,
    fanCelsius: temperature.nearestFanCelsius,
    gas: temperature.gas,
  };

  return (
    <ResultCard
      fill="oven"
      spokenResult={settings && t('oven.spokenResult', { settings: spellOvenSettings(settings) })}
      emptyText={t('oven.empty')}
      illustration={<OvenDial celsius={settings?.celsius ?? null} />}
    >
      {settings && (
        <>
          <AppText variant="label" color="onOven">
            {t('oven.nearest')}
          </AppText>
          <ResultValue
            segments={[
              { text: String(settings.celsius), isNumber: true },
              { text: ` ${t('oven.units.celsius')}`, isNumber: false },
            ]}
            color="onOven"
            testID="oven-result"
          />
          <Badge
            text={t('oven.otherSettings', {
              fahrenheit: settings.fahrenheit,
              fan: settings.fanCelsius,
            })}
          />
        </>
      )}
    </ResultCard>
  );
}
