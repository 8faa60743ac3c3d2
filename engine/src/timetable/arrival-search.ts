import type { Arrival } from '@ochava/contract';

import {
  describeVisit,
  type ExpectedVisit,
  findExpectedVisit,
  type ServiceState,
} from './stop-visits.ts';
import type { Timetable } from './timetable.ts';
import { MILLISECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';

const ARRIVALS_PER_GROUP = 3;
const SEARCH_WINDOW_MS = MILLISECONDS_PER_DAY;

/** The indexes of the calls at one stop that allow boarding and share a line and a headsign. */
type CallGroup = readonly number[];

interface Search {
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

/** The call groups by stop id. A parent station has those of all its platforms. */
export function indexCallGroups(timetable: Timetable): ReadonlyMap<string, readonly CallGroup[]> {
  const groupsById = new Map<string, CallGroup[]>();
  const platformsByStation = Map.groupBy(
    timetable.stops.keys(),
    (index) => timetable.getStop(index).parentStationId,
  );
  for (const [stationId, stopIndexes] of platformsByStation) {
    if (stationId !== null) groupsById.set(stationId, groupCalls(timetable, stopIndexes));
  }
  timetable.stops.forEach(({ id }, index) => groupsById.set(id, groupCalls(timetable, [index])));
  return groupsById;
}

function insertByTime(visits: ExpectedVisit[], visit: ExpectedVisit): void {
  const index = visits.findLastIndex(({ expectedMs }) => expectedMs <= visit.expectedMs) + 1;
  if (index === visits.length) visits.push(visit);
  else visits.splice(index, 0, visit);
}

function findNextVisits(
  calls: CallGroup,
  { state, startMs, serviceDays }: Search,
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

/** The next 3 arrivals of each group within 24 hours of `startMs`, in time order. */
export function findArrivals(
  state: ServiceState,
  groups: readonly CallGroup[],
  startMs: number,
): Arrival[] {
  const { timetable, realtime } = state;
  const serviceDays = timetable.listServiceDays(
    startMs - realtime.maxDelay * 1000,
    startMs + SEARCH_WINDOW_MS,
  );
  const visits: ExpectedVisit[] = [];
  for (const calls of groups) {
    visits.push(...findNextVisits(calls, { state, startMs, serviceDays }));
  }
  return visits
    .sort((left, right) => left.expectedMs - right.expectedMs)
    .map((visit) => describeVisit(state, visit));
}
