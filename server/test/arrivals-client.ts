import { type Alert, type Arrival, arrivalsResponseSchema } from '@ochava/contract';

import type { HttpServer } from '../src/core/http-server.ts';
import { registerArrivalRoutes } from '../src/features/arrivals/routes.ts';
import type { Timetable } from '../src/routing/timetable.ts';
import { RealtimeSnapshot } from '../src/routing/timetable-realtime.ts';
import { createTestHttpServer } from './test-http-server.ts';

interface LiveData {
  readonly realtime?: RealtimeSnapshot;
  readonly alerts?: readonly Alert[];
}

interface ArrivalsClient {
  readonly server: HttpServer;
  readonly getArrivals: (stopId: string, startTime?: string) => Promise<Arrival[]>;
}

/** The arrival routes on the production HTTP stack, with fixed live data. */
export async function createArrivalsClient(
  timetable: Timetable,
  { realtime = new RealtimeSnapshot(), alerts = [] }: LiveData = {},
): Promise<ArrivalsClient> {
  const server = await createTestHttpServer();
  registerArrivalRoutes(server, {
    timetable,
    getRealtime: () => realtime,
    getAlerts: () => alerts,
  });
  return {
    server,
    getArrivals: async (stopId, startTime) => {
      const response = await server.inject({
        url: '/arrivals',
        query: { stopId, ...(startTime && { startTime }) },
      });
      return arrivalsResponseSchema.parse(response.json()).arrivals;
    },
  };
}
