import { type BikeStation, REALTIME_MAX_AGE_MS } from '@ochava/contract';
import type { QueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal';

import { BIKE_STATIONS_QUERY_KEY, readCachedAlerts } from '../api/city-queries';
import type { ServerClock } from '../api/server-clock';
import type { ApiError } from '../errors/api-error';
import type { CacheStorage } from '../storage/cache-storage';
import type { AnswerSteps, BundleEngine, DeviceState } from './bundle-engine';
import type { BundleFiles } from './bundle-files';
import {
  type BundleStore,
  openBundleFile,
  type SavedBundle,
  selectUsableBundle,
} from './bundle-store';
import { runSteps } from './run-steps';

const NO_BIKE_STATIONS: readonly BikeStation[] = [];

export type CreateAnswerSteps<Value> = (
  engine: BundleEngine,
  state: DeviceState,
) => AnswerSteps<Value>;

export interface BundleAnswer<Value> {
  readonly result: Value | ApiError;
  readonly bundle: SavedBundle;
}

/** Resolves to undefined if there is no bundle, it has no answer, or the request is cancelled. */
export type AnswerFromBundle = <Value>(
  createSteps: CreateAnswerSteps<Value>,
  isCancelled: () => boolean,
) => Promise<BundleAnswer<Value> | undefined>;

interface SourceDependencies {
  readonly bundleFiles: BundleFiles;
  readonly bundleStore: BundleStore;
  readonly cacheStorage: CacheStorage;
  readonly queryClient: QueryClient;
  readonly serverClock: ServerClock;
}

/** Opens the saved bundle on the first call, and again after an update has replaced it. */
export function createBundleSource(dependencies: SourceDependencies): AnswerFromBundle {
  const { bundleFiles, bundleStore, queryClient, serverClock } = dependencies;
  let alerts: DeviceState['alerts'] = [];
  let openedBundle: { sha256: string; engine: Promise<BundleEngine | undefined> } | undefined;

  /** Forgets a missing or damaged file, so that the updater downloads it again. */
  async function discardBundle({ sha256 }: SavedBundle): Promise<undefined> {
    openedBundle = undefined;
    if (bundleStore.getState().bundle?.sha256 !== sha256) return;
    await bundleStore.saveState({ bundle: null });
  }

  function openEngine(bundle: SavedBundle): Promise<BundleEngine | undefined> {
    if (openedBundle?.sha256 !== bundle.sha256) {
      const engine = openBundleFile(bundleFiles, bundle).catch(() => discardBundle(bundle));
      openedBundle = { sha256: bundle.sha256, engine };
    }
    return openedBundle.engine;
  }

  function getFreshBikeStations(): readonly BikeStation[] {
    const state = queryClient.getQueryState<BikeStation[]>(BIKE_STATIONS_QUERY_KEY);
    const isFresh = state && Date.now() - state.dataUpdatedAt <= REALTIME_MAX_AGE_MS;
    return (isFresh && state.data) || NO_BIKE_STATIONS;
  }

  async function readDeviceState(): Promise<DeviceState> {
    const cachedAlerts = await readCachedAlerts(dependencies);
    // A new array would make the planner rebuild its networks.
    if (!dequal(cachedAlerts, alerts)) alerts = cachedAlerts;
    return {
      nowMs: serverClock.getNow().getTime(),
      alerts,
      bikeStations: getFreshBikeStations(),
    };
  }

  return async (createSteps, isCancelled) => {
    await bundleStore.hydration;
    const bundle = selectUsableBundle(bundleStore.getState());
    const engine = bundle && !isCancelled() && (await openEngine(bundle));
    if (!engine) return undefined;

    const result = await runSteps(createSteps(engine, await readDeviceState()), isCancelled);
    return result === undefined ? undefined : { result, bundle };
  };
}
