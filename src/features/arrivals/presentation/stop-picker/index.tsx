import { type Place, type Point, type Stop, toCoordinate, toPoint } from '@ochava/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import type { StopDepartures } from '@/core/components/arrival-row/stop-departures';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { EmptyState } from '@/core/components/empty-state';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { SheetList } from '@/core/components/map-screen/sheet-list';
import { PinnedPlaces, usePinnedPlaces } from '@/core/components/place-picker/pinned-places';
import { PlaceRow } from '@/core/components/place-picker/place-row';
import { QueryContent } from '@/core/components/query-content';
import { SearchField } from '@/core/components/search-field';
import { SectionHeading } from '@/core/components/section-heading';
import { StopRow } from '@/core/components/stop-row';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { getStopHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';

import { findBatchEntry, getArrivalsBatchQuery } from '../../data/arrivals-queries';
import { useArrivalGrouping } from '../../data/use-arrival-grouping';
import { useNearbyStops } from '../../data/use-nearby-stops';
import { useResolvedFavorites } from '../../data/use-resolved-favorites';
import { FavoriteStops, NoFavoritesBanner } from './_favorite-stops';
import { StopCard } from './_stop-card';
import { usePlaceMatches } from './use-place-matches';
import { useStopMarkers } from './use-stop-markers';
import { useStopSearch } from './use-stop-search';

export function StopPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { center } = useCity();
  const { location } = useCurrentLocation();
  const stopsQuery = useApiQuery(getStopsQuery);
  const cityLines = useApiQuery(getLinesQuery).data;
  const favorites = useResolvedFavorites();
  const [query, setQuery] = useState('');
  const [mapCenter, setMapCenter] = useState<Point | null>(null);
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);

  const isSearching = query.trim() !== '';
  const { matchingStops, findOnlyMatch } = useStopSearch(
    stopsQuery.data,
    location ?? center,
    query,
  );
  const places = usePlaceMatches(query.trim(), location);
  // A query that matches no stop lists the stops near its best place.
  const searchedPlace = matchingStops.length === 0 ? places?.[0] : undefined;
  const centeredPlace = mapCenter ? null : selectedPlace;
  const areaPlace = isSearching ? searchedPlace : centeredPlace;
  const isListingMatches = isSearching && !searchedPlace;
  const nearbyStops = useNearbyStops(areaPlace ?? mapCenter ?? location);
  const listedStops: readonly Stop[] | undefined = isListingMatches ? matchingStops : nearbyStops;
  const markers = useStopMarkers(listedStops, cityLines);

  const isListingFavorites = !isSearching && !areaPlace;
  const favoriteStops = isListingFavorites ? favorites.flatMap(({ stop }) => stop ?? []) : [];
  const batchQuery = useApiQuery((transitApi) => ({
    ...getArrivalsBatchQuery(
      transitApi,
      isListingMatches ? [] : [...favoriteStops, ...(nearbyStops ?? [])],
    ),
    placeholderData: keepPreviousData,
  }));
  const groupStopArrivals = useArrivalGrouping();

  function getDepartures(stop: Stop): StopDepartures | undefined {
    const response = isListingMatches ? undefined : findBatchEntry(batchQuery.data, stop);
    return response && groupStopArrivals(response);
  }

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setSelectedPlace(place);
    setMapCenter(null);
    setQuery('');
  }

  function openStop(stop: Stop | undefined): void {
    if (stop) router.navigate(getStopHref(stop));
  }

  function selectPinnedPlace(place: Place): void {
    if (place.kind === 'stop') router.navigate(getStopHref({ id: place.id }));
    else selectPlace(place);
  }

  function submitQuery(): void {
    if (searchedPlace) selectPlace(searchedPlace);
    else openStop(findOnlyMatch());
  }

  function showRiderArea(): void {
    setMapCenter(null);
    setSelectedPlace(null);
  }

  function renderStop(stop: Stop): ReactElement {
    const departures = getDepartures(stop);
    return departures || areaPlace ? (
      <StopCard stop={stop} departures={departures} place={areaPlace} />
    ) : (
      <StopRow stop={stop} cityLines={cityLines} />
    );
  }

  const otherPlaces = places?.filter((place) => place !== searchedPlace) ?? [];
  const areaTitle = areaPlace
    ? t('arrivals.nearPlace', {
        name: [areaPlace.name, areaPlace.detail].filter(Boolean).join(', '),
      })
    : t(mapCenter ? 'arrivals.inThisArea' : 'arrivals.nearby');
  const hasPinnedMatch = usePinnedPlaces(query).length > 0 && isSearching;
  const emptyState = isListingMatches ? (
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
        scene: { markers },
        focus: {
          key: selectedPlace?.id ?? (location ? 'rider' : 'city'),
          coordinates: [toCoordinate(selectedPlace ?? location ?? center)],
          zoom: selectedPlace || location ? 15.2 : 13,
        },
        onFeaturePress: ({ id }) => openStop(listedStops?.find((stop) => stop.id === id)),
        onCameraIdle: (coordinate) => setMapCenter(toPoint(coordinate)),
      }}
      onLocate={showRiderArea}
      sheetKey="stops"
      sheetRatio={0.58}
      isScrollable={false}
      isExpanded={isSearching}
      header={
        <SheetHeader title={t('arrivals.title')}>
          <SearchField
            label={t('arrivals.searchLabel')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={submitQuery}
          />
        </SheetHeader>
      }
    >
      <SheetList
        resetKey={query}
        data={listedStops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderStop(item)}
        ListEmptyComponent={
          listedStops && places && stopsQuery.data && !hasPinnedMatch ? emptyState : undefined
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <>
            {isListingFavorites && stopsQuery.data && favorites.length === 0 && (
              <NoFavoritesBanner />
            )}
            {otherPlaces.length > 0 && <SectionHeading title={t('arrivals.nearOtherPlaces')} />}
            {otherPlaces.map((place) => (
              <PlaceRow key={place.id} place={place} onSelect={selectPlace} />
            ))}
          </>
        }
      >
        {stopsQuery.data && batchQuery.isEnabled ? (
          <ConnectionBanner query={batchQuery} />
        ) : (
          <QueryContent isCompact query={stopsQuery}>
            {() => null}
          </QueryContent>
        )}
        {isSearching && (
          <PinnedPlaces query={query} onSelect={({ place }) => selectPinnedPlace(place)} />
        )}
        {isListingFavorites && (
          <FavoriteStops favorites={favorites} getDepartures={getDepartures} />
        )}
        {isListingFavorites && <LocationNotice />}
        {!isListingMatches && nearbyStops && <SectionHeading title={areaTitle} />}
      </SheetList>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm },
});
