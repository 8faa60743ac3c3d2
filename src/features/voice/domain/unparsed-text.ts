import { normalizeSearchText } from '@ochava/contract';

import { matchCommand } from './command-rules';
import { CORNER_TOKEN, LINE_TOKEN } from './mask-names';
import { replaceText, type Sentence } from './sentence';
import type { CompleteCommand } from './voice-command';

/** The commands whose answer would be wrong for a place or a number that they did not take. */
const NAME_SENSITIVE_KINDS: readonly CompleteCommand['kind'][] = [
  ...(['arrivals', 'timetable', 'setAlarm', 'cancelAlarm', 'alerts', 'lineRoute', 'news'] as const),
  ...(['nearest', 'parkingRate', 'fares', 'orderTaxi', 'startGuidance', 'linesToPlace'] as const),
  'parkCar',
];

/** Returns the index of "and" in "cancel my alarm and order a taxi", or Infinity. */
function findSecondCommandIndex(sentence: Sentence): number {
  const { text, values, intents } = sentence;
  const pattern = new RegExp(` ${values.conjunction.source} `, 'g');
  const isCommand = (part: string): boolean => {
    const clause = replaceText(sentence, part);
    const { kind } = matchCommand(clause);
    if (kind === 'arrivals') return intents.timeQuestion.isFoundIn(part);
    return !['unknown', 'yes', 'no', 'openScreen', 'whereAmI'].includes(kind);
  };
  const match = [...text.matchAll(pattern)].find(({ index, 0: conjunction }) => {
    const secondText = text.slice(index + conjunction.length);
    const startsWithVerb = [intents.create, intents.cancel].some(
      (verbs) => verbs.findIndex(secondText) === 0,
    );
    return isCommand(text.slice(0, index)) && (startsWithVerb || isCommand(secondText));
  });
  return match?.index ?? Infinity;
}

/**
 * Returns the index at which `sentence` continues with something that no command supports, or
 * Infinity: a restriction, a second command or a trip's line.
 */
export function findUnsupportedIndex(sentence: Sentence): number {
  const { text, values } = sentence;
  const { restriction, falseRestriction, linePreposition } = values;
  const restrictionIndex = restriction.findIndex(text);
  const { kind } = matchCommand(sentence);
  const linePattern = new RegExp(`${linePreposition.source} (?:${LINE_TOKEN}|\\d{1,3})$`);
  return Math.min(
    falseRestriction.isFoundIn(text) ? Infinity : restrictionIndex,
    findSecondCommandIndex(sentence),
    (kind === 'planTrip' ? linePattern.exec(text)?.index : undefined) ?? Infinity,
  );
}

function listValueTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listValueTexts) : [];
}

/** Returns the first name after a preposition, or the first number, that is no value of `command`. */
export function findUnusedName(sentence: Sentence, command: CompleteCommand): string | null {
  if (!NAME_SENSITIVE_KINDS.includes(command.kind)) return null;
  const { values, intents, isKnownWord, restoreSpelling } = sentence;
  const compactText = (text: string): string => normalizeSearchText(text).replaceAll(' ', '');
  const valueText = listValueTexts({ ...command, kind: null }).join(' ');
  const isUsed = (word: string): boolean =>
    /^\d+$/.test(word)
      ? new RegExp(`(?<!\\d)${word}(?!\\d)`).test(valueText)
      : compactText(valueText).includes(compactText(restoreSpelling(word)));
  const [requestText = ''] = intents.reason.splitText(sentence.coreText);
  const words = requestText.split(' ');
  const isUnused = (word: string): boolean =>
    !isKnownWord(word) &&
    !isUsed(word) &&
    !(word === LINE_TOKEN && 'line' in command) &&
    !(values.lineLetters.has(word) && 'line' in command);

  // "Does the 120 have a ramp?" matches `arrivals` only because it names a line.
  const isGuess = command.kind === 'arrivals' && !sentence.hasIntent('arrival');
  const startIndex = words.findIndex((word, index) => {
    if (!isUnused(word) || values.vehicle.isEqualTo(words[index + 1] ?? '')) return false;
    if (isGuess || word === CORNER_TOKEN || (/\d/.test(word) && word !== '1')) return true;
    const [previousWord = ''] = words
      .slice(0, index)
      .reverse()
      .filter((text) => values.placePreposition.isEqualTo(text) || !values.article.isEqualTo(text));
    return values.placePreposition.isEqualTo(previousWord);
  });
  if (startIndex === -1) return null;
  const isEnd = (word: string, index: number): boolean =>
    index > startIndex &&
    [values.stopPreposition, intents.question, intents.arrival].some((set) => set.isEqualTo(word));
  const endIndex = words.findIndex(isEnd);
  const name = words.slice(startIndex, endIndex === -1 ? undefined : endIndex).join(' ');
  return restoreSpelling(values.functionWord.trimEnd(name) || name);
}
