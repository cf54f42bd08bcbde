import type { ReactElement } from 'react';

import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { OvenChart } from './OvenChart';
import { OvenResult } from './OvenResult';
import { TemperatureCard } from './TemperatureCard';

export function OvenScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title={t('tabs.oven')} />
      <ScreenScrollView>
        <OvenResult />
        <TemperatureCard />
        <OvenChart />
      </ScreenScrollView>
    </Screen>
  );
}
