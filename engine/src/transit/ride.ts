import type { Route } from './route.ts';
import type { Trip } from './trip.ts';

/** The part of a journey that is spent on one vehicle. */
export interface Ride {
  readonly route: Route;
  readonly trip: Trip;
  readonly boardingPosition: number;
  readonly alightingPosition: number;
}

/**
 * A journey has at least one ride, in travel order. Consecutive rides share a stop or one footpath.
 */
export type Journey = readonly Ride[];

export function getBoardingStop({ route, boardingPosition }: Ride): number {
  return route.getStop(boardingPosition);
}

export function getAlightingStop({ route, alightingPosition }: Ride): number {
  return route.getStop(alightingPosition);
}

export function getBoardingTime({ trip, boardingPosition }: Ride): number {
  return trip.getDepartureTime(boardingPosition);
}

export function getAlightingTime({ trip, alightingPosition }: Ride): number {
  return trip.getArrivalTime(alightingPosition);
}

export function mirrorRide({ route, trip, boardingPosition, alightingPosition }: Ride): Ride {
  const lastPosition = route.stopCount - 1;
  return {
    route: route.getMirror(),
    trip: trip.getMirror(route.stopCount),
    boardingPosition: lastPosition - alightingPosition,
    alightingPosition: lastPosition - boardingPosition,
  };
}
