import { calculateDistanceMeters } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { Steps } from '../common/steps.ts';
import type { WalkableStopGraph } from '../transit/find-footpaths.ts';
import type { NetworkStop } from '../transit/network.ts';
import type { Walker } from '../transit/walker.ts';
import {
  type StreetStage,
  sumDurationsS,
  sumWeightedDurationsS,
  type Waypoint,
} from './candidate.ts';

/** Two points within this distance are treated as one location, with no walk between them. */
export const SAME_LOCATION_RADIUS_M = 10;
/** A longer walk between two such points goes round an obstacle, such as stairs or a wall. */
const MAX_SAME_LOCATION_WALK_S = 120;

/** The stages from the request's origin to a stop, or from a stop to the request's destination. */
export interface Access {
  readonly stages: readonly StreetStage[];
  readonly durationS: number;
  readonly costS: number;
}

/** Maps a stop index to the access of that stop. */
export type StopAccesses = ReadonlyMap<number, Access>;

export function toStopWaypoint({ id, name, lat, lon }: NetworkStop): Waypoint {
  return { stopId: id, name, lat, lon };
}

export function createAccess(stages: readonly StreetStage[], walker: Walker): Access {
  return { stages, durationS: sumDurationsS(stages), costS: sumWeightedDurationsS(stages, walker) };
}

/** Returns one walk stage, or none if `from` and `to` are the same location. */
export function createWalkStages(from: Waypoint, to: Waypoint, durationS: number): StreetStage[] {
  const isSameLocation = calculateDistanceMeters(from, to) <= SAME_LOCATION_RADIUS_M;
  return isSameLocation && durationS <= MAX_SAME_LOCATION_WALK_S
    ? []
    : [{ mode: 'walk', from, to, durationS }];
}

/** Returns the walks from `endpoint` to the stops within `maxDistanceM`. */
export function* findWalkAccesses(
  { stops, stopFinder, walker }: WalkableStopGraph,
  endpoint: Waypoint,
  maxDistanceM: number,
): Steps<StopAccesses> {
  yield* stopFinder.snapStopsAround(endpoint, maxDistanceM, walker);
  yield;
  return new Map(
    stopFinder.findWalks(endpoint, maxDistanceM, walker).map(({ targetIndex, durationS }) => {
      const stop = toStopWaypoint(getItem(stops, targetIndex));
      return [targetIndex, createAccess(createWalkStages(endpoint, stop, durationS), walker)];
    }),
  );
}

export function reverseStages(stages: readonly StreetStage[]): StreetStage[] {
  return stages.map((stage) => ({ ...stage, from: stage.to, to: stage.from })).reverse();
}

/** Turns accesses that lead away from the destination into ones that lead to it. */
export function reverseAccesses(accesses: StopAccesses): StopAccesses {
  return new Map(
    [...accesses].map(([stop, access]) => [
      stop,
      { ...access, stages: reverseStages(access.stages) },
    ]),
  );
}

/** Returns the accesses that take at most `toleranceS` longer than the shortest one. */
export function filterNearestAccesses(accesses: StopAccesses, toleranceS: number): StopAccesses {
  if (toleranceS === Infinity) return accesses;
  const shortestS = Math.min(...accesses.values().map(({ durationS }) => durationS));
  return new Map([...accesses].filter(([, { durationS }]) => durationS <= shortestS + toleranceS));
}
