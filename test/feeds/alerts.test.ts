import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  alertDraftSchema,
  calculateDistanceMeters,
  createPolyline,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';
import { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { prepareAlert } from '@ochava/engine/alerts/prepare-alert.ts';
import { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import { getWayCoordinates } from '@ochava/server/city/osm/osm-elements.ts';
import { readOsmExtract } from '@ochava/server/city/osm/read-osm-extract.ts';

import { getDataPath, loadRealCity } from './real-data.ts';

describe('Rosario: a detour of line 120 through Catamarca', async () => {
  const city = await loadRealCity('rosario');
  const network = new LineNetwork(city);
  const geography = {
    network,
    streetRouter: new StreetRouter(city.streetGraph),
    placeIndex: new PlaceIndex(city),
  };
  const draft = alertDraftSchema.parse({
    kind: 'detour',
    title: 'Obras en Jujuy',
    lineIds: ['120'],
    directionId: 1,
    waypoints: ['Catamarca y España', 'Catamarca y Moreno'],
  });
  const { affectedSegments } = prepareAlert(draft, geography).impact;

  test('skips only stop 4503', () => {
    const closedStopIds = affectedSegments.flatMap((segment) => segment.closedStopIds);

    assert.deepEqual(
      closedStopIds.map((id) => network.getStop(id)?.code),
      ['4503'],
    );
  });

  test('follows each one-way street of the OSM file in its direction', async () => {
    const detour = createPolyline(affectedSegments[0].shape ?? []);
    const extract = await readOsmExtract(
      getDataPath('cities/rosario/city.osm.pbf'),
      (tags) => tags.oneway === 'yes' && tags.highway !== 'cycleway',
    );

    // Each value is the distance that the detour advances along one segment of a one-way street.
    const advancesM = extract.ways.flatMap((way) => {
      const points = getWayCoordinates(extract, way).map(toPoint);
      return points.slice(1).flatMap((point, index) => {
        const [from, to] = [points[index], point].map((end) => projectOntoPolyline(detour, end));
        const isOnDetour =
          Math.max(from.offsetM, to.offsetM) < 8 &&
          calculateDistanceMeters(points[index], point) > 20;
        return isOnDetour ? to.alongM - from.alongM : [];
      });
    });

    assert.ok(advancesM.length >= 6, `only ${advancesM.length} one-way segments lie on the detour`);
    assert.deepEqual(
      advancesM.filter((advanceM) => advanceM < 0),
      [],
    );
  });
});
