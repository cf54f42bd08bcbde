import type { ReactElement } from 'react';

import { t } from '../i18n';
import { Notice } from '../ui/Notice';

export function PrivacyNotice(): ReactElement {
  return (
    <Notice
      icon="shield-lock-outline"
      title={t('settings.promiseTitle')}
      text={t('settings.promiseText')}
    />
  );
}
