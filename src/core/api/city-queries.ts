import {
  type Alert,
  type AlertsResponse,
  type City,
  type Fare,
  type Line,
  type Notice,
  registerTimeZone,
  type Stop,
} from '@ochava/contract';
import { hashKey, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';

import {
  type DatasetCache,
  LIVE_REFRESH_INTERVAL_MS,
  readCachedDataset,
  unwrapResult,
} from './query-client';
import type { TransitApi } from './transit-api';
import type { SelectingQueryOptions } from './use-api-query';

export const SERVICE_MESSAGES_QUERY_KEY = ['live', 'service-messages'];
export const BIKE_STATIONS_QUERY_KEY = ['live', 'bike-stations'];

const CITY_QUERY_KEY = ['reference', 'city'];

export function getCityQuery(transitApi: TransitApi): UseQueryOptions<City> {
  return { queryKey: CITY_QUERY_KEY, queryFn: () => unwrapResult(transitApi.getCity()) };
}

/** Registers the city's time zone whenever the city arrives, from the server or from storage. */
export function followCityTimeZone(queryClient: QueryClient): void {
  const cityQueryHash = hashKey(CITY_QUERY_KEY);
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.queryHash !== cityQueryHash) return;
    const city = queryClient.getQueryData<City>(CITY_QUERY_KEY);
    if (city) registerTimeZone(city);
  });
}

export function getStopsQuery(transitApi: TransitApi): UseQueryOptions<Stop[]> {
  return { queryKey: ['reference', 'stops'], queryFn: () => unwrapResult(transitApi.getStops()) };
}

export function getLinesQuery(transitApi: TransitApi): UseQueryOptions<Line[]> {
  return { queryKey: ['reference', 'lines'], queryFn: () => unwrapResult(transitApi.getLines()) };
}

export function getFaresQuery(transitApi: TransitApi): UseQueryOptions<Fare[]> {
  return { queryKey: ['reference', 'fares'], queryFn: () => unwrapResult(transitApi.getFares()) };
}

/** Loads alerts and notices with one request. */
export function getServiceMessagesQuery(transitApi: TransitApi): UseQueryOptions<AlertsResponse> {
  return {
    queryKey: SERVICE_MESSAGES_QUERY_KEY,
    queryFn: () => unwrapResult(transitApi.getAlerts()),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}

/** Returns the alerts that the app last received, without a request. */
export async function readCachedAlerts(cache: DatasetCache): Promise<Alert[]> {
  const messages = await readCachedDataset<AlertsResponse>(cache, SERVICE_MESSAGES_QUERY_KEY);
  return messages?.alerts ?? [];
}

export function getAlertsQuery(
  transitApi: TransitApi,
): SelectingQueryOptions<AlertsResponse, Alert[]> {
  return { ...getServiceMessagesQuery(transitApi), select: ({ alerts }) => alerts };
}

export function getNoticesQuery(
  transitApi: TransitApi,
): SelectingQueryOptions<AlertsResponse, Notice[]> {
  return { ...getServiceMessagesQuery(transitApi), select: ({ notices }) => notices };
}
