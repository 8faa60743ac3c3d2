import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { toInstant } from '../../test/build-disruption.ts';
import { createStreet } from '../../test/find-test-route.ts';
import { createPoint, createTestPlanner, formatItineraries } from '../../test/plan-test-trip.ts';

function listSteps({ itineraries }) {
  return itineraries[0].legs
    .flatMap(({ steps }) => steps)
    .map(({ streetName, hasStairs }) => streetName + (hasStairs ? ' (stairs)' : ''));
}

describe('a terrace above the street', () => {
  const streets = [
    createStreet('Street', '0,0 200,0 4000,0 6000,0'),
    createStreet('Lanes', '4000,0 4000,-100 6000,-100 6000,0'),
    createStreet('Alley', '4000,-100 4000,-200 6000,-200 6000,-100'),
    createStreet('Steps', '0,0 0,40', { highway: 'steps' }),
    createStreet('Terrace', '-3000,40 -100,40 0,40 200,40'),
  ];
  const ramp = createStreet('Ramp', '200,40 200,0', { highway: 'footway' });
  const stops = { X: createPoint(-3000, 40), Y: createPoint(0, 40) };
  const lines = { 120: ['A 08:15, E 08:25', 'A 08:35, E 08:45'], 130: 'X 08:02, Y 08:11' };
  const withRamp = createTestPlanner({ lines, stops, streets: [...streets, ramp] });
  const withoutRamp = createTestPlanner({ lines, stops, streets });
  const request = { origin: createPoint(-100, 40), destination: createPoint(4000, 0) };

  test('the stairs are a step of their own', () => {
    assert.deepEqual(listSteps(withRamp(request)), ['Terrace', 'Steps (stairs)']);
  });

  test('a step-free walk takes the ramp, although it is over 25% longer', () => {
    assert.deepEqual(listSteps(withRamp({ ...request, stepFree: true })), [
      'Terrace',
      'Ramp',
      'Street',
    ]);
  });

  test('a step-free transfer takes the ramp and the next bus', () => {
    assert.deepEqual(formatItineraries(withRamp({ ...request, origin: stops.X, stepFree: true })), [
      'X 08:02 130 Y, walk, A 08:35 120 E',
    ]);
  });

  for (const [originName, origin] of [
    ['the terrace', request.origin],
    ['the top of the stairs', stops.Y],
    ['a stop whose line ends on the terrace', stops.X],
  ]) {
    test(`without a ramp, a step-free plan from ${originName} has requiresSteps`, () => {
      assert.deepEqual(withoutRamp({ ...request, origin, stepFree: true }), {
        itineraries: [],
        nextDepartureAt: null,
        requiresSteps: true,
      });
    });
  }

  test('requiresSteps is absent if no trip exists with stairs either', () => {
    const reversed = { origin: request.destination, destination: stops.X, stepFree: true };

    assert.equal(withoutRamp(reversed).requiresSteps, undefined);
  });
});

test('a step-free trip has no straight-line walk outside the street graph', () => {
  const planTrip = createTestPlanner({
    lines: { 120: 'A 08:05, X 08:40' },
    stops: { X: createPoint(20_000, 0) },
  });

  assert.deepEqual(
    planTrip({ destination: createPoint(20_300, 0), stepFree: true }).itineraries,
    [],
  );
});

describe('walkSpeed', () => {
  const METERS_PER_SECOND = { slow: 0.9, normal: 1.3, fast: 1.6 };

  test('slow omits a bus that normal reaches', () => {
    const planTrip = createTestPlanner({
      lines: { 120: ['A 08:03, E 08:15', 'A 08:13, E 08:25'] },
    });

    assert.deepEqual(
      ['normal', 'slow'].map((walkSpeed) => formatItineraries(planTrip({ walkSpeed }))[0]),
      ['walk, A 08:03 120 E, walk', 'walk, A 08:13 120 E, walk'],
    );
  });

  test('every connection is reachable at the requested speed', async () => {
    const formatTime = (minutes) =>
      `0${8 + Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    const listTrips = (from, to, startMinutes) =>
      startMinutes.map((start) => `${from} ${formatTime(start)}, ${to} ${formatTime(start + 5)}`);
    const startsArbitrary = fc.uniqueArray(fc.nat(60), { minLength: 4, maxLength: 10 });
    const caseArbitrary = fc.record({
      firstStarts: startsArbitrary,
      secondStarts: startsArbitrary,
      accessM: fc.integer({ min: 20, max: 900 }),
      transferM: fc.integer({ min: 20, max: 390 }),
      walkSpeed: fc.constantFrom('slow', 'slow', 'normal', 'fast'),
      time: fc.constantFrom({ departAt: toInstant('08:00') }, { arriveBy: toInstant('09:10') }),
      stepFree: fc.boolean(),
      lessWalking: fc.boolean(),
    });
    const property = fc.property(caseArbitrary, (sample) => {
      const { firstStarts, secondStarts, accessM, transferM, time, ...options } = sample;
      const { itineraries } = createTestPlanner({
        lines: { 1: listTrips('A', 'D', firstStarts), 2: listTrips('X', 'G', secondStarts) },
        stops: { X: createPoint(3000 + transferM, 0) },
        streets: [createStreet('Street', '-1000,0 7000,0')],
      })({
        origin: createPoint(-accessM, 0),
        destination: createPoint(6300, 0),
        ...time,
        ...options,
      });
      fc.pre(itineraries.length > 0);

      for (const { legs } of itineraries) {
        let readyMs = Date.parse(time.departAt ?? legs[0].start);
        for (const { mode, start, end, distanceM } of legs) {
          assert.ok(readyMs <= Date.parse(start), `the rider is late for the leg at ${start}`);
          // A distance is rounded to 1 m, and a duration to 1 s.
          const walkMs = ((distanceM - 1.5) / METERS_PER_SECOND[options.walkSpeed]) * 1000;
          readyMs = mode === 'walk' ? Date.parse(start) + walkMs : Date.parse(end);
        }
        assert.ok(readyMs <= Date.parse(time.arriveBy ?? legs.at(-1).end));
      }
    });
    await fc.assert(property, { seed: 3, numRuns: 150 });
  });
});

describe('a long walk that a transfer avoids', () => {
  const planTrip = createTestPlanner({
    lines: { 120: 'A 08:05, E 08:15', 130: 'E 08:25, X 08:30' },
    stops: { X: createPoint(4000, 800) },
  });
  const request = { destination: createPoint(4000, 800) };

  test('is the first itinerary by default', () => {
    assert.equal(formatItineraries(planTrip(request))[0], 'walk, A 08:05 120 E, walk');
  });

  test('is replaced by the transfer with lessWalking', () => {
    assert.equal(
      formatItineraries(planTrip({ ...request, lessWalking: true }))[0],
      'walk, A 08:05 120 E, E 08:25 130 X',
    );
  });
});

describe('ownBike', () => {
  const planTrip = createTestPlanner({ lines: { 120: 'A 08:05, E 08:19' } });

  test('is one free leg from door to door, without stations', () => {
    assert.partialDeepStrictEqual(planTrip({ modes: ['ownBike'] }).itineraries, [
      { id: 'ownBike', fare: 0, legs: [{ mode: 'bike', distanceM: 4000, fromStationId: null }] },
    ]);
  });

  test('is offered beside the bus', () => {
    const { itineraries } = planTrip({ modes: ['bus', 'ownBike'] });

    assert.deepEqual(
      itineraries.map(({ fare }) => fare),
      [0, 2.2],
    );
  });
});

describe('streets far from any stop', () => {
  const planTrip = createTestPlanner({
    lines: { 120: 'A 08:05, E 08:19' },
    streets: [createStreet('Street', '0,0 20000,0')],
  });

  test('have a walk', () => {
    const request = { origin: createPoint(15_000, 0), destination: createPoint(15_170, 0) };

    assert.deepEqual(formatItineraries(planTrip(request)), ['walk']);
  });

  test('are outside the city for a trip that needs a bus', () => {
    assert.throws(
      () => planTrip({ destination: createPoint(15_000, 0) }),
      /destination_outside_city/,
    );
  });
});
