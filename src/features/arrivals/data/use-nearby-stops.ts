import { findNearbyStops, groupPlatforms, type NearbyStop, type Point } from '@ochava/contract';
import { skipToken } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getStopsQuery } from '@/core/api/city-queries';
import { unwrapResult } from '@/core/api/query-client';
import { useApiQuery } from '@/core/api/use-api-query';

/**
 * Returns the stops near `origin` from the cached stop list, or from the server until that list has
 * loaded. It is undefined while both are loading.
 */
export function useNearbyStops(origin: Point | null): readonly NearbyStop[] | undefined {
  const stops = useApiQuery(getStopsQuery).data;
  const serverStops = useApiQuery((transitApi) => ({
    queryKey: ['nearby-stops', origin],
    queryFn: origin && !stops ? () => unwrapResult(transitApi.getNearbyStops(origin)) : skipToken,
  })).data;

  const groupedStops = useMemo(() => stops && groupPlatforms(stops), [stops]);

  return useMemo(
    () => (groupedStops && origin ? findNearbyStops(groupedStops, origin) : serverStops),
    [groupedStops, origin, serverStops],
  );
}
