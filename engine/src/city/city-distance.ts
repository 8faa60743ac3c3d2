import { calculateDistanceMeters, type City, type Point } from '@ochava/contract';

/** Beyond this distance a position is an input error, most often swapped coordinates. */
export const MAX_PLAUSIBLE_DISTANCE_METERS = 100_000;

export const IMPLAUSIBLE_POSITION_PROBLEM = `is more than ${MAX_PLAUSIBLE_DISTANCE_METERS / 1000} km from the city; check the order of latitude and longitude`;

/** The distance from `point` to the box around the city's stops; 0 inside it. */
export function calculateDistanceToCityMeters(point: Point, { bounds }: City): number {
  return calculateDistanceMeters(point, {
    lat: Math.min(Math.max(point.lat, bounds.south), bounds.north),
    lon: Math.min(Math.max(point.lon, bounds.west), bounds.east),
  });
}

export function isPlausiblePosition(point: Point, city: City): boolean {
  return calculateDistanceToCityMeters(point, city) <= MAX_PLAUSIBLE_DISTANCE_METERS;
}
