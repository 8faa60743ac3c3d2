import { z } from 'zod';

import { alertSchema } from './alerts.ts';
import { coordinateSchema, pointSchema } from './geo.ts';
import { directionIdSchema } from './lines.ts';
import { editorInstantSchema, idSchema, languageSchema, WEEKDAYS } from './primitives.ts';

/**
 * Replaces lone surrogates, which truncated text can contain and PostgreSQL's JSON types reject.
 */
const textSchema = z
  .string()
  .trim()
  .overwrite((text) => text.toWellFormed());
const nameSchema = textSchema.min(1).max(200);
const intersectionSchema = nameSchema.describe('An intersection, such as "Main St & 5th Ave"');
const clockTimeSchema = z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be HH:MM');

const alertTextSchema = z.object({
  title: nameSchema,
  body: textSchema.max(5000).default('').describe('Plain text; markup is shown as typed'),
});

const recurrenceSchema = z.strictObject({
  weekdays: z
    .array(z.enum(WEEKDAYS))
    .min(1)
    .max(7)
    .default([...WEEKDAYS]),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema.describe('On the next day if it is not after `startTime`'),
});
export type AlertRecurrence = z.infer<typeof recurrenceSchema>;

/**
 * Rejects unknown fields, because a misspelled restriction would apply the alert to the whole line.
 */
export const alertDraftSchema = z.strictObject({
  kind: alertSchema.shape.kind,
  ...alertTextSchema.shape,
  translations: z.partialRecord(languageSchema, alertTextSchema).default({}),
  lineIds: z
    .array(idSchema)
    .max(1000)
    .default([])
    .describe('Line ids or numbers. If empty, every line that serves `closedStopIds`.'),
  directionId: directionIdSchema.nullable().default(null).describe('Null for both directions'),
  fromStopId: idSchema.nullable().default(null).describe('The stop where the segment starts'),
  toStopId: idSchema.nullable().default(null).describe('The stop where the segment ends'),
  closedStopIds: z.array(idSchema).max(500).default([]).describe('Stop ids or numbers'),
  start: editorInstantSchema.optional().describe('Default: now'),
  end: editorInstantSchema.nullable().default(null).describe('Null until further notice'),
  activePeriods: z
    .array(z.object({ start: editorInstantSchema, end: editorInstantSchema.nullable() }))
    .max(100)
    .default([]),
  recurrence: recurrenceSchema
    .nullable()
    .default(null)
    .describe("Weekly hours in the city's time zone, between `start` and `end`"),
  detourShape: z.array(coordinateSchema).min(2).max(1000).nullable().default(null),
  waypoints: z
    .array(z.union([coordinateSchema, intersectionSchema]))
    .max(12)
    .default([])
    .describe('Where the detour turns, in travel order; an alternative to `detourShape`'),
  temporaryStops: z
    .array(z.union([pointSchema.extend({ name: nameSchema }), intersectionSchema]))
    .max(50)
    .default([]),
});
export type AlertDraft = z.input<typeof alertDraftSchema>;

/** A stored alert draft with the segments that the server derived from it. */
export const editableAlertSchema = z.object({
  id: idSchema,
  version: z.int(),
  ...alertDraftSchema.shape,
  start: editorInstantSchema,
  affectedSegments: alertSchema.shape.affectedSegments,
});
export type EditableAlert = z.infer<typeof editableAlertSchema>;

export const editableAlertsResponseSchema = z.object({ alerts: z.array(editableAlertSchema) });

/** An `EditableAlert` is a valid update; its `id` and `affectedSegments` are ignored. */
export const alertUpdateSchema = alertDraftSchema.extend({
  version: z.int32().describe('The version that was edited; an older one gets 409'),
  id: z.unknown().optional(),
  affectedSegments: z.unknown().optional(),
});
