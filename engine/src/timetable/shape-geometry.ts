import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
} from '@ochava/contract';
import simplify from 'simplify-js';

const SIMPLIFY_TOLERANCE_M = 2;

/** A point with its position in meters on a plane that is accurate over the extent of a city. */
export interface PlanarPoint extends Readonly<Point> {
  readonly x: number;
  readonly y: number;
}

export function projectToPlane(points: readonly Point[], referenceLatitude: number): PlanarPoint[] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(referenceLatitude);
  return points.map(({ lat, lon }) => ({
    lat,
    lon,
    x: lon * metersPerLongitudeDegree,
    y: lat * METERS_PER_LATITUDE_DEGREE,
  }));
}

/** Drops the points that move the path by less than about `toleranceM`. */
export function simplifyShape(
  points: readonly Point[],
  toleranceM = SIMPLIFY_TOLERANCE_M,
): Point[] {
  return simplify(projectToPlane(points, points[0]?.lat ?? 0), toleranceM).filter(
    (point): point is PlanarPoint => 'lat' in point,
  );
}
