import { calculateDistanceMeters, findNearest, type Point } from '@ochava/contract';

import type { Steps } from '../common/steps.ts';
import { LineLocator } from '../streets/line-locator.ts';
import {
  type Gazetteer,
  type GazetteerStreet,
  listStreetLines,
  type StreetLine,
} from './gazetteer.ts';
import { findHouseNumberAt, formatHouseNumber, locateAddress } from './house-numbers.ts';
import { type MatchOptions, NameIndex, type NameMatch } from './name-index.ts';
import { type AddressQuery, parseAddresses } from './parse-place-query.ts';
import type { PlaceMatch } from './place-formatter.ts';
import type { PlaceCandidate } from './place-ranking.ts';
import { isBetweenWord, isConnectorWord } from './search-vocabulary.ts';
import { interpolatePoint, snapToStreet } from './street-geometry.ts';

// These limits bound the work of a query that matches many streets, such as "nw & nw & nw".
const MAX_ADDRESS_STREET_COUNT = 12;
const MAX_INTERSECTION_STREET_COUNT = 30;
const MAX_BLOCK_STREET_COUNT = 4;
const MAX_CONNECTOR_COUNT = 3;
const MAX_BETWEEN_COUNT = 2;
/** A longer query is read as an intersection only if it has a connector word. */
const MAX_UNCONNECTED_WORD_COUNT = 5;
/** A whole street ranks below a landmark of the same name. */
const STREET_PROMINENCE_FACTOR = 0.7;
/** Applies to two names with no connector word. */
const UNCONNECTED_SCORE_FACTOR = 0.75;
const APPROXIMATE_SCORE_FACTOR = 0.97;
const UNMATCHED_NUMBER_SCORE_FACTOR = 0.8;
const MAX_BLOCK_LENGTH_M = 1000;
const MAX_REVERSE_DISTANCE_M = 150;
const AT_INTERSECTION_RADIUS_M = 20;
const COMPLETE_NAME: MatchOptions = { isPartial: false };

type StreetMatches = ReadonlyMap<GazetteerStreet, NameMatch>;

interface ScoredStreet {
  readonly street: GazetteerStreet;
  readonly score: number;
}

interface CrossStreet extends ScoredStreet {
  readonly point: Point;
}

function selectBest<Item extends ScoredStreet>(items: readonly Item[], maxCount: number): Item[] {
  const getRank = ({ street, score }: Item): number => score + street.prominence / 2;
  return [...items].sort((left, right) => getRank(right) - getRank(left)).slice(0, maxCount);
}

function selectBestStreets(matches: StreetMatches, maxCount: number): ScoredStreet[] {
  return selectBest(
    [...matches].map(([street, { score }]) => ({ street, score })),
    maxCount,
  );
}

/** Ranks an address or intersection above a place of similar name, even on a short street. */
function boostProminence(prominence: number): number {
  return (1 + prominence) / 2;
}

function createBlockCandidate(
  { street, score }: ScoredStreet,
  from: CrossStreet,
  to: CrossStreet,
): PlaceCandidate | undefined {
  const isBlock =
    from.street !== to.street &&
    calculateDistanceMeters(from.point, to.point) <= MAX_BLOCK_LENGTH_M;
  if (!isBlock) return undefined;
  const { point } = snapToStreet(street, interpolatePoint(from.point, to.point, 0.5));
  return {
    match: { kind: 'block', street, crossStreets: [from.street, to.street], point },
    textScore: (score + from.score + to.score) / 3,
    prominence: boostProminence(street.prominence),
  };
}

/** Splits `words` around each separator that is neither the first nor the last word. */
function splitAround(
  words: readonly string[],
  isSeparator: (word: string) => boolean,
  maxCount = MAX_CONNECTOR_COUNT,
): [string[], string[]][] {
  return words
    .flatMap((word, index): [string[], string[]][] =>
      isSeparator(word) && index > 0 && index < words.length - 1
        ? [[words.slice(0, index), words.slice(index + 1)]]
        : [],
    )
    .slice(0, maxCount);
}

/** Finds streets, addresses, intersections and blocks. */
export class StreetGeocoder {
  readonly #gazetteer: Gazetteer;
  readonly #nameIndex: NameIndex<GazetteerStreet>;
  readonly #streetsById: ReadonlyMap<string, GazetteerStreet>;
  #locator: LineLocator<StreetLine> | undefined;

  constructor(gazetteer: Gazetteer) {
    this.#gazetteer = gazetteer;
    this.#nameIndex = new NameIndex(gazetteer.streets, ({ name, aliases }) => [name, ...aliases]);
    this.#streetsById = new Map(gazetteer.streets.map((street) => [street.id, street]));
  }

  buildIndex(): Steps<unknown> {
    return this.#nameIndex.buildIndex();
  }

  findStreets(words: readonly string[]): PlaceCandidate[] {
    return [...this.#nameIndex.findMatches(words)].map(([street, { score }]) => ({
      match: { kind: 'street', street, point: street },
      textScore: score,
      prominence: street.prominence * STREET_PROMINENCE_FACTOR,
    }));
  }

  /**
   * A street on which the number cannot be placed is returned with its `unmatchedNumber`, unless a
   * more prominent street has the number.
   */
  findAddresses(words: readonly string[], near: Point): PlaceCandidate[] {
    const addresses = parseAddresses(words);
    if (addresses.length === 0 || this.#isStreetName(words)) return [];
    const candidates = addresses.flatMap((address) =>
      selectBestStreets(
        this.#nameIndex.findMatches(address.streetWords),
        MAX_ADDRESS_STREET_COUNT,
      ).map(({ street, score }) => this.#createAddressCandidate(street, score, address, near)),
    );
    const locatedCandidates = candidates.filter(({ match }) => match.kind === 'address');
    const getProminence = ({ match }: PlaceCandidate): number =>
      'street' in match ? match.street.prominence : 0;
    const maxProminence = Math.max(-1, ...locatedCandidates.map(getProminence));
    return candidates.filter(
      (candidate) =>
        locatedCandidates.includes(candidate) || getProminence(candidate) > maxProminence,
    );
  }

  /** Tries each connector word as the boundary between two names or, if there is none, each space. */
  findIntersections(words: readonly string[], options?: MatchOptions): PlaceCandidate[] {
    const splits = splitAround(words, isConnectorWord);
    if (splits.length > 0) return splits.flatMap((split) => this.#findCrossings(split, 1, options));
    if (words.length > MAX_UNCONNECTED_WORD_COUNT) return [];
    return words
      .slice(1)
      .flatMap((_, index) =>
        this.#findCrossings(
          [words.slice(0, index + 1), words.slice(index + 1)],
          UNCONNECTED_SCORE_FACTOR,
          options,
        ),
      );
  }

  /** Finds the middle of a block, such as "Main between 1st and 2nd". */
  findBlocks(words: readonly string[]): PlaceCandidate[] {
    return splitAround(words, isBetweenWord, MAX_BETWEEN_COUNT).flatMap(
      ([streetWords, otherWords]) => {
        const streets = selectBestStreets(
          this.#nameIndex.findMatches(streetWords, COMPLETE_NAME),
          MAX_BLOCK_STREET_COUNT,
        );
        if (streets.length === 0) return [];
        return splitAround(otherWords, isConnectorWord).flatMap(([fromWords, toWords]) => {
          const fromMatches = this.#nameIndex.findMatches(fromWords, COMPLETE_NAME);
          const toMatches = this.#nameIndex.findMatches(toWords);
          return streets.flatMap((match) => {
            const [fromStreets = [], toStreets = []] = [fromMatches, toMatches].map((matches) =>
              selectBest(this.#listCrossStreets(match.street, matches), MAX_BLOCK_STREET_COUNT),
            );
            return fromStreets.flatMap((from) =>
              toStreets.flatMap((to) => createBlockCandidate(match, from, to) ?? []),
            );
          });
        });
      },
    );
  }

  /** The intersection that `point` is on, or else the address, a nearby intersection or the street. */
  findMatchAt(point: Point): PlaceMatch | undefined {
    this.#locator ??= new LineLocator(listStreetLines(this.#gazetteer.streets));
    const street = this.#locator.findLinesNear(point, MAX_REVERSE_DISTANCE_M)[0]?.line.street;
    if (!street) return undefined;

    const intersection = this.#findIntersectionAt(street, point, AT_INTERSECTION_RADIUS_M);
    if (intersection) return intersection;
    const number = findHouseNumberAt(street, point);
    if (number !== undefined) {
      return {
        kind: 'address',
        street,
        number: formatHouseNumber(Math.abs(number), number < 0),
        point,
      };
    }
    const nearbyIntersection = this.#findIntersectionAt(street, point, MAX_REVERSE_DISTANCE_M);
    return nearbyIntersection ?? { kind: 'street', street, point };
  }

  /** The number of "14th Street NW" or "9 de Julio" is part of a name, and no house number. */
  #isStreetName(words: readonly string[]): boolean {
    const matches = this.#nameIndex.findMatches(words, COMPLETE_NAME);
    return [...matches.values()].some(({ quality, isWholeName }) => quality === 1 && isWholeName);
  }

  #createAddressCandidate(
    street: GazetteerStreet,
    score: number,
    address: AddressQuery,
    near: Point,
  ): PlaceCandidate {
    const location = locateAddress(street, address, { numbering: this.#gazetteer.numbering, near });
    const number = formatHouseNumber(address.number, address.isBis);
    if (!location) {
      return {
        match: { kind: 'street', street, unmatchedNumber: number, point: street },
        textScore: score * UNMATCHED_NUMBER_SCORE_FACTOR,
        prominence: street.prominence * STREET_PROMINENCE_FACTOR,
      };
    }
    return {
      match: { kind: 'address', street, number, ...location },
      textScore: score * (location.isApproximate ? APPROXIMATE_SCORE_FACTOR : 1),
      prominence: boostProminence(street.prominence),
    };
  }

  #listCrossStreets({ crossings }: GazetteerStreet, matches: StreetMatches): CrossStreet[] {
    const crossStreets: CrossStreet[] = [];
    for (const crossing of crossings) {
      const street = this.#streetsById.get(crossing.streetId);
      const match = street && matches.get(street);
      if (match) crossStreets.push({ street, point: crossing, score: match.score });
    }
    return crossStreets;
  }

  #findCrossings(
    [firstWords, secondWords]: readonly [string[], string[]],
    scoreFactor: number,
    options?: MatchOptions,
  ): PlaceCandidate[] {
    const firstMatches = this.#nameIndex.findMatches(firstWords, COMPLETE_NAME);
    if (firstMatches.size === 0) return [];
    const secondMatches = this.#nameIndex.findMatches(secondWords, options);
    if (secondMatches.size === 0) return [];

    // Crossings are symmetric, so the search starts from the more specific name.
    const isReversed = secondMatches.size < firstMatches.size;
    const [ownMatches, otherMatches] = isReversed
      ? [secondMatches, firstMatches]
      : [firstMatches, secondMatches];
    return selectBestStreets(ownMatches, MAX_INTERSECTION_STREET_COUNT).flatMap((own) =>
      this.#listCrossStreets(own.street, otherMatches).map(
        ({ street, point, score }): PlaceCandidate => ({
          match: {
            kind: 'intersection',
            streets: isReversed ? [street, own.street] : [own.street, street],
            point,
          },
          textScore: ((own.score + score) / 2) * scoreFactor,
          prominence:
            boostProminence(Math.min(own.street.prominence, street.prominence)) * scoreFactor,
        }),
      ),
    );
  }

  #findIntersectionAt(
    street: GazetteerStreet,
    point: Point,
    radiusM: number,
  ): PlaceMatch | undefined {
    const [crossing] = findNearest(street.crossings, point, { maxCount: 1, radiusM });
    const crossStreet = crossing && this.#streetsById.get(crossing.streetId);
    return crossStreet && { kind: 'intersection', streets: [street, crossStreet], point: crossing };
  }
}
