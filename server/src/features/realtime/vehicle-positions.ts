import { pointSchema } from '@ochava/contract';
import type {
  VehicleObservation,
  VehicleReport,
} from '@ochava/engine/timetable/timetable-realtime.ts';
import type { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import { collectResults, type DiscardReason, type ResolvedFeed } from './resolved-feed.ts';
import {
  getExtraTripId,
  getReportedTripId,
  isExtraTrip,
  toTripReference,
} from './trip-descriptor.ts';

/** Rounds `value` to the precision of the 32-bit float from which it was decoded. */
function roundFloat(value: number): number {
  return Number(value.toPrecision(8));
}

export function getVehicleId(vehicle?: transit_realtime.IVehicleDescriptor | null): string | null {
  return vehicle?.id || vehicle?.label || null;
}

function resolveVehicle(
  report: transit_realtime.IVehiclePosition,
  matcher: TripMatcher,
  feedTimeMs: number,
): VehicleReport | VehicleObservation | DiscardReason {
  const position = report.position ?? { latitude: 0, longitude: 0 };
  const point = { lat: roundFloat(position.latitude), lon: roundFloat(position.longitude) };
  if (!pointSchema.safeParse(point).success || (point.lat === 0 && point.lon === 0))
    return 'invalid_position';

  const bearing = getOptionalNumber(position, 'bearing');
  const vehicle = {
    observedAtMs: getTimestampMs(report, feedTimeMs),
    vehicleId: getVehicleId(report.vehicle),
    ...point,
    bearing: bearing !== null && bearing >= 0 && bearing <= 360 ? Math.round(bearing) : null,
  };
  const descriptor = report.trip ?? {};
  const reference = toTripReference(descriptor);
  if (isExtraTrip(descriptor))
    return { ...vehicle, tripId: getExtraTripId(matcher.timetable, reference) };

  const trip = matcher.matchTrip(reference, feedTimeMs);
  if (!trip) return 'unknown_trip';
  return {
    ...vehicle,
    tripId: getReportedTripId(matcher.timetable, trip, reference),
    tripIndex: trip.tripIndex,
    dayNumber: trip.serviceDay.dayNumber,
  };
}

/** Resolves the vehicles of `message` that have a valid position and run a scheduled or extra trip. */
export function resolveVehiclePositions(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): ResolvedFeed<VehicleReport> {
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  return collectResults(
    message.entity.flatMap(({ vehicle, isDeleted }) =>
      isDeleted || !vehicle?.trip ? [] : resolveVehicle(vehicle, matcher, feedTimeMs),
    ),
  );
}
