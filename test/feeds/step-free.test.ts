import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOSMStream } from 'osm-pbf-parser-node';

import { createRandom } from '../../benchmark/random.ts';
import { createSchedulePlanner, getDataPath, loadRealCity } from './real-data.ts';

const TRIP_COUNT = 300;
/** A route that comes this close to the middle of a flight, in its direction, uses it. */
const MAX_STAIRS_OFFSET_M = 0.3;
const MIN_PARALLEL_COSINE = 0.98;
const MAX_FLIGHT_LENGTH_M = 100;
const METERS_PER_DEGREE = 111_195;
const LONGITUDE_SCALE = Math.cos((38.9 * Math.PI) / 180);

function toMeters([lat, lon]) {
  return [lon * METERS_PER_DEGREE * LONGITUDE_SCALE, lat * METERS_PER_DEGREE];
}

function toSegments(points) {
  return points.slice(1).map((end, index) => [points[index], end]);
}

/** Reads the segments of every `highway=steps` way with no code of the importer. */
async function readStairsSegments(filePath) {
  const stairs = [];
  for await (const { type, tags, refs } of createOSMStream(filePath)) {
    if (type === 'way' && tags?.highway === 'steps') stairs.push(refs);
  }
  const pointsById = new Map(stairs.flat().map((nodeId) => [nodeId, undefined]));
  for await (const { type, id, lat, lon } of createOSMStream(filePath, { withTags: false })) {
    if (type === 'node' && pointsById.has(id)) pointsById.set(id, toMeters([lat, lon]));
  }
  return stairs.flatMap((refs) => toSegments(refs.map((id) => pointsById.get(id)).filter(Boolean)));
}

function getMiddle([start, end]) {
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

function isAlongStairs([start, end], flight) {
  const [eastM, northM] = [end[0] - start[0], end[1] - start[1]];
  const [middleEastM, middleNorthM] = getMiddle(flight).map((value, axis) => value - start[axis]);
  const [flightEastM, flightNorthM] = flight[1].map((value, axis) => value - flight[0][axis]);
  const lengthM = Math.hypot(eastM, northM);
  const alongM = (middleEastM * eastM + middleNorthM * northM) / lengthM;
  const offsetM = Math.abs(middleEastM * northM - middleNorthM * eastM) / lengthM;
  const cosine =
    (flightEastM * eastM + flightNorthM * northM) / lengthM / Math.hypot(flightEastM, flightNorthM);
  return (
    alongM > 0 &&
    alongM < lengthM &&
    offsetM < MAX_STAIRS_OFFSET_M &&
    Math.abs(cosine) > MIN_PARALLEL_COSINE
  );
}

const stairsSegments = await readStairsSegments(getDataPath('cities/washington-dc/city.osm.pbf'));

function usesStairs({ legs }) {
  return legs
    .filter(({ mode }) => mode === 'walk')
    .flatMap(({ geometry }) => toSegments(geometry.map(toMeters)))
    .some((segment) => {
      const [eastM, northM] = getMiddle(segment);
      const radiusM =
        Math.hypot(segment[0][0] - eastM, segment[0][1] - northM) + MAX_FLIGHT_LENGTH_M;
      return stairsSegments.some(
        (flight) =>
          Math.abs(flight[0][0] - eastM) < radiusM &&
          Math.abs(flight[0][1] - northM) < radiusM &&
          isAlongStairs(segment, flight),
      );
    });
}

const { plannerData } = await loadRealCity('washington-dc');
const planTrip = createSchedulePlanner(plannerData);

/** Returns a point within about 100 m of a random flight, where stairs are most likely to be used. */
function generatePoint(random) {
  const [eastM, northM] = getMiddle(random.pickItem(stairsSegments)).map(
    (value) => value + random.generateInteger(-100, 100),
  );
  return { lat: northM / METERS_PER_DEGREE, lon: eastM / METERS_PER_DEGREE / LONGITUDE_SCALE };
}

const random = createRandom(21);
const trips = Array.from({ length: TRIP_COUNT }, () => {
  const request = {
    origin: generatePoint(random),
    destination: generatePoint(random),
    departAt: `2018-04-25T${random.generateInteger(10, 18)}:00:00-04:00`,
  };
  return { request, usual: planTrip(request), stepFree: planTrip({ ...request, stepFree: true }) };
});

test('the independent reading finds stairs in trips that are not step-free', (context) => {
  const stairsCount = trips.filter(({ usual }) => usual.itineraries.some(usesStairs)).length;

  context.diagnostic(`${stairsCount} of ${TRIP_COUNT} usual plans use stairs`);
  assert.ok(stairsCount >= TRIP_COUNT / 10);
});

test('each itinerary whose streets include stairs marks them in its steps', () => {
  // The first and last point of a walk lie off the streets.
  const trimWalks = ({ legs }) => ({
    legs: legs.map((leg) => ({ ...leg, geometry: leg.geometry.slice(1, -1) })),
  });
  const silentTrips = trips.filter(({ usual }) =>
    usual.itineraries.some(
      (itinerary) =>
        usesStairs(trimWalks(itinerary)) &&
        !itinerary.legs.some(({ steps }) => steps.some(({ hasStairs }) => hasStairs)),
    ),
  );

  assert.deepEqual(
    silentTrips.map(({ request }) => request),
    [],
  );
});

test(`none of ${TRIP_COUNT} step-free trips in Washington uses stairs`, () => {
  const stairsTrips = trips.filter(({ stepFree }) => stepFree.itineraries.some(usesStairs));

  assert.deepEqual(
    stairsTrips.map(({ request }) => request),
    [],
  );
});

test('at least 80% of the trips between flights of stairs have a step-free itinerary', (context) => {
  const extraMinutes = trips
    .filter(
      ({ usual, stepFree }) => usual.itineraries.length > 0 && stepFree.itineraries.length > 0,
    )
    .map(
      ({ usual, stepFree }) =>
        stepFree.itineraries[0].durationMin - usual.itineraries[0].durationMin,
    );
  const share = extraMinutes.length / TRIP_COUNT;
  const meanMinutes = extraMinutes.reduce((sum, minutes) => sum + minutes, 0) / extraMinutes.length;

  context.diagnostic(
    `${(share * 100).toFixed(1)}% have one; it takes ${meanMinutes.toFixed(1)} min longer on average`,
  );
  assert.ok(share >= 0.8);
});
