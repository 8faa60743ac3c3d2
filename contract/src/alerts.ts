import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geo.ts';
import { directionIdSchema } from './lines.ts';
import {
  idSchema,
  instantSchema,
  languageSchema,
  serviceDateSchema,
  WEEKDAYS,
} from './primitives.ts';

export const activePeriodSchema = z.object({ start: instantSchema, end: instantSchema.nullable() });
export type ActivePeriod = z.infer<typeof activePeriodSchema>;

const clockTimeSchema = z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be HH:MM');

export const recurrenceSchema = z.object({
  weekdays: z
    .array(z.enum(WEEKDAYS))
    .min(1)
    .max(7)
    .default([...WEEKDAYS]),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema.describe('On the next day if it is not after `startTime`'),
});
export type AlertRecurrence = z.infer<typeof recurrenceSchema>;

const zonedRecurrenceSchema = recurrenceSchema.extend({ timeZone: z.string() });
export type ZonedRecurrence = z.infer<typeof zonedRecurrenceSchema>;

const temporaryStopSchema = pointSchema.extend({ id: idSchema, name: z.string() });
export type TemporaryStop = z.infer<typeof temporaryStopSchema>;

const replacementStopSchema = pointSchema.extend({
  closedStopId: idSchema,
  stopId: idSchema.describe('A stop id, or the id of one of `temporaryStops`'),
  code: z.string().nullable().describe('Null for a temporary stop'),
  name: z.string(),
  distanceM: z.number().describe('Straight-line distance from the closed stop'),
});
export type ReplacementStop = z.infer<typeof replacementStopSchema>;

const affectedSegmentSchema = z.object({
  lineId: idSchema,
  directionId: directionIdSchema,
  fromStopId: idSchema.nullable().describe('Null from the start of the line'),
  toStopId: idSchema.nullable().describe('Null to the end of the line'),
  stopIds: z
    .array(idSchema)
    .describe('The usual stops from `fromStopId` to `toStopId`; empty for a whole direction'),
  shape: z
    .array(coordinateSchema)
    .nullable()
    .describe('The detour, from where it leaves the usual path to where it rejoins it'),
  closedStopIds: z.array(idSchema),
  replacementStops: z.array(replacementStopSchema),
});
export type AffectedSegment = z.infer<typeof affectedSegmentSchema>;

/** The fields that alerts and notices have in common. */
const messageSchema = z.object({
  id: idSchema,
  lineIds: z.array(idSchema),
  title: z.string(),
  body: z.string(),
  translations: z.partialRecord(languageSchema, z.object({ title: z.string(), body: z.string() })),
  ...activePeriodSchema.shape,
  activePeriods: z
    .array(activePeriodSchema)
    .describe('If not empty, the alert applies only during these periods and `recurrence`'),
  recurrence: zonedRecurrenceSchema
    .optional()
    .describe('Weekly hours between `start` and `end`; `activePeriods` lists the next six weeks'),
  url: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('A page with more information'),
});
export type ServiceMessage = z.infer<typeof messageSchema>;

export const alertSchema = messageSchema.extend({
  kind: z.enum(['cut', 'detour']),
  detourShape: z.array(coordinateSchema).nullable(),
  waypoints: z.array(z.union([coordinateSchema, z.string()])),
  temporaryStops: z.array(temporaryStopSchema),
  affectedSegments: z
    .array(affectedSegmentSchema)
    .describe('A line of `lineIds` that has no segment is affected in both directions'),
  version: z.int(),
});
export type Alert = z.infer<typeof alertSchema>;

export const noticeEffectSchema = z.enum([
  'information',
  'delays',
  'reducedService',
  'additionalService',
  'modifiedService',
  'accessibility',
  'cancelledTrip',
]);
export type NoticeEffect = z.infer<typeof noticeEffectSchema>;

const noticeSelectorSchema = z
  .object({
    lineId: idSchema.optional(),
    directionId: directionIdSchema.optional(),
    stopId: idSchema.optional(),
    tripId: idSchema.optional(),
    serviceDate: serviceDateSchema.optional(),
  })
  .describe('Every field that is present must match. An empty object selects the whole network.');
export type NoticeSelector = z.infer<typeof noticeSelectorSchema>;

/** A message that is neither a cut nor a detour of a line. It closes no line and no stop. */
export const noticeSchema = messageSchema.extend({
  effect: noticeEffectSchema,
  lineIds: z.array(idSchema).describe('The selected lines, and those of the selected stops'),
  selectors: z.array(noticeSelectorSchema).describe('The notice applies where any one matches'),
});
export type Notice = z.infer<typeof noticeSchema>;

export const alertsResponseSchema = z.object({
  alerts: z.array(alertSchema),
  notices: z.array(noticeSchema).default([]),
});
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;
