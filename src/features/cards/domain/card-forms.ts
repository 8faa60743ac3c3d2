import { cardNumberSchema } from '@ochava/contract';
import { z } from 'zod';

import { MAX_ALIAS_LENGTH } from './card';

const aliasFormSchema = z.object({ alias: z.string().trim().max(MAX_ALIAS_LENGTH) });

export const editCardFormSchema = aliasFormSchema.extend({
  fareId: z.string().nullable(),
  isMain: z.boolean(),
});

export const newCardFormSchema = aliasFormSchema.extend({ number: cardNumberSchema });
export type NewCardForm = z.infer<typeof newCardFormSchema>;
