import { Redirect, useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { BoardingTags } from '@/core/components/boarding-tags';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { VoiceButton } from '@/core/components/voice-button';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';
import { useGuidanceService } from '@/features/guidance/data/guidance-service';

import { formatFare, getEndpointName, listRideFacts } from '../../data/itinerary-messages';
import { getPlanQuery } from '../../data/plan-query';
import { type ItinerarySelection, usePlanningStore } from '../../data/planning-store';
import { getItineraryTimes } from '../../domain/itinerary-facts';
import { FareCoverageNote } from '../fare-coverage-note';
import { ReminderButton } from '../reminder-button';
import { ShareButton } from '../share-button';
import { BusLegDetails, StationAvailability, StreetLegDetails } from './_leg-details';
import { TimelineRow } from './_timeline-row';
import { buildItineraryScene } from '../itinerary-scene';

function ItineraryDetail({ trip, itinerary: selectedItinerary }: ItinerarySelection): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDayAndTime, formatDuration } = formatters;
  const { colorScheme } = useTheme();
  const router = useRouter();
  const now = useNow(60_000);
  const { startGuidance } = useGuidanceService();
  const { location } = useCurrentLocation();
  const [isStarting, setIsStarting] = useState(false);
  const planQuery = useApiQuery((transitApi) => getPlanQuery(transitApi, trip, location));

  const itinerary =
    planQuery.data?.itineraries.find(({ id }) => id === selectedItinerary.id) ?? selectedItinerary;
  const { legs } = itinerary;
  const { start, end } = getItineraryTimes(itinerary);
  const firstBusLeg = legs.find(({ mode }) => mode === 'bus');
  const destinationName = getEndpointName(formatters, trip.destination);
  const scene = useMemo(
    () => buildItineraryScene(itinerary, colorScheme),
    [itinerary, colorScheme],
  );

  async function openGuidance(): Promise<void> {
    setIsStarting(true);
    const name = trip.destination === 'currentLocation' ? null : destinationName;
    await startGuidance(itinerary, name, trip.options).finally(() => setIsStarting(false));
    router.navigate('/guidance');
  }

  function renderDocks(legIndex: number): ReactNode {
    const leg = legs[legIndex];
    return (
      leg?.mode === 'bike' && <StationAvailability stationId={leg.toStationId} resource="docks" />
    );
  }

  function renderRideFacts(legIndex: number, side: 'boarding' | 'alighting'): ReactNode {
    const leg = legs[legIndex];
    return (
      leg?.mode === 'bus' && (
        <BoardingTags facts={listRideFacts(formatters, leg, legs[legIndex + 1])[side]} />
      )
    );
  }

  return (
    <MapScreen
      map={{
        scene,
        focus: { key: itinerary.id, coordinates: legs.flatMap(({ geometry }) => geometry) },
      }}
      sheetRatio={0.58}
      actions={<VoiceButton />}
      header={
        <SheetHeader
          title={formatDuration(itinerary.durationMin)}
          subtitle={`${formatDayAndTime(start, now)} – ${formatClockTime(end)} · ${formatFare(formatters, itinerary.fare)}`}
          actions={<ShareButton trip={trip} itinerary={itinerary} />}
        />
      }
      footer={
        <Button
          icon={Navigation}
          title={t('planning.startGuidance')}
          isBusy={isStarting}
          onPress={() => void openGuidance()}
        />
      }
    >
      <ConnectionBanner query={planQuery} />
      <ReminderButton trip={trip} itinerary={itinerary} />
      <View style={styles.timeline}>
        {legs.map((leg, legIndex) => (
          <TimelineRow
            key={legIndex}
            leg={leg}
            time={formatClockTime(leg.start)}
            placeName={leg.from.name ?? getEndpointName(formatters, trip.origin)}
          >
            {renderDocks(legIndex - 1)}
            {renderRideFacts(legIndex - 1, 'alighting')}
            {renderRideFacts(legIndex, 'boarding')}
            {leg.mode === 'bike' && (
              <StationAvailability stationId={leg.fromStationId} resource="bikes" />
            )}
            {leg.mode === 'bus' ? (
              <BusLegDetails
                leg={leg}
                hasCut={itinerary.hasCut}
                laterDepartures={leg === firstBusLeg ? itinerary.laterDepartures : []}
              />
            ) : (
              <StreetLegDetails leg={leg} />
            )}
          </TimelineRow>
        ))}
        <TimelineRow time={formatClockTime(end)} placeName={destinationName}>
          {renderDocks(legs.length - 1)}
          {renderRideFacts(legs.length - 1, 'alighting')}
        </TimelineRow>
      </View>
      <FareCoverageNote fares={[itinerary.fare]} />
      <CityTimeNote />
    </MapScreen>
  );
}

export function ItineraryScreen(): ReactNode {
  const selection = useStore(usePlanningStore().selectionStore);
  return selection ? <ItineraryDetail {...selection} /> : <Redirect href="/plan" />;
}

const styles = StyleSheet.create({
  timeline: { paddingTop: SPACING.sm },
});
