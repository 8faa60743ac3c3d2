import { z } from 'zod';

import { pointQuerySchema, pointSchema } from './geo.ts';

export const PLACE_QUERY_MAX_LENGTH = 100;

export const PLACE_TYPES = [
  'airport',
  'bus_station',
  'train_station',
  'ferry_terminal',
  'hospital',
  'clinic',
  'pharmacy',
  'bank',
  'atm',
  'police',
  'post_office',
  'fuel',
  'toilets',
  'supermarket',
  'mall',
  'bakery',
  'kiosk',
  'restaurant',
  'cafe',
  'bar',
  'ice_cream',
  'hotel',
  'school',
  'university',
  'library',
  'museum',
  'theatre',
  'cinema',
  'church',
  'park',
  'stadium',
  'gym',
] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['stop', 'place', 'street', 'address', 'intersection']),
  category: z
    .enum([
      'landmark',
      'park',
      'health',
      'education',
      'culture',
      'sport',
      'shopping',
      'food',
      'lodging',
      'transport',
      'government',
      'district',
    ])
    .nullable()
    .describe('Set for kind `place` when the OSM tags match a category'),
  type: z
    .string()
    .optional()
    .describe(
      'More specific than `category`, such as `bus_station` or `atm`. New values may be added.',
    ),
  detail: z
    .string()
    .nullable()
    .describe('The code of a stop, or the street, district or town of any other kind'),
  isApproximate: z
    .boolean()
    .optional()
    .describe('True for an address whose position is estimated from distant house numbers'),
  unmatchedNumber: z
    .string()
    .optional()
    .describe("The query's house number, if it could not be placed on this street"),
  ...pointSchema.shape,
});
export type Place = z.infer<typeof placeSchema>;

export const placesQuerySchema = pointQuerySchema.partial().extend({
  query: z
    .string()
    .max(PLACE_QUERY_MAX_LENGTH)
    .default('')
    .describe("Empty for the city's best-known places"),
});

export const placesResponseSchema = z.object({ places: z.array(placeSchema) });

/**
 * The response of `GET /places/reverse`. `place` is an address or intersection, or null if no
 * street is near.
 */
export const reversePlaceResponseSchema = z.object({ place: placeSchema.nullable() });
