import type { ReactElement } from 'react';

import appConfig from '../../../app.json';
import { ABOUT_SECTIONS } from '../../data/about';
import { t } from '../../i18n';
import { Notice } from '../../ui/Notice';
import { Article } from './Article';

export function AboutScreen(): ReactElement {
  const versionNotice = (
    <Notice
      title={t('settings.version', { version: appConfig.expo.version })}
      text={t('settings.tagline')}
    />
  );
  return <Article title={t('settings.about')} summary={versionNotice} sections={ABOUT_SECTIONS} />;
}
