import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  calculateDistanceMeters,
  createPolyline,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';
import { getWayCoordinates } from '@ochava/server/city/osm/osm-elements.ts';
import { readOsmExtract } from '@ochava/server/city/osm/read-osm-extract.ts';

import { createDetourEvaluator } from './detour-evaluator.ts';
import { getDataPath, loadRealCity } from './real-data.ts';

describe('Rosario: a detour of line 120 through Catamarca', async () => {
  const city = await loadRealCity('rosario');
  const evaluateDetour = createDetourEvaluator(city);
  const draft = {
    lineIds: ['120'],
    directionId: 1,
    waypoints: ['Catamarca y España', 'Catamarca y Moreno'],
  };
  const { affectedSegments } = (await evaluateDetour(draft)).impact;

  test('is refused for the opposite direction', async () => {
    await assert.rejects(evaluateDetour({ ...draft, directionId: 0 }), {
      reason: 'wrongDirection',
    });
  });

  for (const street of ['Balcarce', 'Rodriguez']) {
    test(`is refused if it ends at ${street}, which is one-way away from the line`, async () => {
      const waypoints = ['Catamarca y España', `Catamarca y ${street}`];

      await assert.rejects(evaluateDetour({ ...draft, waypoints }), { field: 'waypoints.1' });
    });
  }

  test('skips only stop 4503', () => {
    const closedStopIds = affectedSegments.flatMap((segment) => segment.closedStopIds);

    assert.deepEqual(
      closedStopIds.map((id) => city.stops.find((stop) => stop.id === id)?.code),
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
