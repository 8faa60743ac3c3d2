import {
  type BusLeg,
  getExpectedTime,
  type Itinerary,
  type Leg,
  type StopTime,
} from '@ochava/contract';

import { countClockMinutes, getItineraryTimes } from './itinerary-facts';

/** The remaining visits of a leg's trip. `stopTimes` is null if the trip no longer exists. */
export interface RideTrip extends Pick<BusLeg, 'tripId' | 'serviceDate'> {
  readonly stopTimes: readonly StopTime[] | null;
}

export function findLegTrip(trips: readonly RideTrip[], leg: BusLeg): RideTrip | undefined {
  return trips.find(
    ({ tripId, serviceDate }) => tripId === leg.tripId && serviceDate === leg.serviceDate,
  );
}

/** A temporary stop has the sequence number, and so the visit, of the stop that it replaces. */
export function findVisit(
  trips: readonly RideTrip[],
  leg: BusLeg,
  side: 'from' | 'to',
): StopTime | undefined {
  return findLegTrip(trips, leg)?.stopTimes?.find(
    ({ stopSequence }) => stopSequence === leg[side].stopSequence,
  );
}

function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

function shiftLeg<ModeLeg extends Leg>(leg: ModeLeg, offsetMs: number): ModeLeg {
  return {
    ...leg,
    start: shiftInstant(leg.start, offsetMs),
    end: shiftInstant(leg.end, offsetMs),
    intermediateStops: leg.intermediateStops.map((stop) => ({
      ...stop,
      arrivalTime: shiftInstant(stop.arrivalTime, offsetMs),
    })),
  };
}

/** Without a visit at the boarding stop, the leg keeps its times and is no longer realtime. */
function retimeRide(leg: BusLeg, trips: readonly RideTrip[], now: Date): BusLeg {
  const boardingVisit = findVisit(trips, leg, 'from');
  if (boardingVisit?.status === 'cancelled' || !boardingVisit) return { ...leg, realtime: false };

  const { time, isRealtime } = getExpectedTime(boardingVisit, now);
  // A visit has the arrival time, which precedes the leg's departure where the vehicle waits.
  if (!isRealtime && !leg.realtime) return leg;

  const shiftedLeg = shiftLeg(leg, time.getTime() - Date.parse(leg.start));
  const alightingVisit = findVisit(trips, leg, 'to');
  const end = alightingVisit && getExpectedTime(alightingVisit, now).time.toISOString();
  return { ...shiftedLeg, end: end ?? shiftedLeg.end, realtime: isRealtime };
}

/**
 * Gives the rides the times of `trips`. A walk or a bike ride moves with the ride before it or,
 * at the start of the itinerary, with the first ride.
 */
export function retimeItinerary(
  itinerary: Itinerary,
  trips: readonly RideTrip[],
  now: Date,
): Itinerary {
  const firstRide = itinerary.legs.find((leg) => leg.mode === 'bus');
  if (!firstRide) return itinerary;

  let offsetMs = Date.parse(retimeRide(firstRide, trips, now).start) - Date.parse(firstRide.start);
  const legs = itinerary.legs.map((leg) => {
    if (leg.mode !== 'bus') return shiftLeg(leg, offsetMs);
    const ride = retimeRide(leg, trips, now);
    offsetMs = Date.parse(ride.end) - Date.parse(leg.end);
    return ride;
  });
  const { start, end } = getItineraryTimes({ ...itinerary, legs });
  return {
    ...itinerary,
    legs,
    durationMin: Math.max(1, countClockMinutes(start, end)),
    laterDepartures: itinerary.laterDepartures.filter((time) => new Date(time) > now),
  };
}

export function clearRealtime(itinerary: Itinerary): Itinerary {
  return { ...itinerary, legs: itinerary.legs.map((leg) => ({ ...leg, realtime: false })) };
}
