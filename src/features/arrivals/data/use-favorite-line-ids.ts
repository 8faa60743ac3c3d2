import { useMemo } from 'react';

import { getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';

import { getFavoriteLineIds } from '../domain/favorite-stop';
import { useFavoriteStops } from './favorite-stop-store';

/** The lines that serve a favorite stop. Empty until the stops have loaded. */
export function useFavoriteLineIds(): ReadonlySet<string> {
  const favorites = useFavoriteStops();
  const stops = useApiQuery(getStopsQuery).data;
  return useMemo(() => getFavoriteLineIds(favorites, stops ?? []), [favorites, stops]);
}
