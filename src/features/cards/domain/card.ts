import { cardStatusSchema, instantSchema } from '@ochava/contract';
import { z } from 'zod';

export const MAX_CARD_COUNT = 10;
export const MAX_ALIAS_LENGTH = 30;

const balanceReadingSchema = z.object({ balance: z.number(), balanceAt: instantSchema });
export type BalanceReading = Readonly<z.infer<typeof balanceReadingSchema>>;

export const cardSchema = z
  .object({
    id: z.string(),
    /** Null for a card linked by ID number: the lookup does not reveal card numbers. */
    number: z.string().nullable(),
    /** Null until the server has recognized the card. */
    cardToken: z.string().nullable(),
    lastFourDigits: z.string(),
    /** The rider's name for the card, or an empty string. */
    alias: z.string().max(MAX_ALIAS_LENGTH),
    ownerIdNumber: z.string().nullable(),
    /** `unknown`: the server has no such card. `unchecked`: it has not answered yet. */
    status: z.enum([...cardStatusSchema.options, 'unknown', 'unchecked']),
    lastBalance: z.number().nullable(),
    balanceAt: instantSchema.nullable(),
    /** The first reading of each balance that this phone has seen, oldest first. */
    readings: z.array(balanceReadingSchema).readonly().default([]),
    /** The fare that the card pays for a bus ride, or null for the city's `busFareId`. */
    fareId: z.string().nullable().default(null),
    /** True for the card that the rider chose for Home and for trip fares. */
    isMain: z.boolean().default(false),
    /**
     * The colour index is stored, so that a card keeps its colour when another card is unlinked.
     */
    colorIndex: z.int().nonnegative(),
    createdAt: instantSchema,
  })
  .readonly();
export type Card = z.infer<typeof cardSchema>;
