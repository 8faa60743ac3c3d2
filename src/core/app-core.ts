import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { followCityTimeZone } from './api/city-queries';
import { createQueryClient } from './api/query-client';
import { addClockSynchronization, createServerClock, type ServerClock } from './api/server-clock';
import type { AppServices } from './app-services';
import { createLocationStore, type LocationStore } from './device/location-store';
import { createI18n } from './i18n/create-i18n';
import { applyLanguageSetting, getDeviceSpanishRegion } from './i18n/device-language';
import { createBundleSource } from './offline/bundle-source';
import { type BundleStore, createBundleStore } from './offline/bundle-store';
import { type BundleUpdater, createBundleUpdater } from './offline/bundle-updater';
import { addOfflineFallback } from './offline/offline-fallback';
import { createOverlayStore, type OverlayActions, type OverlayStore } from './overlay-store';
import { createPressStore, type PressStore } from './press-store';
import { createRequiredContext } from './required-context';
import { createSettingsStore, type SettingsStore } from './settings/settings-store';
import { createTripOptionsStore, type TripOptionsStore } from './settings/trip-options-store';
import { type CacheStorage, createCacheStorage } from './storage/cache-storage';

/** The services and shared objects that every feature uses, with or without a React tree. */
export interface AppCore extends AppServices, OverlayActions {
  readonly cacheStorage: CacheStorage;
  readonly queryClient: QueryClient;
  readonly serverClock: ServerClock;
  readonly bundleStore: BundleStore;
  readonly bundleUpdater: BundleUpdater;
  readonly i18n: I18n;
  readonly settingsStore: SettingsStore;
  readonly tripOptionsStore: TripOptionsStore;
  readonly locationStore: LocationStore;
  readonly overlayStore: OverlayStore;
  readonly pressStore: PressStore;
  readonly reportSaveError: () => void;
}

function followLanguageSetting(i18n: I18n, settingsStore: SettingsStore): void {
  const applyLanguage = (): void => applyLanguageSetting(i18n, settingsStore.getState().language);
  applyLanguage();
  settingsStore.subscribe(applyLanguage);
}

export function createAppCore(services: AppServices): AppCore {
  const { keyValueStorage } = services;
  const cacheStorage = createCacheStorage(keyValueStorage);
  const serverClock = createServerClock(keyValueStorage);
  const i18n = createI18n('en', getDeviceSpanishRegion());
  const overlayStore = createOverlayStore();
  const { showToast, requestConfirmation } = overlayStore.getState();
  const reportSaveError = (): void =>
    showToast({ kind: 'error', message: i18n.t('errors.saveFailed') });
  const settingsStore = createSettingsStore({ keyValueStorage, cacheStorage, reportSaveError });
  followLanguageSetting(i18n, settingsStore);

  const queryClient = createQueryClient(cacheStorage);
  followCityTimeZone(queryClient);
  const bundleStore = createBundleStore({ keyValueStorage, cacheStorage });
  const dependencies = { ...services, cacheStorage, queryClient, serverClock, bundleStore };
  // The fallback is the outer wrapper, so that a local answer never sets the clock.
  const serverApi = addClockSynchronization(services.transitApi, serverClock);

  return {
    ...dependencies,
    transitApi: addOfflineFallback(serverApi, createBundleSource(dependencies), queryClient),
    bundleUpdater: createBundleUpdater(dependencies),
    i18n,
    settingsStore,
    tripOptionsStore: createTripOptionsStore({ keyValueStorage, cacheStorage, reportSaveError }),
    locationStore: createLocationStore(services.locationService),
    overlayStore,
    pressStore: createPressStore(),
    showToast,
    requestConfirmation,
    reportSaveError,
  };
}

export const [AppCoreContext, useAppCore] = createRequiredContext<AppCore>('AppCoreContext');
