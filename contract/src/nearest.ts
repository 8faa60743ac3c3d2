import { calculateDistanceMeters, METERS_PER_LATITUDE_DEGREE, type Point } from './geo.ts';

export type WithDistance<Item> = Item & { readonly distanceM: number };

interface NearestOptions {
  readonly maxCount?: number;
  readonly radiusM?: number;
}

/** Returns the items within `radiusM` of `origin`, nearest first. */
export function findNearest<Item extends Point>(
  items: readonly Item[],
  origin: Point,
  { maxCount = Infinity, radiusM = Infinity }: NearestOptions = {},
): WithDistance<Item>[] {
  const radiusDegrees = radiusM / METERS_PER_LATITUDE_DEGREE;
  const south = origin.lat - radiusDegrees;
  const north = origin.lat + radiusDegrees;
  return items
    .filter(({ lat }) => lat >= south && lat <= north)
    .map((item) => ({ item, distanceM: calculateDistanceMeters(origin, item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM)
    .slice(0, maxCount)
    .map(({ item, distanceM }) => ({ ...item, distanceM: Math.round(distanceM) }));
}
