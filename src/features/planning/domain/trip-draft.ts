import { type PlanMode, pointQuerySchema } from '@ochava/contract';
import { z } from 'zod';

import { listExclusiveModes } from '@/core/settings/trip-options';
import {
  type TripEndpoint,
  type TripRequest,
  tripRequestSchema,
  type TripTime,
} from '@/core/transit/trip-request';

export type EndpointName = 'origin' | 'destination';

/** A trip whose endpoints may still be missing. */
export interface TripDraft extends Readonly<Record<EndpointName, TripEndpoint | null>> {
  readonly time: TripTime;
  /** The modes that a link chose for this trip alone, or null to use the stored ones. */
  readonly linkedModes: PlanMode[] | null;
}

const namedPointSchema = pointQuerySchema.extend({ name: z.string().min(1) });

function buildEndpointParams(
  prefix: string,
  endpoint: TripEndpoint,
): Record<string, string | number> {
  if (endpoint === 'currentLocation') return { [prefix]: endpoint };
  const { name, lat, lon } = endpoint;
  return { [`${prefix}Name`]: name, [`${prefix}Lat`]: lat, [`${prefix}Lon`]: lon };
}

export function hasEqualEndpoints({ origin, destination }: TripRequest): boolean {
  if (origin === 'currentLocation' || destination === 'currentLocation')
    return origin === destination;
  return origin.lat === destination.lat && origin.lon === destination.lon;
}

/** Returns the route parameters with which `/plan` opens on the endpoints and the time of a trip. */
export function buildTripParams({
  origin,
  destination,
  time,
}: TripRequest): Record<string, string | number> {
  return {
    ...buildEndpointParams('from', origin),
    ...buildEndpointParams('to', destination),
    ...(time.kind !== 'now' && { timeKind: time.kind, time: time.instant }),
  };
}

/** Reads the route parameters of `getPlanHref` and `buildTripParams`, and ignores invalid ones. */
export function parseTripDraft(params: Readonly<Record<string, unknown>>): TripDraft {
  const parseEndpoint = (prefix: string): TripEndpoint | undefined =>
    params[prefix] === 'currentLocation'
      ? 'currentLocation'
      : namedPointSchema.safeParse({
          name: params[`${prefix}Name`],
          lat: params[`${prefix}Lat`],
          lon: params[`${prefix}Lon`],
        }).data;
  const linkedMode = z.enum(['walk', 'bus', 'bike', 'ownBike']).safeParse(params.mode).data;
  const time = tripRequestSchema.shape.time.safeParse({
    kind: params.timeKind,
    instant: params.time,
  }).data;

  return {
    origin: parseEndpoint('from') ?? 'currentLocation',
    destination: parseEndpoint('to') ?? null,
    time: time ?? { kind: 'now' },
    linkedModes: linkedMode ? listExclusiveModes(linkedMode) : null,
  };
}
