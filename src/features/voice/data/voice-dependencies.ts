import type { AppCore } from '@/core/app-core';
import type { FavoriteStopStore } from '@/features/arrivals/data/favorite-stop-store';
import type { CardStore } from '@/features/cards/data/card-store';
import type { ParkingStore } from '@/features/parking/data/parking-store';
import type { PlanningStore } from '@/features/planning/data/planning-store';
import type { SavedPlaceStore } from '@/features/saved-places/data/saved-place-store';
import type { TaxiStore } from '@/features/taxi/data/taxi-store';
import type { TripRuntime } from '@/features/trip-monitor/data/trip-runtime';

import type { VoiceStore } from './voice-store';

export interface VoiceDependencies {
  readonly core: AppCore;
  readonly trips: TripRuntime;
  readonly cardStore: CardStore;
  readonly favoriteStopStore: FavoriteStopStore;
  readonly parkingStore: ParkingStore;
  readonly planningStore: PlanningStore;
  readonly savedPlaceStore: SavedPlaceStore;
  readonly taxiStore: TaxiStore;
  readonly voiceStore: VoiceStore;
}
