import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TEST_DATE, toClockTime, toInstant } from '../../test/build-disruption.ts';
import { buildTimetable, buildTripUpdate } from '../../test/build-timetable.ts';
import { createPoint, createTestPlanner, formatItineraries } from '../../test/plan-test-trip.ts';

const LINE_120 = {
  120: ['A 08:05, B 08:09, C 08:12, E 08:19', 'A 08:35, B 08:39, C 08:42, E 08:49'],
};
const FREQUENT_LINES = {
  120: [5, 10, 15, 20, 25].map((minute) => `A 08:${minute}, E 08:${minute + 14}`),
  130: 'A 08:05, E 08:22',
};

describe('an itinerary', () => {
  const planTrip = createTestPlanner({ lines: LINE_120 });

  test('starts so that the first walk ends 60 s before the bus departs', () => {
    const [{ legs }] = planTrip().itineraries;

    assert.deepEqual(
      legs.map(({ start, end }) => [start, end]),
      [
        ['08:01:26', '08:04'],
        ['08:05', '08:19'],
        ['08:19', '08:21:34'],
      ].map((times) => times.map(toInstant)),
    );
  });

  test('has a durationMin of 20 from 08:01:26 to 08:21:34', () => {
    assert.equal(planTrip().itineraries[0].durationMin, 20);
  });

  test('has the same durationMin for a walk at any second of departure', () => {
    const durationsMin = ['08:00:00', '08:00:30', '08:00:59'].map(
      (time) => planTrip({ modes: [], departAt: toInstant(time) }).itineraries[0].durationMin,
    );

    assert.equal(new Set(durationsMin).size, 1);
  });

  test('does not start before departAt', () => {
    const [{ legs }] = planTrip({ departAt: toInstant('08:02') }).itineraries;

    assert.deepEqual([legs[0].start, legs[1].start], ['08:02', '08:05'].map(toInstant));
  });

  test('has a bus leg with its trip, endpoints, distance and intermediate stops', () => {
    const leg = planTrip().itineraries[0].legs[1];

    assert.partialDeepStrictEqual(leg, {
      from: { name: 'A', stopSequence: 1 },
      to: { name: 'E', stopSequence: 4 },
      tripId: '120-1',
      serviceDate: TEST_DATE,
      headsign: 'E',
      realtime: false,
      distanceM: 4000,
      stopCount: 3,
      intermediateStops: [
        { stopId: 'B', arrivalTime: toInstant('08:09') },
        { stopId: 'C', arrivalTime: toInstant('08:12') },
      ],
    });
  });

  test('has a walk leg with one step per street', () => {
    const [walk] = planTrip({ origin: createPoint(50, 200) }).itineraries[0].legs;

    assert.deepEqual(
      walk.steps.map(({ maneuver, streetName, distanceM }) => [maneuver, streetName, distanceM]),
      [
        ['depart', 'Street 200', 50],
        ['left', 'Avenue 0', 200],
      ],
    );
  });

  test('has no walk for a rider who is at the stop', () => {
    const response = planTrip({ origin: createPoint(0, 5) });

    assert.deepEqual(formatItineraries(response), ['A 08:05 120 E, walk']);
  });

  test('keeps its id when the origin moves toward the boarding stop', () => {
    const ids = [200, 100, 0].map(
      (northM) => planTrip({ origin: createPoint(0, northM) }).itineraries[0].id,
    );

    assert.equal(new Set(ids).size, 1);
  });

  test('has a different id for a different trip of the same line', () => {
    const laterResponse = planTrip({ departAt: toInstant('08:30') });

    assert.notEqual(laterResponse.itineraries[0].id, planTrip().itineraries[0].id);
  });

  test('arrive-by takes the last bus that leaves time for the final walk', () => {
    const responses = ['08:51', '08:52'].map((time) => planTrip({ arriveBy: toInstant(time) }));

    assert.deepEqual(responses.map(formatItineraries), [
      ['walk, A 08:05 120 E, walk'],
      ['walk, A 08:35 120 E, walk'],
    ]);
  });
});

describe('realtime', () => {
  const planTrip = createTestPlanner({ lines: LINE_120 });
  const observedAtMs = Date.parse(toInstant('08:00'));
  const delay = { tripId: '120-1', serviceDate: TEST_DATE, observedAtMs, delaySeconds: 240 };
  const tripUpdates = [buildTripUpdate(buildTimetable(LINE_120), delay)];

  test('a delayed leg has its predicted time', () => {
    const leg = planTrip({}, { tripUpdates }).itineraries[0].legs[1];

    assert.partialDeepStrictEqual(leg, { start: toInstant('08:09'), realtime: true });
  });

  test('a prediction expires although no new snapshot arrives', () => {
    planTrip({}, { tripUpdates });

    const leg = planTrip({}, { tripUpdates, nowMs: observedAtMs + 121_000 }).itineraries[0].legs[1];

    assert.partialDeepStrictEqual(leg, { start: toInstant('08:05'), realtime: false });
  });

  test('an arrive-by plan applies a delay that was reported after an earlier plan', () => {
    const request = { arriveBy: toInstant('08:30') };
    planTrip(request);

    const leg = planTrip(request, { tripUpdates }).itineraries[0].legs[1];

    assert.partialDeepStrictEqual(leg, { start: toInstant('08:09'), realtime: true });
  });

  test('a trip runs again when the feed withdraws its cancellation', () => {
    const cancellation = { ...tripUpdates[0], isCancelled: true };

    const plans = [[cancellation], []].map((updates) => planTrip({}, { tripUpdates: updates }));

    assert.deepEqual(plans.flatMap(formatItineraries), [
      'walk, A 08:35 120 E, walk',
      'walk, A 08:05 120 E, walk',
    ]);
  });

  test('a delay does not change the id of an itinerary', () => {
    assert.equal(planTrip({}, { tripUpdates }).itineraries[0].id, planTrip().itineraries[0].id);
  });
});

describe('the choice of itineraries', () => {
  test('omits a 34 min itinerary with a transfer when a 14 min direct one departs at the same time', () => {
    const lines = { 120: 'A 08:05, E 08:19', 130: 'A 08:05, C 08:15', 140: 'C 08:20, E 08:39' };

    const response = createTestPlanner({ lines })();

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 E, walk']);
  });

  test('a transfer that saves one minute is not offered', () => {
    const lines = { 120: 'A 08:05, C 08:12, E 08:20', 130: 'C 08:14, E 08:19' };

    const response = createTestPlanner({ lines })();

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 E, walk']);
  });

  test('a transfer that saves 15 min ranks before the direct bus', () => {
    const lines = { 120: 'A 08:05, C 08:12, E 08:40', 130: 'X 08:17, E 08:25' };

    const response = createTestPlanner({ lines, stops: { X: createPoint(2000, 100) } })();

    assert.deepEqual(formatItineraries(response), [
      'walk, A 08:05 120 C, walk, X 08:17 130 E, walk',
      'walk, A 08:05 120 E, walk',
    ]);
  });

  test('a destination 200 m away yields only a walk', () => {
    const city = { lines: { 120: 'A 08:00, X 08:01' }, stops: { X: createPoint(200, 0) } };

    const response = createTestPlanner(city)({
      origin: createPoint(0, 0),
      destination: city.stops.X,
    });

    assert.deepEqual(formatItineraries(response), ['walk']);
  });

  test('a walk has a fare of 0', () => {
    const response = createTestPlanner({ lines: LINE_120 })({ destination: createPoint(200, 200) });

    assert.equal(response.itineraries[0].fare, 0);
  });

  test('returns one itinerary per line when a line has several trips', () => {
    const response = createTestPlanner({ lines: FREQUENT_LINES })();

    assert.deepEqual(formatItineraries(response), [
      'walk, A 08:05 120 E, walk',
      'walk, A 08:05 130 E, walk',
    ]);
  });

  test('laterDepartures has the next three departures of the same line', () => {
    const [{ laterDepartures }] = createTestPlanner({ lines: FREQUENT_LINES })().itineraries;

    assert.deepEqual(laterDepartures.map(toClockTime), ['08:10', '08:15', '08:20']);
  });

  test('laterDepartures omits a trip that ends before the alighting stop', () => {
    const lines = { 120: ['A 08:05, E 08:19', 'A 08:10, C 08:17', 'A 08:15, E 08:29'] };

    const [{ laterDepartures }] = createTestPlanner({ lines })().itineraries;

    assert.deepEqual(laterDepartures.map(toClockTime), ['08:15']);
  });

  test('a bus 200 m from the origin ranks before four faster buses 800 m from it', () => {
    const distantLines = Object.fromEntries([1, 2, 3, 4].map((id) => [id, 'X 08:12, E 08:20']));
    const lines = { ...distantLines, 120: 'A 08:07, E 08:22' };

    const response = createTestPlanner({ lines, stops: { X: createPoint(0, 1000) } })();

    assert.equal(formatItineraries(response)[0], 'walk, A 08:07 120 E, walk');
  });

  test('an origin over 1 km from every stop uses the extended walk limit', () => {
    const response = createTestPlanner({ lines: LINE_120 })({ origin: createPoint(-200, 1400) });

    assert.deepEqual(formatItineraries(response), ['walk, A 08:35 120 E, walk']);
  });

  test('a longer walk is offered when it avoids an hour of waiting', () => {
    const lines = { 120: 'A 09:05, E 09:19', 130: 'X 08:20, E 08:34' };

    const response = createTestPlanner({ lines, stops: { X: createPoint(0, 1400) } })();

    assert.equal(formatItineraries(response)[0], 'walk, X 08:20 130 E, walk');
  });

  test('arrive-by omits a bus that has departed if a later one is reachable', () => {
    const lines = { 120: 'A 08:05, E 08:19', 130: 'A 07:59, E 08:19' };

    const response = createTestPlanner({ lines })({ arriveBy: toInstant('08:25') });

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 E, walk']);
  });

  test('a request with empty modes returns a walk beyond the direct walk limit', () => {
    const response = createTestPlanner({ lines: LINE_120 })({ modes: [] });

    assert.deepEqual(formatItineraries(response), ['walk']);
  });
});

describe('nextDepartureAt', () => {
  const planTrip = createTestPlanner({ lines: LINE_120 });

  test('is the start of the first itinerary if no bus runs near departAt', () => {
    const response = planTrip({ departAt: toInstant('03:00') });

    assert.deepEqual(response, { itineraries: [], nextDepartureAt: toInstant('08:01:26') });
  });

  test('yields a bus itinerary when it is used as departAt', () => {
    const { nextDepartureAt } = planTrip({ departAt: toInstant('22:00') });

    const response = planTrip({ departAt: nextDepartureAt });

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 E, walk']);
  });

  test('is on Monday for a Friday evening request if the line runs only on Mondays', () => {
    const lines = { 120: [{ stopTimes: 'A 08:05, E 08:19', weekdays: ['monday'] }] };

    const { nextDepartureAt } = createTestPlanner({ lines })({ departAt: toInstant('19:00') });

    assert.equal(nextDepartureAt, '2027-01-18T08:01:26.000Z');
  });

  test('is null if the response has a bus itinerary', () => {
    assert.equal(planTrip().nextDepartureAt, null);
  });

  test('is null if no line connects the origin to the destination', () => {
    const response = planTrip({ origin: createPoint(6000, 0), destination: createPoint(0, 0) });

    assert.deepEqual(response, { itineraries: [], nextDepartureAt: null });
  });
});
