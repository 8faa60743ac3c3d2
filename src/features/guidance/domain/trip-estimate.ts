import { getLeg, getTravelledM, type GuidanceState, isBoardingPending } from './guidance-state';
import { getDepartureMs, getRemainingDurationMs } from './guided-leg';

/** A trip that is this far past its planned end was abandoned without pressing End. */
const EXPIRY_DELAY_MS = 3 * 60 * 60_000;

export function estimateArrivalTime(state: GuidanceState, now: Date): Date {
  let timeMs = now.getTime();
  for (let legIndex = state.position.legIndex; legIndex < state.legs.length; legIndex++) {
    const leg = getLeg(state, legIndex);
    if (isBoardingPending(state, legIndex)) timeMs = Math.max(timeMs, getDepartureMs(leg));
    timeMs += getRemainingDurationMs(leg, getTravelledM(state, legIndex));
  }
  return new Date(timeMs);
}

export function isGuidanceExpired(state: GuidanceState, now: Date): boolean {
  return now.getTime() > Date.parse(getLeg(state, state.legs.length - 1).end) + EXPIRY_DELAY_MS;
}
