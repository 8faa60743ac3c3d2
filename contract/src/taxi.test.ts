import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTaxiStatus } from './taxi.ts';

const createdAt = '2026-01-05T09:00:00Z';

test('a request is still searching just before 10 minutes', () => {
  const now = new Date('2026-01-05T09:09:59Z');

  assert.equal(getTaxiStatus({ status: 'searching', createdAt }, now), 'searching');
});

test('a request fails after 10 minutes of searching', () => {
  const now = new Date('2026-01-05T09:10:00Z');

  assert.equal(getTaxiStatus({ status: 'searching', createdAt }, now), 'failed');
});

test('the search timeout does not apply to an assigned request', () => {
  const now = new Date('2026-01-05T09:30:00Z');

  assert.equal(getTaxiStatus({ status: 'assigned', createdAt }, now), 'assigned');
});
