import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeFeedMessage } from '@ochava/server/features/realtime/decode-feed-message.ts';

import { buildTimetable } from '../../engine/test/build-timetable.ts';
import { encodeAlerts, encodeTripUpdates, encodeVehiclePositions } from './realtime-feeds.ts';

const TRIP_COUNT = 400;
const CANCELED = 3;
const SATURDAY_01_30 = Date.parse('2026-03-07T01:30:00Z');
const MINUTE_MS = 60_000;

const timetable = buildTimetable(
  { N1: Array.from({ length: TRIP_COUNT }, () => 'A 25:00, B 25:20, C 26:00') },
  ['friday'],
  { stopPoints: { A: { lat: 0, lon: 0 }, B: { lat: 0, lon: 0.02 }, C: { lat: 0, lon: 0.06 } } },
);

function readTripUpdates(nowMs: number) {
  return decodeFeedMessage(encodeTripUpdates(timetable, nowMs)).entity.flatMap(
    ({ tripUpdate }) => tripUpdate ?? [],
  );
}

function readDelaysByTripId(nowMs: number) {
  return new Map(
    readTripUpdates(nowMs)
      .filter(({ trip }) => trip.scheduleRelationship !== CANCELED)
      .map(({ trip, stopTimeUpdate }) => [
        trip.tripId,
        Number(stopTimeUpdate?.[0]?.departure?.delay),
      ]),
  );
}

function readVehicles(nowMs: number) {
  return decodeFeedMessage(encodeVehiclePositions(timetable, nowMs)).entity.flatMap(
    ({ vehicle }) => vehicle ?? [],
  );
}

test('a trip after midnight has the start date of the previous service day', () => {
  assert.equal(readTripUpdates(SATURDAY_01_30)[0]?.trip.startDate, '20260306');
});

test('between 75% and 95% of the trips have a trip update', () => {
  const reportingRatio = readTripUpdates(SATURDAY_01_30).length / TRIP_COUNT;

  assert.ok(reportingRatio > 0.75 && reportingRatio < 0.95, `ratio ${reportingRatio}`);
});

test('some trips, fewer than 5%, are cancelled', () => {
  const cancellations = readTripUpdates(SATURDAY_01_30).filter(
    ({ trip }) => trip.scheduleRelationship === CANCELED,
  );

  assert.ok(cancellations.length > 0 && cancellations.length < 0.05 * TRIP_COUNT);
});

test('a delay changes by less than 10 s in a minute', () => {
  const laterDelays = readDelaysByTripId(SATURDAY_01_30 + MINUTE_MS);

  const changes = Array.from(readDelaysByTripId(SATURDAY_01_30), ([tripId, delay]) =>
    Math.abs(Number(laterDelays.get(tripId)) - delay),
  );

  assert.ok(changes.length > 0 && changes.every((change) => change < 10));
});

test('a vehicle position equals the scheduled position shifted by the delay', () => {
  const [vehicle] = readVehicles(SATURDAY_01_30);
  const delaySeconds = Number(readDelaysByTripId(SATURDAY_01_30).get(vehicle?.trip?.tripId));
  const expectedLongitude = (0.06 * (1800 - delaySeconds)) / 3600;

  assert.ok(Math.abs(Number(vehicle?.position?.longitude) - expectedLongitude) < 1e-5);
});

test('a trip that starts soon has a prediction and no vehicle position', () => {
  const nowMs = SATURDAY_01_30 - 40 * MINUTE_MS;

  assert.notEqual(readTripUpdates(nowMs).length, 0);
  assert.deepEqual(readVehicles(nowMs), []);
});

test('a trip that has ended is not reported', () => {
  assert.deepEqual(readTripUpdates(SATURDAY_01_30 + 36 * MINUTE_MS), []);
});

test('the simulated alert has not started yet', () => {
  const [entity] = decodeFeedMessage(encodeAlerts(timetable, SATURDAY_01_30)).entity;

  assert.ok(Number(entity?.alert?.activePeriod?.[0]?.start) * 1000 > SATURDAY_01_30);
});
