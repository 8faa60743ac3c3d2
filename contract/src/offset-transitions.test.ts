import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  fromWallClock,
  listOffsetTransitions,
  registerTimeZone,
  toWallClock,
} from './wall-clock.ts';

for (const timeZone of [
  'America/Argentina/Cordoba',
  'America/Chicago',
  'America/St_Johns',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
]) {
  test(`a name that Intl rejects converts like ${timeZone} once its transitions are registered`, () => {
    const unlistedTimeZone = `Unlisted/${timeZone}`;
    const offsetTransitions = listOffsetTransitions(timeZone);
    registerTimeZone({ timeZone: unlistedTimeZone, offsetTransitions });

    const timesMs = offsetTransitions.flatMap(({ startsAt }) =>
      [-1, 0, 30 * 86_400_000].map((deltaMs) => Date.parse(startsAt) + deltaMs),
    );
    for (const date of timesMs.map((timeMs) => new Date(timeMs))) {
      assert.deepEqual(toWallClock(date, unlistedTimeZone), toWallClock(date, timeZone));
      assert.deepEqual(fromWallClock(date, unlistedTimeZone), fromWallClock(date, timeZone));
    }
  });
}

test('listOffsetTransitions finds the instants of both daylight saving changes of a year', () => {
  const transitions = listOffsetTransitions('America/Chicago');

  assert.deepEqual(
    transitions.filter(({ startsAt }) => startsAt.startsWith('2026')),
    [
      { startsAt: '2026-03-08T08:00:00.000Z', offsetMin: -300 },
      { startsAt: '2026-11-01T07:00:00.000Z', offsetMin: -360 },
    ],
  );
});
