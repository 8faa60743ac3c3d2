import type { BusLeg, Itinerary } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { errAsync, okAsync, ResultAsync } from 'neverthrow';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getAlertsQuery, getStopsQuery } from '@/core/api/city-queries';
import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from '@/core/api/query-client';
import type { ApiResult, TransitApi } from '@/core/api/transit-api';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import type { RefreshableQuery } from '@/core/components/connection-banner';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { TripRequest } from '@/core/transit/trip-request';
import { getBikeStationsQuery } from '@/features/bikes/data/bike-queries';
import { useGuidanceService } from '@/features/guidance/data/guidance-service';
import {
  getGuidanceStartStatus,
  type GuidanceStartStatus,
} from '@/features/guidance/domain/start-rule';

import {
  isExpectedUnderWay,
  type ItineraryChange,
  listItineraryChanges,
  type ServiceStatus,
} from '../domain/itinerary-change';
import { getItineraryTimes } from '../domain/itinerary-facts';
import { retimeItinerary, type RideTrip } from '../domain/retime-itinerary';
import { getPlanQuery } from './plan-query';
import { type ItinerarySelection, usePlanningStore } from './planning-store';

export interface OpenItinerary {
  readonly itinerary: Itinerary;
  readonly startStatus: GuidanceStartStatus;
  readonly change: ItineraryChange | null;
  /** It is null if there is no change, or no itinerary that avoids it. */
  readonly replacement: ItinerarySelection | null;
  /** True until the first answer about the itinerary's trips, or about a replacement. */
  readonly isChecking: boolean;
  readonly planQuery: RefreshableQuery;
}

function getRideTripsQuery(
  transitApi: TransitApi,
  rides: readonly BusLeg[],
): UseQueryOptions<RideTrip[]> {
  const references = rides.map(({ tripId, serviceDate }) => ({ tripId, serviceDate }));
  const fetchTrip = (reference: Omit<RideTrip, 'stopTimes'>): ApiResult<RideTrip> =>
    transitApi
      .getTrip(reference.tripId, reference.serviceDate)
      .map(({ stopTimes }): RideTrip => ({ ...reference, stopTimes }))
      .orElse((error) =>
        error.code === 'trip_not_found'
          ? okAsync({ ...reference, stopTimes: null })
          : errAsync(error),
      );
  return {
    queryKey: ['ride-trips', references],
    queryFn: () => unwrapResult(ResultAsync.combine(references.map(fetchTrip))),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}

/** A list that the device stored earlier would report stations as empty that no longer are. */
function isRecent({ dataUpdatedAt }: { readonly dataUpdatedAt: number }): boolean {
  return Date.now() - dataUpdatedAt <= 2 * LIVE_REFRESH_INTERVAL_MS;
}

/** A trip for a stated time keeps that time until the itinerary's start has passed. */
function getReplacementTrip({ trip, itinerary }: ItinerarySelection, now: Date): TripRequest {
  return getItineraryTimes(itinerary).start < now ? { ...trip, time: { kind: 'now' } } : trip;
}

/**
 * Keeps the selected itinerary current. While the planner still returns it, that version is shown.
 * Otherwise its trips give its times, because the planner also omits a trip that is merely not best.
 */
export function useOpenItinerary(selection: ItinerarySelection): OpenItinerary {
  const { trip, itinerary: selected } = selection;
  const { selectionStore } = usePlanningStore();
  const { location } = useCurrentLocation();
  const now = useNow();
  const planQuery = useApiQuery((transitApi) => getPlanQuery(transitApi, trip, location));
  const planned = planQuery.isError
    ? undefined
    : planQuery.data?.itineraries.find(({ id }) => id === selected.id);
  useEffect(() => {
    if (planned) selectionStore.setState({ trip, itinerary: planned });
  }, [selectionStore, trip, planned]);

  const rides = selected.legs.filter((leg) => leg.mode === 'bus');
  const tripsQuery = useApiQuery((transitApi) => ({
    ...getRideTripsQuery(transitApi, rides),
    enabled: !planned,
  }));
  const stationsQuery = useApiQuery((transitApi) => ({
    ...getBikeStationsQuery(transitApi),
    enabled: selected.legs.some(({ fromStationId }) => fromStationId !== null),
  }));
  const status: ServiceStatus = {
    now,
    trips: planned || tripsQuery.isError ? [] : (tripsQuery.data ?? []),
    alerts: useApiQuery(getAlertsQuery).data,
    stops: useApiQuery(getStopsQuery).data,
    stations: isRecent(stationsQuery) ? stationsQuery.data : undefined,
  };
  const itinerary = planned ?? retimeItinerary(selected, status.trips, now);
  const guidance = useStore(useGuidanceService().store, (state) => state.guidance);
  const startStatus = getGuidanceStartStatus({ itinerary, guidance, now });
  const change =
    listItineraryChanges(itinerary, status).find(
      (item) => startStatus !== 'alreadyRunning' || !isExpectedUnderWay(item),
    ) ?? null;

  const replacementTrip = getReplacementTrip({ trip, itinerary }, now);
  const replacementQuery = useApiQuery((transitApi) => ({
    ...getPlanQuery(transitApi, replacementTrip, location),
    enabled: change !== null,
  }));
  const replacement = replacementQuery.data?.itineraries.find(
    (candidate) => !candidate.hasCut && listItineraryChanges(candidate, status).length === 0,
  );

  return {
    itinerary,
    startStatus,
    change,
    replacement: change && replacement ? { trip: replacementTrip, itinerary: replacement } : null,
    isChecking: change ? replacementQuery.isLoading : !planned && tripsQuery.isLoading,
    planQuery,
  };
}
