// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Values are rendered as React Native text, never as HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
