import { createPolyline, getPointAlong, type Point } from '@ochava/contract';

import type { GuidanceStore } from '@/features/guidance/data/guidance-store';
import { getTravelledM, type GuidanceState } from '@/features/guidance/domain/guidance-state';
import { getRemainingDurationMs } from '@/features/guidance/domain/guided-leg';

import type { FakeLocationService } from '../fakes/fake-location-service';

const STEP_LENGTH_M = 10;

interface ReplayStep {
  readonly point: Point;
  /** Travel time from the previous step at the planned speed. */
  readonly durationMs: number;
}

function listRemainingSteps(state: GuidanceState): ReplayStep[] {
  return state.legs.flatMap((leg, legIndex) => {
    const fromM = getTravelledM(state, legIndex);
    const stepCount = Math.ceil((leg.lengthM - fromM) / STEP_LENGTH_M);
    const polyline = createPolyline(leg.geometry);
    return Array.from({ length: stepCount }, (_value, stepIndex) => ({
      point: getPointAlong(polyline, fromM + (stepIndex + 1) * STEP_LENGTH_M),
      durationMs: getRemainingDurationMs(leg, fromM) / stepCount,
    }));
  });
}

/**
 * Returns `replayItinerary`, which moves the fake location along the rest of the running trip
 * without waiting at stops. It resolves on arrival, on End, or when another replay starts.
 */
export function createItineraryReplay(
  locationService: FakeLocationService,
  guidanceStore: GuidanceStore,
): (speedFactor: number) => Promise<void> {
  let replayCount = 0;

  return async (speedFactor) => {
    if (!(speedFactor > 0))
      throw new RangeError(`speedFactor is ${speedFactor}; expected a positive number`);
    const { guidance } = guidanceStore.getState();
    if (!guidance) throw new Error('replayItinerary needs a running trip; start guidance first');

    const replayNumber = ++replayCount;
    let stepTimeMs = performance.now();
    for (const { point, durationMs } of listRemainingSteps(guidance)) {
      stepTimeMs += durationMs / speedFactor;
      const delayMs = stepTimeMs - performance.now();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(() => resolve(null), delayMs));
      if (replayNumber !== replayCount || !guidanceStore.getState().guidance) return;
      locationService.setLocation(point);
    }
  };
}
