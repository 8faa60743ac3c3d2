import type { Steps } from '../common/steps.ts';
import { MILLISECONDS_PER_DAY } from '../timetable/timetable-calendar.ts';
import { canConnect } from '../transit/can-connect.ts';
import { findRefinedJourneys } from '../transit/refine-journey.ts';
import type { BikeOptions } from './bike-share.ts';
import {
  calculateMaxSpanS,
  type Candidate,
  createCandidate,
  type RequestedTime,
  sortByCost,
  type Waypoint,
} from './candidate.ts';
import { listJourneyStages } from './journey-stages.ts';
import { SEARCH_HORIZON_S } from './network-cache.ts';
import type { PlanContext } from './plan-context.ts';
import { calculateCostLimitS, MIN_VEHICLE_GAIN_S } from './select-candidates.ts';
import { extendToPlatforms } from './station-access.ts';
import { filterNearestAccesses, findWalkAccesses, type StopAccesses } from './stop-access.ts';

export const MAX_RIDE_COUNT = 4;
const DEFAULT_WALK_LIMIT_M = 1000;
/**
 * This limit applies only if the total wait of every candidate within `DEFAULT_WALK_LIMIT_M`
 * exceeds `LONG_WAIT_S`.
 */
export const EXTENDED_WALK_LIMIT_M = 2500;
const LONG_WAIT_S = 30 * 60;
/**
 * RAPTOR minimizes time alone, so some searches use only the stops whose walk takes at most
 * `toleranceS` longer than that to the nearest stop. Earlier results limit later searches.
 */
const WALK_SEARCHES = [
  { toleranceS: Infinity, searchCount: 3 },
  { toleranceS: 240, searchCount: 2 },
];
const LESS_WALKING_SEARCHES = [
  { toleranceS: 90, searchCount: 2 },
  { toleranceS: 240, searchCount: 2 },
  { toleranceS: Infinity, searchCount: 1 },
];
const EXTENDED_WALK_SEARCH_COUNT = 2;
/** This limit applies to a candidate's `idleS` and, separately, to its `waitS`. */
const MAX_WAIT_S = 90 * 60;
const NEXT_DEPARTURE_RANGE_MS = 3 * MILLISECONDS_PER_DAY;

interface BusRequest {
  readonly origin: Waypoint;
  readonly destination: Waypoint;
  readonly time: RequestedTime;
  readonly bikeOptions: BikeOptions | undefined;
}

interface Accesses {
  readonly sources: StopAccesses;
  readonly targets: StopAccesses;
  readonly bikeCount?: number;
}

interface SearchLimits {
  readonly maxCostS: number;
  readonly maxVehicleCount: number;
}

const NO_LIMITS: SearchLimits = { maxCostS: Infinity, maxVehicleCount: Infinity };

interface SearchOptions extends Accesses, SearchLimits {
  readonly time: RequestedTime;
  readonly avoidsCuts: boolean;
  readonly excludedLineIndexes: ReadonlySet<number>;
}

/** Returns the index of the line of the candidate's longest bus stage. */
function findMainLineIndex({ stages }: Candidate): number {
  return stages
    .filter((stage) => stage.mode === 'bus')
    .reduce((longest, stage) => (stage.durationS > longest.durationS ? stage : longest)).ride.route
    .lineIndex;
}

function findCheapestCandidate(candidates: readonly Candidate[]): Candidate | undefined {
  return sortByCost(candidates)[0];
}

/** Returns the limits of a search for alternatives to the cheapest of `candidates`. */
function getAlternativeLimits(candidates: readonly Candidate[]): SearchLimits {
  const cheapest = findCheapestCandidate(candidates);
  if (!cheapest) return NO_LIMITS;
  return {
    maxCostS: calculateCostLimitS(cheapest.costS),
    // A search may use as many vehicles as any previous result, and at least two.
    maxVehicleCount: Math.max(2, ...candidates.map(({ vehicles }) => vehicles.length)),
  };
}

/** Returns the limits of a search for results that cost less than all of `candidates`. */
function getImprovementLimits(candidates: readonly Candidate[]): SearchLimits {
  return {
    ...getAlternativeLimits(candidates),
    maxCostS: findCheapestCandidate(candidates)?.costS ?? Infinity,
  };
}

/** The transit searches of one request. */
export class BusSearch {
  readonly #context: PlanContext;
  readonly #request: BusRequest;
  readonly #walksByLimit = new Map<number, Accesses>();
  /** Whether any search has had a result, even one that was then discarded. */
  #hasFoundJourney = false;

  constructor(context: PlanContext, request: BusRequest) {
    this.#context = context;
    this.#request = request;
  }

  /**
   * Returns candidates with at least one bus near the requested time. The result can contain
   * duplicates.
   */
  *findCandidates({ avoidsCuts }: { readonly avoidsCuts: boolean }): Steps<Candidate[]> {
    const { time, bikeOptions } = this.#request;
    const candidates: Candidate[] = [];
    const runSearch = this.#runSearch.bind(this);

    // Each repeated search excludes the main lines of the results so far.
    function* addCandidates(
      accesses: Accesses,
      searchCount: number,
      getLimits = getAlternativeLimits,
    ): Steps<void> {
      const excludedLineIndexes = new Set<number>();
      for (let count = 0; count < searchCount; count++) {
        const options = {
          ...accesses,
          ...getLimits(candidates),
          time,
          avoidsCuts,
          excludedLineIndexes,
        };
        const results = (yield* runSearch(options)).filter(({ idleS }) => idleS <= MAX_WAIT_S);
        if (results.length === 0) return;
        candidates.push(...results.filter(({ costS }) => costS < options.maxCostS));
        for (const candidate of results) excludedLineIndexes.add(findMainLineIndex(candidate));
      }
    }

    const walks = yield* this.#getWalks(DEFAULT_WALK_LIMIT_M);
    const searches = this.#context.walker.prefersLessWalking
      ? LESS_WALKING_SEARCHES
      : WALK_SEARCHES;
    for (const { toleranceS, searchCount } of searches) {
      const sources = filterNearestAccesses(walks.sources, toleranceS);
      const targets = filterNearestAccesses(walks.targets, toleranceS);
      yield* addCandidates({ sources, targets }, searchCount);
      // If all stops yield no journey, neither do the nearest ones.
      if (toleranceS === Infinity && !this.#hasFoundJourney) break;
    }
    if (candidates.every(({ idleS, waitS }) => idleS + waitS > LONG_WAIT_S)) {
      const extendedWalks = yield* this.#getWalks(EXTENDED_WALK_LIMIT_M);
      yield* addCandidates(extendedWalks, EXTENDED_WALK_SEARCH_COUNT, getImprovementLimits);
    }
    if (bikeOptions) {
      const { sources, targets } = this.#extendToPlatforms(bikeOptions);
      yield* addCandidates({ ...walks, sources, bikeCount: 1 }, 1, getImprovementLimits);
      yield* addCandidates({ ...walks, targets, bikeCount: 1 }, 1, getImprovementLimits);
    }
    return candidates;
  }

  /**
   * Returns the first bus candidate within `NEXT_DEPARTURE_RANGE_MS` after the requested time. Call
   * it after `findCandidates` has returned none.
   */
  *findNextCandidate(): Steps<Candidate | undefined> {
    const { timetable, transfers } = this.#context;
    const walks = yield* this.#getWalks(EXTENDED_WALK_LIMIT_M);
    const isConnectable = yield* canConnect(timetable, transfers, {
      sourceStops: [...walks.sources.keys()],
      targetStops: [...walks.targets.keys()],
      maxRideCount: MAX_RIDE_COUNT,
    });
    // If no day can have a candidate, searching the next days would only cost time.
    if (!isConnectable) return undefined;

    const { timeMs: firstTimeMs, isArriveBy } = this.#request.time;
    const stepMs = (SEARCH_HORIZON_S * 1000) / 2;
    // `findCandidates` has already made the search at offset 0, unless it searched backward.
    const firstOffsetMs = isArriveBy || this.#hasFoundJourney ? 0 : stepMs;
    for (let offsetMs = firstOffsetMs; offsetMs < NEXT_DEPARTURE_RANGE_MS; offsetMs += stepMs) {
      const candidates = yield* this.#runSearch({
        ...walks,
        ...NO_LIMITS,
        time: { timeMs: firstTimeMs + offsetMs, isArriveBy: false },
        avoidsCuts: true,
        excludedLineIndexes: new Set(),
      });
      if (candidates.length > 0) return findCheapestCandidate(candidates);
    }
    return undefined;
  }

  *#getWalks(limitM: number): Steps<Accesses> {
    const cachedWalks = this.#walksByLimit.get(limitM);
    if (cachedWalks) return cachedWalks;

    const { stopGraph } = this.#context;
    const { origin, destination } = this.#request;
    const sources = yield* findWalkAccesses(stopGraph, origin, limitM);
    const targets = yield* findWalkAccesses(stopGraph, destination, limitM);
    const walks = this.#extendToPlatforms({ sources, targets });
    this.#walksByLimit.set(limitM, walks);
    return walks;
  }

  #extendToPlatforms({ sources, targets }: Accesses): Accesses {
    return {
      sources: extendToPlatforms(this.#context, sources, 'origin'),
      targets: extendToPlatforms(this.#context, targets, 'destination'),
    };
  }

  *#runSearch(options: SearchOptions): Steps<Candidate[]> {
    const { sources, targets, time, bikeCount = 0 } = options;
    if (sources.size === 0 || targets.size === 0) return [];

    const { alerts, transfers, getNetwork } = this.#context;
    const network = yield* getNetwork(time.timeMs);
    yield;
    const query = {
      sources,
      targets,
      transfers,
      time: Math.round((time.timeMs - network.epochMs) / 1000),
      isArriveBy: time.isArriveBy,
      maxDurationS: Math.min(SEARCH_HORIZON_S, calculateMaxSpanS(options.maxCostS, 1 + bikeCount)),
      maxRideCount: Math.min(MAX_RIDE_COUNT, options.maxVehicleCount - bikeCount),
      minRideGainS: MIN_VEHICLE_GAIN_S,
      excludedLineIndexes: options.excludedLineIndexes,
      avoidsCuts: options.avoidsCuts,
    };
    const journeys = yield* findRefinedJourneys(network, query);
    this.#hasFoundJourney ||= journeys.length > 0;
    return journeys
      .map((journey) =>
        listJourneyStages({ alerts, network, transfers, sources, targets }, journey),
      )
      .map((stages) => createCandidate(stages, time, this.#context.walker))
      .filter(({ waitS }) => waitS <= MAX_WAIT_S);
  }
}
