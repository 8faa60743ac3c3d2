import {
  type Point,
  resolveLineReference,
  resolveStopReference,
  type Stop,
  type TripResponse,
} from '@ochava/contract';

import type { GuidanceUpdate } from './announcement';
import { isVisitAtStop, updateDisruptions } from './disruptions';
import { type GuidanceState, isBoardingPending } from './guidance-state';
import type { GuidedBusLeg, StopSign } from './guided-leg';
import type { NetworkData } from './stop-details';

interface VisitReference {
  readonly lineId: string;
  readonly stopId: string;
  readonly stopSequence: number;
}

/** Returns true if `trip` has another line, or another stop at the visit's position. */
export function isVisitMismatched(visit: VisitReference, trip: TripResponse): boolean {
  const visits = trip.stopTimes.filter(({ stopSequence }) => stopSequence === visit.stopSequence);
  const hasOtherStop =
    visits.length > 0 && !visits.some((other) => isVisitAtStop(other, visit.stopId));
  return trip.lineId !== visit.lineId || hasOtherStop;
}

export function listRideVisits(leg: GuidedBusLeg): [VisitReference, VisitReference] {
  const { lineId } = leg;
  return [
    { lineId, stopId: leg.fromStopId, stopSequence: leg.from.stopSequence },
    { lineId, stopId: leg.toStopId, stopSequence: leg.to.stopSequence },
  ];
}

/** Returns the ride with today's ids, or null if its line or one of its two stops is gone. */
function resolveRide(leg: GuidedBusLeg, { stops, lines }: NetworkData): GuidedBusLeg | null {
  const resolveStop = (
    id: string,
    { name, lat, lon }: Point & { name: string },
    sign?: StopSign | null,
  ): Stop | undefined =>
    resolveStopReference({ id, name, lat, lon, code: sign?.code ?? undefined }, stops);

  const line = resolveLineReference(leg.line, lines);
  const fromStop = resolveStop(leg.fromStopId, leg.from, leg.boardingSign);
  const toStop = resolveStop(leg.toStopId, leg.to, leg.alightingSign);
  // A stop without a sign is a detour's temporary stop, which no timetable lists.
  if (!line || (leg.boardingSign && !fromStop) || (leg.alightingSign && !toStop)) return null;

  const resolveId = <Visit extends Point & { stopId: string; name: string }>(
    visit: Visit,
  ): Visit => ({
    ...visit,
    stopId: resolveStop(visit.stopId, visit)?.id ?? visit.stopId,
  });
  return {
    ...leg,
    lineId: line.id,
    line: { ...leg.line, id: line.id },
    fromStopId: fromStop?.id ?? leg.fromStopId,
    toStopId: toStop?.id ?? leg.toStopId,
    intermediateStops: leg.intermediateStops.map(resolveId),
    onwardStops: leg.onwardStops?.map(resolveId) ?? null,
  };
}

/**
 * Makes the rides follow their stops and lines into the timetable of `network`, and reports a ride
 * that cannot be followed: its line or a stop is gone, or its trip id now means another line.
 */
export function followTimetable(
  state: GuidanceState,
  network: NetworkData,
  trips: readonly TripResponse[],
): GuidanceUpdate {
  const resolvedLegs = state.legs.map((leg) =>
    leg.mode === 'bus' ? resolveRide(leg, network) : leg,
  );
  const legs = state.legs.map((leg, legIndex) => resolvedLegs[legIndex] ?? leg);
  return updateDisruptions({ ...state, legs }, (legIndex) => {
    const leg = resolvedLegs[legIndex];
    const trip = trips.find(({ tripId }) => tripId === leg?.tripId);
    const isOtherTrip = trip !== undefined && trip.lineId !== leg?.lineId;
    return { timetableChanged: !leg || (isOtherTrip && isBoardingPending(state, legIndex)) };
  });
}
