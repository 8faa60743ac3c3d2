import { z } from 'zod';

/** The body of every 4xx and 5xx response. `code` is snake_case and stable; `message` is for developers. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
