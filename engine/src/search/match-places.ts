import type { Place } from '@ochava/contract';

import { convertToDigits } from './number-words.ts';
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
