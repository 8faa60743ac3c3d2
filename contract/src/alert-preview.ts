import { z } from 'zod';

import { alertDraftSchema } from './alert-draft.ts';
import { alertSchema } from './alerts.ts';
import { coordinateSchema } from './geo.ts';
import { directionIdSchema } from './lines.ts';
import { idSchema } from './primitives.ts';
import { stopReferenceSchema } from './references.ts';

/** A draft whose `title` may be omitted, so that its effects can be shown before it is worded. */
export const alertPreviewRequestSchema = alertDraftSchema.extend({
  title: z.string().max(200).default(''),
});

const positionSchema = z.tuple([z.number(), z.number()]).describe('[lon, lat]');

const previewFeatureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.union([
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: z.array(positionSchema) }),
  ]),
  properties: z.looseObject({
    role: z.enum(['detour', 'affectedSegment', 'closedStop', 'replacementStop']),
  }),
});
export type PreviewFeature = z.infer<typeof previewFeatureSchema>;

const closedStreetSchema = z.object({
  name: z.string().nullable(),
  fromStreetName: z.string().nullable().describe('The cross street at the start, if any'),
  toStreetName: z.string().nullable().describe('The cross street at the end, if any'),
  shape: z.array(coordinateSchema),
});
export type ClosedStreet = z.infer<typeof closedStreetSchema>;

const previewDetourSchema = z.object({
  shape: z.array(coordinateSchema),
  turnPoints: z
    .array(coordinateSchema)
    .describe('The corners between leaving and rejoining the line; valid as `waypoints`'),
  streetNames: z.array(z.string()).describe('In travel order; empty for a drawn `detourShape`'),
});
export type PreviewDetour = z.infer<typeof previewDetourSchema>;

const previewDirectionSchema = z.object({
  lineId: idSchema,
  directionId: directionIdSchema,
  headsign: z.string(),
  outcome: z
    .enum(['detour', 'cut', 'stopsClosed', 'noWayRound', 'excluded'])
    .describe('A line with `noWayRound` must be added to `cutLineIds` or `excludedLineIds`'),
  detours: z.array(previewDetourSchema).describe('Several if the line passes more than once'),
});
export type PreviewDirection = z.infer<typeof previewDirectionSchema>;

const segmentSchema = alertSchema.shape.affectedSegments.element;

const previewStopSchema = stopReferenceSchema.extend({
  lineIds: z.array(idSchema).describe('The lines for which the stop is closed'),
  replacements: segmentSchema.shape.replacementStops.describe('Distinct stops, nearest first'),
});
export type PreviewStop = z.infer<typeof previewStopSchema>;

/** A GeoJSON FeatureCollection whose other members summarize the draft's effects. */
export const alertPreviewSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(previewFeatureSchema),
  affectedSegments: alertSchema.shape.affectedSegments,
  lineIds: z.array(idSchema).describe('The lines that riders will see on the alert'),
  directions: z.array(previewDirectionSchema).describe('Empty for a notice'),
  closedStreet: closedStreetSchema.nullable(),
  closedStops: z.array(previewStopSchema),
  temporaryStops: alertSchema.shape.temporaryStops,
});
export type AlertPreview = z.infer<typeof alertPreviewSchema>;
