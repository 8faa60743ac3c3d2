import type { GuidanceUpdate } from './announcement';
import { getCurrentLeg, type GuidanceState } from './guidance-state';
import { getDepartureMs, getFinalApproachStartM, getLegDurationMs, hasBoarded } from './guided-leg';
import { getInstruction } from './instruction';

const LOCATION_TIMEOUT_MS = 30_000;
/**
 * The time without a fix before estimation starts. A final approach can be shorter than the
 * location timeout.
 */
export const ESTIMATION_DELAY_MS = 10_000;
/**
 * The fraction of the final approach that the estimate must cover, since the vehicle may be slower.
 */
const ESTIMATION_MARGIN_RATIO = 0.2;
/** An estimate farther beyond the stop than this means that the app was not running. */
const MAX_ESTIMATE_OVERSHOOT_M = 500;

export function isSignalInterrupted(state: GuidanceState, deviceNowMs: number): boolean {
  return deviceNowMs - state.lastAccurateFixMs > LOCATION_TIMEOUT_MS;
}

export function markLocationUncertain(state: GuidanceState): GuidanceUpdate {
  if (state.isLocationUncertain) return { state, announcements: [] };
  return {
    state: { ...state, isLocationUncertain: true },
    announcements: [{ kind: 'locationUncertain' }],
  };
}

export function checkLocationTimeout(state: GuidanceState, deviceNowMs: number): GuidanceUpdate {
  return isSignalInterrupted(state, deviceNowMs)
    ? markLocationUncertain(state)
    : { state, announcements: [] };
}

/** Extrapolates from the last position at the leg's scheduled speed. */
function isFinalApproachExpected(state: GuidanceState, deviceNowMs: number): boolean {
  const leg = getCurrentLeg(state);
  if (leg?.mode !== 'bus') return false;

  const { alongM } = state.position;
  const movingSinceMs = hasBoarded(leg, alongM)
    ? state.positionTimeMs
    : Math.max(state.positionTimeMs, getDepartureMs(leg));
  const estimatedM = alongM + (leg.lengthM * (deviceNowMs - movingSinceMs)) / getLegDurationMs(leg);
  const startM = getFinalApproachStartM(leg);
  const thresholdM = startM + (leg.lengthM - startM) * ESTIMATION_MARGIN_RATIO;
  return estimatedM >= thresholdM && estimatedM <= leg.lengthM + MAX_ESTIMATE_OVERSHOOT_M;
}

/** Announces the final approach while no accurate fix arrives, without changing the position. */
export function estimateFinalApproach(state: GuidanceState, deviceNowMs: number): GuidanceUpdate {
  const { legIndex } = state.position;
  const shouldAnnounce =
    state.estimatedLegIndex !== legIndex &&
    deviceNowMs - state.lastAccurateFixMs >= ESTIMATION_DELAY_MS &&
    !state.isOffRoute &&
    getInstruction(state).kind !== 'finalApproach' &&
    isFinalApproachExpected(state, deviceNowMs);
  if (!shouldAnnounce) return { state, announcements: [] };

  const nextState = { ...state, isFinalApproachEstimated: true, estimatedLegIndex: legIndex };
  return { state: nextState, announcements: [getInstruction(nextState)] };
}
