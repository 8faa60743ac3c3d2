import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { parseTimestamp } from './parse-timestamp.ts';

const timeZone = 'America/Argentina/Cordoba';

for (const text of [
  '2026-01-31T18:30:00Z',
  '2026-01-31 18:30:00.000000+00',
  '2026-01-31 18:30:00 UTC',
  '2026-02-01T00:00:00+05:30',
  '2026-01-31T19:30+0100',
  '2026-01-31 15:30',
  '2026/1/31 15:30:00',
  '31/01/2026 15:30',
  '31.01.2026, 15:30:00',
  '1/31/2026 3:30 PM',
  '31/1/2026 03:30 p. m.',
]) {
  test(`reads ${text}`, () => {
    assert.deepEqual(parseTimestamp(text, { timeZone }), new Date('2026-01-31T18:30:00Z'));
  });
}

test("a date without a time is the city's midnight", () => {
  assert.deepEqual(parseTimestamp('2026-01-31', { timeZone }), new Date('2026-01-31T03:00:00Z'));
});

test('12:30 AM is half an hour after midnight', () => {
  const timestamp = parseTimestamp('1/31/2026 12:30 AM', { timeZone: 'UTC' });

  assert.deepEqual(timestamp, new Date('2026-01-31T00:30:00Z'));
});

test('refuses a date whose day and month can be swapped', () => {
  assert.throws(() => parseTimestamp('01/02/2026', { timeZone }), /the day or the month/);
});

test('a date order resolves an ambiguous date', () => {
  const timestamp = parseTimestamp('01/02/2026', { timeZone: 'UTC', dateOrder: 'day-first' });

  assert.deepEqual(timestamp, new Date('2026-02-01T00:00:00Z'));
});

test('refuses a two-digit year', () => {
  assert.throws(() => parseTimestamp('31/01/26', { timeZone }), /year needs four digits/);
});

for (const text of ['', '46053.77', '2026-02-30', '2026-01-31 25:00', 'yesterday']) {
  test(`refuses "${text}"`, () => {
    assert.throws(() => parseTimestamp(text, { timeZone }), /is not a timestamp/);
  });
}

test('reads back any ISO 8601 instant', async () => {
  const dateArbitrary = fc.date({
    min: new Date('2000'),
    max: new Date('2100'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.property(dateArbitrary, (date) => {
      assert.deepEqual(parseTimestamp(date.toISOString(), { timeZone }), date);
    }),
    { seed: 1 },
  );
});
