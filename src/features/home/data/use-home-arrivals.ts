import {
  type ArrivalsBatch,
  calculateDistanceMeters,
  type Point,
  type Stop,
} from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { getStopsQuery } from '@/core/api/city-queries';
import { LIVE_REFRESH_INTERVAL_MS } from '@/core/api/query-client';
import { useApiQuery } from '@/core/api/use-api-query';
import type { StopDepartures } from '@/core/components/arrival-row/stop-departures';
import { findBatchEntry, getArrivalsBatchQuery } from '@/features/arrivals/data/arrivals-queries';
import { useArrivalGrouping } from '@/features/arrivals/data/use-arrival-grouping';
import { useNearbyStops } from '@/features/arrivals/data/use-nearby-stops';
import { useResolvedFavorites } from '@/features/arrivals/data/use-resolved-favorites';

const MAX_FAVORITE_COUNT = 3;
/** The number of nearby stops among which Home looks for one that has departures. */
const NEARBY_CANDIDATE_COUNT = 4;

export interface HomeStop {
  readonly stop: Stop;
  readonly label: string;
  /** Undefined until they have loaded. */
  readonly departures: StopDepartures | undefined;
}

interface HomeArrivals {
  readonly query: UseQueryResult<ArrivalsBatch>;
  readonly stops: readonly HomeStop[];
}

/** Returns the nearest favorites, or without any the nearest stop that has departures. */
export function useHomeArrivals(location: Point | null): HomeArrivals {
  const areStopsLoaded = useApiQuery(getStopsQuery).data !== undefined;
  const favorites = useResolvedFavorites().flatMap(({ favorite, stop }) =>
    stop ? { stop, label: favorite.label } : [],
  );
  const hasFavorites = favorites.length > 0;
  const nearbyStops = useNearbyStops(hasFavorites || !areStopsLoaded ? null : location) ?? [];
  const candidates = hasFavorites
    ? favorites
    : nearbyStops
        .filter(({ hasNoBoarding }) => !hasNoBoarding)
        .slice(0, NEARBY_CANDIDATE_COUNT)
        .map((stop) => ({ stop, label: stop.name }));

  const query = useApiQuery((transitApi) => {
    const options = getArrivalsBatchQuery(
      transitApi,
      candidates.map(({ stop }) => stop),
    );
    // The key of the nearby stops is constant, so that a moving rider causes no extra request.
    const queryKey = ['recent', 'home-arrivals', ...(hasFavorites ? options.queryKey : [])];
    return { ...options, queryKey, staleTime: LIVE_REFRESH_INTERVAL_MS };
  });
  const groupStopArrivals = useArrivalGrouping();

  const getDistanceM = (stop: Stop): number =>
    location ? calculateDistanceMeters(location, stop) : 0;
  const stops = candidates
    .map(({ stop, label }) => {
      const response = findBatchEntry(query.data, stop);
      return { stop, label, departures: response && groupStopArrivals(response) };
    })
    .sort((left, right) => getDistanceM(left.stop) - getDistanceM(right.stop));
  if (hasFavorites) return { query, stops: stops.slice(0, MAX_FAVORITE_COUNT) };

  const servedStop = stops.find(({ departures }) => departures?.response.arrivals.length);
  return { query, stops: servedStop ? [servedStop] : stops.slice(0, 1) };
}
