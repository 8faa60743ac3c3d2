import type { Stop } from '@ochava/contract';
import { useEffect, useMemo } from 'react';

import { getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';

import {
  type FavoriteStop,
  resolveFavoriteStop,
  updateFavoriteStop,
} from '../domain/favorite-stop';
import { useFavoriteStops, useFavoriteStopStore } from './favorite-stop-store';

export interface ResolvedFavorite {
  readonly favorite: FavoriteStop;
  /** Undefined if the timetable no longer has the stop. */
  readonly stop: Stop | undefined;
}

/**
 * Returns the favorites in the rider's order, or none until the stops have loaded. It stores each
 * stop's current fields, by which the next timetable is resolved.
 */
export function useResolvedFavorites(): readonly ResolvedFavorite[] {
  const store = useFavoriteStopStore();
  const favorites = useFavoriteStops();
  const stops = useApiQuery(getStopsQuery).data;
  const resolvedFavorites = useMemo(
    () =>
      stops
        ? favorites.map((favorite) => ({ favorite, stop: resolveFavoriteStop(favorite, stops) }))
        : [],
    [favorites, stops],
  );

  useEffect(() => {
    const updated = resolvedFavorites.map(({ favorite, stop }) =>
      stop ? updateFavoriteStop(favorite, stop) : favorite,
    );
    const isCurrent = store.getState().favorites === favorites;
    if (isCurrent && updated.some((favorite, index) => favorite !== favorites[index])) {
      void store.saveState({ favorites: updated });
    }
  }, [store, favorites, resolvedFavorites]);

  return resolvedFavorites;
}
