import { z } from 'zod';

export const walkSpeedSchema = z.enum(['slow', 'normal', 'fast']);
export type WalkSpeed = z.infer<typeof walkSpeedSchema>;

export const WALKING_SPEED_METERS_PER_SECOND = 1.3;

const METERS_PER_SECOND_BY_WALK_SPEED: Readonly<Record<WalkSpeed, number>> = {
  slow: 0.9,
  normal: WALKING_SPEED_METERS_PER_SECOND,
  fast: 1.6,
};

/** Mean ratio of street distance to straight-line distance in a grid. */
export const STREET_DETOUR_FACTOR = 1.27;

/** Converts the duration of a walk at normal speed to `walkSpeed`, rounded up to whole seconds. */
export function scaleWalkDurationS(normalDurationS: number, walkSpeed: WalkSpeed): number {
  const ratio = WALKING_SPEED_METERS_PER_SECOND / METERS_PER_SECOND_BY_WALK_SPEED[walkSpeed];
  return Math.ceil(normalDurationS * ratio);
}

/** Estimates the walking time for a straight-line distance, in whole minutes and at least 1. */
export function estimateWalkingMinutes(
  straightLineDistanceM: number,
  walkSpeed: WalkSpeed = 'normal',
): number {
  const distanceM = straightLineDistanceM * STREET_DETOUR_FACTOR;
  return Math.max(1, Math.round(distanceM / METERS_PER_SECOND_BY_WALK_SPEED[walkSpeed] / 60));
}
