/** Metres east and north of the demo city's central intersection. */
export type Vector = readonly [x: number, y: number];

export interface Segment {
  readonly from: Vector;
  readonly to: Vector;
}

const INTERSECTION_TOLERANCE = 1e-9;

export function subtractVectors(left: Vector, right: Vector): Vector {
  return [left[0] - right[0], left[1] - right[1]];
}

export function calculateDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1];
}

export function calculateCrossProduct(left: Vector, right: Vector): number {
  return left[0] * right[1] - left[1] * right[0];
}

export function calculateDistance(from: Vector, to: Vector): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function calculateLength({ from, to }: Segment): number {
  return calculateDistance(from, to);
}

/** Returns the unit vector along `segment`. */
export function getDirection(segment: Segment): Vector {
  const [x, y] = subtractVectors(segment.to, segment.from);
  const length = calculateLength(segment);
  return [x / length, y / length];
}

/** Returns the unit vector that points to the left of `segment`. */
export function getLeftNormal(segment: Segment): Vector {
  const [x, y] = getDirection(segment);
  return [-y, x];
}

export function translatePosition(position: Vector, direction: Vector, distance: number): Vector {
  return [position[0] + direction[0] * distance, position[1] + direction[1] * distance];
}

export function interpolateSegment({ from, to }: Segment, fraction: number): Vector {
  return translatePosition(from, subtractVectors(to, from), fraction);
}

export function toSegments(path: readonly Vector[]): Segment[] {
  return path.slice(1).map((to, index) => ({ from: getCyclicItem(path, index), to }));
}

/** Returns the fraction of `segment` at which `other` crosses or touches it, or null. */
export function findIntersectionFraction(segment: Segment, other: Segment): number | null {
  const delta = subtractVectors(segment.to, segment.from);
  const otherDelta = subtractVectors(other.to, other.from);
  const startOffset = subtractVectors(other.from, segment.from);
  const denominator = calculateCrossProduct(delta, otherDelta);
  const fraction = calculateCrossProduct(startOffset, otherDelta) / denominator;
  const otherFraction = calculateCrossProduct(startOffset, delta) / denominator;
  return isUnitFraction(fraction) && isUnitFraction(otherFraction) ? fraction : null;
}

function isUnitFraction(fraction: number): boolean {
  return fraction >= -INTERSECTION_TOLERANCE && fraction <= 1 + INTERSECTION_TOLERANCE;
}

export function projectOntoSegment(position: Vector, segment: Segment): Vector {
  const direction = getDirection(segment);
  const distance = calculateDotProduct(subtractVectors(position, segment.from), direction);
  const clampedDistance = Math.min(calculateLength(segment), Math.max(0, distance));
  return translatePosition(segment.from, direction, clampedDistance);
}

export function calculateSegmentDistance(position: Vector, segment: Segment): number {
  return calculateDistance(position, projectOntoSegment(position, segment));
}

/** Returns the item at `index`, which wraps around in both directions. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError(`Cannot read index ${index}: items is empty`);
  return item;
}

/** Returns the first item with the lowest `getCost(item)`. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  let minimumItem = getCyclicItem(items, 0);
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) [minimumItem, minimumCost] = [item, cost];
  }
  return minimumItem;
}
