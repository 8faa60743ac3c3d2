import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildDetouredGeometry, spliceDetours } from './detour-path.ts';
import { type Coordinate, METERS_PER_LATITUDE_DEGREE, toPoint } from './geo.ts';

/** `positions` lists east and north offsets in meters, as in `'0,0 100,0'`. */
function parsePath(positions: string) {
  return positions.split(' ').map((position): Coordinate => {
    const [eastM, northM] = position.split(',').map(Number);
    return [northM / METERS_PER_LATITUDE_DEGREE, eastM / METERS_PER_LATITUDE_DEGREE];
  });
}

function formatPath(coordinates: readonly Coordinate[]) {
  const toMeters = (degrees: number) => Math.round(degrees * METERS_PER_LATITUDE_DEGREE);
  return coordinates.map(([lat, lon]) => `${toMeters(lon)},${toMeters(lat)}`).join(' ');
}

function listSections(path: string, detours: string[]) {
  return spliceDetours(parsePath(path), detours.map(parsePath)).map(({ isDetour, coordinates }) =>
    isDetour ? 'detour' : formatPath(coordinates),
  );
}

const STRAIGHT_PATH = '0,0 1000,0';
const FIRST_DETOUR = '200,0 200,100 400,100 400,0';
const SECOND_DETOUR = '600,0 600,100 800,100 800,0';

describe('spliceDetours', () => {
  test('a detour replaces its segment', () => {
    assert.deepEqual(listSections(STRAIGHT_PATH, [FIRST_DETOUR]), [
      '0,0 200,0',
      'detour',
      '400,0 1000,0',
    ]);
  });

  test('two detours on one line appear in travel order', () => {
    const sections = listSections(STRAIGHT_PATH, [SECOND_DETOUR, FIRST_DETOUR]);

    assert.deepEqual(sections, ['0,0 200,0', 'detour', '400,0 600,0', 'detour', '800,0 1000,0']);
  });

  test('a detour on an out-and-back loop replaces only the pass in its direction', () => {
    const sections = listSections('0,0 1000,0 0,0', ['400,0 400,100 200,100 200,0']);

    assert.deepEqual(sections, ['0,0 1000,0 400,0', 'detour', '200,0 0,0']);
  });

  test('a detour replaces both passes of a loop that uses its street twice', () => {
    const sections = listSections('0,0 500,0 500,-300 100,-300 100,0 1000,0', [FIRST_DETOUR]);

    assert.equal(sections.filter((section) => section === 'detour').length, 2);
  });

  test('a detour that overlaps an earlier one is omitted', () => {
    const sections = listSections(STRAIGHT_PATH, [FIRST_DETOUR, '300,0 300,-100 500,-100 500,0']);

    assert.deepEqual(sections, ['0,0 200,0', 'detour', '400,0 1000,0']);
  });

  test('a detour that does not meet the path is omitted', () => {
    assert.deepEqual(listSections(STRAIGHT_PATH, ['200,500 400,500']), [STRAIGHT_PATH]);
  });
});

describe('buildDetouredGeometry', () => {
  const detourShapes = [parsePath(FIRST_DETOUR)];
  const temporaryStop = toPoint(parsePath('300,100')[0]);

  test('a ride from a temporary stop starts inside the detour', () => {
    const ride = {
      geometry: parsePath('300,0 1000,0'),
      detourShapes,
      temporaryFrom: temporaryStop,
    };

    assert.equal(formatPath(buildDetouredGeometry(ride)), '300,100 400,100 400,0 1000,0');
  });

  test('a ride to a temporary stop ends inside the detour', () => {
    const ride = { geometry: parsePath('0,0 300,0'), detourShapes, temporaryTo: temporaryStop };

    assert.equal(formatPath(buildDetouredGeometry(ride)), '0,0 200,0 200,100 300,100');
  });
});
