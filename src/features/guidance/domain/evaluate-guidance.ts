import type { LocationFix } from '@/core/device/location-service';

import { advanceGuidance } from './advance-guidance';
import type { Announcement, GuidanceUpdate } from './announcement';
import { trackBikeRental } from './bike-rental';
import { checkArrivingVehicle, checkDepartures } from './departures';
import { type Clock, type GuidanceState, hasArrived } from './guidance-state';
import { discardObsoleteOffer } from './replanning';
import { checkLocationTimeout, estimateFinalApproach } from './signal-loss';

export interface Observation extends Clock {
  /** The new fix, or null for a timer-driven evaluation. */
  readonly fix: LocationFix | null;
}

/** Applies the fix, then every rule that depends on time. */
export function evaluateGuidance(
  initialState: GuidanceState,
  { fix, ...clock }: Observation,
): GuidanceUpdate {
  const { now, deviceNowMs } = clock;
  let state = initialState;
  const announcements: Announcement[] = [];

  function applyUpdate(update: GuidanceUpdate): void {
    state = update.state;
    announcements.push(...update.announcements);
  }

  if (hasArrived(state)) return { state, announcements };
  if (fix) applyUpdate(advanceGuidance(state, fix, clock));
  applyUpdate(checkLocationTimeout(state, deviceNowMs));
  applyUpdate(estimateFinalApproach(state, deviceNowMs));
  applyUpdate(checkDepartures(state, clock));
  applyUpdate(checkArrivingVehicle(state, now));
  return { state: discardObsoleteOffer(trackBikeRental(state, now)), announcements };
}
