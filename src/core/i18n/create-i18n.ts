import type { Language } from '@ochava/contract';
import { createInstance, type i18n as I18n } from 'i18next';

import * as englishMessages from './en';
import * as spanishMessages from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export function createI18n(language: Language = 'en'): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: englishMessages }, es: { translation: spanishMessages } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function getLanguage(i18n: I18n): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}
