import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFeed,
  createFile,
  EXPECTED_STATION,
  FEEDS,
  INFORMATION,
  PUBLISHED_AT,
  STATUS,
} from '../../../test/gbfs-feed.ts';

test("reads GBFS 3.0, with the name in the city's language", async () => {
  const name = [
    { language: 'en', text: 'Square' },
    { language: 'es-AR', text: 'Plaza' },
  ];
  const feed = createFeed(
    [{ ...INFORMATION, name }],
    [
      {
        ...STATUS,
        num_bikes_available: undefined,
        num_vehicles_available: 5,
        last_reported: '2025-03-01T09:00:00-03:00',
      },
    ],
  );
  feed.files.gbfs = { last_updated: PUBLISHED_AT, ttl: 0, data: { feeds: FEEDS } };

  assert.deepEqual((await feed.pollFeed()).stations, [EXPECTED_STATION]);
});

test('reads the sign-up links from system_information', async () => {
  const feed = createFeed();
  const systemFeed = { name: 'system_information', url: 'http://localhost/system_information' };
  feed.files.gbfs = createFile({ en: { feeds: [...FEEDS, systemFeed] } });
  feed.files.system_information = createFile({
    purchase_url: 'https://example.com/join',
    rental_apps: { android: { store_uri: 'https://example.com/app' } },
  });

  assert.partialDeepStrictEqual((await feed.pollFeed()).stations[0].signUpUrls, {
    android: 'https://example.com/app',
    web: 'https://example.com/join',
  });
});

test('reads a file that starts with a byte order mark', async () => {
  const feed = createFeed();
  feed.files.station_status = `\uFEFF${JSON.stringify(feed.files.station_status)}`;

  assert.deepEqual((await feed.pollFeed()).stations, [EXPECTED_STATION]);
});

test('downloads only station_status while the other files are within their ttl', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse(PUBLISHED_AT) });
  const feed = createFeed();
  await feed.pollFeed();

  context.mock.timers.tick(59_000);
  await feed.pollFeed();

  assert.deepEqual(feed.downloadedNames.slice(4), ['station_status']);
});

test('reads station_information again after its ttl', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse(PUBLISHED_AT) });
  const feed = createFeed();
  await feed.pollFeed();

  feed.files.station_information = createFile({ stations: [{ ...INFORMATION, name: 'Renamed' }] });
  context.mock.timers.tick(60_000);

  assert.equal((await feed.pollFeed()).stations[0].name, 'Renamed');
});

test('updates the counts while station_information fails', async () => {
  const feed = createFeed();
  feed.files.station_information = { ttl: 0, data: { stations: [INFORMATION] } };
  await feed.pollFeed();

  feed.files.station_information = undefined;
  feed.files.station_status = createFile({ stations: [{ ...STATUS, num_bikes_available: 4 }] });

  assert.equal((await feed.pollFeed()).stations[0].bikes, 4);
});

test('reports the ttl of station_status', async () => {
  assert.equal((await createFeed().pollFeed()).ttlMs, 60_000);
});

test('fails on an empty station_status instead of closing every station', async () => {
  await assert.rejects(createFeed([INFORMATION], []).pollFeed(), /no valid station/);
});

test('names the file that is not JSON', async () => {
  const feed = createFeed();
  feed.files.station_status = '<html>Bad gateway</html>';

  await assert.rejects(feed.pollFeed(), /station_status\.json: /);
});

test('names the feed that the discovery file lacks', async () => {
  const feed = createFeed();
  feed.files.gbfs = createFile({ en: { feeds: FEEDS.slice(0, 1) } });

  await assert.rejects(feed.pollFeed(), /gbfs\.json lists no station_status feed/);
});
