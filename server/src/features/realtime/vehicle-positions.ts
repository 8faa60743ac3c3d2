import { pointSchema, type VehiclePosition } from '@ochava/contract';
import { formatInstant } from '@ochava/engine/timetable/format-instant.ts';
import type { VehicleObservation } from '@ochava/engine/timetable/timetable-realtime.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import type { TripMatcher } from './trip-matcher.ts';

/** Removes the noise that a 32-bit float gains as a JavaScript number. */
function roundFloat(value: number): number {
  return Number(value.toPrecision(8));
}

export function getVehicleId(vehicle?: transit_realtime.IVehicleDescriptor | null): string | null {
  return vehicle?.id || vehicle?.label || null;
}

/** The vehicles of `message` that have a valid position and run a scheduled trip. */
export function resolveVehiclePositions(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): VehicleObservation[] {
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  return message.entity.flatMap(({ vehicle: report, isDeleted }) => {
    if (isDeleted || !report?.trip || !report.position) return [];
    const trip = matcher.matchTrip(report.trip, feedTimeMs);
    const point = {
      lat: roundFloat(report.position.latitude),
      lon: roundFloat(report.position.longitude),
    };
    const hasFix = pointSchema.safeParse(point).success && (point.lat !== 0 || point.lon !== 0);
    if (!trip || !hasFix) return [];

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

export function toVehiclePosition({
  lat,
  lon,
  bearing,
  observedAtMs,
}: VehicleObservation): VehiclePosition {
  return { lat, lon, bearing, observedAt: formatInstant(observedAtMs) };
}
