import { useQuery } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { getStopsQuery } from '@/core/api/city-queries';
import { useAppCore } from '@/core/app-core';
import {
  type PinnedPlace,
  PinnedPlacesContext,
} from '@/core/components/place-picker/pinned-places';
import { useFormatters } from '@/core/i18n/use-formatters';
import { listStopDetails } from '@/core/transit/stop-messages';
import { useFavoriteStops } from '@/features/arrivals/data/favorite-stop-store';
import { resolveFavoriteStop } from '@/features/arrivals/domain/favorite-stop';
import { formatPlaceTitle } from '@/features/saved-places/data/saved-place-messages';
import { useSavedPlaces } from '@/features/saved-places/data/saved-place-store';
import { SAVED_PLACE_STYLES } from '@/features/saved-places/data/saved-place-styles';

/** Provides the saved places and then the favorite stops to every place search. */
export function PinnedPlacesProvider({ children }: PropsWithChildren): ReactNode {
  const formatters = useFormatters();
  const { transitApi } = useAppCore();
  const savedPlaces = useSavedPlaces();
  const favorites = useFavoriteStops();
  const stops = useQuery({ ...getStopsQuery(transitApi), enabled: favorites.length > 0 }).data;

  const pinnedPlaces = useMemo(() => {
    const savedEntries = savedPlaces.map((savedPlace): PinnedPlace => {
      const { id, kind, name, lat, lon } = savedPlace;
      return {
        ...SAVED_PLACE_STYLES[kind],
        title: formatPlaceTitle(formatters.t, savedPlace),
        subtitle: name,
        place: { id, name, lat, lon, kind: 'address', category: null, detail: null },
      };
    });
    const favoriteEntries = favorites.flatMap((favorite): PinnedPlace[] => {
      const stop = stops && resolveFavoriteStop(favorite, stops);
      if (!stop) return [];
      const { id, name, lat, lon } = stop;
      const details = [name, ...listStopDetails(formatters, stop)];
      return [
        {
          icon: Star,
          tone: 'warning',
          title: favorite.label,
          subtitle: details.filter((detail) => detail !== favorite.label).join(' · '),
          place: { id, name, lat, lon, kind: 'stop', category: null, detail: null },
        },
      ];
    });
    return [...savedEntries, ...favoriteEntries];
  }, [formatters, savedPlaces, favorites, stops]);

  return <PinnedPlacesContext value={pinnedPlaces}>{children}</PinnedPlacesContext>;
}
