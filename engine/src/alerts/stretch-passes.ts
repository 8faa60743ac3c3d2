import {
  type Bounds,
  calculateBearingDegrees,
  calculateBounds,
  createPolyline,
  getPointAlong,
  offsetPoint,
  PATH_TOLERANCE_M,
  type Polyline,
  type PolylineRange,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';

import { getBearingAlong } from '../streets/line-locator.ts';
import { type BusStreets, isParallel } from './bus-streets.ts';
import type { ClosedStretch } from './closed-stretch.ts';

const SAMPLE_INTERVAL_M = 5;
/** A shorter overlap is a bus that turns at a corner of the stretch. */
const MIN_PASS_LENGTH_M = 30;
const MAX_SAMPLE_GAP_M = 30;
/** Passes that are closer than this along a path share one detour. */
const MIN_PASS_SEPARATION_M = 500;
/** The bounds of a stretch are extended by this margin, which includes its other carriageways. */
const BOUNDS_MARGIN_M = 100;

function mergeRanges(ranges: readonly PolylineRange[], maxGapM: number): PolylineRange[] {
  const mergedRanges: PolylineRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.fromM - previous.toM <= maxGapM) {
      mergedRanges.splice(-1, 1, { fromM: previous.fromM, toM: range.toM });
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

export function getStretchBounds(stretch: ClosedStretch): Bounds {
  const corners = stretch.street.shape.flatMap((coordinate) =>
    [-BOUNDS_MARGIN_M, BOUNDS_MARGIN_M].map((marginM) =>
      offsetPoint(toPoint(coordinate), { northM: marginM, eastM: marginM }),
    ),
  );
  return calculateBounds(corners);
}

function isOverlapping(left: Bounds, right: Bounds): boolean {
  return (
    left.north >= right.south &&
    left.south <= right.north &&
    left.east >= right.west &&
    left.west <= right.east
  );
}

/** Finds the ranges of `path` that run along `stretch`. A path that only crosses it has none. */
export function findStretchPasses(
  streets: BusStreets,
  stretch: ClosedStretch,
  path: Polyline,
): PolylineRange[] {
  const bounds = getStretchBounds(stretch);
  const edgePaths = [...stretch.edges].map((edge) => streets.getEdgePolyline(edge));
  const samples = path.segments
    .filter(({ from, to }) => isOverlapping(calculateBounds([from, to]), bounds))
    .flatMap(({ from, to, startM, lengthM }) =>
      Array.from({ length: Math.ceil(lengthM / SAMPLE_INTERVAL_M) }, (_, index) => ({
        pathM: startM + index * SAMPLE_INTERVAL_M,
        bearing: calculateBearingDegrees(from, to),
      })),
    )
    .filter(({ pathM, bearing }) => {
      const point = getPointAlong(path, pathM);
      return edgePaths.some((edgePath) => {
        const { alongM, offsetM } = projectOntoPolyline(edgePath, point);
        const isBeside = offsetM <= PATH_TOLERANCE_M && alongM > 0 && alongM < edgePath.lengthM;
        return isBeside && isParallel(bearing, getBearingAlong(edgePath, alongM));
      });
    })
    .map(({ pathM }) => ({ fromM: pathM, toM: pathM }));

  const minLengthM = Math.min(MIN_PASS_LENGTH_M, createPolyline(stretch.street.shape).lengthM / 2);
  const passes = mergeRanges(samples, MAX_SAMPLE_GAP_M).filter(
    ({ fromM, toM }) => toM - fromM >= minLengthM,
  );
  return mergeRanges(passes, MIN_PASS_SEPARATION_M);
}
