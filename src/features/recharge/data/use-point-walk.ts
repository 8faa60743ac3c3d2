import { calculateDistanceMeters, type PlanResponse, type RechargePoint } from '@ochava/contract';
import { skipToken } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import { useApiQuery } from '@/core/api/use-api-query';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useTripOptions } from '@/core/settings/use-trip-options';

/** The planner's error codes for two points that no street connects, if one is far from any stop. */
const UNCONNECTED_ERROR_CODES = ['origin_outside_city', 'destination_outside_city'];

interface PointWalk {
  readonly straightDistanceM: number;
  /** The walk along streets. Absent until the planner has returned one. */
  readonly route?: { readonly distanceM: number; readonly durationMin: number };
  /** Set if the planner found no walk. Each value is also a message key under `recharge`. */
  readonly problem?: 'noWalk' | 'noStepFreeWalk';
}

/**
 * Plans the rider's walk to `point`, and returns null without a location. The query key rounds the
 * location to about 100 m, so that a small location change does not refetch.
 */
export function usePointWalk(point: RechargePoint): PointWalk | null {
  const { preciseLocation: location } = useCurrentLocation();
  const options = useTripOptions();
  const request = location && {
    ...options,
    modes: [],
    origin: { lat: location.lat, lon: location.lon },
    destination: { lat: point.lat, lon: point.lon },
  };
  const { data, error } = useApiQuery<PlanResponse>((transitApi) => ({
    queryKey: [
      'recharge-walk',
      point.id,
      location?.lat.toFixed(3),
      location?.lon.toFixed(3),
      options,
    ],
    queryFn: request
      ? ({ signal }) => unwrapResult(transitApi.planTrip(request, signal))
      : skipToken,
  }));
  if (!location) return null;

  const straightDistanceM = calculateDistanceMeters(location, point);
  const itinerary = data?.itineraries[0];
  if (itinerary) {
    const distanceM = itinerary.legs.reduce((sum, leg) => sum + leg.distanceM, 0);
    return { straightDistanceM, route: { distanceM, durationMin: itinerary.durationMin } };
  }
  if (data?.requiresSteps) return { straightDistanceM, problem: 'noStepFreeWalk' };
  if (data || UNCONNECTED_ERROR_CODES.includes(error?.code ?? ''))
    return { straightDistanceM, problem: 'noWalk' };
  return { straightDistanceM };
}
