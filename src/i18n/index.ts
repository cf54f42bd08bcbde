import { createInstance } from 'i18next';

import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // The strings are bundled, so they are ready for the first render.
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
