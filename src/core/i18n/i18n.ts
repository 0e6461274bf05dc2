// Hermes has no Intl.PluralRules, which i18next needs to select Polish plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../language';
import { en } from './locales/en';
import { pl } from './locales/pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof pl };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pl',
  fallbackLng: 'pl',
  resources: { pl: { translation: pl }, en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'pl';
}
