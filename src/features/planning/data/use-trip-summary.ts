import { calculateDistanceMeters, type PlanResponse, type Point } from '@ochava/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { TripOptions } from '@/core/settings/trip-options';
import { useTripOptions } from '@/core/settings/use-trip-options';

import { getItineraryTimes } from '../domain/itinerary-facts';
import { getMinutesToLeave, hasVehicle, listCatchableItineraries } from '../domain/trip-timing';
import { formatTimeToLeave } from './departure-messages';

const REFRESH_INTERVAL_MS = 120_000;
/** Within this distance of the destination, no trip is planned. */
const ARRIVAL_RADIUS_M = 100;
const MAX_COUNTDOWN_MINUTES = 59;

interface TripSummary {
  readonly text: string;
  readonly isCountdown: boolean;
}

interface SpokenTripSummary extends TripSummary {
  readonly spokenText: string;
}

/** Requests at most one plan per `REFRESH_INTERVAL_MS`, whether it succeeds or fails. */
function getSummaryQuery(
  transitApi: TransitApi,
  origin: Point | null,
  { destination, options }: { readonly destination: Point; readonly options: TripOptions },
): UseQueryOptions<PlanResponse> {
  const isRetryDue = ({ state }: { state: { errorUpdatedAt: number } }): boolean =>
    Date.now() - state.errorUpdatedAt >= REFRESH_INTERVAL_MS;
  return {
    queryKey: ['trip-summary', destination, options],
    queryFn: origin
      ? () => unwrapResult(transitApi.planTrip({ origin, destination, ...options }))
      : skipToken,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    retryOnMount: isRetryDue,
    refetchOnMount: isRetryDue,
    refetchOnReconnect: isRetryDue,
    refetchOnWindowFocus: isRetryDue,
    meta: { isRateLimited: true },
  };
}

function summarizePlan(
  formatters: Formatters,
  response: PlanResponse,
  now: Date,
): TripSummary | null {
  const { t, formatDuration, formatTimestamp } = formatters;
  const describeLaterStart = (start: Date | string): TripSummary => ({
    text: t('planning.shortcut.leaveAt', { time: formatTimestamp(start, now) }),
    isCountdown: false,
  });
  const usable = response.itineraries.filter(({ hasCut }) => !hasCut);
  const catchable = listCatchableItineraries(usable, now);
  const itinerary = usable.find((option) => !hasVehicle(option) || catchable.includes(option));

  if (!itinerary) {
    if (response.nextDepartureAt) return describeLaterStart(response.nextDepartureAt);
    return usable.length > 0 ? null : { text: t('planning.shortcut.noTrip'), isCountdown: false };
  }
  if (!hasVehicle(itinerary))
    return { text: formatDuration(itinerary.durationMin), isCountdown: false };
  const minutes = getMinutesToLeave(itinerary, now);
  return minutes > MAX_COUNTDOWN_MINUTES
    ? describeLaterStart(getItineraryTimes(itinerary).start)
    : { text: formatTimeToLeave(formatters, minutes), isCountdown: true };
}

/**
 * Summarizes the best trip from the current location, as in "Leave in 4 min" or "26 min". Returns
 * null while it is unknown.
 */
export function useTripSummary({ lat, lon }: Point): SpokenTripSummary | null {
  const formatters = useFormatters();
  const now = useNow();
  const options = useTripOptions();
  const { preciseLocation: location } = useCurrentLocation();
  const destination = { lat, lon };
  const hasArrived =
    location !== null && calculateDistanceMeters(location, destination) <= ARRIVAL_RADIUS_M;
  const { data, isError } = useApiQuery((transitApi) =>
    getSummaryQuery(transitApi, hasArrived ? null : location, { destination, options }),
  );

  if (hasArrived) {
    const text = formatters.t('planning.shortcut.arrived');
    return { text, spokenText: text, isCountdown: false };
  }
  if (!data || !location || isError) return null;
  const visible = summarizePlan(formatters, data, now);
  const spoken = summarizePlan(
    { ...formatters, formatDuration: formatters.formatSpokenDuration },
    data,
    now,
  );
  return visible && spoken && { ...visible, spokenText: spoken.text };
}
