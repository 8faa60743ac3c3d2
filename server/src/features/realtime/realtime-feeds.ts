import { setImmediate } from 'node:timers/promises';

import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import type { FeedHeaders } from '../../core/feed-download.ts';
import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import { decodeFeedBatches, getTimestampMs } from './decode-feed-message.ts';
import { TripMatcher } from './trip-matcher.ts';
import { resolveTripUpdates } from './trip-updates.ts';
import { resolveVehiclePositions } from './vehicle-positions.ts';

const POLL_INTERVAL_MS = 10_000;
/** Fewer trips than this can all be unscheduled ones, as at night. */
const MIN_MISMATCH_TRIP_COUNT = 10;
/** About 1 ms of work. A large city's whole feed would block requests for about 100 ms. */
const ENTITY_BATCH_SIZE = 20;

type ResolveItems<Item> = (
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
) => Item[];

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

function assertFresh({ header }: transit_realtime.FeedMessage, nowMs: number): void {
  const ageMs = nowMs - getTimestampMs(header, nowMs);
  if (ageMs > REALTIME_MAX_AGE_MS) {
    throw new Error(`feed is stale: its timestamp is ${Math.round(ageMs / 1000)} s old`);
  }
}

/** Many agencies change all trip ids with each timetable, which would silently end predictions. */
function assertMatchesTimetable(tripCount: number, matchCount: number): void {
  if (matchCount === 0 && tripCount >= MIN_MISMATCH_TRIP_COUNT) {
    throw new Error(
      `none of its ${tripCount} trips matches the timetable; check the URL, or build the current gtfs.zip`,
    );
  }
}

/** Yields to the event loop between batches, so that requests are answered meanwhile. */
async function resolveFeed<Item>(
  bytes: Uint8Array,
  matcher: TripMatcher,
  resolveItems: ResolveItems<Item>,
): Promise<Item[]> {
  const nowMs = Date.now();
  const items: Item[] = [];
  let tripCount = 0;
  for (const batch of decodeFeedBatches(bytes, ENTITY_BATCH_SIZE)) {
    assertFresh(batch, nowMs);
    items.push(...resolveItems(batch, matcher, nowMs));
    tripCount += batch.entity.filter((entity) => entity.tripUpdate ?? entity.vehicle?.trip).length;
    await setImmediate();
  }
  assertMatchesTimetable(tripCount, items.length);
  return items;
}

/** Polls the GTFS-Realtime feeds that have a URL. */
export function startRealtimeFeeds({
  timetable,
  tripUpdatesUrl,
  vehiclePositionsUrl,
  headers,
}: RealtimeFeedOptions): RealtimeFeeds {
  const matcher = new TripMatcher(timetable);
  let snapshot = new RealtimeSnapshot();

  function startPoller<Item>(
    name: string,
    url: string | undefined,
    resolveItems: ResolveItems<Item>,
  ): FeedPoller<Item[]> | undefined {
    if (!url) return undefined;
    return startFeedPoller({
      name,
      headers,
      intervalMs: POLL_INTERVAL_MS,
      load: async (download) => resolveFeed(await download(url), matcher, resolveItems),
      onValue: () => {
        snapshot = new RealtimeSnapshot(updatePoller?.getValue(), vehiclePoller?.getValue());
      },
    });
  }

  const updatePoller = startPoller('trip-updates', tripUpdatesUrl, resolveTripUpdates);
  const vehiclePoller = startPoller(
    'vehicle-positions',
    vehiclePositionsUrl,
    resolveVehiclePositions,
  );
  return {
    getRealtime: () => snapshot,
    pollers: [updatePoller, vehiclePoller].filter((poller) => poller !== undefined),
  };
}
