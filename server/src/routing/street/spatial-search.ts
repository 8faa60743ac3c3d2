import { METERS_PER_LATITUDE_DEGREE, type Point, RADIANS_PER_DEGREE } from '@ochava/contract';
import type Flatbush from 'flatbush';

/** The items of a longitude/latitude index whose boxes touch the square of `radiusM` around `point`. */
export function searchAroundPoint(index: Flatbush, { lat, lon }: Point, radiusM: number): number[] {
  const latitudeRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return index.search(
    lon - longitudeRadius,
    lat - latitudeRadius,
    lon + longitudeRadius,
    lat + latitudeRadius,
  );
}
