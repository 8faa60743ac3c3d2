import { trimName } from './extract-line-and-stop';
import { LINE_TOKEN } from './mask-names';
import type { Sentence } from './sentence';

interface DirectionExtraction {
  readonly direction: string;
  readonly remainingText: string;
}

/** Finds "toward", or the "to" of "the 120 to the zoo" but not that of "for the 120 to arrive". */
function findPreposition({
  text,
  values,
  isKnownWord,
  hasIntent,
}: Sentence): RegExpExecArray | null {
  const { directionPreposition, ambiguousDirectionPreposition, vehicle, article, stopWord } =
    values;
  const explicitMatch = new RegExp(directionPreposition.source).exec(text);
  if (explicitMatch) return explicitMatch;

  const subject = `(?:\\b\\d{1,3}|${LINE_TOKEN}|${vehicle.source})`;
  const match = new RegExp(`(?<=${subject} )${ambiguousDirectionPreposition.source}`).exec(text);
  if (!match || hasIntent('vehicleDistance')) return null;
  const laterText = text.slice(match.index + match[0].length + 1);
  const [nextWord = ''] = laterText.split(' ');
  const isVerb = isKnownWord(nextWord) && !article.isEqualTo(nextWord);
  const isStopCode = /^\d+$/.test(stopWord.trimStart(article.trimStart(laterText)));
  return isVerb || isStopCode ? null : match;
}

/** Extracts a line's direction, as in "the 120 toward South Terminal at stop 4512". */
export function extractDirection(sentence: Sentence): DirectionExtraction | null {
  const { text, values, intents, restoreSpelling } = sentence;
  const { unnamedDirection, directionEnd } = values;
  const [unnamedText] = new RegExp(unnamedDirection.source).exec(text) ?? [];
  if (unnamedText)
    return {
      direction: restoreSpelling(unnamedText),
      remainingText: unnamedDirection.removeFrom(text),
    };

  const preposition = findPreposition(sentence);
  if (!preposition) return null;
  const laterText = text.slice(preposition.index + preposition[0].length);
  const endIndex = Math.min(
    directionEnd.findIndex(laterText),
    intents.arrival.findIndex(laterText),
  );
  const name = trimName(laterText.slice(0, endIndex).trim(), sentence);
  if (name === '') return null;
  return {
    direction: restoreSpelling(name),
    remainingText: text.slice(0, preposition.index) + laterText.slice(endIndex),
  };
}
