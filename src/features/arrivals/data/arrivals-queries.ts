import type { ArrivalsResponse } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

export function getArrivalsQuery(
  transitApi: TransitApi,
  stopId: string,
): UseQueryOptions<ArrivalsResponse> {
  return {
    queryKey: ['recent', 'arrivals', stopId],
    queryFn: () => unwrapResult(transitApi.getArrivals(stopId)),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}
