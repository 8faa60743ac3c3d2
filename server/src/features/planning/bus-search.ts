import { MILLISECONDS_PER_DAY } from '../../routing/timetable-calendar.ts';
import { findJourneys } from '../../routing/transit/find-journeys.ts';
import { refineJourney } from '../../routing/transit/refine-journey.ts';
import type { BikeOptions } from './bike-share.ts';
import { type Candidate, createCandidate, type RequestedTime, type Waypoint } from './candidate.ts';
import { listJourneyStages } from './journey-stages.ts';
import { SEARCH_HORIZON_S } from './network-cache.ts';
import type { PlanContext } from './plan-context.ts';
import { calculateCostLimitS } from './select-candidates.ts';
import {
  filterNearestAccesses,
  findWalkAccesses,
  reverseAccesses,
  type StopAccesses,
} from './stop-access.ts';

export const MAX_RIDE_COUNT = 4;
const USUAL_WALK_LIMIT_M = 1000;
/** Applies only if every candidate within the usual limit waits longer than `LONG_WAIT_S` in all. */
export const EXTENDED_WALK_LIMIT_M = 2500;
const LONG_WAIT_S = 30 * 60;
/** A short walk takes at most this much longer than the walk to the nearest stop. */
const SHORT_WALK_TOLERANCE_S = 240;
const USUAL_WALK_SEARCH_COUNT = 3;
const SHORT_WALK_SEARCH_COUNT = 2;
const EXTENDED_WALK_SEARCH_COUNT = 2;
/** Limits the time before the departure, and separately the total wait at transfers. */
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
}

interface SearchOptions extends Accesses {
  readonly time: RequestedTime;
  readonly avoidsCuts: boolean;
  readonly maxDurationS: number;
  readonly excludedLineIndexes?: ReadonlySet<number>;
}

/** The line on which the rider spends the most time. */
function findMainLineIndex({ stages }: Candidate): number {
  return stages
    .filter((stage) => stage.mode === 'bus')
    .reduce((longest, stage) => (stage.durationS > longest.durationS ? stage : longest)).ride.route
    .lineIndex;
}

/** Bounds a search to the journeys that can be selected beside `candidates`. */
function calculateMaxDurationS(candidates: readonly Candidate[]): number {
  const limitsS = candidates.map(({ costS }) => Math.ceil(calculateCostLimitS(costS)));
  return Math.min(SEARCH_HORIZON_S, ...limitsS);
}

/** The transit searches of one request. */
export class BusSearch {
  readonly #context: PlanContext;
  readonly #request: BusRequest;
  readonly #walksByLimit = new Map<number, Accesses>();

  constructor(context: PlanContext, request: BusRequest) {
    this.#context = context;
    this.#request = request;
  }

  /** Varied candidates with at least one bus, near the requested time; some may be equal. */
  findCandidates({ avoidsCuts }: { readonly avoidsCuts: boolean }): Candidate[] {
    const { time, bikeOptions } = this.#request;
    const candidates: Candidate[] = [];

    // Each repeated search excludes the main lines of the results so far.
    const addAlternatives = (
      accesses: Accesses,
      searchCount: number,
      maxCostS = Infinity,
    ): void => {
      const excludedLineIndexes = new Set<number>();
      for (let count = 0; count < searchCount; count++) {
        const maxDurationS = calculateMaxDurationS(candidates);
        const options = { ...accesses, time, avoidsCuts, maxDurationS, excludedLineIndexes };
        const found = this.#runSearch(options).filter(
          ({ idleS, costS }) => idleS <= MAX_WAIT_S && costS < maxCostS,
        );
        if (found.length === 0) return;
        candidates.push(...found);
        for (const candidate of found) excludedLineIndexes.add(findMainLineIndex(candidate));
      }
    };

    const walks = this.#getWalks(USUAL_WALK_LIMIT_M);
    addAlternatives(walks, USUAL_WALK_SEARCH_COUNT);
    const shortWalks = {
      sources: filterNearestAccesses(walks.sources, SHORT_WALK_TOLERANCE_S),
      targets: filterNearestAccesses(walks.targets, SHORT_WALK_TOLERANCE_S),
    };
    addAlternatives(shortWalks, SHORT_WALK_SEARCH_COUNT);
    if (candidates.every(({ idleS, waitS }) => idleS + waitS > LONG_WAIT_S)) {
      const lowestCostS = Math.min(...candidates.map(({ costS }) => costS));
      addAlternatives(
        this.#getWalks(EXTENDED_WALK_LIMIT_M),
        EXTENDED_WALK_SEARCH_COUNT,
        lowestCostS,
      );
    }
    if (bikeOptions) {
      addAlternatives({ ...walks, sources: bikeOptions.sources }, 1);
      addAlternatives({ ...walks, targets: bikeOptions.targets }, 1);
    }
    return candidates;
  }

  /** The first bus candidate after the requested time, however long the wait for it. */
  findNextCandidate(): Candidate | undefined {
    const firstTimeMs = this.#request.time.timeMs;
    const stepMs = (SEARCH_HORIZON_S * 1000) / 2;
    for (let offsetMs = 0; offsetMs < NEXT_DEPARTURE_RANGE_MS; offsetMs += stepMs) {
      const [candidate] = this.#runSearch({
        ...this.#getWalks(EXTENDED_WALK_LIMIT_M),
        time: { timeMs: firstTimeMs + offsetMs, isArriveBy: false },
        avoidsCuts: true,
        maxDurationS: SEARCH_HORIZON_S,
      }).sort((left, right) => left.costS - right.costS);
      if (candidate) return candidate;
    }
    return undefined;
  }

  #getWalks(limitM: number): Accesses {
    const { stopGraph } = this.#context;
    const { origin, destination } = this.#request;
    const walks = this.#walksByLimit.get(limitM) ?? {
      sources: findWalkAccesses(stopGraph, origin, limitM),
      targets: reverseAccesses(findWalkAccesses(stopGraph, destination, limitM)),
    };
    this.#walksByLimit.set(limitM, walks);
    return walks;
  }

  #runSearch({ time, excludedLineIndexes = new Set(), ...options }: SearchOptions): Candidate[] {
    const { sources, targets } = options;
    if (sources.size === 0 || targets.size === 0) return [];

    const { timetable, alerts, getNetwork } = this.#context;
    const network = getNetwork(time.timeMs);
    const query = {
      ...options,
      time: Math.round((time.timeMs - network.epochMs) / 1000),
      isArriveBy: time.isArriveBy,
      maxRideCount: MAX_RIDE_COUNT,
      excludedLineIndexes,
    };
    return findJourneys(network, query)
      .map((journey) => refineJourney(network, journey, query))
      .map((journey) =>
        listJourneyStages({ timetable, alerts, network, sources, targets }, journey),
      )
      .map((stages) => createCandidate(stages, time))
      .filter(({ waitS }) => waitS <= MAX_WAIT_S);
  }
}
