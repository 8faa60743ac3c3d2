import { type Language, languageSchema } from '@ochava/contract';
import { createInstance } from 'i18next';

import { en } from './en.ts';
import { es } from './es.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'staff-language';

export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = { en: 'English', es: 'Español' };

function getInitialLanguage(): Language {
  const languageTags = [localStorage.getItem(LANGUAGE_STORAGE_KEY), ...navigator.languages];
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag?.split('-')[0]).data);
  return languages.find(Boolean) ?? 'en';
}

export const i18n = createInstance();
i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
void i18n.init({
  lng: getInitialLanguage(),
  resources: { en: { translation: en }, es: { translation: es } },
  interpolation: { escapeValue: false },
});

export function selectLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}
