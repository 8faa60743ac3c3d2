import { z } from 'zod';

import { coordinateSchema } from './geo.ts';
import { idSchema } from './primitives.ts';

export const tourSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  points: z.array(coordinateSchema),
  pointNames: z.array(z.string()).describe('One name per entry of `points`, or empty'),
  stopIds: z.array(idSchema),
});
export type Tour = z.infer<typeof tourSchema>;

export const toursResponseSchema = z.object({ tours: z.array(tourSchema) });
