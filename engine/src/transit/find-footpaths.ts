import type { StreetRouter } from '../streets/street-router.ts';
import { type Footpath, Footpaths } from './footpaths.ts';
import type { NetworkStop, StopGraph } from './network.ts';
import { StopFinder } from './walks.ts';

const MAX_FOOTPATH_DISTANCE_M = 400;

export interface WalkableStopGraph extends StopGraph {
  readonly stopFinder: StopFinder;
}

/** Returns the footpaths from `fromStop` to stops with a lower index, so each pair occurs once. */
function listStopFootpaths(finder: StopFinder, stop: NetworkStop, fromStop: number): Footpath[] {
  return finder
    .findWalks({ lat: stop.lat, lon: stop.lon, stopId: stop.id }, MAX_FOOTPATH_DISTANCE_M)
    .filter(({ targetIndex }) => targetIndex < fromStop)
    .map(({ targetIndex, durationS }) => ({ fromStop, toStop: targetIndex, durationS }));
}

export function findFootpaths(router: StreetRouter, stops: readonly NetworkStop[]): Footpaths {
  const stopFinder = new StopFinder(router, stops);
  const pairs = stops.flatMap((stop, index) => listStopFootpaths(stopFinder, stop, index));
  return Footpaths.fromPairs(stops.length, pairs);
}

/** Appends `temporaryStops` to the stops of `graph` and connects them to their neighbours. */
export function addTemporaryStops(
  router: StreetRouter,
  graph: StopGraph,
  temporaryStops: readonly NetworkStop[],
): WalkableStopGraph {
  const stops = [...graph.stops, ...temporaryStops];
  const stopFinder = new StopFinder(router, stops);
  if (temporaryStops.length === 0) return { ...graph, stopFinder };

  const addedPairs = temporaryStops.flatMap((stop, index) =>
    listStopFootpaths(stopFinder, stop, graph.stops.length + index),
  );
  const pairs = graph.footpaths.listPairs().concat(addedPairs);
  return { stops, footpaths: Footpaths.fromPairs(stops.length, pairs), stopFinder };
}
