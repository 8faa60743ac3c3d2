import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { encodeOsmPbf } from '../../../../dev/demo-city/osm-pbf.ts';
import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import { importOsm } from './import-osm.ts';
import { getWayCoordinates } from './osm-elements.ts';
import { readOsmExtract } from './read-osm-extract.ts';
import { listStreetWays } from './street-ways.ts';

const directory = createTemporaryDirectory();

const STREET = {
  path: [
    [0, 0],
    [100, 0],
  ],
  tags: { highway: 'residential' },
};
const RIVER = {
  path: [
    [0, 50],
    [100, 50],
  ],
  tags: { waterway: 'river' },
};
const PBF_BYTES = encodeOsmPbf([STREET, RIVER]);
const INVALID_FILE_ERROR = { name: 'CityInputError', message: /^city\.osm\.pbf: / };

async function writeOsmFile(content: Uint8Array | string) {
  const filePath = join(directory, 'city.osm.pbf');
  await writeFile(filePath, content);
  return filePath;
}

test('keeps the coordinates of only the ways that match the filter', async () => {
  const filePath = await writeOsmFile(PBF_BYTES);
  const { ways } = await readOsmExtract(filePath, () => true);

  const extract = await readOsmExtract(filePath, (tags) => 'highway' in tags);

  assert.deepEqual(
    ways.map((way) => getWayCoordinates(extract, way).length),
    [2, 0],
  );
});

test('refuses OSM XML', async () => {
  const filePath = await writeOsmFile('<?xml version="1.0"?><osm version="0.6"></osm>');

  await assert.rejects(importOsm(filePath, 'US'), /city\.osm\.pbf: is not a complete OSM PBF file/);
});

test('refuses a file with no street', async () => {
  const filePath = await writeOsmFile(encodeOsmPbf([RIVER]));

  await assert.rejects(importOsm(filePath, 'US'), /has no usable way with a highway tag/);
});

test('refuses a file that is truncated at any byte', async () => {
  const property = fc.asyncProperty(fc.nat(PBF_BYTES.length - 1), async (byteCount) => {
    const filePath = await writeOsmFile(PBF_BYTES.subarray(0, byteCount));
    await assert.rejects(importOsm(filePath, 'US'), INVALID_FILE_ERROR);
  });
  await fc.assert(property, { seed: 3, numRuns: 50 });
});

test('refuses arbitrary bytes after a valid length prefix', async () => {
  const property = fc.asyncProperty(fc.uint8Array({ minLength: 8 }), async (bytes) => {
    const filePath = await writeOsmFile(Uint8Array.from([0, 0, 0, 8, ...bytes]));
    await assert.rejects(importOsm(filePath, 'US'), INVALID_FILE_ERROR);
  });
  await fc.assert(property, { seed: 3, numRuns: 50 });
});

test('does not connect a way across nodes that were clipped from the file', () => {
  const extract = {
    ways: [{ type: 'way', id: 1, refs: [1, 2, 3, 4, 5], tags: { highway: 'primary' } }],
    getNodeCoordinate: (nodeId: number) => (nodeId === 3 ? undefined : [0, nodeId]),
  };

  assert.deepEqual(
    listStreetWays(extract, 'right').map(({ nodeIds }) => nodeIds.join()),
    ['1,2', '4,5'],
  );
});
