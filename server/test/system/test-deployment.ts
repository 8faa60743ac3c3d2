import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after } from 'node:test';

import { DEMO_CITY } from '../../../dev/demo-city/city-profile.ts';
import { encodeOsmPbf } from '../../../dev/demo-city/osm-pbf.ts';
import { createApplication } from '../../src/application.ts';
import { buildCity } from '../../src/city/build-city.ts';
import { readConfiguration } from '../../src/core/configuration.ts';
import { MINIMAL_FEED, writeGtfsArchive } from '../gtfs-files.ts';
import { createTemporaryDirectory } from '../temporary-directory.ts';
import { TEST_HASH_SECRET } from '../test-city.ts';
import { createTestDatabase } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';

const { center } = DEMO_CITY;
const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');

export const ARRIVALS_URL = '/arrivals?stopId=A&startTime=2026-01-15T07:50:00Z';
export const PLAN_REQUEST = {
  origin: center,
  destination: { lat: center.lat + 0.04, lon: center.lon },
  departAt: '2026-01-15T07:50:00Z',
};
export const CUT_DRAFT = { kind: 'cut', title: 'Line suspended', lineIds: ['R'] };

export function createTaxiOrder(phone = '+12025550100') {
  return { id: crypto.randomUUID(), pickupLat: center.lat, pickupLon: center.lon, phone };
}

/** Builds a city with one street that runs north from the center, and one line along it. */
export async function buildOneLineCity(stopSpacingDegrees = 0.02) {
  const cityDirectory = createTemporaryDirectory();
  const stopRows = ['A', 'B', 'C'].map(
    (id, index) => `${id},Stop ${id},${center.lat + index * stopSpacingDegrees},${center.lon}`,
  );
  writeGtfsArchive(
    {
      ...MINIMAL_FEED,
      'calendar.txt': MINIMAL_FEED['calendar.txt'].replace('20261231', '20991231'),
      'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...stopRows].join('\n'),
    },
    cityDirectory,
  );
  const street = {
    path: [
      [0, -100],
      [0, 2000],
      [0, 5000],
    ] as const,
    tags: { highway: 'residential', name: 'Main Street' },
  };
  await writeFile(path.join(cityDirectory, 'city.osm.pbf'), encodeOsmPbf([street]));
  const settings = { ...DEMO_CITY, fareRules: { ...DEMO_CITY.fareRules, lineFareIds: {} } };
  await writeFile(path.join(cityDirectory, 'city.json'), JSON.stringify(settings));

  const outputDirectory = path.join(createTemporaryDirectory(), 'build');
  await buildCity({ cityDirectory, outputDirectory });
  return outputDirectory;
}

/** Creates a database and a city build, on which a test file starts complete servers. */
export async function createTestDeployment() {
  const database = await createTestDatabase();
  const environment = {
    DATABASE_URL: String(database.pool.options.connectionString),
    CITY_BUILD_DIRECTORY: await buildOneLineCity(),
    CARD_HASH_SECRET: TEST_HASH_SECRET,
    PLANNER_WORKER_COUNT: '1',
    HOST: '127.0.0.1',
    PORT: '0',
  };

  async function startReplica(overrides: Record<string, string> = {}) {
    const configuration = readConfiguration({ ...environment, LOG_LEVEL: 'silent', ...overrides });
    const server = await createApplication(configuration);
    after(() => server.close());
    return server;
  }

  async function startServerProcess() {
    const child = spawn(process.execPath, [MAIN_PATH], {
      env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    after(() => child.kill('SIGKILL'));
    const exit = once(child, 'exit');
    let log = '';
    child.stdout.on('data', (chunk) => (log += chunk));

    const findUrl = () => /Server listening at (http[^"]+)"/.exec(log)?.[1];
    await waitUntil(() => findUrl() !== undefined);
    return { child, exit, url: String(findUrl()), getLog: () => log };
  }

  return { database, databaseUrl: environment.DATABASE_URL, startReplica, startServerProcess };
}
