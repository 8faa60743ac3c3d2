import { calculateDistanceMeters, type Point } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { Steps } from '../common/steps.ts';
import type { ReachedTarget } from '../streets/street-router.ts';
import type { StationPath } from '../timetable/transfer-data.ts';
import type { WalkableStopGraph } from '../transit/find-footpaths.ts';
import type { NetworkStop } from '../transit/network.ts';
import { getModeWeight, type StreetStage, type Waypoint } from './candidate.ts';

/** Two points within this distance are treated as one location, with no walk between them. */
export const SAME_LOCATION_RADIUS_M = 10;
/** A longer walk between two such points goes round an obstacle, such as stairs or a wall. */
const MAX_SAME_LOCATION_WALK_S = 120;

/** The stages from the request's origin or destination to a point from which stops are walked to. */
export interface AccessStart {
  readonly waypoint: Waypoint;
  readonly stages: readonly StreetStage[];
  readonly durationS: number;
  readonly costS: number;
}

/**
 * The route from the request's origin or destination to a stop. A plan compares hundreds of
 * accesses, so they share their `start`, and only those of a journey are converted to stages.
 */
export interface Access {
  readonly start: AccessStart;
  /** The stop or station entrance at which the walk from `start` ends. */
  readonly walkEnd: NetworkStop;
  readonly walkS: number;
  /** The path between the entrance and the platform, in the direction of travel. */
  readonly stationPath?: StationPath;
  readonly durationS: number;
  readonly costS: number;
}

/** Maps a stop index to the access of that stop. */
export type StopAccesses = ReadonlyMap<number, Access>;

export function toStopWaypoint({ id, name, lat, lon }: NetworkStop): Waypoint {
  return { stopId: id, name, lat, lon };
}

function isSameLocation(from: Point, to: Point, walkS: number): boolean {
  return (
    walkS <= MAX_SAME_LOCATION_WALK_S && calculateDistanceMeters(from, to) <= SAME_LOCATION_RADIUS_M
  );
}

/** Returns one walk stage, or none if `from` and `to` are the same location. */
export function createWalkStages(from: Waypoint, to: Waypoint, durationS: number): StreetStage[] {
  return isSameLocation(from, to, durationS) ? [] : [{ mode: 'walk', from, to, durationS }];
}

/** @param walk - A walk from `start` to the stop at its `targetIndex`. */
export function createAccess(
  { stops, walker }: WalkableStopGraph,
  start: AccessStart,
  walk: ReachedTarget,
): Access {
  const walkEnd = getItem(stops, walk.targetIndex);
  const walkS = isSameLocation(start.waypoint, walkEnd, walk.durationS) ? 0 : walk.durationS;
  const costS = start.costS + walkS * getModeWeight('walk', walker);
  return { start, walkEnd, walkS, durationS: start.durationS + walkS, costS };
}

/** Returns the stages from the origin or destination to `walkEnd`. */
export function listStreetStages({ start, walkEnd, walkS }: Access): StreetStage[] {
  return [...start.stages, ...createWalkStages(start.waypoint, toStopWaypoint(walkEnd), walkS)];
}

/** Returns the walks from `endpoint` to the stops within `maxDistanceM`. */
export function* findWalkAccesses(
  stopGraph: WalkableStopGraph,
  endpoint: Waypoint,
  maxDistanceM: number,
): Steps<StopAccesses> {
  const { stopFinder, walker } = stopGraph;
  yield* stopFinder.snapStopsAround(endpoint, maxDistanceM, walker);
  yield;
  const start = { waypoint: endpoint, stages: [], durationS: 0, costS: 0 };
  const accesses = new Map<number, Access>();
  for (const walk of stopFinder.findWalks(endpoint, maxDistanceM, walker)) {
    accesses.set(walk.targetIndex, createAccess(stopGraph, start, walk));
  }
  return accesses;
}

export function reverseStages(stages: readonly StreetStage[]): StreetStage[] {
  return stages.map((stage) => ({ ...stage, from: stage.to, to: stage.from })).reverse();
}

/** Returns the accesses that take at most `toleranceS` longer than the shortest one. */
export function filterNearestAccesses(accesses: StopAccesses, toleranceS: number): StopAccesses {
  if (toleranceS === Infinity) return accesses;
  const shortestS = Math.min(...[...accesses.values()].map(({ durationS }) => durationS));
  return new Map([...accesses].filter(([, { durationS }]) => durationS <= shortestS + toleranceS));
}
