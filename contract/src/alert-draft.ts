import { z } from 'zod';

import { alertSchema, noticeEffectSchema, recurrenceSchema } from './alerts.ts';
import { editorTimeSchema } from './editor-time.ts';
import { coordinateSchema, pointSchema } from './geo.ts';
import { directionIdSchema } from './lines.ts';
import { editorInstantSchema, idSchema, languageSchema } from './primitives.ts';

/**
 * Replaces lone surrogates, which truncated text can contain and PostgreSQL's JSON types reject.
 */
const textSchema = z
  .string()
  .trim()
  .overwrite((text) => text.toWellFormed());
const nameSchema = textSchema.min(1).max(200);
const intersectionSchema = nameSchema.describe('An intersection, such as "Main St & 5th Ave"');
const locationSchema = z.union([coordinateSchema, intersectionSchema]);
const waypointsSchema = z.array(locationSchema).max(12);
const lineIdsSchema = z.array(idSchema).max(1000).default([]);

const alertTextSchema = z.object({
  title: nameSchema,
  body: textSchema.max(5000).default('').describe('Plain text; markup is shown as typed'),
});

const detourOverrideSchema = z.strictObject({
  lineId: idSchema,
  directionId: directionIdSchema,
  waypoints: waypointsSchema.min(1).describe('Points that the detour passes, in travel order'),
});
export type DetourOverride = z.infer<typeof detourOverrideSchema>;

/**
 * Rejects unknown fields, because a misspelled restriction would apply the alert to the whole line.
 */
export const alertDraftSchema = z.strictObject({
  kind: z.enum(['cut', 'detour', 'notice']).describe('A notice changes no service'),
  ...alertTextSchema.shape,
  translations: z.partialRecord(languageSchema, alertTextSchema).default({}),
  lineIds: lineIdsSchema.describe(
    'Line ids or numbers. If empty, every line that serves `closedStopIds`.',
  ),
  allLines: z.boolean().default(false).describe('Selects every line, in place of `lineIds`'),
  closedStreet: z
    .tuple([locationSchema, locationSchema])
    .nullable()
    .default(null)
    .describe('The two ends of a closed stretch, in place of `lineIds` and `waypoints`'),
  excludedLineIds: lineIdsSchema.describe('Lines that `closedStreet` or `allLines` leaves alone'),
  cutLineIds: lineIdsSchema.describe(
    'Lines that are cut in each direction that has no way round `closedStreet`',
  ),
  detourOverrides: z
    .array(detourOverrideSchema)
    .max(200)
    .default([])
    .describe('Moves the detour of a line and direction round `closedStreet`'),
  directionId: directionIdSchema.nullable().default(null).describe('Null for both directions'),
  fromStopId: idSchema.nullable().default(null).describe('The stop where the segment starts'),
  toStopId: idSchema.nullable().default(null).describe('The stop where the segment ends'),
  closedStopIds: z.array(idSchema).max(500).default([]).describe('Stop ids, numbers or names'),
  noticeStopIds: z.array(idSchema).max(500).default([]).describe('The stops a notice is about'),
  noticeEffect: noticeEffectSchema.exclude(['cancelledTrip']).default('information'),
  start: editorTimeSchema.optional().describe('Default: now, or unchanged in an update'),
  end: editorTimeSchema.nullable().default(null).describe('Null until further notice'),
  activePeriods: z
    .array(z.object({ start: editorTimeSchema, end: editorTimeSchema.nullable() }))
    .max(100)
    .default([]),
  recurrence: recurrenceSchema
    .strict()
    .nullable()
    .default(null)
    .describe("Weekly hours in the city's time zone, between `start` and `end`"),
  detourShape: z.array(coordinateSchema).min(2).max(1000).nullable().default(null),
  waypoints: waypointsSchema
    .default([])
    .describe('Where the detour turns, in travel order; an alternative to `detourShape`'),
  temporaryStops: z
    .array(z.union([pointSchema.extend({ name: nameSchema }), intersectionSchema]))
    .max(50)
    .default([]),
});
export type AlertDraft = z.input<typeof alertDraftSchema>;
export type ParsedAlertDraft = z.output<typeof alertDraftSchema>;

export const alertCreationSchema = alertDraftSchema.extend({
  id: z.uuid().optional().describe('Chosen by the client, so that a repeated request gets 409'),
});
export type AlertCreation = z.input<typeof alertCreationSchema>;

/** The fields of an `EditableAlert` that the server derives. */
const derivedFields = {
  status: z.enum(['current', 'upcoming', 'ended']),
  affectedLineIds: z.array(idSchema),
  affectedSegments: alertSchema.shape.affectedSegments,
  unresolvedReason: z
    .string()
    .nullable()
    .describe('Set if the alert no longer fits the timetable. Riders then get only its text.'),
};

/** A stored alert draft with the effects that the server derived from it. */
export const editableAlertSchema = z.object({
  id: idSchema,
  version: z.int(),
  ...alertDraftSchema.shape,
  start: editorInstantSchema,
  ...derivedFields,
});
export type EditableAlert = z.infer<typeof editableAlertSchema>;

export const editableAlertsResponseSchema = z.object({ alerts: z.array(editableAlertSchema) });

const ignoredSchema = z.unknown().optional();

/** An `EditableAlert` is a valid update; its `id` and its derived fields are ignored. */
export const alertUpdateSchema = alertDraftSchema.extend({
  version: z.int32().describe('The version that was edited; an older one gets 409'),
  keepTranslations: z
    .boolean()
    .default(false)
    .describe('If false, a changed `title` or `body` removes each translation that is unchanged'),
  id: ignoredSchema,
  status: ignoredSchema,
  affectedLineIds: ignoredSchema,
  affectedSegments: ignoredSchema,
  unresolvedReason: ignoredSchema,
});
export type AlertUpdate = z.input<typeof alertUpdateSchema>;

/** The `reason` of a 400 response to a well-formed draft, from which a client words the error. */
export type AlertProblem =
  | 'unknownLine'
  | 'unknownStop'
  | 'unknownIntersection'
  | 'ambiguousReference'
  | 'missingScope'
  | 'conflictingFields'
  | 'endBeforeStart'
  | 'noOccurrence'
  | 'noStreetNearby'
  | 'notOneStreet'
  | 'noLineOnStreet'
  | 'noWayRound'
  | 'invalidDetour'
  | 'wrongDirection'
  | 'stopNotServed'
  | 'unusedTemporaryStop';
