import { toGeographicPoint } from './projection.ts';

/** Returns a `places.csv` with a nickname of a mapped place, and a place that the map lacks. */
export function createPlacesCsv(): string {
  const { lat, lon } = toGeographicPoint([420, 240]);
  return [
    'name,lat,lon,aliases,category',
    'Alder Stadium,,,The Bowl,',
    `Lantern Fair,${lat.toFixed(6)},${lon.toFixed(6)},,shopping`,
    '',
  ].join('\n');
}
