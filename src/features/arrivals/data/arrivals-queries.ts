import {
  type ArrivalsBatch,
  type ArrivalsResponse,
  type LineSummary,
  MAX_BATCH_STOP_COUNT,
  type StopArrivals,
  type StopReference,
  toStopReference,
} from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { LIVE_REFRESH_INTERVAL_MS, unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

import {
  hasUnknownLine,
  isSameStop,
  refreshStopsAndLines,
  unwrapStopResult,
} from './timetable-change';

function listArrivalLines({ arrivals }: StopArrivals): LineSummary[] {
  return arrivals.map(({ line }) => line);
}

/** The key has the whole reference, so a stop never reads the cache of another that had its id. */
export function getArrivalsQuery(
  transitApi: TransitApi,
  stop: StopReference,
): UseQueryOptions<ArrivalsResponse> {
  return {
    queryKey: ['recent', 'arrivals', toStopReference(stop)],
    queryFn: ({ client }) =>
      unwrapStopResult(
        { client, transitApi },
        stop,
        transitApi.getArrivals(stop.id),
        listArrivalLines,
      ),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}

/** Returns the entry of `stop`, unless its id meant another stop to the server. */
export function findBatchEntry(
  batch: ArrivalsBatch | undefined,
  stop: StopReference,
): StopArrivals | undefined {
  return batch?.stops.find((entry) => isSameStop(entry.stop, stop));
}

/** Loads the first `MAX_BATCH_STOP_COUNT` of `stops` with one request. Their order is not part of the key. */
export function getArrivalsBatchQuery(
  transitApi: TransitApi,
  stops: readonly StopReference[],
): UseQueryOptions<ArrivalsBatch> {
  const references = [...new Map(stops.map((stop) => [stop.id, toStopReference(stop)])).values()]
    .slice(0, MAX_BATCH_STOP_COUNT)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  return {
    queryKey: ['arrivals-batch', references],
    queryFn: async ({ client }) => {
      const context = { client, transitApi };
      const batch = await unwrapResult(transitApi.getArrivalsBatch(references.map(({ id }) => id)));
      const isTimetableNew =
        references.some((stop) => !findBatchEntry(batch, stop)) ||
        hasUnknownLine(context, batch.stops.flatMap(listArrivalLines));
      if (isTimetableNew) void refreshStopsAndLines(context);
      return batch;
    },
    enabled: references.length > 0,
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}
