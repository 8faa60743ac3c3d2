import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { decodeFeedMessage } from '../src/features/realtime/decode-feed-message.ts';
import { resolveTripUpdates } from '../src/features/realtime/trip-updates.ts';
import { resolveVehiclePositions } from '../src/features/realtime/vehicle-positions.ts';

export type FeedEntity = Omit<transit_realtime.IFeedEntity, 'id'>;

export function encodeTestMessage(
  entities: readonly FeedEntity[],
  timestampMs: number,
): Uint8Array {
  return bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(timestampMs / 1000) },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  }).finish();
}

/** Returns the snapshot that results from polling a feed with `entities` at `nowMs`. */
export function resolveTestMessage(
  timetable: Timetable,
  entities: readonly FeedEntity[],
  nowMs: number,
): RealtimeSnapshot {
  const message = decodeFeedMessage(encodeTestMessage(entities, nowMs));
  const matcher = new TripMatcher(timetable);
  return new RealtimeSnapshot(
    resolveTripUpdates(message, matcher, nowMs).items,
    resolveVehiclePositions(message, matcher, nowMs).items,
  );
}
