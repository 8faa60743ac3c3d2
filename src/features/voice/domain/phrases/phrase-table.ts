import type { Language } from '@ochava/contract';

import { ENGLISH_INTENTS, ENGLISH_SCREENS } from './english-commands';
import { ENGLISH_VALUES } from './english-values';
import { SPANISH_INTENTS, SPANISH_SCREENS } from './spanish-commands';
import { SPANISH_VALUES } from './spanish-values';

export interface PhraseTable {
  readonly intents: typeof ENGLISH_INTENTS;
  readonly screens: typeof ENGLISH_SCREENS;
  readonly values: typeof ENGLISH_VALUES;
}

export const PHRASE_TABLES: Readonly<Record<Language, PhraseTable>> = {
  en: { intents: ENGLISH_INTENTS, screens: ENGLISH_SCREENS, values: ENGLISH_VALUES },
  es: { intents: SPANISH_INTENTS, screens: SPANISH_SCREENS, values: SPANISH_VALUES },
};
