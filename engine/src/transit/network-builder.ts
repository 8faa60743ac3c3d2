import type { Alert } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { mapInSteps, memoizeSteps, type Steps } from '../common/steps.ts';
import { parseRunId } from '../timetable/gtfs-values.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { RealtimeSnapshot, TripUpdate } from '../timetable/timetable-realtime.ts';
import { splitIntoChains } from '../timetable/trip-chains.ts';
import { listAddedRuns } from './added-runs.ts';
import { listContinuations } from './continuations.ts';
import { type NetworkStop, TransitNetwork } from './network.ts';
import { applyRestrictions, listAlertRestrictions, listTripRestrictions } from './restrictions.ts';
import { Route, type RouteStops } from './route.ts';
import { TransferNodes } from './transfer-nodes.ts';
import { createTrip, type Trip } from './trip.ts';

export interface NetworkSource {
  readonly stops: readonly NetworkStop[];
  readonly timetable: Timetable;
  readonly alerts: readonly Alert[];
  /** The start of the time window, which must be a whole second. It becomes the network's epoch. */
  readonly fromMs: number;
  readonly toMs: number;
}

interface ScheduledVariant {
  readonly trips: readonly Trip[];
  /** The routes of `trips` without realtime updates. They are built on first use. */
  routes?: readonly Route[];
}

/**
 * Returns the trips of all service days whose scheduled times overlap the time window. Delays are
 * not considered.
 */
function* listScheduledTrips({ timetable, fromMs, toMs }: NetworkSource): Steps<Trip[]> {
  const windowEnd = (toMs - fromMs) / 1000;
  const trips: Trip[] = [];
  for (const serviceDay of timetable.listServiceDays(fromMs, toMs)) {
    for (let pattern = 0; pattern < timetable.patternCount; pattern++) {
      if (!timetable.isPatternActive(pattern, serviceDay)) continue;

      const lastPosition = timetable.getPatternStopCount(pattern) - 1;
      const tripEnd = timetable.getPatternTripEnd(pattern);
      for (
        let tripIndex = timetable.getPatternTripStart(pattern);
        tripIndex < tripEnd;
        tripIndex++
      ) {
        const trip = createTrip(timetable, { tripIndex, serviceDay, update: undefined }, fromMs);
        if (trip.getArrivalTime(lastPosition) >= 0 && trip.getDepartureTime(0) <= windowEnd) {
          trips.push(trip);
        }
      }
      yield;
    }
  }
  return trips;
}

function* listScheduledVariants(source: NetworkSource): Steps<ScheduledVariant[]> {
  const { timetable } = source;
  const tripsByVariant = Map.groupBy(yield* listScheduledTrips(source), ({ instance }) =>
    timetable.getPatternVariant(timetable.getTripPattern(instance.tripIndex)),
  );
  return [...tripsByVariant.values()].map((trips) => ({ trips }));
}

function getScheduledStops(timetable: Timetable, patternIndex: number): RouteStops {
  const { patternFirstVisits, visitStopIndexes, visitFlags } = timetable.data;
  const start = getItem(patternFirstVisits, patternIndex);
  const end = start + timetable.getPatternStopCount(patternIndex);
  return {
    stopIndexes: visitStopIndexes.subarray(start, end),
    flags: visitFlags.subarray(start, end),
  };
}

/** Returns the trip's GTFS `trip_id` if a transfer rule names it. */
function findNamedTripId(
  timetable: Timetable,
  nodes: TransferNodes,
  { instance }: Trip,
): string | undefined {
  if (!nodes.hasNamedTrips()) return undefined;
  const id = timetable.getTripId(instance.tripIndex);
  const tripId = parseRunId(id)?.tripId ?? id;
  return nodes.isTripNamed(tripId) ? tripId : undefined;
}

/**
 * Groups the trips of one variant by their restrictions and transfer rules, then separates those
 * that overtake.
 */
function buildVariantRoutes(
  source: NetworkSource,
  nodes: TransferNodes,
  variantTrips: readonly Trip[],
): Route[] {
  const [firstTrip] = variantTrips;
  if (!firstTrip) return [];

  const { timetable } = source;
  const patternIndex = timetable.getTripPattern(firstTrip.instance.tripIndex);
  const lineIndex = timetable.getPatternLineIndex(patternIndex);
  const stopCount = timetable.getPatternStopCount(patternIndex);
  const isInaccessible = timetable.getPatternWheelchairAccess(patternIndex) === 'inaccessible';
  const alertRestrictions = listAlertRestrictions(source, patternIndex);

  const tripsByRestrictions = Map.groupBy(
    [...variantTrips].sort((left, right) => left.getDepartureTime(0) - right.getDepartureTime(0)),
    (trip) =>
      JSON.stringify(listTripRestrictions(trip, alertRestrictions)) +
      (findNamedTripId(timetable, nodes, trip) ?? ''),
  );
  return [...tripsByRestrictions.values()].flatMap((group) => {
    const restrictions = listTripRestrictions(getItem(group, 0), alertRestrictions);
    const stops = applyRestrictions(getScheduledStops(timetable, patternIndex), restrictions);
    const tripId = findNamedTripId(timetable, nodes, getItem(group, 0));
    const nodeIndexes = nodes.mapStops(stops.stopIndexes, { lineIndex, tripId });
    return splitIntoChains(group, (earlier, later) => later.canFollow(earlier, stopCount)).map(
      (trips) =>
        new Route({ patternIndex, lineIndex, trips, nodeIndexes, isInaccessible, ...stops }),
    );
  });
}

/** Builds the networks of one time window, which share the trips and routes that have no update. */
export class NetworkBuilder {
  readonly #source: NetworkSource;
  readonly #nodes: TransferNodes;
  readonly #loadVariants: () => Steps<readonly ScheduledVariant[]>;

  constructor(source: NetworkSource) {
    this.#source = source;
    this.#nodes = new TransferNodes(source.timetable.data.transferRules, source.stops.length);
    this.#loadVariants = memoizeSteps(() => listScheduledVariants(source));
  }

  /** Applies the updates of `realtime` that are fresh at `nowMs`. */
  *buildNetwork(realtime: RealtimeSnapshot, nowMs: number): Steps<TransitNetwork> {
    const source = this.#source;
    const findUpdate = ({ instance }: Trip): TripUpdate | undefined =>
      realtime.findTripUpdate(instance.tripIndex, instance.serviceDay.dayNumber, nowMs);

    function applyUpdate(trip: Trip): Trip {
      const update = findUpdate(trip);
      if (!update) return trip;
      const { tripIndex, serviceDay } = trip.instance;
      return createTrip(source.timetable, { tripIndex, serviceDay, update }, source.fromMs);
    }

    const variantRoutes = yield* mapInSteps(yield* this.#loadVariants(), (variant) => {
      if (!variant.trips.some(findUpdate)) {
        return (variant.routes ??= buildVariantRoutes(source, this.#nodes, variant.trips));
      }
      const runningTrips = variant.trips
        .map(applyUpdate)
        .filter(({ instance }) => !instance.update?.isCancelled);
      return buildVariantRoutes(source, this.#nodes, runningTrips);
    });
    const routes = variantRoutes.flat();
    const continuations = listContinuations(source.timetable, routes);
    const addedRoutes = listAddedRuns(source, realtime, nowMs).flatMap((trip) =>
      buildVariantRoutes({ ...source, timetable: trip.instance.timetable }, this.#nodes, [trip]),
    );
    return new TransitNetwork({
      stops: source.stops,
      routes: [...routes, ...addedRoutes],
      continuations,
      epochMs: source.fromMs,
    });
  }
}
