import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimetable } from '../../test/build-timetable.ts';
import { listJourneys } from '../../test/search-transit.ts';

const A_TO_Z = { from: 'A', to: 'Z', time: '08:00', isRefined: true };

test('findRefinedJourneys selects the latest first trip that allows the same transfer', () => {
  const timetable = buildTimetable({
    X: ['A 08:00, B 08:10', 'A 08:25, B 08:35', 'A 08:30, B 08:40'],
    Y: 'B 08:40, Z 08:50',
  });

  assert.deepEqual(listJourneys(timetable, A_TO_Z), ['A 08:25 X-2 B 08:35, B 08:40 Y-1 Z 08:50']);
});

test('findRefinedJourneys selects the earliest connecting trip for an arrive-by query', () => {
  const timetable = buildTimetable({
    X: 'A 08:00, B 08:10',
    Y: ['B 08:15, Z 08:25', 'B 08:45, Z 08:55'],
  });

  const journeys = listJourneys(timetable, { ...A_TO_Z, time: '09:00', isArriveBy: true });

  assert.deepEqual(journeys, ['A 08:00 X-1 B 08:10, B 08:15 Y-1 Z 08:25']);
});

test('findRefinedJourneys boards at the source with the shortest walk', () => {
  const timetable = buildTimetable({ X: 'A 08:10, B 08:11, Z 08:30' });

  const journeys = listJourneys(timetable, { ...A_TO_Z, from: { A: 300, B: 60 } });

  assert.deepEqual(journeys, ['B 08:11 X-1 Z 08:30']);
});

test('findRefinedJourneys alights at the destination if a 10 min walk saves only 1 min', () => {
  const timetable = buildTimetable({ X: 'A 08:00, B 08:20, Z 08:31' });

  const journeys = listJourneys(timetable, { ...A_TO_Z, to: { B: 600, Z: 0 } });

  assert.deepEqual(journeys, ['A 08:00 X-1 Z 08:31']);
});

test('findRefinedJourneys prefers a transfer at a shared stop to an earlier footpath', () => {
  const timetable = buildTimetable({
    X: 'A 08:00, B 08:10, C 08:15',
    Y: 'D 08:16, C 08:20, Z 08:30',
  });

  const journeys = listJourneys(timetable, { ...A_TO_Z, footpaths: [['B', 'D', 240]] });

  assert.deepEqual(journeys, ['A 08:00 X-1 C 08:15, C 08:20 Y-1 Z 08:30']);
});

test('findRefinedJourneys transfers at the first shared stop when the second trip runs in reverse', () => {
  const timetable = buildTimetable({
    X: 'A 08:00, B 08:10, C 08:13',
    Y: 'C 08:17, B 08:20, Z 08:30',
  });

  assert.deepEqual(listJourneys(timetable, A_TO_Z), ['A 08:00 X-1 B 08:10, B 08:20 Y-1 Z 08:30']);
});
