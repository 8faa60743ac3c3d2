import type { LocationFix } from '@/core/device/location-service';

import { projectOntoEarliestPass } from './earliest-pass';
import {
  getCurrentLeg,
  getLeg,
  type GuidanceState,
  type RouteMatch,
  type RoutePosition,
} from './guidance-state';
import { getLegPolyline, type GuidedLeg, hasBoarded, isLegComplete } from './guided-leg';
import { MAX_VEHICLE_METERS_PER_SECOND } from './motion';

export const MAX_ROUTE_OFFSET_M = 50;
/** GPS noise can put the confirmed position up to this distance ahead of the rider. */
const BACKWARD_TOLERANCE_M = 30;
/**
 * The minimum movement along a later leg, which distinguishes travelling on it from crossing it.
 */
const LEG_SKIP_DISTANCE_M = 60;
const OFF_ROUTE_DELAY_MS = 20_000;

/** Moves a position at the end of its leg to the start of the next leg that needs guidance. */
export function skipCompletedLegs(
  legs: readonly GuidedLeg[],
  position: RoutePosition,
): RoutePosition {
  const leg = legs[position.legIndex];
  if (!leg || !isLegComplete(leg, position.alongM)) return position;
  return skipCompletedLegs(legs, { legIndex: position.legIndex + 1, alongM: 0 });
}

/**
 * Progress is monotonic, so backward movement counts as off-route. The exception is an off-route
 * bus, whose position may have been confirmed too far ahead.
 */
function getMinAlongM(state: GuidanceState): number {
  return state.isOffRoute && getCurrentLeg(state)?.mode === 'bus' ? 0 : state.position.alongM;
}

/** Finds the first position on the remaining route within `MAX_ROUTE_OFFSET_M` of `fix`. */
function findRouteMatch(state: GuidanceState, fix: LocationFix): RouteMatch | null {
  let fromM = Math.max(0, getMinAlongM(state) - BACKWARD_TOLERANCE_M);
  for (let legIndex = state.position.legIndex; legIndex < state.legs.length; legIndex++) {
    const polyline = getLegPolyline(getLeg(state, legIndex));
    const range = { fromM, toM: polyline.lengthM };
    const { alongM, offsetM } = projectOntoEarliestPass(polyline, fix, range);
    if (offsetM <= MAX_ROUTE_OFFSET_M) return { legIndex, alongM, timestampMs: fix.timestampMs };
    fromM = 0;
  }
  return null;
}

function applyUnmatchedFix(state: GuidanceState, { timestampMs }: LocationFix): GuidanceState {
  // Fixes inside a station do not follow the straight line of its pathway.
  const leg = getCurrentLeg(state);
  if (leg?.mode === 'walk' && leg.pathway) return state;

  const firstUnmatchedFixMs = state.firstUnmatchedFixMs ?? timestampMs;
  const isOffRoute = state.isOffRoute || timestampMs - firstUnmatchedFixMs >= OFF_ROUTE_DELAY_MS;
  const pendingMatch = isOffRoute ? null : state.pendingMatch;
  return { ...state, firstUnmatchedFixMs, isOffRoute, pendingMatch };
}

/**
 * Selects the match with the smaller `alongM`, so that one outlier cannot advance the position. On
 * board, that lag could skip a short final approach, so `current` is selected at a plausible speed.
 */
function selectConfirmedMatch(
  leg: GuidedLeg,
  previous: RouteMatch,
  current: RouteMatch,
): RouteMatch {
  const movementM = current.alongM - previous.alongM;
  if (movementM <= 0) return current;

  const elapsedSeconds = (current.timestampMs - previous.timestampMs) / 1000;
  const isOnBoard = leg.mode === 'bus' && hasBoarded(leg, previous.alongM);
  return isOnBoard && movementM <= elapsedSeconds * MAX_VEHICLE_METERS_PER_SECOND
    ? current
    : previous;
}

interface MatchResult {
  readonly state: GuidanceState;
  /** Where on the route the rider is, whether in a vehicle or on foot. */
  readonly confirmedMatch?: RouteMatch;
}

/** Confirms a match when two consecutive fixes match the same leg. It never changes the position. */
export function matchFixToRoute(state: GuidanceState, fix: LocationFix): MatchResult {
  const match = findRouteMatch(state, fix);
  if (!match) return { state: applyUnmatchedFix(state, fix) };

  const { legIndex } = match;
  const leg = getLeg(state, legIndex);
  const previousMatch = state.pendingMatch;
  const matchedState = { ...state, pendingMatch: match, firstUnmatchedFixMs: null };
  if (previousMatch?.legIndex !== legIndex) return { state: matchedState };

  const isCurrentLeg = legIndex === state.position.legIndex;
  if (!isCurrentLeg && !isLegComplete(leg, match.alongM)) {
    const movementM = match.alongM - previousMatch.alongM;
    if (Math.abs(movementM) < LEG_SKIP_DISTANCE_M)
      return { state: { ...matchedState, pendingMatch: previousMatch } };
    if (movementM < 0) return { state: matchedState };
  }

  const confirmedMatch = selectConfirmedMatch(leg, previousMatch, match);
  const alongM = Math.max(isCurrentLeg ? getMinAlongM(state) : 0, confirmedMatch.alongM);
  return { state: matchedState, confirmedMatch: { ...confirmedMatch, alongM } };
}
