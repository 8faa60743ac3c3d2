import type { StreetRouter } from '../streets/street-router.ts';
import { type Footpath, Footpaths } from './footpaths.ts';
import type { NetworkStop, StopGraph } from './network.ts';
import { DEFAULT_WALKER, type Walker } from './walker.ts';
import { StopFinder } from './walks.ts';

const MAX_FOOTPATH_DISTANCE_M = 400;
/** A ramp or a lowered kerb is often a detour. */
const MAX_STEP_FREE_FOOTPATH_DISTANCE_M = 600;

/** A stop graph whose footpaths are those of `walker`. */
export interface WalkableStopGraph extends StopGraph {
  readonly stopFinder: StopFinder;
  readonly walker: Walker;
}

/** Returns the footpaths from `fromStop` to stops with a lower index, so each pair occurs once. */
function listStopFootpaths(finder: StopFinder, stop: NetworkStop, fromStop: number): Footpath[] {
  const endpoint = { lat: stop.lat, lon: stop.lon, stopId: stop.id };
  const stepFreeWalker = { ...DEFAULT_WALKER, isStepFree: true };
  const stepFreeWalks = finder.findWalks(
    endpoint,
    MAX_STEP_FREE_FOOTPATH_DISTANCE_M,
    stepFreeWalker,
  );
  return finder
    .findWalks(endpoint, MAX_FOOTPATH_DISTANCE_M, DEFAULT_WALKER)
    .filter(({ targetIndex }) => targetIndex < fromStop)
    .map(({ targetIndex: toStop, durationS }) => ({
      fromStop,
      toStop,
      durationS,
      stepFreeDurationS: stepFreeWalks.find(({ targetIndex }) => targetIndex === toStop)?.durationS,
    }));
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
  const walkable = { stops, stopFinder: new StopFinder(router, stops), walker: DEFAULT_WALKER };
  if (temporaryStops.length === 0) return { ...walkable, ...graph };

  const addedPairs = temporaryStops.flatMap((stop, index) =>
    listStopFootpaths(walkable.stopFinder, stop, graph.stops.length + index),
  );
  const pairs = graph.footpaths.listPairs().concat(addedPairs);
  return { ...walkable, footpaths: Footpaths.fromPairs(stops.length, pairs) };
}
