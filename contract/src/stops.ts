import { z } from 'zod';

import { type Point, pointSchema } from './geo.ts';
import { findNearest } from './nearest.ts';
import { idSchema } from './primitives.ts';

export const stopSchema = z.object({
  id: idSchema,
  code: z
    .string()
    .describe('The number on the sign: `stop_code`, or `stop_id` if the feed has none'),
  name: z.string(),
  ...pointSchema.shape,
  lineIds: z.array(idSchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopsResponseSchema = z.object({ stops: z.array(stopSchema) });

const nearbyStopSchema = stopSchema.extend({ distanceM: z.number() });
export type NearbyStop = z.infer<typeof nearbyStopSchema>;

export const nearbyStopsResponseSchema = z.object({ stops: z.array(nearbyStopSchema) });

/** Selects the stops for both `GET /stops/nearby` and the app's offline list. */
export function findNearbyStops(stops: readonly Stop[], origin: Point): NearbyStop[] {
  return findNearest(stops, origin, { maxCount: 20, radiusM: 1000 });
}
