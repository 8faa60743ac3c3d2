import type { Arrival, TripResponse } from '@ochava/contract';

import { findAddedService } from './added-service.ts';
import { findExpectedVisit, type ServiceState, toArrival } from './stop-visits.ts';
import { parseServiceDate } from './timetable-calendar.ts';
import { toVehiclePosition } from './vehicles.ts';

function describeProgress(
  state: ServiceState,
  tripIndex: number,
  serviceDate: string,
): TripResponse | undefined {
  const { timetable, realtime, nowMs } = state;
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
    tripId: timetable.getTripId(tripIndex),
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

/** Describes the added trip that has the id `tripId`, or that runs in place of that scheduled trip. */
function findAddedProgress(
  state: ServiceState,
  tripId: string,
  serviceDate: string,
): TripResponse | undefined {
  const addedService = findAddedService(state);
  if (!addedService) return undefined;

  const dayNumber = parseServiceDate(serviceDate);
  const scheduledIndex = state.timetable.findTripIndex(tripId);
  const isReplaced =
    scheduledIndex !== undefined &&
    state.realtime.findTripUpdate(scheduledIndex, dayNumber, state.nowMs)?.isDeleted;
  const tripIndex = addedService.trips.findIndex(
    (trip) =>
      trip.dayNumber === dayNumber &&
      (isReplaced ? trip.replacedTripIndex === scheduledIndex : trip.tripId === tripId),
  );
  return tripIndex === -1
    ? undefined
    : describeProgress({ ...state, ...addedService }, tripIndex, serviceDate);
}

/**
 * Returns a trip's vehicle and remaining stop times, or undefined if it does not run on
 * `serviceDate`. The scheduled stops that a replacement trip omits are listed as skipped.
 */
export function findTripProgress(
  state: ServiceState,
  tripId: string,
  serviceDate: string,
): TripResponse | undefined {
  const tripIndex = state.timetable.findTripIndex(tripId);
  const scheduled =
    tripIndex === undefined ? undefined : describeProgress(state, tripIndex, serviceDate);
  const added = findAddedProgress(state, tripId, serviceDate);
  if (!added || !scheduled) return added ?? scheduled;

  const servedSequences = new Set(
    state.realtime.addedTrips
      .filter(({ replacedTripIndex }) => replacedTripIndex === tripIndex)
      .flatMap(({ path }) => path.visits.map(({ stopSequence }) => stopSequence)),
  );
  const omittedStopTimes = scheduled.stopTimes
    .filter(({ stopSequence }) => !servedSequences.has(stopSequence))
    .map((stopTime) => ({ ...stopTime, status: 'skipped' as const }));
  const stopTimes = [...added.stopTimes, ...omittedStopTimes].sort((left, right) =>
    left.arrivalTime.localeCompare(right.arrivalTime),
  );
  return { ...added, tripId, stopTimes };
}
