import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_CITY } from '../../../test/test-city.ts';
import { readParking } from './read-parking.ts';

const RING = [
  [-60.64, -32.94],
  [-60.64, -32.95],
  [-60.63, -32.95],
  [-60.64, -32.94],
];
const ZONE = {
  type: 'Feature',
  properties: { id: 'A', name: 'Centre', ratePerHour: 1200, hours: 'Mo 09:00-10:00' },
  geometry: { type: 'Polygon', coordinates: [RING] },
};

function readFeatures(...features: object[]) {
  return readParking(
    Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
    TEST_CITY,
  );
}

function createMeter(coordinates: number[]) {
  return { type: 'Feature', properties: { id: 7 }, geometry: { type: 'Point', coordinates } };
}

test('a polygon becomes a zone in [lat, lon] order', () => {
  assert.deepEqual(readFeatures(ZONE).zones, [
    {
      ...ZONE.properties,
      polygon: RING.map((position) => position.toReversed()),
      weeklyIntervals: [{ startMinute: 540, endMinute: 600 }],
    },
  ]);
});

test('a point becomes a meter, without its elevation', () => {
  const { meters } = readFeatures(createMeter([-60.64, -32.94, 25]));

  assert.deepEqual(meters, [{ id: '7', lat: -32.94, lon: -60.64 }]);
});

test('each part of a multipolygon becomes a zone', () => {
  const geometry = { type: 'MultiPolygon', coordinates: [[RING], [RING]] };

  const { zones } = readFeatures({ ...ZONE, geometry });

  assert.deepEqual(
    zones.map(({ id }) => id),
    ['A', 'A:2'],
  );
});

test('reads a rate that was saved as text', () => {
  const { zones } = readFeatures({ ...ZONE, properties: { ratePerHour: '2,50' } });

  assert.equal(zones[0]?.ratePerHour, 2.5);
});

test('property names are read in any case', () => {
  const properties = { ID: 'A', Name: 'Centre', RATE_PER_HOUR: 1200, HOURS: 'Mo 09:00-10:00' };

  assert.deepEqual(readFeatures({ ...ZONE, properties }), readFeatures(ZONE));
});

test('refuses two spellings of a property with different values', () => {
  const properties = { ...ZONE.properties, HOURS: '24/7' };

  assert.throws(() => readFeatures({ ...ZONE, properties }), /hours and HOURS have different/);
});

test('names the zone that has no rate', () => {
  assert.throws(() => readFeatures({ ...ZONE, properties: { id: 'B' } }), {
    message: 'parking.geojson: zone B: ratePerHour is missing',
  });
});

test('refuses projected coordinates', () => {
  assert.throws(() => readFeatures(createMeter([5_439_000, 6_355_000])), /expected WGS 84/);
});

test('refuses swapped coordinates', () => {
  assert.throws(() => readFeatures(createMeter([-32.94, -60.64])), /order of latitude/);
});

test('refuses a duplicate zone id', () => {
  assert.throws(() => readFeatures(ZONE, ZONE), /id "A" is a duplicate/);
});

test('refuses a file that is not JSON', () => {
  assert.throws(
    () => readParking(Buffer.from('<kml>'), TEST_CITY),
    /parking\.geojson: is not JSON/,
  );
});

test('refuses a file saved as Windows-1252', () => {
  const features = [{ ...ZONE, properties: { ...ZONE.properties, name: 'Oroño' } }];
  const content = Buffer.from(JSON.stringify({ features }), 'latin1');

  assert.throws(() => readParking(content, TEST_CITY), /parking\.geojson: is not UTF-8/);
});
