import {
  type Coordinate,
  getPointAlong,
  PATH_TOLERANCE_M,
  type Point,
  type Polyline,
  type PolylineRange,
  projectOntoPolyline,
  toCoordinate,
} from '@ochava/contract';

/** The maximum distance between an end of a drawn shape and the line's path. */
const MAX_END_OFFSET_M = 60;
/** A bus may leave or rejoin its path this far from the point beside the first or last waypoint. */
export const JUNCTION_SEARCH_DISTANCE_M = 400;

/** Returns the index of the last point before `points` first leaves the path, or -1 if it never does. */
function findDepartureIndex(points: readonly Point[], isOnPath: (point: Point) => boolean): number {
  return points.findIndex((point, index) => {
    const next = points[index + 1];
    if (!next) return false;
    const midpoint = { lat: (point.lat + next.lat) / 2, lon: (point.lon + next.lon) / 2 };
    return !isOnPath(next) || !isOnPath(midpoint);
  });
}

/**
 * Returns the part of `points` between leaving and rejoining `path`, with both ends exactly on the
 * path. Returns null if `points` never leaves the path, never rejoins it, or rejoins it upstream.
 */
export function trimToDetour(
  path: Polyline,
  points: readonly Point[],
  bypassedRange: PolylineRange,
): Coordinate[] | null {
  // Projection is limited to this range, so that a detour may use another part of the same loop.
  const range = {
    fromM: bypassedRange.fromM - JUNCTION_SEARCH_DISTANCE_M,
    toM: bypassedRange.toM + JUNCTION_SEARCH_DISTANCE_M,
  };
  const isOnPath = (point: Point): boolean =>
    projectOntoPolyline(path, point, range).offsetM <= PATH_TOLERANCE_M;
  const startIndex = findDepartureIndex(points, isOnPath);
  const endIndex = points.length - 1 - findDepartureIndex(points.slice().reverse(), isOnPath);
  const [start, end] = [points[startIndex], points[endIndex]].map(
    (point) => point && projectOntoPolyline(path, point, range),
  );
  if (!start || !end || Math.max(start.offsetM, end.offsetM) > MAX_END_OFFSET_M) return null;
  if (end.alongM - start.alongM < PATH_TOLERANCE_M) return null;

  return [
    getPointAlong(path, start.alongM),
    ...points.slice(startIndex + 1, endIndex),
    getPointAlong(path, end.alongM),
  ].map(toCoordinate);
}
