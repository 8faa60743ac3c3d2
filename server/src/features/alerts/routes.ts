import { hash } from 'node:crypto';

import {
  type Alert,
  alertsResponseSchema,
  type City,
  type Line,
  type Stop,
} from '@ochava/contract';
import type { AlertGeography } from '@ochava/engine/alerts/alert-content.ts';
import type { AlertRouter } from '@ochava/engine/alerts/alert-router.ts';
import { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import type { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';

import type { Queryable } from '../../core/database/database.ts';
import type { FeedHeaders } from '../../core/feed-download.ts';
import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { startPeriodicTask } from '../../core/periodic-task.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';
import { decodeFeedMessage } from '../realtime/decode-feed-message.ts';
import { ALERTS_TAG, registerAlertAdminRoutes } from './admin-routes.ts';
import { backfillBindings } from './alert-queries.ts';
import { AlertStore } from './alert-store.ts';
import { convertFeedAlerts, type FeedAlerts } from './feed-alerts.ts';
import { encodeAlertFeed } from './feed-export.ts';

/** This interval bounds the time until a replica serves a change that another replica wrote. */
const DATABASE_POLL_INTERVAL_MS = 2000;
const FEED_POLL_INTERVAL_MS = 20_000;

interface AlertDependencies {
  readonly database: Queryable;
  readonly city: Pick<City, 'timeZone'>;
  readonly lines: readonly Line[];
  readonly stops: readonly Stop[];
  readonly timetable: Timetable;
  readonly streetGraph: StreetGraph;
  readonly placeIndex: PlaceIndex;
  readonly router: AlertRouter;
  /** The URL of the GTFS-Realtime alerts feed. */
  readonly feedUrl?: string;
  readonly feedHeaders?: FeedHeaders;
}

interface AlertService {
  /** Returns the active and upcoming alerts, as the same array until one of them changes. */
  readonly getAlerts: () => readonly Alert[];
  readonly listUnresolvedAlertIds: () => string[];
  /** The caller must stop this poller. It is undefined without `feedUrl`. */
  readonly alertFeed: FeedPoller<FeedAlerts> | undefined;
}

function startAlertFeed(
  { url, headers }: { readonly url: string; readonly headers?: FeedHeaders },
  { network, timetable }: { readonly network: LineNetwork; readonly timetable: Timetable },
  store: AlertStore,
): FeedPoller<FeedAlerts> {
  const matcher = new TripMatcher(timetable);
  return startFeedPoller({
    name: 'alerts',
    headers,
    intervalMs: FEED_POLL_INTERVAL_MS,
    load: async (download) =>
      convertFeedAlerts(decodeFeedMessage(await download(url)), {
        network,
        matcher,
        nowMs: Date.now(),
      }),
    onValue: ({ alerts, notices }) => store.setFeedMessages({ alerts, notices }),
  });
}

function createGeography(dependencies: AlertDependencies): AlertGeography {
  const { city, lines, stops, streetGraph, placeIndex, router } = dependencies;
  return {
    network: new LineNetwork(dependencies),
    streetRouter: new StreetRouter(streetGraph),
    router,
    placeIndex,
    timeZone: city.timeZone,
    timetableHash: hash('sha256', JSON.stringify([lines, stops])),
  };
}

function registerFeedRoute(server: HttpServer, store: AlertStore, lines: readonly Line[]): void {
  const lineIds = lines.map(({ id }) => id);
  server.get(
    '/gtfs-realtime/alerts',
    { schema: { tags: [ALERTS_TAG], summary: "Get the editors' alerts as a GTFS-Realtime feed" } },
    (_, reply) =>
      reply
        .type('application/x-protobuf')
        .header('cache-control', 'no-cache')
        .send(encodeAlertFeed(store.getEditorMessages(), lineIds, new Date())),
  );
}

/** Resolves once the stored alerts are loaded, and keeps them current until `server` closes. */
export async function registerAlertRoutes(
  server: HttpServer,
  dependencies: AlertDependencies,
): Promise<AlertService> {
  const { database, timetable, lines, feedUrl, feedHeaders } = dependencies;
  const geography = createGeography(dependencies);
  const { network } = geography;
  await backfillBindings(database, geography).catch((error: unknown) =>
    server.log.warn({ cause: String(error) }, 'timetable bindings of alerts were not stored'),
  );
  const store = new AlertStore({ database, geography });
  await store.loadEditorAlerts();

  const logLoadError = (error: unknown): void =>
    server.log.warn({ cause: String(error) }, 'alerts were not reloaded');
  const databasePoll = startPeriodicTask({
    run: () => store.loadEditorAlerts(),
    getIntervalMs: () => DATABASE_POLL_INTERVAL_MS,
    onError: logLoadError,
  });
  server.addHook('preClose', () => databasePoll.stop());

  registerReferenceRoute(server, {
    url: '/alerts',
    tag: ALERTS_TAG,
    summary: 'List the active and upcoming alerts and notices',
    schema: alertsResponseSchema,
    getBody: () => store.getResponse(),
  });
  registerFeedRoute(server, store, lines);
  registerAlertAdminRoutes(server, {
    store,
    database,
    geography,
    onWrite: () => store.loadEditorAlerts().catch(logLoadError),
  });

  return {
    getAlerts: () => store.getResponse().alerts,
    listUnresolvedAlertIds: () => store.listUnresolvedIds(),
    alertFeed: feedUrl
      ? startAlertFeed({ url: feedUrl, headers: feedHeaders }, { network, timetable }, store)
      : undefined,
  };
}
