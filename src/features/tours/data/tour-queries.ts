import type { Tour } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

export function getToursQuery(transitApi: TransitApi): UseQueryOptions<Tour[]> {
  return {
    queryKey: ['reference', 'tours'],
    queryFn: () => unwrapResult(transitApi.getTours()),
    // Editors publish at any time, unlike the reference data that comes from a city build.
    staleTime: 60_000,
  };
}
