import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toInstant } from '../../test/build-disruption.ts';
import { TEST_TARIFF } from '../../test/plan-test-trip.ts';
import { applyBusFare, calculateFare } from './fare.ts';

function calculateBusFare(...boardingTimes) {
  const legs = boardingTimes.map((time) => ({ mode: 'bus', start: toInstant(time) }));
  return calculateFare(legs, TEST_TARIFF);
}

test('calculateFare charges one fare for a transfer inside the transfer window', () => {
  assert.equal(calculateBusFare('08:00', '09:00'), 2.2);
});

test('calculateFare charges two fares for a transfer after the transfer window', () => {
  assert.equal(calculateBusFare('08:00', '09:01'), 4.4);
});

test('calculateFare charges a second fare for a transfer beyond freeTransferCount', () => {
  assert.equal(calculateBusFare('08:00', '08:10', '08:20'), 4.4);
});

test('calculateFare starts a new transfer window at the second paid boarding', () => {
  assert.equal(calculateBusFare('08:00', '09:10', '10:00'), 4.4);
});

test('calculateFare sums a bike fare and a bus fare without a floating-point error', () => {
  const legs = ['bike', 'bus'].map((mode) => ({ mode, start: toInstant('08:00') }));

  assert.equal(calculateFare(legs, TEST_TARIFF), 3.3);
});

test('calculateFare charges nothing for a leg on which the rider stays on board', () => {
  const legs = [
    { mode: 'bus', start: toInstant('08:00') },
    { mode: 'bus', start: toInstant('09:30'), staysOnBoard: true },
  ];

  assert.equal(calculateFare(legs, TEST_TARIFF), 2.2);
});

function calculateLineFare(...lineIds) {
  const legs = lineIds.map((lineId) => ({ mode: 'bus', start: toInstant('08:00'), lineId }));
  return calculateFare(legs, {
    ...TEST_TARIFF,
    fares: [...TEST_TARIFF.fares, { id: 'express', name: 'Express', amount: 5, validity: '' }],
    fareRules: { ...TEST_TARIFF.fareRules, lineFareIds: { E1: 'express', E2: 'express' } },
  });
}

test("calculateFare adds a line's own fare to the bus fare", () => {
  assert.equal(calculateLineFare('120', 'E1'), 7.2);
});

test('calculateFare allows a free transfer between two lines of one fare', () => {
  assert.equal(calculateLineFare('E1', 'E2'), 5);
});

const STUDENT_TARIFF = {
  ...TEST_TARIFF,
  fares: [...TEST_TARIFF.fares, { id: 'student', name: 'Student', amount: 0.5, validity: '' }],
};
const BUS_LEGS = [{ mode: 'bus', start: toInstant('08:00') }];

test("applyBusFare prices a bus ride at the rider's fare", () => {
  assert.equal(calculateFare(BUS_LEGS, applyBusFare(STUDENT_TARIFF, 'student')), 0.5);
});

test('applyBusFare keeps the bus fare for an unknown busFareId', () => {
  assert.equal(calculateFare(BUS_LEGS, applyBusFare(STUDENT_TARIFF, 'withdrawn')), 2.2);
});
