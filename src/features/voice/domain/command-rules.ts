import {
  isCancellation,
  matchAlarm,
  matchDeleteByName,
  matchDeleteSaved,
  matchReminder,
  matchSave,
  matchTaxi,
} from './action-rules';
import { extractLineAndStop } from './extract-line-and-stop';
import { cleanPlaceName, extractTrip } from './extract-trip';
import { CORNER_TOKEN, LINE_TOKEN } from './mask-names';
import type { PhraseSet } from './phrases/phrase-set';
import { replaceText, type Sentence } from './sentence';
import { matchParkedCar, matchTour } from './service-rules';
import { type CompleteCommand, type NearestTarget, SCREEN_NAMES } from './voice-command';

type CommandRule = (sentence: Sentence) => CompleteCommand | null;

function matchShortAnswer({ text, coreText, intents, values }: Sentence): CompleteCommand | null {
  const consistsOf = (phrases: PhraseSet): boolean =>
    phrases.isFoundIn(text) && values.opener.trimStart(phrases.removeFrom(text)) === '';

  if (consistsOf(intents.more)) return { kind: 'more' };
  if (consistsOf(intents.no)) return { kind: 'no' };
  if (intents.depart.isEqualTo(coreText) || consistsOf(intents.depart))
    return { kind: 'startGuidance' };
  if (consistsOf(intents.yes)) return { kind: 'yes' };
  return consistsOf(intents.standaloneRepeat) ? { kind: 'repeat' } : null;
}

/** Matches "open" followed only by a screen name, or a screen name with the word "screen". */
function matchOpenScreen(sentence: Sentence): CompleteCommand | null {
  const { text, intents, screens, values, hasIntent } = sentence;
  if (screens.addCard.isFoundIn(text) && !hasIntent('recharge'))
    return { kind: 'openScreen', screen: 'addCard' };

  const target = values.closer.trimEnd(intents.open.getTextAfter(text) ?? '');
  const name = values.screenPadding.trimEnd(values.screenPadding.trimStart(target));
  const screen = SCREEN_NAMES.find((screenName) =>
    hasIntent('screenWord')
      ? screens[screenName].isFoundIn(text)
      : screens[screenName].isEqualTo(name),
  );
  const isTripHome = screen === 'home' && hasIntent('tripHome') && !hasIntent('screenWord');
  return screen && !isTripHome ? { kind: 'openScreen', screen } : null;
}

export function matchTripAfterPhrase(
  phrases: PhraseSet,
  sentence: Sentence,
): CompleteCommand | null {
  const [, ...laterParts] = phrases.splitText(sentence.text);
  if (laterParts.length === 0) return null;
  const trips = laterParts.map((part) => extractTrip(part, sentence)).reverse();
  const trip = trips.find(({ destination }) => destination) ?? trips[0];
  return trip ? { kind: 'planTrip', ...trip } : null;
}

/**
 * Does not match a sentence with a line or a destination, which asks about a detour or another
 * trip.
 */
function matchReplan({ text, intents, values }: Sentence): CompleteCommand | null {
  const textAfterPhrase = intents.replan.getTextAfter(text);
  if (textAfterPhrase === null || /\d/.test(text)) return null;
  return values.to.isFoundIn(textAfterPhrase) ? null : { kind: 'replanTrip' };
}

function matchGuidance(sentence: Sentence): CompleteCommand | null {
  const { text, hasIntent, intents, values } = sentence;
  const isAboutVehicle = hasIntent('vehicleDistance') && extractLineAndStop(sentence).line !== null;
  if (hasIntent('tripStatus') && !isAboutVehicle) return { kind: 'tripStatus' };
  const textAfterNoun = intents.guidance.getTextAfter(text);
  if (textAfterNoun === null || /\d/.test(text)) return null;
  const hasDestination = hasIntent('trip') && Boolean(values.to.getTextAfter(textAfterNoun));
  if (hasDestination) return null;

  if (hasIntent('start')) return { kind: 'startGuidance' };
  return hasIntent('end') || isCancellation(sentence, intents.guidance)
    ? { kind: 'endGuidance' }
    : null;
}

function matchLinesToPlace(sentence: Sentence): CompleteCommand | null {
  const { text, intents, values, hasIntent } = sentence;
  const phrases = hasIntent('linesTo') ? intents.linesTo : intents.lineGoesTo;
  const [subjectText = '', placeText] = phrases.splitText(text);
  if (placeText === undefined) return null;

  const subject = replaceText(sentence, subjectText);
  const { line } = extractLineAndStop(subject);
  const isLineQuestion = line !== null && !subject.hasIntent('arrival');
  const name = values.placePreposition.trimStart(intents.nearest.trimStart(placeText));
  return hasIntent('linesTo') || isLineQuestion
    ? { kind: 'linesToPlace', line, place: cleanPlaceName(name, sentence) }
    : null;
}

/** "First" and "last" are no edge in "First Street" or "last stop". */
function findTimetableEdge({
  text,
  intents,
  values,
  hasIntent,
}: Sentence): 'first' | 'last' | null {
  if (hasIntent('serviceStart')) return 'first';
  if (hasIntent('serviceEnd')) return 'last';
  const nameNoun = [values.stopWord, values.streetWord, values.month].map(({ source }) => source);
  const isEdge = (phrases: PhraseSet): boolean =>
    new RegExp(
      `(?<!${values.stopPreposition.source} )${phrases.source}(?! (?:${nameNoun.join('|')}))`,
    ).test(text);
  return (['first', 'last'] as const).find((edge) => isEdge(intents[edge])) ?? null;
}

function matchTimetable(sentence: Sentence): CompleteCommand | null {
  const edge = findTimetableEdge(sentence);
  if (!edge && !sentence.hasIntent('frequency')) return null;
  const { line, stop } = extractLineAndStop(sentence);
  const isAboutTransit =
    line !== null || sentence.values.vehicle.isFoundIn(sentence.text) || stop?.kind === 'code';
  return isAboutTransit || (stop && sentence.hasIntent('arrival'))
    ? { kind: 'timetable', line, stop, edge }
    : null;
}

function findNearestTarget({ text, hasIntent, values }: Sentence): NearestTarget | null {
  if (hasIntent('recharge')) return 'recharge';
  if (hasIntent('dock')) return 'dock';
  if (hasIntent('bike')) return 'bike';
  return (values.stopWord.isFoundIn(text) || hasIntent('board')) && hasIntent('nearest')
    ? 'stop'
    : null;
}

function matchTrip(sentence: Sentence): CompleteCommand | null {
  const isToNearest = sentence.hasIntent('superlative') && findNearestTarget(sentence) !== null;
  return isToNearest ? null : matchTripAfterPhrase(sentence.intents.trip, sentence);
}

function matchNearestTarget(sentence: Sentence): CompleteCommand | null {
  const { text, intents } = sentence;
  const target = findNearestTarget(sentence);
  const isAboutArrivals =
    /\d/.test(text) || intents.arrival.isFoundIn(intents.superlative.removeFrom(text));
  return target && !(target === 'stop' && isAboutArrivals) ? { kind: 'nearest', target } : null;
}

function matchTopic(sentence: Sentence): CompleteCommand | null {
  const { hasIntent } = sentence;
  const { line, stop } = extractLineAndStop(sentence);
  // A stop's name can contain the word of a topic: "the next 120 at Price Street".
  if (hasIntent('timeQuestion') && stop?.kind === 'name') return null;

  if (hasIntent('parking')) return { kind: 'parkingRate' };
  if (hasIntent('balance') && !line) return { kind: 'balance' };
  if (hasIntent('alerts')) return { kind: 'alerts', line };
  if (hasIntent('news')) return line ? { kind: 'alerts', line } : { kind: 'news' };
  if (hasIntent('tours')) return { kind: 'tours' };
  if (hasIntent('fares')) return { kind: 'fares' };
  if (hasIntent('ambiguousBalance')) return { kind: 'balance' };
  return line && stop?.kind !== 'code' && hasIntent('lineRoute')
    ? { kind: 'lineRoute', line }
    : null;
}

function matchSpeechRate({ hasIntent }: Sentence): CompleteCommand | null {
  if (hasIntent('speakSlower')) return { kind: 'changeSpeechRate', offset: -1 };
  return hasIntent('speakFaster') ? { kind: 'changeSpeechRate', offset: 1 } : null;
}

function matchListSaved({ hasIntent }: Sentence): CompleteCommand | null {
  return hasIntent('listSaved') && !hasIntent('arrival') ? { kind: 'listSaved' } : null;
}

function matchPassageQuestion(sentence: Sentence): CompleteCommand | null {
  if (!sentence.hasIntent('passage')) return null;
  const { line, stop } = extractLineAndStop(sentence);
  return line !== null || sentence.values.vehicle.isFoundIn(sentence.text)
    ? { kind: 'arrivals', line, stop, isPassageQuestion: true }
    : null;
}

function matchArrivals(sentence: Sentence): CompleteCommand | null {
  const { text, coreText, hasIntent, values, intents } = sentence;
  const { line, stop } = extractLineAndStop(sentence);
  const hasVehicle = values.vehicle.isFoundIn(text);
  const hasTransitWord =
    hasVehicle || values.stopWord.isFoundIn(text) || values.namedNoun.isFoundIn(text);
  const isBareQuestion =
    values.functionWord.removeFrom(intents.arrival.removeFrom(coreText)) === '';

  const isArrivalRequest = hasIntent('arrival')
    ? line !== null || stop !== null || hasTransitWord || isBareQuestion
    : !hasIntent('ambiguousTrip') &&
      hasTransitWord &&
      (stop !== null || line !== null || hasVehicle);
  if (!isArrivalRequest) return null;
  const isSubjectOmitted = line === null && stop === null && !hasTransitWord;
  return { kind: 'arrivals', line, stop, ...(isSubjectOmitted && { isSubjectOmitted }) };
}

function matchDialogueCommand({ hasIntent }: Sentence): CompleteCommand | null {
  if (hasIntent('whereAmI')) return { kind: 'whereAmI' };
  if (hasIntent('repeat')) return { kind: 'repeat' };
  return hasIntent('help') ? { kind: 'help' } : null;
}

function matchAmbiguousTrip(sentence: Sentence): CompleteCommand | null {
  const { coreText, intents, values } = sentence;
  const startsWithPreposition = [values.ambiguousFrom, values.to].some(
    (phrases) => phrases.trimStart(coreText) !== coreText,
  );
  return startsWithPreposition && values.to.isFoundIn(coreText) && !sentence.hasIntent('question')
    ? { kind: 'planTrip', ...extractTrip(coreText, sentence) }
    : matchTripAfterPhrase(intents.ambiguousTrip, sentence);
}

/**
 * Matches a line or a stop without a recognized intent, such as "the 120" or "4512".
 */
function matchValuesWithoutIntent(sentence: Sentence): CompleteCommand | null {
  const { article, lineWord } = sentence.values;
  const { line, stop } = extractLineAndStop(sentence);
  const valuePattern = new RegExp(`(?:^|(?:${article.source}|${lineWord.source}) )[a-z]?\\d`);
  const hasName = [LINE_TOKEN, CORNER_TOKEN].some((token) => sentence.text.includes(token));
  const hasValue = (line ?? stop) !== null && (hasName || valuePattern.test(sentence.coreText));
  return hasValue ? { kind: 'arrivals', line, stop } : null;
}

/** Matches a sentence that mentions a screen and that no earlier rule matched. */
function matchMentionedScreen({ text, coreText, screens }: Sentence): CompleteCommand | null {
  const screen =
    (['tours', 'settings', 'cards', 'lines', 'plan', 'arrivals', 'bikes'] as const).find((name) =>
      screens[name].isFoundIn(text),
    ) ?? SCREEN_NAMES.find((name) => screens[name].isEqualTo(coreText));
  return screen ? { kind: 'openScreen', screen } : null;
}

function matchAmbiguousRepeat({ hasIntent }: Sentence): CompleteCommand | null {
  return hasIntent('again') ? { kind: 'repeat' } : null;
}

/** The first matching rule determines the command, so the most specific rules come first. */
const COMMAND_RULES: readonly CommandRule[] = [
  matchShortAnswer,
  matchOpenScreen,
  matchSpeechRate,
  matchTour,
  matchTaxi,
  matchParkedCar,
  matchReminder,
  matchAlarm,
  matchDeleteSaved,
  matchSave,
  matchReplan,
  matchGuidance,
  matchLinesToPlace,
  matchTrip,
  matchTimetable,
  matchNearestTarget,
  matchTopic,
  matchListSaved,
  matchPassageQuestion,
  matchArrivals,
  matchDialogueCommand,
  matchAmbiguousTrip,
  matchValuesWithoutIntent,
  matchMentionedScreen,
  matchDeleteByName,
  matchAmbiguousRepeat,
];

export function matchCommand(sentence: Sentence): CompleteCommand {
  for (const matchRule of COMMAND_RULES) {
    const command = matchRule(sentence);
    if (command) return command;
  }
  return { kind: 'unknown' };
}
