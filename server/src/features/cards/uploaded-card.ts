import { cardRecordSchema } from '@ochava/contract';
import { z } from 'zod';

const MAX_CLOCK_LEAD_MS = 24 * 3_600_000;

/** A future `balanceAt` is refused because no later upload could replace that balance. */
export const uploadedCardSchema = z.compile(
  cardRecordSchema.extend({
    balanceAt: cardRecordSchema.shape.balanceAt
      .refine((instant) => instant >= '1900', 'is before 1900')
      .refine(
        (instant) => !(Date.parse(instant) > Date.now() + MAX_CLOCK_LEAD_MS),
        'is more than a day in the future',
      ),
  }),
);
export type UploadedCard = z.infer<typeof uploadedCardSchema>;
