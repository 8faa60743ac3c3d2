import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import {
  RealtimeSnapshot,
  type TripUpdate,
  type VehicleObservation,
} from '@ochava/engine/timetable/timetable-realtime.ts';
import { Piscina } from 'piscina';

import type { FeedHeaders } from '../../core/feed-download.ts';
import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import type * as worker from './realtime-worker.ts';

const POLL_INTERVAL_MS = 10_000;
/** The worker thread stays alive between polls, and exits this long after the pollers have stopped. */
const WORKER_IDLE_TIMEOUT_MS = 6 * POLL_INTERVAL_MS;

interface RealtimeFeedOptions {
  readonly timetable: Timetable;
  readonly tripUpdatesUrl?: string;
  readonly vehiclePositionsUrl?: string;
  readonly headers?: FeedHeaders;
}

interface RealtimeFeeds {
  /** Returns the same object until a poll succeeds. */
  readonly getRealtime: () => RealtimeSnapshot;
  readonly pollers: readonly FeedPoller<unknown>[];
}

/**
 * Polls the GTFS-Realtime feeds that have a URL. A worker thread decodes them, because a large feed
 * would block requests for about 100 ms.
 */
export function startRealtimeFeeds({
  timetable,
  tripUpdatesUrl,
  vehiclePositionsUrl,
  headers,
}: RealtimeFeedOptions): RealtimeFeeds {
  const pool = new Piscina<worker.FeedTask>({
    filename: new URL('realtime-worker.ts', import.meta.url).href,
    workerData: timetable.data,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  let snapshot = new RealtimeSnapshot();

  function startPoller<Item>(
    name: string,
    url: string | undefined,
    workerFunctionName: keyof typeof worker,
  ): FeedPoller<Item[]> | undefined {
    if (!url) return undefined;
    return startFeedPoller<Item[]>({
      name,
      headers,
      intervalMs: POLL_INTERVAL_MS,
      load: async (download) => {
        const bytes = await download(url);
        return pool.run({ bytes, nowMs: Date.now() }, { name: workerFunctionName });
      },
      onValue: () => {
        snapshot = new RealtimeSnapshot(updatePoller?.getValue(), vehiclePoller?.getValue());
      },
    });
  }

  const updatePoller = startPoller<TripUpdate>('trip-updates', tripUpdatesUrl, 'readTripUpdates');
  const vehiclePoller = startPoller<VehicleObservation>(
    'vehicle-positions',
    vehiclePositionsUrl,
    'readVehiclePositions',
  );
  return {
    getRealtime: () => snapshot,
    pollers: [updatePoller, vehiclePoller].filter((poller) => poller !== undefined),
  };
}
