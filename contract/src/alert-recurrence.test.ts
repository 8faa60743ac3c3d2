import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findNextOccurrence, isAlertActive } from './alert-period.ts';

function createSchedule(recurrence, fields = {}) {
  return {
    start: '2026-01-01T00:00:00Z',
    end: null,
    activePeriods: [],
    recurrence: {
      weekdays: ['sunday'],
      startTime: '09:00',
      endTime: '11:00',
      timeZone: 'UTC',
      ...recurrence,
    },
    ...fields,
  };
}

function findNextStart(schedule, time) {
  return findNextOccurrence(schedule, new Date(time))?.start.toISOString();
}

test('a recurrence keeps the local time across a UTC offset change', () => {
  const schedule = createSchedule({ timeZone: 'America/Los_Angeles' });

  assert.deepEqual(
    ['2026-02-27', '2026-03-02'].map((date) => findNextStart(schedule, date)),
    ['2026-03-01T17:00:00.000Z', '2026-03-08T16:00:00.000Z'],
  );
});

test('a recurrence that ends after midnight applies on the next day', () => {
  const schedule = createSchedule({ weekdays: ['friday'], startTime: '22:00', endTime: '5:00' });

  assert.ok(isAlertActive(schedule, new Date('2026-03-07T01:00:00Z')));
});

test('a recurrence applies years after its listed periods', () => {
  const activePeriods = [{ start: '2026-01-04T09:00:00Z', end: '2026-01-04T11:00:00Z' }];

  assert.equal(
    findNextStart(createSchedule({}, { activePeriods }), '2030-06-02T11:00:00Z'),
    '2030-06-09T09:00:00.000Z',
  );
});

test('a recurrence precedes a later listed period', () => {
  const activePeriods = [{ start: '2027-01-01T00:00:00Z', end: null }];

  assert.equal(
    findNextStart(createSchedule({}, { activePeriods }), '2026-06-01'),
    '2026-06-07T09:00:00.000Z',
  );
});

test("a recurrence starts after the alert's start", () => {
  assert.equal(findNextStart(createSchedule({}), '2025-01-01'), '2026-01-04T09:00:00.000Z');
});

test("a recurrence ends with the alert's end", () => {
  const schedule = createSchedule({}, { end: '2026-01-10T00:00:00Z' });

  assert.equal(findNextStart(schedule, '2026-01-05'), undefined);
});
