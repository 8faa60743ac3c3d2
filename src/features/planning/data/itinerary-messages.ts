import type { BikeLeg, Itinerary, Leg } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import { getItineraryTimes, getLegMinutes } from '../domain/itinerary-facts';
import type { TripEndpoint } from '../domain/trip-request';

export function getEndpointName({ t }: Formatters, endpoint: TripEndpoint): string {
  return endpoint === 'currentLocation' ? t('places.currentLocation') : endpoint.name;
}

export function formatFare({ t, formatMoney }: Formatters, fare: number): string {
  return fare === 0 ? t('planning.free') : formatMoney(fare);
}

export function formatBikePathShare({ t }: Formatters, { bikePathRatio }: BikeLeg): string {
  return t('planning.bikePathShare', { percent: Math.round(bikePathRatio * 100) });
}

export function describeLeg(formatters: Formatters, leg: Leg): string {
  const { t, formatSpokenDuration, formatClockTime } = formatters;
  const values = {
    duration: formatSpokenDuration(getLegMinutes(leg)),
    from: leg.from.name,
    to: leg.to.name,
  };
  switch (leg.mode) {
    case 'walk':
      return t('planning.spoken.walk', values);
    case 'bike':
      return t('planning.spoken.bike', {
        ...values,
        bikePathShare: formatBikePathShare(formatters, leg),
      });
    case 'bus':
      return t('planning.spoken.bus', {
        ...values,
        count: leg.stopCount,
        line: leg.line.shortName,
        headsign: leg.headsign,
        time: formatClockTime(leg.start),
        source: t(leg.realtime ? 'transit.spoken.realtime' : 'transit.spoken.scheduled'),
      });
  }
}

/** Describes the whole itinerary in sentences, for the screen reader and the voice reply. */
export function describeItinerary(formatters: Formatters, itinerary: Itinerary): string {
  const { t, formatSpokenDuration, formatSpokenMoney, formatClockTime } = formatters;
  const { start, end } = getItineraryTimes(itinerary);
  return [
    ...(itinerary.hasCut ? [t('planning.spoken.hasCut')] : []),
    t('planning.spoken.summary', {
      duration: formatSpokenDuration(itinerary.durationMin),
      start: formatClockTime(start),
      end: formatClockTime(end),
    }),
    ...itinerary.legs.map((leg) => describeLeg(formatters, leg)),
    itinerary.fare === 0
      ? t('planning.spoken.free')
      : t('planning.spoken.fare', { fare: formatSpokenMoney(itinerary.fare) }),
  ].join(' ');
}
