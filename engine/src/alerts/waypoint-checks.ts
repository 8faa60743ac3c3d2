import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinate,
  createPolyline,
  getPointAlong,
  type Point,
  type Polyline,
  projectOntoPolyline,
  toCoordinate,
} from '@ochava/contract';

import { getBearingAlong } from '../streets/line-locator.ts';
import { isSameHeading } from './bus-streets.ts';

/** In a street grid, a path between two points is at most this multiple of their distance. */
const MAX_LEG_RATIO = Math.SQRT2;
/** This margin lets a bus continue from a waypoint inside a block to the next corner. */
const LEG_MARGIN_M = 200;
/** A bus that keeps its heading for this distance on both sides of a corner has not turned there. */
const CORNER_REACH_M = 60;

export interface Waypoint extends Point {
  /** True if the editor named an intersection. A coordinate may lie anywhere along a street. */
  readonly isCorner?: boolean;
}

interface RoutedWaypoints {
  readonly waypoints: readonly Waypoint[];
  readonly shape: readonly Coordinate[];
  readonly closedStops: readonly Point[];
}

interface WaypointConflict {
  readonly index: number;
  readonly problem: string;
}

function isOffPath(path: Polyline, point: Point): boolean {
  return projectOntoPolyline(path, point).offsetM > CORNER_REACH_M;
}

/** Finds the first leg, from the line through `waypoints` and back, that is far longer than a direct one. */
function findIndirectLeg(
  linePath: Polyline,
  detour: Polyline,
  waypoints: readonly Waypoint[],
): WaypointConflict | undefined {
  let previousM = 0;
  for (let index = 0; index <= waypoints.length; index++) {
    const [from, to] = [waypoints[index - 1], waypoints[index]];
    const alongM = to
      ? projectOntoPolyline(detour, to, { fromM: previousM, toM: detour.lengthM }).alongM
      : detour.lengthM;
    const directM =
      from && to
        ? calculateDistanceMeters(from, to)
        : projectOntoPolyline(linePath, from ?? to ?? detour.start).offsetM;
    const marginM = from?.isCorner && to?.isCorner ? CORNER_REACH_M : LEG_MARGIN_M;
    if (alongM - previousM > directM * MAX_LEG_RATIO + marginM) {
      const leg = `from ${from ? `waypoint ${index - 1}` : 'its line'} to ${to ? `waypoint ${index}` : 'its line'}`;
      return {
        index: Math.min(index, waypoints.length - 1),
        problem: `one-way streets or turn rules make the bus drive ${Math.round(alongM - previousM)} m ${leg}, a distance of ${Math.round(directM)} m`,
      };
    }
    previousM = alongM;
  }
  return undefined;
}

function findMissedCorner(
  linePath: Polyline,
  detour: Polyline,
  waypoints: readonly Waypoint[],
): WaypointConflict | undefined {
  const index = waypoints.findIndex(
    (waypoint) => waypoint.isCorner && isOffPath(detour, waypoint) && isOffPath(linePath, waypoint),
  );
  return index === -1
    ? undefined
    : { index, problem: 'the bus could reach this corner only by turning back' };
}

/** Returns true if `detour` keeps the heading of `axis` before and after `corner`. */
function isDrivenStraight(detour: Polyline, axis: Polyline, corner: Point): boolean {
  const { alongM } = projectOntoPolyline(detour, corner);
  return [alongM - CORNER_REACH_M, alongM].every((fromM) => {
    const toM = fromM + CORNER_REACH_M;
    const bearing = calculateBearingDegrees(
      getPointAlong(detour, fromM),
      getPointAlong(detour, toM),
    );
    return fromM >= 0 && toM <= detour.lengthM && isSameHeading(bearing, getBearingAlong(axis, 0));
  });
}

/**
 * Finds a first or last corner at which the bus cannot turn, so that it runs beside its line and
 * skips a stop outside the waypoints.
 */
function findMissedTurn(
  detour: Polyline,
  { waypoints, closedStops }: RoutedWaypoints,
): WaypointConflict | undefined {
  const axis = createPolyline(
    [detour.start, getPointAlong(detour, detour.lengthM)].map(toCoordinate),
  );
  const measureAlongM = (point: Point): number => projectOntoPolyline(axis, point).alongM;
  const ends = [
    { index: waypoints.length - 1, outwardSign: 1, movement: 'turn back to its line' },
    { index: 0, outwardSign: -1, movement: 'come from its line' },
  ];
  for (const { index, outwardSign, movement } of ends) {
    const corner = waypoints[index];
    if (!corner?.isCorner || waypoints.length < 2 || !isDrivenStraight(detour, axis, corner))
      continue;
    if (
      closedStops.every((stop) => outwardSign * (measureAlongM(stop) - measureAlongM(corner)) <= 0)
    )
      continue;
    return {
      index,
      problem: `one-way streets or turn rules do not let the bus ${movement} at this corner, so it would drive straight through and close ${closedStops.length} stops; choose another corner`,
    };
  }
  return undefined;
}

/** Returns the waypoint that `routed.shape` contradicts, or undefined if it follows all of them. */
export function findWaypointConflict(
  linePath: Polyline,
  routed: RoutedWaypoints,
): WaypointConflict | undefined {
  const { shape, waypoints } = routed;
  const detour = createPolyline(shape);
  return (
    findIndirectLeg(linePath, detour, waypoints) ??
    findMissedCorner(linePath, detour, waypoints) ??
    findMissedTurn(detour, routed)
  );
}
