import {
  formatRunId,
  parseGtfsDate,
  parseGtfsTime,
  parseRunId,
} from '@ochava/engine/timetable/gtfs-values.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { MatchedTrip, TripReference } from '@ochava/engine/timetable/trip-matcher.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber } from './decode-feed-message.ts';

const { ADDED, DUPLICATED, NEW, SCHEDULED } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

/** Returns true if `descriptor` describes an extra trip, even if it names a scheduled one. */
export function isExtraTrip({ scheduleRelationship }: transit_realtime.ITripDescriptor): boolean {
  return [ADDED, DUPLICATED, NEW].includes(scheduleRelationship ?? SCHEDULED);
}

export function toTripReference(descriptor: transit_realtime.ITripDescriptor): TripReference {
  const directionId = getOptionalNumber(descriptor, 'directionId');
  return {
    tripId: descriptor.tripId || undefined,
    lineId: descriptor.routeId || undefined,
    directionId: directionId === 0 || directionId === 1 ? directionId : undefined,
    startTime: parseGtfsTime(descriptor.startTime ?? ''),
    dayNumber: parseGtfsDate(descriptor.startDate ?? ''),
  };
}

/** Returns the id of an extra trip, which differs from every scheduled trip's id. */
export function getExtraTripId(
  timetable: Timetable,
  { tripId, lineId, startTime }: TripReference,
): string {
  if (tripId && timetable.findTripIndex(tripId) === undefined) return tripId;
  return `${formatRunId(tripId ?? lineId ?? '', startTime ?? 0)}+`;
}

/** Returns the id of `trip`, or of the run that starts at `startTime` if it is frequency-based. */
export function getReportedTripId(
  timetable: Timetable,
  { tripIndex }: MatchedTrip,
  { startTime }: TripReference,
): string {
  const tripId = timetable.getTripId(tripIndex);
  const run = parseRunId(tripId);
  return run && startTime !== undefined ? formatRunId(run.tripId, startTime) : tripId;
}
