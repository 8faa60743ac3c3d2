import type { Itinerary } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import {
  type Announcement,
  type GuidanceUpdate,
  listLegStartAnnouncements,
  listProgressAnnouncements,
} from './announcement';
import { canBePlannedVehicle } from './departures';
import {
  type Clock,
  getCurrentLeg,
  getDeviation,
  type GuidanceState,
  hasArrived,
  isBoardingPending,
  isOnBoard,
  isOnFoot,
  type RoutePosition,
} from './guidance-state';
import { createGuidedLeg, type GuidedLeg } from './guided-leg';
import { getInstruction } from './instruction';
import { appendFix, hasVehicleSpeed } from './motion';
import { applyConfirmedMatch } from './progress';
import { matchFixToRoute, skipCompletedLegs } from './route-matching';
import { applyInaccurateFix, isSignalInterrupted } from './signal-loss';
import { detectVehicleDeviation, followPassedStop } from './vehicle-deviations';

const MAX_ACCURACY_M = 50;

/** The fields that describe the rider rather than the route, and so survive a change of route. */
type RiderFields =
  | 'itineraryId'
  | 'destinationName'
  | 'lastAccurateFixMs'
  | 'isLocationUncertain'
  | 'track'
  | 'lastFastFixMs'
  | 'planOptions'
  | 'bikeIncludedMin'
  | 'bikeRental'
  | 'tour';

export function createRouteState(
  legs: GuidedLeg[],
  position: RoutePosition,
  deviceNowMs: number,
): Omit<GuidanceState, RiderFields> {
  return {
    legs,
    position: skipCompletedLegs(legs, position),
    positionTimeMs: deviceNowMs,
    pendingMatch: null,
    firstUnmatchedFixMs: null,
    isOffRoute: false,
    isFinalApproachEstimated: false,
    estimatedLegIndex: null,
    arrivingVehicleLegIndex: null,
    disruptions: [],
    isOnBoardUnconfirmed: false,
    unconfirmedTransferLegIndex: null,
    alighting: null,
    deviation: null,
    onwardStopIndex: 0,
    replanning: null,
  };
}

export function createGuidance(
  itinerary: Itinerary,
  destinationName: string,
  deviceNowMs: number,
): GuidanceUpdate {
  const legs = itinerary.legs.map(createGuidedLeg);
  const state: GuidanceState = {
    ...createRouteState(legs, { legIndex: 0, alongM: 0 }, deviceNowMs),
    itineraryId: itinerary.id,
    destinationName,
    lastAccurateFixMs: deviceNowMs,
    isLocationUncertain: false,
    track: [],
    lastFastFixMs: null,
    planOptions: {},
    bikeIncludedMin: null,
    bikeRental: null,
    tour: null,
  };
  return { state, announcements: listLegStartAnnouncements(state) };
}

function recordFix(state: GuidanceState, fix: LocationFix, deviceNowMs: number): GuidanceState {
  const track = appendFix(state.track, fix);
  const isFast = getCurrentLeg(state)?.mode !== 'bike' && hasVehicleSpeed(track);
  return {
    ...state,
    track,
    lastFastFixMs: isFast ? fix.timestampMs : state.lastFastFixMs,
    lastAccurateFixMs: deviceNowMs,
    isLocationUncertain: false,
    // The duration of a signal loss does not count toward the off-route delay.
    firstUnmatchedFixMs: isSignalInterrupted(state, deviceNowMs) ? null : state.firstUnmatchedFixMs,
  };
}

function applyAccurateFix(state: GuidanceState, fix: LocationFix, clock: Clock): GuidanceState {
  const trackedState = recordFix(state, fix, clock.deviceNowMs);
  if (state.deviation === 'passedStop') return followPassedStop(trackedState);

  const { state: matchedState, confirmedMatch: match } = matchFixToRoute(trackedState, fix);
  if (!match) return detectVehicleDeviation(matchedState, fix, clock.now);

  const movedState = applyConfirmedMatch(matchedState, { ...clock, fix, match });
  // The first match after a signal loss can be the one from before it.
  const isEstimateSuperseded =
    movedState.position.legIndex !== state.position.legIndex ||
    (movedState !== matchedState && state.lastAccurateFixMs > state.positionTimeMs) ||
    (movedState !== matchedState && match.timestampMs === fix.timestampMs);
  const isFinalApproachEstimated = state.isFinalApproachEstimated && !isEstimateSuperseded;
  return detectVehicleDeviation({ ...movedState, isFinalApproachEstimated }, fix, clock.now);
}

/** Asks the rider to check a vehicle that may not be the planned one, since lines share streets. */
function listBoardingAnnouncements(
  previous: GuidanceState,
  current: GuidanceState,
  { fix, now }: { readonly fix: LocationFix; readonly now: Date },
): Announcement[] {
  const leg = getCurrentLeg(current);
  const { legIndex } = current.position;
  if (leg?.mode !== 'bus' || leg.staysOnBoard) return [];
  if (!isOnBoard(current) || !isBoardingPending(previous, legIndex)) return [];

  const isInDoubt =
    !canBePlannedVehicle(leg, fix, now) ||
    previous.disruptions.some((known) => known.legIndex === legIndex && known.kind !== 'cut') ||
    current.unconfirmedTransferLegIndex === legIndex;
  return isInDoubt ? [{ kind: 'checkVehicle', leg }] : [];
}

function listDeviationAnnouncements(
  previous: GuidanceState,
  current: GuidanceState,
): Announcement[] {
  const previousDeviation = getDeviation(previous);
  const deviation = getDeviation(current);
  if (hasArrived(current)) return [];
  if (deviation === null) return previousDeviation === null ? [] : [{ kind: 'backOnRoute' }];

  const isNew =
    deviation !== previousDeviation || current.onwardStopIndex !== previous.onwardStopIndex;
  // A rider who has just left a wrong vehicle knows that, and hears the way on instead.
  const isKnown = deviation === 'offRoute' && previousDeviation !== null && isOnFoot(current);
  return isNew && !isKnown ? [getInstruction(current)] : [];
}

/** Applies one location fix. A fix with an accuracy worse than 50 m never changes the position. */
export function advanceGuidance(
  state: GuidanceState,
  fix: LocationFix,
  clock: Clock,
): GuidanceUpdate {
  if (hasArrived(state)) return { state, announcements: [] };
  if (fix.accuracyM > MAX_ACCURACY_M) return applyInaccurateFix(state, fix, clock.deviceNowMs);

  const nextState = applyAccurateFix(state, fix, clock);
  const announcements = listDeviationAnnouncements(state, nextState);
  if (state.deviation !== 'passedStop' && nextState.deviation !== 'passedStop') {
    announcements.push(
      ...listBoardingAnnouncements(state, nextState, { fix, now: clock.now }),
      ...listProgressAnnouncements(state, nextState),
    );
  }
  return { state: nextState, announcements };
}
