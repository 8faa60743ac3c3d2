import type { Arrival } from '@ochava/contract';

import { findExpectedVisit, type ServiceState, toArrival } from './stop-visits.ts';
import { CAN_BOARD } from './timetable-data.ts';

interface ChangedArrivalsQuery {
  readonly stopIndexes: readonly number[];
  readonly startMs: number;
  readonly endMs: number;
}

/**
 * Lists the arrivals whose platform, pickup or headsign an update has changed. A vehicle that now
 * calls elsewhere is listed as skipped at its scheduled stop, so that riders there learn of it.
 */
export function listChangedArrivals(
  state: ServiceState,
  { stopIndexes, startMs, endMs }: ChangedArrivalsQuery,
): Arrival[] {
  const { timetable, realtime } = state;
  return realtime.changedTrips.flatMap((update) =>
    update.visitChanges.flatMap(({ position, stopIndex, flags }): Arrival | [] => {
      const { tripIndex, dayNumber } = update;
      const scheduledStop = timetable.getPatternStop(timetable.getTripPattern(tripIndex), position);
      const isCalling = stopIndexes.includes(stopIndex);
      if (!isCalling && !stopIndexes.includes(scheduledStop)) return [];
      if (update.isDeleted || (flags & CAN_BOARD) === 0) return [];

      const serviceDay = timetable.getServiceDay(dayNumber);
      const visit = findExpectedVisit(state, { tripIndex, serviceDay, position }, startMs);
      if (visit?.update !== update || visit.expectedMs > endMs) return [];

      const arrival = toArrival(state, visit);
      if (isCalling) return arrival;
      const { id: stopId, platformCode } = timetable.getStop(scheduledStop);
      return {
        ...arrival,
        stopId,
        platformCode,
        status: update.isCancelled ? 'cancelled' : 'skipped',
      };
    }),
  );
}
