import type { ArrivalsResponse } from '@ochava/contract';

import {
  type ExpectedVisit,
  findExpectedVisit,
  type ServiceState,
  toArrival,
} from './stop-visits.ts';
import type { Timetable } from './timetable.ts';
import { MILLISECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';

const ARRIVALS_PER_GROUP = 3;
const SEARCH_WINDOW_MS = MILLISECONDS_PER_DAY;

/** The indexes of the calls at one stop that allow boarding and share a line and a headsign. */
type CallGroup = readonly number[];

interface ArrivalsQuery {
  /** The id of a stop or of a parent station. */
  readonly stopId: string;
  /** An ISO 8601 instant. The default is `ServiceState.nowMs`. */
  readonly startTime?: string;
}

interface VisitSearch {
  readonly state: ServiceState;
  readonly startMs: number;
  readonly serviceDays: readonly ServiceDay[];
}

function groupCalls(timetable: Timetable, stopIndexes: readonly number[]): CallGroup[] {
  const calls = stopIndexes
    .flatMap((stopIndex) => timetable.listStopCalls(stopIndex))
    .filter((call) =>
      timetable.canBoard(timetable.getCallPattern(call), timetable.getCallPosition(call)),
    );
  const groups = Map.groupBy(calls, (call) => {
    const pattern = timetable.getCallPattern(call);
    const headsign = timetable.getHeadsign(pattern, timetable.getCallPosition(call));
    return `${timetable.getPatternLineIndex(pattern)} ${headsign}`;
  });
  return [...groups.values()];
}

/** Returns the index of the stop with id `stopId`, or otherwise those of that station's platforms. */
function findStopIndexes(timetable: Timetable, stopId: string): number[] {
  const stopIndex = timetable.findStopIndex(stopId);
  if (stopIndex !== undefined) return [stopIndex];
  return timetable.stops.flatMap(({ parentStationId }, index) =>
    parentStationId === stopId ? index : [],
  );
}

function insertByTime(visits: ExpectedVisit[], visit: ExpectedVisit): void {
  const index = visits.findLastIndex(({ expectedMs }) => expectedMs <= visit.expectedMs) + 1;
  visits.splice(index, 0, visit);
}

function findNextVisits(
  calls: CallGroup,
  { state, startMs, serviceDays }: VisitSearch,
): ExpectedVisit[] {
  const { timetable, realtime } = state;
  const visits: ExpectedVisit[] = [];
  let limitMs = startMs + SEARCH_WINDOW_MS;

  for (const serviceDay of serviceDays) {
    const earliestTime = (startMs - serviceDay.startMs) / 1000 - realtime.maxDelay;
    for (const call of calls) {
      const pattern = timetable.getCallPattern(call);
      if (!timetable.isPatternActive(pattern, serviceDay)) continue;

      const position = timetable.getCallPosition(call);
      const firstTrip = timetable.findFirstTrip(pattern, position, earliestTime);
      for (
        let tripIndex = firstTrip;
        tripIndex < timetable.getPatternTripEnd(pattern);
        tripIndex++
      ) {
        const earliestArrival = timetable.getArrivalTime(tripIndex, position) + realtime.minDelay;
        if (serviceDay.startMs + earliestArrival * 1000 > limitMs) break;

        const visit = findExpectedVisit(state, { tripIndex, serviceDay, position }, startMs);
        if (!visit || visit.expectedMs > limitMs) continue;
        insertByTime(visits, visit);
        if (visits.length > ARRIVALS_PER_GROUP) visits.pop();
        limitMs = visits[ARRIVALS_PER_GROUP - 1]?.expectedMs ?? limitMs;
      }
    }
  }
  return visits;
}

/**
 * Lists the next 3 arrivals per line and headsign within 24 hours of `startTime`, in time order.
 * Returns undefined if no stop or station has the id `stopId`.
 */
export function findArrivals(
  state: ServiceState,
  { stopId, startTime }: ArrivalsQuery,
): ArrivalsResponse | undefined {
  const { timetable, realtime, nowMs } = state;
  const stopIndexes = findStopIndexes(timetable, stopId);
  if (stopIndexes.length === 0) return undefined;

  const startMs = startTime ? Date.parse(startTime) : nowMs;
  const serviceDays = timetable.listServiceDays(
    startMs - realtime.maxDelay * 1000,
    startMs + SEARCH_WINDOW_MS,
  );
  const arrivals = groupCalls(timetable, stopIndexes)
    .flatMap((calls) => findNextVisits(calls, { state, startMs, serviceDays }))
    .sort((left, right) => left.expectedMs - right.expectedMs)
    .map((visit) => toArrival(state, visit));
  return { arrivals, serverTime: new Date(nowMs).toISOString() };
}
