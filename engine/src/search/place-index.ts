import { type City, isInsideBounds, type Place, type Point, type Stop } from '@ochava/contract';

import type { Gazetteer, GazetteerPlace } from './gazetteer.ts';
import { NameIndex } from './name-index.ts';
import { createPlaceFormatter, type PlaceMatch } from './place-formatter.ts';
import { type PlaceCandidate, rankCandidates } from './place-ranking.ts';
import { splitIntoWords, splitQuery } from './search-words.ts';
import { getStopIndex, type StopIndex } from './stop-search.ts';
import { StreetGeocoder } from './street-geocoder.ts';

const MAX_RESULT_COUNT = 10;
const MAX_SUGGESTION_COUNT = 8;
const MAX_SUGGESTIONS_PER_CATEGORY = 2;
const STOP_PROMINENCE = 0.1;

interface PlaceSources {
  readonly gazetteer: Gazetteer;
  readonly stops: readonly Stop[];
  readonly city: Pick<City, 'name' | 'countryCode' | 'center' | 'bounds'>;
}

function createPlaceCandidate(place: GazetteerPlace, textScore: number): PlaceCandidate {
  return { match: { kind: 'place', place, point: place }, textScore, prominence: place.prominence };
}

/** Selects prominent and central places inside the city's bounds, from several categories. */
function selectBestKnownPlaces({ gazetteer, city }: PlaceSources): PlaceMatch[] {
  const destinations = gazetteer.places.filter(
    (place) =>
      place.category && place.category !== 'district' && isInsideBounds(place, city.bounds),
  );
  const candidates = [...Map.groupBy(destinations, ({ category }) => category).values()]
    .flatMap((places) =>
      places
        .sort((left, right) => right.prominence - left.prominence)
        .slice(0, MAX_SUGGESTIONS_PER_CATEGORY),
    )
    .map((place) => createPlaceCandidate(place, 1));
  return rankCandidates(candidates, city.center).slice(0, MAX_SUGGESTION_COUNT);
}

/** Search over a city's stops, named places, streets, addresses and intersections. */
export class PlaceIndex {
  readonly #city: PlaceSources['city'];
  readonly #placeNames: NameIndex<GazetteerPlace>;
  readonly #stopIndex: StopIndex;
  readonly #streetGeocoder: StreetGeocoder;
  readonly #formatMatch: (match: PlaceMatch) => Place;
  readonly #bestKnownPlaces: readonly Place[];

  constructor(sources: PlaceSources) {
    const { gazetteer, stops, city } = sources;
    this.#city = city;
    this.#placeNames = new NameIndex(gazetteer.places, ({ name, aliases }) => [name, ...aliases]);
    this.#stopIndex = getStopIndex(stops);
    this.#streetGeocoder = new StreetGeocoder(gazetteer.streets);
    this.#formatMatch = createPlaceFormatter(gazetteer, city.countryCode);
    this.#bestKnownPlaces = selectBestKnownPlaces(sources).map(this.#formatMatch);
  }

  /** Returns matches by descending score. A blank `query` returns the city's best-known places. */
  searchPlaces(query: string, near: Point = this.#city.center): Place[] {
    if (query.trim() === '') return [...this.#bestKnownPlaces];

    for (const words of this.#listQueryVariants(query)) {
      const matches = rankCandidates(this.#findCandidates(words, near), near);
      if (matches.length > 0) return this.#formatBestMatches(matches);
    }
    return [];
  }

  /** The intersection that `text` names, such as "Main Street & 5th Avenue". */
  findIntersection(text: string, near: Point = this.#city.center): Place | null {
    const words = splitQuery(text);
    const [match] = rankCandidates(this.#streetGeocoder.findIntersections(words), near);
    return match ? this.#formatMatch(match) : null;
  }

  /** Returns null if no named street is near `point`. */
  findPlaceAt(point: Point): Place | null {
    const match = this.#streetGeocoder.findMatchAt(point);
    return match ? this.#formatMatch(match) : null;
  }

  /** Returns the query's words, then variants without the city or region of a pasted address. */
  #listQueryVariants(query: string): string[][] {
    const words = splitQuery(query);
    const cityWords = splitIntoWords(this.#city.name);
    const shorterVariants = [
      splitIntoWords(query.replace(/,.*/s, '')),
      words.filter((word) => !cityWords.includes(word)),
    ];
    return [words, ...shorterVariants.filter((variant) => variant.length < words.length)];
  }

  #findCandidates(words: readonly string[], near: Point): PlaceCandidate[] {
    const places = [...this.#placeNames.findMatches(words)].map(([place, { score: textScore }]) =>
      createPlaceCandidate(place, textScore),
    );
    const stops = [...this.#stopIndex.findMatches(words)].map(
      ([stop, { score: textScore }]): PlaceCandidate => ({
        match: { kind: 'stop', stop, point: stop },
        textScore,
        prominence: STOP_PROMINENCE,
      }),
    );
    return [
      ...places,
      ...stops,
      ...this.#streetGeocoder.findStreets(words),
      ...this.#streetGeocoder.findAddresses(words, near),
      ...this.#streetGeocoder.findIntersections(words),
    ];
  }

  #formatBestMatches(matches: readonly PlaceMatch[]): Place[] {
    const places: Place[] = [];
    for (const match of matches) {
      const place = this.#formatMatch(match);
      if (!places.some(({ id }) => id === place.id)) places.push(place);
      if (places.length === MAX_RESULT_COUNT) break;
    }
    return places;
  }
}
