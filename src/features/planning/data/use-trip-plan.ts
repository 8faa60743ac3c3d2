import type { Itinerary, PlanResponse } from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { TripRequest } from '@/core/transit/trip-request';

import { findMissedArrival, listCatchableItineraries } from '../domain/trip-timing';
import { getPlanQuery } from './plan-query';

const NO_ITINERARIES: readonly Itinerary[] = [];

export interface TripPlan {
  /** The request that `query` answers. It leaves now if the requested time cannot be met. */
  readonly trip: TripRequest;
  readonly query: UseQueryResult<PlanResponse>;
  readonly itineraries: readonly Itinerary[];
  /** Set if no itinerary meets the requested arrival time. */
  readonly missedArrival: { readonly deadline: string; readonly earliest: Date } | null;
}

/** Plans `requestedTrip`, without the itineraries whose start has passed. */
export function useTripPlan(requestedTrip: TripRequest): TripPlan {
  const { location } = useCurrentLocation();
  const now = useNow();
  const { time } = requestedTrip;
  const isFutureTime = time.kind !== 'now' && new Date(time.instant) > now;

  const timedQuery = useApiQuery((transitApi) => ({
    ...getPlanQuery(transitApi, requestedTrip, location),
    enabled: isFutureTime,
  }));
  const timedItineraries = timedQuery.data?.itineraries ?? NO_ITINERARIES;
  const catchable = useMemo(
    () => listCatchableItineraries(timedItineraries, now),
    [timedItineraries, now],
  );
  const isLeavingNow = !isFutureTime || (timedItineraries.length > 0 && catchable.length === 0);

  const immediateTrip: TripRequest = { ...requestedTrip, time: { kind: 'now' } };
  const immediateQuery = useApiQuery((transitApi) => ({
    ...getPlanQuery(transitApi, immediateTrip, location),
    enabled: isLeavingNow,
  }));
  if (!isLeavingNow)
    return { trip: requestedTrip, query: timedQuery, itineraries: catchable, missedArrival: null };

  const itineraries = immediateQuery.data?.itineraries ?? NO_ITINERARIES;
  const deadline = time.kind === 'arriveBy' ? time.instant : null;
  const earliest = deadline ? findMissedArrival(deadline, itineraries) : null;
  return {
    trip: immediateTrip,
    query: immediateQuery,
    itineraries,
    missedArrival: deadline && earliest ? { deadline, earliest } : null,
  };
}
