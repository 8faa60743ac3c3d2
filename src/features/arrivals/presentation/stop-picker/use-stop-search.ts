import { groupPlatforms, type Point, type Stop } from '@ochava/contract';
import { matchStops, searchStops } from '@ochava/engine/search/stop-search.ts';
import { useMemo } from 'react';

/** Rounds to 0.01 degrees (about 1 km), so that small location changes do not reorder the list. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

interface StopSearch {
  readonly matchingStops: readonly Stop[];
  /** Returns the stop that the query identifies without ambiguity, if any. */
  readonly findOnlyMatch: () => Stop | undefined;
}

export function useStopSearch(
  stops: readonly Stop[] | undefined,
  origin: Point,
  query: string,
): StopSearch {
  const lat = roundDegrees(origin.lat);
  const lon = roundDegrees(origin.lon);
  const groupedStops = useMemo(() => groupPlatforms(stops ?? []), [stops]);
  const matchingStops = useMemo(
    () => searchStops(groupedStops, query, { lat, lon }),
    [groupedStops, query, lat, lon],
  );

  function findOnlyMatch(): Stop | undefined {
    const matches = matchingStops.length > 1 ? matchStops(groupedStops, query) : matchingStops;
    return matches.length === 1 ? matches[0] : undefined;
  }
  return { matchingStops, findOnlyMatch };
}
