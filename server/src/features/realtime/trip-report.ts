import type { EventReport, StopReport, TripReport } from '@ochava/engine/timetable/trip-report.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import { getVehicleId } from './vehicle-positions.ts';

const { CANCELED, DELETED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

function toEventReport(event: transit_realtime.TripUpdate.IStopTimeEvent): EventReport {
  return {
    time: getOptionalNumber(event, 'time'),
    delay: getOptionalNumber(event, 'delay'),
    scheduledTime: getOptionalNumber(event, 'scheduledTime'),
  };
}

function toStopReport(update: transit_realtime.TripUpdate.IStopTimeUpdate): StopReport {
  const properties = update.stopTimeProperties ?? {};
  return {
    stopSequence: getOptionalNumber(update, 'stopSequence'),
    stopId: update.stopId || null,
    assignedStopId: properties.assignedStopId || null,
    headsign: properties.stopHeadsign || null,
    pickupType: getOptionalNumber(properties, 'pickupType'),
    dropOffType: getOptionalNumber(properties, 'dropOffType'),
    isSkipped: update.scheduleRelationship === SKIPPED,
    hasData: update.scheduleRelationship !== NO_DATA,
    arrival: toEventReport(update.arrival ?? {}),
    departure: toEventReport(update.departure ?? {}),
  };
}

export function toTripReport(update: transit_realtime.ITripUpdate, feedTimeMs: number): TripReport {
  const { scheduleRelationship } = update.trip;
  return {
    isCancelled: scheduleRelationship === CANCELED || scheduleRelationship === DELETED,
    isDeleted: scheduleRelationship === DELETED,
    vehicleId: getVehicleId(update.vehicle),
    headsign: update.tripProperties?.tripHeadsign || null,
    delay: getOptionalNumber(update, 'delay'),
    stops: (update.stopTimeUpdate ?? []).map(toStopReport),
    reportTimeMs: getTimestampMs(update, feedTimeMs),
    feedTimeMs,
  };
}
