import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromWallClock, toWallClock } from './wall-clock.ts';

test('toWallClock advances one hour at the start of daylight saving time', () => {
  const hours = ['2026-03-08T09:59:00Z', '2026-03-08T10:00:00Z'].map((instant) =>
    toWallClock(new Date(instant), 'America/Los_Angeles').getUTCHours(),
  );

  assert.deepEqual(hours, [1, 3]);
});

test('fromWallClock applies the new offset on the day that daylight saving time starts', () => {
  const instant = fromWallClock(new Date('2026-03-08T08:00:00Z'), 'America/Los_Angeles');

  assert.equal(instant.toISOString(), '2026-03-08T15:00:00.000Z');
});
