import { type Alert, type Arrival, evaluateStopVisit, type Platform } from '@ochava/contract';

import { type Timetable, toPickupRequest } from './timetable.ts';
import type { ServiceDay } from './timetable-calendar.ts';
import {
  findVisitChange,
  formatObservedAt,
  type RealtimeSnapshot,
  type TripUpdate,
} from './timetable-realtime.ts';
import { toVehiclePosition } from './vehicles.ts';

/** The schedule, realtime data and alerts from which arrivals are calculated at `nowMs`. */
export interface ServiceState {
  readonly timetable: Timetable;
  readonly realtime: RealtimeSnapshot;
  readonly alerts: readonly Alert[];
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
 * Returns the vehicle's arrival at the stop, or its departure if it has arrived before `fromMs`.
 * Returns undefined if it has also departed before `fromMs`.
 */
export function findExpectedVisit(
  { timetable, realtime, nowMs }: ServiceState,
  { tripIndex, serviceDay, position }: TripVisit,
  fromMs: number,
): ExpectedVisit | undefined {
  const update = realtime.findTripUpdate(tripIndex, serviceDay.dayNumber, nowMs);
  if (update && position < update.passedStopCount) return undefined;

  const arrival = {
    scheduledTime: timetable.getArrivalTime(tripIndex, position),
    predictedTime: update?.arrivalTimes[position],
    delay: update?.arrivalDelays[position],
  };
  const departure = {
    scheduledTime: timetable.getDepartureTime(tripIndex, position),
    predictedTime: update?.departureTimes[position],
    delay: update?.departureDelays[position],
  };
  for (const { scheduledTime, predictedTime = scheduledTime, delay } of [arrival, departure]) {
    const expectedMs = serviceDay.startMs + predictedTime * 1000;
    if (expectedMs < fromMs) continue;
    const scheduledMs = serviceDay.startMs + scheduledTime * 1000;
    const isRealtime = typeof delay === 'number';
    return { tripIndex, serviceDay, position, scheduledMs, expectedMs, isRealtime, update };
  }
  return undefined;
}

function getArrivalStatus(
  { update, position }: ExpectedVisit,
  isStopClosed: boolean,
): Arrival['status'] {
  if (update?.isCancelled) return 'cancelled';
  return isStopClosed || update?.skippedPositions.includes(position) ? 'skipped' : 'normal';
}

function toPlatform(timetable: Timetable, stopIndex: number): Platform {
  const { id, name, platformCode } = timetable.getStop(stopIndex);
  return { stopId: id, name, platformCode };
}

/** Describes `visit` at the stop where the vehicle calls, which an update may have reassigned. */
export function toArrival(
  { timetable, realtime, alerts, nowMs }: ServiceState,
  visit: ExpectedVisit,
): Arrival {
  const { tripIndex, serviceDay, position, update } = visit;
  const pattern = timetable.getTripPattern(tripIndex);
  const line = timetable.getPatternLine(pattern).summary;
  const directionId = timetable.getPatternDirection(pattern);
  const change = findVisitChange(update, position);
  const scheduledStop = timetable.getPatternStop(pattern, position);
  const platform = toPlatform(timetable, change?.stopIndex ?? scheduledStop);
  const { stopId, platformCode } = platform;
  const isReassigned = change !== undefined && change.stopIndex !== scheduledStop;
  const vehicle = realtime.findVehicle(tripIndex, serviceDay.dayNumber, nowMs);
  const evaluation = evaluateStopVisit(alerts, {
    lineId: line.id,
    directionId,
    stopId,
    time: new Date(visit.expectedMs),
  });

  return {
    stopId,
    stopSequence: timetable.getStopSequence(pattern, position),
    arrivalTime: new Date(visit.expectedMs).toISOString(),
    scheduledTime: new Date(visit.scheduledMs).toISOString(),
    realtime: visit.isRealtime,
    observedAt: update && visit.isRealtime ? formatObservedAt(update) : null,
    status: getArrivalStatus(visit, Boolean(evaluation.closure)),
    tripId: timetable.getTripId(tripIndex),
    serviceDate: serviceDay.date,
    lineId: line.id,
    line,
    directionId,
    headsign: change?.headsign ?? timetable.getHeadsign(pattern, position),
    vehicleId: vehicle?.vehicleId ?? update?.vehicleId ?? null,
    vehiclePosition: vehicle ? toVehiclePosition(vehicle) : null,
    platformCode,
    pickupRequest: toPickupRequest(change?.flags ?? timetable.getVisitFlags(pattern, position)),
    ...(isReassigned && {
      platformChange: { from: toPlatform(timetable, scheduledStop), to: platform },
    }),
    wheelchairAccess: timetable.getPatternWheelchairAccess(pattern),
    alertIds: evaluation.alerts.map(({ id }) => id),
  };
}
