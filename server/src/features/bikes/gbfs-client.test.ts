import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bikeStationSchema } from '@ochava/contract';
import * as fc from 'fast-check';

import { createGbfsLoader } from './gbfs-client.ts';

const PUBLISHED_AT = '2025-03-01T12:00:00.000Z';
const PUBLISHED_AT_S = Date.parse(PUBLISHED_AT) / 1000;
const FEEDS = ['station_information', 'station_status', 'vehicle_types'].map((name) => ({
  name,
  url: `http://localhost/${name}`,
}));
const INFORMATION = { station_id: '1', name: 'Plaza', lat: 10, lon: 20, capacity: 12 };
const STATUS = {
  station_id: '1',
  num_bikes_available: 5,
  num_docks_available: 7,
  is_installed: true,
  is_renting: true,
  is_returning: true,
  last_reported: PUBLISHED_AT_S,
};
const EXPECTED_STATION = {
  id: '1',
  name: 'Plaza',
  lat: 10,
  lon: 20,
  bikes: 5,
  docks: 7,
  capacity: 12,
  isRenting: true,
  isReturning: true,
  updatedAt: PUBLISHED_AT,
};
const THREE_BIKES_TWO_SCOOTERS = [
  { vehicle_type_id: 'b', count: 3 },
  { vehicle_type_id: 's', count: 2 },
];
const CLOSED = { bikes: 0, docks: 0, isRenting: false, isReturning: false };

function createFile(data: unknown) {
  return { last_updated: PUBLISHED_AT_S, ttl: 60, data };
}

/** An in-memory GBFS 2.3 feed whose `files` a test may replace. */
function createFeed(stationInformation: unknown[] = [INFORMATION], statuses: unknown[] = [STATUS]) {
  const files: Record<string, unknown> = {
    gbfs: createFile({ en: { feeds: FEEDS } }),
    station_information: createFile({ stations: stationInformation }),
    station_status: createFile({ stations: statuses }),
    vehicle_types: createFile({
      vehicle_types: [{ vehicle_type_id: 's', form_factor: 'scooter' }],
    }),
  };
  const downloadedNames: string[] = [];
  const loadSnapshot = createGbfsLoader({ discoveryUrl: 'http://localhost/gbfs', language: 'es' });
  const pollFeed = () =>
    loadSnapshot(async (url) => {
      const name = new URL(url).pathname.slice(1);
      downloadedNames.push(name);
      if (!files[name]) throw new Error('HTTP status 404');
      return Buffer.from(
        typeof files[name] === 'string' ? files[name] : JSON.stringify(files[name]),
      );
    });
  return { files, downloadedNames, pollFeed };
}

for (const [title, informationChange, statusChange, expectedChange] of [
  ['reads GBFS 2.x', {}, {}, {}],
  [
    'counts no scooter-only dock',
    {},
    { num_docks_available: 4, vehicle_docks_available: [{ vehicle_type_ids: ['s'], count: 4 }] },
    { docks: 0 },
  ],
  [
    'counts a dock that accepts both a scooter and a bike',
    {},
    {
      vehicle_docks_available: [
        { vehicle_type_ids: ['s'], count: 4 },
        { vehicle_type_ids: ['s', 'b'], count: 3 },
      ],
    },
    { docks: 3 },
  ],
  [
    'counts no more docks than accept a bike',
    { vehicle_docks_capacity: [{ vehicle_type_ids: ['s'], count: 12 }] },
    {},
    { docks: 0 },
  ],
  [
    'a full valet station accepts bikes',
    { is_valet_station: true },
    { num_docks_available: 0 },
    { docks: 99 },
  ],
  ['reads num_ebikes_available', {}, { num_ebikes_available: 2 }, { electricBikes: 2 }],
  [
    'reads the unlock links',
    { rental_uris: { ios: 'bikes://1', web: 'https://example.com/1' } },
    {},
    { unlockUrls: { ios: 'bikes://1', web: 'https://example.com/1' } },
  ],
  [
    'drops an unlock link that is a script',
    { rental_uris: { ios: 'JavaScript:alert(1)', web: 'javascript:alert(1)' } },
    {},
    {},
  ],
  [
    'reads the numeric flags and ids of GBFS 1.x',
    { station_id: 1 },
    { is_installed: 1, is_renting: 0 },
    { isRenting: false },
  ],
  [
    'reads numbers and flags given as text',
    { lat: '10' },
    { num_bikes_available: '5', is_renting: 'true' },
    {},
  ],
  [
    'keeps the bike count of a station with is_renting false',
    {},
    { is_renting: false },
    { isRenting: false },
  ],
  [
    'keeps the dock count of a station with is_returning false',
    {},
    { is_returning: false },
    { isReturning: false },
  ],
  ['closes a station that is not installed', {}, { is_installed: false }, CLOSED],
  [
    'counts disabled bikes and docks only in the capacity',
    { capacity: undefined },
    { num_bikes_disabled: 2, num_docks_disabled: 1 },
    { capacity: 15 },
  ],
  [
    'removes scooters from a total that includes them',
    {},
    { vehicle_types_available: THREE_BIKES_TWO_SCOOTERS },
    { bikes: 3 },
  ],
  [
    'keeps a total that already excludes scooters',
    {},
    { num_bikes_available: 3, vehicle_types_available: THREE_BIKES_TWO_SCOOTERS },
    { bikes: 3 },
  ],
  ['reads a negative count as 0', {}, { num_docks_available: -1 }, { docks: 0 }],
  [
    'derives the free docks of a virtual station from its capacity',
    { capacity: 20 },
    { num_docks_available: undefined },
    { docks: 15, capacity: 20 },
  ],
  [
    'sets updatedAt from last_reported',
    {},
    { last_reported: PUBLISHED_AT_S - 3600 },
    { updatedAt: '2025-03-01T11:00:00.000Z' },
  ],
  [
    'reads a time with a space and no colon in its offset',
    {},
    { last_reported: '2025-03-01 08:00:00-0300' },
    { updatedAt: '2025-03-01T11:00:00.000Z' },
  ],
  [
    "sets updatedAt from the file's last_updated if the station never reported",
    {},
    { last_reported: 86400 },
    {},
  ],
  [
    "sets updatedAt from the file's last_updated if last_reported is later",
    {},
    { last_reported: PUBLISHED_AT_S + 3600 },
    {},
  ],
] as const) {
  test(title, async () => {
    const feed = createFeed(
      [{ ...INFORMATION, ...informationChange }],
      [{ ...STATUS, ...statusChange }],
    );

    assert.deepEqual((await feed.pollFeed()).stations, [
      { ...EXPECTED_STATION, ...expectedChange },
    ]);
  });
}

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

test('counts electric bikes by propulsion_type, without scooters', async () => {
  const feed = createFeed(
    [INFORMATION],
    [{ ...STATUS, vehicle_types_available: THREE_BIKES_TWO_SCOOTERS }],
  );
  feed.files.vehicle_types = createFile({
    vehicle_types: [
      { vehicle_type_id: 'b', form_factor: 'bicycle', propulsion_type: 'electric_assist' },
      { vehicle_type_id: 's', form_factor: 'scooter', propulsion_type: 'electric' },
    ],
  });

  assert.equal((await feed.pollFeed()).stations[0].electricBikes, 3);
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

test('closes a station that is missing from station_status', async () => {
  const feed = createFeed([INFORMATION, { ...INFORMATION, station_id: '2' }]);

  assert.deepEqual((await feed.pollFeed()).stations[1], {
    ...EXPECTED_STATION,
    ...CLOSED,
    id: '2',
  });
});

test('drops a station that is missing from station_information', async () => {
  const feed = createFeed([INFORMATION], [STATUS, { ...STATUS, station_id: '2' }]);

  assert.deepEqual((await feed.pollFeed()).stations, [EXPECTED_STATION]);
});

test('a station with any value in any field leaves the other stations intact', async () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys({ ...INFORMATION, ...STATUS }).slice(1));
  const property = fc.asyncProperty(fieldArbitrary, fc.jsonValue(), async (field, value) => {
    const change = { station_id: '2', [field]: value };
    const feed = createFeed(
      [INFORMATION, { ...INFORMATION, ...change }, value],
      [STATUS, { ...STATUS, ...change }, value],
    );
    const stations = bikeStationSchema.array().parse((await feed.pollFeed()).stations);
    assert.deepEqual(stations[0], EXPECTED_STATION);
  });
  await fc.assert(property, { seed: 3, numRuns: 500 });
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
