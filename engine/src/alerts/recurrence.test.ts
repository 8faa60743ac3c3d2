import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expandRecurrence } from './recurrence.ts';

test('expandRecurrence keeps the local time across a UTC offset change', () => {
  const recurrence = { weekdays: ['sunday' as const], startTime: '09:00', endTime: '11:00' };

  const [first, second] = expandRecurrence(
    recurrence,
    new Date('2026-02-27T12:00:00Z'),
    'America/Los_Angeles',
  );

  assert.deepEqual(
    [first.start, second.start],
    ['2026-03-01T17:00:00.000Z', '2026-03-08T16:00:00.000Z'],
  );
});

test('expandRecurrence includes a period that started on the previous day and ends after midnight', () => {
  const recurrence = { weekdays: ['friday' as const], startTime: '22:00', endTime: '5:00' };

  const [first] = expandRecurrence(recurrence, new Date('2026-03-07T01:00:00Z'), 'UTC');

  assert.deepEqual(first, { start: '2026-03-06T22:00:00.000Z', end: '2026-03-07T05:00:00.000Z' });
});
