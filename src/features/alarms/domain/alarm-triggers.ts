import { calculateDistanceMeters, isObservationFresh, type TripResponse } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import { type Alarm, getAlarmPoint, getVehicleAlarmTimeMs } from './alarm';

const DEPARTURE_TOLERANCE_MS = 60_000;

export interface AlarmEvent {
  /** `departed`: the vehicle left before the app could evaluate the alarm. */
  readonly kind: 'fired' | 'cancelled' | 'departed' | 'timetableChanged';
  readonly alarm: Alarm;
  /** True for an alighting alarm if the rider may not be on board. */
  readonly isRideUnconfirmed?: boolean;
}

/** Ignores a fix whose uncertainty exceeds the radius. */
export function isInsideAlarmRadius(alarm: Alarm, fix: LocationFix | null): boolean {
  if (!fix || fix.accuracyM > alarm.radiusM) return false;
  return calculateDistanceMeters(fix, getAlarmPoint(alarm)) <= alarm.radiusM;
}

function isVehicleInsideRadius(alarm: Alarm, now: Date): boolean {
  const position = alarm.arrival?.vehiclePosition;
  if (!position || !isObservationFresh(position.observedAt, now)) return false;
  return calculateDistanceMeters(position, getAlarmPoint(alarm)) <= alarm.radiusM;
}

/** Returns the event that ends the active `alarm` at `now`, or null. */
export function evaluateAlarm(alarm: Alarm, fix: LocationFix | null, now: Date): AlarmEvent | null {
  const { arrival } = alarm;
  if (!arrival) return isInsideAlarmRadius(alarm, fix) ? { kind: 'fired', alarm } : null;

  if (arrival.status !== 'normal') return { kind: 'cancelled', alarm };
  if (now.getTime() >= Date.parse(arrival.arrivalTime) + DEPARTURE_TOLERANCE_MS)
    return { kind: 'departed', alarm };
  const isDue =
    now.getTime() >= getVehicleAlarmTimeMs(arrival) || isVehicleInsideRadius(alarm, now);
  return isDue ? { kind: 'fired', alarm } : null;
}

/** Updates a vehicle alarm's arrival from its trip, if `trips` has it. */
export function applyTripsToAlarm(alarm: Alarm, trips: readonly TripResponse[]): Alarm {
  const { arrival } = alarm;
  const trip = trips.find(
    ({ tripId, serviceDate, lineId }) =>
      tripId === arrival?.tripId &&
      lineId === arrival.lineId &&
      serviceDate === arrival.serviceDate,
  );
  if (!arrival || !trip || alarm.status !== 'active') return alarm;

  // A trip lists only its remaining visits, so a missing one is in the past.
  const visit = trip.stopTimes.find(
    ({ stopSequence }) => stopSequence === arrival.stopSequence,
  ) ?? {
    arrivalTime: new Date(Date.parse(trip.serverTime) - DEPARTURE_TOLERANCE_MS).toISOString(),
  };
  return { ...alarm, arrival: { ...arrival, ...visit, vehiclePosition: trip.vehiclePosition } };
}
