import type { Itinerary } from '@ochava/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import type { TripTime } from '@/core/transit/trip-request';

import { getItineraryTimes } from './itinerary-facts';

/** An itinerary that starts at the time of its request is still valid until the next refresh. */
const DEPARTURE_TOLERANCE_MS = 30_000;
/** The step of "Earlier" and "Later" for itineraries that follow no timetable. */
const UNSCHEDULED_STEP_MS = 15 * millisecondsInMinute;

export type ChosenTime = Exclude<TripTime, { kind: 'now' }>;

export function hasVehicle({ legs }: Itinerary): boolean {
  return legs.some(({ mode }) => mode === 'bus');
}

/** Lists the itineraries whose start has not passed. */
export function listCatchableItineraries(
  itineraries: readonly Itinerary[],
  now: Date,
): Itinerary[] {
  return itineraries.filter(
    (itinerary) =>
      getItineraryTimes(itinerary).start.getTime() + DEPARTURE_TOLERANCE_MS >= now.getTime(),
  );
}

/** Returns the whole minutes until the itinerary starts, rounded down so that the rider is not late. */
export function getMinutesToLeave(itinerary: Itinerary, now: Date): number {
  const remainingMs = getItineraryTimes(itinerary).start.getTime() - now.getTime();
  return Math.max(0, Math.floor(remainingMs / millisecondsInMinute));
}

/** Returns the earliest arrival of `itineraries` if it is after `deadline`, otherwise null. */
export function findMissedArrival(
  deadline: string,
  itineraries: readonly Itinerary[],
): Date | null {
  const arrivalMs = Math.min(
    ...itineraries.map((itinerary) => getItineraryTimes(itinerary).end.getTime()),
  );
  return itineraries.length > 0 && arrivalMs > Date.parse(deadline) ? new Date(arrivalMs) : null;
}

/** Returns the last instant at which a rider can leave and catch the first vehicle without waiting. */
function getLatestStartMs(itinerary: Itinerary): number {
  const startMs = getItineraryTimes(itinerary).start.getTime();
  const rideIndex = itinerary.legs.findIndex(({ mode }) => mode === 'bus');
  const ride = itinerary.legs[rideIndex];
  const accessLeg = itinerary.legs[rideIndex - 1];
  return ride && accessLeg ? startMs + Date.parse(ride.start) - Date.parse(accessLeg.end) : startMs;
}

/**
 * Returns the times that "Earlier" and "Later" request. Each steps past one itinerary only, so that
 * no departure of a frequent line is skipped.
 *
 * @param itineraries - The results for `time`; at least one.
 */
export function getAdjacentTimes(
  time: TripTime,
  itineraries: readonly Itinerary[],
): { readonly earlier: ChosenTime; readonly later: ChosenTime } {
  const scheduled = itineraries.filter(hasVehicle);
  const candidates = scheduled.length > 0 ? scheduled : itineraries;
  const stepMs = scheduled.length > 0 ? millisecondsInMinute : UNSCHEDULED_STEP_MS;
  const selectBest = time.kind === 'arriveBy' ? Math.max : Math.min;
  const startMs = selectBest(...candidates.map(getLatestStartMs));
  const endMs = selectBest(...candidates.map(getItineraryTimes).map(({ end }) => end.getTime()));
  return {
    earlier: { kind: 'arriveBy', instant: new Date(endMs - stepMs).toISOString() },
    later: { kind: 'departAt', instant: new Date(startMs + stepMs).toISOString() },
  };
}
