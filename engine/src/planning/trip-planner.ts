import type { Alert, BikeStation, Point } from '@ochava/contract';
import { dequal } from 'dequal';
import { memoizeOne } from 'memoize-one';

import type { Steps } from '../common/steps.ts';
import type { StreetGraph } from '../streets/street-graph.ts';
import { StreetRouter } from '../streets/street-router.ts';
import { Timetable } from '../timetable/timetable.ts';
import { listWalkPoints, type TimetableData } from '../timetable/timetable-data.ts';
import { RealtimeSnapshot, type TripUpdate } from '../timetable/timetable-realtime.ts';
import { addTemporaryStops } from '../transit/find-footpaths.ts';
import { type FootpathData, Footpaths } from '../transit/footpaths.ts';
import type { NetworkStop, StopGraph } from '../transit/network.ts';
import { TransferTable } from '../transit/transfer-table.ts';
import type { Tariff } from './fare.ts';
import { NetworkCache } from './network-cache.ts';
import { type ParsedPlanRequest, type PlanResult, planTrip } from './plan-trip.ts';
import { StationRouter } from './station-router.ts';

/** The immutable city data that a planner reads. */
export interface PlannerData {
  readonly timetable: TimetableData;
  readonly streetGraph: StreetGraph;
  readonly footpaths: FootpathData;
  readonly tariff: Tariff;
}

/** Each array keeps its identity until its content changes; the planner's caches rely on that. */
export interface LiveData {
  readonly nowMs: number;
  readonly tripUpdates: readonly TripUpdate[];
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

/**
 * Creates a planner that caches the structures derived from the live data until that data changes.
 */
export function createTripPlanner(data: PlannerData): TripPlanner {
  const timetable = new Timetable(data.timetable);
  const streetRouter = new StreetRouter(data.streetGraph);
  const scheduledStopGraph = {
    stops: listWalkPoints(data.timetable),
    footpaths: new Footpaths(data.footpaths),
  };
  const networkCache = new NetworkCache();
  const getRealtime = memoizeOne((updates: readonly TripUpdate[]) => new RealtimeSnapshot(updates));
  const getStopGraph = memoizeOne(
    (stops: readonly NetworkStop[]) => addTemporaryStops(streetRouter, scheduledStopGraph, stops),
    dequal,
  );
  const getTransfers = memoizeOne(
    (stopGraph: StopGraph) =>
      new TransferTable({ ...stopGraph, timetable, isStepFree: false, walkSpeed: 'normal' }),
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
    return yield* planTrip(request, {
      nowMs,
      timetable,
      streetRouter,
      tariff: data.tariff,
      alerts,
      stopGraph,
      transfers: getTransfers(stopGraph),
      stations: bikeStations,
      stationRouter: getStationRouter(bikeStations.map(({ lat, lon }) => ({ lat, lon }))),
      getNetwork: (timeMs) => networkCache.getNetwork(inputs, timeMs),
    });
  };
}
