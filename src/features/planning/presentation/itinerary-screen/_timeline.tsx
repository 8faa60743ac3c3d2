import type { Leg } from '@ochava/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStopLookup } from '@/core/api/use-stop-lookup';
import { BoardingTags } from '@/core/components/boarding-tags';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import {
  formatTransferWait,
  getEndpointName,
  listRideFacts,
  listSignDetails,
} from '../../data/itinerary-messages';
import type { ItinerarySelection } from '../../data/planning-store';
import type { ItineraryChange } from '../../domain/itinerary-change';
import { getItineraryTimes } from '../../domain/itinerary-facts';
import { BusLegDetails, StationAvailability, StreetLegDetails } from './_leg-details';
import { TimelineRow } from './_timeline-row';

interface TimelineProps extends ItinerarySelection {
  readonly change: ItineraryChange | null;
}

export function Timeline({ trip, itinerary, change }: TimelineProps): ReactNode {
  const formatters = useFormatters();
  const { formatClockTime } = formatters;
  const findStop = useStopLookup();
  const { legs } = itinerary;
  const firstBusLeg = legs.find(({ mode }) => mode === 'bus');

  function listStopDetails(stopId: string | null | undefined): string[] {
    return listSignDetails(formatters, stopId ? findStop(stopId) : undefined);
  }

  function renderRideFacts(legIndex: number, side: 'boarding' | 'alighting'): ReactNode {
    const leg = legs[legIndex];
    if (leg?.mode !== 'bus') return null;
    const facts = listRideFacts(formatters, leg, { ...trip.options, nextLeg: legs[legIndex + 1] });
    return <BoardingTags facts={facts[side]} />;
  }

  /** Renders what concerns the end of the leg `legIndex`, which is the start of the next row. */
  function renderLegEnd(legIndex: number): ReactNode {
    const leg = legs[legIndex];
    const wait = formatTransferWait(formatters, legs, legIndex + 1);
    return (
      <>
        {leg?.mode === 'bike' && <StationAvailability leg={leg} resource="docks" />}
        {wait !== null && <Tag icon={Hourglass} text={wait} />}
        {renderRideFacts(legIndex, 'alighting')}
      </>
    );
  }

  function renderLeg(leg: Leg): ReactNode {
    if (leg.mode !== 'bus') return <StreetLegDetails leg={leg} />;
    return (
      <BusLegDetails
        leg={leg}
        hasCut={itinerary.hasCut}
        isChanged={change?.leg === leg && change.kind !== 'leaveTimePassed'}
        laterDepartures={leg === firstBusLeg ? itinerary.laterDepartures : []}
      />
    );
  }

  return (
    <View style={styles.timeline}>
      {legs.map((leg, legIndex) => (
        <TimelineRow
          key={legIndex}
          leg={leg}
          time={formatClockTime(leg.start)}
          placeName={leg.from.name ?? getEndpointName(formatters, trip.origin)}
          placeDetails={listStopDetails(leg.fromStopId)}
        >
          {renderLegEnd(legIndex - 1)}
          {renderRideFacts(legIndex, 'boarding')}
          {leg.mode === 'bike' && <StationAvailability leg={leg} resource="bikes" />}
          {renderLeg(leg)}
        </TimelineRow>
      ))}
      <TimelineRow
        time={formatClockTime(getItineraryTimes(itinerary).end)}
        placeName={getEndpointName(formatters, trip.destination)}
        placeDetails={listStopDetails(legs.at(-1)?.toStopId)}
      >
        {renderLegEnd(legs.length - 1)}
      </TimelineRow>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingTop: SPACING.sm },
});
