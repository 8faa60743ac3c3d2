import { z } from 'zod';

import { directionIdSchema, lineSummarySchema } from './lines.ts';
import { idSchema, instantSchema, serviceDateSchema } from './primitives.ts';
import { stopReferenceSchema } from './references.ts';

const departureSchema = z.object({
  lineId: idSchema,
  directionId: directionIdSchema,
  headsign: z.string(),
  tripId: idSchema,
  departureTime: instantSchema.describe('The scheduled time, which may be after midnight'),
});
export type Departure = z.infer<typeof departureSchema>;

export const stopTimetableQuerySchema = z.object({
  serviceDate: serviceDateSchema.optional().describe("The default is today's date in the city"),
});

export const stopTimetableSchema = z.object({
  stop: stopReferenceSchema,
  serviceDate: serviceDateSchema,
  isPublished: z.boolean().describe("False if the date is outside the feed's calendar"),
  lines: z.array(lineSummarySchema).describe('The lines that can be boarded here on any day'),
  departures: z.array(departureSchema),
});
export type StopTimetable = z.infer<typeof stopTimetableSchema>;
