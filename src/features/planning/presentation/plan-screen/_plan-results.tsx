import type { Itinerary } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { Chip } from '@/core/components/chip';
import { CityTimeNote } from '@/core/components/city-time-note';
import { EmptyState } from '@/core/components/empty-state';
import { SkeletonBlock } from '@/core/components/loading-state';
import { LocationNotice } from '@/core/components/location-notice';
import { QueryContent } from '@/core/components/query-content';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { usePlanningStore } from '../../data/planning-store';
import type { TripPlan } from '../../data/use-trip-plan';
import { hasEqualEndpoints } from '../../domain/trip-draft';
import { type ChosenTime, getAdjacentTimes } from '../../domain/trip-timing';
import { FareCoverageNote } from '../fare-coverage-note';
import { ItineraryCard } from './_itinerary-card';
import { MissedArrivalNotice, ServiceNotice } from './_plan-notices';
import type { TripForm } from './use-trip-form';

const ENDPOINT_NAMES = ['origin', 'destination'] as const;

const SKELETON = [0, 1, 2].map((cardIndex) => (
  <View key={cardIndex} style={{ gap: SPACING.md, padding: SPACING.md }}>
    <SkeletonBlock width="40%" height={20} />
    <SkeletonBlock height={30} />
    <SkeletonBlock width="65%" height={16} />
  </View>
));

interface PlanResultsProps {
  readonly form: TripForm;
  readonly plan: TripPlan;
}

function TimePager({ form, plan: { trip, itineraries } }: PlanResultsProps): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const { screenReader, serverClock } = useAppCore();
  const { earlier, later } = getAdjacentTimes(trip.time, itineraries);

  function changeTime(time: ChosenTime): void {
    form.updateDraft({ time });
    const timestamp = formatTimestamp(time.instant, serverClock.getNow());
    screenReader.announceText(t(`planning.time.${time.kind}`, { time: timestamp }));
  }

  return (
    <View style={styles.pager}>
      <Chip
        icon={ChevronLeft}
        title={t('planning.time.earlier')}
        disabled={trip.time.kind === 'now'}
        onPress={() => changeTime(earlier)}
      />
      <Chip
        icon={ChevronRight}
        title={t('planning.time.later')}
        onPress={() => changeTime(later)}
        style={styles.laterChip}
      />
    </View>
  );
}

export function PlanResults({ form, plan }: PlanResultsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { selectionStore } = usePlanningStore();
  const { location, permission } = useCurrentLocation();
  const { trip, query, itineraries, missedArrival } = plan;

  function openItinerary(itinerary: Itinerary): void {
    selectionStore.setState({ trip, itinerary });
    router.navigate('/plan/itinerary');
  }

  if (hasEqualEndpoints(trip)) {
    return (
      <EmptyState
        isCompact
        icon={MapPin}
        tone="accent"
        title={t('planning.equalEndpoints.title')}
        message={t('planning.equalEndpoints.message')}
        action={{
          title: t('planning.choosePlace'),
          onPress: () => form.setEditedEndpoint('destination'),
        }}
      />
    );
  }

  const unlocatedEndpoint = ENDPOINT_NAMES.find(
    (name) => trip[name] === 'currentLocation' && !location,
  );
  if (unlocatedEndpoint) {
    return (
      <>
        <LocationNotice deniedMessage={t('planning.unlocated.deniedMessage')} />
        <EmptyState
          isCompact
          icon={LocateFixed}
          tone="accent"
          title={t(
            permission === 'granted'
              ? 'planning.unlocated.waitingTitle'
              : 'planning.unlocated.title',
          )}
          message={t('planning.unlocated.message')}
          action={{
            title: t('planning.choosePlace'),
            onPress: () => form.setEditedEndpoint(unlocatedEndpoint),
          }}
        />
      </>
    );
  }

  const outsideEndpoint = ENDPOINT_NAMES.find(
    (name) => query.error?.code === `${name}_outside_city`,
  );
  if (outsideEndpoint) {
    return (
      <EmptyState
        isCompact
        icon={MapPinOff}
        tone="warning"
        title={t(`planning.endpoints.${outsideEndpoint}.outsideCity`)}
        message={t('planning.outsideCityMessage')}
        action={{
          title: t('planning.choosePlace'),
          onPress: () => form.setEditedEndpoint(outsideEndpoint),
        }}
      />
    );
  }

  return (
    <QueryContent isCompact query={query} skeleton={SKELETON}>
      {(response) => (
        <View style={styles.results}>
          {ENDPOINT_NAMES.some((name) => trip[name] === 'currentLocation') && <LocationNotice />}
          {missedArrival && <MissedArrivalNotice {...missedArrival} />}
          <ServiceNotice form={form} response={response} />
          {itineraries.map((itinerary, index) => (
            <ItineraryCard
              key={itinerary.id}
              itinerary={itinerary}
              options={trip.options}
              isHighlighted={index === 0}
              onPress={() => openItinerary(itinerary)}
            />
          ))}
          {itineraries.length > 0 && <TimePager form={form} plan={plan} />}
          <FareCoverageNote fares={itineraries.map(({ fare }) => fare)} />
          <CityTimeNote />
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  pager: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  laterChip: { flexDirection: 'row-reverse' },
});
