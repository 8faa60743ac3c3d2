import type { TripUpdate } from '@ochava/engine/timetable/timetable-realtime.ts';
import type { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import {
  type EventReport,
  resolveTripReport,
  type StopReport,
  type TripReport,
} from '@ochava/engine/timetable/trip-report.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import { matchTripDescriptor } from './trip-descriptor.ts';
import { getVehicleId } from './vehicle-positions.ts';

const { CANCELED, DELETED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

function toEventReport(event: transit_realtime.TripUpdate.IStopTimeEvent): EventReport {
  return { time: getOptionalNumber(event, 'time'), delay: getOptionalNumber(event, 'delay') };
}

function toStopReport(update: transit_realtime.TripUpdate.IStopTimeUpdate): StopReport {
  return {
    stopSequence: getOptionalNumber(update, 'stopSequence'),
    stopId: update.stopId || null,
    isSkipped: update.scheduleRelationship === SKIPPED,
    hasData: update.scheduleRelationship !== NO_DATA,
    arrival: toEventReport(update.arrival ?? {}),
    departure: toEventReport(update.departure ?? {}),
  };
}

function toTripReport(update: transit_realtime.ITripUpdate, feedTimeMs: number): TripReport {
  const { scheduleRelationship } = update.trip;
  return {
    isCancelled: scheduleRelationship === CANCELED || scheduleRelationship === DELETED,
    vehicleId: getVehicleId(update.vehicle),
    delay: getOptionalNumber(update, 'delay'),
    stops: (update.stopTimeUpdate ?? []).map(toStopReport),
    reportTimeMs: getTimestampMs(update, feedTimeMs),
    feedTimeMs,
  };
}

/** Resolves the trip updates of `message` that refer to a scheduled trip. */
export function resolveTripUpdates(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): TripUpdate[] {
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  return message.entity.flatMap(({ tripUpdate, isDeleted }) => {
    if (isDeleted || !tripUpdate) return [];
    const trip = matchTripDescriptor(tripUpdate.trip, matcher, feedTimeMs);
    return trip
      ? resolveTripReport(matcher.timetable, trip, toTripReport(tripUpdate, feedTimeMs))
      : [];
  });
}
