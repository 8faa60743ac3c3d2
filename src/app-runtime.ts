import { type AppCore, createAppCore } from './core/app-core';
import type { AppServices } from './core/app-services';
import { getDeviceLanguage } from './core/i18n/device-language';
import {
  createFavoriteStopStore,
  type FavoriteStopStore,
} from './features/arrivals/data/favorite-stop-store';
import { type BikeStore, createBikeStore } from './features/bikes/data/bike-store';
import { type CardStore, createCardStore } from './features/cards/data/card-store';
import { createTripRuntime, type TripRuntime } from './features/guidance/data/trip-runtime';
import { createPlanningStore, type PlanningStore } from './features/planning/data/planning-store';
import { createSettingsStore, type SettingsStore } from './features/settings/data/settings-store';
import { createTaxiStore, type TaxiStore } from './features/taxi/data/taxi-store';
import { createVoiceRuntime, type VoiceRuntime } from './features/voice/data/voice-runtime';
import { createVoiceStore, type VoiceStore } from './features/voice/data/voice-store';

interface AppStores {
  readonly voiceStore: VoiceStore;
  readonly taxiStore: TaxiStore;
  readonly bikeStore: BikeStore;
  readonly planningStore: PlanningStore;
  readonly favoriteStopStore: FavoriteStopStore;
  readonly cardStore: CardStore;
  readonly settingsStore: SettingsStore;
}

/** The dependency graph of the app. The screens and the background task share one instance. */
export interface AppRuntime {
  readonly core: AppCore;
  readonly stores: AppStores;
  readonly trips: TripRuntime;
  readonly voice: VoiceRuntime;
  /** Resolves when every store has loaded. One that cannot be read stays empty and refuses writes. */
  readonly hydration: Promise<unknown>;
}

function followLanguageSetting({ i18n }: AppCore, settingsStore: SettingsStore): void {
  function applyLanguage(): void {
    const setting = settingsStore.getState().language;
    const language = setting === 'system' ? getDeviceLanguage() : setting;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  applyLanguage();
  settingsStore.subscribe(applyLanguage);
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const core = createAppCore(services);
  const stores = {
    voiceStore: createVoiceStore(core),
    taxiStore: createTaxiStore(core),
    bikeStore: createBikeStore(core),
    planningStore: createPlanningStore(core),
    favoriteStopStore: createFavoriteStopStore(core),
    cardStore: createCardStore(core),
    settingsStore: createSettingsStore(core),
  };
  followLanguageSetting(core, stores.settingsStore);
  const trips = createTripRuntime({ core, settingsStore: stores.settingsStore });
  const voice = createVoiceRuntime({ core, trips, ...stores });

  const hydration = Promise.allSettled(
    [core.serverClock, trips, ...Object.values(stores)].map((store) => store.hydration),
  );
  return { core, stores, trips, voice, hydration };
}
