import type { LocationFix } from '@/core/device/location-service';

import { advanceGuidance } from './advance-guidance';
import type { Announcement, GuidanceUpdate } from './announcement';
import { checkArrivingVehicle, checkDepartures } from './disruptions';
import { type GuidanceState, hasArrived } from './guidance-state';
import { checkLocationTimeout, estimateFinalApproach } from './signal-loss';

export interface Observation {
  /** The new fix, or null for a timer-driven evaluation. */
  readonly fix: LocationFix | null;
  /** The server time, for comparison with departure times. */
  readonly now: Date;
  /** The device time, for comparison with the timestamps of fixes. */
  readonly deviceNowMs: number;
}

/** Applies the fix, then every rule that depends on time. */
export function evaluateGuidance(
  initialState: GuidanceState,
  { fix, now, deviceNowMs }: Observation,
): GuidanceUpdate {
  let state = initialState;
  const announcements: Announcement[] = [];

  function applyUpdate(update: GuidanceUpdate): void {
    state = update.state;
    announcements.push(...update.announcements);
  }

  if (hasArrived(state)) return { state, announcements };
  if (fix) applyUpdate(advanceGuidance(state, fix));
  applyUpdate(checkLocationTimeout(state, deviceNowMs));
  applyUpdate(estimateFinalApproach(state, deviceNowMs));
  applyUpdate(checkDepartures(state, now));
  applyUpdate(checkArrivingVehicle(state, now));
  return { state, announcements };
}
