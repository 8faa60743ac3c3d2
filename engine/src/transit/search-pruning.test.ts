import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimetable } from '../../test/build-timetable.ts';
import { listJourneys } from '../../test/search-transit.ts';

const A_TO_Z = { from: 'A', to: 'Z', time: '08:00', maxRideCount: 3 };

test('feeder selection keeps a second-to-last ride that ends one footpath from the last ride', () => {
  const timetable = buildTimetable({
    X: 'A 08:00, B 08:10',
    Y: 'B 08:15, C 08:25',
    W: 'D 08:30, Z 08:40',
  });

  const journeys = listJourneys(timetable, { ...A_TO_Z, footpaths: [['C', 'D', 120]] });

  assert.deepEqual(journeys, ['A 08:00 X-1 B 08:10, B 08:15 Y-1 C 08:25, D 08:30 W-1 Z 08:40']);
});

test('reachability limits admit a transfer at exactly the earliest boarding time', () => {
  const timetable = buildTimetable({
    X: ['A 08:00, B 08:10', 'A 08:05, C 08:10'],
    Y: 'C 08:11, B 08:12, Z 08:30',
  });

  const journeys = listJourneys(timetable, { ...A_TO_Z, isRefined: true });

  assert.deepEqual(journeys, ['A 08:05 X-2 C 08:10, C 08:11 Y-1 Z 08:30']);
});

test('the feeder scope keeps a shorter journey that ends in the round before the last', () => {
  const timetable = buildTimetable({ X: 'A 08:00, B 08:10', Y: 'B 08:15, Z 08:25' });

  const journeys = listJourneys(timetable, A_TO_Z);

  assert.deepEqual(journeys, ['A 08:00 X-1 B 08:10, B 08:15 Y-1 Z 08:25']);
});

test('the bound from the last trip to a target admits that trip and the walk after it', () => {
  const timetable = buildTimetable({ X: ['A 07:00, Z 07:10', 'A 08:00, Z 08:10'] });

  const journeys = listJourneys(timetable, { ...A_TO_Z, to: { Z: 600 } });

  assert.deepEqual(journeys, ['A 08:00 X-2 Z 08:10']);
});
