import { isDeepStrictEqual } from 'node:util';

import {
  adminToursResponseSchema,
  type City,
  type EditableTour,
  editableTourSchema,
  type Stop,
  tourSchema,
  toursResponseSchema,
} from '@ochava/contract';

import { runAuditedWrite } from '../../core/audit-log.ts';
import type { Queryable } from '../../core/database/database.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';
import { noContentResponse, uuidParamsSchema } from '../../core/route-schemas.ts';
import type { WorkerPool } from '../../core/worker-pool.ts';
import { createCityTourSchema } from './city-tour-schema.ts';
import {
  backfillStopReferences,
  createNotFoundError,
  deleteTour,
  insertTour,
  listTours,
  updateTour,
} from './tour-queries.ts';
import { createTourRouter } from './tour-router.ts';
import { listStopReferences, resolveTourStops } from './tour-stops.ts';

const TAG = 'Tours';
const tags = [TAG];
const config = { role: 'editor' } as const;

interface TourDependencies {
  readonly database: Queryable;
  readonly city: City;
  readonly stops: readonly Stop[];
  readonly pool: WorkerPool;
}

function registerWriteRoutes(
  server: HttpServer,
  { database, city, stops }: TourDependencies,
): void {
  const draftSchema = createCityTourSchema(city, stops);

  server.post(
    '/admin/tours',
    {
      config,
      schema: { tags, summary: 'Publish a tour', body: draftSchema, response: { 201: tourSchema } },
    },
    async (request, reply) => {
      const tour = await runAuditedWrite(database, request, (transaction) =>
        insertTour(transaction, {
          ...request.body,
          stopReferences: listStopReferences(request.body.stopIds, stops),
        }),
      );
      return reply.code(201).send(tour);
    },
  );

  server.put(
    '/admin/tours/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Replace a tour',
        params: uuidParamsSchema,
        body: draftSchema,
        response: { 200: tourSchema },
      },
    },
    (request) =>
      runAuditedWrite(database, request, (transaction) =>
        updateTour(transaction, request.params.id, {
          ...request.body,
          stopReferences: listStopReferences(request.body.stopIds, stops),
        }),
      ),
  );

  server.delete(
    '/admin/tours/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Delete a tour',
        params: uuidParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await runAuditedWrite(database, request, (transaction) =>
        deleteTour(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}

export async function listResolvedTours({
  database,
  stops,
}: Pick<TourDependencies, 'database' | 'stops'>): Promise<EditableTour[]> {
  return (await listTours(database)).map((tour) => resolveTourStops(tour, stops));
}

export function registerTourRoutes(server: HttpServer, dependencies: TourDependencies): void {
  const { database, stops, pool } = dependencies;
  const addRoutes = createTourRouter(pool);
  let lastBody: { tours: EditableTour[] } = { tours: [] };

  /** An unchanged list returns the same object, which `registerReferenceRoute` encodes only once. */
  async function getBody(): Promise<typeof lastBody> {
    const tours = await addRoutes(await listResolvedTours(dependencies));
    if (!isDeepStrictEqual(tours, lastBody.tours)) lastBody = { tours };
    return lastBody;
  }

  server.addHook('onReady', () =>
    backfillStopReferences(database, stops).catch((error: unknown) =>
      server.log.warn({ cause: String(error) }, 'stop references of tours were not stored'),
    ),
  );
  registerReferenceRoute(server, {
    url: '/tours',
    tag: TAG,
    summary: 'List the tours',
    schema: toursResponseSchema,
    getBody,
  });
  server.get(
    '/admin/tours',
    {
      config,
      schema: { tags, summary: 'List the tours', response: { 200: adminToursResponseSchema } },
    },
    getBody,
  );
  server.get(
    '/admin/tours/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Get a tour with its version',
        params: uuidParamsSchema,
        response: { 200: editableTourSchema },
      },
    },
    async ({ params }) => {
      const tour = (await getBody()).tours.find(({ id }) => id === params.id);
      if (!tour) throw createNotFoundError(params.id);
      return tour;
    },
  );
  registerWriteRoutes(server, dependencies);
}
