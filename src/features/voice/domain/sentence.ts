import { type Language, normalizeSearchText } from '@ochava/contract';

import { PHRASE_TABLES, type PhraseTable } from './phrases/phrase-table';
import { normalizeNumbers } from './spoken-numbers';

export const TRANSCRIPT_MAX_LENGTH = 200;

/** A transcript, prepared for matching against the phrase table of its language. */
export interface Sentence extends PhraseTable {
  /** The normalized transcript, without fillers and with numbers as digits. */
  readonly text: string;
  /** `text` without leading `opener` and trailing `closer` phrases. */
  readonly coreText: string;
  readonly hasIntent: (intentName: keyof PhraseTable['intents']) => boolean;
  /** Restores the letter case and accents that `part` had in the transcript. */
  readonly restoreSpelling: (part: string) => string;
}

export function createSentence(fullTranscript: string, language: Language): Sentence {
  const table = PHRASE_TABLES[language];
  const { filler, opener, closer } = table.values;
  const transcript = fullTranscript.slice(0, TRANSCRIPT_MAX_LENGTH);
  const normalizedText = normalizeSearchText(
    transcript.replace(/(\d)[.,:-](?=\d)/g, '$1').replaceAll('…', ' '),
  );
  const text = normalizeNumbers(filler.removeFrom(normalizedText), table);
  const spellings = new Map(
    transcript.split(/[\s,.¿?¡!]+/).map((word) => [normalizeSearchText(word), word]),
  );

  return {
    ...table,
    text,
    coreText: closer.trimEnd(opener.trimStart(text)),
    hasIntent: (intentName) => table.intents[intentName].isFoundIn(text),
    restoreSpelling: (part) => part.replace(/\S+/g, (word) => spellings.get(word) ?? word),
  };
}
