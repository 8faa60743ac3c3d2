import type { Arrival, TripResponse } from '@ochava/contract';

import { findExpectedVisit, type ServiceState,toArrival } from './stop-visits.ts';
import { parseServiceDate } from './timetable-calendar.ts';
import { toVehiclePosition } from './vehicles.ts';

/** Returns a trip's vehicle and remaining stop times, or undefined if it does not run on `serviceDate`. */
export function findTripProgress(
  state: ServiceState,
  tripId: string,
  serviceDate: string,
): TripResponse | undefined {
  const { timetable, realtime, nowMs } = state;
  const tripIndex = timetable.findTripIndex(tripId);
  if (tripIndex === undefined) return undefined;
  const pattern = timetable.getTripPattern(tripIndex);
  const serviceDay = timetable.getServiceDay(parseServiceDate(serviceDate));
  if (!timetable.isPatternActive(pattern, serviceDay)) return undefined;

  const stopTimes: Arrival[] = [];
  for (let position = 0; position < timetable.getPatternStopCount(pattern); position++) {
    const visit = findExpectedVisit(state, { tripIndex, serviceDay, position }, nowMs);
    if (visit) stopTimes.push(toArrival(state, visit));
  }

  const line = timetable.getPatternLine(pattern).summary;
  const vehicle = realtime.findVehicle(tripIndex, serviceDay.dayNumber, nowMs);
  return {
    tripId,
    serviceDate,
    lineId: line.id,
    line,
    directionId: timetable.getPatternDirection(pattern),
    headsign: stopTimes[0]?.headsign ?? timetable.getHeadsign(pattern, 0),
    vehicleId: vehicle?.vehicleId ?? stopTimes[0]?.vehicleId ?? null,
    vehiclePosition: vehicle ? toVehiclePosition(vehicle) : null,
    stopTimes,
    serverTime: new Date(nowMs).toISOString(),
  };
}
