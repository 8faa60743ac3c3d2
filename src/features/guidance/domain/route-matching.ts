import { createPolyline, type Point } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import { projectOntoEarliestPass } from './earliest-pass';
import { getCurrentLeg, getLeg, type GuidanceState, type RoutePosition } from './guidance-state';
import { type GuidedLeg, isLegComplete } from './guided-leg';

const MAX_ROUTE_OFFSET_M = 50;
/** Noise moves the confirmed position ahead of the rider by up to this distance. */
const BACKWARD_TOLERANCE_M = 30;
/** Movement along a later leg that distinguishes travelling on it from crossing it. */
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
 * Progress is monotonic, so walking the wrong way leaves the route. The exception is an off-route
 * bus, whose position may have been confirmed too far ahead.
 */
function getMinAlongM(state: GuidanceState): number {
  return state.isOffRoute && getCurrentLeg(state)?.mode === 'bus' ? 0 : state.position.alongM;
}

/** The first position on the remaining route that is near `point`. */
function findRouteMatch(state: GuidanceState, point: Point): RoutePosition | null {
  let fromM = Math.max(0, getMinAlongM(state) - BACKWARD_TOLERANCE_M);
  for (let legIndex = state.position.legIndex; legIndex < state.legs.length; legIndex++) {
    const polyline = createPolyline(getLeg(state, legIndex).geometry);
    const range = { fromM, toM: polyline.lengthM };
    const { alongM, offsetM } = projectOntoEarliestPass(polyline, point, range);
    if (offsetM <= MAX_ROUTE_OFFSET_M) return { legIndex, alongM };
    fromM = 0;
  }
  return null;
}

function applyUnmatchedFix(state: GuidanceState, { timestampMs }: LocationFix): GuidanceState {
  const firstUnmatchedFixMs = state.firstUnmatchedFixMs ?? timestampMs;
  const isOffRoute = state.isOffRoute || timestampMs - firstUnmatchedFixMs >= OFF_ROUTE_DELAY_MS;
  const pendingMatch = isOffRoute ? null : state.pendingMatch;
  return { ...state, firstUnmatchedFixMs, isOffRoute, pendingMatch };
}

/**
 * Advances the position to the lesser of the last two matches, so that one outlier cannot move it.
 */
export function matchFixToRoute(state: GuidanceState, fix: LocationFix): GuidanceState {
  const match = findRouteMatch(state, fix);
  if (!match) return applyUnmatchedFix(state, fix);

  const { legIndex } = match;
  const previousMatch = state.pendingMatch;
  const pendingMatch = { ...match, timestampMs: fix.timestampMs };
  const matchedState = { ...state, firstUnmatchedFixMs: null };
  if (previousMatch?.legIndex !== legIndex) return { ...matchedState, pendingMatch };

  const isCurrentLeg = legIndex === state.position.legIndex;
  if (!isCurrentLeg && !isLegComplete(getLeg(state, legIndex), match.alongM)) {
    const movementM = match.alongM - previousMatch.alongM;
    if (Math.abs(movementM) < LEG_SKIP_DISTANCE_M) return matchedState;
    if (movementM < 0) return { ...matchedState, pendingMatch };
  }

  const minAlongM = isCurrentLeg ? getMinAlongM(state) : 0;
  const alongM = Math.max(minAlongM, Math.min(previousMatch.alongM, match.alongM));
  return {
    ...matchedState,
    pendingMatch,
    position: skipCompletedLegs(state.legs, { legIndex, alongM }),
    positionTimeMs: previousMatch.timestampMs,
    isOffRoute: false,
  };
}
