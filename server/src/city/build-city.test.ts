import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { DEMO_CITY } from '../../../dev/demo-city/city-profile.ts';
import { encodeOsmPbf } from '../../../dev/demo-city/osm-pbf.ts';
import { type GtfsFiles, MINIMAL_FEED, writeGtfsArchive } from '../../test/gtfs-files.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { MANIFEST_FILE_NAME } from '../core/city-build/build-manifest.ts';
import { loadCity } from '../core/city-build/load-city.ts';
import { buildCity } from './build-city.ts';
import { importOsm } from './osm/import-osm.ts';

const { center } = DEMO_CITY;
const SETTINGS = {
  name: 'Test City',
  countryCode: 'US',
  currency: 'USD',
  center,
  fares: [{ id: 'bus', name: 'Standard', amount: 2, validity: '60 minutes' }],
  fareRules: { busFareId: 'bus', transferWindowMin: 60, freeTransferCount: 1 },
};

/** Writes a city of one street and three stops. */
function writeCity(settings: object = {}, files: GtfsFiles = {}) {
  const cityDirectory = createTemporaryDirectory();
  const stopRows = ['A', 'B', 'C'].map(
    (id, index) => `${id},${center.lat + index / 1000},${center.lon}`,
  );
  const street = {
    path: [
      [0, 0],
      [10, 300],
    ] as const,
    tags: { highway: 'residential', name: 'Main Street' },
  };
  writeGtfsArchive(
    {
      ...MINIMAL_FEED,
      'stops.txt': ['stop_id,stop_lat,stop_lon', ...stopRows].join('\n'),
      ...files,
    },
    cityDirectory,
  );
  writeFileSync(join(cityDirectory, 'city.osm.pbf'), encodeOsmPbf([street]));
  writeFileSync(join(cityDirectory, 'city.json'), JSON.stringify({ ...SETTINGS, ...settings }));
  return { cityDirectory, outputDirectory: join(createTemporaryDirectory(), 'build') };
}

function writePreviousBuild(outputDirectory: string) {
  mkdirSync(outputDirectory);
  writeFileSync(join(outputDirectory, MANIFEST_FILE_NAME), '{ "formatVersion": 0 }');
}

function runBuildCommand(files: GtfsFiles) {
  const { cityDirectory, outputDirectory } = writeCity({}, files);
  const scriptPath = join(import.meta.dirname, '../cli/build-city.ts');
  return String(execFileSync(process.execPath, [scriptPath, cityDirectory, outputDirectory]));
}

async function buildAndLoadCity(directories = writeCity()) {
  await buildCity(directories);
  return loadCity(directories.outputDirectory);
}

test('replaces a previous build', async () => {
  const directories = writeCity();
  writePreviousBuild(directories.outputDirectory);

  const { lines } = await buildAndLoadCity(directories);

  assert.deepEqual(lines[0].stopIds, ['A', 'B', 'C']);
});

test('the arrays that planner workers receive load into shared memory', async () => {
  const { timetable, streetGraph, footpaths } = await buildAndLoadCity();

  const arrays = [timetable.data.arrivalOffsets, streetGraph.edgeGeometry, footpaths.starts];
  assert.ok(arrays.every(({ buffer }) => buffer instanceof SharedArrayBuffer));
});

test('the loaded street graph equals the imported one, with its spatial index', async () => {
  const directories = writeCity();
  const imported = await importOsm(join(directories.cityDirectory, 'city.osm.pbf'), 'US');

  const { streetGraph } = await buildAndLoadCity(directories);

  assert.deepEqual(streetGraph, imported.streetGraph);
});

test('the command reports skipped rows', () => {
  const output = runBuildCommand({
    'stop_times.txt': `${MINIMAL_FEED['stop_times.txt']}\nT,8.30,8.30,A,4`,
  });

  assert.match(output, /1 invalid rows skipped/);
  assert.match(output, /Warning: stop_times.txt line 5: arrival_time "8.30" is not HH:MM:SS/);
});

test('the command reports an expired timetable', () => {
  const output = runBuildCommand({
    'calendar.txt': MINIMAL_FEED['calendar.txt'].replaceAll('2026', '2020'),
  });

  assert.match(output, /Warning: the timetable expired on 2020-12-31/);
});

const MISPLACED_STOP_FILES = {
  'stops.txt': [
    'stop_id,stop_lat,stop_lon',
    `A,${center.lat},${center.lon}`,
    `B,${center.lat + 0.001},${center.lon}`,
    `C,${-center.lat},${center.lon}`,
  ].join('\n'),
};

test('reports a stop that is far from the center', async () => {
  const { warnings } = await buildCity(writeCity({}, MISPLACED_STOP_FILES));

  assert.match(warnings.join(), /check stop_lat and stop_lon of "C"/);
});

test('a stop that is far from the center does not widen the bounds', async () => {
  const { city } = await buildAndLoadCity(writeCity({}, MISPLACED_STOP_FILES));

  assert.deepEqual([city.bounds.south, city.bounds.north], [center.lat, center.lat + 0.001]);
});

test('reports an OSM extract of another area', async () => {
  const directories = writeCity();
  const distantStreet = {
    path: [
      [5000, 0],
      [5000, 300],
    ] as const,
    tags: { highway: 'residential' },
  };
  writeFileSync(join(directories.cityDirectory, 'city.osm.pbf'), encodeOsmPbf([distantStreet]));

  const { warnings } = await buildCity(directories);

  assert.match(warnings.join(), /3 of 3 stops have no street within 300 m/);
});

test('a failure in a later step leaves only the previous build', async () => {
  const directories = writeCity();
  writePreviousBuild(directories.outputDirectory);
  writeFileSync(join(directories.cityDirectory, 'city.osm.pbf'), 'garbage');

  await assert.rejects(buildCity(directories), { name: 'CityInputError' });

  assert.deepEqual(readdirSync(dirname(directories.outputDirectory), { recursive: true }), [
    'build',
    join('build', MANIFEST_FILE_NAME),
  ]);
});

test('refuses to replace a directory that is not a build', async () => {
  const { cityDirectory } = writeCity();

  await assert.rejects(
    buildCity({ cityDirectory, outputDirectory: cityDirectory }),
    /neither empty nor a city build/,
  );
});

test('names a missing input file', async () => {
  const directories = writeCity();
  rmSync(join(directories.cityDirectory, 'city.osm.pbf'));

  await assert.rejects(buildCity(directories), /city.osm.pbf: is missing/);
});

for (const [name, settings, expectedMessage] of [
  ['an unknown currency', { currency: 'PESO' }, /city.json: currency "PESO" is invalid/],
  [
    'an unknown fare',
    { fareRules: { ...SETTINGS.fareRules, bikeFareId: 'x' } },
    /fareRules.bikeFareId "x"/,
  ],
  ['a duplicate fare', { fares: [...SETTINGS.fares, ...SETTINGS.fares] }, /fares.1.id "bus"/],
  [
    'a center far from the stops',
    { center: { lat: 0, lon: 0 } },
    /city.json: center .* from the city/,
  ],
] as const) {
  test(`refuses ${name} in city.json`, () =>
    assert.rejects(buildCity(writeCity(settings)), expectedMessage));
}
