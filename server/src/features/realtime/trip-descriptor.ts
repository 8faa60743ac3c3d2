import { parseGtfsDate, parseGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';
import type { MatchedTrip, TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

const { ADDED, DUPLICATED, NEW, SCHEDULED } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

/** These relationships describe an extra trip, even if the descriptor names a scheduled one. */
const EXTRA_TRIP_RELATIONSHIPS = new Set([ADDED, DUPLICATED, NEW]);

/** Returns the scheduled trip that `descriptor` refers to, or undefined for any other trip. */
export function matchTripDescriptor(
  descriptor: transit_realtime.ITripDescriptor,
  matcher: TripMatcher,
  feedTimeMs: number,
): MatchedTrip | undefined {
  if (EXTRA_TRIP_RELATIONSHIPS.has(descriptor.scheduleRelationship ?? SCHEDULED)) return undefined;
  const reference = {
    tripId: descriptor.tripId || undefined,
    lineId: descriptor.routeId || undefined,
    directionId: descriptor.directionId ?? undefined,
    startTime: parseGtfsTime(descriptor.startTime ?? ''),
    dayNumber: parseGtfsDate(descriptor.startDate ?? ''),
  };
  return matcher.matchTrip(reference, feedTimeMs);
}
