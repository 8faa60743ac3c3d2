import type { Coordinate, Tour } from '@ochava/contract';

/** More points than this without names trace a path, and are not places to visit. */
const MAX_UNNAMED_POINT_COUNT = 25;

export interface TourPoint {
  /** Starts at 1. */
  readonly number: number;
  readonly coordinate: Coordinate;
  readonly name: string | undefined;
}

/** The points to number: all of them, or only the two ends of a traced path. */
export function getNumberedPoints({ points, pointNames }: Tour): TourPoint[] {
  const isTracedPath = pointNames.length === 0 && points.length > MAX_UNNAMED_POINT_COUNT;
  const coordinates = isTracedPath ? [...points.slice(0, 1), ...points.slice(-1)] : points;
  return coordinates.map((coordinate, index) => ({
    number: index + 1,
    coordinate,
    name: pointNames[index],
  }));
}
