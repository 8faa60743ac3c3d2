import { type Language, normalizeSearchText } from '@ochava/contract';

import { type CityNames, maskNames, NO_CITY_NAMES } from './mask-names';
import { PHRASE_TABLES, type PhraseTable } from './phrases/phrase-table';
import { normalizeNumbers } from './spoken-numbers';

export const TRANSCRIPT_MAX_LENGTH = 200;

/** A transcript, prepared for matching against the phrase table of its language. */
export interface Sentence extends PhraseTable {
  /** The normalized transcript, without fillers, with numbers as digits and names as tokens. */
  readonly text: string;
  /** `text` without leading `opener` and trailing `closer` phrases. */
  readonly coreText: string;
  readonly hasIntent: (intentName: keyof PhraseTable['intents']) => boolean;
  /** Restores the names, letter case and accents that `part` had in the transcript. */
  readonly restoreSpelling: (part: string) => string;
}

/** Returns `sentence` with `text`, typically a part of its own, as its text. */
export function replaceText(
  sentence: PhraseTable & Pick<Sentence, 'restoreSpelling'>,
  text: string,
): Sentence {
  const { opener, closer } = sentence.values;
  const trimmedText = text.replace(/\s+/g, ' ').trim();
  return {
    ...sentence,
    text: trimmedText,
    coreText: closer.trimEnd(opener.trimStart(trimmedText)),
    hasIntent: (intentName) => sentence.intents[intentName].isFoundIn(trimmedText),
  };
}

export function createSentence(
  fullTranscript: string,
  language: Language,
  names: CityNames = NO_CITY_NAMES,
): Sentence {
  const table = PHRASE_TABLES[language];
  const transcript = fullTranscript.slice(0, TRANSCRIPT_MAX_LENGTH);
  const normalizedText = normalizeSearchText(
    transcript
      .replace(/(\d)[.,:-](?=\d)/g, '$1')
      .replace(/\b([ap])\. ?m\b/gi, '$1m')
      .replace(/[&+]/g, ' and ')
      .replaceAll('…', ' '),
  );
  const plainText = normalizeNumbers(table.values.filler.removeFrom(normalizedText), table);
  const { text, namesByToken } = maskNames(plainText, names, table);
  const spellings = new Map(
    transcript.split(/[\s,.¿?¡!]+/).map((word) => [normalizeSearchText(word), word]),
  );
  const restoreSpelling = (part: string): string =>
    part
      .replace(/\S+/g, (word) => namesByToken.get(word) ?? word)
      .replace(/\S+/g, (word) => spellings.get(word) ?? word);

  return replaceText({ ...table, restoreSpelling }, text);
}
