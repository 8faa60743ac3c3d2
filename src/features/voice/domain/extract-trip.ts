import type { Sentence } from './sentence';
import { TRAVEL_MODES, type TripValues } from './voice-command';

interface EndpointTexts {
  readonly originText: string;
  readonly destinationText: string;
}

export function cleanPlaceName(text: string, { values, restoreSpelling }: Sentence): string | null {
  const name = values.destinationPrefix.trimStart(values.closer.trimEnd(text));
  return name === '' || values.here.isEqualTo(text) ? null : restoreSpelling(name);
}

/** Reads "from A to B", "to B from A" and "I'm at A, take me to B". */
function splitEndpoints(placesText: string, { text, values, intents }: Sentence): EndpointTexts {
  const { from, ambiguousFrom, to } = values;
  const textAfterFrom = ambiguousFrom.trimStart(placesText);
  if (textAfterFrom !== placesText) {
    const [originText = ''] = to.splitText(textAfterFrom);
    return { originText, destinationText: to.getTextAfter(textAfterFrom) ?? '' };
  }

  const [destinationText = '', trailingOrigin] = from.splitText(placesText);
  const [leadingText = ''] = intents.trip.splitText(text);
  const leadingOrigin = values.functionWord.trimEnd(from.getTextAfter(leadingText) ?? '');
  return { originText: trailingOrigin ?? leadingOrigin, destinationText };
}

/** @param placesText - The part of the sentence after the phrase that asks for a trip. */
export function extractTrip(placesText: string, sentence: Sentence): TripValues {
  const { modes, closer, destinationPrefix } = sentence.values;
  const textWithoutMode = TRAVEL_MODES.reduce(
    (text, mode) => modes[mode].trimEnd(modes[mode].trimStart(text)),
    closer.trimEnd(placesText),
  );
  const { originText, destinationText } = splitEndpoints(
    destinationPrefix.trimStart(textWithoutMode),
    sentence,
  );
  const textAroundDestination = sentence.text.replace(destinationText, '');

  return {
    destination: cleanPlaceName(destinationText, sentence),
    origin: cleanPlaceName(originText, sentence),
    mode: TRAVEL_MODES.find((mode) => modes[mode].isFoundIn(textAroundDestination)) ?? null,
  };
}
