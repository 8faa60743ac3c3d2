import { z } from 'zod';

import { instantSchema } from './primitives.ts';

export const CARD_NUMBER_LENGTH = 16;

/** Parses a card number to its digits, removing spaces and hyphens. */
export const cardNumberSchema = z
  .string()
  .max(64)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{16}$/, 'must have exactly 16 digits');

/** Parses a national ID number to its digits, removing dots and spaces. */
const idNumberSchema = z
  .string()
  .max(32)
  .overwrite((text) => text.replace(/[\s.]/g, ''))
  .regex(/^\d{7,8}$/, 'must have 7 or 8 digits');

export const cardStatusSchema = z.enum(['active', 'blocked']);
export type CardStatus = z.infer<typeof cardStatusSchema>;

const cardTokenSchema = z
  .string()
  .min(1)
  .max(64)
  .describe('Random value that reads only the balance of one card');

export const cardBalanceRequestSchema = z.union(
  [z.object({ number: cardNumberSchema }), z.object({ cardToken: cardTokenSchema })],
  'must have number or cardToken, as a string',
);
export type CardBalanceRequest = z.infer<typeof cardBalanceRequestSchema>;

const cardReferenceSchema = z.object({
  cardToken: cardTokenSchema,
  lastFourDigits: z.string().length(4),
});
export type CardReference = z.infer<typeof cardReferenceSchema>;

/** The balance response. A request for an unknown card fails with 404 and `card_not_found`. */
export const cardBalanceSchema = cardReferenceSchema.extend({
  balance: z.number(),
  balanceAt: instantSchema.describe("The fare system's timestamp"),
  status: cardStatusSchema,
});
export type CardBalance = z.infer<typeof cardBalanceSchema>;

export const cardLookupRequestSchema = z.object({ idNumber: idNumberSchema });
export const cardLookupResponseSchema = z.object({ cards: z.array(cardReferenceSchema) });

const MAX_CARD_BALANCE = 1e9;

export const cardRecordSchema = z.object({
  number: cardNumberSchema,
  idNumber: idNumberSchema.nullish().describe('Absent or null for an unregistered card'),
  balance: z.number().min(-MAX_CARD_BALANCE).max(MAX_CARD_BALANCE),
  balanceAt: instantSchema,
  status: cardStatusSchema
    .optional()
    .describe('If absent, a stored card keeps its status and a new card is active'),
});
export type CardRecord = z.input<typeof cardRecordSchema>;

export const cardUploadResultSchema = z.object({
  rowCount: z.int().describe('Rows received'),
  appliedRowCount: z.int().describe('Rows that added or changed a card'),
  ignoredColumns: z.array(z.string()).describe('CSV columns or JSON keys that were not read'),
});
export type CardUploadResult = z.infer<typeof cardUploadResultSchema>;
