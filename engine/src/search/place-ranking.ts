import { calculateDistanceMeters, type Point } from '@ochava/contract';

import type { GazetteerPlace } from './gazetteer.ts';
import type { PlaceMatch } from './place-formatter.ts';

const PROMINENCE_WEIGHT = 0.3;
const PROXIMITY_WEIGHT = 0.2;
/** The distance at which a place gets half of `PROXIMITY_WEIGHT`. */
const HALF_PROXIMITY_M = 4000;
/** Candidates below this fraction of the best text score, typically typo matches, are dropped. */
const MIN_RELATIVE_TEXT_SCORE = 0.72;

export interface PlaceCandidate {
  readonly match: PlaceMatch;
  /** How well the name matches the query, from 0 to 1. */
  readonly textScore: number;
  /** From 0 to 1. */
  readonly prominence: number;
}

export function createPlaceCandidate(place: GazetteerPlace, textScore: number): PlaceCandidate {
  return { match: { kind: 'place', place, point: place }, textScore, prominence: place.prominence };
}

/** Sorts by descending score, which combines text score, prominence and proximity to `near`. */
export function rankCandidates(
  candidates: readonly PlaceCandidate[],
  near: Point,
): PlaceCandidate[] {
  const bestTextScore = candidates.reduce((best, { textScore }) => Math.max(best, textScore), 0);
  return candidates
    .filter(({ textScore }) => textScore >= bestTextScore * MIN_RELATIVE_TEXT_SCORE)
    .map((candidate) => {
      const { match, textScore, prominence } = candidate;
      const distanceM = calculateDistanceMeters(near, match.point);
      const proximity = HALF_PROXIMITY_M / (HALF_PROXIMITY_M + distanceM);
      const score = textScore + PROMINENCE_WEIGHT * prominence + PROXIMITY_WEIGHT * proximity;
      return { candidate, score };
    })
    .sort((left, right) => right.score - left.score)
    .map(({ candidate }) => candidate);
}
