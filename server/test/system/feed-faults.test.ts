import assert from 'node:assert/strict';
import type { ServerResponse } from 'node:http';
import { test } from 'node:test';

import type { FeedStatus } from '../../src/core/feed-poller.ts';
import { startFeedServer } from '../feed-server.ts';
import { waitUntil } from '../wait-until.ts';
import { ARRIVALS_URL, createTestDeployment, PLAN_REQUEST } from './test-deployment.ts';

function serveFeed(writeResponse: (response: ServerResponse) => void) {
  return startFeedServer((_request, response) => writeResponse(response));
}

const { startReplica } = await createTestDeployment();
const server = await startReplica({
  GTFS_RT_TRIP_UPDATES_URL: await serveFeed((response) => response.flushHeaders()),
  GTFS_RT_VEHICLE_POSITIONS_URL: await serveFeed((response) => response.writeHead(500).end()),
  GTFS_RT_ALERTS_URL: await serveFeed((response) => response.end('<html>Maintenance</html>')),
  GBFS_URL: await serveFeed((response) => response.end(Buffer.alloc(33 * 1024 ** 2))),
});

async function waitForFeedError(feedName: string) {
  async function getFeedError() {
    const feeds: FeedStatus[] = (await server.inject('/health')).json().feeds;
    return feeds.find(({ name }) => name === feedName)?.error;
  }
  await waitUntil(async () => (await getFeedError()) !== null);
  return String(await getFeedError());
}

test('/health names a feed that returns 500', async () => {
  assert.equal(await waitForFeedError('vehicle-positions'), 'HTTP status 500');
});

test('/health names a feed whose body is not GTFS-Realtime', async () => {
  assert.match(await waitForFeedError('alerts'), /GTFS-Realtime/);
});

test('/health names a feed with an oversized body', async () => {
  assert.match(await waitForFeedError('gbfs'), /exceeds 33554432 bytes/);
});

test('arrivals come from the schedule while every feed fails', async () => {
  const { arrivals } = (await server.inject(ARRIVALS_URL)).json();

  assert.partialDeepStrictEqual(arrivals, [{ tripId: 'T', realtime: false }]);
});

test('plans come from the schedule while every feed fails', async () => {
  const { itineraries } = (await server.inject().post('/plan').body(PLAN_REQUEST)).json();

  assert.partialDeepStrictEqual(itineraries, [{ legs: [{ tripId: 'T', realtime: false }] }]);
});

test('/health names a feed that times out', async () => {
  assert.match(await waitForFeedError('trip-updates'), /^timeout after/);
});

test('GTFS_RT_HEADER is sent to the three realtime feeds and not to GBFS', async () => {
  const keysByPath = new Map<unknown, unknown>();
  const url = await startFeedServer((request, response) => {
    keysByPath.set(request.url, request.headers['x-api-key']);
    response.end();
  });

  await startReplica({
    GTFS_RT_HEADER: 'x-api-key: key',
    GTFS_RT_TRIP_UPDATES_URL: `${url}/updates`,
    GTFS_RT_VEHICLE_POSITIONS_URL: `${url}/vehicles`,
    GTFS_RT_ALERTS_URL: `${url}/alerts`,
    GBFS_URL: `${url}/gbfs`,
  });
  await waitUntil(() => keysByPath.size === 4);

  assert.deepEqual(Object.fromEntries(keysByPath), {
    '/updates': 'key',
    '/vehicles': 'key',
    '/alerts': 'key',
    '/gbfs': undefined,
  });
});
