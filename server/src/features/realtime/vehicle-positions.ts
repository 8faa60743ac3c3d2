import { pointSchema } from '@ochava/contract';
import type { VehicleObservation } from '@ochava/engine/timetable/timetable-realtime.ts';
import type { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import { matchTripDescriptor } from './trip-descriptor.ts';

/** Rounds `value` to the precision of the 32-bit float from which it was decoded. */
function roundFloat(value: number): number {
  return Number(value.toPrecision(8));
}

export function getVehicleId(vehicle?: transit_realtime.IVehicleDescriptor | null): string | null {
  return vehicle?.id || vehicle?.label || null;
}

/** Resolves the vehicles of `message` that have a valid position and run a scheduled trip. */
export function resolveVehiclePositions(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): VehicleObservation[] {
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  return message.entity.flatMap(({ vehicle: report, isDeleted }) => {
    if (isDeleted || !report?.trip || !report.position) return [];
    const trip = matchTripDescriptor(report.trip, matcher, feedTimeMs);
    const point = {
      lat: roundFloat(report.position.latitude),
      lon: roundFloat(report.position.longitude),
    };
    const hasValidPosition =
      pointSchema.safeParse(point).success && (point.lat !== 0 || point.lon !== 0);
    if (!trip || !hasValidPosition) return [];

    const bearing = getOptionalNumber(report.position, 'bearing');
    return {
      tripIndex: trip.tripIndex,
      dayNumber: trip.serviceDay.dayNumber,
      observedAtMs: getTimestampMs(report, feedTimeMs),
      vehicleId: getVehicleId(report.vehicle),
      ...point,
      bearing: bearing !== null && bearing >= 0 && bearing <= 360 ? Math.round(bearing) : null,
    };
  });
}
