import { z } from 'zod';

import { MemoryStorage } from '../../../test/fakes/memory-storage';
import { createCacheStorage, MAX_ROW_LENGTH } from './cache-storage';
import { createPersistedStore } from './persisted-store';

describe('createCacheStorage', () => {
  test('stores a 3 MB value in rows of at most 1 MB and reads it back', async () => {
    const storage = new MemoryStorage();
    const value = '€'.repeat(1_000_000);

    await createCacheStorage(storage).setItem('lines', value);

    expect(
      Math.max(...[...storage.items.values()].map((row) => Buffer.byteLength(row))),
    ).toBeLessThanOrEqual(1_000_000);
    expect(await createCacheStorage(storage).getItem('lines')).toBe(value);
  });

  test('does not split a surrogate pair across rows', async () => {
    const storage = new MemoryStorage();

    await createCacheStorage(storage).setItem('news', `${'a'.repeat(MAX_ROW_LENGTH - 1)}🚌`);

    expect(storage.items.get('cache/news#1')).toBe('🚌');
  });

  test('removes the rows that a shorter value no longer needs', async () => {
    const storage = new MemoryStorage();
    const cache = createCacheStorage(storage);
    await cache.setItem('lines', 'a'.repeat(MAX_ROW_LENGTH * 3));

    await cache.setItem('lines', 'short');

    expect([...storage.items.keys()].sort()).toEqual(['cache/lines', 'cache/lines#0']);
  });

  test('treats a value with a missing row as absent', async () => {
    const storage = new MemoryStorage();
    const cache = createCacheStorage(storage);
    await cache.setItem('lines', 'a'.repeat(MAX_ROW_LENGTH * 2));

    storage.items.delete('cache/lines#1');

    expect(await cache.getItem('lines')).toBeNull();
  });

  test('a write that fails halfway leaves no rows', async () => {
    const storage = new MemoryStorage();
    storage.capacity = MAX_ROW_LENGTH;

    await expect(
      createCacheStorage(storage).setItem('lines', 'a'.repeat(MAX_ROW_LENGTH * 2)),
    ).rejects.toThrow();

    expect(storage.items.size).toBe(0);
  });

  test("clearing the cache keeps the rider's stores", async () => {
    const storage = new MemoryStorage();
    const cache = createCacheStorage(storage);
    await cache.setItem('stops', '[]');
    await storage.setItem('store/cards', '{}');

    await cache.clearCache();

    expect([...storage.items.keys()]).toEqual(['store/cards']);
  });
});

describe('createPersistedStore', () => {
  const definition = {
    name: 'notes',
    schema: z.object({ notes: z.array(z.string()) }),
    initialState: { notes: [] },
  };

  async function openStore(
    keyValueStorage: MemoryStorage,
    { reportSaveError = () => {}, migrations = [] } = {},
  ) {
    const store = createPersistedStore(
      { keyValueStorage, reportSaveError },
      { ...definition, migrations },
    );
    await store.hydration;
    return store;
  }

  test('stores the state with its version', async () => {
    const storage = new MemoryStorage();

    await (await openStore(storage)).saveState({ notes: ['a'] });

    expect(storage.items.get('store/notes')).toBe('{"version":1,"state":{"notes":["a"]}}');
  });

  test('migrates the state of an earlier version', async () => {
    const storage = new MemoryStorage();
    storage.items.set('store/notes', '{"version":1,"state":{"note":"a"}}');

    const store = await openStore(storage, { migrations: [({ note }) => ({ notes: [note] })] });

    expect(store.getState()).toEqual({ notes: ['a'] });
  });

  test('keeps a copy of a stored value that it cannot parse', async () => {
    const storage = new MemoryStorage();
    storage.items.set('store/notes', '{"version":1,"sta');

    await (await openStore(storage)).saveState({ notes: ['a'] });

    expect(storage.items.get('store/notes/invalid')).toBe('{"version":1,"sta');
  });

  test('a cache that fills the storage does not block a save', async () => {
    const keyValueStorage = new MemoryStorage();
    keyValueStorage.capacity = 100;
    const cacheStorage = createCacheStorage(keyValueStorage);
    await cacheStorage.setItem('lines', 'a'.repeat(99));
    const store = createPersistedStore({ keyValueStorage, cacheStorage }, definition);

    expect(await store.saveState({ notes: ['a'] })).toBe(true);
  });

  test('reports a failed write', async () => {
    const storage = new MemoryStorage();
    const reportSaveError = jest.fn();
    storage.failingKeyPattern = /store/;

    const isSaved = await (
      await openStore(storage, { reportSaveError })
    ).saveState({ notes: ['a'] });

    expect(isSaved).toBe(false);
    expect(reportSaveError).toHaveBeenCalledTimes(1);
  });
});
