import type { TransitNetwork } from './network.ts';
import type { Journey } from './ride.ts';
import type { Route } from './route.ts';
import { type Label, StopLabels } from './stop-labels.ts';
import type { Trip } from './trip.ts';

/** The time between the end of a transfer's walk and the next departure. */
export const TRANSFER_SLACK_S = 60;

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
  readonly excludedLineIndexes: ReadonlySet<number>;
  readonly avoidsCuts: boolean;
}

/** The first and last positions of a route whose stops are marked. */
interface MarkedRange {
  readonly route: Route;
  firstPosition: number;
  lastPosition: number;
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
    this.#alightings = new StopLabels(network.stops.length);
    this.#boardings = new StopLabels(network.stops.length);
    this.#timeLimit = query.time + query.maxDurationS + 1;
  }

  findJourneys(): Journey[] {
    const { sources, time, maxRideCount } = this.#query;
    for (const [stop, { durationS }] of sources) {
      this.#boardings.setLabel(stop, time + durationS, undefined);
    }

    const targetRoutes = this.#collectTargetRoutes();
    const journeys: Journey[] = [];
    for (let round = 1; round <= maxRideCount; round++) {
      // Routes to a target go first: they tighten the time limit, and the last round needs no others.
      const ranges = this.#collectMarkedRoutes();
      for (const range of ranges) if (targetRoutes.has(range.route)) this.#scanRoute(range);
      const label = this.#relaxTargets();
      if (label) journeys.push(traceJourney(label));
      if (round === maxRideCount) break;

      for (const range of ranges) if (!targetRoutes.has(range.route)) this.#scanRoute(range);
      this.#boardings.clearMarks();
      for (const stop of this.#alightings.markedStops) this.#relaxFootpaths(stop);
      this.#alightings.clearMarks();
    }
    return journeys;
  }

  #collectTargetRoutes(): Set<Route> {
    const network = this.#network;
    const routes = new Set<Route>();
    for (const stop of this.#query.targets.keys()) {
      for (let call = network.getCallStart(stop); call < network.getCallEnd(stop); call++) {
        routes.add(network.getRoute(network.getCallRouteIndex(call)));
      }
    }
    return routes;
  }

  #collectMarkedRoutes(): MarkedRange[] {
    const network = this.#network;
    const ranges = new Array<MarkedRange>(network.routes.length);
    for (const stop of this.#boardings.markedStops) {
      const callEnd = network.getCallEnd(stop);
      for (let call = network.getCallStart(stop); call < callEnd; call++) {
        const routeIndex = network.getCallRouteIndex(call);
        const position = network.getCallPosition(call);
        const range = (ranges[routeIndex] ??= {
          route: network.getRoute(routeIndex),
          firstPosition: position,
          lastPosition: position,
        });
        range.firstPosition = Math.min(range.firstPosition, position);
        range.lastPosition = Math.max(range.lastPosition, position);
      }
    }
    return ranges.filter(({ route }) => !this.#query.excludedLineIndexes.has(route.lineIndex));
  }

  /** Rides the earliest trip that can be caught, and changes to an earlier one where possible. */
  #scanRoute({ route, firstPosition, lastPosition }: MarkedRange): void {
    const alightings = this.#alightings;
    const boardings = this.#boardings;
    const timeLimit = this.#timeLimit;
    const { avoidsCuts } = this.#query;
    let trip: Trip | undefined;
    let tripIndex = route.trips.length;
    let boardingPosition = firstPosition;
    let previous: Label | undefined;

    for (let position = firstPosition; position < route.stopCount; position++) {
      if (avoidsCuts && route.isCutBefore(position)) {
        trip = undefined;
        tripIndex = route.trips.length;
      }

      const stop = route.getStop(position);
      const arrivalTime = trip ? trip.getArrivalTime(position) : timeLimit;
      if (trip && arrivalTime < timeLimit) {
        if (arrivalTime < alightings.getTime(stop) && route.canAlight(position)) {
          const label = { route, trip, boardingPosition, alightingPosition: position, previous };
          alightings.setLabel(stop, arrivalTime, label);
        }
      } else if (position > lastPosition) {
        return;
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

/** The Pareto set over arrival time and ride count: each journey has more rides and arrives earlier. */
export function runRaptor(network: TransitNetwork, query: RaptorQuery): Journey[] {
  return new RaptorSearch(network, query).findJourneys();
}
