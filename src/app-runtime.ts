import { type AppCore, createAppCore } from './core/app-core';
import type { AppServices } from './core/app-services';
import {
  createFavoriteStopStore,
  type FavoriteStopStore,
} from './features/arrivals/data/favorite-stop-store';
import { type BikeStore, createBikeStore } from './features/bikes/data/bike-store';
import { type CardStore, createCardStore } from './features/cards/data/card-store';
import { addFareType } from './features/cards/data/trip-fares';
import { createParkingStore, type ParkingStore } from './features/parking/data/parking-store';
import { createPlanningStore, type PlanningStore } from './features/planning/data/planning-store';
import {
  createSavedPlaceStore,
  type SavedPlaceStore,
} from './features/saved-places/data/saved-place-store';
import { createTaxiStore, type TaxiStore } from './features/taxi/data/taxi-store';
import { createTripRuntime, type TripRuntime } from './features/trip-monitor/data/trip-runtime';
import { createVoiceRuntime, type VoiceRuntime } from './features/voice/data/voice-runtime';
import { createVoiceStore, type VoiceStore } from './features/voice/data/voice-store';

interface AppStores {
  readonly voiceStore: VoiceStore;
  readonly taxiStore: TaxiStore;
  readonly parkingStore: ParkingStore;
  readonly bikeStore: BikeStore;
  readonly planningStore: PlanningStore;
  readonly favoriteStopStore: FavoriteStopStore;
  readonly cardStore: CardStore;
  readonly savedPlaceStore: SavedPlaceStore;
}

/** The dependency graph of the app. The screens and the background task share one instance. */
export interface AppRuntime {
  readonly core: AppCore;
  readonly stores: AppStores;
  readonly trips: TripRuntime;
  readonly voice: VoiceRuntime;
  /** Resolves when every store has loaded. An unreadable store stays empty and rejects writes. */
  readonly hydration: Promise<unknown>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const baseCore = createAppCore(services);
  const cardStore = createCardStore(baseCore);
  const core = { ...baseCore, transitApi: addFareType(baseCore, cardStore) };
  const stores = {
    voiceStore: createVoiceStore(core),
    taxiStore: createTaxiStore(core),
    parkingStore: createParkingStore(core),
    bikeStore: createBikeStore(core),
    planningStore: createPlanningStore(core),
    favoriteStopStore: createFavoriteStopStore(core),
    cardStore,
    savedPlaceStore: createSavedPlaceStore(core),
  };
  const trips = createTripRuntime(core);
  const voice = createVoiceRuntime({ core, trips, ...stores });

  const hydration = Promise.allSettled(
    [
      core.serverClock,
      core.bundleStore,
      core.settingsStore,
      core.tripOptionsStore,
      trips,
      ...Object.values(stores),
    ].map((store) => store.hydration),
  );
  return { core, stores, trips, voice, hydration };
}
