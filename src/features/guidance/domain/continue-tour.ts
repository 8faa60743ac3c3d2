import type { Itinerary, Leg } from '@ochava/contract';

import { createRouteState } from './advance-guidance';
import { type GuidanceUpdate, listLegStartAnnouncements } from './announcement';
import { type Clock, type GuidanceState, hasArrived, type TourPlace } from './guidance-state';
import { createGuidedLeg, getLegDurationMs } from './guided-leg';

function startLegAt(leg: Leg, now: Date): Leg {
  const end = new Date(now.getTime() + getLegDurationMs(leg));
  return { ...leg, start: now.toISOString(), end: end.toISOString() };
}

function startWayTo(
  state: GuidanceState,
  { name, itinerary }: TourPlace,
  clock: Clock,
): GuidanceState {
  const legs = itinerary.legs.map((leg) => createGuidedLeg(startLegAt(leg, clock.now)));
  return {
    ...state,
    ...createRouteState(legs, { legIndex: 0, alongM: 0 }, clock.deviceNowMs),
    itineraryId: itinerary.id,
    destinationName: name,
  };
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

  const nextState = startWayTo({ ...state, tour }, nextPlace, clock);
  return continueTour(
    {
      state: nextState,
      announcements: [...announcements, ...listLegStartAnnouncements(nextState)],
    },
    clock,
  );
}

/** Returns the place after the one that guidance leads to. */
export function getFollowingPlace({ tour }: GuidanceState): TourPlace | undefined {
  return tour?.places[tour.visitedCount + 1];
}

/** Leaves out the place that guidance leads to. `itinerary` leads from the rider to the following one. */
export function skipPlace(
  state: GuidanceState,
  itinerary: Itinerary,
  clock: Clock,
): GuidanceUpdate {
  const followingPlace = getFollowingPlace(state);
  if (!state.tour || !followingPlace) return { state, announcements: [] };

  const { places, visitedCount } = state.tour;
  const tour = {
    places: places.map((place, index) =>
      index === visitedCount ? { ...place, isSkipped: true } : place,
    ),
    visitedCount: visitedCount + 1,
  };
  const nextState = startWayTo({ ...state, tour }, { ...followingPlace, itinerary }, clock);
  return {
    state: nextState,
    announcements: [{ kind: 'start' }, ...listLegStartAnnouncements(nextState)],
  };
}
