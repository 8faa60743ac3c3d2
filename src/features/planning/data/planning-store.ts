import { type Itinerary, type Place, placeSchema } from '@ochava/contract';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';
import type { TripRequest } from '@/core/transit/trip-request';

const MAX_RECENT_PLACE_COUNT = 8;

export interface ItinerarySelection {
  readonly trip: TripRequest;
  readonly itinerary: Itinerary;
}

export interface PlanningStore extends PersistedStore<{ readonly recentPlaces: Place[] }> {
  readonly addRecentPlace: (place: Place) => void;
  readonly clearRecentPlaces: () => void;
  /** Holds the itinerary that `/plan/itinerary` displays. It is not persisted. */
  readonly selectionStore: StoreApi<ItinerarySelection | null>;
}

export function createPlanningStore(dependencies: StoreDependencies): PlanningStore {
  const store = createPersistedStore(dependencies, {
    name: 'planning',
    schema: z.object({ recentPlaces: z.array(placeSchema) }),
    initialState: { recentPlaces: [] },
  });

  return {
    ...store,
    addRecentPlace: (place) => {
      const otherPlaces = store.getState().recentPlaces.filter(({ id }) => id !== place.id);
      void store.saveState({
        recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT),
      });
    },
    clearRecentPlaces: () => void store.saveState({ recentPlaces: [] }),
    selectionStore: createStore<ItinerarySelection | null>(() => null),
  };
}

export const [PlanningStoreContext, usePlanningStore] =
  createRequiredContext<PlanningStore>('PlanningStoreContext');
