import {
  type Alert,
  arrivalsBatchQuerySchema,
  arrivalsBatchSchema,
  arrivalsQuerySchema,
  arrivalsResponseSchema,
  idParamsSchema,
  stopTimetableQuerySchema,
  stopTimetableSchema,
  tripQuerySchema,
  tripResponseSchema,
} from '@ochava/contract';
import { findArrivals, findArrivalsBatch } from '@ochava/engine/timetable/arrival-search.ts';
import { findStopTimetable } from '@ochava/engine/timetable/stop-timetable.ts';
import type { ServiceState } from '@ochava/engine/timetable/stop-visits.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { findTripProgress } from '@ochava/engine/timetable/trip-progress.ts';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';

interface ArrivalDependencies {
  readonly timetable: Timetable;
  readonly getRealtime: () => RealtimeSnapshot;
  readonly getAlerts: () => readonly Alert[];
}

function requireStop<Response>(response: Response | undefined, stopId: string): Response {
  if (!response) throw new HttpError(404, 'stop_not_found', `No stop has id "${stopId}"`);
  return response;
}

export function registerArrivalRoutes(
  server: HttpServer,
  { timetable, getRealtime, getAlerts }: ArrivalDependencies,
): void {
  function getServiceState(): ServiceState {
    return { timetable, realtime: getRealtime(), alerts: getAlerts(), nowMs: Date.now() };
  }

  server.get(
    '/arrivals',
    {
      schema: {
        tags: ['Arrivals'],
        summary: 'List the next 3 arrivals per line and headsign at a stop, within 24 hours',
        querystring: arrivalsQuerySchema,
        response: { 200: arrivalsResponseSchema },
      },
    },
    ({ query }) => requireStop(findArrivals(getServiceState(), query), query.stopId),
  );

  server.get(
    '/arrivals/batch',
    {
      schema: {
        tags: ['Arrivals'],
        summary: 'List the next 2 arrivals per line and headsign at several stops',
        querystring: arrivalsBatchQuerySchema,
        response: { 200: arrivalsBatchSchema },
      },
    },
    ({ query }) => findArrivalsBatch(getServiceState(), query.stopIds),
  );

  server.get(
    '/stops/:id/timetable',
    {
      schema: {
        tags: ['Arrivals'],
        summary: "List a stop's scheduled departures on one service day",
        params: idParamsSchema,
        querystring: stopTimetableQuerySchema,
        response: { 200: stopTimetableSchema },
      },
    },
    ({ params: { id: stopId }, query }) =>
      requireStop(findStopTimetable(getServiceState(), { stopId, ...query }), stopId),
  );

  server.get(
    '/trips/:id',
    {
      schema: {
        tags: ['Arrivals'],
        summary: "Get a trip's remaining stop times and its vehicle's position",
        params: idParamsSchema,
        querystring: tripQuerySchema,
        response: { 200: tripResponseSchema },
      },
    },
    ({ params: { id }, query: { serviceDate } }) => {
      const progress = findTripProgress(getServiceState(), id, serviceDate);
      if (!progress) {
        throw new HttpError(
          404,
          'trip_not_found',
          `No trip with id "${id}" runs on ${serviceDate}`,
        );
      }
      return progress;
    },
  );
}
