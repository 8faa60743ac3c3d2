import { workerData } from 'node:worker_threads';

import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { FeedTripUpdate, VehicleReport } from '@ochava/engine/timetable/timetable-realtime.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { decodeFeedMessage, getTimestampMs } from './decode-feed-message.ts';
import type { ResolvedFeed } from './resolved-feed.ts';
import { resolveTripUpdates } from './trip-updates.ts';
import { resolveVehiclePositions } from './vehicle-positions.ts';

/** A feed with fewer trips may contain only unscheduled ones, so it is not reported as a mismatch. */
const MIN_MISMATCH_TRIP_COUNT = 10;

export interface FeedTask {
  readonly bytes: Uint8Array;
  readonly nowMs: number;
}

const matcher = new TripMatcher(new Timetable(workerData.timetable));

function assertFresh({ header }: transit_realtime.FeedMessage, nowMs: number): void {
  const ageMs = nowMs - getTimestampMs(header, nowMs);
  if (ageMs > REALTIME_MAX_AGE_MS) {
    throw new Error(`feed is stale: its timestamp is ${Math.round(ageMs / 1000)} s old`);
  }
}

/** Many agencies change all trip ids with each timetable, which would silently end predictions. */
function assertMatchesTimetable({ items, discardCounts }: ResolvedFeed<unknown>): void {
  const tripCount = (discardCounts.unknown_trip ?? 0) + (discardCounts.not_running ?? 0);
  if (items.length === 0 && tripCount >= MIN_MISMATCH_TRIP_COUNT) {
    throw new Error(
      `none of its ${tripCount} trips matches the timetable; check the URL, or build the current gtfs.zip`,
    );
  }
}

function readFeed<Item>(
  { bytes, nowMs }: FeedTask,
  resolveItems: (
    message: transit_realtime.FeedMessage,
    matcher: TripMatcher,
    nowMs: number,
  ) => ResolvedFeed<Item>,
): ResolvedFeed<Item> {
  const message = decodeFeedMessage(bytes);
  assertFresh(message, nowMs);
  const feed = resolveItems(message, matcher, nowMs);
  assertMatchesTimetable(feed);
  return feed;
}

/** @public Piscina calls this function by name. */
export function readTripUpdates(task: FeedTask): ResolvedFeed<FeedTripUpdate> {
  return readFeed(task, resolveTripUpdates);
}

/** @public Piscina calls this function by name. */
export function readVehiclePositions(task: FeedTask): ResolvedFeed<VehicleReport> {
  return readFeed(task, resolveVehiclePositions);
}
