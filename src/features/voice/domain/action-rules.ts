import { createStopReference, extractLineAndStop, trimName } from './extract-line-and-stop';
import { cleanPlaceName, extractTrip } from './extract-trip';
import type { PhraseSet } from './phrases/phrase-set';
import { replaceText, type Sentence } from './sentence';
import type { CompleteCommand } from './voice-command';

/**
 * Returns whether `sentence` asks to cancel the thing that `noun` names. A sentence that also asks to
 * create one never does, and neither does a `cancel` word inside a name or a reason.
 */
export function isCancellation(sentence: Sentence, noun: PhraseSet): boolean {
  const { intents, values, hasIntent } = sentence;
  const { cancel, implicitCancel, implicitCreate, falseNegation } = intents;
  if (hasIntent('explicitCreate') || hasIntent('notify')) return false;

  const text = falseNegation.removeFrom(sentence.text);
  const cancelIndex = Math.min(cancel.findIndex(text), implicitCancel.findIndex(text));
  if (cancelIndex === Infinity || implicitCreate.findIndex(text) < cancelIndex) return false;
  const nounIndex = noun.findIndex(text);
  if (cancelIndex <= nounIndex) {
    // In "cancel that, I need an alarm", a later verb governs the noun.
    const laterText = cancel.removeFrom(
      implicitCancel.removeFrom(text.slice(cancelIndex, nounIndex)),
    );
    return !intents.request.isFoundIn(laterText);
  }

  const [, textBetween = ''] = noun.splitText(text.slice(0, cancelIndex));
  const textAfter = implicitCancel.removeFrom(cancel.removeFrom(text.slice(cancelIndex)));
  return trimName(textAfter, sentence) === '' && !values.placePreposition.isFoundIn(textBetween);
}

export function matchAlarm(sentence: Sentence): CompleteCommand | null {
  const { text, intents, hasIntent } = sentence;
  const subject = intents.notify.removeFrom(text);
  const isAboutOtherTopic = intents.balance.isFoundIn(subject) || intents.alerts.isFoundIn(subject);
  const isNotificationRequest =
    (hasIntent('notify') && !isAboutOtherTopic) || (hasIntent('tellWhen') && hasIntent('approach'));
  if (!hasIntent('alarm') && !isNotificationRequest) return null;
  if (hasIntent('pastQuestion')) return { kind: 'listAlarms' };

  const [requestText = ''] = intents.reason.splitText(text);
  const values = extractLineAndStop(replaceText(sentence, requestText || text));
  if (hasIntent('alarm') && isCancellation(sentence, intents.alarm)) {
    const isReminder = hasIntent('reminder');
    return { kind: 'cancelAlarm', ...values, isAll: hasIntent('all'), isReminder };
  }
  if (isNotificationRequest) return { kind: 'setAlarm', ...values };

  const [textBeforeNoun = ''] = intents.alarm.splitText(sentence.coreText);
  const isCreation = hasIntent('create') || hasIntent('implicitCreate') || textBeforeNoun === '';
  const isQuestion = intents.statusQuestion.findIndex(text) <= intents.alarm.findIndex(text);
  return isCreation && !hasIntent('alarmPlural') && !isQuestion
    ? { kind: 'setAlarm', ...values }
    : { kind: 'listAlarms' };
}

export function matchReminder(sentence: Sentence): CompleteCommand | null {
  const { text, intents, values, hasIntent } = sentence;
  const textAfterPhrase = intents.remindToLeave.getTextAfter(text);
  if (textAfterPhrase === null) return null;
  if (isCancellation(sentence, intents.remindToLeave))
    return {
      kind: 'cancelAlarm',
      line: null,
      stop: null,
      isAll: hasIntent('all'),
      isReminder: true,
    };

  const placesText = intents.timedTrip.getTextAfter(textAfterPhrase) ?? textAfterPhrase;
  const trip = extractTrip(values.placePreposition.trimStart(placesText), sentence);
  return { kind: 'remindToLeave', ...trip };
}

/** Extracts the place of "from the hospital" or "pick me up at the hospital", up to a destination. */
export function extractPickup(sentence: Sentence): string | null {
  const { pickupPreposition, to } = sentence.values;
  const [, ...parts] = pickupPreposition.splitText(sentence.text);
  const [placeText = ''] = sentence.intents.taxi.splitText(parts[0] ?? '');
  const [pickupText = ''] = to.splitText(placeText);
  const isDestination = sentence.intents.cancel.isFoundIn(sentence.text);
  return isDestination ? null : cleanPlaceName(pickupText, sentence);
}

export function matchTaxi(sentence: Sentence): CompleteCommand | null {
  const { text, intents, hasIntent } = sentence;
  if (!hasIntent('taxi')) return null;
  if (hasIntent('pastQuestion')) return { kind: 'taxiStatus' };
  if (isCancellation(sentence, intents.taxi)) return { kind: 'cancelTaxi' };
  if (hasIntent('fares') && !hasIntent('explicitCreate')) return { kind: 'taxiFare' };
  const isOrder = intents.explicitCreate.findIndex(text) < intents.taxiStatus.findIndex(text);
  return hasIntent('taxiStatus') && !isOrder
    ? { kind: 'taxiStatus' }
    : { kind: 'orderTaxi', place: extractPickup(sentence) };
}

/** Matches "delete" and any name, which may be the label of a saved place or a favorite stop. */
export function matchDeleteByName(sentence: Sentence): CompleteCommand | null {
  const { coreText, intents, values } = sentence;
  const { stopWord, favorite, savedPlaceWord, here, thisPlace, numberWord } = values;
  const subject = intents.deleteSaved.trimStart(coreText);
  if (subject === coreText) return null;

  const nameText = [intents.savedList, savedPlaceWord, here, favorite, numberWord].reduce(
    (text, phrases) => phrases.removeFrom(text),
    subject,
  );
  const name = thisPlace.isEqualTo(nameText) ? '' : trimName(nameText, sentence);
  return {
    kind: 'deleteSaved',
    name: name ? sentence.restoreSpelling(name) : null,
    isStop: stopWord.isFoundIn(subject),
  };
}

/** Matches a deletion that names a saved item, as "remove stop 4512 from my favorites" does. */
export function matchDeleteSaved(sentence: Sentence): CompleteCommand | null {
  const { stopWord, favorite, savedPlaceWord, personalPlace } = sentence.values;
  const hasSavedItem = [stopWord, favorite, savedPlaceWord, personalPlace].some((phrases) =>
    phrases.isFoundIn(sentence.text),
  );
  // "Sacar una bici en la estación" takes a bike out.
  return hasSavedItem && !sentence.hasIntent('bike') ? matchDeleteByName(sentence) : null;
}

/** Matches "save this stop", "add stop 4512 to my favorites" and "save the museum as work". */
export function matchSave(sentence: Sentence): CompleteCommand | null {
  const { text, coreText, intents, values, hasIntent } = sentence;
  const { labelPreposition, stopWord, favorite, here, thisPlace, article } = values;
  const isLeadingVerb = intents.save.findIndex(text) < intents.trip.findIndex(text);
  if (!isLeadingVerb || hasIntent('dock') || sentence.screens.cards.isFoundIn(text)) return null;

  const [request = '', labelText = ''] = labelPreposition.splitText(coreText);
  const subject = request.slice(intents.save.findIndex(request)).replace(/^\S+ ?/, '');
  const isLabel = labelText !== '' && !favorite.isEqualTo(labelText);
  const label = isLabel ? sentence.restoreSpelling(article.trimStart(labelText)) : null;
  const isCurrent = subject === '' || here.isFoundIn(subject) || thisPlace.isEqualTo(subject);
  if (!stopWord.isFoundIn(subject) && (isLabel || !favorite.isFoundIn(text)))
    return {
      kind: 'savePlace',
      place: isCurrent ? null : cleanPlaceName(subject, sentence),
      label,
    };

  const name = isCurrent
    ? ''
    : trimName(values.numberWord.removeFrom(favorite.removeFrom(subject)), sentence);
  return { kind: 'saveStop', stop: name ? createStopReference(name, sentence) : null, label };
}
