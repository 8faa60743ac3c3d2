import { extractLineAndStop } from './extract-line-and-stop';
import { extractTrip } from './extract-trip';
import type { PhraseSet } from './phrases/phrase-set';
import type { Sentence } from './sentence';
import { type NearestTarget, SCREEN_NAMES, type VoiceCommand } from './voice-command';

type CommandRule = (sentence: Sentence) => VoiceCommand | null;

function isCancellation({ hasIntent }: Sentence): boolean {
  return hasIntent('cancel') || hasIntent('implicitCancel');
}

function matchShortAnswer({ text, coreText, intents, values }: Sentence): VoiceCommand | null {
  const consistsOf = (phrases: PhraseSet): boolean =>
    phrases.isFoundIn(text) && values.opener.trimStart(phrases.removeFrom(text)) === '';

  if (consistsOf(intents.no)) return { kind: 'no' };
  if (intents.depart.isEqualTo(coreText) || consistsOf(intents.depart))
    return { kind: 'startGuidance' };
  if (consistsOf(intents.yes)) return { kind: 'yes' };
  return consistsOf(intents.standaloneRepeat) ? { kind: 'repeat' } : null;
}

/** Matches "open" followed only by a screen name, or a screen name with the word "screen". */
function matchOpenScreen(sentence: Sentence): VoiceCommand | null {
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

function matchAlarm(sentence: Sentence): VoiceCommand | null {
  const { text, intents, hasIntent } = sentence;
  const subject = intents.notify.removeFrom(text);
  const isAboutOtherTopic = intents.balance.isFoundIn(subject) || intents.alerts.isFoundIn(subject);
  const isNotificationRequest =
    (hasIntent('notify') && !isAboutOtherTopic) || (hasIntent('tellWhen') && hasIntent('approach'));
  if (!hasIntent('alarm') && !isNotificationRequest) return null;
  if (hasIntent('pastQuestion')) return { kind: 'listAlarms' };

  const values = extractLineAndStop(sentence);
  if (hasIntent('alarm') && isCancellation(sentence))
    return { kind: 'cancelAlarm', ...values, isAll: hasIntent('all') };
  if (isNotificationRequest) return { kind: 'setAlarm', ...values };

  const [textBeforeNoun = ''] = intents.alarm.splitText(sentence.coreText);
  const isCreation = hasIntent('create') || textBeforeNoun === '';
  return isCreation && !hasIntent('alarmPlural') && !hasIntent('statusQuestion')
    ? { kind: 'setAlarm', ...values }
    : { kind: 'listAlarms' };
}

function matchTaxi(sentence: Sentence): VoiceCommand | null {
  const { hasIntent } = sentence;
  if (!hasIntent('taxi')) return null;
  if (hasIntent('pastQuestion')) return { kind: 'taxiStatus' };
  if (isCancellation(sentence)) return { kind: 'cancelTaxi' };
  if (hasIntent('fares')) return { kind: 'fares' };
  return { kind: hasIntent('taxiStatus') ? 'taxiStatus' : 'orderTaxi' };
}

function matchTripAfterPhrase(phrases: PhraseSet, sentence: Sentence): VoiceCommand | null {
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
function matchReplan({ text, intents, values }: Sentence): VoiceCommand | null {
  const textAfterPhrase = intents.replan.getTextAfter(text);
  if (textAfterPhrase === null || /\d/.test(text)) return null;
  return values.to.isFoundIn(textAfterPhrase) ? null : { kind: 'replanTrip' };
}

function matchGuidance(sentence: Sentence): VoiceCommand | null {
  const { text, hasIntent, intents, values } = sentence;
  if (hasIntent('tripStatus')) return { kind: 'tripStatus' };
  const textAfterNoun = intents.guidance.getTextAfter(text);
  if (textAfterNoun === null || /\d/.test(text)) return null;
  const hasDestination = hasIntent('trip') && Boolean(values.to.getTextAfter(textAfterNoun));
  if (hasDestination) return null;

  if (hasIntent('start')) return { kind: 'startGuidance' };
  return hasIntent('end') || isCancellation(sentence) ? { kind: 'endGuidance' } : null;
}

function findNearestTarget({ text, hasIntent, values }: Sentence): NearestTarget | null {
  if (hasIntent('recharge')) return 'recharge';
  if (hasIntent('dock')) return 'dock';
  if (hasIntent('bike')) return 'bike';
  return (values.stopWord.isFoundIn(text) || hasIntent('board')) && hasIntent('nearest')
    ? 'stop'
    : null;
}

function matchTrip(sentence: Sentence): VoiceCommand | null {
  const isToNearest = sentence.hasIntent('superlative') && findNearestTarget(sentence) !== null;
  return isToNearest ? null : matchTripAfterPhrase(sentence.intents.trip, sentence);
}

function matchNearestTarget(sentence: Sentence): VoiceCommand | null {
  const { text, intents } = sentence;
  const target = findNearestTarget(sentence);
  const isAboutArrivals =
    /\d/.test(text) || intents.arrival.isFoundIn(intents.superlative.removeFrom(text));
  return target && !(target === 'stop' && isAboutArrivals) ? { kind: 'nearest', target } : null;
}

function matchTopic(sentence: Sentence): VoiceCommand | null {
  const { hasIntent } = sentence;
  const { line, stop } = extractLineAndStop(sentence);
  // A stop's name can contain the word of a topic: "the next 120 at Price Street".
  if (hasIntent('timeQuestion') && stop?.kind === 'name') return null;

  if (hasIntent('parking')) return { kind: 'parkingRate' };
  if (hasIntent('balance') && !line) return { kind: 'balance' };
  if (hasIntent('alerts')) return { kind: 'alerts', line };
  if (hasIntent('news')) return line ? { kind: 'alerts', line } : { kind: 'news' };
  if (hasIntent('fares')) return { kind: 'fares' };
  if (hasIntent('ambiguousBalance')) return { kind: 'balance' };
  return line && stop?.kind !== 'code' && hasIntent('lineRoute')
    ? { kind: 'lineRoute', line }
    : null;
}

function matchArrivals(sentence: Sentence): VoiceCommand | null {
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
  return isArrivalRequest ? { kind: 'arrivals', line, stop } : null;
}

function matchDialogueCommand({ hasIntent }: Sentence): VoiceCommand | null {
  if (hasIntent('whereAmI')) return { kind: 'whereAmI' };
  if (hasIntent('repeat')) return { kind: 'repeat' };
  return hasIntent('help') ? { kind: 'help' } : null;
}

function matchAmbiguousTrip(sentence: Sentence): VoiceCommand | null {
  const { coreText, intents, values } = sentence;
  const startsWithPreposition = [values.ambiguousFrom, values.to].some(
    (phrases) => phrases.trimStart(coreText) !== coreText,
  );
  return startsWithPreposition && values.to.isFoundIn(coreText) && !sentence.hasIntent('question')
    ? { kind: 'planTrip', ...extractTrip(coreText, sentence) }
    : matchTripAfterPhrase(intents.ambiguousTrip, sentence);
}

/**
 * Matches a line or a stop without a recognized intent, such as "has the 120 gone by" or "4512".
 */
function matchValuesWithoutIntent(sentence: Sentence): VoiceCommand | null {
  const { article, lineWord } = sentence.values;
  const { line, stop } = extractLineAndStop(sentence);
  const valuePattern = new RegExp(`(?:^|(?:${article.source}|${lineWord.source}) )[a-z]?\\d`);
  const hasValue = (line ?? stop) !== null && valuePattern.test(sentence.coreText);
  return hasValue ? { kind: 'arrivals', line, stop } : null;
}

/** Matches a sentence that mentions a screen and that no earlier rule matched. */
function matchMentionedScreen({ text, coreText, screens }: Sentence): VoiceCommand | null {
  const screen =
    (['tours', 'settings', 'cards', 'lines', 'plan', 'arrivals', 'bikes'] as const).find((name) =>
      screens[name].isFoundIn(text),
    ) ?? SCREEN_NAMES.find((name) => screens[name].isEqualTo(coreText));
  return screen ? { kind: 'openScreen', screen } : null;
}

function matchAmbiguousRepeat({ hasIntent }: Sentence): VoiceCommand | null {
  return hasIntent('again') ? { kind: 'repeat' } : null;
}

/** The first matching rule determines the command, so the most specific rules come first. */
export const COMMAND_RULES: readonly CommandRule[] = [
  matchShortAnswer,
  matchOpenScreen,
  matchTaxi,
  matchAlarm,
  matchReplan,
  matchGuidance,
  matchTrip,
  matchNearestTarget,
  matchTopic,
  matchArrivals,
  matchDialogueCommand,
  matchAmbiguousTrip,
  matchValuesWithoutIntent,
  matchMentionedScreen,
  matchAmbiguousRepeat,
];
