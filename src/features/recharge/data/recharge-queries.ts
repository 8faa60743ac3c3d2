import type { RechargePoint } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

export function getRechargePointsQuery(transitApi: TransitApi): UseQueryOptions<RechargePoint[]> {
  return {
    queryKey: ['reference', 'recharge-points'],
    queryFn: () => unwrapResult(transitApi.getRechargePoints()),
  };
}
