import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { getUnixTime } from 'date-fns/getUnixTime';
import Fastify, { type FastifyInstance } from 'fastify';

import { simulateStationStatuses, type StationInformation } from './bike-stations.ts';
import { encodeAlerts, encodeTripUpdates, encodeVehiclePositions } from './realtime-feeds.ts';

interface SimulatedCity {
  readonly timetable: Timetable;
  readonly stations: readonly StationInformation[];
}

interface FeedServer extends AsyncDisposable {
  /** The API server's environment variables that name the feeds. */
  readonly feedEnvironment: Readonly<Record<string, string>>;
}

const GBFS_TTL_SECONDS = 15;

const REALTIME_FEEDS = [
  { variable: 'GTFS_RT_TRIP_UPDATES_URL', path: '/trip-updates.pb', encodeFeed: encodeTripUpdates },
  {
    variable: 'GTFS_RT_VEHICLE_POSITIONS_URL',
    path: '/vehicle-positions.pb',
    encodeFeed: encodeVehiclePositions,
  },
  { variable: 'GTFS_RT_ALERTS_URL', path: '/alerts.pb', encodeFeed: encodeAlerts },
];

/** Serves GTFS-Realtime and GBFS on a free loopback port. */
export async function startFeedSimulator(city: SimulatedCity): Promise<FeedServer> {
  const server = Fastify();
  for (const { path, encodeFeed } of REALTIME_FEEDS) {
    server.get(path, (_request, reply) =>
      reply.type('application/x-protobuf').send(encodeFeed(city.timetable, Date.now())),
    );
  }
  registerGbfsRoutes(server, city);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    feedEnvironment: {
      ...Object.fromEntries(REALTIME_FEEDS.map(({ variable, path }) => [variable, origin + path])),
      GBFS_URL: city.stations.length > 0 ? `${origin}/gbfs/gbfs.json` : '',
    },
    [Symbol.asyncDispose]: () => server.close(),
  };
}

function registerGbfsRoutes(server: FastifyInstance, { timetable, stations }: SimulatedCity): void {
  const dataGetters = {
    system_information: () => ({
      system_id: 'simulator',
      name: 'Simulated bike share',
      language: 'en',
      purchase_url: 'https://example.com/bikes/join',
      timezone: timetable.timeZone,
    }),
    station_information: () => ({ stations }),
    station_status: () => ({ stations: simulateStationStatuses(stations, Date.now()) }),
  } satisfies Record<string, () => object>;
  const getDiscoveryData = (): object => ({
    en: {
      feeds: Object.keys(dataGetters).map((name) => ({
        name,
        url: `${server.listeningOrigin}/gbfs/${name}.json`,
      })),
    },
  });

  for (const [name, getData] of Object.entries({ ...dataGetters, gbfs: getDiscoveryData })) {
    server.get(`/gbfs/${name}.json`, () => ({
      last_updated: getUnixTime(Date.now()),
      ttl: GBFS_TTL_SECONDS,
      version: '2.3',
      data: getData(),
    }));
  }
}
