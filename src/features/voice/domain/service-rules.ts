import { normalizeSearchText } from '@ochava/contract';

import { cleanPlaceName, extractTrip } from './extract-trip';
import type { Sentence } from './sentence';
import type { CompleteCommand } from './voice-command';

/** Matches "I parked here" and "I parked at the museum", but not "I parked and cannot find it". */
function matchParkCar(sentence: Sentence): CompleteCommand | null {
  const { coreText, intents, values } = sentence;
  const text = values.here.trimStart(coreText);
  if (intents.parkCar.findIndex(text) !== 0) return null;

  const placeText = values.car.trimStart(
    values.article.trimStart(intents.parkCar.getTextAfter(text) ?? ''),
  );
  if (placeText === '' || values.here.findIndex(placeText) === 0)
    return { kind: 'parkCar', place: null };
  const name = values.placePreposition.trimStart(placeText);
  if (name === placeText) return null;
  const place = values.thisPlace.isEqualTo(name) ? null : cleanPlaceName(name, sentence);
  return { kind: 'parkCar', place };
}

/** The trip is a walk unless the rider names another mode. */
function matchTripToCar(sentence: Sentence): CompleteCommand | null {
  const { text, intents, values, hasIntent } = sentence;
  if (!hasIntent('toCar') || hasIntent('superlative')) return null;
  const trip = extractTrip(text.slice(intents.toCar.findIndex(text)), sentence);
  return values.car.isEqualTo(normalizeSearchText(trip.destination ?? ''))
    ? { kind: 'planTrip', ...trip, mode: trip.mode ?? 'walk' }
    : null;
}

export function matchParkedCar(sentence: Sentence): CompleteCommand | null {
  const { hasIntent } = sentence;
  if (hasIntent('fares')) return null;
  if (hasIntent('forgetCar')) return { kind: 'forgetCar' };
  const isAboutCar = hasIntent('parkedCar') && !hasIntent('bike');
  return (
    matchParkCar(sentence) ??
    matchTripToCar(sentence) ??
    (isAboutCar ? { kind: 'parkedCar' } : null)
  );
}

/** The verb must lead the sentence, because a place's name can contain the word for a tour. */
export function matchTour(sentence: Sentence): CompleteCommand | null {
  const { coreText, intents, values, hasIntent, restoreSpelling } = sentence;
  const { tourWord, article, numberWord, to } = values;
  const skippedText = intents.skip.trimStart(coreText);
  if (skippedText !== coreText && values.tourPlace.removeFrom(skippedText) === '')
    return { kind: 'skipTourPlace' };

  const endedText = intents.cancel.trimStart(intents.end.trimStart(coreText));
  if (endedText !== coreText && tourWord.isEqualTo(article.trimStart(endedText)))
    return { kind: 'endGuidance' };

  const subject = intents.startTour.trimStart(coreText);
  const [textBeforeNoun = ''] = tourWord.splitText(subject);
  const isTourStart = subject !== coreText && tourWord.isFoundIn(subject);
  if (!isTourStart || to.isFoundIn(article.trimStart(textBeforeNoun))) return null;
  if (hasIntent('tripStatus') || intents.guidance.isFoundIn(textBeforeNoun)) return null;

  const name = numberWord.trimStart(article.trimStart(tourWord.removeFrom(subject)));
  return { kind: 'startTour', name: name ? restoreSpelling(name) : null };
}
