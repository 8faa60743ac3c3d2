import { z } from 'zod';

import { boundsSchema, pointSchema } from './geo.ts';
import { idSchema, instantSchema, languageSchema } from './primitives.ts';

export const fareSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  amount: z.number().nonnegative(),
  validity: z.string(),
  translations: z
    .partialRecord(
      languageSchema,
      z.strictObject({ name: z.string().min(1), validity: z.string().optional() }),
    )
    .optional(),
});
export type Fare = z.infer<typeof fareSchema>;

export const faresResponseSchema = z.object({ fares: z.array(fareSchema) });

export const fareRulesSchema = z.object({
  busFareId: idSchema,
  bikeFareId: idSchema.optional(),
  bikeIncludedMin: z
    .int()
    .positive()
    .optional()
    .describe('Minutes of one public bike ride that its fare includes'),
  lineFareIds: z
    .record(idSchema, idSchema)
    .optional()
    .describe('The fare id by line id, for lines that do not cost `busFareId`'),
  transferWindowMin: z
    .int()
    .nonnegative()
    .describe('Minutes after a paid boarding in which a transfer is free'),
  freeTransferCount: z.int().nonnegative().describe('Free transfers per paid boarding'),
});
export type FareRules = z.infer<typeof fareRulesSchema>;

const offsetTransitionSchema = z.object({
  startsAt: instantSchema,
  offsetMin: z.int().describe('Minutes by which local time is ahead of UTC'),
});
export type OffsetTransition = z.infer<typeof offsetTransitionSchema>;

export const citySchema = z.object({
  name: z.string().min(1),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .describe('ISO 3166-1 alpha-2'),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .describe('ISO 4217'),
  timeZone: z.string().describe('IANA time zone of the GTFS agency'),
  offsetTransitions: z
    .array(offsetTransitionSchema)
    .min(1)
    .optional()
    .describe(
      'The UTC offsets of `timeZone` in time order; the first also applies before its start',
    ),
  center: pointSchema,
  bounds: boundsSchema.describe('The box around the stops within 100 km of `center`'),
  fareRules: fareRulesSchema,
  taxiPhone: z
    .string()
    .regex(/^\+?[\d(][\d ()-]{2,}$/, 'expected a phone number, such as +1 202 555 0123')
    .optional()
    .describe("The phone number of the city's taxi service"),
  privacyPolicyUrl: z.url({ protocol: /^https$/ }).optional(),
});
export type City = z.infer<typeof citySchema>;
