import { getExpectedTime } from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getLeg, getTravelledM, type GuidanceState, isBoardingPending } from './guidance-state';
import { getDepartureMs, getRemainingDurationMs, type GuidedBusLeg } from './guided-leg';

/** Guidance that is still running this long after its planned end counts as abandoned. */
const EXPIRY_DELAY_MS = 3 * 60 * 60_000;

interface DepartureCountdown {
  /** The minutes until the departure, or null if it has passed or the vehicle will not stop. */
  readonly minutes: number | null;
  readonly isRealtime: boolean;
}

/** Returns the minutes that guidance states for a leg or a trip, which are at least 1. */
export function roundToMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 60_000));
}

export function getDepartureCountdown(
  { boardingStopTime, start, realtime }: GuidedBusLeg,
  now: Date,
): DepartureCountdown {
  const { time, isRealtime } = boardingStopTime
    ? getExpectedTime(boardingStopTime, now)
    : { time: start, isRealtime: realtime };
  const minutes = differenceInMinutes(time, now, { roundingMethod: 'ceil' });
  const isComing = minutes >= 0 && (boardingStopTime?.status ?? 'normal') === 'normal';
  return { minutes: isComing ? minutes : null, isRealtime };
}

/** Estimates when the rider reaches the start of the leg `endLegIndex`. */
export function estimateLegStartMs(state: GuidanceState, endLegIndex: number, now: Date): number {
  let timeMs = now.getTime();
  for (let legIndex = state.position.legIndex; legIndex < endLegIndex; legIndex++) {
    const leg = getLeg(state, legIndex);
    if (isBoardingPending(state, legIndex)) timeMs = Math.max(timeMs, getDepartureMs(leg));
    timeMs += getRemainingDurationMs(leg, getTravelledM(state, legIndex));
  }
  return timeMs;
}

export function estimateArrivalTime(state: GuidanceState, now: Date): Date {
  return new Date(estimateLegStartMs(state, state.legs.length, now));
}

export function isGuidanceExpired(state: GuidanceState, now: Date): boolean {
  return now.getTime() > Date.parse(getLeg(state, state.legs.length - 1).end) + EXPIRY_DELAY_MS;
}
