import type { Steps } from '../common/steps.ts';
import { calculateSpanS, type Candidate, hasMode, sortByCost } from './candidate.ts';

const MAX_ITINERARY_COUNT = 3;
const MAX_COST_RATIO = 1.3;
const COST_TOLERANCE_S = 900;
/** Each additional vehicle must save this much travel time or walking time. */
export const MIN_VEHICLE_GAIN_S = 180;

/** Returns the maximum cost of an alternative to a candidate that costs `costS`. */
export function calculateCostLimitS(costS: number): number {
  return costS * MAX_COST_RATIO + COST_TOLERANCE_S;
}

/**
 * Returns whether `cheaper` makes `other` redundant. `other` must cost at least as much as
 * `cheaper`.
 */
function isDominatedBy(other: Candidate, cheaper: Candidate): boolean {
  // A walk or bike candidate never dominates a bus-only one, since not every rider can use it.
  if (cheaper.vehicles.length === 0) return false;
  if (hasMode(cheaper, 'bike') && !hasMode(other, 'bike') && hasMode(other, 'bus')) return false;

  if (other.costS > calculateCostLimitS(cheaper.costS)) return true;
  if (cheaper.vehicles.every((vehicle) => other.vehicles.includes(vehicle))) return true;
  if (hasMode(other, 'bike') && hasMode(other, 'bus')) return true;
  return (
    other.vehicles.length > cheaper.vehicles.length &&
    calculateSpanS(other) > calculateSpanS(cheaper) - MIN_VEHICLE_GAIN_S &&
    other.walkS > cheaper.walkS - MIN_VEHICLE_GAIN_S
  );
}

export function hasLessEffortThanWalk(candidate: Candidate, walk: Candidate | undefined): boolean {
  return walk === undefined || candidate.effortS < walk.effortS;
}

/**
 * Returns up to `maxCount` non-dominated candidates in order of cost. The best bus candidate and
 * the best bike candidate are selected first.
 */
function selectBestCandidates(candidates: readonly Candidate[], maxCount: number): Candidate[] {
  const walk = candidates.find(({ vehicles }) => vehicles.length === 0);
  const distinct: Candidate[] = [];
  for (const candidate of sortByCost(candidates)) {
    if (candidate !== walk && !hasLessEffortThanWalk(candidate, walk)) continue;
    if (!distinct.some((cheaper) => isDominatedBy(candidate, cheaper))) distinct.push(candidate);
  }

  const bestBus = distinct.find((item) => hasMode(item, 'bus') && !hasMode(item, 'bike'));
  const bestBike = distinct.find((item) => hasMode(item, 'bike'));
  const prioritized = new Set(
    [bestBus, bestBike, ...distinct].filter((item) => item !== undefined),
  );
  const selected = [...prioritized].slice(0, maxCount);
  return distinct.filter((candidate) => selected.includes(candidate));
}

/**
 * Returns the candidates of a response, in order. If the best candidates include one with a cut,
 * it is listed last, because riders look for their usual line, and the others avoid every cut.
 */
export function* selectCandidates(
  candidates: readonly Candidate[],
  findCandidatesAvoidingCuts?: () => Steps<readonly Candidate[]>,
): Steps<Candidate[]> {
  const best = selectBestCandidates(candidates, MAX_ITINERARY_COUNT);
  const cutCandidate = best.find(({ hasCut }) => hasCut);
  if (!cutCandidate) return best;

  const alternatives = findCandidatesAvoidingCuts ? yield* findCandidatesAvoidingCuts() : [];
  const usable = [...candidates, ...alternatives].filter(({ hasCut }) => !hasCut);
  return [...selectBestCandidates(usable, MAX_ITINERARY_COUNT - 1), cutCandidate];
}
