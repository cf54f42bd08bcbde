import type { ReactElement } from 'react';

import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { ApplyMultiplierButton } from './ApplyMultiplierButton';
import { TinCard } from './TinCard';
import { TinResult } from './TinResult';

export function TinsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title={t('tabs.tins')} />
      <ScreenScrollView>
        <TinResult />
        <TinCard role="from" />
        <TinCard role="to" />
        <ApplyMultiplierButton />
      </ScreenScrollView>
    </Screen>
  );
}
