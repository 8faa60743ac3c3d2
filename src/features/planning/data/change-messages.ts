import type { Itinerary } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { formatVehicleLine } from '@/core/transit/boarding-messages';
import { getPlatformName } from '@/core/transit/service-change-messages';

import { findTimeChange, type ItineraryChange } from '../domain/itinerary-change';

/** Returns a sentence without its full stop, such as "Line 120 no longer stops at Market St". */
export function describeItineraryChange(
  { t, formatClockTime }: Formatters,
  change: ItineraryChange,
): string {
  const { kind, leg } = change;
  return capitalizeText(
    t(`itinerary.changes.${kind}`, {
      line: leg?.line && formatVehicleLine(t, leg.line),
      time: leg && formatClockTime(leg.start),
      stop: leg?.from.name,
      name: 'name' in change && change.name,
      platform: 'platform' in change && getPlatformName(t, change.platform),
    }),
  );
}

/** Says that the time of a cached `itinerary` has passed, or returns null if it has not. */
export function describePassedTime(
  formatters: Formatters,
  itinerary: Itinerary,
  now: Date,
): string | null {
  const change = findTimeChange(itinerary, { now, trips: [] });
  return change && describeItineraryChange(formatters, change);
}
