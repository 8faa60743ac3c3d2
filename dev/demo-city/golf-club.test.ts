import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { calculateDistanceMeters } from '@ochava/contract';
import { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import { importOsm } from '@ochava/server/city/osm/import-osm.ts';

import { DEMO_CITY } from './city-profile.ts';
import { createGolfClubFeatures } from './golf-club.ts';
import { encodeOsmPbf } from './osm-pbf.ts';
import { toGeographicPoint } from './projection.ts';
import { createStreetNetwork } from './street-network.ts';

const features = createGolfClubFeatures(createStreetNetwork());
const directory = await mkdtemp(join(tmpdir(), 'golf-club-'));
await writeFile(join(directory, 'city.osm.pbf'), encodeOsmPbf(features));
const { gazetteer } = await importOsm(join(directory, 'city.osm.pbf'), DEMO_CITY.countryCode);
await rm(directory, { recursive: true });
const placeIndex = new PlaceIndex({ gazetteer, stops: [], city: DEMO_CITY });

test('the golf club is found at its entrance', () => {
  const [entrance] = features.find(({ tags }) => tags.entrance).path;
  const [club] = placeIndex.searchPlaces('evergreen golf club');

  assert.ok(calculateDistanceMeters(club, toGeographicPoint(entrance)) < 1);
});

test('the corner at the roundabout is found with its number in words', () => {
  assert.equal(
    placeIndex.findIntersection('seven oaks and fairway').name,
    '7 Oaks Road & Fairway Lane',
  );
});
