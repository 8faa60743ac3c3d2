import type { Itinerary } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { CityTimeNote } from '@/core/components/city-time-note';
import { EmptyState } from '@/core/components/empty-state';
import { SkeletonBlock } from '@/core/components/loading-state';
import { LocationNotice } from '@/core/components/location-notice';
import { Panel } from '@/core/components/panel';
import { QueryContent } from '@/core/components/query-content';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { getPlanQuery } from '../../data/plan-query';
import { usePlanningStore } from '../../data/planning-store';
import type { EndpointName, TripDraft } from '../../domain/trip-draft';
import { type TripRequest } from '@/core/transit/trip-request';
import { FareCoverageNote } from '../fare-coverage-note';
import { ItineraryCard } from './_itinerary-card';

const ENDPOINT_NAMES = ['origin', 'destination'] as const;

const SKELETON = [0, 1, 2].map((cardIndex) => (
  <Panel key={cardIndex} style={{ gap: SPACING.md }}>
    <SkeletonBlock width="40%" height={20} />
    <SkeletonBlock height={30} />
    <SkeletonBlock width="65%" height={16} />
  </Panel>
));

interface PlanResultsProps {
  readonly trip: TripRequest;
  readonly onEdit: (endpointName: EndpointName) => void;
  readonly onChange: (change: Partial<TripDraft>) => void;
}

interface NoServiceNoticeProps extends Pick<PlanResultsProps, 'onChange'> {
  readonly nextDepartureAt: string;
  readonly hasItineraries: boolean;
}

function NoServiceNotice({
  nextDepartureAt,
  hasItineraries,
  onChange,
}: NoServiceNoticeProps): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const time = formatTimestamp(nextDepartureAt, useNow(60_000));
  const notice = {
    icon: Moon,
    tone: 'accent',
    title: t('planning.noService.title'),
    message: t('planning.noService.message', { time }),
  } as const;
  const title = t('planning.noService.action');
  const onPress = (): void => onChange({ time: { kind: 'departAt', instant: nextDepartureAt } });
  return hasItineraries ? (
    <Banner {...notice} actionTitle={title} onPress={onPress} />
  ) : (
    <EmptyState {...notice} action={{ title, icon: Clock, onPress }} />
  );
}

export function PlanResults({ trip, onEdit, onChange }: PlanResultsProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { selectionStore } = usePlanningStore();
  const { location, permission } = useCurrentLocation();
  const planQuery = useApiQuery((transitApi) => getPlanQuery(transitApi, trip, location));

  function openItinerary(itinerary: Itinerary): void {
    selectionStore.setState({ trip, itinerary });
    router.navigate('/plan/itinerary');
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
          action={{ title: t('planning.choosePlace'), onPress: () => onEdit(unlocatedEndpoint) }}
        />
      </>
    );
  }

  const outsideEndpoint = ENDPOINT_NAMES.find(
    (name) => planQuery.error?.code === `${name}_outside_city`,
  );
  if (outsideEndpoint) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="warning"
        title={t(`planning.endpoints.${outsideEndpoint}.outsideCity`)}
        message={t('planning.outsideCityMessage')}
        action={{ title: t('planning.choosePlace'), onPress: () => onEdit(outsideEndpoint) }}
      />
    );
  }

  const allModesAction = {
    title: t('planning.noRoute.action'),
    onPress: () => onChange({ linkedModes: ['bus', 'bike'] }),
  };
  return (
    <QueryContent query={planQuery} skeleton={SKELETON}>
      {({ itineraries, nextDepartureAt }) => (
        <>
          {nextDepartureAt && (
            <NoServiceNotice
              nextDepartureAt={nextDepartureAt}
              hasItineraries={itineraries.length > 0}
              onChange={onChange}
            />
          )}
          {!nextDepartureAt && itineraries.length === 0 && (
            <EmptyState
              icon={RouteOff}
              tone="accent"
              title={t('planning.noRoute.title')}
              message={t('planning.noRoute.message')}
              action={trip.options.modes.length < 2 ? allModesAction : undefined}
            />
          )}
          {itineraries.map((itinerary) => (
            <ItineraryCard
              key={itinerary.id}
              itinerary={itinerary}
              onPress={() => openItinerary(itinerary)}
            />
          ))}
          <FareCoverageNote fares={itineraries.map(({ fare }) => fare)} />
          <CityTimeNote />
        </>
      )}
    </QueryContent>
  );
}
