import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseWeeklyIntervals } from './weekly-intervals.ts';

/** Returns the intervals of `hours` in hours since Monday 00:00. */
function parseHourRanges(hours: string) {
  return parseWeeklyIntervals(hours)?.map(
    ({ startMinute, endMinute }) => `${startMinute / 60}-${endMinute / 60}`,
  );
}

test('a day with two time ranges gives two intervals', () => {
  assert.deepEqual(parseHourRanges('Tu 08:00-13:00,16:30-21:00'), ['32-37', '40.5-45']);
});

test('hours past midnight are one interval', () => {
  assert.deepEqual(parseHourRanges('Mo 20:00-02:00'), ['20-26']);
});

test('Sunday night continues on Monday morning', () => {
  assert.deepEqual(parseHourRanges('Su 20:00-02:00'), ['0-2', '164-168']);
});

test('24/7 covers the week', () => {
  assert.deepEqual(parseHourRanges('24/7'), ['0-168']);
});

test('blank hours are unknown', () => {
  assert.equal(parseWeeklyIntervals(''), null);
});

test('hours that are only a comment are unknown', () => {
  assert.equal(parseWeeklyIntervals('"on appointment"'), null);
});

test('a closed date in the week of the build does not close that weekday permanently', (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: new Date('2026-12-22T12:00:00Z') });

  assert.deepEqual(parseHourRanges('Fr 09:00-17:00; Dec 25 off'), ['105-113']);
});

for (const hours of [
  'Su 09:00-13:00; PH off',
  'Su,PH 09:00-13:00',
  'PH,Su 09:00-13:00',
  'Su 09:00-13:00, PH 10:00-12:00',
]) {
  test(`ignores the holiday rules of ${hours}`, () => {
    assert.deepEqual(parseHourRanges(hours), ['153-157']);
  });
}
