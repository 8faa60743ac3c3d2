import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readStations, simulateStationStatuses } from './bike-stations.ts';

const NOW_MS = Date.parse('2026-03-07T12:00:00Z');
const stations = Array.from({ length: 40 }, (_, index) => ({ station_id: index, capacity: 20 }));
const statuses = simulateStationStatuses(stations, NOW_MS);

test('some stations are empty', () => {
  assert.equal(Math.min(...statuses.map((status) => status.num_bikes_available)), 0);
});

test('some stations are full', () => {
  assert.equal(Math.min(...statuses.map((status) => status.num_docks_available)), 0);
});

test('some stations are closed', () => {
  assert.ok(statuses.some((status) => !status.is_renting && !status.is_returning));
});

test('bike counts change within 30 s', () => {
  const laterStatuses = simulateStationStatuses(stations, NOW_MS + 30_000);

  assert.notDeepEqual(
    laterStatuses.map((status) => status.num_bikes_available),
    statuses.map((status) => status.num_bikes_available),
  );
});

test('a city without a gbfs directory has no stations', async () => {
  assert.deepEqual(await readStations(import.meta.dirname), []);
});
