import { instantSchema, type PlanRequest, type Point, pointSchema } from '@ochava/contract';
import { z } from 'zod';

import { tripOptionsSchema } from '../settings/trip-options';

const tripEndpointSchema = z.union([
  pointSchema.extend({ name: z.string() }),
  z.literal('currentLocation'),
]);
export type TripEndpoint = z.infer<typeof tripEndpointSchema>;

const tripTimeSchema = z.union([
  z.object({ kind: z.literal('now') }),
  z.object({ kind: z.enum(['departAt', 'arriveBy']), instant: instantSchema }),
]);
export type TripTime = z.infer<typeof tripTimeSchema>;

/** A trip as the rider states it; the current location is resolved each time that it is planned. */
export const tripRequestSchema = z.object({
  origin: tripEndpointSchema,
  destination: tripEndpointSchema,
  time: tripTimeSchema,
  options: tripOptionsSchema,
});
export type TripRequest = Readonly<z.infer<typeof tripRequestSchema>>;

function resolveEndpoint(endpoint: TripEndpoint, location: Point | null): Point | null {
  return endpoint === 'currentLocation' ? location : { lat: endpoint.lat, lon: endpoint.lon };
}

/** Returns null if the trip needs the current location and `location` is null. */
export function buildPlanRequest(trip: TripRequest, location: Point | null): PlanRequest | null {
  const origin = resolveEndpoint(trip.origin, location);
  const destination = resolveEndpoint(trip.destination, location);
  if (!origin || !destination) return null;
  return {
    origin,
    destination,
    ...trip.options,
    ...(trip.time.kind !== 'now' && { [trip.time.kind]: trip.time.instant }),
  };
}
