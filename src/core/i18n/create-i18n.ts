import type { Language } from '@ochava/contract';
import { createInstance, type i18n as I18n, type PostProcessorModule } from 'i18next';

import * as englishMessages from './en';
import * as spanishMessages from './es';
import { convertToArgentineSpanish } from './es-ar';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

/** In Spanish, one o'clock is singular: "a la 1:05", but "a las 2:05". */
const singularHourProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'singularHour',
  process: (message) => message.replace(/\b([Ll]a)s(?= 1:\d\d)/g, '$1'),
};

/** A name that ends with a period, such as "Ochava S.E.", also ends its sentence. */
const singlePeriodProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'singlePeriod',
  process: (message) => message.replace(/([^.])\.\.(?=\s|$)/g, '$1.'),
};

/** @param spanishRegion - The ISO 3166-1 code of the region whose Spanish the rider reads. */
export function createI18n(language: Language = 'en', spanishRegion?: string | null): I18n {
  const regionalMessages =
    spanishRegion === 'AR' ? convertToArgentineSpanish(spanishMessages) : spanishMessages;
  const i18n = createInstance().use(singularHourProcessor).use(singlePeriodProcessor);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: englishMessages }, es: { translation: regionalMessages } },
    interpolation: { escapeValue: false },
    postProcess: [singularHourProcessor.name, singlePeriodProcessor.name],
  });
  return i18n;
}

export function getLanguage(i18n: I18n): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}
