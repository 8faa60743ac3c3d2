import { cardNumberSchema } from '@ochava/contract';
import { z } from 'zod';

/** The message that the app sends to the recognition page as JSON. */
export interface OcrRequest {
  readonly requestId: number;
  readonly imageDataUrl: string;
}

const cardReadingSchema = z.union([
  z.object({ status: z.literal('recognized'), number: cardNumberSchema }),
  z.object({ status: z.enum(['partial', 'too-dark', 'no-number']) }),
]);

export const ocrResponseSchema = z.union([
  z.object({ requestId: z.int(), reading: cardReadingSchema }),
  z.object({ requestId: z.int(), errorMessage: z.string() }),
]);
export type OcrResponse = z.infer<typeof ocrResponseSchema>;
