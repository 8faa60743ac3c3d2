import { calculateDistanceMeters } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { ServiceDay } from '../timetable/timetable-calendar.ts';
import type { Route } from './route.ts';
import type { TripInstance } from './trip.ts';

/** Beyond either limit, a block's vehicle is assumed to leave service between two trips. */
const MAX_LAYOVER_S = 20 * 60;
const MAX_LAYOVER_DISTANCE_M = 200;

/** A trip of a network: `route.trips[tripIndex]`. */
export interface RouteTrip {
  readonly route: Route;
  readonly tripIndex: number;
}

/** The vehicle of `from` continues as `to`, and riders can stay on board. */
export interface Continuation {
  readonly from: RouteTrip;
  readonly to: RouteTrip;
}

function getLastPosition(timetable: Timetable, tripIndex: number): number {
  return timetable.getPatternStopCount(timetable.getTripPattern(tripIndex)) - 1;
}

function getScheduledLayoverS(timetable: Timetable, fromTrip: number, toTrip: number): number {
  const arrivalTime = timetable.getArrivalTime(fromTrip, getLastPosition(timetable, fromTrip));
  return timetable.getDepartureTime(toTrip, 0) - arrivalTime;
}

/** Returns the block's next trip on `serviceDay`, if it starts where and when `tripIndex` ends. */
function findBlockSuccessor(
  timetable: Timetable,
  tripIndex: number,
  serviceDay: ServiceDay,
): number | undefined {
  let next = timetable.findNextBlockTrip(tripIndex);
  while (
    next !== undefined &&
    !timetable.isPatternActive(timetable.getTripPattern(next), serviceDay)
  ) {
    next = timetable.findNextBlockTrip(next);
  }
  if (next === undefined) return undefined;

  const lastStop = timetable.getPatternStop(
    timetable.getTripPattern(tripIndex),
    getLastPosition(timetable, tripIndex),
  );
  const firstStop = timetable.getPatternStop(timetable.getTripPattern(next), 0);
  const distanceM = calculateDistanceMeters(
    timetable.getStop(lastStop),
    timetable.getStop(firstStop),
  );
  const layoverS = getScheduledLayoverS(timetable, tripIndex, next);
  return layoverS >= 0 && layoverS <= MAX_LAYOVER_S && distanceM <= MAX_LAYOVER_DISTANCE_M
    ? next
    : undefined;
}

/** Lists the trips that the vehicle continues as. The links of `transfers.txt` override its block. */
function listSuccessors(timetable: Timetable, { tripIndex, serviceDay }: TripInstance): number[] {
  const links = timetable.data.tripLinks.get(tripIndex) ?? [];
  const linkedTrips = links.filter((link) => link.staysOnBoard).map((link) => link.toTripIndex);
  if (linkedTrips.length > 0) return linkedTrips;

  const next = findBlockSuccessor(timetable, tripIndex, serviceDay);
  return next === undefined || links.some((link) => link.toTripIndex === next) ? [] : [next];
}

/** Lists the continuations between the trips of `routes`, which must be trips of `timetable`. */
export function listContinuations(timetable: Timetable, routes: readonly Route[]): Continuation[] {
  if (!timetable.hasContinuingTrips()) return [];

  const getKey = (tripIndex: number, dayNumber: number): number =>
    dayNumber * timetable.tripCount + tripIndex;
  const routeTrips = new Map<number, RouteTrip>();
  for (const route of routes) {
    route.trips.forEach(({ instance }, tripIndex) => {
      routeTrips.set(getKey(instance.tripIndex, instance.serviceDay.dayNumber), {
        route,
        tripIndex,
      });
    });
  }

  return [...routeTrips.values()].flatMap((from) => {
    const trip = getItem(from.route.trips, from.tripIndex);
    const { tripIndex, serviceDay } = trip.instance;
    return listSuccessors(timetable, trip.instance).flatMap((next) => {
      // A linked trip that starts before this one ends belongs to the next service day.
      const dayOffset = getScheduledLayoverS(timetable, tripIndex, next) < 0 ? 1 : 0;
      const to = routeTrips.get(getKey(next, serviceDay.dayNumber + dayOffset));
      if (!to) return [];
      // A delay that the next trip's times do not include would make the ride go back in time.
      const departureTime = getItem(to.route.trips, to.tripIndex).getDepartureTime(0);
      return departureTime >= trip.getArrivalTime(from.route.stopCount - 1) ? { from, to } : [];
    });
  });
}

function mirrorRouteTrip({ route, tripIndex }: RouteTrip): RouteTrip {
  return { route: route.getMirror(), tripIndex: route.trips.length - 1 - tripIndex };
}

export function mirrorContinuation({ from, to }: Continuation): Continuation {
  return { from: mirrorRouteTrip(to), to: mirrorRouteTrip(from) };
}
