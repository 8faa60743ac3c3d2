import { type LineReference, lineReferenceSchema } from '@ochava/contract';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { type FavoriteStop, favoriteStopSchema } from '../domain/favorite-stop';

interface FavoriteState {
  readonly favorites: FavoriteStop[];
  readonly starredLines: LineReference[];
}

export interface FavoriteStopStore extends PersistedStore<FavoriteState> {
  readonly addFavorite: (favorite: FavoriteStop) => void;
  readonly renameFavorite: (id: string, label: string) => void;
  /** Exchanges the favorite with the one `offset` positions later, if there is one. */
  readonly moveFavorite: (id: string, offset: number) => void;
  readonly removeFavorite: (id: string) => void;
}

export function createFavoriteStopStore(dependencies: StoreDependencies): FavoriteStopStore {
  const store = createPersistedStore(dependencies, {
    name: 'favorite-stops',
    schema: z.object({
      favorites: z.array(favoriteStopSchema),
      starredLines: z.array(lineReferenceSchema).default([]),
    }),
    initialState: { favorites: [], starredLines: [] },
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
    moveFavorite: (id, offset) =>
      saveFavorites((favorites) => {
        const index = favorites.findIndex((favorite) => favorite.id === id);
        const [moved, neighbor] = [favorites[index], favorites[index + offset]];
        if (!moved || !neighbor) return favorites;
        return Object.assign([...favorites], { [index]: neighbor, [index + offset]: moved });
      }),
    removeFavorite: (id) =>
      saveFavorites((favorites) => favorites.filter((favorite) => favorite.id !== id)),
  };
}

export const [FavoriteStopStoreContext, useFavoriteStopStore] =
  createRequiredContext<FavoriteStopStore>('FavoriteStopStoreContext');

export function useFavoriteStops(): readonly FavoriteStop[] {
  return useStore(useFavoriteStopStore(), (state) => state.favorites);
}
