import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createBusNetwork } from './bus-network.ts';
import { DEMO_CITY } from './city-profile.ts';
import { encodeGtfsFeed } from './gtfs-feed.ts';
import { createPlacesCsv } from './local-places.ts';
import { createOsmFeatures } from './osm-features.ts';
import { encodeOsmPbf } from './osm-pbf.ts';
import {
  createParkingGeoJson,
  createRechargePointsCsv,
  createStationInformation,
} from './service-points.ts';
import { createStreetNetwork } from './street-network.ts';

/** Writes the demo city's input files. Every run writes the same bytes. */
export async function writeDemoCity(cityDirectory: string): Promise<void> {
  const network = createStreetNetwork();
  const contentByFileName = {
    'city.json': JSON.stringify(DEMO_CITY, null, 2),
    'city.osm.pbf': encodeOsmPbf(createOsmFeatures(network)),
    'gtfs.zip': encodeGtfsFeed(createBusNetwork(network)),
    'places.csv': createPlacesCsv(),
    'recharge-points.csv': createRechargePointsCsv(network),
    'parking.geojson': JSON.stringify(createParkingGeoJson(network)),
    'gbfs/station_information.json': JSON.stringify(createStationInformation(network), null, 2),
  };
  await mkdir(path.join(cityDirectory, 'gbfs'), { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(cityDirectory, fileName), content);
  }
}
