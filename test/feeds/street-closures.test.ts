import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  calculateDistanceMeters,
  createPolyline,
  getPointAlong,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';
import { iterateLinePaths } from '@ochava/engine/alerts/line-paths.ts';
import { getArcCoordinates, getArcLengthM } from '@ochava/engine/streets/street-graph.ts';
import { getWayCoordinates } from '@ochava/server/city/osm/osm-elements.ts';
import { readOsmExtract } from '@ochava/server/city/osm/read-osm-extract.ts';

import { createRandom } from '../../benchmark/random.ts';
import { createDetourEvaluator } from './detour-evaluator.ts';
import { getDataPath, loadRealCity } from './real-data.ts';
import { assertSuccessRate } from './success-rate.ts';

const STRETCH_COUNT = 200;
const MAX_BLOCK_LENGTH_M = 250;
/** A detour's shape is simplified with a tolerance of 2 m. */
const DETOUR_TOLERANCE_M = 2.5;
const LINE_TOLERANCE_M = 15;
const ROAD_PATTERN = /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential)/;

/** Returns whether `path` drives from `from` to `to` in a straight line, within `toleranceM`. */
function isDriven(path, from, to, toleranceM) {
  const [start, end] = [from, to].map((point) => projectOntoPolyline(path, point));
  const distanceM = calculateDistanceMeters(from, to);
  return (
    Math.max(start.offsetM, end.offsetM) <= toleranceM &&
    Math.abs(end.alongM - start.alongM - distanceM) <= distanceM / 10
  );
}

/** Returns whether `path` runs along 50 m of `stretch`, in either direction. */
function isStretchUsed(path, stretch, toleranceM) {
  for (let alongM = 10; alongM + 60 <= stretch.lengthM; alongM += 20) {
    const [from, to] = [alongM, alongM + 50].map((pointM) => getPointAlong(stretch, pointM));
    if (isDriven(path, from, to, toleranceM) || isDriven(path, to, from, toleranceM)) return true;
  }
  return false;
}

/** Lists each run of three consecutive corners of a named OSM way as a two-block stretch. */
function listTwoBlockStretches(extract) {
  const roads = extract.ways
    .filter(({ tags }) => tags.name)
    .map((way) => ({ name: way.tags.name, coordinates: getWayCoordinates(extract, way) }));
  const roadsByNode = Map.groupBy(
    roads.flatMap(({ name, coordinates }) => coordinates.map((node) => ({ name, node }))),
    ({ node }) => String(node),
  );
  return roads.flatMap(({ name, coordinates }) => {
    const cornerIndexes = coordinates.flatMap((node, index) =>
      roadsByNode.get(String(node)).some((road) => road.name !== name) ? index : [],
    );
    return cornerIndexes.slice(2).flatMap((endIndex, index) => {
      const corners = cornerIndexes.slice(index, index + 3).map((corner) => coordinates[corner]);
      const hasTwoBlocks = [0, 1]
        .map((block) =>
          calculateDistanceMeters(toPoint(corners[block]), toPoint(corners[block + 1])),
        )
        .every((lengthM) => lengthM > 60 && lengthM < MAX_BLOCK_LENGTH_M);
      const path = createPolyline(coordinates.slice(cornerIndexes[index], endIndex + 1));
      return hasTwoBlocks ? { name, ends: [corners[0], corners[2]], path } : [];
    });
  });
}

describe(`Rosario: ${STRETCH_COUNT} closed two-block stretches`, async () => {
  const city = await loadRealCity('rosario');
  const evaluateDetour = createDetourEvaluator(city);
  const extract = await readOsmExtract(getDataPath('cities/rosario/city.osm.pbf'), (tags) =>
    ROAD_PATTERN.test(tags.highway ?? ''),
  );
  const linePaths = [...iterateLinePaths(city.timetable, city.city.bounds)].map((line) => ({
    ...line,
    path: createPolyline(line.shape),
  }));

  const random = createRandom(22);
  const candidates = listTwoBlockStretches(extract);
  const closures = [];
  while (closures.length < STRETCH_COUNT) {
    const [stretch] = candidates.splice(random.generateInteger(0, candidates.length - 1), 1);
    const passingLines = linePaths
      .filter(
        ({ path }) =>
          projectOntoPolyline(path, stretch.path.start).offsetM < 2 * MAX_BLOCK_LENGTH_M,
      )
      .filter(({ path }) => isStretchUsed(path, stretch.path, LINE_TOLERANCE_M));
    if (passingLines.length === 0) continue;
    const { directions } = await evaluateDetour({ closedStreet: stretch.ends });
    closures.push({
      ...stretch,
      label: `${stretch.name} ${stretch.ends.join(' ')}`,
      passingLines,
      directions,
    });
  }
  const detours = closures.flatMap(({ label, path: stretch, directions }) =>
    directions.flatMap(({ lineId, detours }) =>
      detours.map(({ shape }) => ({
        label: `line ${lineId} at ${label}`,
        stretch,
        path: createPolyline(shape),
      })),
    ),
  );

  function listDetourLabels(isFaulty) {
    return detours.filter(isFaulty).map(({ label }) => label);
  }

  test('every passing line and direction is found', () => {
    const missedLines = closures.flatMap(({ label, passingLines, directions }) =>
      passingLines
        .filter(
          (line) =>
            !directions.some(
              ({ lineId, directionId }) =>
                lineId === line.lineId && directionId === line.directionId,
            ),
        )
        .map(({ lineId }) => `line ${lineId} at ${label}`),
    );

    assert.deepEqual(missedLines, []);
  });

  test('at least 95% of the lines get a detour', (context) => {
    const cases = closures.flatMap(({ label, directions }) =>
      directions.map(({ lineId, outcome }) => ({
        label: `line ${lineId} at ${label}`,
        isPassed: outcome === 'detour',
      })),
    );

    assertSuccessRate(context, cases, 0.95);
  });

  test('no detour uses the closed stretch', () => {
    assert.deepEqual(
      listDetourLabels(({ path, stretch }) => isStretchUsed(path, stretch, 5)),
      [],
    );
  });

  test('no detour drives against a one-way street of the OSM file', () => {
    const oneWaySegments = extract.ways
      .filter(({ tags }) => tags.oneway === 'yes' && !tags['oneway:bus'] && !tags['oneway:psv'])
      .flatMap((way) => createPolyline(getWayCoordinates(extract, way)).segments)
      .filter(({ lengthM }) => lengthM > 20);
    const isAgainstOneWay = ({ path }) =>
      oneWaySegments
        .filter(({ from }) => Math.abs(from.lat - path.start.lat) * 110_000 < path.lengthM)
        .some(({ from, to }) => isDriven(path, to, from, DETOUR_TOLERANCE_M));

    assert.deepEqual(listDetourLabels(isAgainstOneWay), []);
  });

  test('no detour makes a forbidden turn', () => {
    const { streetGraph } = city;
    const forbiddenPaths = streetGraph.forbiddenTurns.bus.map((arcs) => {
      const path = createPolyline(arcs.flatMap((arc) => getArcCoordinates(streetGraph, arc)));
      const [firstM, lastM] = [arcs[0], arcs.at(-1)].map((arc) => getArcLengthM(streetGraph, arc));
      // These are a point before the turn, its first junction, its last junction and a point after it.
      const positionsM = [
        Math.max(0, firstM - 15),
        firstM,
        path.lengthM - lastM,
        path.lengthM - lastM + Math.min(15, lastM),
      ];
      return {
        points: positionsM.map((alongM) => getPointAlong(path, alongM)),
        lengthM: positionsM[3] - positionsM[0],
      };
    });
    const hasForbiddenTurn = ({ path }) =>
      forbiddenPaths.some(({ points, lengthM }) => {
        const projections = points.map((point) => projectOntoPolyline(path, point));
        return (
          projections.every(({ offsetM }) => offsetM <= DETOUR_TOLERANCE_M) &&
          Math.abs(projections[3].alongM - projections[0].alongM - lengthM) < 5
        );
      });

    assert.notEqual(forbiddenPaths.length, 0);
    assert.deepEqual(listDetourLabels(hasForbiddenTurn), []);
  });
});
