import type { Language } from '@ochava/contract';

import { ENGLISH_INTENTS, ENGLISH_SCREENS } from './english-commands';
import { ENGLISH_TIMES } from './english-times';
import { ENGLISH_VALUES } from './english-values';
import { SPANISH_INTENTS, SPANISH_SCREENS } from './spanish-commands';
import { SPANISH_TIMES } from './spanish-times';
import { SPANISH_VALUES } from './spanish-values';

interface Phrases {
  readonly intents: typeof ENGLISH_INTENTS;
  readonly screens: typeof ENGLISH_SCREENS;
  readonly values: typeof ENGLISH_VALUES;
  readonly times: typeof ENGLISH_TIMES;
}

export interface PhraseTable extends Phrases {
  /** Returns whether some phrase of a command has `word`. Any other word may be part of a name. */
  readonly isKnownWord: (word: string) => boolean;
}

function createPhraseTable(phrases: Phrases): PhraseTable {
  const { intents, screens, values } = phrases;
  const wordPatterns = [intents, screens, values, values.modes]
    .flatMap((group) => Object.values(group))
    .flatMap((entry) => ('wordPatterns' in entry ? entry.wordPatterns : []));
  const knownWordPattern = new RegExp(`^(?:${[...new Set(wordPatterns)].join('|')})$`);
  return { ...phrases, isKnownWord: (word) => knownWordPattern.test(word) };
}

export const PHRASE_TABLES: Readonly<Record<Language, PhraseTable>> = {
  en: createPhraseTable({
    intents: ENGLISH_INTENTS,
    screens: ENGLISH_SCREENS,
    values: ENGLISH_VALUES,
    times: ENGLISH_TIMES,
  }),
  es: createPhraseTable({
    intents: SPANISH_INTENTS,
    screens: SPANISH_SCREENS,
    values: SPANISH_VALUES,
    times: SPANISH_TIMES,
  }),
};
