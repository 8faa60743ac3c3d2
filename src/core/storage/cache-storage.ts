import type { KeyValueStorage } from './key-value-storage';

const KEY_PREFIX = 'cache/';

/**
 * A UTF-16 code unit takes at most 3 bytes in UTF-8, so a row stays under 1 MB. Android cannot read
 * a row over about 2 MB.
 */
export const MAX_ROW_LENGTH = 330_000;

/**
 * Storage for server data, which can always be fetched again. A value of any size is split into
 * rows.
 */
export interface CacheStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
  readonly getEntries: (keyPrefix: string) => Promise<[key: string, value: string][]>;
  readonly clearCache: () => Promise<void>;
}

function splitIntoRows(value: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < value.length;) {
    const splitsSurrogatePair = (value.codePointAt(start + MAX_ROW_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_ROW_LENGTH - (splitsSurrogatePair ? 1 : 0);
    rows.push(value.slice(start, end));
    start = end;
  }
  return rows;
}

/** `cache/<key>` holds the row count of a value, and `cache/<key>#<index>` each row. */
export function createCacheStorage(storage: KeyValueStorage): CacheStorage {
  const getRowKey = (key: string, rowIndex: number): string => `${KEY_PREFIX}${key}#${rowIndex}`;

  async function getRowKeys(key: string): Promise<string[]> {
    const rowCount = Number(await storage.getItem(KEY_PREFIX + key));
    return Array.from({ length: rowCount }, (_, rowIndex) => getRowKey(key, rowIndex));
  }

  async function getStorageKeys(keyPrefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + keyPrefix));
  }

  async function getItem(key: string): Promise<string | null> {
    const rows = await Promise.all(
      (await getRowKeys(key)).map((rowKey) => storage.getItem(rowKey)),
    );
    return rows.length === 0 || rows.includes(null) ? null : rows.join('');
  }

  return {
    getItem,
    setItem: async (key, value) => {
      const previousRowKeys = await getRowKeys(key);
      const rows = splitIntoRows(value).map((row, rowIndex): [string, string] => [
        getRowKey(key, rowIndex),
        row,
      ]);
      try {
        await storage.multiSet([...rows, [KEY_PREFIX + key, String(rows.length)]]);
      } catch (error) {
        // Where `multiSet` is not a transaction, a failed call leaves rows that must be removed.
        await storage.multiRemove([
          KEY_PREFIX + key,
          ...previousRowKeys,
          ...rows.map(([rowKey]) => rowKey),
        ]);
        throw error;
      }
      if (previousRowKeys.length > rows.length)
        await storage.multiRemove(previousRowKeys.slice(rows.length));
    },
    removeItem: async (key) => storage.multiRemove([KEY_PREFIX + key, ...(await getRowKeys(key))]),
    getEntries: async (keyPrefix) => {
      const keys = (await getStorageKeys(keyPrefix))
        .filter((key) => !/#\d+$/.test(key))
        .map((key) => key.slice(KEY_PREFIX.length));
      return Promise.all(
        keys.map(async (key): Promise<[string, string]> => [key, (await getItem(key)) ?? '']),
      );
    },
    clearCache: async () => {
      const keys = await getStorageKeys('');
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
