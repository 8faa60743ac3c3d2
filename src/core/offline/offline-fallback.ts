import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import QuickLRU from 'quick-lru';

import { getLinesQuery, getStopsQuery } from '../api/city-queries';
import type { ApiResult, TransitApi } from '../api/transit-api';
import type { AnswerFromBundle, CreateAnswerSteps } from './bundle-source';
import { raceServer } from './race-server';

const MAX_RECENT_REQUEST_COUNT = 100;

/** Wraps `server` so that the city bundle answers the calls that the server does not. */
export function addOfflineFallback(
  server: TransitApi,
  answerFromBundle: AnswerFromBundle,
  queryClient: QueryClient,
): TransitApi {
  const recentRequests = new QuickLRU<string, true>({
    maxSize: MAX_RECENT_REQUEST_COUNT,
    maxAge: REALTIME_MAX_AGE_MS,
  });
  let lastPlan: Promise<unknown> = Promise.resolve();

  /** Plans share the planner's caches and buffers, so they run one at a time. */
  function enqueuePlan<Value>(runPlan: () => Promise<Value>): Promise<Value> {
    const plan = lastPlan.then(runPlan, runPlan);
    lastPlan = plan;
    return plan;
  }

  function addFallback<Value>(
    serverResult: ApiResult<Value>,
    createSteps: CreateAnswerSteps<Value>,
    signal?: AbortSignal,
  ): ApiResult<Value> {
    return raceServer(serverResult, (hasServerAnswered) =>
      answerFromBundle(createSteps, () => hasServerAnswered() || Boolean(signal?.aborted)),
    );
  }

  /** The caller still holds a recent response, whose delays and cancellations the bundle lacks. */
  function addFallbackUnlessRecent<Value>(
    requestKey: string,
    serverResult: ApiResult<Value>,
    createSteps: CreateAnswerSteps<Value>,
  ): ApiResult<Value> {
    const observedResult = serverResult.andTee(() => recentRequests.set(requestKey, true));
    return recentRequests.has(requestKey)
      ? observedResult
      : addFallback(observedResult, createSteps);
  }

  /** A cached dataset is as good as the bundle's, and using it keeps the bundle out of memory. */
  function addFallbackUnlessCached<Value>(
    { queryKey }: { readonly queryKey: QueryKey },
    serverResult: ApiResult<Value>,
    createSteps: CreateAnswerSteps<Value>,
  ): ApiResult<Value> {
    return queryClient.getQueryData(queryKey)
      ? serverResult
      : addFallback(serverResult, createSteps);
  }

  return {
    ...server,
    getStops: () =>
      addFallbackUnlessCached(getStopsQuery(server), server.getStops(), (engine) =>
        engine.getStops(),
      ),
    getLines: () =>
      addFallbackUnlessCached(getLinesQuery(server), server.getLines(), (engine) =>
        engine.getLines(),
      ),
    getArrivals: (stopId) =>
      addFallbackUnlessRecent(`arrivals ${stopId}`, server.getArrivals(stopId), (engine, state) =>
        engine.getArrivals(state, stopId),
      ),
    getArrivalsBatch: (stopIds) =>
      addFallbackUnlessRecent(
        `batch ${stopIds.join()}`,
        server.getArrivalsBatch(stopIds),
        (engine, state) => engine.getArrivalsBatch(state, stopIds),
      ),
    getStopTimetable: (stopId, serviceDate) =>
      addFallback(server.getStopTimetable(stopId, serviceDate), (engine, state) =>
        engine.getStopTimetable(state, stopId, serviceDate),
      ),
    getTrip: (tripId, serviceDate) =>
      addFallbackUnlessRecent(
        `trip ${serviceDate} ${tripId}`,
        server.getTrip(tripId, serviceDate),
        (engine, state) => engine.getTrip(state, tripId, serviceDate),
      ),
    searchPlaces: (query, origin, signal) =>
      addFallback(
        server.searchPlaces(query, origin),
        (engine) => engine.searchPlaces(query, origin),
        signal,
      ),
    findPlaceAt: (point) =>
      addFallback(server.findPlaceAt(point), (engine) => engine.findPlaceAt(point)),
    planTrip: (request, signal) =>
      raceServer(server.planTrip(request), (hasServerAnswered) =>
        enqueuePlan(() =>
          answerFromBundle(
            (engine, state) => engine.planTrip(state, request),
            () => hasServerAnswered() || Boolean(signal?.aborted),
          ),
        ),
      ),
  };
}
