import { z } from 'zod';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { type SavedPlace, savedPlaceSchema, upsertPlace } from '../domain/saved-place';

/** Each write resolves to whether it succeeded. */
export interface SavedPlaceStore extends PersistedStore<{ readonly places: SavedPlace[] }> {
  /** Adds or updates `place`. It replaces another place with the same title. */
  readonly savePlace: (place: SavedPlace) => Promise<boolean>;
  readonly deletePlace: (id: string) => Promise<boolean>;
}

export function createSavedPlaceStore(dependencies: StoreDependencies): SavedPlaceStore {
  const store = createPersistedStore(dependencies, {
    name: 'saved-places',
    schema: z.object({ places: z.array(savedPlaceSchema) }),
    initialState: { places: [] },
  });

  return {
    ...store,
    savePlace: (place) => store.saveState(({ places }) => ({ places: upsertPlace(places, place) })),
    deletePlace: (id) =>
      store.saveState(({ places }) => ({ places: places.filter((place) => place.id !== id) })),
  };
}

export const [SavedPlaceStoreContext, useSavedPlaceStore] =
  createRequiredContext<SavedPlaceStore>('SavedPlaceStoreContext');

export function useSavedPlaces(): readonly SavedPlace[] {
  return useStore(useSavedPlaceStore(), (state) => state.places);
}
