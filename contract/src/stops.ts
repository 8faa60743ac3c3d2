import { z } from 'zod';

import { type Point, pointSchema } from './geo.ts';
import { findNearest } from './nearest.ts';
import { idSchema } from './primitives.ts';

/** A field of this type is absent if the feed does not say. Unknown access is not accessible. */
export const wheelchairAccessSchema = z.enum(['accessible', 'inaccessible']);
export type WheelchairAccess = z.infer<typeof wheelchairAccessSchema>;

/** What a rider must do for the vehicle to stop: GTFS `pickup_type` or `drop_off_type` 2 and 3. */
export const stopRequestSchema = z.enum(['phoneAgency', 'askDriver']);
export type StopRequest = z.infer<typeof stopRequestSchema>;

export const platformCodeSchema = z
  .string()
  .describe('GTFS `platform_code`, without a word such as "platform"');

const stationSchema = z.object({
  id: idSchema,
  code: z
    .string()
    .describe('The number on the sign: `stop_code`, or `stop_id` if the feed has none'),
  isCodeInternal: z
    .literal(true)
    .optional()
    .describe('Set if `code` is an id that no sign shows. Do not show or speak such a code.'),
  name: z.string(),
  description: z.string().optional().describe('GTFS `stop_desc`'),
  ...pointSchema.shape,
  wheelchairAccess: wheelchairAccessSchema.optional().describe('Absent if unknown'),
});
export type Station = z.infer<typeof stationSchema>;

export const stopSchema = stationSchema.extend({
  lineIds: z.array(idSchema),
  station: stationSchema
    .optional()
    .describe('The station of a platform. `GET /arrivals` accepts its id.'),
  platformCode: platformCodeSchema.optional(),
  hasNoBoarding: z.literal(true).optional().describe('Set if no trip picks riders up here'),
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

/** Returns whether a `stop_id` looks like the number on a sign, which feeds without codes use. */
export function isSignNumber(stopId: string): boolean {
  return /^\d{1,7}$/.test(stopId);
}

/** A stop outside any station, or a station, which then has `platforms`. */
export interface StopOrStation extends Stop {
  readonly platforms?: readonly Stop[];
}

function mergePlatforms(station: Station, platforms: readonly Stop[]): StopOrStation {
  const [access, ...otherAccesses] = new Set(platforms.map((stop) => stop.wheelchairAccess));
  return {
    ...station,
    wheelchairAccess: otherAccesses.length === 0 ? access : undefined,
    lineIds: [...new Set(platforms.flatMap(({ lineIds }) => lineIds))],
    hasNoBoarding: platforms.every(({ hasNoBoarding }) => hasNoBoarding) || undefined,
    platforms,
  };
}

function mergeStations(stops: readonly Stop[]): StopOrStation[] {
  const platformsByStationId = Map.groupBy(stops, ({ station }) => station?.id);
  return stops.flatMap((stop) => {
    if (!stop.station) return stop;
    const platforms = platformsByStationId.get(stop.station.id) ?? [];
    return platforms[0] === stop ? mergePlatforms(stop.station, platforms) : [];
  });
}

const groupedStopsCache = new WeakMap<readonly Stop[], readonly StopOrStation[]>();

/**
 * Replaces the platforms of each station with one entry, at the index of its first platform. The
 * result is cached per array, because search indexes are cached by its identity.
 */
export function groupPlatforms(stops: readonly Stop[]): readonly StopOrStation[] {
  const groupedStops = groupedStopsCache.get(stops) ?? mergeStations(stops);
  groupedStopsCache.set(stops, groupedStops);
  return groupedStops;
}
