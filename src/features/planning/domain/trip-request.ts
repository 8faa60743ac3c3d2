import type { PlanMode, PlanRequest, Point } from '@ochava/contract';

import type { NamedPoint } from '@/core/navigation/hrefs';

export type TripEndpoint = NamedPoint | 'currentLocation';

export type TripTime =
  { readonly kind: 'now' } | { readonly kind: 'departAt' | 'arriveBy'; readonly instant: string };

/** A trip as the rider states it; the current location is resolved each time that it is planned. */
export interface TripRequest {
  readonly origin: TripEndpoint;
  readonly destination: TripEndpoint;
  readonly time: TripTime;
  readonly modes: readonly PlanMode[];
}

export const ALL_PLAN_MODES = ['bus', 'bike'] as const satisfies readonly PlanMode[];

function resolveEndpoint(endpoint: TripEndpoint, location: Point | null): Point | null {
  return endpoint === 'currentLocation' ? location : { lat: endpoint.lat, lon: endpoint.lon };
}

/** Returns null if the trip needs the current location and `location` is null. */
export function buildPlanRequest(trip: TripRequest, location: Point | null): PlanRequest | null {
  const origin = resolveEndpoint(trip.origin, location);
  const destination = resolveEndpoint(trip.destination, location);
  if (!origin || !destination) return null;
  return {
    origin,
    destination,
    modes: [...trip.modes],
    ...(trip.time.kind !== 'now' && { [trip.time.kind]: trip.time.instant }),
  };
}
