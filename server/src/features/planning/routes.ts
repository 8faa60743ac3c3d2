import {
  type Alert,
  type BikeStation,
  errorResponseSchema,
  type PlanErrorCode,
  planRequestSchema,
  planResponseSchema,
} from '@ochava/contract';
import type { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import type { FastifyReply } from 'fastify';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import type { PlannerPool } from './planner-pool.ts';
import { createValueEncoder } from './shared-value.ts';

const ERROR_MESSAGES: Readonly<Record<PlanErrorCode, string>> = {
  origin_outside_city: 'origin has no stop within walking distance',
  destination_outside_city: 'destination has no stop within walking distance',
};

/** Each getter returns the same object until its content changes. */
interface PlanningDependencies {
  /** Closed with the server. */
  readonly pool: PlannerPool;
  readonly getRealtime: () => RealtimeSnapshot;
  readonly getAlerts: () => readonly Alert[];
  readonly getBikeStations: () => readonly BikeStation[];
}

/** Fastify sends a string as it is, without the route's response serializer. */
function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

export function registerPlanningRoutes(
  server: HttpServer,
  { pool, getRealtime, getAlerts, getBikeStations }: PlanningDependencies,
): void {
  const encodeTripUpdates = createValueEncoder();
  const encodeAlerts = createValueEncoder();
  const encodeBikeStations = createValueEncoder();
  pool.on('error', (error) => server.log.error(error, 'An idle planner worker crashed'));
  server.addHook('onClose', () => pool.close());

  server.post(
    '/plan',
    {
      schema: {
        tags: ['Planning'],
        summary: 'Up to 3 door-to-door itineraries',
        body: planRequestSchema,
        response: { 200: planResponseSchema, 422: errorResponseSchema, 503: errorResponseSchema },
      },
    },
    async (request, reply) => {
      if (pool.queueSize >= pool.options.maxQueue) {
        const message = `The planner queue is at its limit of ${pool.options.maxQueue} requests`;
        throw new HttpError(503, 'planner_busy', message, { 'retry-after': '1' });
      }
      const result = await pool.run({
        request: request.body,
        nowMs: Date.now(),
        tripUpdates: encodeTripUpdates(getRealtime().tripUpdates),
        alerts: encodeAlerts(getAlerts()),
        bikeStations: encodeBikeStations(getBikeStations()),
      });
      if ('errorCode' in result) {
        throw new HttpError(422, result.errorCode, ERROR_MESSAGES[result.errorCode]);
      }
      return sendJson(reply, result.json);
    },
  );
}
