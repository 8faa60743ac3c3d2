import type { Route } from './route.ts';
import type { Trip } from './trip.ts';

/** The part of a journey that is spent on one trip. */
export interface Ride {
  readonly route: Route;
  readonly trip: Trip;
  readonly boardingPosition: number;
  readonly alightingPosition: number;
  /** Whether the previous ride's vehicle continues as this trip, so that there is no transfer. */
  readonly staysOnBoard: boolean;
}

/**
 * A journey has at least one ride, in travel order. Consecutive rides share a vehicle or a transfer.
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

/** The result's `staysOnBoard` is false, because only `mirrorJourney` knows the adjacent ride. */
export function mirrorRide({ route, trip, boardingPosition, alightingPosition }: Ride): Ride {
  const lastPosition = route.stopCount - 1;
  return {
    route: route.getMirror(),
    trip: trip.getMirror(route.stopCount),
    boardingPosition: lastPosition - alightingPosition,
    alightingPosition: lastPosition - boardingPosition,
    staysOnBoard: false,
  };
}

export function mirrorJourney(journey: Journey): Journey {
  return journey
    .map((ride, index) => ({
      ...mirrorRide(ride),
      staysOnBoard: journey[index + 1]?.staysOnBoard ?? false,
    }))
    .reverse();
}

export function countBoardings(journey: Journey): number {
  return journey.filter(({ staysOnBoard }) => !staysOnBoard).length;
}
