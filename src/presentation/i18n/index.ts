// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../../data/api/types';
import * as resources from './resources';

type Resources = typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Resources]: Resources[Feature]['en'] } };
  }
}

function collectTranslations(language: Language): { translation: object } {
  const entries = Object.entries(resources).map(([feature, resource]) => [feature, resource[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: collectTranslations('en'), zh: collectTranslations('zh') },
  lng: 'zh',
  fallbackLng: false,
  initAsync: false,
  // Text components do not interpret markup.
  interpolation: { escapeValue: false },
});
