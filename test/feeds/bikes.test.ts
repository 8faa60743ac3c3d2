import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';

import { bikeStationSchema } from '@ochava/contract';
import { startBikeFeed } from '@ochava/server/features/bikes/bike-feed.ts';

import { startFeedServer } from '../../server/test/feed-server.ts';
import { getDataPath } from './real-data.ts';

const FEED_PATHS = [
  ...readdirSync(getDataPath('gbfs')).map((name) => `gbfs/${name}`),
  'cities/rosario/gbfs',
];

/** Every address is relative, so that no request leaves the loopback server. */
function readDiscoveryFile(directory: string) {
  const filePath = join(directory, 'gbfs.json');
  if (!existsSync(filePath)) {
    const feeds = readdirSync(directory).map((url) => ({ name: basename(url, '.json'), url }));
    return { data: { en: { feeds } } };
  }
  return JSON.parse(readFileSync(filePath, 'utf8'), (key, value) =>
    key === 'url' ? `${basename(value, '.json')}.json` : value,
  );
}

async function pollStations(directory: string) {
  const baseUrl = await startFeedServer((request, response) => {
    const filePath = join(directory, basename(request.url ?? ''));
    if (request.url === '/gbfs.json') response.end(JSON.stringify(readDiscoveryFile(directory)));
    else if (existsSync(filePath)) response.end(readFileSync(filePath));
    else response.writeHead(404).end();
  });
  const bikeFeed = startBikeFeed(`${baseUrl}/gbfs.json`, { countryCode: 'US' });
  after(() => bikeFeed.stop());
  await bikeFeed.firstPoll;
  assert.equal(bikeFeed.getStatus().error, null);
  return bikeStationSchema.array().parse(bikeFeed.getValue()?.stations);
}

for (const feedPath of FEED_PATHS) {
  const directory = getDataPath(feedPath);
  const readRawStations = (fileName: string) =>
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')).data.stations;
  const expectedCount = readRawStations('station_information.json').length;

  test(`${feedPath} has ${expectedCount} stations`, async () => {
    assert.equal((await pollStations(directory)).length, expectedCount);
  });

  test(`${feedPath} has the published counts at each installed station`, async () => {
    const stationsById = new Map(
      (await pollStations(directory)).map((station) => [station.id, station]),
    );

    for (const status of readRawStations('station_status.json')) {
      if (!status.is_installed) continue;
      assert.partialDeepStrictEqual(stationsById.get(status.station_id), {
        bikes: status.num_bikes_available ?? status.num_vehicles_available,
        docks: status.num_docks_available,
      });
    }
  });
}
