import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { MemoryStorage } from '../../../test/fakes/memory-storage';
import { createCacheStorage } from '../storage/cache-storage';
import { createQueryClient } from './query-client';

const fetchData = async () => 'data';
const failRequest = () => Promise.reject(new Error('Network request failed'));

/** Runs one query in a new client, which simulates an app start, and returns its settled result. */
async function runQuery(storage: MemoryStorage, cacheKind: string, queryFn) {
  const queryClient = createQueryClient(createCacheStorage(storage));
  const observer = new QueryObserver(queryClient, { queryKey: [cacheKind, 'dataset'], queryFn });
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(10);
  unsubscribe();
  return observer.getCurrentResult();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => onlineManager.setOnline(true));

test.each(['reference', 'live'])(
  '%s data is restored offline after 60 days, with its time',
  async (cacheKind) => {
    const storage = new MemoryStorage();
    const { dataUpdatedAt } = await runQuery(storage, cacheKind, fetchData);
    jest.setSystemTime(Date.now() + 60 * millisecondsInDay);

    const result = await runQuery(storage, cacheKind, failRequest);

    expect(result).toMatchObject({ data: 'data', dataUpdatedAt, isError: true });
  },
);

test('a failed refresh keeps the stored data', async () => {
  const storage = new MemoryStorage();
  await runQuery(storage, 'live', fetchData);
  jest.setSystemTime(Date.now() + 60_000);
  await runQuery(storage, 'live', failRequest);

  const { data } = await runQuery(storage, 'live', failRequest);

  expect(data).toBe('data');
});

test("createQueryClient deletes 'recent' entries that are over one day old", async () => {
  const storage = new MemoryStorage();
  await runQuery(storage, 'recent', fetchData);
  expect(storage.items.size).toBeGreaterThan(0);
  jest.setSystemTime(Date.now() + millisecondsInDay);

  createQueryClient(createCacheStorage(storage));
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.items.size).toBe(0);
});

test('a query whose key has no persisted prefix is not stored', async () => {
  const storage = new MemoryStorage();

  await runQuery(storage, 'taxi-status', fetchData);

  expect(storage.items.size).toBe(0);
});

test('a mutation made offline fails immediately and does not wait for a reconnect', async () => {
  const queryClient = createQueryClient(createCacheStorage(new MemoryStorage()));
  const mutation = queryClient.getMutationCache().build(queryClient, { mutationFn: failRequest });
  onlineManager.setOnline(false);

  await expect(mutation.execute(undefined)).rejects.toThrow('Network request failed');
});
