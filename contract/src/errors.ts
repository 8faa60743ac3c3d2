import { z } from 'zod';

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  code: z.string().describe('Stable snake_case identifier of the error'),
  message: z.string().describe('Description of the error for developers'),
  field: z
    .string()
    .optional()
    .describe('Dot-separated path of the first invalid input field, such as `stopIds.1`'),
  reason: z.string().optional().describe('Stable identifier of the rule that `field` violates'),
});
