import type { ReactElement } from 'react';

import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { Screen } from '../../ui/Screen';
import { IngredientBrowser } from './IngredientBrowser';

export function IngredientListScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title={t('tabs.ingredients')} />
      <IngredientBrowser />
    </Screen>
  );
}
