import type { Language } from '@ochava/contract';

import { matchCommand, matchTripAfterPhrase } from './command-rules';
import { extractDirection } from './extract-direction';
import { extractLineAndStop } from './extract-line-and-stop';
import type { CityNames } from './mask-names';
import { createSentence, replaceText, type Sentence } from './sentence';
import { extractTime, type SpokenTime } from './spoken-time';
import { findUnsupportedIndex, findUnusedName } from './unparsed-text';
import {
  type CompleteCommand,
  isStateChanging,
  type SpokenTripOptions,
  type VoiceCommand,
} from './voice-command';

/** The commands whose reply does not depend on any other word of the sentence. */
const CONTEXT_FREE_KINDS: readonly CompleteCommand['kind'][] = [
  ...(['unknown', 'no', 'negated', 'help', 'repeat', 'openScreen', 'taxiFare'] as const),
  ...(['listAlarms', 'listSaved', 'parkedCar', 'taxiStatus'] as const),
];

function isNegated({ text, intents }: Sentence): boolean {
  const { negation, falseNegation, implicitCancel, reason } = intents;
  const [requestText = ''] = reason.splitText(text);
  return negation.isFoundIn(implicitCancel.removeFrom(falseNegation.removeFrom(requestText)));
}

/** True for "I don't want to go", but not for "I don't know how to get there". */
function isTripNegated({ text, intents }: Sentence): boolean {
  return new RegExp(`${intents.negation.source} ${intents.trip.source}`).test(text);
}

/** Returns the words of `sentence` that `remainingText` lacks, as the rider said them. */
function getRemovedText({ text, restoreSpelling }: Sentence, remainingText: string): string {
  const remainingWords = remainingText.split(' ');
  const removedWords = text.split(' ').filter((word) => {
    if (word !== remainingWords[0]) return true;
    remainingWords.shift();
    return false;
  });
  return restoreSpelling(removedWords.join(' '));
}

function extractTripOptions({ text, values }: Sentence): [SpokenTripOptions, string] {
  const { ownBike, stepFree, lessWalking } = values;
  const options: SpokenTripOptions = {
    ...(ownBike.isFoundIn(text) && { mode: 'ownBike' }),
    ...(stepFree.isFoundIn(text) && { stepFree: true }),
    ...(lessWalking.isFoundIn(text) && { lessWalking: true }),
  };
  const remainingText = lessWalking.removeFrom(stepFree.removeFrom(ownBike.removeFrom(text)));
  return [options, remainingText === text ? text : values.conjunction.trimEnd(remainingText)];
}

function matchTimedCommand(sentence: Sentence, time: SpokenTime | null): CompleteCommand {
  const command = matchCommand(sentence);
  if (!time) return command;
  if (command.kind === 'timetable' || command.kind === 'planTrip') return { ...command, time };
  if (command.kind === 'remindToLeave' && command.destination) return { ...command, time };

  const { line, stop } = extractLineAndStop(sentence);
  const trip = line ? null : matchTripAfterPhrase(sentence.intents.timedTrip, sentence);
  if (trip?.kind === 'planTrip' && !isStateChanging(command)) return { ...trip, time };
  // "Is the 120 running on Sunday?" has the words of a question about alerts.
  const isAboutService = command.kind === 'alerts' && sentence.hasIntent('service');
  return command.kind === 'arrivals' || (isAboutService && line)
    ? { kind: 'timetable', line, stop, edge: null, time }
    : command;
}

/** An alarm without a line is a stop alarm, which has no direction. */
function acceptsDirection(
  command: CompleteCommand,
): command is Extract<CompleteCommand, { kind: 'arrivals' | 'timetable' | 'setAlarm' }> {
  if (command.kind === 'setAlarm') return command.line !== null;
  return command.kind === 'arrivals' || command.kind === 'timetable';
}

/** Returns the command of `sentence`, and the sentence without the direction that the command took. */
function matchDirectedCommand(
  sentence: Sentence,
  time: SpokenTime | null,
): [CompleteCommand, Sentence] {
  const command = matchTimedCommand(sentence, time);
  const extraction = acceptsDirection(command) ? extractDirection(sentence) : null;
  if (!extraction) return [command, sentence];

  const remainingSentence = replaceText(sentence, extraction.remainingText);
  const undirectedCommand = matchTimedCommand(remainingSentence, time);
  return acceptsDirection(undirectedCommand)
    ? [{ ...undirectedCommand, direction: extraction.direction }, remainingSentence]
    : [command, sentence];
}

/** Parses a sentence without an unsupported part. Returns the command and the words that it ignores. */
function parseSupportedText(sentence: Sentence): [CompleteCommand, string | null] {
  const { time, remainingText: untimedText } = extractTime(sentence);
  const untimedSentence = replaceText(sentence, untimedText);
  const [options, plainText] = extractTripOptions(untimedSentence);
  const [command, plainSentence] = matchDirectedCommand(replaceText(sentence, plainText), time);
  const timeText = time && !('time' in command) ? getRemovedText(sentence, untimedText) : null;

  if (isStateChanging(command) && isNegated(plainSentence)) return [{ kind: 'negated' }, null];
  if (command.kind === 'planTrip' && isTripNegated(sentence)) return [{ kind: 'negated' }, null];
  if (isStateChanging(command) && sentence.hasIntent('howTo')) return [{ kind: 'help' }, null];
  if (command.kind === 'planTrip' || command.kind === 'remindToLeave')
    return [{ ...command, ...options }, timeText];
  if (plainText !== untimedText) {
    return ['unknown', 'replanTrip', 'repeat', 'yes', 'no'].includes(command.kind)
      ? [{ kind: 'refineTrip', ...options }, timeText]
      : [command, getRemovedText(sentence, plainText)];
  }

  const name = findUnusedName(plainSentence, command);
  // In "put money on my Metro card", the name is no place.
  const isPlace =
    name && (!sentence.hasIntent('recharge') || sentence.values.near.isFoundIn(plainText));
  if (isPlace && (command.kind === 'nearest' || command.kind === 'parkingRate'))
    return [{ ...command, place: name }, timeText];
  return [command, timeText ?? name];
}

function parseSentence(sentence: Sentence): VoiceCommand {
  const { text, restoreSpelling } = sentence;
  // A trip option such as "without stairs" is no unsupported restriction.
  const [, plainText] = extractTripOptions(sentence);
  const endIndex = findUnsupportedIndex(replaceText(sentence, plainText));
  const unsupportedText = plainText.slice(endIndex).trim();
  const [leadingCommand, ignoredText] = parseSupportedText(
    replaceText(sentence, text.replace(unsupportedText, '')),
  );
  const isLeadingPartEnough = leadingCommand.kind !== 'unknown' || unsupportedText === '';
  const [command] = isLeadingPartEnough ? [leadingCommand] : parseSupportedText(sentence);

  const unparsedText = [ignoredText, restoreSpelling(unsupportedText)].filter(Boolean).join(' ');
  if (unparsedText === '' || CONTEXT_FREE_KINDS.includes(command.kind)) return command;
  return { kind: 'partial', command, unparsedText };
}

function countValues(command: VoiceCommand): number {
  return Object.values(command).filter((value) => value !== null).length;
}

/**
 * The first transcript that is understood decides the kind of command. A later one replaces it only
 * if it has the same kind and more values.
 *
 * @param transcripts - The recognizer's alternatives, most likely first.
 * @param names - The city's lines and stops, whose words are never parsed as a command.
 */
export function parseVoiceCommand(
  transcripts: readonly string[],
  language: Language,
  names?: CityNames,
): VoiceCommand {
  return transcripts
    .map((transcript) => parseSentence(createSentence(transcript, language, names)))
    .reduce(
      (best, command) => {
        const isMoreComplete =
          command.kind === best.kind && countValues(command) > countValues(best);
        return best.kind === 'unknown' || isMoreComplete ? command : best;
      },
      { kind: 'unknown' },
    );
}
