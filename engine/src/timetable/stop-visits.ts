import { type Alert, type Arrival, evaluateStopVisit } from '@ochava/contract';

import { toVehiclePosition } from '../../../server/src/features/realtime/vehicle-positions.ts';
import { formatInstant } from './format-instant.ts';
import type { Timetable } from './timetable.ts';
import type { ServiceDay } from './timetable-calendar.ts';
import type { RealtimeSnapshot, TripUpdate } from './timetable-realtime.ts';

/** Everything that is known about the service at `nowMs`. */
export interface ServiceState {
  readonly timetable: Timetable;
  readonly realtime: RealtimeSnapshot;
  /** A line without alerts has no entry. */
  readonly alertsByLineId: ReadonlyMap<string, readonly Alert[]>;
  readonly nowMs: number;
}

interface TripVisit {
  readonly tripIndex: number;
  readonly serviceDay: ServiceDay;
  readonly position: number;
}

export interface ExpectedVisit extends TripVisit {
  readonly scheduledMs: number;
  readonly expectedMs: number;
  readonly isRealtime: boolean;
  readonly update: TripUpdate | undefined;
}

/**
 * When the vehicle reaches the stop or, if it is already waiting there at `fromMs`, when it leaves.
 * Undefined if it has left by then.
 */
export function findExpectedVisit(
  { timetable, realtime, nowMs }: ServiceState,
  { tripIndex, serviceDay, position }: TripVisit,
  fromMs: number,
): ExpectedVisit | undefined {
  const update = realtime.findTripUpdate(tripIndex, serviceDay.dayNumber, nowMs);
  if (update && position < update.passedStopCount) return undefined;

  let scheduledMs = serviceDay.startMs + timetable.getArrivalTime(tripIndex, position) * 1000;
  let delay = update?.arrivalDelays[position] ?? null;
  if (scheduledMs + (delay ?? 0) * 1000 < fromMs) {
    scheduledMs = serviceDay.startMs + timetable.getDepartureTime(tripIndex, position) * 1000;
    delay = update?.departureDelays[position] ?? null;
  }
  const expectedMs = scheduledMs + (delay ?? 0) * 1000;
  if (expectedMs < fromMs) return undefined;
  return {
    tripIndex,
    serviceDay,
    position,
    scheduledMs,
    expectedMs,
    isRealtime: delay !== null,
    update,
  };
}

function getStatus({ update, position }: ExpectedVisit, isStopClosed: boolean): Arrival['status'] {
  if (update?.isCancelled) return 'cancelled';
  return isStopClosed || update?.skippedPositions.includes(position) ? 'skipped' : 'normal';
}

export function describeVisit(
  { timetable, realtime, alertsByLineId, nowMs }: ServiceState,
  visit: ExpectedVisit,
): Arrival {
  const { tripIndex, serviceDay, position, update } = visit;
  const pattern = timetable.getTripPattern(tripIndex);
  const line = timetable.getPatternLine(pattern).summary;
  const directionId = timetable.getPatternDirection(pattern);
  const stopId = timetable.getStop(timetable.getPatternStop(pattern, position)).id;
  const vehicle = realtime.findVehicle(tripIndex, serviceDay.dayNumber, nowMs);
  const alerts = alertsByLineId.get(line.id);
  const evaluation =
    alerts &&
    evaluateStopVisit(alerts, {
      lineId: line.id,
      directionId,
      stopId,
      time: new Date(visit.expectedMs),
    });

  return {
    stopId,
    stopSequence: timetable.getStopSequence(pattern, position),
    arrivalTime: formatInstant(visit.expectedMs),
    scheduledTime: formatInstant(visit.scheduledMs),
    realtime: visit.isRealtime,
    observedAt: update && visit.isRealtime ? formatInstant(update.observedAtMs) : null,
    status: getStatus(visit, Boolean(evaluation?.closure)),
    tripId: timetable.getTripId(tripIndex),
    serviceDate: serviceDay.date,
    lineId: line.id,
    line,
    directionId,
    headsign: timetable.getHeadsign(pattern, position),
    vehicleId: vehicle?.vehicleId ?? update?.vehicleId ?? null,
    vehiclePosition: vehicle ? toVehiclePosition(vehicle) : null,
    alertIds: evaluation?.alerts.map(({ id }) => id) ?? [],
  };
}
