import { type PlanMode, planRequestSchema } from '@ochava/contract';
import { z } from 'zod';

const { modes, stepFree, walkSpeed, lessWalking } = planRequestSchema.shape;

/** The rider's preferences among the fields of `POST /plan`, with that request's defaults. */
export const tripOptionsSchema = z.object({ modes, stepFree, walkSpeed, lessWalking });
export type TripOptions = Readonly<z.infer<typeof tripOptionsSchema>>;

export const DEFAULT_TRIP_OPTIONS: TripOptions = tripOptionsSchema.parse({});

/** Returns the `modes` of a trip that is limited to `mode`. Walking is always allowed. */
export function listExclusiveModes(mode: PlanMode | 'walk'): PlanMode[] {
  return mode === 'walk' ? [] : [mode];
}
