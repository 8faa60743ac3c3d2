import { z } from 'zod';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

const bikeStateSchema = z.object({
  favoriteStationIds: z.array(z.string()).readonly(),
  isPathLayerVisible: z.boolean(),
});

export type BikeStore = PersistedStore<z.infer<typeof bikeStateSchema>>;

export function createBikeStore(dependencies: StoreDependencies): BikeStore {
  return createPersistedStore(dependencies, {
    name: 'bikes',
    schema: bikeStateSchema,
    initialState: { favoriteStationIds: [], isPathLayerVisible: true },
  });
}

export function toggleFavoriteStation(store: BikeStore, stationId: string): Promise<boolean> {
  return store.saveState(({ favoriteStationIds }) => ({
    favoriteStationIds: favoriteStationIds.includes(stationId)
      ? favoriteStationIds.filter((id) => id !== stationId)
      : [...favoriteStationIds, stationId],
  }));
}

export const [BikeStoreContext, useBikeStore] =
  createRequiredContext<BikeStore>('BikeStoreContext');
