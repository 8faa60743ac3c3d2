import type { Alert, City, Fare, Line, Stop } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from './query-client';
import type { TransitApi } from './transit-api';

export function getCityQuery(transitApi: TransitApi): UseQueryOptions<City> {
  return { queryKey: ['reference', 'city'], queryFn: () => unwrapResult(transitApi.getCity()) };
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

export function getAlertsQuery(transitApi: TransitApi): UseQueryOptions<Alert[]> {
  return {
    queryKey: ['live', 'alerts'],
    queryFn: () => unwrapResult(transitApi.getAlerts()),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}
