import { z } from 'zod';

import { editorTimeSchema } from './editor-time.ts';
import { idSchema, instantSchema, languageSchema } from './primitives.ts';
import { saveGuardsSchema } from './save-guards.ts';

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  publishedAt: instantSchema,
  translations: z
    .partialRecord(languageSchema, z.object({ title: z.string(), body: z.string() }))
    .optional(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const editableNewsItemSchema = newsItemSchema.extend({ version: z.int32() });
export type EditableNewsItem = z.infer<typeof editableNewsItemSchema>;

export const newsQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export const newsPageSchema = z.object({
  news: z.array(newsItemSchema),
  nextCursor: z.string().nullable(),
});
export type NewsPage = z.infer<typeof newsPageSchema>;

const newsTextSchema = z.strictObject({
  title: z.string().trim().min(1).max(200),
  body: z.string().trim().min(1).max(20_000).describe('Plain text; markup is shown as typed'),
});

/**
 * Rejects unknown fields, because a misspelled `publishedAt` would publish a scheduled item
 * immediately.
 */
export const newsDraftSchema = z.strictObject({
  id: idSchema.optional().describe('Ignored, so that a listed item is a valid body'),
  ...saveGuardsSchema.shape,
  ...newsTextSchema.shape,
  translations: z.partialRecord(languageSchema, newsTextSchema).default({}),
  publishedAt: editorTimeSchema
    .optional()
    .describe('Riders see the item from this instant. Default: now, or unchanged in an update.'),
});
export type NewsDraft = z.input<typeof newsDraftSchema>;
