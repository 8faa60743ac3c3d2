import { z } from 'zod';

export const uuidParamsSchema = z.object({ id: z.uuid() });

export const noContentResponse = { 204: z.undefined().describe('Deleted') };
