import type { Coordinate } from '@ochava/contract';

/** A coordinate in the axis order of GeoJSON and MapLibre. */
export type LngLat = [lon: number, lat: number];

export function toLngLat([lat, lon]: Coordinate): LngLat {
  return [lon, lat];
}

export function fromLngLat([lon = 0, lat = 0]: readonly number[]): Coordinate {
  return [lat, lon];
}
