import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';

/** Replaces the root layout after a render error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          title={t('error.title')}
          message={t('error.message')}
          actionLabel={t('error.action')}
          onAction={retry}
        />
      </ScreenScrollView>
    </Screen>
  );
}
