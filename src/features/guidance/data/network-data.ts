import type { City, Line, Stop } from '@ochava/contract';

import { getCityQuery, getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import type { AppCore } from '@/core/app-core';

import type { NetworkData } from '../domain/stop-details';

/** Returns the stops and lines that are in memory, without waiting for storage or the server. */
export function getLoadedNetwork({ queryClient, transitApi }: AppCore): NetworkData | null {
  const stops = queryClient.getQueryData<Stop[]>(getStopsQuery(transitApi).queryKey);
  const lines = queryClient.getQueryData<Line[]>(getLinesQuery(transitApi).queryKey);
  return stops && lines ? { stops, lines } : null;
}

export function getLoadedCity({ queryClient, transitApi }: AppCore): City | undefined {
  return queryClient.getQueryData<City>(getCityQuery(transitApi).queryKey);
}

/** Loads the city, its stops and its lines from the cache or the server. A failure is ignored. */
export async function loadCityData({ queryClient, transitApi }: AppCore): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(getCityQuery(transitApi)),
    queryClient.prefetchQuery(getStopsQuery(transitApi)),
    queryClient.prefetchQuery(getLinesQuery(transitApi)),
  ]);
}

/** Fetches the stops and lines from the server, and returns whether both arrived. */
export function reloadNetwork({ queryClient, transitApi }: AppCore): Promise<boolean> {
  return Promise.all([
    queryClient.fetchQuery({ ...getStopsQuery(transitApi), staleTime: 0 }),
    queryClient.fetchQuery({ ...getLinesQuery(transitApi), staleTime: 0 }),
  ]).then(
    () => true,
    () => false,
  );
}
