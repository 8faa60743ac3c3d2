import { scaleWalkDurationS, type WalkSpeed } from '@ochava/contract';

import type { WalkProfile } from '../streets/street-profiles.ts';
import type { Travel } from '../streets/street-route.ts';

/** The options of a request that change how the rider walks. */
export interface Walker {
  readonly isStepFree: boolean;
  readonly walkSpeed: WalkSpeed;
  readonly prefersLessWalking: boolean;
}

export const DEFAULT_WALKER: Walker = {
  isStepFree: false,
  walkSpeed: 'normal',
  prefersLessWalking: false,
};

export function getWalkProfile({ isStepFree }: Walker): WalkProfile {
  return isStepFree ? 'stepFree' : 'walk';
}

/** The street router measures each walk at normal speed. */
export function applyWalkSpeed<Walk extends Travel>(walk: Walk, { walkSpeed }: Walker): Walk {
  if (walkSpeed === 'normal') return walk;
  return { ...walk, durationS: scaleWalkDurationS(walk.durationS, walkSpeed) };
}
