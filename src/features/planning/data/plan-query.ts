import type { PlanResponse, Point } from '@ochava/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';
import { buildPlanRequest, type TripRequest } from '@/core/transit/trip-request';

/** The query key omits `location`, so the results stay visible when the location changes. */
export function getPlanQuery(
  transitApi: TransitApi,
  trip: TripRequest,
  location: Point | null,
): UseQueryOptions<PlanResponse> {
  const request = buildPlanRequest(trip, location);
  return {
    queryKey: ['plan', trip],
    queryFn: request
      ? ({ signal }) => unwrapResult(transitApi.planTrip(request, signal))
      : skipToken,
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}
