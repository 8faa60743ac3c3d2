import { z } from 'zod';

import { coordinateSchema } from './geo.ts';
import { stepSchema } from './planning.ts';
import { idSchema, languageSchema } from './primitives.ts';
import { saveGuardsSchema } from './save-guards.ts';

const tourModeSchema = z.enum(['walk', 'bike']);
export type TourMode = z.infer<typeof tourModeSchema>;

const tourLegSchema = z.object({
  geometry: z.array(coordinateSchema).min(1),
  distanceM: z.number(),
  durationS: z.number().describe('At the normal walking or cycling speed'),
  steps: z.array(stepSchema),
  bikePathRatio: z.number().min(0).max(1),
});
export type TourLeg = z.infer<typeof tourLegSchema>;

const tourRouteSchema = z.object({
  legs: z.array(tourLegSchema).describe('One leg between each two consecutive places'),
  streets: z.array(z.array(coordinateSchema)).describe('The streets that the cover shows'),
});
export type TourRoute = z.infer<typeof tourRouteSchema>;

const tourTranslationSchema = z.object({
  title: z.string(),
  description: z.string(),
  pointNames: z.array(z.string()).optional(),
  pointTexts: z.array(z.string()).optional(),
});

export const tourSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  points: z.array(coordinateSchema).min(1),
  pointNames: z.array(z.string()).describe('One name per entry of `points`, or empty'),
  pointTexts: z
    .array(z.string())
    .optional()
    .describe('One text per entry of `points`, or empty. A text may be an empty string.'),
  mode: tourModeSchema.optional(),
  translations: z.partialRecord(languageSchema, tourTranslationSchema).optional(),
  route: tourRouteSchema.optional().describe('Absent if no street route connects the points'),
  stopIds: z.array(idSchema),
});
export type Tour = z.infer<typeof tourSchema>;

export const toursResponseSchema = z.object({ tours: z.array(tourSchema) });

export const adminTourSchema = tourSchema.extend({
  unresolvedStops: z
    .array(z.string())
    .describe('The stops that the current timetable lacks. Riders get the tour without them.'),
});
export type AdminTour = z.infer<typeof adminTourSchema>;

export const editableTourSchema = adminTourSchema.extend({ version: z.int32() });
export type EditableTour = z.infer<typeof editableTourSchema>;

export const adminToursResponseSchema = z.object({ tours: z.array(adminTourSchema) });

const MAX_TOUR_POINT_COUNT = 500;

const titleSchema = z.string().trim().min(1).max(200);
const descriptionSchema = z
  .string()
  .trim()
  .max(10_000)
  .describe('Plain text; markup is shown as typed');
const pointNamesSchema = z.array(titleSchema).max(MAX_TOUR_POINT_COUNT);
const pointTextsSchema = z
  .array(z.string().trim().max(2000))
  .max(MAX_TOUR_POINT_COUNT)
  .describe('Read aloud on arrival at each point; an empty string for a point without a text');

const translationDraftSchema = z.strictObject({
  title: titleSchema,
  description: descriptionSchema,
  pointNames: pointNamesSchema.optional().describe('Default: the untranslated names'),
  pointTexts: pointTextsSchema.optional().describe('Default: the untranslated texts'),
});

/** Rejects unknown fields, because the value of a misspelled optional field would be discarded. */
export const tourDraftSchema = z
  .strictObject({
    id: idSchema.optional().describe('Ignored, so that a listed tour is a valid body'),
    unresolvedStops: z.unknown().optional().describe('Ignored'),
    ...saveGuardsSchema.shape,
    title: titleSchema,
    description: descriptionSchema,
    points: z.array(coordinateSchema).min(1).max(MAX_TOUR_POINT_COUNT),
    pointNames: pointNamesSchema.default([]),
    pointTexts: pointTextsSchema.default([]),
    mode: tourModeSchema.default('walk'),
    translations: z.partialRecord(languageSchema, translationDraftSchema).default({}),
    route: z.unknown().optional().describe('Ignored; the server derives it from `points`'),
    stopIds: z.array(idSchema).max(200).default([]),
  })
  .superRefine((draft, context) => {
    const texts = [
      { text: draft, path: [] },
      ...Object.entries(draft.translations).map(([language, text]) => ({
        text,
        path: ['translations', language],
      })),
    ];
    for (const { text, path } of texts) {
      for (const field of ['pointNames', 'pointTexts'] as const) {
        if ([0, draft.points.length].includes(text[field]?.length ?? 0)) continue;
        const message = 'must be empty or have one entry per entry of points';
        context.addIssue({ code: 'custom', path: [...path, field], message });
      }
    }
  });
export type TourDraft = z.input<typeof tourDraftSchema>;
