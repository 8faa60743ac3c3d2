import { pointQuerySchema } from '@ochava/contract';
import { z } from 'zod';

import { ALL_PLAN_MODES, type TripEndpoint, type TripRequest } from './trip-request';

export type EndpointName = 'origin' | 'destination';

/** A trip whose endpoints may still be missing. */
export type TripDraft = Omit<TripRequest, EndpointName> &
  Readonly<Record<EndpointName, TripEndpoint | null>>;

const namedPointSchema = pointQuerySchema.extend({ name: z.string().min(1) });

/** Reads the route parameters that `getPlanHref` writes, and ignores invalid ones. */
export function parseTripDraft(params: Readonly<Record<string, unknown>>): TripDraft {
  const parseEndpoint = (prefix: string): TripEndpoint | undefined =>
    namedPointSchema.safeParse({
      name: params[`${prefix}Name`],
      lat: params[`${prefix}Lat`],
      lon: params[`${prefix}Lon`],
    }).data;
  const linkedMode = z.enum(['walk', 'bus', 'bike', 'ownBike']).safeParse(params.mode).data;

  return {
    origin: parseEndpoint('from') ?? 'currentLocation',
    destination: parseEndpoint('to') ?? null,
    time: { kind: 'now' },
    modes: linkedMode ? [linkedMode].filter((mode) => mode !== 'walk') : ALL_PLAN_MODES,
  };
}
