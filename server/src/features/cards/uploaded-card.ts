import { cardRecordSchema } from '@ochava/contract';
import { z } from 'zod';

import { hasValidUtcOffset, UTC_OFFSET_PROBLEM } from '../../core/csv/parse-timestamp.ts';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** A future `balanceAt` is refused because no later upload could replace that balance. */
export const uploadedCardSchema = z.compile(
  cardRecordSchema.extend({
    balanceAt: cardRecordSchema.shape.balanceAt
      .refine((instant) => instant >= '1900', 'is before 1900')
      .refine(hasValidUtcOffset, UTC_OFFSET_PROBLEM)
      .refine(
        (instant) => !(Date.parse(instant) > Date.now() + MAX_CLOCK_SKEW_MINUTES * 60_000),
        `is more than ${MAX_CLOCK_SKEW_MINUTES} minutes in the future; the likely cause is its time zone: write its UTC offset, or Z for UTC`,
      ),
  }),
);
export type CardFields = z.infer<typeof uploadedCardSchema>;

export interface UploadedCard extends CardFields {
  /** The line number in a CSV body, or the array index in a JSON body. */
  readonly position: number;
}

export interface CardBatch {
  readonly cards: readonly UploadedCard[];
  readonly ignoredColumns: readonly string[];
}
