import { type Point, type Stop, toCoordinate, toPoint } from '@ochava/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCity } from '@/core/api/city-context';
import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { SheetList } from '@/core/components/map-screen/sheet-list';
import { QueryContent } from '@/core/components/query-content';
import { SearchField } from '@/core/components/search-field';
import { SectionHeading } from '@/core/components/section-heading';
import { StopRow } from '@/core/components/stop-row';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';

import { useNearbyStops } from '../../data/use-nearby-stops';
import { FavoriteStops } from './_favorite-stops';
import { useStopSearch } from './use-stop-search';

export function StopPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { center } = useCity();
  const { location } = useCurrentLocation();
  const stopsQuery = useApiQuery(getStopsQuery);
  const cityLines = useApiQuery(getLinesQuery).data;
  const [query, setQuery] = useState('');
  const [mapCenter, setMapCenter] = useState<Point | null>(null);
  const listRef = useRef<FlashListRef<Stop>>(null);

  const isSearching = query.trim() !== '';
  const matchingStops = useStopSearch(stopsQuery.data, location ?? center, query);
  const nearbyStops = useNearbyStops(mapCenter ?? location);
  const listedStops: readonly Stop[] | undefined = isSearching ? matchingStops : nearbyStops;
  const points = useMemo(
    () =>
      listedStops?.map((stop) => ({
        id: stop.id,
        coordinate: toCoordinate(stop),
        color: colors.primary,
        radius: 7,
      })),
    [listedStops, colors],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  function openStop(stop: Stop | undefined): void {
    if (stop) router.navigate(getStopHref(stop));
  }

  const emptyState = isSearching ? (
    <EmptyState
      isCompact
      icon={Search}
      title={t('arrivals.noMatchTitle')}
      message={t('arrivals.noMatchMessage')}
    />
  ) : (
    <EmptyState
      isCompact
      icon={Signpost}
      title={t('arrivals.noNearbyTitle')}
      message={t('arrivals.noNearbyMessage')}
    />
  );

  return (
    <MapScreen
      map={{
        scene: { points },
        focus: {
          key: location ? 'rider' : 'city',
          coordinates: [toCoordinate(location ?? center)],
          zoom: location ? 14.8 : 13,
        },
        onFeaturePress: ({ id }) => openStop(listedStops?.find((stop) => stop.id === id)),
        onCameraIdle: (coordinate) => setMapCenter(toPoint(coordinate)),
      }}
      onLocate={() => setMapCenter(null)}
      sheetKey="stops"
      sheetRatio={0.58}
      isScrollable={false}
      isExpanded={isSearching}
      header={
        <SheetHeader title={t('arrivals.title')}>
          <SearchField
            label={t('arrivals.searchLabel')}
            value={query}
            onChangeText={changeQuery}
            onSubmitEditing={() =>
              openStop(matchingStops.find(({ code }) => code === query.trim()))
            }
          />
        </SheetHeader>
      }
    >
      <SheetList
        ref={listRef}
        data={listedStops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StopRow stop={item} cityLines={cityLines} />}
        ListEmptyComponent={listedStops && stopsQuery.data ? emptyState : null}
      >
        <QueryContent isCompact query={stopsQuery}>
          {(stops) => !isSearching && <FavoriteStops stops={stops} />}
        </QueryContent>
        {!isSearching && <LocationNotice />}
        {!isSearching && nearbyStops && (
          <SectionHeading title={t(mapCenter ? 'arrivals.inThisArea' : 'arrivals.nearby')} />
        )}
      </SheetList>
    </MapScreen>
  );
}
