import type { VehiclesResponse } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

const VEHICLE_REFRESH_INTERVAL_MS = 15_000;

export function getVehiclesQuery(
  transitApi: TransitApi,
  lineId: string,
): UseQueryOptions<VehiclesResponse> {
  return {
    queryKey: ['vehicles', lineId],
    queryFn: () => unwrapResult(transitApi.getVehicles(lineId)),
    refetchInterval: VEHICLE_REFRESH_INTERVAL_MS,
  };
}
