import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geo.ts';
import { idSchema, instantSchema } from './primitives.ts';

/** The age after which a station's counts are stale. GBFS allows data to be 5 minutes old. */
export const STALE_COUNT_AGE_MS = 300_000;

const platformUrlsSchema = z.object({
  android: z.string().optional(),
  ios: z.string().optional(),
  web: z.string().optional(),
});
export type PlatformUrls = z.infer<typeof platformUrlsSchema>;

export const bikeStationSchema = z.object({
  id: idSchema,
  name: z.string(),
  ...pointSchema.shape,
  bikes: z.int().nonnegative().describe('Usable bikes'),
  electricBikes: z
    .int()
    .nonnegative()
    .optional()
    .describe('How many of `bikes` are electric; absent if the feed does not count them'),
  docks: z.int().nonnegative().describe('Free, usable docks that accept a bike'),
  capacity: z.int().nonnegative(),
  isRenting: z.boolean(),
  isReturning: z.boolean(),
  updatedAt: instantSchema,
  unlockUrls: platformUrlsSchema.optional().describe("This station in the operator's app or site"),
  signUpUrls: platformUrlsSchema.optional().describe("The operator's app or membership page"),
});
export type BikeStation = z.infer<typeof bikeStationSchema>;

export const bikeStationsResponseSchema = z.object({ stations: z.array(bikeStationSchema) });

export const bikePathSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  kind: z.enum(['protected', 'lane', 'shared']),
  isOneWay: z.boolean().describe('If true, travel follows the order of `geometry`'),
  geometry: z.array(coordinateSchema).min(2),
});
export type BikePath = z.infer<typeof bikePathSchema>;
export type BikePathKind = BikePath['kind'];

export const bikePathsResponseSchema = z.object({ paths: z.array(bikePathSchema) });

export function canRentBike(station: BikeStation): boolean {
  return station.isRenting && station.bikes > 0;
}

export function canReturnBike(station: BikeStation): boolean {
  return station.isReturning && station.docks > 0;
}
