import { calculateSpanS, type Candidate, hasMode, sortByCost } from './candidate.ts';

const MAX_ITINERARY_COUNT = 3;
const MAX_COST_RATIO = 1.3;
const COST_TOLERANCE_S = 900;
/** One more vehicle must save this much time or walking. */
export const MIN_VEHICLE_GAIN_S = 180;

/** The highest cost at which an alternative to a candidate of `costS` is still worth showing. */
export function calculateCostLimitS(costS: number): number {
  return costS * MAX_COST_RATIO + COST_TOLERANCE_S;
}

/** Whether a rider who sees `cheaper` has no reason to take `other`, which costs at least as much. */
function isDominatedBy(other: Candidate, cheaper: Candidate): boolean {
  // Not every rider can cycle or walk far, so those itineraries displace no bus.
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

export function isEasierThanWalking(candidate: Candidate, walk: Candidate | undefined): boolean {
  return walk === undefined || candidate.effortS < walk.effortS;
}

/** The cheapest distinct candidates, cheapest first. The best one by bus and by bike get a slot each. */
function selectBest(candidates: readonly Candidate[], maxCount: number): Candidate[] {
  const walk = candidates.find(({ vehicles }) => vehicles.length === 0);
  const distinct: Candidate[] = [];
  for (const candidate of sortByCost(candidates)) {
    if (candidate !== walk && !isEasierThanWalking(candidate, walk)) continue;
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
 * The itineraries of a response, in order. If the best ones include a cut, the best cut one takes
 * the last slot, because riders look for their usual line, and the other slots avoid every cut.
 */
export function selectCandidates(
  candidates: readonly Candidate[],
  findCandidatesAvoidingCuts: () => readonly Candidate[],
): Candidate[] {
  const best = selectBest(candidates, MAX_ITINERARY_COUNT);
  const cutCandidate = best.find(({ hasCut }) => hasCut);
  if (!cutCandidate) return best;

  const usable = [...candidates, ...findCandidatesAvoidingCuts()].filter(({ hasCut }) => !hasCut);
  return [...selectBest(usable, MAX_ITINERARY_COUNT - 1), cutCandidate];
}
