import { z } from 'zod';

import { coordinateSchema } from './geo.ts';
import { idSchema } from './primitives.ts';

export const tourSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  points: z.array(coordinateSchema).min(1),
  pointNames: z.array(z.string()).describe('One name per entry of `points`, or empty'),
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

export const adminToursResponseSchema = z.object({ tours: z.array(adminTourSchema) });

const MAX_TOUR_POINT_COUNT = 500;

/** Rejects unknown fields, because the value of a misspelled optional field would be discarded. */
export const tourDraftSchema = z
  .strictObject({
    id: idSchema.optional().describe('Ignored, so that a listed tour is a valid body'),
    unresolvedStops: z.unknown().optional().describe('Ignored'),
    title: z.string().trim().min(1).max(200),
    description: z.string().trim().max(10_000).describe('Plain text; markup is shown as typed'),
    points: z.array(coordinateSchema).min(1).max(MAX_TOUR_POINT_COUNT),
    pointNames: z.array(z.string().trim().min(1).max(200)).max(MAX_TOUR_POINT_COUNT).default([]),
    stopIds: z.array(idSchema).max(200).default([]),
  })
  .refine(({ points, pointNames }) => [0, points.length].includes(pointNames.length), {
    path: ['pointNames'],
    error: 'must be empty or have one name per entry of points',
  });
export type TourDraft = z.input<typeof tourDraftSchema>;
