import { type Alert, type Arrival, arrivalsResponseSchema, type StopTime } from '@ochava/contract';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';

import { buildTimetable } from '../../engine/test/build-timetable.ts';
import type { HttpServer } from '../src/core/http-server.ts';
import { registerArrivalRoutes } from '../src/features/arrivals/routes.ts';
import { type FeedEntity, resolveTestMessage } from './realtime-messages.ts';
import { createTestHttpServer } from './test-http-server.ts';

export const FRIDAY_08_00_MS = Date.parse('2026-06-05T08:00Z');

interface LiveData {
  readonly realtime?: RealtimeSnapshot;
  readonly alerts?: readonly Alert[];
}

interface ArrivalsClient {
  readonly server: HttpServer;
  readonly getArrivals: (stopId: string, startTime?: string) => Promise<Arrival[]>;
}

/** Registers the arrival routes on the production HTTP stack, with fixed live data. */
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

/** Creates a client for `lines` that run on Fridays, with `entities` polled at `FRIDAY_08_00_MS`. */
export function createFridayClient(
  lines: Parameters<typeof buildTimetable>[0],
  entities: FeedEntity[] = [],
  alerts: Alert[] = [],
) {
  const timetable = buildTimetable(lines, ['friday']);
  return createArrivalsClient(timetable, {
    realtime: resolveTestMessage(timetable, entities, FRIDAY_08_00_MS),
    alerts,
  });
}

export function createDelay(
  tripId: string,
  stopSequence: number,
  delayMinutes: number,
): FeedEntity {
  return {
    tripUpdate: {
      trip: { tripId },
      stopTimeUpdate: [{ stopSequence, arrival: { delay: delayMinutes * 60 } }],
    },
  };
}

export function listTimes(stopTimes: readonly StopTime[]) {
  return stopTimes.map(
    ({ arrivalTime, realtime }) => arrivalTime.slice(11, 16) + (realtime ? ' realtime' : ''),
  );
}
