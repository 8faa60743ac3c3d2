import {
  calculateDistanceMeters,
  type Coordinate,
  type Point,
  toCoordinate,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { type PlanarPoint, projectToPlane } from './shape-geometry.ts';

/** The maximum distance between a stop and the shape at which the stop is matched to the shape. */
const MAX_STOP_OFFSET_M = 200;

interface VariantPath {
  readonly shape: readonly Coordinate[];
  /** The distance of each stop along `shape`. */
  readonly stopDistancesM: readonly number[];
}

interface StopMatch {
  readonly segmentIndex: number;
  /** The stop's projection onto the segment, or the stop's own position if `isOnShape` is false. */
  readonly point: Point;
  readonly isOnShape: boolean;
}

function calculateProjectionFraction(
  stop: PlanarPoint,
  from: PlanarPoint,
  to: PlanarPoint,
): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const dotProduct = (stop.x - from.x) * deltaX + (stop.y - from.y) * deltaY;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
}

function calculateLength(deltaX: number, deltaY: number): number {
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/**
 * Assigns a segment of `shape` to each stop, in order, with the least total offset (the Viterbi
 * algorithm). The nearest segment alone would be wrong where a route uses one street twice.
 */
function assignSegments(stops: readonly PlanarPoint[], shape: readonly PlanarPoint[]): number[] {
  const segmentCount = shape.length - 1;
  // For each segment, `costs` holds the least total offset with the previous stop assigned to that
  // segment, and `fractions` holds the position of that stop along the segment.
  const costs = new Float64Array(segmentCount);
  const fractions = new Float64Array(segmentCount);
  const predecessors = new Int32Array(stops.length * segmentCount);

  stops.forEach((stop, stopIndex) => {
    let bestEarlierCost = Infinity;
    let bestEarlierSegment = 0;
    let from = getItem(shape, 0);
    for (let segment = 0; segment < segmentCount; segment++) {
      const to = shape[segment + 1] ?? from;
      const deltaX = to.x - from.x;
      const deltaY = to.y - from.y;
      const fraction = calculateProjectionFraction(stop, from, to);
      const offsetM = calculateLength(
        from.x + deltaX * fraction - stop.x,
        from.y + deltaY * fraction - stop.y,
      );
      const previousCost = costs[segment] ?? 0;
      const backwardFraction = Math.max(0, (fractions[segment] ?? 0) - fraction);
      const sameSegmentCost = previousCost + backwardFraction * calculateLength(deltaX, deltaY);

      predecessors[stopIndex * segmentCount + segment] =
        sameSegmentCost < bestEarlierCost ? segment : bestEarlierSegment;
      costs[segment] = Math.min(sameSegmentCost, bestEarlierCost) + offsetM;
      fractions[segment] = fraction;
      if (previousCost < bestEarlierCost) {
        bestEarlierCost = previousCost;
        bestEarlierSegment = segment;
      }
      from = to;
    }
  });

  const segments: number[] = [];
  let segment = costs.indexOf(costs.reduce((least, cost) => Math.min(least, cost)));
  for (let stopIndex = stops.length - 1; stopIndex >= 0; stopIndex--) {
    segments.push(segment);
    segment = getItem(predecessors, stopIndex * segmentCount + segment);
  }
  return segments.reverse();
}

function matchStops(stops: readonly Point[], shape: readonly Point[]): StopMatch[] {
  const referenceLatitude = getItem(stops, 0).lat;
  const planarStops = projectToPlane(stops, referenceLatitude);
  const planarShape = projectToPlane(shape, referenceLatitude);
  let shapePosition = 0;
  return assignSegments(planarStops, planarShape).map((segmentIndex, stopIndex) => {
    const stop = getItem(planarStops, stopIndex);
    const from = getItem(planarShape, segmentIndex);
    const to = getItem(planarShape, segmentIndex + 1);
    shapePosition = Math.max(
      shapePosition,
      segmentIndex + calculateProjectionFraction(stop, from, to),
    );
    const fraction = shapePosition - segmentIndex;
    const point = {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    };
    const isOnShape = calculateDistanceMeters(stop, point) <= MAX_STOP_OFFSET_M;
    return { segmentIndex, point: isOnShape ? point : stop, isOnShape };
  });
}

function buildPath(matches: readonly StopMatch[], shape: readonly Point[]): VariantPath {
  const points: Point[] = [];
  let distanceM = 0;
  let previousSegmentIndex = getItem(matches, 0).segmentIndex;
  const stopDistancesM = matches.map(({ segmentIndex, point: stopPoint }) => {
    for (const point of [...shape.slice(previousSegmentIndex + 1, segmentIndex + 1), stopPoint]) {
      const stepM = calculateDistanceMeters(points.at(-1) ?? point, point);
      if (stepM > 0 || points.length === 0) points.push(point);
      distanceM += stepM;
    }
    previousSegmentIndex = segmentIndex;
    return distanceM;
  });
  return { shape: points.map(toCoordinate), stopDistancesM };
}

/**
 * Returns the part of `shape` from the first stop to the last. A shape that was drawn backwards is
 * reversed. A shape that is empty or misses most stops is replaced by straight lines between them.
 */
export function matchShape(stops: readonly Point[], shape: readonly Point[]): VariantPath {
  const candidates = shape.length < 2 ? [] : [shape, shape.slice().reverse()];
  for (const candidate of candidates) {
    const matches = matchStops(stops, candidate);
    const matchedStopCount = matches.filter(({ isOnShape }) => isOnShape).length;
    if (matchedStopCount > stops.length / 2) return buildPath(matches, candidate);
  }
  return buildPath(
    stops.map((point) => ({ segmentIndex: 0, point, isOnShape: false })),
    [],
  );
}
