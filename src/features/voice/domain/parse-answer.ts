import type { Language } from '@ochava/contract';
import { convertToDigits } from '@ochava/engine/search/number-words.ts';

import { extractPickup } from './action-rules';
import { createStopReference, extractLineAndStop, trimName } from './extract-line-and-stop';
import { extractTrip } from './extract-trip';
import type { CityNames } from './mask-names';
import { parseVoiceCommand } from './parse-voice-command';
import { createSentence } from './sentence';
import { extractTime, type SpokenTime } from './spoken-time';
import type { LineAndStop, VoiceCommand } from './voice-command';

/** A higher number in an answer is a stop's code or a line, and not a position. */
const MAX_OPTION_NUMBER = 30;

/**
 * Parses the answer to "Which stop?", where a bare number is a stop and not a line. An answer with any
 * word besides a line, a stop number, "here" or "my stop" is read as a name, so that another command
 * is not parsed as a stop reference.
 */
export function parseStopAnswer(
  transcript: string,
  language: Language,
  names?: CityNames,
): LineAndStop | null {
  const sentence = createSentence(transcript, language, names && { ...names, lines: [] });
  const { here, favorite, vehicle, lineWord, numberWord, functionWord } = sentence.values;
  const { alightingStop, tripDestination } = sentence.values;
  const digits = numberWord.removeFrom(sentence.coreText).replaceAll(' ', '');
  if (/^\d+$/.test(digits)) return { line: null, stop: { kind: 'code', code: digits } };

  const otherWords = [
    here,
    favorite,
    alightingStop,
    tripDestination,
    vehicle,
    lineWord,
    numberWord,
    functionWord,
  ].reduce((text, phrases) => phrases.removeFrom(text), sentence.coreText);
  if (/[a-z]{2}/.test(otherWords))
    return {
      line: null,
      stop: createStopReference(trimName(sentence.coreText, sentence), sentence),
    };
  const values = extractLineAndStop(sentence);
  return (values.line ?? values.stop) ? values : null;
}

/** Parses the answer to "Where to?". */
export function parsePlaceAnswer(transcript: string, language: Language): string | null {
  const sentence = createSentence(transcript, language);
  return extractTrip(sentence.coreText, sentence).destination;
}

/** Parses the answer to "At what time?", which may lack a preposition. */
export function parseTimeAnswer(transcript: string, language: Language): SpokenTime | null {
  const { times, values, coreText } = createSentence(transcript, language);
  const completedText = `${times.defaultClockPreposition} ${values.article.trimStart(coreText)}`;
  return (
    [transcript, completedText]
      .map((text) => extractTime(createSentence(text, language)).time)
      .find((time) => (time?.clockMinute ?? time?.delayMin) !== undefined) ?? null
  );
}

/** Parses a corrected pickup, as in "no, from the hospital". */
export function parsePickupAnswer(transcript: string, language: Language): string | null {
  const sentence = createSentence(transcript, language);
  return extractTime(sentence).time ? null : extractPickup(sentence);
}

/** Returns whether `transcript` only names a place, as "stop 4512" and "to the museum" do. */
export function isPlaceNameOnly(transcript: string, language: Language): boolean {
  const { coreText, values } = createSentence(transcript, language);
  const startsWithPreposition = values.to.trimStart(coreText) !== coreText;
  return startsWithPreposition || parseStopAnswer(transcript, language)?.stop?.kind === 'code';
}

/** Returns the saved place that `name` stands for, as "office" does for work. */
export function findPersonalPlace(name: string, language: Language): 'home' | 'work' | null {
  const { text, values } = createSentence(name, language);
  if (!values.personalPlace.isEqualTo(text)) return null;
  return values.home.isEqualTo(text) ? 'home' : 'work';
}

export function isParkedCarName(name: string, language: Language): boolean {
  const { text, values } = createSentence(name, language);
  return values.car.isEqualTo(text);
}

export function parseDigits(transcript: string, language: Language): string {
  return createSentence(transcript, language).text.replace(/\D/g, '');
}

/** Converts `transcript` to a search query: "stop forty-five twelve" becomes "4512". */
export function parseSearchQuery(transcript: string, language: Language): string {
  const { text, values, restoreSpelling } = createSentence(transcript, language);
  const { article, stopWord, lineWord } = values;
  const number = lineWord.trimStart(stopWord.trimStart(article.trimStart(text)));
  return restoreSpelling(/^\d/.test(number) ? number : text);
}

/**
 * Returns whether `transcript` declines a question. "No" does, although it is also a prefix of "North Station".
 */
export function isRefusal(transcript: string, language: Language): boolean {
  const { kind } = parseVoiceCommand([transcript], language);
  return (
    (kind === 'no' || kind === 'negated') && !createSentence(transcript, language).hasIntent('yes')
  );
}

/**
 * Whether `transcript` agrees to a command of `confirmedKind`. "Yes, cancel it" agrees only to a
 * command that ends something.
 */
export function isConfirmation(
  transcript: string,
  language: Language,
  confirmedKind: VoiceCommand['kind'],
): boolean {
  const { kind } = parseVoiceCommand([transcript], language);
  if (kind === 'yes') return true;
  if (kind === 'startGuidance' && confirmedKind === kind) return true;
  const { hasIntent } = createSentence(transcript, language);
  if (!hasIntent('yes') || hasIntent('negation')) return false;

  const isEnding =
    ['no', 'unknown', 'deleteSaved'].includes(kind) && (hasIntent('cancel') || hasIntent('end'));
  return (
    kind === confirmedKind ||
    (isEnding && ['cancelTaxi', 'endGuidance', 'deleteSaved', 'forgetCar'].includes(confirmedKind))
  );
}

/** Returns true for "take me there", but not for "when do I get there?" */
export function isTripToLastPlace(transcript: string, language: Language): boolean {
  const { hasIntent } = createSentence(transcript, language);
  return hasIntent('goThere') && !hasIntent('tripStatus') && !hasIntent('negation');
}

/** Like `findOptionIndex`, for a request such as "read the second one". */
export function findItemIndex(
  transcript: string,
  language: Language,
  titles: readonly string[],
): number {
  const { coreText, intents } = createSentence(transcript, language);
  return findOptionIndex(intents.selectItem.trimStart(coreText), language, titles);
}

/**
 * Returns the index of the only option that `transcript` names by its words or its position, or -1.
 */
export function findOptionIndex(
  transcript: string,
  language: Language,
  optionTexts: readonly string[],
): number {
  const { coreText, values } = createSentence(transcript, language);
  const { optionWord, functionWord, streetWord, ordinals } = values;
  const answerText = optionWord.removeFrom(coreText) || coreText.split(' ').slice(-1).join('');
  const position = ordinals.findIndex((ordinal) => ordinal.isEqualTo(answerText));
  const index = position === -1 ? Number(convertToDigits(answerText)) - 1 : position;
  if (index >= 0 && index < Math.min(optionTexts.length, MAX_OPTION_NUMBER)) return index;

  const words = streetWord.removeFrom(functionWord.removeFrom(answerText)).split(' ');
  const matches = optionTexts.map((optionText) => {
    const optionWords = createSentence(optionText, language).text.split(' ');
    return words.every((word) => optionWords.includes(word));
  });
  return matches.filter(Boolean).length === 1 ? matches.indexOf(true) : -1;
}
