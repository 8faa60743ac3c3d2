import {
  type Arrival,
  type ArrivalsBatch,
  type ArrivalsResponse,
  findBoardingClosure,
  findNextOccurrence,
  type StopArrivals,
} from '@ochava/contract';

import { findAddedService } from './added-service.ts';
import { listChangedArrivals } from './changed-arrivals.ts';
import { findBoardingStop, findStopCalls } from './stop-calls.ts';
import {
  type ExpectedVisit,
  findExpectedVisit,
  type ServiceState,
  toArrival,
} from './stop-visits.ts';
import type { Timetable } from './timetable.ts';
import { isDayPublished, MILLISECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';
import { findVisitChange } from './timetable-realtime.ts';

const ARRIVALS_PER_GROUP = 3;
const BATCH_ARRIVALS_PER_GROUP = 2;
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
  readonly maxCount: number;
}

function groupCalls(timetable: Timetable, calls: readonly number[]): CallGroup[] {
  const groups = Map.groupBy(calls, (call) => {
    const pattern = timetable.getCallPattern(call);
    const headsign = timetable.getHeadsign(pattern, timetable.getCallPosition(call));
    return `${timetable.getPatternLineIndex(pattern)} ${headsign}`;
  });
  return [...groups.values()];
}

function insertByTime(visits: ExpectedVisit[], visit: ExpectedVisit): void {
  const index = visits.findLastIndex(({ expectedMs }) => expectedMs <= visit.expectedMs) + 1;
  visits.splice(index, 0, visit);
}

function findNextVisits(
  calls: CallGroup,
  { state, startMs, serviceDays, maxCount }: VisitSearch,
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
        // `listChangedArrivals` lists the changed visits.
        if (visit.update?.isDeleted || findVisitChange(visit.update, position)) continue;
        insertByTime(visits, visit);
        if (visits.length > maxCount) visits.pop();
        limitMs = visits[maxCount - 1]?.expectedMs ?? limitMs;
      }
    }
  }
  return visits;
}

function createVisitSearch(state: ServiceState, startMs: number, maxCount: number): VisitSearch {
  const serviceDays = state.timetable.listServiceDays(
    startMs - state.realtime.maxDelay * 1000,
    startMs + SEARCH_WINDOW_MS,
  );
  return { state, startMs, serviceDays, maxCount };
}

function findNextArrivals(calls: CallGroup, search: VisitSearch): Arrival[] {
  return findNextVisits(calls, search).map((visit) => toArrival(search.state, visit));
}

/** Returns the end of the closure that prevents boarding `arrival`: Infinity if it has none, and null without a closure. */
function findClosureEndMs({ alerts }: ServiceState, arrival: Arrival): number | null {
  const time = new Date(arrival.arrivalTime);
  const closure = findBoardingClosure(alerts, { ...arrival, time });
  return closure && (findNextOccurrence(closure.alert, time)?.end?.getTime() ?? Infinity);
}

/** If alerts close all of a group's `arrivals`, finds the first later one that is not closed. */
function findArrivalAfterClosure(
  calls: CallGroup,
  arrivals: readonly Arrival[],
  { state, startMs }: VisitSearch,
): Arrival | undefined {
  if (arrivals.some((arrival) => findClosureEndMs(state, arrival) === null)) return undefined;

  let arrival = arrivals.at(-1);
  while (arrival) {
    const endMs = findClosureEndMs(state, arrival);
    if (endMs === null) return arrival;
    if (endMs > startMs + SEARCH_WINDOW_MS) return undefined;
    [arrival] = findNextArrivals(calls, createVisitSearch(state, endMs, 1));
  }
  return undefined;
}

/** Lists the arrivals that realtime data has added to a stop or changed there. */
function listUnscheduledArrivals(
  stopId: string,
  stopIndexes: readonly number[],
  { state, startMs, maxCount }: VisitSearch,
): Arrival[] {
  const query = { stopIndexes, startMs, endMs: startMs + SEARCH_WINDOW_MS };
  const changedArrivals = listChangedArrivals(state, query);
  const addedService = findAddedService(state);
  if (!addedService) return changedArrivals;

  const { timetable, trips } = addedService;
  const search = createVisitSearch({ ...state, ...addedService }, startMs, maxCount);
  const addedArrivals = groupCalls(timetable, findStopCalls(timetable, stopId)?.boardingCalls ?? [])
    .flatMap((calls) => findNextArrivals(calls, search))
    .concat(listChangedArrivals(search.state, query))
    .map((arrival) => {
      const trip = trips.find(({ tripId }) => tripId === arrival.tripId);
      return trip?.replacedTripIndex === null ? { ...arrival, isAdded: true } : arrival;
    });
  return [...changedArrivals, ...addedArrivals];
}

/** Sorts `arrivals` by time, and keeps the first `maxCount` of each line and headsign. */
function selectFirstArrivals(arrivals: Arrival[], maxCount: number): Arrival[] {
  const counts = new Map<string, number>();
  return arrivals
    .sort((left, right) => Date.parse(left.arrivalTime) - Date.parse(right.arrivalTime))
    .filter(({ lineId, headsign }) => {
      const key = `${lineId} ${headsign}`;
      const count = counts.get(key) ?? 0;
      counts.set(key, count + 1);
      return count < maxCount;
    });
}

function isWindowPublished({ state, serviceDays }: VisitSearch): boolean {
  const lastDay = serviceDays.at(-1);
  return lastDay !== undefined && isDayPublished(state.timetable.data.services, lastDay.dayNumber);
}

function findStopArrivals(stopId: string, search: VisitSearch): StopArrivals | undefined {
  const { timetable } = search.state;
  const stopCalls = findStopCalls(timetable, stopId);
  if (!stopCalls) return undefined;

  const groups = groupCalls(timetable, stopCalls.boardingCalls).map((calls) => ({
    calls,
    arrivals: findNextArrivals(calls, search),
  }));
  const arrivals = selectFirstArrivals(
    [
      ...groups.flatMap((group) => group.arrivals),
      ...listUnscheduledArrivals(stopId, stopCalls.stopIndexes, search),
    ],
    search.maxCount,
  );
  const isDropOffOnly = stopCalls.calls.length > 0 && groups.length === 0 && arrivals.length === 0;
  return {
    stop: stopCalls.stop,
    arrivals,
    arrivalsAfterClosure: groups.flatMap(
      (group) => findArrivalAfterClosure(group.calls, group.arrivals, search) ?? [],
    ),
    isDropOffOnly,
    boardingStop: isDropOffOnly ? findBoardingStop(timetable, stopCalls) : null,
    ...(arrivals.length === 0 && !isWindowPublished(search) && { isUnpublished: true }),
  };
}

/**
 * Lists the next 3 arrivals per line and headsign within 24 hours of `startTime`, in time order.
 * Returns undefined if no stop or station has the id `stopId`.
 */
export function findArrivals(
  state: ServiceState,
  { stopId, startTime }: ArrivalsQuery,
): ArrivalsResponse | undefined {
  const startMs = startTime ? Date.parse(startTime) : state.nowMs;
  const result = findStopArrivals(stopId, createVisitSearch(state, startMs, ARRIVALS_PER_GROUP));
  return result && { ...result, serverTime: new Date(state.nowMs).toISOString() };
}

/** Lists the next 2 arrivals per line and headsign at each of `stopIds`, and omits unknown ids. */
export function findArrivalsBatch(state: ServiceState, stopIds: readonly string[]): ArrivalsBatch {
  const search = createVisitSearch(state, state.nowMs, BATCH_ARRIVALS_PER_GROUP);
  return {
    stops: [...new Set(stopIds)].flatMap((stopId) => findStopArrivals(stopId, search) ?? []),
    serverTime: new Date(state.nowMs).toISOString(),
  };
}
