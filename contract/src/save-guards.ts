import { z } from 'zod';

/** The optional fields of a draft that prevent a duplicate record and a lost update. */
export const saveGuardsSchema = z.object({
  newId: z
    .uuid()
    .optional()
    .describe('POST only: the id of the new record, so that a repeated request gets 409'),
  version: z
    .int32()
    .optional()
    .describe('PUT only: the version that was edited; an older one gets 409'),
});
export type SaveGuards = z.infer<typeof saveGuardsSchema>;
