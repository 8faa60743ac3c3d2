import { useMemo } from 'react';

import { useResolvedFavorites } from './use-resolved-favorites';
import { useStarredLines } from './use-starred-lines';

/** The starred lines and those that serve a favorite stop. Empty until they have loaded. */
export function useFavoriteLineIds(): ReadonlySet<string> {
  const favorites = useResolvedFavorites();
  const { starredLines } = useStarredLines();
  return useMemo(
    () =>
      new Set([
        ...starredLines.map(({ id }) => id),
        ...favorites.flatMap(({ stop }) => stop?.lineIds ?? []),
      ]),
    [favorites, starredLines],
  );
}
