import {
  findNearbyStops,
  nearbyStopsResponseSchema,
  pointQuerySchema,
  type Stop,
  stopsResponseSchema,
} from '@ochava/contract';

import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';

export function registerStopRoutes(
  server: HttpServer,
  { stops }: { readonly stops: readonly Stop[] },
): void {
  const body = { stops: [...stops] };
  registerReferenceRoute(server, {
    url: '/stops',
    tag: 'Stops',
    summary: 'List all stops',
    schema: stopsResponseSchema,
    getBody: () => body,
  });

  server.get(
    '/stops/nearby',
    {
      schema: {
        tags: ['Stops'],
        summary: 'List the stops near a point, nearest first',
        querystring: pointQuerySchema,
        response: { 200: nearbyStopsResponseSchema },
      },
    },
    (request) => ({ stops: findNearbyStops(stops, request.query) }),
  );
}
