import type { Point, Stop } from '@ochava/contract';
import { useMemo } from 'react';

import { createStopIndex, searchStops } from '../../domain/stop-search';

/** Rounds to 0.01 degrees (about 1 km), so that small location changes do not rebuild the index. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function useStopSearch(
  stops: readonly Stop[] | undefined,
  origin: Point,
  query: string,
): Stop[] {
  // Indexing a large city blocks the JavaScript thread, so it waits until the rider types.
  const indexedStops = query === '' ? undefined : stops;
  const lat = roundDegrees(origin.lat);
  const lon = roundDegrees(origin.lon);
  const index = useMemo(
    () => createStopIndex(indexedStops ?? [], { lat, lon }),
    [indexedStops, lat, lon],
  );
  return useMemo(() => searchStops(index, query), [index, query]);
}
