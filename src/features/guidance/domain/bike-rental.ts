import {
  type BikeStation,
  canReturnBike,
  findNearest,
  getPointAlong,
  type Point,
  type WithDistance,
} from '@ochava/contract';

import type { GuidanceUpdate } from './announcement';
import { getCurrentLeg, getLeg, type GuidanceState } from './guidance-state';
import { getLegPolyline, isPublicBikeLeg } from './guided-leg';

const WARNING_LEAD_MINUTES = 10;

/** Starts the rental time when the rider reaches the pickup station, so it is never too short. */
export function trackBikeRental(state: GuidanceState, now: Date): GuidanceState {
  const { legIndex } = state.position;
  if (!isPublicBikeLeg(getCurrentLeg(state))) return { ...state, bikeRental: null };
  if (state.bikeRental?.legIndex === legIndex) return state;
  return {
    ...state,
    bikeRental: { legIndex, startTime: now.getTime(), isWarned: false, nearestDockName: null },
  };
}

export function getRentalMinutes({ bikeRental }: GuidanceState, now: Date): number | null {
  return bikeRental && Math.max(0, Math.floor((now.getTime() - bikeRental.startTime) / 60_000));
}

/** Returns the rider's last accurate fix or, without one, the position on the route. */
export function getRiderPoint(state: GuidanceState): Point {
  const { legIndex, alongM } = state.position;
  const { lat, lon } =
    state.track.at(-1) ?? getPointAlong(getLegPolyline(getLeg(state, legIndex)), alongM);
  return { lat, lon };
}

export function findNearestFreeDock(
  state: GuidanceState,
  stations: readonly BikeStation[],
): WithDistance<BikeStation> | null {
  return findNearest(stations.filter(canReturnBike), getRiderPoint(state))[0] ?? null;
}

/** Warns once before the time that the fare includes ends. */
export function checkBikeRentalTime(
  state: GuidanceState,
  stations: readonly BikeStation[] | null,
  now: Date,
): GuidanceUpdate {
  const { bikeRental, bikeIncludedMin } = state;
  const remainingMinutes = (bikeIncludedMin ?? Infinity) - (getRentalMinutes(state, now) ?? 0);
  if (!bikeRental || remainingMinutes > WARNING_LEAD_MINUTES) return { state, announcements: [] };

  const station = findNearestFreeDock(state, stations ?? []);
  return {
    state: {
      ...state,
      bikeRental: { ...bikeRental, isWarned: true, nearestDockName: station?.name ?? null },
    },
    announcements: bikeRental.isWarned
      ? []
      : [{ kind: 'bikeTimeEnding', remainingMinutes, station }],
  };
}
