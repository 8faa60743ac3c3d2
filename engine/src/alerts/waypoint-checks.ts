import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinate,
  createPolyline,
  getPointAlong,
  type Point,
  type Polyline,
  projectOntoPolyline,
} from '@ochava/contract';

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

/** Finds a first or last corner at which the bus keeps running beside its line, and does not turn. */
function findMissedTurn(
  detour: Polyline,
  waypoints: readonly Waypoint[],
): WaypointConflict | undefined {
  const overallBearing = calculateBearingDegrees(
    detour.start,
    getPointAlong(detour, detour.lengthM),
  );
  const index = [waypoints.length - 1, 0].find((endIndex) => {
    const waypoint = waypoints[endIndex];
    if (!waypoint?.isCorner || waypoints.length < 2) return false;
    const { alongM } = projectOntoPolyline(detour, waypoint);
    return [alongM - CORNER_REACH_M, alongM].every((fromM) => {
      const toM = fromM + CORNER_REACH_M;
      const bearing = calculateBearingDegrees(
        getPointAlong(detour, fromM),
        getPointAlong(detour, toM),
      );
      return fromM >= 0 && toM <= detour.lengthM && isSameHeading(bearing, overallBearing);
    });
  });
  if (index === undefined) return undefined;
  const movement = index === 0 ? 'come from its line' : 'turn back to its line';
  return {
    index,
    problem: `one-way streets or turn rules do not let the bus ${movement} at this corner, so it would drive straight through; choose another corner`,
  };
}

/** Returns the waypoint that the routed `shape` contradicts, or undefined if it follows all of them. */
export function findWaypointConflict(
  linePath: Polyline,
  shape: readonly Coordinate[],
  waypoints: readonly Waypoint[],
): WaypointConflict | undefined {
  const detour = createPolyline(shape);
  return (
    findIndirectLeg(linePath, detour, waypoints) ??
    findMissedCorner(linePath, detour, waypoints) ??
    findMissedTurn(detour, waypoints)
  );
}
