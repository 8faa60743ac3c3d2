import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startFeedServer } from '../../../test/feed-server.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { startFeedPoller } from '../../core/feed-poller.ts';
import { type BikeFeed, startBikeFeed } from './bike-feed.ts';
import { createGbfsLoader } from './gbfs-client.ts';
import { registerBikeRoutes } from './routes.ts';

const REPORTED_AT = '2025-03-01T12:00:00.000Z';
const BIKE_PATH = {
  id: '1',
  name: 'Greenway',
  kind: 'protected',
  isOneWay: false,
  geometry: [
    [0, 0],
    [0, 1],
  ],
};
const DATA_BY_PATH = {
  '/': { feeds: ['station_information', 'station_status'].map((name) => ({ name, url: name })) },
  '/station_information': { stations: [{ station_id: '1', name: 'Plaza', lat: 10, lon: 20 }] },
  '/station_status': {
    stations: [
      {
        station_id: '1',
        num_vehicles_available: 5,
        num_docks_available: 7,
        last_reported: REPORTED_AT,
      },
    ],
  },
};

function startGbfsServer(isFailing: () => boolean) {
  return startFeedServer((request, response) => {
    response.writeHead(isFailing() ? 500 : 200);
    response.end(JSON.stringify({ ttl: 0, data: DATA_BY_PATH[request.url] }));
  });
}

async function createServer(bikeFeed?: BikeFeed) {
  after(() => bikeFeed?.stop());
  const server = await createTestHttpServer({ logLevel: 'silent' });
  registerBikeRoutes(server, { bikePaths: [BIKE_PATH], bikeFeed });
  return server;
}

test('GET /bikes/stations waits for the first poll', async () => {
  const url = await startGbfsServer(() => false);
  const server = await createServer(startBikeFeed(url, { countryCode: 'US' }));

  const { stations } = (await server.inject('/bikes/stations')).json();

  assert.partialDeepStrictEqual(stations, [{ name: 'Plaza', bikes: 5, docks: 7 }]);
});

test('GET /bikes/stations keeps the last counts and updatedAt when the feed fails', async () => {
  let isFailing = false;
  const load = createGbfsLoader({
    discoveryUrl: await startGbfsServer(() => isFailing),
    language: 'en',
  });
  const bikeFeed = startFeedPoller({ name: 'gbfs', intervalMs: 10, load });
  const server = await createServer(bikeFeed);
  await bikeFeed.firstPoll;

  isFailing = true;
  await waitUntil(() => bikeFeed.getStatus().error !== null);

  const { stations } = (await server.inject('/bikes/stations')).json();
  assert.partialDeepStrictEqual(stations, [{ bikes: 5, updatedAt: REPORTED_AT }]);
});

test('GET /bikes/stations is 503 until a poll has succeeded', async () => {
  const url = await startGbfsServer(() => true);
  const server = await createServer(startBikeFeed(url, { countryCode: 'US' }));

  assert.equal((await server.inject('/bikes/stations')).statusCode, 503);
});

test('GET /bikes/stations is empty in a city with no GBFS feed', async () => {
  const server = await createServer();

  assert.deepEqual((await server.inject('/bikes/stations')).json(), { stations: [] });
});

test('GET /bikes/paths lists the paths in a city with no GBFS feed', async () => {
  const server = await createServer();

  assert.deepEqual((await server.inject('/bikes/paths')).json(), { paths: [BIKE_PATH] });
});
