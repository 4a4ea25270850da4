// The i18next instance. Keys and interpolation values are typed from the English resources.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as es from './es';
import { LANGUAGES, type Language, type Translation } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources: Record<Language, Translation<typeof en>> = { en: { ...en }, es: { ...es } };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  supportedLngs: LANGUAGES,
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // Text components never parse markup.
  interpolation: { escapeValue: false },
});
