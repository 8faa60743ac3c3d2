import type { ParkingResponse } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

export function getParkingQuery(transitApi: TransitApi): UseQueryOptions<ParkingResponse> {
  return {
    queryKey: ['reference', 'parking'],
    queryFn: () => unwrapResult(transitApi.getParking()),
  };
}
