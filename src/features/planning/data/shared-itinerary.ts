import type { Formatters } from '@/core/i18n/formatters';

import { getItineraryTimes } from '../domain/itinerary-facts';
import { describeLeg, formatFare } from './itinerary-messages';
import type { ItinerarySelection } from './planning-store';

/**
 * Returns an itinerary as plain text with one line per leg. It has the full date and omits "Current
 * location", because the recipient reads it at another time and place.
 */
export function formatSharedItinerary(
  formatters: Formatters,
  { trip, itinerary }: ItinerarySelection,
): string {
  const { t, formatDate, formatClockTime, formatDuration } = formatters;
  const { start, end } = getItineraryTimes(itinerary);
  return [
    trip.origin !== 'currentLocation' && t('planning.share.from', trip.origin),
    trip.destination !== 'currentLocation' && t('planning.share.to', trip.destination),
    [
      `${formatDate(start)}, ${formatClockTime(start)} – ${formatClockTime(end)}`,
      formatDuration(itinerary.durationMin),
      formatFare(formatters, itinerary.fare),
    ].join(' · '),
    itinerary.hasCut && t('planning.spoken.hasCut'),
    ...itinerary.legs.map((leg) => `${formatClockTime(leg.start)} ${describeLeg(formatters, leg)}`),
  ]
    .filter(Boolean)
    .join('\n');
}
