import type { BikeStation } from '@ochava/contract';

import { registerAuthentication } from './core/authentication.ts';
import { loadCity, type LoadedCity } from './core/city-build/load-city.ts';
import type { Configuration } from './core/configuration.ts';
import { type Database, openDatabase } from './core/database/database.ts';
import type { FeedPoller } from './core/feed-poller.ts';
import { createHttpServer, type HttpServer } from './core/http-server.ts';
import type { KeyedHasher } from './core/keyed-hash.ts';
import { createWorkerPool, type WorkerPool } from './core/worker-pool.ts';
import { createPooledAlertRouter } from './features/alerts/pooled-router.ts';
import { registerAlertRoutes } from './features/alerts/routes.ts';
import { registerArrivalRoutes } from './features/arrivals/routes.ts';
import { startBikeFeed } from './features/bikes/bike-feed.ts';
import { registerBikeRoutes } from './features/bikes/routes.ts';
import { loadCardHasher } from './features/cards/card-secret.ts';
import { registerCardRoutes } from './features/cards/routes.ts';
import { registerCardUploadRoute } from './features/cards/upload-route.ts';
import { registerBundleRoutes } from './features/city/bundle-routes.ts';
import { registerCityRoutes } from './features/city/routes.ts';
import { registerHealthRoutes } from './features/health/routes.ts';
import { registerLineRoutes } from './features/lines/routes.ts';
import { registerNewsRoutes } from './features/news/routes.ts';
import { registerParkingRoutes } from './features/parking/routes.ts';
import { registerPlaceRoutes } from './features/places/routes.ts';
import { PLANNER_WORKER_FILENAME, registerPlanningRoutes } from './features/planning/routes.ts';
import { startRealtimeFeeds } from './features/realtime/realtime-feeds.ts';
import { registerRechargeRoutes } from './features/recharge/routes.ts';
import { registerSessionRoute } from './features/session/routes.ts';
import { registerStaffConsole } from './features/staff/routes.ts';
import { registerStopRoutes } from './features/stops/routes.ts';
import { registerDispatchRoutes } from './features/taxi/dispatch-routes.ts';
import { registerTaxiRoutes } from './features/taxi/routes.ts';
import { startTaxiCleanup } from './features/taxi/taxi-cleanup.ts';
import { listResolvedTours, registerTourRoutes } from './features/tours/routes.ts';

const NO_BIKE_STATIONS: readonly BikeStation[] = [];

interface ApplicationContext {
  readonly pool: WorkerPool;
  readonly configuration: Configuration;
  readonly loadedCity: Omit<LoadedCity, 'cityFileBytes'>;
  readonly database: Database;
  readonly hashValue: KeyedHasher;
}

interface TransitServices {
  readonly pollers: readonly FeedPoller<unknown>[];
  readonly listUnresolvedAlertIds: () => string[];
}

/** Registers the features that answer from memory, and so stay available during a database outage. */
async function registerTransitFeatures(
  server: HttpServer,
  { configuration, loadedCity, database, pool }: ApplicationContext,
): Promise<TransitServices> {
  const { city, timetable, placeIndex, bikePaths, lines } = loadedCity;
  const { tripUpdatesUrl, vehiclePositionsUrl, realtimeHeaders, gbfsUrl } = configuration;

  const { getRealtime, pollers } = startRealtimeFeeds({
    timetable,
    pool,
    tripUpdatesUrl,
    vehiclePositionsUrl,
    headers: realtimeHeaders,
    getTripClosures: () => alertFeed?.getValue()?.tripClosures,
  });
  const bikeFeed = gbfsUrl ? startBikeFeed(gbfsUrl, city) : undefined;
  const { getAlerts, listUnresolvedAlertIds, alertFeed } = await registerAlertRoutes(server, {
    ...loadedCity,
    database,
    router: createPooledAlertRouter(pool),
    feedUrl: configuration.alertsUrl,
    feedHeaders: realtimeHeaders,
  });

  registerArrivalRoutes(server, { timetable, getRealtime, getAlerts });
  registerPlanningRoutes(server, {
    pool,
    getRealtime,
    getAlerts,
    getBikeStations: () => bikeFeed?.getValue()?.stations ?? NO_BIKE_STATIONS,
  });
  registerPlaceRoutes(server, { placeIndex });
  registerCityRoutes(server, loadedCity);
  registerStopRoutes(server, loadedCity);
  registerLineRoutes(server, { lines, timetable, getRealtime });
  registerBikeRoutes(server, { bikePaths, bikeFeed });
  registerRechargeRoutes(server, loadedCity);
  registerParkingRoutes(server, loadedCity.parking);

  return {
    pollers: [...pollers, alertFeed, bikeFeed].filter((poller) => poller !== undefined),
    listUnresolvedAlertIds,
  };
}

function registerDatabaseFeatures(
  server: HttpServer,
  { loadedCity: { city, stops }, database, hashValue, pool }: ApplicationContext,
): void {
  registerSessionRoute(server);
  registerCardRoutes(server, { database, city, hashValue });
  registerCardUploadRoute(server, { database, city, hashValue });
  registerTaxiRoutes(server, { database, city, hashValue });
  registerDispatchRoutes(server, database);
  registerNewsRoutes(server, database, city.timeZone);
  registerTourRoutes(server, { database, city, stops, pool });

  const taxiCleanup = startTaxiCleanup(database, server.log);
  server.addHook('onClose', () => taxiCleanup.stop());
}

/**
 * Loads the city, migrates the database and registers every feature. The result is not listening yet,
 * and its `close()` stops everything that this started.
 */
export async function createApplication(configuration: Configuration): Promise<HttpServer> {
  const { cityFileBytes, ...loadedCity } = await loadCity(configuration.cityBuildDirectory);
  const database = await openDatabase(configuration.databaseUrl);

  const server = await createHttpServer(configuration);
  // `onClose` hooks run in reverse order, so the database closes last.
  server.addHook('onClose', () => database.destroy());
  const hashValue = await loadCardHasher(database, configuration.cardHashSecret, server.log).catch(
    async (error: unknown) => {
      await server.close();
      throw error;
    },
  );
  const pool = createWorkerPool(
    loadedCity.plannerData,
    configuration.plannerWorkerCount,
    PLANNER_WORKER_FILENAME,
  );
  pool.on('error', (error) => server.log.error(error, 'An idle worker thread crashed'));
  server.addHook('onClose', () => pool.close());
  const context = { configuration, loadedCity, database, hashValue, pool };
  registerAuthentication(server, database);

  const { pollers, listUnresolvedAlertIds } = await registerTransitFeatures(server, context);
  for (const poller of pollers) server.addHook('onClose', () => poller.stop());
  await registerBundleRoutes(server, { ...loadedCity, cityFileBytes });
  registerDatabaseFeatures(server, context);
  registerHealthRoutes(server, {
    ...loadedCity,
    database,
    hashValue,
    pollers,
    listUnresolvedAlertIds,
    listTours: () => listResolvedTours({ ...loadedCity, database }),
  });
  await registerStaffConsole(server, configuration);
  return server;
}
