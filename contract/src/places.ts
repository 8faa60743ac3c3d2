import { z } from 'zod';

import { pointQuerySchema, pointSchema } from './geo.ts';

export const PLACE_QUERY_MAX_LENGTH = 100;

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
  detail: z
    .string()
    .nullable()
    .describe('The code of a stop, or the street or district of any other kind'),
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
