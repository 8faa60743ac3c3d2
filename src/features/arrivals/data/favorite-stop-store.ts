import { z } from 'zod';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { type FavoriteStop, favoriteStopSchema } from '../domain/favorite-stop';

export interface FavoriteStopStore extends PersistedStore<{ readonly favorites: FavoriteStop[] }> {
  readonly addFavorite: (favorite: FavoriteStop) => void;
  readonly renameFavorite: (id: string, label: string) => void;
  readonly removeFavorite: (id: string) => void;
}

export function createFavoriteStopStore(dependencies: StoreDependencies): FavoriteStopStore {
  const store = createPersistedStore(dependencies, {
    name: 'favorite-stops',
    schema: z.object({ favorites: z.array(favoriteStopSchema) }),
    initialState: { favorites: [] },
  });

  function saveFavorites(updateFavorites: (favorites: FavoriteStop[]) => FavoriteStop[]): void {
    void store.saveState(({ favorites }) => ({ favorites: updateFavorites(favorites) }));
  }

  return {
    ...store,
    addFavorite: (favorite) => saveFavorites((favorites) => [...favorites, favorite]),
    renameFavorite: (id, label) =>
      saveFavorites((favorites) =>
        favorites.map((favorite) => (favorite.id === id ? { ...favorite, label } : favorite)),
      ),
    removeFavorite: (id) =>
      saveFavorites((favorites) => favorites.filter((favorite) => favorite.id !== id)),
  };
}

export const [FavoriteStopStoreContext, useFavoriteStopStore] =
  createRequiredContext<FavoriteStopStore>('FavoriteStopStoreContext');

export function useFavoriteStops(): readonly FavoriteStop[] {
  return useStore(useFavoriteStopStore(), (state) => state.favorites);
}
