import type { Place } from '@ochava/contract';

import { NameIndex, ONE_TYPO_QUALITY } from './name-index.ts';
import { convertToDigits } from './number-words.ts';
import { isMinorWord } from './search-vocabulary.ts';
import { splitIntoWords } from './search-words.ts';

function listWords(text: string): string[] {
  return splitIntoWords(text).map(convertToDigits);
}

/**
 * For a complete reference, such as a spoken one: the search results that match `query` equally
 * well. Several results are ambiguous.
 *
 * @param places - The results of `PlaceIndex.searchPlaces` for `query`.
 */
export function matchPlaces(places: readonly Place[], query: string): Place[] {
  const [bestPlace] = places;
  if (!bestPlace) return [];
  const queryWords = listWords(query);
  const exactMatch = places.find(({ name }) => listWords(name).join('') === queryWords.join(''));
  if (exactMatch) return [exactMatch];

  const equalMatches = places.filter(
    ({ kind, name }) =>
      kind === 'place' && queryWords.every((word) => listWords(name).includes(word)),
  );
  return equalMatches.includes(bestPlace) ? equalMatches : [bestPlace];
}

/** Returns true if a word of `query` matches `name` only through a spelling correction. */
export function isSpellingCorrected(name: string, query: string): boolean {
  const index = new NameIndex([name], (text) => [text]);
  return splitIntoWords(query).some((word) => {
    const match = isMinorWord(word) ? undefined : index.findMatches([word]).get(name);
    return match !== undefined && match.quality <= ONE_TYPO_QUALITY;
  });
}
