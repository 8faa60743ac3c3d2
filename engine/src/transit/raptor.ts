import type { TransitNetwork } from './network.ts';
import type { Journey } from './ride.ts';
import type { Route } from './route.ts';
import { type Label, StopLabels } from './stop-labels.ts';
import type { Trip } from './trip.ts';

/** The time between the end of a transfer's walk and the next departure. */
export const TRANSFER_SLACK_S = 60;
/** A larger share of the routes connects to nearly all others, so their feeders prune nothing. */
const FEW_ROUTES_RATIO = 0.04;

/** By stop index: the travel time between that stop and the journey's origin or destination. */
export type StopDurations = ReadonlyMap<number, { readonly durationS: number }>;

export interface RaptorQuery {
  readonly sources: StopDurations;
  readonly targets: StopDurations;
  /** The departure time at the origin. */
  readonly time: number;
  /** Counted from `time`, so it includes the wait for the first ride. */
  readonly maxDurationS: number;
  readonly maxRideCount: number;
  /** A journey with more rides than an earlier result must arrive more than this much sooner. */
  readonly minRideGainS: number;
  readonly excludedLineIndexes: ReadonlySet<number>;
  readonly avoidsCuts: boolean;
  /** `oppositeLimits` of a search between the same stops in the other direction of time. */
  readonly alightingLimits?: Int32Array;
}

export interface RaptorResult {
  /** The Pareto set over arrival time and ride count: each journey has more rides and arrives earlier. */
  readonly journeys: Journey[];
  /** Prunes a search in the other direction: it can board nowhere sooner than this one could. */
  readonly oppositeLimits: Int32Array;
}

function traceJourney({ previous, ...ride }: Label): Journey {
  return previous ? [...traceJourney(previous), ride] : [ride];
}

/**
 * One run of RAPTOR (Delling, Pajor and Werneck: Round-Based Public Transit Routing, 2012).
 *
 * The paper needs transitively closed footpaths. These are not, so a stop has two labels, one for
 * alighting and one for boarding, and a transfer takes at most one footpath between them.
 */
class RaptorSearch {
  readonly #network: TransitNetwork;
  readonly #query: RaptorQuery;
  readonly #alightings: StopLabels;
  readonly #boardings: StopLabels;
  /** Target pruning: a label at this time or later cannot improve the arrival at the destination. */
  #timeLimit: number;

  constructor(network: TransitNetwork, query: RaptorQuery) {
    this.#network = network;
    this.#query = query;
    this.#alightings = new StopLabels(network.stops.length, query.alightingLimits);
    this.#boardings = new StopLabels(network.stops.length);
    this.#timeLimit = query.time + query.maxDurationS + 1;
  }

  findJourneys(): RaptorResult {
    const { sources, targets, time, maxRideCount, minRideGainS } = this.#query;
    for (const [stop, { durationS }] of sources) {
      this.#boardings.setLabel(stop, time + durationS, undefined);
    }

    const targetRoutes = new Set(this.#collectRoutes([...targets.keys()]));
    const hasFewTargetRoutes = targetRoutes.size < this.#network.routes.length * FEW_ROUTES_RATIO;
    const journeys: Journey[] = [];
    for (let round = 1; round <= maxRideCount; round++) {
      // Routes to a target go first: they tighten the time limit, and the last round needs no others.
      for (const route of targetRoutes) this.#scanRoute(route);
      const label = this.#relaxTargets();
      if (label) {
        journeys.push(traceJourney(label));
        this.#timeLimit -= minRideGainS;
      }
      if (round === maxRideCount) break;

      // With one round left after this one, a ride helps only if it connects to a route to a target.
      // The first round scans too few routes to gain from that test.
      const isFeederRound = hasFewTargetRoutes && round > 1 && round === maxRideCount - 1;
      const feeders = isFeederRound ? this.#collectFeeders(targetRoutes) : undefined;
      for (const route of this.#collectRoutes(this.#boardings.markedStops)) {
        if (!targetRoutes.has(route) && (!feeders || feeders.has(route))) this.#scanRoute(route);
      }
      this.#boardings.clearMarks();
      for (const stop of this.#alightings.markedStops) this.#relaxFootpaths(stop);
      this.#alightings.clearMarks();
    }
    return { journeys, oppositeLimits: this.#boardings.createMirroredLimits() };
  }

  /** The routes that serve any of `stops`. */
  #collectRoutes(stops: readonly number[]): Route[] {
    const network = this.#network;
    const isCollected = new Uint8Array(network.routes.length);
    for (const stop of stops) {
      const callEnd = network.getCallEnd(stop);
      for (let call = network.getCallStart(stop); call < callEnd; call++) {
        isCollected[network.getCallRouteIndex(call)] = 1;
      }
    }
    const { excludedLineIndexes } = this.#query;
    return network.routes.filter(
      (route, index) => isCollected[index] === 1 && !excludedLineIndexes.has(route.lineIndex),
    );
  }

  /** The routes that pass within one footpath of any of `routes`. */
  #collectFeeders(routes: Iterable<Route>): Set<Route> {
    const { footpaths, stops } = this.#network;
    const nearbyStops: number[] = [];
    const isNearby = new Uint8Array(stops.length);
    function addStop(stop: number): void {
      if (isNearby[stop] === 0) nearbyStops.push(stop);
      isNearby[stop] = 1;
    }
    for (const route of routes) {
      for (let position = 0; position < route.stopCount; position++) {
        const stop = route.getStop(position);
        addStop(stop);
        for (let row = footpaths.getRowStart(stop); row < footpaths.getRowEnd(stop); row++) {
          addStop(footpaths.getTargetStop(row));
        }
      }
    }
    return new Set(this.#collectRoutes(nearbyStops));
  }

  /** Rides the earliest trip that can be caught, and changes to an earlier one where possible. */
  #scanRoute(route: Route): void {
    const alightings = this.#alightings;
    const boardings = this.#boardings;
    const timeLimit = this.#timeLimit;
    const { avoidsCuts } = this.#query;
    let trip: Trip | undefined;
    let tripIndex = route.trips.length;
    let boardingPosition = 0;
    let previous: Label | undefined;

    for (let position = 0; position < route.stopCount; position++) {
      if (avoidsCuts && route.isCutBefore(position)) {
        trip = undefined;
        tripIndex = route.trips.length;
      }

      const stop = route.getStop(position);
      if (trip) {
        const arrivalTime = trip.getArrivalTime(position);
        const isImprovement = arrivalTime < timeLimit && arrivalTime < alightings.getTime(stop);
        if (isImprovement && route.canAlight(position)) {
          const label = { route, trip, boardingPosition, alightingPosition: position, previous };
          alightings.setLabel(stop, arrivalTime, label);
        }
        // From here on only a trip before `tripIndex` can improve a label.
        if (arrivalTime >= timeLimit) trip = undefined;
      }

      if (!boardings.isMarked(stop) || !route.canBoard(position)) continue;
      const readyTime = boardings.getTime(stop);
      if (readyTime >= timeLimit || (trip && trip.getDepartureTime(position) < readyTime)) continue;
      const earliestTripIndex = route.findEarliestTrip(position, readyTime, tripIndex);
      if (earliestTripIndex < tripIndex) {
        tripIndex = earliestTripIndex;
        trip = route.trips[tripIndex];
        boardingPosition = position;
        previous = boardings.getLabel(stop);
      }
    }
  }

  /** The label with which this round improves the arrival at the destination, if there is one. */
  #relaxTargets(): Label | undefined {
    let bestLabel: Label | undefined;
    for (const [stop, { durationS }] of this.#query.targets) {
      const arrivalTime = this.#alightings.getTime(stop) + durationS;
      if (arrivalTime < this.#timeLimit) {
        this.#timeLimit = arrivalTime;
        bestLabel = this.#alightings.getLabel(stop);
      }
    }
    return bestLabel;
  }

  #relaxFootpaths(stop: number): void {
    const { footpaths } = this.#network;
    const boardings = this.#boardings;
    const label = this.#alightings.getLabel(stop);
    const readyTime = this.#alightings.getTime(stop) + TRANSFER_SLACK_S;
    if (readyTime >= this.#timeLimit) return;
    if (readyTime < boardings.getTime(stop)) boardings.setLabel(stop, readyTime, label);

    const rowEnd = footpaths.getRowEnd(stop);
    for (let row = footpaths.getRowStart(stop); row < rowEnd; row++) {
      const time = readyTime + footpaths.getDurationS(row);
      if (time >= this.#timeLimit) return;
      const targetStop = footpaths.getTargetStop(row);
      if (time < boardings.getTime(targetStop)) boardings.setLabel(targetStop, time, label);
    }
  }
}

export function runRaptor(network: TransitNetwork, query: RaptorQuery): RaptorResult {
  return new RaptorSearch(network, query).findJourneys();
}
