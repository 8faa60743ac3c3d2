import type { Coordinate, Tour } from '@ochava/contract';

/**
 * Maximum number of unnamed points that count as places to visit. A longer list is treated as a
 * traced path.
 */
const MAX_UNNAMED_POINT_COUNT = 25;

export interface TourPoint {
  /** The displayed number, starting at 1. */
  readonly number: number;
  readonly coordinate: Coordinate;
  readonly name: string | undefined;
}

/** Returns the points that get a number: all points, or only the two ends of a traced path. */
export function getNumberedPoints({ points, pointNames }: Tour): TourPoint[] {
  const isTracedPath = pointNames.length === 0 && points.length > MAX_UNNAMED_POINT_COUNT;
  const coordinates = isTracedPath ? [...points.slice(0, 1), ...points.slice(-1)] : points;
  return coordinates.map((coordinate, index) => ({
    number: index + 1,
    coordinate,
    name: pointNames[index],
  }));
}
