import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import {
  type FeedTripUpdate,
  RealtimeSnapshot,
  type VehicleReport,
} from '@ochava/engine/timetable/timetable-realtime.ts';
import { applyTripClosures, type TripClosure } from '@ochava/engine/timetable/trip-closures.ts';
import { memoizeOne } from 'memoize-one';

import type { FeedHeaders } from '../../core/feed-download.ts';
import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import type { WorkerPool } from '../../core/worker-pool.ts';
import type * as worker from './realtime-worker.ts';
import type { ResolvedFeed } from './resolved-feed.ts';

const POLL_INTERVAL_MS = 10_000;
const WORKER_FILENAME = new URL('realtime-worker.ts', import.meta.url).href;

interface RealtimeFeedOptions {
  readonly timetable: Timetable;
  readonly pool: WorkerPool;
  readonly tripUpdatesUrl?: string;
  readonly vehiclePositionsUrl?: string;
  readonly headers?: FeedHeaders;
  /** Returns the trips that alerts close, as the same array until the alerts feed is read again. */
  readonly getTripClosures?: () => readonly TripClosure[] | undefined;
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
  pool,
  tripUpdatesUrl,
  vehiclePositionsUrl,
  headers,
  getTripClosures,
}: RealtimeFeedOptions): RealtimeFeeds {
  const getSnapshot = memoizeOne(
    (
      updates?: readonly FeedTripUpdate[],
      vehicles?: readonly VehicleReport[],
      closures?: readonly TripClosure[],
    ) =>
      new RealtimeSnapshot(applyTripClosures(timetable, updates ?? [], closures ?? []), vehicles),
  );

  function startPoller<Item>(
    name: string,
    url: string | undefined,
    workerFunctionName: keyof typeof worker,
  ): FeedPoller<ResolvedFeed<Item>> | undefined {
    if (!url) return undefined;
    return startFeedPoller<ResolvedFeed<Item>>({
      name,
      headers,
      intervalMs: POLL_INTERVAL_MS,
      load: async (download) => {
        const task: worker.FeedTask = { bytes: await download(url), nowMs: Date.now() };
        return pool.run(task, { filename: WORKER_FILENAME, name: workerFunctionName });
      },
      getDiscardCounts: ({ discardCounts }) => discardCounts,
    });
  }

  const updatePoller = startPoller<FeedTripUpdate>(
    'trip-updates',
    tripUpdatesUrl,
    'readTripUpdates',
  );
  const vehiclePoller = startPoller<VehicleReport>(
    'vehicle-positions',
    vehiclePositionsUrl,
    'readVehiclePositions',
  );
  return {
    getRealtime: () =>
      getSnapshot(
        updatePoller?.getValue()?.items,
        vehiclePoller?.getValue()?.items,
        getTripClosures?.(),
      ),
    pollers: [updatePoller, vehiclePoller].filter((poller) => poller !== undefined),
  };
}
