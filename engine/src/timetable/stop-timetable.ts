import { type Departure, type StopTimetable, toWallClock } from '@ochava/contract';

import { findStopCalls } from './stop-calls.ts';
import type { Timetable } from './timetable.ts';
import { isDayPublished, parseServiceDate, type ServiceDay } from './timetable-calendar.ts';

interface StopTimetableQuery {
  /** The id of a stop or of a parent station. */
  readonly stopId: string;
  /** `YYYY-MM-DD`. The default is the city's date at `nowMs`. */
  readonly serviceDate?: string;
}

function listCallDepartures(timetable: Timetable, call: number, day: ServiceDay): Departure[] {
  const pattern = timetable.getCallPattern(call);
  if (!timetable.isPatternActive(pattern, day)) return [];

  const position = timetable.getCallPosition(call);
  const firstTrip = timetable.getPatternTripStart(pattern);
  return Array.from({ length: timetable.getPatternTripEnd(pattern) - firstTrip }, (_, offset) => ({
    lineId: timetable.getPatternLine(pattern).summary.id,
    directionId: timetable.getPatternDirection(pattern),
    headsign: timetable.getHeadsign(pattern, position),
    tripId: timetable.getTripId(firstTrip + offset),
    departureTime: new Date(
      day.startMs + timetable.getDepartureTime(firstTrip + offset, position) * 1000,
    ).toISOString(),
  }));
}

/**
 * Lists the scheduled departures of one service day in time order, including those after midnight.
 * Returns undefined if no stop or station has the id `stopId`.
 */
export function findStopTimetable(
  { timetable, nowMs }: { readonly timetable: Timetable; readonly nowMs: number },
  query: StopTimetableQuery,
): StopTimetable | undefined {
  const stopCalls = findStopCalls(timetable, query.stopId);
  if (!stopCalls) return undefined;

  const serviceDate =
    query.serviceDate ??
    toWallClock(new Date(nowMs), timetable.timeZone).toISOString().slice(0, 10);
  const day = timetable.getServiceDay(parseServiceDate(serviceDate));
  const departures = stopCalls.boardingCalls
    .flatMap((call) => listCallDepartures(timetable, call, day))
    .sort((left, right) => Date.parse(left.departureTime) - Date.parse(right.departureTime));
  const isPublished = isDayPublished(timetable.data.services, day.dayNumber);
  const lines = new Set(
    stopCalls.boardingCalls.map(
      (call) => timetable.getPatternLine(timetable.getCallPattern(call)).summary,
    ),
  );
  return { stop: stopCalls.stop, serviceDate, isPublished, lines: [...lines], departures };
}
