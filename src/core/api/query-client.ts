import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { ApiError } from '../errors/api-error';
import type { CacheStorage } from '../storage/cache-storage';
import { createReplacingQueryCache, getLocalAnswer, shareServerData } from './local-answer';
import type { ApiResult } from './transit-api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** A rate-limited query is retried only at its own `refetchInterval`. */
    queryMeta: { isRateLimited?: boolean };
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

function createDatasetPersister(storage: CacheStorage): ReturnType<typeof createQueryPersister> {
  return createQueryPersister({
    storage,
    buster: CACHE_FORMAT_VERSION,
    prefix: 'dataset',
    maxAge: Infinity,
  });
}

export interface DatasetCache {
  readonly queryClient: QueryClient;
  readonly cacheStorage: CacheStorage;
}

/** Returns the data of a `reference` or `live` query from memory or storage, without a request. */
export async function readCachedDataset<Data>(
  { queryClient, cacheStorage }: DatasetCache,
  queryKey: QueryKey,
): Promise<Data | undefined> {
  return (
    queryClient.getQueryData<Data>(queryKey) ??
    createDatasetPersister(cacheStorage).retrieveQuery<Data>(hashKey(queryKey))
  );
}

/** Caches a response that was fetched outside its query. `setQueryData` alone does not store it. */
export function writeCachedDataset(
  { queryClient, cacheStorage }: DatasetCache,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  queryClient.setQueryData(queryKey, data);
  return createDatasetPersister(cacheStorage)
    .persistQueryByKey(queryKey, queryClient)
    .catch(console.warn);
}

/** Refetches each query on screen that the server failed to answer, unless it is being fetched. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({ meta, state: { error, data } }) =>
        !meta?.isRateLimited &&
        (error instanceof ApiError ? error.isTransient : getLocalAnswer(data) !== undefined),
    },
    { cancelRefetch: false },
  );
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
    queryCache: createReplacingQueryCache(),
    defaultOptions: {
      // With the default network mode, a call made offline would wait and be sent on reconnect.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: LIVE_STALE_TIME_MS,
        structuralSharing: shareServerData,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });

  const { persisterFn } = createDatasetPersister(cacheStorage);
  queryClient.setQueryDefaults(['reference'], {
    persister: persisterFn,
    gcTime: Infinity,
    staleTime: millisecondsInDay,
    structuralSharing: false,
  });
  queryClient.setQueryDefaults(['live'], { persister: persisterFn, gcTime: Infinity });

  const recentPersister = createQueryPersister({
    buster: CACHE_FORMAT_VERSION,
    storage: { ...cacheStorage, entries: () => cacheStorage.getEntries('recent') },
    prefix: 'recent',
    maxAge: millisecondsInDay,
  });
  queryClient.setQueryDefaults(['recent'], { persister: recentPersister.persisterFn });
  recentPersister.persisterGc().catch(console.warn);

  return queryClient;
}
