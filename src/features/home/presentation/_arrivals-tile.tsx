import type { Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { ListRow } from '@/core/components/list-row';
import { LocationNotice } from '@/core/components/location-notice';
import { Panel } from '@/core/components/panel';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { SPACING } from '@/core/theme/tokens';
import { useFavoriteStops } from '@/features/arrivals/data/favorite-stop-store';
import { useNearbyStops } from '@/features/arrivals/data/use-nearby-stops';
import { type FavoriteStop, resolveFavoriteStop } from '@/features/arrivals/domain/favorite-stop';

import { NextArrivals } from './_next-arrivals';

/**
 * Returns the first favorite whose stop is still in the timetable, together with the favorite's
 * label.
 */
function findFirstFavoriteStop(
  favorites: readonly FavoriteStop[],
  stops: readonly Stop[],
): Stop | undefined {
  for (const favorite of favorites) {
    const stop = resolveFavoriteStop(favorite, stops);
    if (stop) return { ...stop, name: favorite.label };
  }
  return undefined;
}

export function ArrivalsTile(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { location, permission } = useCurrentLocation();
  const favorites = useFavoriteStops();
  const stops = useApiQuery(getStopsQuery).data;
  const favoriteStop = useMemo(
    () => findFirstFavoriteStop(favorites, stops ?? []),
    [favorites, stops],
  );
  const nearbyStops = useNearbyStops(favoriteStop || !stops ? null : location);
  const stop = favoriteStop ?? nearbyStops?.[0];

  return (
    <Panel style={styles.tile}>
      <ListRow
        icon={BusFront}
        title={t('arrivals.title')}
        subtitle={
          stop
            ? `${stop.name} · ${t('transit.stopCode', { code: stop.code })}`
            : t('home.arrivalsPrompt')
        }
        hint={t('home.arrivalsHint')}
        onPress={() => router.navigate('/arrivals')}
      />
      {(stop || permission === 'undetermined') && (
        <View style={styles.content}>
          {stop ? <NextArrivals stop={stop} /> : <LocationNotice />}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: 0 },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
