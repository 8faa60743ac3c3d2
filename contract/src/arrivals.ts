import { z } from 'zod';

import {
  evaluateStopVisit,
  findAlertEffects,
  isServiceCut,
  type StopClosure,
  type StopVisit,
} from './alert-effects.ts';
import type { Alert } from './alerts.ts';
import { directionIdSchema, lineSummarySchema, vehiclePositionSchema } from './lines.ts';
import { idSchema, instantSchema, serviceDateSchema } from './primitives.ts';
import { stopReferenceSchema } from './references.ts';
import { platformCodeSchema, stopRequestSchema, wheelchairAccessSchema } from './stops.ts';

/** A prediction or vehicle position that is older than this is ignored. */
export const REALTIME_MAX_AGE_MS = 120_000;

const platformSchema = z.object({
  stopId: idSchema,
  name: z.string(),
  platformCode: platformCodeSchema.optional(),
});
export type Platform = z.infer<typeof platformSchema>;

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
  platformChange: z
    .object({ from: platformSchema, to: platformSchema })
    .optional()
    .describe('Set if the vehicle stops at `to` instead of the scheduled stop `from`'),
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
  isAdded: z.boolean().optional().describe('True for an extra trip that the timetable lacks'),
  platformCode: platformCodeSchema.optional(),
  pickupRequest: stopRequestSchema.optional().describe('Absent for a regular pickup'),
  wheelchairAccess: wheelchairAccessSchema.optional().describe('Of the vehicle; absent if unknown'),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const arrivalsQuerySchema = z.object({
  stopId: idSchema,
  startTime: instantSchema.optional(),
});

const stopArrivalsSchema = z.object({
  stop: stopReferenceSchema.describe('The stop that the requested id means in this timetable'),
  arrivals: z.array(arrivalSchema),
  arrivalsAfterClosure: z
    .array(arrivalSchema)
    .describe(
      'The first arrival that can be boarded, for each line whose `arrivals` an alert closes or cuts',
    ),
  isDropOffOnly: z.boolean().describe('True if vehicles stop here, but none can be boarded'),
  boardingStop: stopReferenceSchema
    .nullable()
    .describe('Where to board the lines of a drop-off stop'),
  isUnpublished: z
    .boolean()
    .optional()
    .describe('True if `arrivals` is empty and the timetable does not cover the next 24 hours'),
});
export type StopArrivals = z.infer<typeof stopArrivalsSchema>;

export const arrivalsResponseSchema = stopArrivalsSchema.extend({ serverTime: instantSchema });
export type ArrivalsResponse = z.infer<typeof arrivalsResponseSchema>;

export const MAX_BATCH_STOP_COUNT = 40;

/** Joins ids with commas. A comma or percent sign inside an id is percent-encoded. */
export function joinStopIds(stopIds: readonly string[]): string {
  return stopIds.map((id) => id.replace(/[%,]/g, encodeURIComponent)).join(',');
}

export const arrivalsBatchQuerySchema = z.object({
  stopIds: z
    .string()
    .transform((text) => text.split(',').map((id) => id.replace(/%2[5C]/g, decodeURIComponent)))
    .pipe(z.array(idSchema).max(MAX_BATCH_STOP_COUNT))
    .describe('Comma-separated ids. Inside an id, write `,` as `%2C` and `%` as `%25`'),
});

export const arrivalsBatchSchema = z.object({
  stops: z.array(stopArrivalsSchema).describe('In request order, without the unknown ids'),
  serverTime: instantSchema,
});
export type ArrivalsBatch = z.infer<typeof arrivalsBatchSchema>;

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

/**
 * Returns the closure that prevents boarding at `visit`: the stop is closed, or the line is cut
 * from this stop onward. Service resumes at the last stop of a cut segment.
 */
export function findBoardingClosure(
  alerts: readonly Alert[],
  visit: StopVisit,
): StopClosure | null {
  const evaluation = evaluateStopVisit(alerts, visit);
  if (evaluation.closure) return evaluation.closure;

  const cut = findAlertEffects(evaluation.alerts, visit)
    .filter(isServiceCut)
    .find(
      ({ segment: { stopIds } }) =>
        stopIds.length === 0 || stopIds.slice(0, -1).includes(visit.stopId),
    );
  return cut ? { alert: cut.alert, replacement: null } : null;
}
