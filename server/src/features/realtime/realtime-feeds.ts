import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import type { FeedHeaders } from '../../core/feed-download.ts';
import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import type { Timetable } from '../../routing/timetable.ts';
import { RealtimeSnapshot } from '../../routing/timetable-realtime.ts';
import { decodeFeedMessage, getTimestampMs } from './decode-feed-message.ts';
import { TripMatcher } from './trip-matcher.ts';
import { resolveTripUpdates } from './trip-updates.ts';
import { resolveVehiclePositions } from './vehicle-positions.ts';

const POLL_INTERVAL_MS = 10_000;
/** Fewer trips than this can all be unscheduled ones, as at night. */
const MIN_MISMATCH_TRIP_COUNT = 10;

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
function assertMatchesTimetable(
  { entity }: transit_realtime.FeedMessage,
  matchCount: number,
): void {
  const tripCount = entity.filter(({ tripUpdate, vehicle }) => tripUpdate ?? vehicle?.trip).length;
  if (matchCount === 0 && tripCount >= MIN_MISMATCH_TRIP_COUNT) {
    throw new Error(
      `none of its ${tripCount} trips matches the timetable; check the URL, or build the current gtfs.zip`,
    );
  }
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
    resolveItems: (
      message: transit_realtime.FeedMessage,
      matcher: TripMatcher,
      nowMs: number,
    ) => Item[],
  ): FeedPoller<Item[]> | undefined {
    if (!url) return undefined;
    return startFeedPoller({
      name,
      headers,
      intervalMs: POLL_INTERVAL_MS,
      load: async (download) => {
        const message = decodeFeedMessage(await download(url));
        const nowMs = Date.now();
        assertFresh(message, nowMs);
        const items = resolveItems(message, matcher, nowMs);
        assertMatchesTimetable(message, items.length);
        return items;
      },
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
