import { type PlanMode, pointQuerySchema } from '@ochava/contract';
import { z } from 'zod';

import { listExclusiveModes } from '@/core/settings/trip-options';
import type { TripEndpoint, TripTime } from '@/core/transit/trip-request';

export type EndpointName = 'origin' | 'destination';

/** A trip whose endpoints may still be missing. */
export interface TripDraft extends Readonly<Record<EndpointName, TripEndpoint | null>> {
  readonly time: TripTime;
  /** The modes that a link chose for this trip alone, or null to use the stored ones. */
  readonly linkedModes: PlanMode[] | null;
}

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
    linkedModes: linkedMode ? listExclusiveModes(linkedMode) : null,
  };
}
