import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StackHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState
          title={t('notFound.title')}
          message={t('notFound.message')}
          actionLabel={t('notFound.action')}
          onAction={() => router.dismissTo('/')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
