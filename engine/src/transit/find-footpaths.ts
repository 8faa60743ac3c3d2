import type { StreetRouter } from '../streets/street-router.ts';
import { type Footpath, type FootpathData, Footpaths } from './footpaths.ts';
import type { NetworkStop, StopGraph } from './network.ts';
import { DEFAULT_WALKER, type Walker } from './walker.ts';
import { findStopEdges, StopFinder } from './walks.ts';

const MAX_FOOTPATH_DISTANCE_M = 400;
/** A ramp or a lowered kerb is often a detour. */
const MAX_STEP_FREE_FOOTPATH_DISTANCE_M = 600;

/** How the stops connect to the streets and to each other. */
export interface StopConnections {
  readonly stopEdges: Int32Array;
  readonly footpaths: FootpathData;
}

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

export function findStopConnections(
  router: StreetRouter,
  stops: readonly NetworkStop[],
): StopConnections {
  const stopEdges = findStopEdges(router, stops);
  const stopFinder = new StopFinder(router, stops, stopEdges);
  const pairs = stops.flatMap((stop, index) => listStopFootpaths(stopFinder, stop, index));
  return { stopEdges, footpaths: Footpaths.fromPairs(stops.length, pairs).data };
}

/** Appends `temporaryStops` to the scheduled stops and connects them to their neighbours. */
export function addTemporaryStops(
  router: StreetRouter,
  scheduled: StopConnections & Pick<StopGraph, 'stops'>,
  temporaryStops: readonly NetworkStop[],
): WalkableStopGraph {
  const stops = [...scheduled.stops, ...temporaryStops];
  const stopEdges = new Int32Array(stops.length);
  stopEdges.set(scheduled.stopEdges);
  stopEdges.set(findStopEdges(router, temporaryStops), scheduled.stops.length);
  const stopFinder = new StopFinder(router, stops, stopEdges);
  const footpaths = new Footpaths(scheduled.footpaths);
  const graph = { stops, stopFinder, footpaths, walker: DEFAULT_WALKER };
  if (temporaryStops.length === 0) return graph;

  const addedPairs = temporaryStops.flatMap((stop, index) =>
    listStopFootpaths(stopFinder, stop, scheduled.stops.length + index),
  );
  const pairs = footpaths.listPairs().concat(addedPairs);
  return { ...graph, footpaths: Footpaths.fromPairs(stops.length, pairs) };
}
