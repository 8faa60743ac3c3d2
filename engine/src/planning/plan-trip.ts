import {
  calculateDistanceMeters,
  type Itinerary,
  type PlanErrorCode,
  type planRequestSchema,
  type PlanResponse,
} from '@ochava/contract';
import type { z } from 'zod';

import { mapInSteps, type Steps } from '../common/steps.ts';
import type { Walker } from '../transit/walker.ts';
import { createStraightRoute, findWalkRoute, hasStreetNear } from '../transit/walks.ts';
import { findBikeOptions, findBikeRoute } from './bike-share.ts';
import { buildItinerary } from './build-itinerary.ts';
import { BusSearch, EXTENDED_WALK_LIMIT_M } from './bus-search.ts';
import { type Candidate, createCandidate, type RequestedTime } from './candidate.ts';
import type { PlanContext } from './plan-context.ts';
import { hasLessEffortThanWalk, selectCandidates } from './select-candidates.ts';
import { SAME_LOCATION_RADIUS_M } from './stop-access.ts';

/** If the direct walk takes at most this duration, it is the only itinerary. */
const WALK_ONLY_DURATION_S = 360;
/** The maximum length of a direct walk. It does not apply to a request with empty `modes`. */
const MAX_DIRECT_WALK_M = 3500;

export type ParsedPlanRequest = z.output<typeof planRequestSchema>;
export type PlanResult = PlanResponse | { readonly errorCode: PlanErrorCode };

interface TimedRequest extends ParsedPlanRequest {
  readonly time: RequestedTime;
}

interface RankedCandidates {
  readonly candidates: readonly Candidate[];
  /**
   * This candidate is set if the first available bus is too far from the requested time to be
   * listed.
   */
  readonly nextBusCandidate?: Candidate;
}

/**
 * Returns the requested time in whole seconds: `arriveBy` is rounded down, and `departAt` is
 * rounded up.
 */
function getRequestedTime({ departAt, arriveBy }: ParsedPlanRequest, nowMs: number): RequestedTime {
  if (arriveBy) return { timeMs: Math.floor(Date.parse(arriveBy) / 1000) * 1000, isArriveBy: true };
  const departAtMs = departAt ? Date.parse(departAt) : nowMs;
  return { timeMs: Math.ceil(departAtMs / 1000) * 1000, isArriveBy: false };
}

function findWalkCandidate(
  { streetRouter, walker }: PlanContext,
  { origin, destination, modes, time }: TimedRequest,
): Candidate | undefined {
  const maxDistanceM = modes.length === 0 ? Infinity : MAX_DIRECT_WALK_M;
  const straightM = calculateDistanceMeters(origin, destination);
  if (straightM > maxDistanceM) return undefined;

  const route =
    straightM <= SAME_LOCATION_RADIUS_M && !walker.isStepFree
      ? createStraightRoute(origin, destination)
      : findWalkRoute(streetRouter, { from: origin, to: destination }, walker, maxDistanceM);
  if (!route) return undefined;

  const { durationS } = route;
  return createCandidate(
    [{ mode: 'walk', from: origin, to: destination, durationS, route }],
    time,
    walker,
  );
}

function findOwnBikeCandidate(
  { streetRouter, walker }: PlanContext,
  { origin: from, destination: to, time }: TimedRequest,
): Candidate | undefined {
  const route = findBikeRoute(streetRouter, { from, to });
  if (!route) return undefined;
  return createCandidate(
    [{ mode: 'bike', from, to, durationS: route.durationS, route }],
    time,
    walker,
  );
}

/**
 * Removes the candidates that start before `nowMs`, unless all of them do. Only an arrive-by
 * request yields such candidates.
 */
function filterUpcomingCandidates(
  candidates: readonly Candidate[],
  nowMs: number,
): readonly Candidate[] {
  const upcoming = candidates.filter(({ startMs }) => startMs >= nowMs);
  return upcoming.length > 0 ? upcoming : candidates;
}

function* findRankedCandidates(
  context: PlanContext,
  request: TimedRequest,
): Steps<RankedCandidates> {
  const { origin, destination, modes, time } = request;
  const walk = findWalkCandidate(context, request);
  if (walk && walk.walkS <= WALK_ONLY_DURATION_S) return { candidates: [walk] };
  yield;

  const hasBikes = modes.includes('bike') && context.stations.length > 0;
  const bikeOptions = hasBikes ? yield* findBikeOptions(context, origin, destination) : undefined;
  const bike =
    bikeOptions?.directStages && createCandidate(bikeOptions.directStages, time, context.walker);
  yield;

  const ownBike = modes.includes('ownBike') ? findOwnBikeCandidate(context, request) : undefined;
  const streetCandidates = [walk, bike, ownBike].filter((candidate) => candidate !== undefined);
  if (!modes.includes('bus')) return { candidates: yield* selectCandidates(streetCandidates) };
  yield;

  const busSearch = new BusSearch(context, { origin, destination, time, bikeOptions });
  const busCandidates = yield* busSearch.findCandidates({ avoidsCuts: false });
  const allCandidates = [...streetCandidates, ...busCandidates];
  const candidates = yield* selectCandidates(
    time.isArriveBy ? filterUpcomingCandidates(allCandidates, context.nowMs) : allCandidates,
    () => busSearch.findCandidates({ avoidsCuts: true }),
  );
  if (busCandidates.length > 0) return { candidates };

  const next = yield* busSearch.findNextCandidate();
  return next && hasLessEffortThanWalk(next, walk)
    ? { candidates, nextBusCandidate: next }
    : { candidates };
}

/** A bike route may use stairs that are open to bikes, which a step-free trip must not. */
function isUsableItinerary({ legs }: Itinerary, { isStepFree }: Walker): boolean {
  return !isStepFree || legs.every(({ steps }) => steps.every(({ hasStairs }) => !hasStairs));
}

function* planForWalker(request: ParsedPlanRequest, context: PlanContext): Steps<PlanResult> {
  const { stopGraph, streetRouter, walker, nowMs } = context;
  yield;
  const remoteFields = (['origin', 'destination'] as const).filter(
    (field) => !stopGraph.stopFinder.hasStopWithin(request[field], EXTENDED_WALK_LIMIT_M),
  );
  const unmappedField = remoteFields.find((field) => !hasStreetNear(streetRouter, request[field]));
  if (unmappedField) return { errorCode: `${unmappedField}_outside_city` };

  const timedRequest = { ...request, time: getRequestedTime(request, nowMs) };
  const { candidates, nextBusCandidate } = yield* findRankedCandidates(context, timedRequest);
  // Far from any stop, only a walk or a bike can connect the endpoints.
  const [remoteField] = remoteFields;
  if (remoteField && candidates.length === 0) return { errorCode: `${remoteField}_outside_city` };

  const itineraries = yield* mapInSteps(candidates, (item) => buildItinerary(context, item));
  return {
    itineraries: itineraries.filter((itinerary) => isUsableItinerary(itinerary, walker)),
    nextDepartureAt: nextBusCandidate ? new Date(nextBusCandidate.startMs).toISOString() : null,
  };
}

function hasItineraries(result: PlanResult): boolean {
  return 'itineraries' in result && result.itineraries.length > 0;
}

export function* planTrip(
  request: ParsedPlanRequest,
  createContext: (walker: Walker) => PlanContext,
): Steps<PlanResult> {
  const { stepFree: isStepFree, walkSpeed, lessWalking: prefersLessWalking } = request;
  const walker = { isStepFree, walkSpeed, prefersLessWalking };
  const result = yield* planForWalker(request, createContext(walker));
  if (!isStepFree || hasItineraries(result)) return result;

  const withSteps = yield* planForWalker(request, createContext({ ...walker, isStepFree: false }));
  if (!hasItineraries(withSteps)) return result;
  const nextDepartureAt = 'itineraries' in result ? result.nextDepartureAt : null;
  return { itineraries: [], nextDepartureAt, requiresSteps: true };
}
