import { findArrivals } from '@ochava/engine/timetable/arrival-search.ts';
import type { ServiceState } from '@ochava/engine/timetable/stop-visits.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { toClockTime, toInstant } from '../../engine/test/build-disruption.ts';
import {
  buildPlannerData,
  createPoint,
  createTestPlanner,
  formatItineraries,
} from '../../engine/test/plan-test-trip.ts';
import { resolveTestMessage } from './realtime-messages.ts';

export const NO_DATA = 2;
export const NOW_MS = Date.parse(toInstant('08:00'));

const CITY = {
  lines: {
    120: ['A 08:00, B 08:03, C 08:06, E 08:10', 'A 08:20, B 08:23, C 08:26, E 08:30'],
    107: 'B2 12:00, G 12:30',
  },
  stops: { B2: createPoint(1020, 0) },
};

export const timetable = new Timetable(buildPlannerData(CITY).timetable);
export const planTrip = createTestPlanner(CITY);

export function toSeconds(clockTime: string): number {
  return Date.parse(toInstant(clockTime)) / 1000;
}

/** Parses stop times such as `A 08:05, B 08:08`. */
export function parseStopTimes(text: string) {
  return text.split(', ').map((visit) => {
    const [stopId, clockTime = ''] = visit.split(' ');
    return { stopId, arrival: { time: toSeconds(clockTime) } };
  });
}

export function createState(
  updates: transit_realtime.ITripUpdate[],
  source = timetable,
): ServiceState {
  const realtime = resolveTestMessage(
    source,
    updates.map((tripUpdate) => ({ tripUpdate })),
    NOW_MS,
  );
  return { timetable: source, realtime, alerts: [], nowMs: NOW_MS };
}

export function listArrivals(state: ServiceState, stopId: string, startTime?: string) {
  const arrivals = findArrivals(state, { stopId, startTime })?.arrivals ?? [];
  return arrivals.filter(({ arrivalTime }) => arrivalTime < toInstant('10:00'));
}

export function listTimes(...parameters: Parameters<typeof listArrivals>) {
  return listArrivals(...parameters).map(({ arrivalTime }) => toClockTime(arrivalTime));
}

export function planFirstItinerary({ realtime }: ServiceState, request = {}) {
  return formatItineraries(planTrip(request, { tripUpdates: realtime.tripUpdates }))[0];
}
