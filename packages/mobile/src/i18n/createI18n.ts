// Hermes has no Intl.PluralRules, without which Romanian plurals are wrong.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../services/generated';
import { en } from './en';
import { ro } from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ro: { translation: ro } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
