import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  formatGtfsTime,
  formatRunId,
  parseGtfsDate,
  parseGtfsTime,
  parseRunId,
} from './gtfs-values.ts';

const SEEDED = { seed: 1, numRuns: 500 };
const gtfsTime = fc.nat(100 * 3600 - 1);

test('parseGtfsTime inverts formatGtfsTime, with or without the leading zero', async () => {
  await fc.assert(
    fc.property(gtfsTime, (seconds) => {
      assert.equal(parseGtfsTime(formatGtfsTime(seconds)), seconds);
      assert.equal(parseGtfsTime(formatGtfsTime(seconds).replace(/^0/, '')), seconds);
    }),
    SEEDED,
  );
});

test('parseGtfsTime rejects text that is not a time', () => {
  const texts = ['', '8.30', '08:60:00', '08:00:60', '-1:00:00', '8:5:00', '8:00 PM', '100:00:00'];
  assert.deepEqual(
    texts.filter((text) => parseGtfsTime(text) !== undefined),
    [],
  );
});

test('parseGtfsDate accepts exactly the dates that exist', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 1970, max: 2100 }),
      fc.nat(13),
      fc.nat(32),
      (year, month, day) => {
        const date = new Date(Date.UTC(year, month - 1, day));
        const expectedDayNumber =
          date.getUTCMonth() === month - 1 ? date.getTime() / 86_400_000 : undefined;
        assert.equal(parseGtfsDate(String(year * 10_000 + month * 100 + day)), expectedDayNumber);
      },
    ),
    SEEDED,
  );
});

test('parseRunId inverts formatRunId', async () => {
  await fc.assert(
    fc.property(fc.string({ minLength: 1 }), gtfsTime, (tripId, seconds) => {
      assert.deepEqual(parseRunId(formatRunId(tripId, seconds)), {
        tripId,
        startTime: formatGtfsTime(seconds),
      });
    }),
    SEEDED,
  );
});
