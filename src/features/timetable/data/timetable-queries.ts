import {
  type Departure,
  type StopReference,
  type StopTimetable,
  toStopReference,
  toWallClock,
} from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useCity } from '@/core/api/city-context';
import type { TransitApi } from '@/core/api/transit-api';
import { useApiQuery } from '@/core/api/use-api-query';
import { getArrivalsQuery } from '@/features/arrivals/data/arrivals-queries';
import { unwrapStopResult } from '@/features/arrivals/data/timetable-change';

import { addDaysToDate, findNextDeparture, getCityDate } from '../domain/service-day';

/** Before this hour, the previous service day may still be running. */
const NIGHT_END_HOUR = 5;

export function getStopTimetableQuery(
  transitApi: TransitApi,
  stop: StopReference,
  serviceDate: string,
): UseQueryOptions<StopTimetable> {
  return {
    queryKey: ['recent', 'timetable', toStopReference(stop), serviceDate],
    queryFn: ({ client }) =>
      unwrapStopResult(
        { client, transitApi },
        stop,
        transitApi.getStopTimetable(stop.id, serviceDate),
        ({ lines }) => lines,
      ),
    staleTime: millisecondsInHour,
  };
}

/** Returns yesterday's date while one of its selected departures is still to come, and otherwise today's. */
export function useCurrentServiceDate(
  stop: StopReference,
  now: Date,
  isSelected: (departure: Departure) => boolean,
): string {
  const { timeZone } = useCity();
  const today = getCityDate(now, timeZone);
  const yesterday = addDaysToDate(today, -1);
  const departures = useApiQuery((transitApi) => ({
    ...getStopTimetableQuery(transitApi, stop, yesterday),
    enabled: toWallClock(now, timeZone).getUTCHours() < NIGHT_END_HOUR,
  })).data?.departures;
  return findNextDeparture(departures?.filter(isSelected) ?? [], now) ? yesterday : today;
}

/** Returns the cancelled trips among the stop's next arrivals. A null `serviceDate` fetches nothing. */
export function useCancelledTripIds(
  stop: StopReference,
  serviceDate: string | null,
): ReadonlySet<string> {
  const response = useApiQuery((transitApi) => ({
    ...getArrivalsQuery(transitApi, stop),
    enabled: serviceDate !== null,
  })).data;
  return new Set(
    response?.arrivals
      .filter((arrival) => arrival.status === 'cancelled' && arrival.serviceDate === serviceDate)
      .map(({ tripId }) => tripId),
  );
}
