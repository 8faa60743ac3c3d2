import { z } from 'zod';

/** Minutes since Monday 00:00 in the city's time zone; `endMinute` is exclusive. */
const weeklyIntervalSchema = z.object({ startMinute: z.int(), endMinute: z.int() });
export type WeeklyInterval = z.infer<typeof weeklyIntervalSchema>;

export const openingHoursSchema = z.object({
  hours: z.string().describe('OSM `opening_hours` syntax; empty if unknown'),
  weeklyIntervals: z
    .array(weeklyIntervalSchema)
    .nullable()
    .describe('Null if the hours are unknown'),
});
