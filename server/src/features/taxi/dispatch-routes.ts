import { taxiRequestSchema, taxiRequestsResponseSchema, taxiUpdateSchema } from '@ochava/contract';

import { runAuditedWrite } from '../../core/audit-log.ts';
import type { Queryable } from '../../core/database/database.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { uuidParamsSchema } from '../../core/route-schemas.ts';
import { listOpenTaxiRequests, updateTaxiRequest } from './taxi-queries.ts';

export function registerDispatchRoutes(server: HttpServer, database: Queryable): void {
  server.get(
    '/admin/taxi-requests',
    {
      config: { role: 'dispatcher' },
      schema: {
        tags: ['Taxi'],
        summary: 'List the searching and assigned requests, oldest first',
        response: { 200: taxiRequestsResponseSchema },
      },
    },
    async () => ({ taxiRequests: await listOpenTaxiRequests(database) }),
  );

  server.patch(
    '/admin/taxi-requests/:id',
    {
      config: { role: 'dispatcher' },
      schema: {
        tags: ['Taxi'],
        summary: 'Assign a taxi, update its ETA or end the request',
        description: 'Answers 409 if the request has ended, or has another taxi assigned.',
        params: uuidParamsSchema,
        body: taxiUpdateSchema.meta({
          examples: [{ status: 'assigned', plate: 'AB 123 CD', etaMin: 5 }],
        }),
        response: { 200: taxiRequestSchema },
      },
    },
    (request) =>
      runAuditedWrite(database, request, (transaction) =>
        updateTaxiRequest(transaction, request.params.id, request.body),
      ),
  );
}
