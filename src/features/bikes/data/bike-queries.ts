import type { BikePath, BikeStation } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { BIKE_STATIONS_QUERY_KEY } from '@/core/api/city-queries';
import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

export function getBikeStationsQuery(transitApi: TransitApi): UseQueryOptions<BikeStation[]> {
  return {
    queryKey: BIKE_STATIONS_QUERY_KEY,
    queryFn: () => unwrapResult(transitApi.getBikeStations()),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}

export function getBikePathsQuery(transitApi: TransitApi): UseQueryOptions<BikePath[]> {
  return {
    queryKey: ['reference', 'bike-paths'],
    queryFn: () => unwrapResult(transitApi.getBikePaths()),
  };
}
