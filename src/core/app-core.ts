import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createQueryClient } from './api/query-client';
import { addClockSynchronization, createServerClock, type ServerClock } from './api/server-clock';
import type { AppServices } from './app-services';
import { createLocationStore, type LocationStore } from './device/location-store';
import { createI18n } from './i18n/create-i18n';
import { createOverlayStore, type OverlayActions, type OverlayStore } from './overlay-store';
import { createRequiredContext } from './required-context';
import { type CacheStorage, createCacheStorage } from './storage/cache-storage';

/** The services and the objects built on them that every feature shares. It needs no React tree. */
export interface AppCore extends AppServices, OverlayActions {
  readonly cacheStorage: CacheStorage;
  readonly queryClient: QueryClient;
  readonly serverClock: ServerClock;
  readonly i18n: I18n;
  readonly locationStore: LocationStore;
  readonly overlayStore: OverlayStore;
  readonly reportSaveError: () => void;
}

export function createAppCore(services: AppServices): AppCore {
  const cacheStorage = createCacheStorage(services.keyValueStorage);
  const serverClock = createServerClock(services.keyValueStorage);
  const i18n = createI18n();
  const overlayStore = createOverlayStore();
  const { showToast, requestConfirmation } = overlayStore.getState();

  return {
    ...services,
    transitApi: addClockSynchronization(services.transitApi, serverClock),
    cacheStorage,
    queryClient: createQueryClient(cacheStorage),
    serverClock,
    i18n,
    locationStore: createLocationStore(services.locationService),
    overlayStore,
    showToast,
    requestConfirmation,
    reportSaveError: () => showToast({ kind: 'error', message: i18n.t('errors.saveFailed') }),
  };
}

export const [AppCoreContext, useAppCore] = createRequiredContext<AppCore>('AppCoreContext');
