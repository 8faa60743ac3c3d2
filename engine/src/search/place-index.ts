import {
  type City,
  findNearest,
  groupPlatforms,
  type Place,
  type PlaceType,
  type Point,
  type Stop,
} from '@ochava/contract';

import type { Steps } from '../common/steps.ts';
import type { Gazetteer, GazetteerPlace, GazetteerTown } from './gazetteer.ts';
import { NameIndex } from './name-index.ts';
import { parsePlaceType } from './parse-place-query.ts';
import { createPlaceFormatter, type PlaceMatch } from './place-formatter.ts';
import { createPlaceCandidate, type PlaceCandidate, rankCandidates } from './place-ranking.ts';
import { mayHaveHouseNumber, splitIntoWords, splitQuery } from './search-words.ts';
import { getStopIndex, type StopIndex } from './stop-search.ts';
import { StreetGeocoder } from './street-geocoder.ts';
import { selectSuggestedPlaces } from './suggested-places.ts';
import { findTown } from './towns.ts';

const MAX_RESULT_COUNT = 10;
const MAX_NEAREST_OF_TYPE_COUNT = 6;
const STOP_PROMINENCE = 0.1;
/** Only a name that has the query's exact words scores higher than this. */
const MAX_TYPO_SCORE = 0.7;
/** Ranks a street of the rider's town above one with a shorter name in another town. */
const OTHER_TOWN_SCORE_FACTOR = 0.8;
/** Bounds the boundary tests of one query. */
const MAX_TOWN_TEST_COUNT = 20;

interface PlaceSources {
  readonly gazetteer: Gazetteer;
  readonly stops: readonly Stop[];
  readonly city: Pick<City, 'name' | 'countryCode' | 'center'>;
}

interface QueryVariant {
  readonly words: readonly string[];
  /** The town that the query names, if any. */
  readonly town?: GazetteerTown;
}

/**
 * Search over a city's stops, named places, streets, addresses and intersections. The constructor
 * is cheap: the first search indexes the names, unless `buildIndex` has done so.
 */
export class PlaceIndex {
  readonly #sources: PlaceSources;
  readonly #placeNames: NameIndex<GazetteerPlace>;
  readonly #stopIndex: StopIndex;
  readonly #streetGeocoder: StreetGeocoder;
  readonly #formatMatch: (match: PlaceMatch) => Place;
  #suggestedPlaces: readonly Place[] | undefined;

  constructor(sources: PlaceSources) {
    const { gazetteer, stops, city } = sources;
    this.#sources = sources;
    this.#placeNames = new NameIndex(gazetteer.places, ({ name, aliases }) => [name, ...aliases]);
    this.#stopIndex = getStopIndex(groupPlatforms(stops));
    this.#streetGeocoder = new StreetGeocoder(gazetteer);
    this.#formatMatch = createPlaceFormatter(gazetteer, city);
  }

  *buildIndex(): Steps<void> {
    yield* this.#placeNames.buildIndex();
    yield* this.#stopIndex.buildIndex();
    yield* this.#streetGeocoder.buildIndex();
  }

  /** Returns matches by descending score. A blank `query` returns the city's best-known places. */
  searchPlaces(query: string, near: Point = this.#sources.city.center): Place[] {
    if (query.trim() === '') return this.#listSuggestedPlaces();

    const canBeAddress = mayHaveHouseNumber(query);
    for (const variant of this.#listQueryVariants(query)) {
      const matches = this.#findMatches(variant, near, canBeAddress);
      if (matches.length > 0) return this.#formatBestMatches(matches);
    }
    return [];
  }

  /** The intersection that `text` names, such as "Main Street & 5th Avenue". */
  findIntersection(text: string, near: Point = this.#sources.city.center): Place | null {
    for (const { words, town } of this.#listQueryVariants(text)) {
      const candidates = this.#streetGeocoder.findIntersections(words, { isPartial: false });
      const [match] = this.#rankInTown(candidates, near, town);
      if (match) return this.#formatMatch(match);
    }
    return null;
  }

  /** Returns null if no named street is near `point`. */
  findPlaceAt(point: Point): Place | null {
    const match = this.#streetGeocoder.findMatchAt(point);
    return match ? this.#formatMatch(match) : null;
  }

  #listSuggestedPlaces(): Place[] {
    const { gazetteer, stops, city } = this.#sources;
    this.#suggestedPlaces ??= selectSuggestedPlaces(gazetteer.places, stops, city).map(
      this.#formatMatch,
    );
    return [...this.#suggestedPlaces];
  }

  /** Returns the whole query, then variants without the town or region of a pasted address. */
  #listQueryVariants(query: string): QueryVariant[] {
    const { gazetteer, city } = this.#sources;
    const words = splitQuery(query);
    const text = `${words.join(' ')} `;
    const cutAtName = (name: string): string[] => {
      const index = text.lastIndexOf(` ${splitIntoWords(name).join(' ')} `);
      return index < 0
        ? words
        : text
            .slice(0, index)
            .replace(/ (?:in|en)$/, '')
            .split(' ');
    };
    const townVariants = gazetteer.towns.map((town) => ({ words: cutAtName(town.name), town }));
    // A number after a comma, as in "Mitre, 1200", is the house number.
    const shorterVariants: QueryVariant[] = [
      ...townVariants,
      { words: cutAtName(city.name) },
      { words: splitQuery(query.replace(/,(?!\s*\d).*/s, '')) },
    ];
    return [{ words }, ...shorterVariants.filter((variant) => variant.words.length < words.length)];
  }

  #findMatches({ words, town }: QueryVariant, near: Point, canBeAddress: boolean): PlaceMatch[] {
    const candidates = this.#findCandidates(words, town ?? near, canBeAddress);
    const type = parsePlaceType(words);
    if (!type) return this.#rankInTown(candidates, near, town);

    const exactCandidates = candidates.filter(({ textScore }) => textScore > MAX_TYPO_SCORE);
    return [
      ...this.#findNearestOfType(type, town ?? near),
      ...this.#rankInTown(exactCandidates, near, town),
    ];
  }

  #findNearestOfType(type: PlaceType, near: Point): PlaceMatch[] {
    const places = this.#sources.gazetteer.places.filter(({ types }) => types.includes(type));
    return findNearest(places, near, { maxCount: MAX_NEAREST_OF_TYPE_COUNT }).map((place) => ({
      kind: 'place',
      place,
      point: place,
    }));
  }

  /** Keeps only the matches in `namedTown`. Without one, it prefers streets in the town of `near`. */
  #rankInTown(
    candidates: readonly PlaceCandidate[],
    near: Point,
    namedTown?: GazetteerTown,
  ): PlaceMatch[] {
    const { towns } = this.#sources.gazetteer;
    const bestCandidates = rankCandidates(candidates, namedTown ?? near).slice(
      0,
      MAX_TOWN_TEST_COUNT,
    );
    const preferredTown = namedTown ?? findTown(towns, near);
    const isInOtherTown = ({ point }: PlaceMatch): boolean =>
      (findTown(towns, point) ?? preferredTown) !== preferredTown;
    if (namedTown)
      return bestCandidates.map(({ match }) => match).filter((match) => !isInOtherTown(match));

    const weightedCandidates = bestCandidates.map((candidate) => {
      const { match, textScore } = candidate;
      const isDemoted = match.kind !== 'place' && isInOtherTown(match);
      return isDemoted
        ? { ...candidate, textScore: textScore * OTHER_TOWN_SCORE_FACTOR }
        : candidate;
    });
    return rankCandidates(weightedCandidates, near).map(({ match }) => match);
  }

  #findCandidates(words: readonly string[], near: Point, canBeAddress: boolean): PlaceCandidate[] {
    // A single letter starts too many names to rank them within a keystroke.
    if (words.length === 1 && /^[a-z]$/.test(words.join(''))) return [];
    const places = [...this.#placeNames.findMatches(words)].map(([place, { score }]) =>
      createPlaceCandidate(place, score),
    );
    const stops = [...this.#stopIndex.findMatches(words)].map(
      ([stop, { score }]): PlaceCandidate => ({
        match: { kind: 'stop', stop, point: stop },
        textScore: score,
        prominence: STOP_PROMINENCE,
      }),
    );
    return [
      ...places,
      ...stops,
      ...this.#streetGeocoder.findStreets(words),
      ...(canBeAddress ? this.#streetGeocoder.findAddresses(words, near) : []),
      ...this.#streetGeocoder.findIntersections(words),
      ...this.#streetGeocoder.findBlocks(words),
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
