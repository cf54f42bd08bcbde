import type { ReactElement } from 'react';

import { PrivacyNotice } from '../../components/PrivacyNotice';
import { PRIVACY_POLICY } from '../../data/privacyPolicy';
import { t } from '../../i18n';
import { Article } from './Article';

export function PrivacyScreen(): ReactElement {
  return (
    <Article title={t('settings.privacy')} summary={<PrivacyNotice />} sections={PRIVACY_POLICY} />
  );
}
