import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geo.ts';
import { colorSchema, idSchema, instantSchema } from './primitives.ts';

const vehicleTypeSchema = z.enum([
  'bus',
  'trolleybus',
  'tram',
  'subway',
  'train',
  'ferry',
  'cableCar',
]);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const directionIdSchema = z.literal([0, 1]);
export type DirectionId = z.infer<typeof directionIdSchema>;

/**
 * The fields of a line that arrivals and legs embed, so that they render without the `/lines`
 * dataset.
 */
export const lineSummarySchema = z.object({
  id: idSchema,
  shortName: z.string(),
  color: colorSchema,
  textColor: colorSchema,
  vehicleType: vehicleTypeSchema,
});
export type LineSummary = z.infer<typeof lineSummarySchema>;

/** The `shortName` of an added trip's line if the feed names none and several fit its stops. */
export const UNKNOWN_LINE_NAME = '?';

/** An unknown line occurs only in arrivals and trips. It has no page and no timetable. */
export function isUnknownLine({ shortName }: LineSummary): boolean {
  return shortName === UNKNOWN_LINE_NAME;
}

const lineDirectionSchema = z.object({
  directionId: directionIdSchema,
  headsign: z.string(),
  shape: z.array(coordinateSchema),
  stopIds: z.array(idSchema),
});
export type LineDirection = z.infer<typeof lineDirectionSchema>;

export const lineSchema = lineSummarySchema.extend({
  longName: z.string(),
  shape: z.array(coordinateSchema).describe('Shape of the first direction'),
  stopIds: z.array(idSchema).describe('Ordered stops of the first direction'),
  directions: z.array(lineDirectionSchema),
});
export type Line = z.infer<typeof lineSchema>;

export const linesResponseSchema = z.object({ lines: z.array(lineSchema) });

export const vehiclePositionSchema = pointSchema.extend({
  bearing: z.number().nullable(),
  observedAt: instantSchema,
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;

const vehicleSchema = z.object({
  vehicleId: z.string().nullable(),
  tripId: idSchema,
  directionId: directionIdSchema,
  position: vehiclePositionSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehiclesResponseSchema = z.object({
  vehicles: z.array(vehicleSchema),
  serverTime: instantSchema,
});
export type VehiclesResponse = z.infer<typeof vehiclesResponseSchema>;
