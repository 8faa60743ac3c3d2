import { z } from 'zod';

import { editorTimeSchema } from './editor-time.ts';
import { idSchema, instantSchema } from './primitives.ts';

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  publishedAt: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export const newsPageSchema = z.object({
  news: z.array(newsItemSchema),
  nextCursor: z.string().nullable(),
});
export type NewsPage = z.infer<typeof newsPageSchema>;

/**
 * Rejects unknown fields, because a misspelled `publishedAt` would publish a scheduled item
 * immediately.
 */
export const newsDraftSchema = z.strictObject({
  id: idSchema.optional().describe('Ignored, so that a listed item is a valid body'),
  title: z.string().trim().min(1).max(200),
  body: z.string().trim().min(1).max(20_000).describe('Plain text; markup is shown as typed'),
  publishedAt: editorTimeSchema
    .optional()
    .describe('Riders see the item from this instant. Default: now, or unchanged in an update.'),
});
export type NewsDraft = z.input<typeof newsDraftSchema>;
