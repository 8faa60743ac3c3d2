import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { calculateBounds, isInsideBounds, projectToMercator } from '@ochava/contract';
import { FileSource, PMTiles } from 'pmtiles';

import { encodeOsmPbf } from '../../../../dev/demo-city/osm-pbf.ts';
import { toGeographicPoint } from '../../../../dev/demo-city/projection.ts';
import { buildBasemap } from './build-basemap.ts';

const outputDirectory = await mkdtemp(join(tmpdir(), 'ochava-basemap-'));
after(() => rm(outputDirectory, { recursive: true }));

const CENTER = toGeographicPoint([30, 30]);
const osmFilePath = join(outputDirectory, 'city.osm.pbf');
// prettier-ignore
await writeFile(osmFilePath, encodeOsmPbf([
  { path: [[0, 0], [500, 500]], tags: { highway: 'residential', name: 'Улица Мира' } },
  { path: [[0, 0], [200_000, 0]], tags: { highway: 'motorway' } },
  { path: [[10, 20], [50, 20], [50, 50], [10, 20]], tags: { building: 'yes' } },
]));
await buildBasemap({ osmFilePath, outputDirectory, stopBounds: calculateBounds([CENTER]) });

const bytes = await readFile(join(outputDirectory, 'basemap/basemap.pmtiles'));
const archive = new PMTiles(new FileSource(new File([bytes], 'basemap.pmtiles')));
const header = await archive.getHeader();
const bounds = {
  south: header.minLat,
  west: header.minLon,
  north: header.maxLat,
  east: header.maxLon,
};

/** A tile stores its layer names and property values as plain UTF-8. */
async function readCenterTileText(zoom: number) {
  const { x, y } = projectToMercator(CENTER);
  const tile = await archive.getZxy(zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom));
  assert.ok(tile);
  return new TextDecoder().decode(tile.data);
}

test('the archive starts with the magic number that MapLibre Native checks', () => {
  assert.equal(bytes.toString('latin1', 0, 8), 'PMTiles\x03');
});

test("the header's bounds contain the stops and their surroundings", () => {
  assert.ok(isInsideBounds(toGeographicPoint([-5000, 5000]), bounds));
});

test("the header's bounds exclude a way that runs far beyond the stops", () => {
  assert.ok(!isInsideBounds(toGeographicPoint([20_000, 0]), bounds));
});

test("the header's centre is the centre of the stops", () => {
  assert.deepEqual([header.centerLat, header.centerLon], [CENTER.lat, CENTER.lon]);
});

test('tiles of the maximum zoom contain street names', async () => {
  assert.match(await readCenterTileText(header.maxZoom), /Улица Мира/);
});

test('only tiles of the maximum zoom contain buildings', async () => {
  assert.match(await readCenterTileText(header.maxZoom), /building/);
  assert.doesNotMatch(await readCenterTileText(header.maxZoom - 1), /building/);
});

test("the glyphs cover the script of the city's names", async () => {
  assert.ok(
    (await readdir(join(outputDirectory, 'basemap/glyphs/Inter-Medium'))).includes('1024-1279.pbf'),
  );
});
