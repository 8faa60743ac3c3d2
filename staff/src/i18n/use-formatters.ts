import { type Language, languageSchema } from '@ochava/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { createTimeFormatters, type TimeFormatters } from '@/core/i18n/time-formatters';

import { useCity } from '../core/queries.ts';

export interface Formatters extends TimeFormatters {
  readonly t: TFunction;
  readonly language: Language;
  readonly timeZone: string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { timeZone } = useCity();
  const language = languageSchema.parse(i18n.language);
  return { t, language, timeZone, ...createTimeFormatters(t, timeZone) };
}
