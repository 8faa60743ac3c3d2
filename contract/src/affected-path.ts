import type { AffectedSegment } from './alerts.ts';
import { findPathPasses, findReplacedRanges, PATH_TOLERANCE_M } from './detour-path.ts';
import { type Coordinate, type Point, toCoordinate } from './geo.ts';
import {
  createPolyline,
  type Polyline,
  type PolylineProjection,
  type PolylineRange,
  projectOntoPolyline,
  slicePolyline,
} from './polyline.ts';

function findNearestPasses(path: Polyline, point: Point): PolylineProjection[] {
  return findPathPasses(path, point, projectOntoPolyline(path, point).offsetM + PATH_TOLERANCE_M);
}

/** Finds the shortest range of `path` that passes each of `points` in order. */
export function findRangeBeside(
  path: Polyline,
  points: readonly Point[],
): PolylineRange | undefined {
  const [firstPasses = [], ...laterPasses] = points.map((point) => findNearestPasses(path, point));
  let ranges = firstPasses.map(({ alongM }) => ({ fromM: alongM, toM: alongM }));
  for (const passes of laterPasses) {
    ranges = ranges.flatMap(({ fromM, toM }) => {
      const next = passes.find(({ alongM }) => alongM >= toM - PATH_TOLERANCE_M);
      return next ? { fromM, toM: Math.max(toM, next.alongM) } : [];
    });
  }
  return ranges.sort((left, right) => left.toM - left.fromM - (right.toM - right.fromM)).at(0);
}

/**
 * Returns the parts of a direction's usual `shape` that `segment` covers. A single stop covers
 * none.
 */
export function findAffectedPaths(
  shape: readonly Coordinate[],
  segment: AffectedSegment,
  getStop: (stopId: string) => Point | undefined,
): Coordinate[][] {
  if (shape.length < 2 || segment.stopIds.length === 1) return [];
  const path = createPolyline(shape);
  if (segment.shape) {
    return findReplacedRanges(path, segment.shape).map((range) => slicePolyline(path, range));
  }
  if (segment.stopIds.length === 0) return [[...shape]];

  const stops = segment.stopIds.flatMap((stopId) => getStop(stopId) ?? []);
  const range = findRangeBeside(path, stops);
  // Stops that a feed places out of order along the shape are joined by straight lines.
  return [range ? slicePolyline(path, range) : stops.map(toCoordinate)];
}
