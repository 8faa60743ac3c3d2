import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { completeSteps } from '../common/steps.ts';
import { CityFileError, encodeSections, openSections } from './section-file.ts';

const VERSION = 7;

function encodeValue(value) {
  return encodeSections({ value }, VERSION);
}

function decodeValue(bytes) {
  return completeSteps(openSections<{ value: unknown }>(bytes, VERSION)('value'));
}

function assertRoundTrip(arbitrary) {
  const property = fc.property(arbitrary, (value) => {
    assert.deepEqual(decodeValue(encodeValue(value)), value);
  });
  return fc.assert(property, { seed: 1, numRuns: 500 });
}

const decimalArbitrary = fc.integer().map((integer) => integer / 1e7);

test('restores any nesting of objects, arrays, sets and maps', () => {
  return assertRoundTrip(fc.anything({ withMap: true, withSet: true }));
});

test('restores typed arrays with their types', () => {
  const arrayArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.int16Array(),
    fc.int32Array(),
    fc.uint32Array(),
    fc.float32Array(),
    fc.float64Array(),
  );

  return assertRoundTrip(fc.array(arrayArbitrary));
});

test('restores a single array of 2-byte items that is a view of a larger buffer', () => {
  const value = { bearings: Int16Array.of(9, -300, 7, 9).subarray(1, 3) };

  assert.deepEqual(decodeValue(encodeValue(value)), { bearings: Int16Array.of(-300, 7) });
});

test('decodes two fields with equal typed arrays to one array', () => {
  const value = { arrivals: Int32Array.of(1, 2), departures: Int32Array.of(1, 2) };

  const { arrivals, departures } = decodeValue(encodeValue(value));

  assert.deepEqual(arrivals, value.arrivals);
  assert.equal(departures, arrivals);
});

test('restores any doubles exactly', () => {
  return assertRoundTrip(fc.array(fc.double()));
});

test('restores any safe integers exactly', () => {
  return assertRoundTrip(fc.array(fc.oneof(fc.integer(), fc.maxSafeInteger())));
});

test('restores the residual of a double among decimal numbers', () => {
  const tupleArbitrary = fc.tuple(fc.array(decimalArbitrary, { minLength: 4 }), fc.double());

  return assertRoundTrip(tupleArbitrary.map(([decimals, double]) => [...decimals, double]));
});

test('restores records with optional and nullable fields', () => {
  const fields = { id: fc.string({ unit: 'binary' }), lat: fc.option(decimalArbitrary) };

  return assertRoundTrip(fc.array(fc.record(fields, { requiredKeys: [], noNullPrototype: true })));
});

test('restores a column that is decoded in several steps', () => {
  const values = Array.from({ length: 120_001 }, (_, index) => (400_000_000 + index * 3) / 1e7);

  assert.deepEqual(decodeValue(encodeValue(values)), values);
});

test('stores a coordinate of a densely sampled path in about 3 bytes', () => {
  const path = Array.from({ length: 10_000 }, (_, index) => [
    (400_000_000 + index * 30) / 1e7,
    (-900_000_000 + index * 50) / 1e7,
  ]);

  assert.ok(encodeValue(path).length < 3.1 * path.length);
});

test('reads a file that starts at an unaligned offset of its buffer', () => {
  const bytes = Uint8Array.of(0, ...encodeValue([Math.PI])).subarray(1);

  assert.deepEqual(decodeValue(bytes), [Math.PI]);
});

test('names the path and the type of a value that cannot be stored', () => {
  assert.throws(() => encodeValue([{ date: new Date() }]), /value\[\]\.date has the type Date/);
});

test('refuses bytes without the signature', () => {
  assert.throws(() => decodeValue(new Uint8Array(100)), new CityFileError('is not a city file'));
});

test('refuses another format version', () => {
  assert.throws(() => openSections(encodeValue(1), 8), /has format version 7, expected 8/);
});

test('refuses a truncated file', () => {
  assert.throws(() => decodeValue(encodeValue(1).subarray(0, 20)), /has 20 bytes, expected \d+/);
});
