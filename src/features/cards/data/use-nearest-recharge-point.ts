import { getLocalMinute } from '@ochava/contract';
import { useMemo } from 'react';

import { useCity } from '@/core/api/city-context';
import { useApiQuery } from '@/core/api/use-api-query';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { getRechargePointsQuery } from '@/features/recharge/data/recharge-queries';
import { findNearestOpenPoint } from '@/features/recharge/domain/nearby-points';

interface NearestRechargePoint {
  readonly point: ReturnType<typeof findNearestOpenPoint> | undefined;
  /** False without a location or without points, when an absent `point` proves nothing. */
  readonly hasSearched: boolean;
}

export function useNearestRechargePoint(now: Date): NearestRechargePoint {
  const { preciseLocation: location } = useCurrentLocation();
  const points = useApiQuery(getRechargePointsQuery).data;
  const localMinute = getLocalMinute(now, useCity().timeZone);
  return useMemo(() => {
    if (!location || !points?.length) return { point: undefined, hasSearched: false };
    return { point: findNearestOpenPoint(points, location, localMinute), hasSearched: true };
  }, [points, location, localMinute]);
}
