import { findNearest, type Point } from '@ochava/contract';

import { LineLocator } from '../streets/line-locator.ts';
import { type GazetteerStreet, listStreetLines, type StreetLine } from './gazetteer.ts';
import { findHouseNumberAt, locateHouseNumber } from './house-numbers.ts';
import { NameIndex } from './name-index.ts';
import type { PlaceMatch } from './place-formatter.ts';
import type { PlaceCandidate } from './place-ranking.ts';
import { isConnectorWord } from './search-vocabulary.ts';

/** Bounds the work for a query such as "a 100", which matches most streets. */
const MAX_ADDRESS_STREET_COUNT = 30;
/** A longer query is read as an intersection only if it has a connector word. */
const MAX_UNCONNECTED_WORD_COUNT = 5;
/** A whole street ranks below a landmark of the same name. */
const STREET_PROMINENCE_FACTOR = 0.7;
/** Applies to a street that lacks the requested number, and to two names with no connector word. */
const INEXACT_SCORE_FACTOR = 0.75;
const MAX_REVERSE_DISTANCE_M = 150;
const AT_INTERSECTION_RADIUS_M = 20;

/** Ranks an address or intersection above a place of similar name, even on a short street. */
function boostProminence(prominence: number): number {
  return (1 + prominence) / 2;
}

/** Finds streets, addresses and intersections. */
export class StreetGeocoder {
  readonly #nameIndex: NameIndex<GazetteerStreet>;
  readonly #streetsById: ReadonlyMap<string, GazetteerStreet>;
  readonly #locator: LineLocator<StreetLine>;

  constructor(streets: readonly GazetteerStreet[]) {
    this.#nameIndex = new NameIndex(streets, ({ name, aliases }) => [name, ...aliases]);
    this.#streetsById = new Map(streets.map((street) => [street.id, street]));
    this.#locator = new LineLocator(listStreetLines(streets));
  }

  findStreets(words: readonly string[]): PlaceCandidate[] {
    return [...this.#nameIndex.findMatches(words)].map(([street, { score: textScore }]) => ({
      match: { kind: 'street', street, point: street },
      textScore,
      prominence: street.prominence * STREET_PROMINENCE_FACTOR,
    }));
  }

  /** The house number is the first or the last word. If no street has it, this finds the streets. */
  findAddresses(words: readonly string[], near: Point): PlaceCandidate[] {
    if (words.length < 2) return [];
    const candidates = [0, words.length - 1].flatMap((numberIndex) => {
      const digits = /^(\d{1,6})[a-z]?$/.exec(words[numberIndex] ?? '')?.[1];
      if (digits === undefined) return [];
      return this.#locateAddresses(
        words.filter((_, index) => index !== numberIndex),
        Number(digits),
        near,
      );
    });
    const addresses = candidates.filter(({ match }) => match.kind === 'address');
    return addresses.length > 0 ? addresses : candidates;
  }

  /** Tries each connector word as the boundary between two names or, if there is none, each space. */
  findIntersections(words: readonly string[]): PlaceCandidate[] {
    const hasConnector = words.slice(1, -1).some(isConnectorWord);
    if (!hasConnector && words.length > MAX_UNCONNECTED_WORD_COUNT) return [];
    return words.flatMap((word, index) => {
      if (index === 0 || hasConnector !== isConnectorWord(word)) return [];
      return hasConnector
        ? this.#findCrossings(words.slice(0, index), words.slice(index + 1), 1)
        : this.#findCrossings(words.slice(0, index), words.slice(index), INEXACT_SCORE_FACTOR);
    });
  }

  /** The intersection that `point` is on, or else the address, a nearby intersection or the street. */
  findMatchAt(point: Point): PlaceMatch | undefined {
    const street = this.#locator.findLinesNear(point, MAX_REVERSE_DISTANCE_M)[0]?.line.street;
    if (!street) return undefined;

    const intersection = this.#findIntersectionAt(street, point, AT_INTERSECTION_RADIUS_M);
    if (intersection) return intersection;
    const number = findHouseNumberAt(street, point);
    if (number !== undefined) return { kind: 'address', street, number, point };
    const nearbyIntersection = this.#findIntersectionAt(street, point, MAX_REVERSE_DISTANCE_M);
    return nearbyIntersection ?? { kind: 'street', street, point };
  }

  #locateAddresses(streetWords: readonly string[], number: number, near: Point): PlaceCandidate[] {
    return [...this.#nameIndex.findMatches(streetWords)]
      .sort(([, left], [, right]) => right.score - left.score)
      .slice(0, MAX_ADDRESS_STREET_COUNT)
      .map(([street, { score: textScore }]): PlaceCandidate => {
        const point = locateHouseNumber(street, number, near);
        if (point) {
          const prominence = boostProminence(street.prominence);
          return { match: { kind: 'address', street, number, point }, textScore, prominence };
        }
        return {
          match: { kind: 'street', street, point: street },
          textScore: textScore * INEXACT_SCORE_FACTOR,
          prominence: street.prominence * STREET_PROMINENCE_FACTOR,
        };
      });
  }

  #findCrossings(
    firstWords: readonly string[],
    secondWords: readonly string[],
    scoreFactor: number,
  ): PlaceCandidate[] {
    const firstScores = this.#nameIndex.findMatches(firstWords);
    if (firstScores.size === 0) return [];
    const secondScores = this.#nameIndex.findMatches(secondWords);

    const candidates: PlaceCandidate[] = [];
    for (const [first, { score: firstScore }] of firstScores) {
      for (const crossing of first.crossings) {
        const second = this.#streetsById.get(crossing.streetId);
        const secondScore = second && secondScores.get(second)?.score;
        if (!secondScore) continue;
        candidates.push({
          match: { kind: 'intersection', streets: [first, second], point: crossing },
          textScore: ((firstScore + secondScore) / 2) * scoreFactor,
          prominence: boostProminence(Math.min(first.prominence, second.prominence)) * scoreFactor,
        });
      }
    }
    return candidates;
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
