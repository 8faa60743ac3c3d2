import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findNextOccurrence, isAlertActive, isAlertActiveBetween } from './alert-period.ts';

const formatInstant = (clockTime: string) => `2026-03-04T${clockTime}:00Z`;
const parseTime = (clockTime: string) => new Date(formatInstant(clockTime));
const createPeriod = (start: string, end: string) => ({
  start: formatInstant(start),
  end: formatInstant(end),
});

const MORNING_ALERT = { ...createPeriod('09:00', '11:00'), activePeriods: [] };
const TWO_PERIOD_ALERT = {
  ...createPeriod('00:00', '18:00'),
  activePeriods: [createPeriod('17:00', '19:00'), createPeriod('09:00', '11:00')],
};

test('an alert is active at its start', () => {
  assert.equal(isAlertActive(MORNING_ALERT, parseTime('09:00')), true);
});

test('an alert is not active at its end', () => {
  assert.equal(isAlertActive(MORNING_ALERT, parseTime('11:00')), false);
});

test('an alert with no end stays active', () => {
  assert.equal(isAlertActive({ ...MORNING_ALERT, end: null }, new Date('2040-01-01')), true);
});

test('a recurring alert is not active between its periods', () => {
  assert.equal(isAlertActive(TWO_PERIOD_ALERT, parseTime('12:00')), false);
});

test('findNextOccurrence returns the earliest occurrence of unsorted periods', () => {
  assert.deepEqual(
    findNextOccurrence(TWO_PERIOD_ALERT, parseTime('08:00'))?.start,
    parseTime('09:00'),
  );
});

test("the alert's end shortens its last period", () => {
  assert.deepEqual(
    findNextOccurrence(TWO_PERIOD_ALERT, parseTime('12:00'))?.end,
    parseTime('18:00'),
  );
});

test('isAlertActiveBetween returns true for an alert that starts inside the range', () => {
  assert.equal(isAlertActiveBetween(MORNING_ALERT, parseTime('08:50'), parseTime('09:10')), true);
});
