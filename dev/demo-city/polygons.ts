import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateLength,
  getLeftNormal,
  interpolateSegment,
  type Segment,
  subtractVectors,
  toSegments,
  translatePosition,
  type Vector,
} from './geometry.ts';

/** A polygon lists its vertices in order, without repeating the first one. */
export type Polygon = readonly Vector[];

export function toClosedPath(polygon: Polygon): Vector[] {
  return [...polygon, ...polygon.slice(0, 1)];
}

export function getSides(polygon: Polygon): Segment[] {
  return toSegments(toClosedPath(polygon));
}

/** Returns the area in square metres, which is positive for a counterclockwise polygon. */
export function calculateSignedArea(polygon: Polygon): number {
  return getSides(polygon).reduce(
    (sum, side) => sum + calculateCrossProduct(side.from, side.to) / 2,
    0,
  );
}

export function calculateVertexMean(polygon: Polygon): Vector {
  return polygon.reduce(
    (mean, vertex) => translatePosition(mean, vertex, 1 / polygon.length),
    [0, 0],
  );
}

/** Returns the part of `polygon` on the side of `origin` that `normal` points to. */
export function clipToHalfPlane(polygon: Polygon, origin: Vector, normal: Vector): Polygon {
  const vertices: Vector[] = [];
  for (const side of getSides(polygon)) {
    const fromDepth = calculateDotProduct(subtractVectors(side.from, origin), normal);
    const toDepth = calculateDotProduct(subtractVectors(side.to, origin), normal);
    if (fromDepth >= 0) vertices.push(side.from);
    if (fromDepth * toDepth < 0) {
      vertices.push(interpolateSegment(side, fromDepth / (fromDepth - toDepth)));
    }
  }
  return vertices;
}

/** Moves the sides of a counterclockwise polygon inwards. The result is convex, or empty. */
export function insetPolygon(polygon: Polygon, distanceM: number): Polygon {
  return getSides(polygon)
    .filter((side) => calculateLength(side) > 1)
    .reduce((remainder, side) => {
      const normal = getLeftNormal(side);
      return clipToHalfPlane(remainder, translatePosition(side.from, normal, distanceM), normal);
    }, polygon);
}
