import type { Leg } from '@ochava/contract';

import { createRouteState } from './advance-guidance';
import { type GuidanceUpdate, listLegStartAnnouncements } from './announcement';
import { type Clock, hasArrived } from './guidance-state';
import { createGuidedLeg, getLegDurationMs } from './guided-leg';

function startLegAt(leg: Leg, now: Date): Leg {
  const end = new Date(now.getTime() + getLegDurationMs(leg));
  return { ...leg, start: now.toISOString(), end: end.toISOString() };
}

/**
 * Turns the arrival at a place of a tour into its text and the way to the next place. Only one way
 * is tracked at a time, so a tour that crosses itself cannot skip a place.
 */
export function continueTour(update: GuidanceUpdate, clock: Clock): GuidanceUpdate {
  const { state } = update;
  const place = state.tour?.places[state.tour.visitedCount];
  if (!state.tour || !place || !hasArrived(state)) return update;

  const tour = { ...state.tour, visitedCount: state.tour.visitedCount + 1 };
  const nextPlace = tour.places[tour.visitedCount];
  const announcements = [
    ...update.announcements.filter(({ kind }) => kind !== 'arrived' && kind !== 'start'),
    { kind: 'tourPlace', place, isLast: !nextPlace } as const,
  ];
  if (!nextPlace) return { state: { ...state, tour }, announcements };

  const legs = nextPlace.itinerary.legs.map((leg) => createGuidedLeg(startLegAt(leg, clock.now)));
  const nextState = {
    ...state,
    ...createRouteState(legs, { legIndex: 0, alongM: 0 }, clock.deviceNowMs),
    itineraryId: nextPlace.itinerary.id,
    destinationName: nextPlace.name,
    tour,
  };
  return continueTour(
    {
      state: nextState,
      announcements: [...announcements, ...listLegStartAnnouncements(nextState)],
    },
    clock,
  );
}
