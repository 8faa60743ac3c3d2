import { calculateDistanceMeters } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import type { GuidanceUpdate } from './announcement';
import {
  getCurrentLeg,
  getDeviation,
  type GuidanceState,
  isContinuedByNextLeg,
  isOnBoard,
} from './guidance-state';
import { getDepartureMs, getFinalApproachStartM, getLegDurationMs } from './guided-leg';
import { getInstruction } from './instruction';

const LOCATION_TIMEOUT_MS = 30_000;
/**
 * The time without a fix before estimation starts. A final approach can be shorter than the
 * location timeout.
 */
const ESTIMATION_DELAY_MS = 10_000;
/**
 * The fraction of the final approach that the estimate must cover, since the vehicle may be slower.
 */
const ESTIMATION_MARGIN_RATIO = 0.2;
/** An estimate farther beyond the stop than this means that the app was not running. */
const MAX_ESTIMATE_OVERSHOOT_M = 500;

/** A fix of up to this accuracy still distinguishes waiting at a stop from riding away. */
const MAX_COARSE_ACCURACY_M = 200;

export function isSignalInterrupted(state: GuidanceState, deviceNowMs: number): boolean {
  return deviceNowMs - state.lastAccurateFixMs > LOCATION_TIMEOUT_MS;
}

function markLocationUncertain(state: GuidanceState): GuidanceUpdate {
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

/** An inaccurate fix never advances the position, but it can confirm that the rider still waits. */
export function applyInaccurateFix(
  state: GuidanceState,
  fix: LocationFix,
  deviceNowMs: number,
): GuidanceUpdate {
  const leg = state.legs.slice(state.position.legIndex).find(({ mode }) => mode === 'bus');
  const isWaiting =
    leg !== undefined &&
    !isOnBoard(state) &&
    fix.accuracyM <= MAX_COARSE_ACCURACY_M &&
    calculateDistanceMeters(fix, leg.from) <= 2 * fix.accuracyM;
  return markLocationUncertain(isWaiting ? { ...state, positionTimeMs: deviceNowMs } : state);
}

/**
 * Extrapolates from the last position at the leg's scheduled speed.
 *
 * @returns The device times between which the final approach is expected, or null if no estimate
 *   applies.
 */
export function estimateFinalApproachPeriod(
  state: GuidanceState,
): { readonly startMs: number; readonly endMs: number } | null {
  const leg = getCurrentLeg(state);
  const { legIndex, alongM } = state.position;
  const isApplicable =
    leg?.mode === 'bus' &&
    state.estimatedLegIndex !== legIndex &&
    getDeviation(state) === null &&
    getInstruction(state).kind !== 'finalApproach' &&
    !isContinuedByNextLeg(state, legIndex) &&
    (isOnBoard(state) || !state.disruptions.some((disruption) => disruption.legIndex === legIndex));
  if (!isApplicable) return null;

  const movingSinceMs = isOnBoard(state)
    ? state.positionTimeMs
    : Math.max(state.positionTimeMs, getDepartureMs(leg));
  const getTimeAt = (targetM: number): number =>
    movingSinceMs + (getLegDurationMs(leg) * (targetM - alongM)) / leg.lengthM;
  const startM = getFinalApproachStartM(leg);
  return {
    startMs: Math.max(
      getTimeAt(startM + (leg.lengthM - startM) * ESTIMATION_MARGIN_RATIO),
      Math.max(movingSinceMs, state.lastAccurateFixMs) + ESTIMATION_DELAY_MS,
    ),
    endMs: getTimeAt(leg.lengthM + MAX_ESTIMATE_OVERSHOOT_M),
  };
}

/** Announces the final approach while no accurate fix arrives, without changing the position. */
export function estimateFinalApproach(state: GuidanceState, deviceNowMs: number): GuidanceUpdate {
  const period = estimateFinalApproachPeriod(state);
  if (!period || deviceNowMs < period.startMs || deviceNowMs > period.endMs)
    return { state, announcements: [] };

  const nextState = {
    ...state,
    isFinalApproachEstimated: true,
    // An estimate before boarding must not replace the announcement of the real approach.
    estimatedLegIndex: isOnBoard(state) ? state.position.legIndex : state.estimatedLegIndex,
    isOnBoardUnconfirmed: true,
  };
  return { state: nextState, announcements: [getInstruction(nextState)] };
}
