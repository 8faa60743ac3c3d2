import { type BikeStation, calculateDistanceMeters } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { SPACING } from '@/core/theme/tokens';

import { describeProximity } from '../data/bike-messages';
import { toggleFavoriteStation, useBikeStore } from '../data/bike-store';
import {
  getOtherResource,
  getStationProblem,
  isStationStale,
  type StationResource,
} from '../domain/station-availability';
import { OperatorLinks } from './_operator-links';
import { StationCounts } from './_station-counts';
import { StationProblemBanner } from './_station-problem-banner';

interface StationHeaderProps {
  readonly station: BikeStation;
  readonly now: Date;
  readonly onClose: () => void;
}

export function StationHeader({ station, now, onClose }: StationHeaderProps): ReactNode {
  const formatters = useFormatters();
  const { walkSpeed } = useTripOptions();
  const { t, formatTimestamp } = formatters;
  const { preciseLocation: location } = useCurrentLocation();
  const isLargeText = useIsLargeText();
  const bikeStore = useBikeStore();
  const isFavorite = useStore(bikeStore, (state) => state.favoriteStationIds.includes(station.id));
  const proximity =
    location &&
    describeProximity(calculateDistanceMeters(location, station), formatters, walkSpeed);
  const updateTime = t('common.updatedAt', { time: formatTimestamp(station.updatedAt, now) });

  return (
    <SheetHeader
      title={station.name}
      subtitle={[proximity, updateTime].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton
            icon={Star}
            role="switch"
            aria-checked={isFavorite}
            variant={isFavorite ? 'favorite' : 'muted'}
            label={t('bikes.station.favorite')}
            onPress={() => void toggleFavoriteStation(bikeStore, station.id)}
          />
          {/* Large text needs the width for the name; Back also closes the details. */}
          {!isLargeText && (
            <IconButton icon={X} variant="muted" label={t('bikes.backToList')} onPress={onClose} />
          )}
        </>
      }
    />
  );
}

interface StationDetailProps {
  readonly station: BikeStation;
  readonly stations: readonly BikeStation[];
  readonly resource: StationResource;
  readonly now: Date;
  readonly onSelectStation: (stationId: string) => void;
}

export function StationDetail({ resource, ...bannerProps }: StationDetailProps): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const { station, now } = bannerProps;
  const isClosed = getStationProblem(station, resource) === 'closed';
  // With large text only the first item is visible, and a count without its warning would mislead.
  const areWarningsFirst = useIsLargeText();
  const counts = !isClosed && <StationCounts station={station} now={now} />;
  return (
    <>
      {!areWarningsFirst && counts}
      <StationProblemBanner {...bannerProps} resource={resource} />
      {!isClosed && <StationProblemBanner {...bannerProps} resource={getOtherResource(resource)} />}
      {!isClosed && isStationStale(station, now) && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t('bikes.station.staleTitle')}
          message={t('bikes.station.staleMessage', {
            time: formatTimestamp(station.updatedAt, now),
          })}
        />
      )}
      {areWarningsFirst && counts}
      <OperatorLinks key={station.id} station={station} />
    </>
  );
}

/**
 * Buttons that plan a ride from, or a walk to, `station`. If it has no bike, the ride starts with a
 * walk to a station that has one. A rider who looks for docks holds a bike, so the ride leads to
 * `station` instead.
 */
export function StationActions({
  station,
  resource,
}: {
  readonly station: BikeStation;
  readonly resource: StationResource;
}): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const isReturning = resource === 'docks';
  const rideHref = getPlanHref(
    isReturning ? { destination: station, mode: 'ownBike' } : { origin: station, mode: 'bike' },
  );
  return (
    <View style={styles.actions}>
      <Button
        icon={Bike}
        title={t(isReturning ? 'bikes.station.rideHere' : 'bikes.station.ride')}
        label={t(isReturning ? 'bikes.station.rideHere' : 'bikes.station.spokenRide')}
        variant={getStationProblem(station, resource) ? 'secondary' : 'primary'}
        onPress={() => router.navigate(rideHref)}
        style={styles.mainAction}
      />
      <Button
        icon={Footprints}
        title={t('bikes.station.walk')}
        label={t('bikes.station.walkTo', { name: station.name })}
        variant="secondary"
        onPress={() => router.navigate(getPlanHref({ destination: station, mode: 'walk' }))}
        style={styles.otherAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 3, maxWidth: '100%', paddingHorizontal: SPACING.md },
  otherAction: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
