import { type City, findNearest, type Stop } from '@ochava/contract';

import type { GazetteerPlace } from './gazetteer.ts';
import type { PlaceMatch } from './place-formatter.ts';
import { createPlaceCandidate, rankCandidates } from './place-ranking.ts';

const MAX_SUGGESTION_COUNT = 8;
const MAX_SUGGESTIONS_PER_CATEGORY = 2;
/** Bounds the number of searches for a nearby stop. */
const MAX_CANDIDATES_PER_CATEGORY = 6;
const MAX_STOP_DISTANCE_M = 500;

/** Selects prominent and central places that a bus serves, from several categories. */
export function selectSuggestedPlaces(
  places: readonly GazetteerPlace[],
  stops: readonly Stop[],
  { center }: Pick<City, 'center'>,
): PlaceMatch[] {
  const servedStops = stops.filter(({ lineIds }) => lineIds.length > 0);
  const isServed = (place: GazetteerPlace): boolean =>
    findNearest(servedStops, place, { maxCount: 1, radiusM: MAX_STOP_DISTANCE_M }).length > 0;
  const destinations = places.filter(({ category }) => category && category !== 'district');
  const candidates = [...Map.groupBy(destinations, ({ category }) => category).values()]
    .flatMap((categoryPlaces) =>
      categoryPlaces
        .sort((left, right) => right.prominence - left.prominence)
        .slice(0, MAX_CANDIDATES_PER_CATEGORY)
        .filter(isServed)
        .slice(0, MAX_SUGGESTIONS_PER_CATEGORY),
    )
    .map((place) => createPlaceCandidate(place, 1));
  return rankCandidates(candidates, center)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ match }) => match);
}
