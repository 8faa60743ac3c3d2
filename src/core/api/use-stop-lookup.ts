import type { Stop } from '@ochava/contract';
import { useMemo } from 'react';

import { getStopsQuery } from './city-queries';
import { useApiQuery } from './use-api-query';

export type StopLookup = (stopId: string) => Stop | undefined;

/** Returns a lookup by stop id, which yields undefined until the stops have loaded. */
export function useStopLookup(): StopLookup {
  const stops = useApiQuery(getStopsQuery).data;
  return useMemo(() => {
    const stopsById = new Map(stops?.map((stop) => [stop.id, stop]));
    return (stopId) => stopsById.get(stopId);
  }, [stops]);
}
