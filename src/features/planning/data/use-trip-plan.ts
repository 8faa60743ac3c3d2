import type { Itinerary, PlanResponse } from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { TripRequest } from '@/core/transit/trip-request';

import { clearRealtime } from '../domain/retime-itinerary';
import { findMissedArrival, listCatchableItineraries } from '../domain/trip-timing';
import { getPlanQuery } from './plan-query';

export interface TripPlan {
  /** The request that `query` answers. It leaves now if the requested time cannot be met. */
  readonly trip: TripRequest;
  readonly query: UseQueryResult<PlanResponse>;
  readonly itineraries: readonly Itinerary[];
  /** Set if no itinerary meets the requested arrival time. */
  readonly missedArrival: { readonly deadline: string; readonly earliest: Date } | null;
}

/** After a failed refresh, the cached itineraries keep their times and are no longer realtime. */
function useItineraries({ data, isError }: UseQueryResult<PlanResponse>): readonly Itinerary[] {
  return useMemo(() => {
    const itineraries = data?.itineraries ?? [];
    return isError ? itineraries.map(clearRealtime) : itineraries;
  }, [data, isError]);
}

/** Plans `requestedTrip`. For a stated time, it omits the itineraries whose start has passed. */
export function useTripPlan(requestedTrip: TripRequest): TripPlan {
  const { location } = useCurrentLocation();
  const now = useNow();
  const { time } = requestedTrip;
  const isFutureTime = time.kind !== 'now' && new Date(time.instant) > now;

  const timedQuery = useApiQuery((transitApi) => ({
    ...getPlanQuery(transitApi, requestedTrip, location),
    enabled: isFutureTime,
  }));
  const timedItineraries = useItineraries(timedQuery);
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
  const itineraries = useItineraries(immediateQuery);
  if (!isLeavingNow)
    return { trip: requestedTrip, query: timedQuery, itineraries: catchable, missedArrival: null };

  const deadline = time.kind === 'arriveBy' ? time.instant : null;
  const earliest = deadline ? findMissedArrival(deadline, itineraries) : null;
  return {
    trip: immediateTrip,
    query: immediateQuery,
    itineraries,
    missedArrival: deadline && earliest ? { deadline, earliest } : null,
  };
}
