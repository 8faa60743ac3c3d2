import type { FavoriteStopStore } from '@/features/arrivals/data/favorite-stop-store';
import type { CardStore } from '@/features/cards/data/card-store';
import type { TripRuntime } from '@/features/guidance/data/trip-runtime';
import type { PlanningStore } from '@/features/planning/data/planning-store';
import type { SpeechDependencies } from '@/features/settings/data/speak-text';
import type { TaxiStore } from '@/features/taxi/data/taxi-store';

import type { VoiceStore } from './voice-store';

export interface VoiceDependencies extends SpeechDependencies {
  readonly trips: TripRuntime;
  readonly cardStore: CardStore;
  readonly favoriteStopStore: FavoriteStopStore;
  readonly planningStore: PlanningStore;
  readonly taxiStore: TaxiStore;
  readonly voiceStore: VoiceStore;
}
