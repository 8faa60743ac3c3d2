import Flatbush from 'flatbush';

import {
  calculateSegmentDistance,
  findMinimum,
  getCyclicItem,
  type Segment,
  toSegments,
  type Vector,
} from './geometry.ts';

const NEAREST_CANDIDATE_COUNT = 8;

export interface SegmentIndex<Item extends Segment> {
  /** Returns the items whose bounding box overlaps that of `segment`. */
  findOverlapping(segment: Segment): Item[];
  findNearest(position: Vector): Item;
}

export function createSegmentIndex<Item extends Segment>(
  items: readonly Item[],
): SegmentIndex<Item> {
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...getBoundingBox(item));
  tree.finish();
  const getItem = (index: number): Item => getCyclicItem(items, index);

  return {
    findOverlapping: (segment) => tree.search(...getBoundingBox(segment)).map(getItem),
    findNearest: (position) =>
      findMinimum(tree.neighbors(...position, NEAREST_CANDIDATE_COUNT).map(getItem), (item) =>
        calculateSegmentDistance(position, item),
      ),
  };
}

/** Returns a predicate that is true for positions within `radiusM` of `path`. */
export function createProximityPredicate(
  path: readonly Vector[],
  radiusM: number,
): (position: Vector) => boolean {
  const index = createSegmentIndex(toSegments(path));
  return ([x, y]) =>
    index
      .findOverlapping({ from: [x - radiusM, y - radiusM], to: [x + radiusM, y + radiusM] })
      .some((segment) => calculateSegmentDistance([x, y], segment) < radiusM);
}

function getBoundingBox({ from, to }: Segment): [number, number, number, number] {
  return [
    Math.min(from[0], to[0]),
    Math.min(from[1], to[1]),
    Math.max(from[0], to[0]),
    Math.max(from[1], to[1]),
  ];
}
