import {
  type Alert,
  type BikeStation,
  errorResponseSchema,
  type PlanErrorCode,
  type PlanRequest,
  planRequestSchema,
  planResponseSchema,
} from '@ochava/contract';
import { EXTENDED_WALK_LIMIT_M } from '@ochava/engine/planning/bus-search.ts';
import type { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';

import { FairQueue } from '../../core/fair-queue.ts';
import { JSON_CONTENT_TYPE, sendGzippedBytes } from '../../core/gzip-response.ts';
import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import type { WorkerPool } from '../../core/worker-pool.ts';
import type { PlanTask, PlanTaskResult } from './planner-worker.ts';
import { createValueEncoder } from './shared-value.ts';

export const PLANNER_WORKER_FILENAME = new URL('planner-worker.ts', import.meta.url).href;

/** A full queue takes about 3 s in a large city, which is below the app's 10 s request timeout. */
export const QUEUE_SIZE_PER_WORKER = 32;

/** Each getter returns the same object until its content changes. */
interface PlanningDependencies {
  readonly pool: WorkerPool;
  readonly getRealtime: () => RealtimeSnapshot;
  readonly getAlerts: () => readonly Alert[];
  readonly getBikeStations: () => readonly BikeStation[];
}

function createOutsideCityError(code: PlanErrorCode, request: PlanRequest): HttpError {
  const field = code === 'origin_outside_city' ? 'origin' : 'destination';
  const { lat, lon } = request[field];
  const message = `${field} (${lat}, ${lon}) has no stop within ${EXTENDED_WALK_LIMIT_M} m`;
  return new HttpError(422, code, message);
}

export function registerPlanningRoutes(
  server: HttpServer,
  { pool, getRealtime, getAlerts, getBikeStations }: PlanningDependencies,
): void {
  const encodeTripUpdates = createValueEncoder();
  const encodeAlerts = createValueEncoder();
  const encodeBikeStations = createValueEncoder();
  const queue = new FairQueue({
    concurrency: pool.maxThreads,
    maxWaitingCount: pool.maxThreads * QUEUE_SIZE_PER_WORKER,
    busyErrorCode: 'planner_busy',
  });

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
      const result = await queue.runRequestTask(request, (): Promise<PlanTaskResult> => {
        const task: PlanTask = {
          request: request.body,
          nowMs: Date.now(),
          tripUpdates: encodeTripUpdates(getRealtime().tripUpdates),
          alerts: encodeAlerts(getAlerts()),
          bikeStations: encodeBikeStations(getBikeStations()),
        };
        return pool.run(task, { filename: PLANNER_WORKER_FILENAME });
      });
      if ('errorCode' in result) throw createOutsideCityError(result.errorCode, request.body);
      return sendGzippedBytes(request, reply.type(JSON_CONTENT_TYPE), result.gzippedJson);
    },
  );
}
