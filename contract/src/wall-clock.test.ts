import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromWallClock, toWallClock } from './wall-clock.ts';

test('the wall clock follows the change to daylight saving time', () => {
  const hours = ['2026-03-08T09:59:00Z', '2026-03-08T10:00:00Z'].map((instant) =>
    toWallClock(new Date(instant), 'America/Los_Angeles').getUTCHours(),
  );

  assert.deepEqual(hours, [1, 3]);
});

test('08:00 on the day of that change is 15:00Z', () => {
  const instant = fromWallClock(new Date('2026-03-08T08:00:00Z'), 'America/Los_Angeles');

  assert.equal(instant.toISOString(), '2026-03-08T15:00:00.000Z');
});
