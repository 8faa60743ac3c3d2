import { z } from 'zod';

import { pointSchema } from './geo.ts';
import { openingHoursSchema } from './opening-hours.ts';
import { idSchema } from './primitives.ts';

export const rechargePointSchema = z.object({
  id: idSchema,
  name: z.string(),
  ...pointSchema.shape,
  ...openingHoursSchema.shape,
  openNow: z
    .boolean()
    .describe('At the time of the response; the app recomputes it from `weeklyIntervals`'),
});
export type RechargePoint = z.infer<typeof rechargePointSchema>;

export const rechargePointsResponseSchema = z.object({
  rechargePoints: z.array(rechargePointSchema),
});
