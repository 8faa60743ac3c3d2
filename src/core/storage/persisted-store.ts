import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CacheStorage } from './cache-storage';
import type { KeyValueStorage } from './key-value-storage';

/** A zustand store of the rider's own data. Read it with `useStore` or `getState`. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Resolves when the stored state is loaded; rejects if the storage cannot be read. */
  readonly hydration: Promise<void>;
  /**
   * Merges `change` into the state at once, then writes the state.
   *
   * @returns Whether the write succeeded. It never rejects.
   */
  readonly saveState: (
    change: Partial<State> | ((state: State) => Partial<State>),
  ) => Promise<boolean>;
}

export interface StoreDependencies {
  readonly keyValueStorage: KeyValueStorage;
  /** The cache that is cleared to free space when a write fails. */
  readonly cacheStorage?: CacheStorage;
  readonly reportSaveError?: () => void;
}

interface StoreDefinition<State> {
  readonly name: string;
  readonly schema: z.ZodType<State>;
  readonly initialState: NoInfer<State>;
  /** Entry `n` converts the state of version `n + 1` to version `n + 2`. Append only. */
  readonly migrations?: readonly ((state: unknown) => unknown)[];
}

const storedValueSchema = z.object({ version: z.int().positive(), state: z.unknown() });

function parseStoredState<State>(
  text: string,
  { schema, migrations = [] }: StoreDefinition<State>,
): State {
  const { version, state } = storedValueSchema.parse(JSON.parse(text));
  return schema.parse(
    migrations.slice(version - 1).reduce((migrated, migrateState) => migrateState(migrated), state),
  );
}

/**
 * Stores `{ version, state }` as JSON under `store/<name>`. A value that fails validation is copied to
 * `store/<name>/invalid` before the store starts from `initialState`, so no write destroys it.
 */
export function createPersistedStore<State extends object>(
  { keyValueStorage, cacheStorage, reportSaveError }: StoreDependencies,
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const storageKey = `store/${definition.name}`;
  const version = (definition.migrations?.length ?? 0) + 1;
  const { setState, ...store } = createStore<State>(() => definition.initialState);

  async function loadState(): Promise<void> {
    const text = await keyValueStorage.getItem(storageKey);
    if (text === null) return;
    try {
      setState(parseStoredState(text, definition), true);
    } catch {
      await keyValueStorage.setItem(`${storageKey}/invalid`, text);
    }
  }

  const hydration = loadState();

  function writeValue(): Promise<void> {
    return keyValueStorage.setItem(
      storageKey,
      JSON.stringify({ version, state: store.getState() }),
    );
  }

  async function writeState(): Promise<boolean> {
    try {
      await hydration;
      await writeValue().catch(async () => {
        await cacheStorage?.clearCache();
        await writeValue();
      });
      return true;
    } catch {
      reportSaveError?.();
      return false;
    }
  }

  return {
    ...store,
    hydration,
    saveState: (change) => {
      setState(change);
      return writeState();
    },
  };
}
