import { isInsidePolygon } from '@ochava/contract';

import { createSmoothRing, offsetPath } from './curves.ts';
import {
  calculateDotProduct,
  findMinimum,
  getDirection,
  interpolateSegment,
  type Vector,
} from './geometry.ts';
import {
  DRIVE_OFFSET_M,
  type Park,
  RAILWAY,
  RIVER_CENTER_LINE,
  URBAN_OUTLINE,
  WOODS,
} from './layout.ts';
import type { OsmFeature } from './osm-pbf.ts';
import { calculateVertexMean, type Polygon, toClosedPath } from './polygons.ts';
import { createRandomGenerator } from './random.ts';

const RIVER_NAME = 'Alder River';
const PARK_ENTRANCE_COUNT = 7;
const FOOTWAY_TAGS = { highway: 'footway' };

/** Creates the river with a park on each bank, the woods and the railway. */
export function createLandscapeFeatures(): OsmFeature[] {
  const westBank = offsetPath(RIVER_CENTER_LINE, (index) => -120 - 24 * Math.sin(index / 4));
  const eastBank = offsetPath(RIVER_CENTER_LINE, (index) => 125 + 26 * Math.sin(index / 5 + 2));
  return [
    {
      path: joinPaths(westBank, eastBank),
      tags: { natural: 'water', water: 'river', name: RIVER_NAME },
    },
    { path: RIVER_CENTER_LINE, tags: { waterway: 'river', name: RIVER_NAME } },
    createWaterfront('Waterfront Park', westBank, -DRIVE_OFFSET_M),
    createWaterfront('Towpath Park', eastBank, DRIVE_OFFSET_M),
    ...WOODS.map(createWood),
    { path: RAILWAY, tags: { railway: 'rail', usage: 'main' } },
  ];
}

/**
 * Creates a park that fills `block`, with a loop path, access paths and a lake if `lakeName` is
 * set.
 */
export function createParkFeatures({ name, lakeName }: Park, block: Polygon): OsmFeature[] {
  const drawNumber = createRandomGenerator();
  const center = calculateVertexMean(block);
  const scalePosition = (to: Vector, ratio: number): Vector =>
    interpolateSegment({ from: center, to }, ratio);
  const accessPaths = findEntrances(block, center).map((entrance) => ({
    entrance,
    loopPoint: scalePosition(entrance, drawNumber(0.55, 0.75)),
  }));
  const loopPoints = accessPaths.map(({ loopPoint }) => loopPoint);

  const features: OsmFeature[] = [
    { path: toClosedPath(block), tags: { leisure: 'park', name } },
    { path: toClosedPath(createSmoothRing(loopPoints)), tags: FOOTWAY_TAGS },
    ...accessPaths.map(({ entrance, loopPoint }) => ({
      path: lakeName ? [entrance, loopPoint] : [entrance, loopPoint, center],
      tags: FOOTWAY_TAGS,
    })),
  ];
  if (lakeName) {
    const shore = createSmoothRing(
      loopPoints.map((point) => scalePosition(point, drawNumber(0.4, 0.8))),
    );
    features.push({ path: toClosedPath(shore), tags: { natural: 'water', name: lakeName } });
  }
  return features;
}

/** Returns the vertices of `block` that lie nearest to evenly spaced bearings from `center`. */
function findEntrances(block: Polygon, center: Vector): Vector[] {
  const entrances = Array.from({ length: PARK_ENTRANCE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PARK_ENTRANCE_COUNT;
    const bearing: Vector = [Math.cos(angle), Math.sin(angle)];
    return findMinimum(
      block,
      (to) => -calculateDotProduct(getDirection({ from: center, to }), bearing),
    );
  });
  return [...new Set(entrances)];
}

/** Creates the park between a river bank and the street along it, inside `URBAN_OUTLINE`. */
function createWaterfront(
  name: string,
  bank: readonly Vector[],
  streetOffsetM: number,
): OsmFeature {
  const isUrban = (position: Vector): boolean => isInsidePolygon(position, URBAN_OUTLINE);
  const street = offsetPath(RIVER_CENTER_LINE, () => streetOffsetM);
  return {
    path: joinPaths(bank.filter(isUrban), street.filter(isUrban)),
    tags: { leisure: 'park', name },
  };
}

/** Returns the closed outline of the area between two parallel paths. */
function joinPaths(path: readonly Vector[], parallelPath: readonly Vector[]): Vector[] {
  return toClosedPath([...path, ...parallelPath.toReversed()]);
}

/** Gives `outline` an irregular edge. */
function createWood(outline: Polygon): OsmFeature {
  const drawNumber = createRandomGenerator();
  const controlPoints = outline.filter((_, index) => index % 4 === 0);
  const edge = createSmoothRing(offsetPath(controlPoints, () => drawNumber(-60, 170)));
  return { path: toClosedPath(edge), tags: { natural: 'wood' } };
}
