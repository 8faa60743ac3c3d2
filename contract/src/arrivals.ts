import { z } from 'zod';

import { directionIdSchema, lineSummarySchema, vehiclePositionSchema } from './lines.ts';
import { idSchema, instantSchema, serviceDateSchema } from './primitives.ts';
import { platformCodeSchema, stopRequestSchema, wheelchairAccessSchema } from './stops.ts';

/** A prediction or vehicle position that is older than this is ignored. */
export const REALTIME_MAX_AGE_MS = 120_000;

/** One visit of a trip to a stop. */
export const stopTimeSchema = z.object({
  stopId: idSchema,
  stopSequence: z.int(),
  arrivalTime: instantSchema.describe(
    'The prediction if `realtime` is true, otherwise `scheduledTime`',
  ),
  scheduledTime: instantSchema,
  realtime: z.boolean(),
  observedAt: instantSchema.nullable().describe('When the prediction was made'),
  status: z.enum(['normal', 'cancelled', 'skipped']),
});
export type StopTime = z.infer<typeof stopTimeSchema>;

const tripFields = {
  tripId: idSchema,
  serviceDate: serviceDateSchema,
  lineId: idSchema,
  line: lineSummarySchema,
  directionId: directionIdSchema,
  headsign: z.string(),
  vehicleId: z.string().nullable(),
  vehiclePosition: vehiclePositionSchema.nullable(),
};

export const arrivalSchema = stopTimeSchema.extend({
  ...tripFields,
  alertIds: z.array(idSchema),
  platformCode: platformCodeSchema.optional(),
  pickupRequest: stopRequestSchema.optional().describe('Absent for a regular pickup'),
  wheelchairAccess: wheelchairAccessSchema.optional().describe('Of the vehicle; absent if unknown'),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const arrivalsQuerySchema = z.object({
  stopId: idSchema,
  startTime: instantSchema.optional(),
});

export const arrivalsResponseSchema = z.object({
  arrivals: z.array(arrivalSchema),
  serverTime: instantSchema,
});
export type ArrivalsResponse = z.infer<typeof arrivalsResponseSchema>;

export const tripQuerySchema = z.object({ serviceDate: serviceDateSchema });

export const tripResponseSchema = z.object({
  ...tripFields,
  stopTimes: z.array(stopTimeSchema).describe('The visits that the vehicle has not made yet'),
  serverTime: instantSchema,
});
export type TripResponse = z.infer<typeof tripResponseSchema>;

export interface ExpectedTime {
  readonly time: Date;
  readonly isRealtime: boolean;
}

export function isObservationFresh(observedAt: string | null, now: Date): boolean {
  return observedAt !== null && now.getTime() - Date.parse(observedAt) <= REALTIME_MAX_AGE_MS;
}

/** Returns the prediction if it is fresh at `now`, and otherwise the scheduled time. */
export function getExpectedTime(stopTime: StopTime, now: Date): ExpectedTime {
  const isRealtime = stopTime.realtime && isObservationFresh(stopTime.observedAt, now);
  return { time: new Date(isRealtime ? stopTime.arrivalTime : stopTime.scheduledTime), isRealtime };
}
