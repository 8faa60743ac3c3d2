import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importTestFeed } from '../../../server/test/gtfs-files.ts';
import { getExpiryWarning, getTimetableWarning } from './timetable-expiry.ts';

for (const [name, localTime, expectedWarning] of [
  ['gives no warning 15 days before the end', '2026-06-15T23:59', null],
  ['warns 14 days before the end', '2026-06-16T00:00', 'the timetable expires on 2026-06-30'],
  [
    "counts the last day in the city's time zone",
    '2026-06-30T23:59',
    'the timetable expires on 2026-06-30',
  ],
  ['reports an expired timetable', '2026-07-01T00:00', 'the timetable expired on 2026-06-30'],
] as const) {
  test(name, () => {
    assert.equal(
      getExpiryWarning('2026-06-30', 'America/Lima', new Date(`${localTime}-05:00`)),
      expectedWarning,
    );
  });
}

test('reports a timetable that has not started', async () => {
  const warning = getTimetableWarning(await importTestFeed(), new Date('2025-12-01T12:00:00Z'));

  assert.equal(warning, 'the timetable has no trip in the next 7 days');
});
