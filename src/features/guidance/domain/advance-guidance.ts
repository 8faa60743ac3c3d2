import type { Itinerary } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import {
  type Announcement,
  type GuidanceUpdate,
  listLegStartAnnouncements,
  listProgressAnnouncements,
} from './announcement';
import { type GuidanceState, hasArrived } from './guidance-state';
import { createGuidedLeg } from './guided-leg';
import { matchFixToRoute, skipCompletedLegs } from './route-matching';
import { ESTIMATION_DELAY_MS, isSignalInterrupted, markLocationUncertain } from './signal-loss';

const MAX_ACCURACY_M = 50;

export function createGuidance(
  itinerary: Itinerary,
  destinationName: string,
  deviceNowMs: number,
): GuidanceUpdate {
  const legs = itinerary.legs.map(createGuidedLeg);
  const state: GuidanceState = {
    itineraryId: itinerary.id,
    destinationName,
    legs,
    position: skipCompletedLegs(legs, { legIndex: 0, alongM: 0 }),
    positionTimeMs: deviceNowMs,
    pendingMatch: null,
    lastAccurateFixMs: deviceNowMs,
    firstUnmatchedFixMs: null,
    isLocationUncertain: false,
    isOffRoute: false,
    isFinalApproachEstimated: false,
    estimatedLegIndex: null,
    arrivingVehicleLegIndex: null,
    disruptions: [],
  };
  return { state, announcements: listLegStartAnnouncements(state) };
}

function applyAccurateFix(state: GuidanceState, fix: LocationFix): GuidanceState {
  // The duration of a signal loss does not count toward the off-route delay.
  const firstUnmatchedFixMs = isSignalInterrupted(state, fix.timestampMs)
    ? null
    : state.firstUnmatchedFixMs;
  const matchedState = matchFixToRoute({ ...state, firstUnmatchedFixMs }, fix);
  const isEstimateSuperseded =
    matchedState.position.legIndex !== state.position.legIndex ||
    fix.timestampMs - matchedState.positionTimeMs < ESTIMATION_DELAY_MS;
  return {
    ...matchedState,
    lastAccurateFixMs: fix.timestampMs,
    isLocationUncertain: false,
    isFinalApproachEstimated: state.isFinalApproachEstimated && !isEstimateSuperseded,
  };
}

function listRouteAnnouncements(previous: GuidanceState, current: GuidanceState): Announcement[] {
  if (previous.isOffRoute === current.isOffRoute || hasArrived(current)) return [];
  return [{ kind: current.isOffRoute ? 'offRoute' : 'backOnRoute' }];
}

/** Applies one location fix. A fix with an accuracy worse than 50 m never changes the position. */
export function advanceGuidance(state: GuidanceState, locationFix: LocationFix): GuidanceUpdate {
  if (hasArrived(state)) return { state, announcements: [] };
  if (locationFix.accuracyM > MAX_ACCURACY_M) return markLocationUncertain(state);

  const nextState = applyAccurateFix(state, locationFix);
  return {
    state: nextState,
    announcements: [
      ...listRouteAnnouncements(state, nextState),
      ...listProgressAnnouncements(state, nextState),
    ],
  };
}
