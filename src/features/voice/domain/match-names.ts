import { normalizeSearchText, type Place } from '@ochava/contract';

function compactName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

export function isSameName(left: string, right: string): boolean {
  return compactName(left) === compactName(right);
}

export function containsAllWords(name: string, query: string): boolean {
  const nameWords = normalizeSearchText(name).split(' ');
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => nameWords.includes(word));
}

/**
 * Returns the search results that match `query` equally well. Several results are ambiguous.
 *
 * @param places - The search results, in descending order of rank.
 */
export function matchPlaces(places: readonly Place[], query: string): Place[] {
  const [bestPlace] = places;
  if (!bestPlace) return [];
  const exactMatch = places.find(({ name }) => isSameName(name, query));
  if (exactMatch) return [exactMatch];

  const equalMatches = places.filter(
    ({ kind, name }) => kind === 'place' && containsAllWords(name, query),
  );
  return equalMatches.includes(bestPlace) ? equalMatches : [bestPlace];
}
