import { z } from 'zod';

export const staffSessionSchema = z.object({
  name: z.string().describe('The name that the token was created with'),
  role: z.enum(['editor', 'fare-system', 'dispatcher']),
});
export type StaffSession = z.infer<typeof staffSessionSchema>;
