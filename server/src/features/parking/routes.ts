import { type ParkingResponse, parkingResponseSchema } from '@ochava/contract';

import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';

export function registerParkingRoutes(server: HttpServer, parking: ParkingResponse): void {
  registerReferenceRoute(server, {
    url: '/parking/zones',
    tag: 'Parking',
    summary: 'List the metered zones and the meters',
    schema: parkingResponseSchema,
    getBody: () => parking,
  });
}
