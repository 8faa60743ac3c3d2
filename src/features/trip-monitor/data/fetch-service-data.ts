import type { Alert, TripResponse } from '@ochava/contract';

import { readCachedAlerts, SERVICE_MESSAGES_QUERY_KEY } from '@/core/api/city-queries';
import { getLocalAnswer } from '@/core/api/local-answer';
import { writeCachedDataset } from '@/core/api/query-client';
import type { AppCore } from '@/core/app-core';
import { type Alarm, listActiveAlarms } from '@/features/alarms/domain/alarm';
import type { ServiceData } from '@/features/guidance/domain/disruptions';
import type { GuidanceState } from '@/features/guidance/domain/guidance-state';

interface PollResult extends ServiceData {
  /**
   * The trips that the city bundle answered. They are not in `trips`, because their schedule would
   * overwrite a known delay or cancellation.
   */
  readonly localTrips: readonly TripResponse[];
}

/** Caches the response, so that a later offline poll does not apply older alerts. */
async function fetchAlerts(core: AppCore): Promise<Alert[] | null> {
  const response = await core.transitApi.getAlerts().unwrapOr(null);
  if (!response) return null;
  await writeCachedDataset(core, SERVICE_MESSAGES_QUERY_KEY, response);
  return response.alerts;
}

/**
 * Fetches what the remaining legs and the vehicle alarms depend on. It bypasses react-query, which
 * pauses work while the app is in the background.
 */
export async function fetchServiceData(
  core: AppCore,
  guidance: GuidanceState | null,
  alarms: readonly Alarm[],
): Promise<PollResult> {
  const { transitApi } = core;
  const legs = guidance?.legs.slice(guidance.position.legIndex) ?? [];
  const arrivals = listActiveAlarms(alarms).flatMap(({ arrival }) => arrival ?? []);
  const busLegs = legs.filter((leg) => leg.mode === 'bus');
  const tripRequests = [...busLegs, ...arrivals].map(({ tripId, serviceDate }) =>
    transitApi.getTrip(tripId, serviceDate).unwrapOr(null),
  );

  const [responses, alerts, stations] = await Promise.all([
    Promise.all(tripRequests),
    busLegs.length > 0 ? fetchAlerts(core) : null,
    legs.some(({ mode }) => mode === 'bike') ? transitApi.getBikeStations().unwrapOr(null) : null,
  ]);
  const trips = responses.filter((trip) => trip !== null);
  return {
    trips: trips.filter((trip) => !getLocalAnswer(trip)),
    localTrips: trips.filter((trip) => getLocalAnswer(trip)),
    alerts,
    cachedAlerts: await readCachedAlerts(core),
    stations,
  };
}
