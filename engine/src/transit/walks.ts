import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Point,
  STREET_DETOUR_FACTOR,
  toCoordinate,
  WALKING_SPEED_METERS_PER_SECOND,
} from '@ochava/contract';
import Flatbush from 'flatbush';

import { getItem } from '../common/get-item.ts';
import { completeSteps, runRangesInSteps, type Steps } from '../common/steps.ts';
import { LazyTargets } from '../streets/lazy-targets.ts';
import { searchAroundPoint } from '../streets/line-locator.ts';
import type { StreetRoute, Travel } from '../streets/street-route.ts';
import type { ReachedTarget, StreetRouter } from '../streets/street-router.ts';
import { applyWalkSpeed, getWalkProfile, type Walker } from './walker.ts';

/** A point with no walkable street within this distance is *uncovered*. */
const COVERAGE_RADIUS_M = 75;
/**
 * The maximum distance between a rider's position, for example in a park, and the nearest street.
 */
const MAX_RIDER_OFFSET_M = 500;
/** A walk's penalties and turn costs stay below its length. */
const MAX_COST_RATIO = 2;
/** No walk is shorter than the straight line. The margin covers rounding and projection errors. */
const SNAP_RADIUS_RATIO = 1.05;
const SNAPS_PER_STEP = 50;
const NO_EDGE = -1;

/**
 * An endpoint of a walk. A stop snaps to a street only within `COVERAGE_RADIUS_M`, which prevents
 * snapping across a river.
 */
export interface WalkEndpoint extends Readonly<Point> {
  readonly stopId?: string;
}

function getMaxOffsetM({ stopId }: WalkEndpoint): number {
  return stopId === undefined ? MAX_RIDER_OFFSET_M : COVERAGE_RADIUS_M;
}

function isCovered(router: StreetRouter, point: Point): boolean {
  return router.snapPoint(point, 'walk', COVERAGE_RADIUS_M) !== null;
}

export function hasStreetNear(router: StreetRouter, point: Point): boolean {
  return router.snapPoint(point, 'walk', MAX_RIDER_OFFSET_M) !== null;
}

function estimateTravel(from: Point, to: Point): Travel {
  const distanceM = calculateDistanceMeters(from, to) * STREET_DETOUR_FACTOR;
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / WALKING_SPEED_METERS_PER_SECOND),
  };
}

/**
 * Returns the walk along streets. If an endpoint cannot be snapped, it returns a straight line
 * between two uncovered points, and otherwise null. A straight line is never step-free, because
 * nothing is known about it.
 */
export function findWalkRoute(
  router: StreetRouter,
  { from, to }: { readonly from: WalkEndpoint; readonly to: WalkEndpoint },
  walker: Walker,
  maxDistanceM = Infinity,
): StreetRoute | null {
  const fromLocation = router.snapPoint(from, getWalkProfile(walker), getMaxOffsetM(from));
  const toLocation = router.snapPoint(to, getWalkProfile(walker), getMaxOffsetM(to));
  let route: StreetRoute | null = null;
  if (fromLocation && toLocation) {
    route = router.findRoute({ from: fromLocation, to: toLocation }, maxDistanceM * MAX_COST_RATIO);
  } else if (!walker.isStepFree && !isCovered(router, from) && !isCovered(router, to)) {
    route = createStraightRoute(from, to);
  }
  return route && route.distanceM <= maxDistanceM ? applyWalkSpeed(route, walker) : null;
}

export function createStraightRoute(from: Point, to: Point): StreetRoute {
  const { distanceM, durationS } = estimateTravel(from, to);
  const { lat, lon } = from;
  const bearing = Math.floor(calculateBearingDegrees(from, to));
  return {
    distanceM,
    durationS,
    geometry: [toCoordinate(from), toCoordinate(to)],
    steps: [{ maneuver: 'depart', streetName: null, bearing, distanceM, lat, lon }],
    bikePathRatio: 0,
  };
}

/**
 * Returns the edge that each stop snaps to, or `NO_EDGE` for an uncovered stop. The city file stores
 * them, because this search would be the largest part of a phone's first plans.
 */
export function findStopEdges(router: StreetRouter, stops: readonly Point[]): Int32Array {
  return Int32Array.from(
    stops,
    (stop) => router.snapPoint(stop, 'walk', COVERAGE_RADIUS_M)?.edge ?? NO_EDGE,
  );
}

/** Finds the stops around a point: covered ones along streets, uncovered ones by an estimate. */
export class StopFinder {
  readonly #router: StreetRouter;
  readonly #stops: readonly Point[];
  readonly #targetsByProfile: Readonly<Record<'walk' | 'stepFree', LazyTargets>>;
  readonly #spatialIndex: Flatbush;

  /** @param stopEdges - The `findStopEdges` of `stops`. */
  constructor(router: StreetRouter, stops: readonly Point[], stopEdges: Int32Array) {
    this.#router = router;
    this.#stops = stops;
    const createTargets = (profile: 'walk' | 'stepFree'): LazyTargets =>
      new LazyTargets(router, stops.length, (stop) => {
        const edge = stopEdges[stop] ?? NO_EDGE;
        return edge === NO_EDGE ? null : router.snapToWalkEdge(getItem(stops, stop), profile, edge);
      });
    this.#targetsByProfile = { walk: createTargets('walk'), stepFree: createTargets('stepFree') };
    this.#spatialIndex = new Flatbush(stops.length);
    for (const { lat, lon } of stops) this.#spatialIndex.add(lon, lat);
    this.#spatialIndex.finish();
  }

  /** Snaps the stops that `findWalks` needs, which that method would otherwise do in one step. */
  snapStopsAround(endpoint: WalkEndpoint, maxDistanceM: number, walker: Walker): Steps<void> {
    const targets = this.#targetsByProfile[getWalkProfile(walker)];
    const stops = searchAroundPoint(this.#spatialIndex, endpoint, maxDistanceM * SNAP_RADIUS_RATIO);
    return runRangesInSteps(stops.length, SNAPS_PER_STEP, (start, end) =>
      targets.snapTargets(stops.slice(start, end)),
    );
  }

  /** Returns the stops within `maxDistanceM` of walking. `targetIndex` is the stop index. */
  findWalks(endpoint: WalkEndpoint, maxDistanceM: number, walker: Walker): ReachedTarget[] {
    const router = this.#router;
    const origin = router.snapPoint(endpoint, getWalkProfile(walker), getMaxOffsetM(endpoint));
    const targets = this.#targetsByProfile[getWalkProfile(walker)];
    completeSteps(this.snapStopsAround(endpoint, maxDistanceM, walker));
    const walks = origin ? router.findReachableTargets({ origin, targets, maxDistanceM }) : [];
    const isUncovered = !origin || origin.offsetM > COVERAGE_RADIUS_M;
    if (isUncovered && !walker.isStepFree)
      walks.push(...this.#estimateWalks(endpoint, maxDistanceM));
    return walks.map((walk) => applyWalkSpeed(walk, walker));
  }

  hasStopWithin(point: Point, radiusM: number): boolean {
    return searchAroundPoint(this.#spatialIndex, point, radiusM).some(
      (stop) => calculateDistanceMeters(point, getItem(this.#stops, stop)) <= radiusM,
    );
  }

  #estimateWalks(endpoint: Point, maxDistanceM: number): ReachedTarget[] {
    return searchAroundPoint(this.#spatialIndex, endpoint, maxDistanceM)
      .filter((stop) => this.#targetsByProfile.walk.locations[stop] === null)
      .map((stop) => ({
        targetIndex: stop,
        ...estimateTravel(endpoint, getItem(this.#stops, stop)),
      }))
      .filter(({ distanceM }) => distanceM <= maxDistanceM);
  }
}
