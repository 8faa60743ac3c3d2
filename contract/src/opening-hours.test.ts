import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getComingWeek,
  getLocalMinute,
  getOpeningStatus,
  type WeeklyInterval,
} from './opening-hours.ts';

const [MONDAY, FRIDAY, SUNDAY] = [0, 4, 6];

function createInterval(dayIndex: number, startHour: number, endHour: number) {
  return {
    startMinute: (dayIndex * 24 + startHour) * 60,
    endMinute: (dayIndex * 24 + endHour) * 60,
  };
}

function getStatusAt(intervals: WeeklyInterval[], instant: string) {
  return getOpeningStatus({ weeklyIntervals: intervals }, new Date(instant), 'America/Chicago');
}

test('getOpeningStatus returns open at the first second of an interval', () => {
  const status = getStatusAt([createInterval(MONDAY, 9, 20)], '2026-01-05T09:00:00-06:00');

  assert.deepEqual(status, { isOpen: true, nextChange: new Date('2026-01-05T20:00:00-06:00') });
});

test('getOpeningStatus returns closed at the end of an interval, until the next week', () => {
  const status = getStatusAt([createInterval(MONDAY, 9, 20)], '2026-01-05T20:00:30-06:00');

  assert.deepEqual(status, { isOpen: false, nextChange: new Date('2026-01-12T09:00:00-06:00') });
});

test('getOpeningStatus returns open after midnight for an overnight interval', () => {
  const status = getStatusAt([createInterval(FRIDAY, 20, 26)], '2026-01-10T00:01:00-06:00');

  assert.deepEqual(status, { isOpen: true, nextChange: new Date('2026-01-10T02:00:00-06:00') });
});

test('getOpeningStatus joins the intervals of Sunday night and Monday morning', () => {
  const intervals = [createInterval(MONDAY, 0, 2), createInterval(SUNDAY, 20, 24)];

  const status = getStatusAt(intervals, '2026-01-11T23:30:00-06:00');

  assert.deepEqual(status, { isOpen: true, nextChange: new Date('2026-01-12T02:00:00-06:00') });
});

test('nextChange keeps its wall-clock time after daylight saving starts', () => {
  const { nextChange } = getStatusAt([createInterval(MONDAY, 9, 20)], '2026-03-07T12:00:00-06:00');

  assert.deepEqual(nextChange, new Date('2026-03-09T09:00:00-05:00'));
});

test('nextChange keeps its wall-clock time after daylight saving ends', () => {
  const { nextChange } = getStatusAt([createInterval(MONDAY, 9, 20)], '2026-10-31T12:00:00-05:00');

  assert.deepEqual(nextChange, new Date('2026-11-02T09:00:00-06:00'));
});

test('nextChange is never for an interval that covers the whole week', () => {
  const status = getStatusAt([createInterval(MONDAY, 0, 168)], '2026-01-11T23:59:00-06:00');

  assert.deepEqual(status, { isOpen: true, nextChange: 'never' });
});

test('nextChange is never for an empty list of intervals', () => {
  assert.deepEqual(getStatusAt([], '2026-01-05T09:00:00Z'), { isOpen: false, nextChange: 'never' });
});

const HOLIDAY_SCHEDULE = {
  weeklyIntervals: [createInterval(MONDAY, 9, 20), createInterval(FRIDAY, 9, 20)],
  exceptions: [{ dates: ['2026-01-19'], intervals: [] }],
  lastKnownDate: '2026-01-31',
};

test('a holiday is closed until the next usual opening', () => {
  const status = getOpeningStatus(HOLIDAY_SCHEDULE, new Date('2026-01-19T12:00Z'), 'UTC');

  assert.deepEqual(status, { isOpen: false, nextChange: new Date('2026-01-23T09:00Z') });
});

test('nextChange skips a holiday', () => {
  const { nextChange } = getOpeningStatus(HOLIDAY_SCHEDULE, new Date('2026-01-17T12:00Z'), 'UTC');

  assert.deepEqual(nextChange, new Date('2026-01-23T09:00Z'));
});

test('nextChange is unknown if it is after lastKnownDate', () => {
  const status = getOpeningStatus(HOLIDAY_SCHEDULE, new Date('2026-01-31T12:00Z'), 'UTC');

  assert.deepEqual(status, { isOpen: false, nextChange: 'unknown' });
});

test('the status is unknown after lastKnownDate', () => {
  assert.equal(getOpeningStatus(HOLIDAY_SCHEDULE, new Date('2026-02-02T12:00Z'), 'UTC'), null);
});

test("getComingWeek on a Saturday has the next Monday's holiday", () => {
  const week = getComingWeek(
    HOLIDAY_SCHEDULE,
    getLocalMinute(new Date('2026-01-17T12:00Z'), 'UTC'),
  );

  assert.deepEqual(week, { intervals: [createInterval(FRIDAY, 9, 20)], isUnusual: true });
});
