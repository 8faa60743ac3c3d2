import { isInsidePolygon } from '@ochava/contract';

import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateSegmentDistance,
  findIntersectionFraction,
  getDirection,
  interpolateSegment,
  type Segment,
  subtractVectors,
  toSegments,
} from './geometry.ts';
import {
  AVENUES,
  DRIVE_OFFSET_M,
  PARKS,
  RAILWAY,
  RIVER_CENTER_LINE,
  type Street,
  TRAIL_OFFSET_M,
  URBAN_OUTLINE,
} from './layout.ts';
import { createSegmentIndex, type SegmentIndex } from './segment-index.ts';

interface StreetSegment extends Segment {
  readonly street: Street;
}

const MIN_AVENUE_DISTANCE_M = 50;
/** The sine of 25 degrees. */
const MAX_PARALLEL_SINE = 0.42;
/** The sine of 15 degrees: a bike path that meets an avenue at a shallow angle must reach it. */
const MAX_BIKE_PATH_PARALLEL_SINE = 0.26;

/** Returns a predicate that is true for the grid segments to omit from the street network. */
export function createObstaclePredicate(): (segment: StreetSegment) => boolean {
  const riverIndex = createSegmentIndex(toSegments(RIVER_CENTER_LINE));
  const railwayIndex = createSegmentIndex(toSegments(RAILWAY));
  const avenueSegments = AVENUES.flatMap(({ path }) => toSegments(path));
  const avenueIndex = createSegmentIndex(avenueSegments);

  return (segment) =>
    !isInsidePolygon(interpolateSegment(segment, 0.5), URBAN_OUTLINE) ||
    isInPark(segment) ||
    isOnWaterfront(segment, riverIndex) ||
    isCutByRailway(segment, railwayIndex) ||
    isAlongsideAvenue(segment, avenueIndex);
}

/** Through streets cross the railway and reach the river trails. */
function isThroughStreet({ tags }: Street): boolean {
  return tags.highway === 'tertiary' || 'cycleway' in tags;
}

/** A park is a square that is aligned with the grid around it. */
function isInPark(segment: Segment): boolean {
  const direction = getDirection(segment);
  return PARKS.some(({ position, halfWidthM }) =>
    [segment.from, segment.to].some((end) => {
      const offset = subtractVectors(end, position);
      return (
        Math.abs(calculateDotProduct(offset, direction)) < halfWidthM &&
        Math.abs(calculateCrossProduct(offset, direction)) < halfWidthM
      );
    }),
  );
}

function isOnWaterfront(segment: StreetSegment, riverIndex: SegmentIndex<Segment>): boolean {
  const midpoint = interpolateSegment(segment, 0.5);
  const riverDistanceM = calculateSegmentDistance(midpoint, riverIndex.findNearest(midpoint));
  return riverDistanceM < (isThroughStreet(segment.street) ? TRAIL_OFFSET_M : DRIVE_OFFSET_M);
}

function isCutByRailway(segment: StreetSegment, railwayIndex: SegmentIndex<Segment>): boolean {
  return (
    !isThroughStreet(segment.street) &&
    railwayIndex
      .findOverlapping(segment)
      .some((track) => findIntersectionFraction(segment, track) !== null)
  );
}

function isAlongsideAvenue(segment: StreetSegment, avenueIndex: SegmentIndex<Segment>): boolean {
  const midpoint = interpolateSegment(segment, 0.5);
  const avenue = avenueIndex.findNearest(midpoint);
  const maxSine =
    'cycleway' in segment.street.tags ? MAX_BIKE_PATH_PARALLEL_SINE : MAX_PARALLEL_SINE;
  return (
    calculateSegmentDistance(midpoint, avenue) < MIN_AVENUE_DISTANCE_M &&
    Math.abs(calculateCrossProduct(getDirection(segment), getDirection(avenue))) < maxSine
  );
}
