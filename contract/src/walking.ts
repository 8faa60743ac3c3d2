export const WALKING_SPEED_METERS_PER_SECOND = 1.3;

/** Mean ratio of street distance to straight-line distance in a grid. */
export const STREET_DETOUR_FACTOR = 1.27;

/** Estimates the walking time for a straight-line distance, in whole minutes and at least 1. */
export function estimateWalkingMinutes(straightLineDistanceM: number): number {
  const seconds = (straightLineDistanceM * STREET_DETOUR_FACTOR) / WALKING_SPEED_METERS_PER_SECOND;
  return Math.max(1, Math.round(seconds / 60));
}
