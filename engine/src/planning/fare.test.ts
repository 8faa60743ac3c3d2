import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toInstant } from '../../test/build-disruption.ts';
import { TEST_TARIFF } from '../../test/plan-test-trip.ts';
import { calculateFare } from './fare.ts';

function calculateBusFare(...boardingTimes) {
  const legs = boardingTimes.map((time) => ({ mode: 'bus', start: toInstant(time) }));
  return calculateFare(legs, TEST_TARIFF);
}

test('a transfer inside the window is free', () => {
  assert.equal(calculateBusFare('08:00', '09:00'), 2.2);
});

test('a transfer after the window is paid', () => {
  assert.equal(calculateBusFare('08:00', '09:01'), 4.4);
});

test('a transfer beyond freeTransferCount is paid', () => {
  assert.equal(calculateBusFare('08:00', '08:10', '08:20'), 4.4);
});

test('a second paid boarding opens a new window', () => {
  assert.equal(calculateBusFare('08:00', '09:10', '10:00'), 4.4);
});

test('a bike and a bus add up without a floating-point error', () => {
  const legs = ['bike', 'bus'].map((mode) => ({ mode, start: toInstant('08:00') }));

  assert.equal(calculateFare(legs, TEST_TARIFF), 3.3);
});
