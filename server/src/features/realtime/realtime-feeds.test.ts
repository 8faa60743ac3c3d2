import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import { startFeedServer } from '../../../test/feed-server.ts';
import { encodeTestMessage } from '../../../test/realtime-messages.ts';
import { createWorkerPool } from '../../core/worker-pool.ts';
import { startRealtimeFeeds } from './realtime-feeds.ts';

const trip = { tripId: '120-1' };
const ENTITIES = [
  { tripUpdate: { trip, delay: 60 } },
  { vehicle: { trip, position: { latitude: 1, longitude: 2 } } },
];
/** These bytes encode field 2 (`entity`) of `FeedMessage` with length 0. */
const ENTITY_WITHOUT_ID = Uint8Array.of(0x12, 0);

/** Polls a healthy vehicle feed and a trip update feed that responds with `tripUpdatesBody`. */
async function pollFeeds(tripUpdatesBody: Uint8Array | string) {
  const url = await startFeedServer((request, response) => {
    response.end(
      request.url === '/updates' ? tripUpdatesBody : encodeTestMessage(ENTITIES, Date.now()),
    );
  });
  const timetable = buildTimetable({ 120: 'A 08:00, B 08:10' });
  const { getRealtime, pollers } = startRealtimeFeeds({
    timetable,
    pool: createWorkerPool({ timetable: timetable.data }, 1),
    tripUpdatesUrl: `${url}/updates`,
    vehiclePositionsUrl: `${url}/vehicles`,
  });
  after(() => Promise.all(pollers.map((poller) => poller.stop())));
  await Promise.all(pollers.map(({ firstPoll }) => firstPoll));
  const { tripUpdates, vehicles } = getRealtime();
  const { error, discarded } = pollers[0].getStatus();
  return { counts: [tripUpdates.length, vehicles.length], error, discarded };
}

test('startRealtimeFeeds merges both feeds into one snapshot', async () => {
  assert.deepEqual(await pollFeeds(encodeTestMessage(ENTITIES, Date.now())), {
    counts: [1, 1],
    error: null,
    discarded: {},
  });
});

test('startRealtimeFeeds finds the one matching trip of a large feed and counts the others', async () => {
  const unknownTrips = Array(500).fill({ tripUpdate: { trip: { tripId: 'unknown' } } });
  const body = encodeTestMessage([...unknownTrips, ...ENTITIES, ...unknownTrips], Date.now());

  assert.deepEqual(await pollFeeds(body), {
    counts: [1, 1],
    error: null,
    discarded: { unknown_trip: 1000 },
  });
});

for (const [description, body, expectedError] of [
  ['an HTML body', '<html>Maintenance</html>', /not a GTFS-Realtime message/],
  ['an empty body', '', /not a GTFS-Realtime message/],
  [
    'trips of another timetable',
    encodeTestMessage(Array(10).fill({ tripUpdate: { trip: { tripId: 'unknown' } } }), 0),
    /none of its 10 trips matches the timetable/,
  ],
  ['a stale message', encodeTestMessage(ENTITIES, Date.now() - 600_000), /feed is stale/],
  ['a stale message without entities', encodeTestMessage([], Date.now() - 600_000), /is stale/],
  [
    'an invalid entity after many valid ones',
    Buffer.concat([encodeTestMessage(Array(500).fill(ENTITIES[0]), 0), ENTITY_WITHOUT_ID]),
    /not a GTFS-Realtime message/,
  ],
] as const) {
  test(`startRealtimeFeeds reports ${description} and keeps the other feed`, async () => {
    const { counts, error } = await pollFeeds(body);

    assert.deepEqual(counts, [0, 1]);
    assert.match(error ?? '', expectedError);
  });
}
