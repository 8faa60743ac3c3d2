import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  getPointAlong,
  offsetPoint,
  type Point,
  type Polyline,
  type PolylineRange,
  toPoint,
} from '@ochava/contract';

import { calculateTurnDegrees } from '../streets/street-graph.ts';
import type { StreetLocation } from '../streets/street-location.ts';
import type { StreetRouter } from '../streets/street-router.ts';
import { JUNCTION_SEARCH_DISTANCE_M } from './detour-shape.ts';

export const MAX_WAYPOINT_STREET_OFFSET_M = 60;
const PATH_SAMPLE_INTERVAL_M = 40;
/** A waypoint counts as passed within this distance, on any carriageway or arm of its junction. */
const WAYPOINT_RADIUS_M = 20;
const MIN_U_TURN_DEGREES = 175;
const MIN_POINT_SPACING_M = 2;
/** This margin compensates for a leg's `distanceM` being rounded while `minDistanceM` is not. */
const ROUNDING_MARGIN_M = 1;

interface DetourQuery {
  readonly path: Polyline;
  readonly bypassedRange: PolylineRange;
  readonly waypoints: readonly Point[];
}

interface PartialRoute {
  readonly end: StreetLocation;
  readonly distanceM: number;
  readonly points: readonly Point[];
}

interface RoutePair {
  readonly route: PartialRoute;
  readonly end: StreetLocation;
  /** The length of `route` plus the straight-line distance to `end`, which is a lower bound. */
  readonly minDistanceM: number;
  /** The continuation of `route` to `end` along streets. It is unset if the pair was pruned. */
  extension?: PartialRoute;
}

function samplePath(path: Polyline, { fromM, toM }: PolylineRange): Point[] {
  const sampleCount = Math.floor((toM - fromM) / PATH_SAMPLE_INTERVAL_M) + 1;
  return Array.from({ length: sampleCount }, (_, index) =>
    getPointAlong(path, fromM + index * PATH_SAMPLE_INTERVAL_M),
  );
}

/** Returns `waypoint` and the points `WAYPOINT_RADIUS_M` to its north, south, east and west. */
function sampleWaypointArea(waypoint: Point): Point[] {
  return [
    { northM: 0, eastM: 0 },
    { northM: WAYPOINT_RADIUS_M, eastM: 0 },
    { northM: -WAYPOINT_RADIUS_M, eastM: 0 },
    { northM: 0, eastM: WAYPOINT_RADIUS_M },
    { northM: 0, eastM: -WAYPOINT_RADIUS_M },
  ].map((offset) => offsetPoint(waypoint, offset));
}

/** Finds the shortest continuation of one of `routes` to one of `ends`. Ties keep the input order. */
function findShortestExtension(
  router: StreetRouter,
  routes: readonly PartialRoute[],
  ends: readonly StreetLocation[],
): PartialRoute | undefined {
  const pairs = ends.flatMap((end) =>
    routes.map((route): RoutePair => {
      const straightM = calculateDistanceMeters(route.end.streetPoint, end.streetPoint);
      return { route, end, minDistanceM: route.distanceM + straightM };
    }),
  );

  // Branch and bound: a pair is routed only if it can be as short as the best one so far.
  let limitM = Infinity;
  for (const pair of [...pairs].sort((left, right) => left.minDistanceM - right.minDistanceM)) {
    const { route, end, minDistanceM } = pair;
    if (minDistanceM > limitM) break;

    const endpoints = { from: route.end, to: end };
    const leg =
      router.hasPathWithin(endpoints, limitM - route.distanceM) && router.findRoute(endpoints);
    if (!leg) continue;
    const points = [...route.points, ...leg.geometry.map(toPoint)];
    pair.extension = { end, distanceM: route.distanceM + leg.distanceM, points };
    limitM = Math.min(limitM, pair.extension.distanceM + ROUNDING_MARGIN_M);
  }
  return pairs
    .flatMap(({ extension }) => extension ?? [])
    .sort((left, right) => left.distanceM - right.distanceM)
    .at(0);
}

function isUTurn([before, vertex]: readonly Point[], after: Point): boolean {
  if (!before || !vertex || calculateDistanceMeters(vertex, after) < MIN_POINT_SPACING_M)
    return false;
  const turnDegrees = calculateTurnDegrees(
    calculateBearingDegrees(before, vertex),
    calculateBearingDegrees(vertex, after),
  );
  return Math.abs(turnDegrees) >= MIN_U_TURN_DEGREES;
}

/** Removes the out-and-back spurs that result from waypoints placed beyond their intersection. */
function removeUTurns(points: readonly Point[]): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    if (isUTurn(keptPoints.slice(-2), point)) keptPoints.pop();
    const lastPoint = keptPoints.at(-1);
    if (!lastPoint || calculateDistanceMeters(lastPoint, point) >= MIN_POINT_SPACING_M)
      keptPoints.push(point);
  }
  return keptPoints;
}

/**
 * Finds the shortest bus route that leaves `query.path` before the waypoints, passes each of them
 * and rejoins the path after them.
 */
export function routeDetour(
  router: StreetRouter,
  query: DetourQuery,
): readonly Point[] | undefined {
  const { path, waypoints } = query;
  const { fromM, toM } = query.bypassedRange;
  const inwardM = Math.min(JUNCTION_SEARCH_DISTANCE_M, (toM - fromM) / 2);
  const [exits = [], entries = [], ...waypointLocations] = [
    samplePath(path, { fromM: fromM - JUNCTION_SEARCH_DISTANCE_M, toM: fromM + inwardM }),
    samplePath(path, { fromM: toM - inwardM, toM: toM + JUNCTION_SEARCH_DISTANCE_M }),
    ...waypoints.map(sampleWaypointArea),
  ].map((points) =>
    points.flatMap((point) => router.snapPoint(point, 'bus', MAX_WAYPOINT_STREET_OFFSET_M) ?? []),
  );

  let routes = exits.map((end): PartialRoute => ({ end, distanceM: 0, points: [] }));
  for (const locations of waypointLocations) {
    routes = locations.flatMap((end) => findShortestExtension(router, routes, [end]) ?? []);
  }
  const shortestRoute = findShortestExtension(router, routes, entries);
  return shortestRoute && removeUTurns(shortestRoute.points);
}
