import { findAddedService } from '../timetable/added-service.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { RealtimeSnapshot } from '../timetable/timetable-realtime.ts';
import { isUnknownLineIndex } from '../timetable/unknown-lines.ts';
import { createTrip, type Trip } from './trip.ts';

interface TimeWindow {
  readonly timetable: Timetable;
  readonly fromMs: number;
  readonly toMs: number;
}

/** Lists the added trips that overlap the time window. Each refers to the timetable of added trips. */
export function listAddedRuns(
  { timetable, fromMs, toMs }: TimeWindow,
  realtime: RealtimeSnapshot,
  nowMs: number,
): Trip[] {
  const service = findAddedService({ timetable, realtime, nowMs });
  if (!service) return [];
  return service.trips.flatMap(({ dayNumber, path, replacedTripIndex }, tripIndex) => {
    // Without a line, the trip's fare, alerts and transfer rules are unknown.
    if (isUnknownLineIndex(timetable, path.lineIndex)) return [];
    const serviceDay = timetable.getServiceDay(dayNumber);
    const update = service.realtime.findTripUpdate(tripIndex, dayNumber, nowMs);
    const isAdded = replacedTripIndex === null;
    const trip = createTrip(service.timetable, { tripIndex, serviceDay, update, isAdded }, fromMs);
    const isInWindow =
      trip.getArrivalTime(path.visits.length - 1) >= 0 &&
      trip.getDepartureTime(0) <= (toMs - fromMs) / 1000;
    return isInWindow ? trip : [];
  });
}
