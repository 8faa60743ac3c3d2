import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bikeStationSchema } from '@ochava/contract';
import * as fc from 'fast-check';

import {
  CLOSED,
  createFeed,
  createFile,
  EXPECTED_STATION,
  INFORMATION,
  PUBLISHED_AT_S,
  STATUS,
} from '../../../test/gbfs-feed.ts';

const THREE_BIKES_TWO_SCOOTERS = [
  { vehicle_type_id: 'b', count: 3 },
  { vehicle_type_id: 's', count: 2 },
];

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
