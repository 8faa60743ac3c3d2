import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPolyline, METERS_PER_LATITUDE_DEGREE } from '@ochava/contract';
import * as fc from 'fast-check';

import { matchShape } from './match-shape.ts';

/** @param text - `east,north` pairs in meters. */
function parsePoints(text: string) {
  return text.split(' ').map((pair) => {
    const [lon, lat] = pair.split(',').map((meters) => Number(meters) / METERS_PER_LATITUDE_DEGREE);
    return { lat, lon };
  });
}

function getStopDistances({ stops, shape }: { stops: string; shape: string }) {
  return matchShape(parsePoints(stops), parsePoints(shape)).stopDistancesM.map(Math.round);
}

test('matchShape measures from the first stop along the shape', () => {
  assert.deepEqual(
    getStopDistances({ stops: '100,10 1000,500', shape: '0,0 1000,0 1000,900' }),
    [0, 1400],
  );
});

test('matchShape keeps a stop on the outbound pass although the return pass is nearer', () => {
  const distances = getStopDistances({
    stops: '0,0 500,8 1000,5 400,2 0,10',
    shape: '0,0 1000,0 1000,10 0,10',
  });
  assert.deepEqual(distances, [0, 500, 1005, 1610, 2010]);
});

test('matchShape ends a loop at the end of the shape', () => {
  const distances = getStopDistances({
    stops: '0,0 500,500 0,0',
    shape: '0,0 500,0 500,500 0,500 0,0',
  });
  assert.deepEqual(distances, [0, 1000, 2000]);
});

test('matchShape reverses a shape that was drawn backwards', () => {
  const distances = getStopDistances({ stops: '0,0 500,0 1000,900', shape: '1000,900 1000,0 0,0' });
  assert.deepEqual(distances, [0, 500, 1900]);
});

test('matchShape extends a shape that ends before the last stop', () => {
  assert.deepEqual(
    getStopDistances({ stops: '0,0 500,0 2000,0', shape: '0,0 600,0' }),
    [0, 500, 2000],
  );
});

test('matchShape uses straight lines if the shape is far from the stops', () => {
  assert.deepEqual(
    getStopDistances({ stops: '0,0 500,0', shape: '0,5000 250,9000 500,5000' }),
    [0, 500],
  );
});

test('matchShape returns stop distances that never decrease and end at the length of the path', () => {
  const degrees = fc.nat(30).map((step) => step / 10_000);
  const point = fc.record({ lat: degrees, lon: degrees });
  return fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), fc.array(point), (stops, shapePoints) => {
      const { shape, stopDistancesM } = matchShape(stops, shapePoints);
      assert.deepEqual(
        stopDistancesM,
        stopDistancesM.slice().sort((left, right) => left - right),
      );
      assert.equal(stopDistancesM[stops.length - 1], createPolyline(shape).lengthM);
      assert.ok(stopDistancesM.every(Number.isFinite));
    }),
    { seed: 1, numRuns: 300 },
  );
});
