import type { Point, Stop } from '@ochava/contract';
import { useDeferredValue, useMemo } from 'react';

import { createStopIndex, searchStops } from '../../domain/stop-search';

const NO_STOPS: readonly Stop[] = [];

/** About 1 km: the index is rebuilt only after the rider has moved that far. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function useStopSearch(
  stops: readonly Stop[] | undefined,
  origin: Point,
  query: string,
): Stop[] {
  // Deferred, so that the screen appears before the index is built.
  const indexedStops = useDeferredValue(stops ?? NO_STOPS, NO_STOPS);
  const lat = roundDegrees(origin.lat);
  const lon = roundDegrees(origin.lon);
  const index = useMemo(
    () => createStopIndex(indexedStops, { lat, lon }),
    [indexedStops, lat, lon],
  );
  return useMemo(() => searchStops(index, query), [index, query]);
}
