import type { Point, Stop } from '@ochava/contract';
import { searchStops } from '@ochava/engine/search/stop-search.ts';
import { useMemo } from 'react';

/** Rounds to 0.01 degrees (about 1 km), so that small location changes do not reorder the list. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function useStopSearch(
  stops: readonly Stop[] | undefined,
  origin: Point,
  query: string,
): Stop[] {
  const lat = roundDegrees(origin.lat);
  const lon = roundDegrees(origin.lon);
  return useMemo(() => searchStops(stops ?? [], query, { lat, lon }), [stops, query, lat, lon]);
}
