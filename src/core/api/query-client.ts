import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import type { ApiError } from '../errors/api-error';
import type { CacheStorage } from '../storage/cache-storage';
import type { ApiResult } from './transit-api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const LIVE_REFRESH_INTERVAL_MS = 30_000;
const LIVE_STALE_TIME_MS = 10_000;

/**
 * Increment this when the schema of a cached response changes, so that older entries are refetched.
 */
const CACHE_FORMAT_VERSION = '1';

/** Adapts a `TransitApi` call to a `queryFn`, which reports an error by throwing it. */
export async function unwrapResult<Value>(apiResult: ApiResult<Value>): Promise<Value> {
  const result = await apiResult;
  if (result.isErr()) throw result.error;
  return result.value;
}

/**
 * The first element of a query key selects how the device caches the query:
 *
 * - `'reference'`: stored without expiry, and refreshed daily.
 * - `'live'`: stored without expiry, and refreshed on every use.
 * - `'recent'`: stored for one day, for queries with an id in their key.
 * - any other value: held in memory only.
 */
export function createQueryClient(cacheStorage: CacheStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With the default network mode, a call made offline would wait and be sent on reconnect.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: LIVE_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });

  const persisterOptions = { storage: cacheStorage, buster: CACHE_FORMAT_VERSION };
  const { persisterFn } = createQueryPersister({
    ...persisterOptions,
    prefix: 'dataset',
    maxAge: Infinity,
  });
  queryClient.setQueryDefaults(['reference'], {
    persister: persisterFn,
    gcTime: Infinity,
    staleTime: millisecondsInDay,
    structuralSharing: false,
  });
  queryClient.setQueryDefaults(['live'], { persister: persisterFn, gcTime: Infinity });

  const recentPersister = createQueryPersister({
    ...persisterOptions,
    storage: { ...cacheStorage, entries: () => cacheStorage.getEntries('recent') },
    prefix: 'recent',
    maxAge: millisecondsInDay,
  });
  queryClient.setQueryDefaults(['recent'], { persister: recentPersister.persisterFn });
  recentPersister.persisterGc().catch(console.warn);

  return queryClient;
}
