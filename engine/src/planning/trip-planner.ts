import type { Alert, BikeStation, Point } from '@ochava/contract';
import { dequal } from 'dequal';
import { memoizeOne } from 'memoize-one';

import type { Steps } from '../common/steps.ts';
import type { StreetGraph } from '../streets/street-graph.ts';
import { StreetRouter } from '../streets/street-router.ts';
import { Timetable } from '../timetable/timetable.ts';
import { listWalkPoints, type TimetableData } from '../timetable/timetable-data.ts';
import { type FeedTripUpdate, RealtimeSnapshot } from '../timetable/timetable-realtime.ts';
import {
  addTemporaryStops,
  type StopConnections,
  type WalkableStopGraph,
} from '../transit/find-footpaths.ts';
import type { NetworkStop } from '../transit/network.ts';
import { TransferTable } from '../transit/transfer-table.ts';
import type { Walker } from '../transit/walker.ts';
import { applyBusFare, type Tariff } from './fare.ts';
import { NetworkCache } from './network-cache.ts';
import type { PlanContext } from './plan-context.ts';
import { type ParsedPlanRequest, type PlanResult, planTrip } from './plan-trip.ts';
import { StationRouter } from './station-router.ts';

/** The immutable city data that a planner reads. */
export interface PlannerData extends StopConnections {
  readonly timetable: TimetableData;
  readonly streetGraph: StreetGraph;
  readonly tariff: Tariff;
}

/** Each array keeps its identity until its content changes; the planner's caches rely on that. */
export interface LiveData {
  readonly nowMs: number;
  readonly tripUpdates: readonly FeedTripUpdate[];
  readonly alerts: readonly Alert[];
  readonly bikeStations: readonly BikeStation[];
}

export type TripPlanner = (request: ParsedPlanRequest, liveData: LiveData) => Steps<PlanResult>;

function listTemporaryStops(alerts: readonly Alert[]): NetworkStop[] {
  const entries = alerts
    .flatMap(({ affectedSegments }) => affectedSegments)
    .flatMap(({ replacementStops }) => replacementStops)
    .filter(({ code }) => code === null)
    .map(({ stopId: id, name, lat, lon }) => [id, { id, name, lat, lon }] as const);
  return [...new Map(entries).values()];
}

type WalkerNetwork = Pick<PlanContext, 'walker' | 'stopGraph' | 'transfers'>;

/** Returns a function that derives each walker's footpaths and transfers once. */
function cacheWalkerNetworks(
  timetable: Timetable,
  defaultGraph: WalkableStopGraph,
): (walker: Walker) => WalkerNetwork {
  const networksByKey = new Map<string, WalkerNetwork>();
  return (walker) => {
    const key = [walker.isStepFree, walker.walkSpeed, walker.prefersLessWalking].join();
    const cachedNetwork = networksByKey.get(key);
    if (cachedNetwork) return cachedNetwork;

    const footpaths = defaultGraph.footpaths.adaptToWalker(walker);
    const stopGraph = { ...defaultGraph, walker, footpaths };
    const transfers = new TransferTable({ ...stopGraph, ...walker, timetable });
    networksByKey.set(key, { walker, stopGraph, transfers });
    return { walker, stopGraph, transfers };
  };
}

/**
 * Creates a planner that caches the structures derived from the live data until that data changes.
 */
export function createTripPlanner(data: PlannerData): TripPlanner {
  const timetable = new Timetable(data.timetable);
  const streetRouter = new StreetRouter(data.streetGraph);
  const scheduledStopGraph = { ...data, stops: listWalkPoints(data.timetable) };
  const networkCache = new NetworkCache();
  const getRealtime = memoizeOne(
    (updates: readonly FeedTripUpdate[]) => new RealtimeSnapshot(updates),
  );
  const getStopGraph = memoizeOne(
    (stops: readonly NetworkStop[]) => addTemporaryStops(streetRouter, scheduledStopGraph, stops),
    dequal,
  );
  const getWalkerNetworks = memoizeOne((stopGraph: WalkableStopGraph) =>
    cacheWalkerNetworks(timetable, stopGraph),
  );
  const getStationRouter = memoizeOne(
    (positions: readonly Point[]) => new StationRouter(streetRouter, positions),
    dequal,
  );

  return function* (request, { nowMs, tripUpdates, alerts, bikeStations }) {
    const stopGraph = getStopGraph(listTemporaryStops(alerts));
    yield;
    const inputs = {
      stops: stopGraph.stops,
      timetable,
      realtime: getRealtime(tripUpdates),
      alerts,
      nowMs,
    };
    return yield* planTrip(request, (walker) => ({
      nowMs,
      timetable,
      streetRouter,
      tariff: applyBusFare(data.tariff, request.busFareId),
      alerts,
      ...getWalkerNetworks(stopGraph)(walker),
      stations: bikeStations,
      stationRouter: getStationRouter(bikeStations.map(({ lat, lon }) => ({ lat, lon }))),
      getNetwork: (timeMs) => networkCache.getNetwork(inputs, timeMs),
    }));
  };
}
