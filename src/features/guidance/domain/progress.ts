import type { LocationFix } from '@/core/device/location-service';

import { canBePlannedVehicle, isAtVehicle } from './departures';
import {
  type Clock,
  getCurrentLeg,
  getLeg,
  type GuidanceState,
  hasArrived,
  isBoardingPending,
  isContinuedByNextLeg,
  isOnBoard,
  isOnFoot,
  type RouteMatch,
  type RoutePosition,
} from './guidance-state';
import { getFinalApproachStartM, type GuidedBusLeg, hasBoarded, isLegComplete } from './guided-leg';
import {
  getContinuousTrack,
  hasVehicleSpeed,
  isMovingFast,
  isWalking,
  type WalkingCriteria,
} from './motion';
import { skipCompletedLegs } from './route-matching';

/** Slow progress along a ride is GPS noise or a traffic queue until it covers this distance. */
const WALKING_EVIDENCE_DISTANCE_M = { beforeBoarding: 140, onBoard: 100 };
/** A slow vehicle is likelier after boarding, and likelier still far from the alighting stop. */
const WALKING_CRITERIA = {
  beforeBoarding: { groupCount: 4, maxUnsteadiness: 2 },
  nearStop: { groupCount: 4, maxUnsteadiness: 1.7 },
  farFromStop: { groupCount: 8, maxUnsteadiness: 1.7 },
};
const NEAR_STOP_DISTANCE_M = 1600;
/** Slow progress within this time after the speed of a vehicle is that vehicle in traffic. */
const RECENT_VEHICLE_SPEED_MS = 20_000;
/** No rider alights, boards another vehicle and is detected moving in less time than this. */
const MIN_TRANSFER_MS = 50_000;
/** This close to the alighting stop, a late warning costs more than a conditional one. */
const UNCONDITIONAL_PROGRESS_DISTANCE_M = 110;

interface MatchedFix extends Clock {
  readonly fix: LocationFix;
  readonly match: RouteMatch;
}

/** Until the rider has evidently alighted, being at the destination may mean riding past it. */
function deferArrival(state: GuidanceState): GuidanceState {
  const legIndex = state.legs.length - 1;
  const mayBeRiding = state.alighting !== null && state.alighting.legIndex < legIndex;
  if (!hasArrived(state) || !mayBeRiding || isOnFoot(state)) return state;
  const wasSkipped = state.pendingMatch?.legIndex !== legIndex;
  const alongM = wasSkipped ? 0 : (state.pendingMatch?.alongM ?? 0);
  return { ...state, position: { legIndex, alongM } };
}

function moveTo(
  state: GuidanceState,
  target: RoutePosition,
  { fix, deviceNowMs }: MatchedFix,
): GuidanceState {
  const position = skipCompletedLegs(state.legs, target);
  const { legIndex } = state.position;
  const movedState = {
    ...state,
    position: { legIndex: position.legIndex, alongM: position.alongM },
    positionTimeMs: deviceNowMs,
    isOffRoute: false,
    deviation: null,
  };
  if (position.legIndex === legIndex) return movedState;

  if (isOnBoard(state) && isContinuedByNextLeg(state, legIndex))
    return { ...movedState, position: { ...position, alongM: Math.max(1, position.alongM) } };
  if (isOnBoard(movedState)) return movedState;
  // The speed on the ended leg is no evidence about the next one.
  if (getCurrentLeg(state)?.mode === 'bike') return { ...movedState, track: [fix] };
  if (!isOnBoard(state)) return deferArrival(movedState);
  return deferArrival({
    ...movedState,
    track: [fix],
    lastFastFixMs: fix.timestampMs,
    alighting: { legIndex, startFixMs: fix.timestampMs },
  });
}

/** Returns true if a vehicle that moves along the leg can be another one than the rider was on. */
export function canBoard(
  state: GuidanceState,
  legIndex: number,
  { fix, now }: { readonly fix: LocationFix; readonly now: Date },
): boolean {
  const leg = getLeg(state, legIndex);
  if (leg.mode !== 'bus') return false;
  if (fix.timestampMs - (state.alighting?.startFixMs ?? -Infinity) < MIN_TRANSFER_MS) return false;
  const nextRideIndex = state.legs.findIndex(
    ({ mode }, index) => mode === 'bus' && index >= state.position.legIndex,
  );
  const isExpectedRide = legIndex === nextRideIndex && state.alighting === null;
  return isExpectedRide || leg.staysOnBoard === true || canBePlannedVehicle(leg, fix, now);
}

/** Returns true if the track shows a walk, and no other evidence places the rider in a vehicle. */
function hasWalkingEvidence(
  { track, lastFastFixMs }: GuidanceState,
  leg: GuidedBusLeg,
  { fix, now }: MatchedFix,
  criteria: WalkingCriteria,
): boolean {
  const wasRecentlyFast = fix.timestampMs - (lastFastFixMs ?? -Infinity) < RECENT_VEHICLE_SPEED_MS;
  return !wasRecentlyFast && !isAtVehicle(leg, fix, now) && isWalking(track, criteria);
}

/** Being on the route of a ride is boarding only at the speed of a vehicle. */
function applyMatchBeforeBoarding(
  state: GuidanceState,
  leg: GuidedBusLeg,
  matchedFix: MatchedFix,
): GuidanceState {
  const { match } = matchedFix;
  const stopPosition = { legIndex: match.legIndex, alongM: 0 };
  const isCurrentLeg = match.legIndex === state.position.legIndex;
  if (!hasBoarded(leg, match.alongM))
    return isCurrentLeg || isOnFoot(state) ? moveTo(state, stopPosition, matchedFix) : state;

  if (hasVehicleSpeed(state.track)) {
    if (!canBoard(state, match.legIndex, matchedFix)) return state;
    const isTransferUnconfirmed =
      (state.alighting !== null || isOnBoard(state) || state.isOffRoute) &&
      !leg.staysOnBoard &&
      !isAtVehicle(leg, matchedFix.fix, matchedFix.now);
    return {
      ...moveTo(state, match, matchedFix),
      alighting: null,
      isOnBoardUnconfirmed: false,
      unconfirmedTransferLegIndex: isTransferUnconfirmed ? match.legIndex : null,
    };
  }
  const isWalkingAlong =
    state.deviation === 'walkingSpeed' ||
    (match.alongM >= Math.min(leg.lengthM, WALKING_EVIDENCE_DISTANCE_M.beforeBoarding) &&
      hasWalkingEvidence(state, leg, matchedFix, WALKING_CRITERIA.beforeBoarding));
  if (!isWalkingAlong) return state;

  if (isLegComplete(leg, match.alongM)) return moveTo(state, match, matchedFix);
  const walkingState = moveTo(state, stopPosition, matchedFix);
  return isCurrentLeg ? { ...walkingState, deviation: 'walkingSpeed' } : state;
}

/** Stops count as passed only at the speed of a vehicle, since the rider may have alighted. */
function applyMatchOnBoard(
  state: GuidanceState,
  leg: GuidedBusLeg,
  matchedFix: MatchedFix,
): GuidanceState {
  const { match, fix, now, deviceNowMs } = matchedFix;
  const wasWalking = state.deviation === 'walkingSpeed';
  const isUnconfirmed = state.isOnBoardUnconfirmed || state.isOffRoute;
  const hasVehicleEvidence =
    isMovingFast(state.track) &&
    (!isUnconfirmed || hasVehicleSpeed(getContinuousTrack(state.track)));
  if (hasVehicleEvidence || isAtVehicle(leg, fix, now))
    return { ...moveTo(state, match, matchedFix), isOnBoardUnconfirmed: false };

  const { alongM } = state.position;
  const isNearEnd = leg.lengthM - match.alongM <= UNCONDITIONAL_PROGRESS_DISTANCE_M;
  const hasAdvanced = Math.abs(match.alongM - alongM) >= WALKING_EVIDENCE_DISTANCE_M.onBoard;
  const stopProximity =
    leg.lengthM - match.alongM <= NEAR_STOP_DISTANCE_M ? 'nearStop' : 'farFromStop';
  const isWalkingNow =
    wasWalking || hasWalkingEvidence(state, leg, matchedFix, WALKING_CRITERIA[stopProximity]);
  if (!isNearEnd && !hasAdvanced && !isUnconfirmed && !isWalkingNow)
    return { ...state, positionTimeMs: deviceNowMs };

  const movedState = moveTo(state, match, matchedFix);
  const isBraking = alongM >= getFinalApproachStartM(leg) && !isUnconfirmed && !isOnFoot(state);
  if (movedState.position.legIndex !== match.legIndex || isBraking) return movedState;
  return {
    ...movedState,
    isOnBoardUnconfirmed: true,
    deviation: isWalkingNow ? 'walkingSpeed' : null,
  };
}

/** Moves the position to a confirmed match, as far as the rider's speed supports it. */
export function applyConfirmedMatch(state: GuidanceState, matchedFix: MatchedFix): GuidanceState {
  const { match } = matchedFix;
  const leg = getLeg(state, match.legIndex);
  if (leg.mode === 'bus') {
    return isBoardingPending(state, match.legIndex)
      ? applyMatchBeforeBoarding(state, leg, matchedFix)
      : applyMatchOnBoard(state, leg, matchedFix);
  }
  // A vehicle that is not the planned one can cross a later walk, or pass the destination.
  const isCrossing = state.isOffRoute && leg.mode === 'walk' && !isOnFoot(state);
  return isCrossing ? state : moveTo(state, match, matchedFix);
}
