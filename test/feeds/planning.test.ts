import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { calculateDistanceMeters, toPoint } from '@ochava/contract';

import { createRandom } from '../../benchmark/random.ts';
import { createSchedulePlanner, loadRealCity } from './real-data.ts';

const REQUEST_COUNT = 100;
/** A feed's shapes can pass this far from its stops, at a station for example. */
const MAX_GEOMETRY_GAP_M = 250;

async function loadPlanner(cityName) {
  const { plannerData, stops } = await loadRealCity(cityName);
  return { stops, planTrip: createSchedulePlanner(plannerData) };
}

/**
 * Plans trips between points near random stops, at random times. Half of the requests use
 * `arriveBy`.
 */
function planRandomTrips({ stops, planTrip }, dayStart) {
  const random = createRandom(7);
  const generatePoint = () => {
    const { lat, lon } = random.pickItem(stops);
    const [north, east] = [0, 1].map(() => random.generateInteger(-200, 200) / 100_000);
    return { lat: lat + north, lon: lon + east };
  };
  return Array.from({ length: REQUEST_COUNT }, (_, index) => {
    const time = new Date(Date.parse(dayStart) + random.generateInteger(0, 86_399) * 1000);
    const request = {
      origin: generatePoint(),
      destination: generatePoint(),
      [index % 2 === 0 ? 'departAt' : 'arriveBy']: time.toISOString(),
    };
    return { request, ...planTrip(request) };
  });
}

const planners = {
  rosario: await loadPlanner('rosario'),
  washington: await loadPlanner('washington-dc'),
};
const seededPlans = {
  rosario: planRandomTrips(planners.rosario, '2027-01-13T00:00:00-03:00'),
  washington: planRandomTrips(planners.washington, '2018-04-25T00:00:00-04:00'),
};

test('Rosario: Monumento a la Bandera to Parque Independencia takes one bus', () => {
  const [itinerary] = planners.rosario.planTrip({
    origin: { lat: -32.9477, lon: -60.6303 },
    destination: { lat: -32.9575, lon: -60.6595 },
    departAt: '2027-01-13T10:00:00-03:00',
  }).itineraries;

  assert.deepEqual(
    itinerary.legs.map(({ mode }) => mode),
    ['walk', 'bus', 'walk'],
  );
  assert.equal(itinerary.fare, 1580);
});

for (const [cityName, plans] of Object.entries(seededPlans)) {
  describe(`seeded plans in ${cityName}`, () => {
    const itineraries = plans.flatMap(({ request, itineraries }) =>
      itineraries.map(({ legs }) => ({ request, legs })),
    );

    test('at least 95% have an itinerary or a next departure', () => {
      const answered = plans.filter((plan) => plan.itineraries.length > 0 || plan.nextDepartureAt);

      assert.ok(answered.length >= REQUEST_COUNT * 0.95, `${answered.length} are answered`);
    });

    test('leg times are ordered, not before departAt and not after arriveBy', () => {
      for (const { request, legs } of itineraries) {
        const legTimes = legs.flatMap(({ start, end }) => [start, end]);
        const times = [request.departAt, ...legTimes, request.arriveBy].filter(Boolean);

        assert.deepEqual(times, times.toSorted());
      }
    });

    test('leg geometries are continuous from the origin to the destination', () => {
      for (const { request, legs } of itineraries) {
        const ends = [request.origin, ...legs.map(({ geometry }) => toPoint(geometry.at(-1)))];
        const starts = [...legs.map(({ geometry }) => toPoint(geometry[0])), request.destination];
        const gapsM = ends.map((end, index) => calculateDistanceMeters(end, starts[index]));

        assert.ok(Math.max(...gapsM) <= MAX_GEOMETRY_GAP_M, JSON.stringify({ request, gapsM }));
      }
    });
  });
}

test('Washington: a plan for nextDepartureAt has a bus', () => {
  const offers = seededPlans.washington.filter(({ nextDepartureAt }) => nextDepartureAt);
  assert.notEqual(offers.length, 0);

  for (const { request, nextDepartureAt: departAt } of offers) {
    const { itineraries } = planners.washington.planTrip({
      ...request,
      arriveBy: undefined,
      departAt,
    });

    assert.ok(itineraries.some(({ legs }) => legs.some(({ mode }) => mode === 'bus')));
  }
});
