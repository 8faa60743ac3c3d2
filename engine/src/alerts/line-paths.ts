import type {
  Bounds,
  Coordinate,
  LineDirectionReference,
  Point,
  VehicleType,
} from '@ochava/contract';

import type { Timetable } from '../timetable/timetable.ts';
import { SHAPE_UNITS_PER_DEGREE } from '../timetable/timetable-data.ts';

export interface PathStop extends Point {
  readonly id: string;
  /** The distance from the start of the path. */
  readonly alongM: number;
}

/** One variant of a line's direction, such as its usual path, a branch or a short turn. */
export interface LinePath extends LineDirectionReference {
  readonly vehicleType: VehicleType;
  readonly shape: readonly Coordinate[];
  readonly stops: readonly PathStop[];
}

/** Returns at least the paths that pass through `bounds`. */
export type LinePathSource = (bounds: Bounds) => Iterable<LinePath>;

/** Tests the bounds of each segment of a variant's shape. It allocates nothing, because it runs on every variant. */
function isVariantNear(
  { data }: Timetable,
  variant: number,
  { south, west, north, east }: Bounds,
): boolean {
  const isOverlapping = (
    values: ArrayLike<number>,
    index: number,
    min: number,
    max: number,
  ): boolean => {
    const from = (values[index - 1] ?? NaN) / SHAPE_UNITS_PER_DEGREE;
    const to = (values[index] ?? NaN) / SHAPE_UNITS_PER_DEGREE;
    return Math.max(from, to) >= min && Math.min(from, to) <= max;
  };
  const endIndex = data.variantShapeStarts[variant + 1] ?? 0;
  for (let index = (data.variantShapeStarts[variant] ?? 0) + 1; index < endIndex; index++) {
    if (
      isOverlapping(data.shapeLatitudes, index, south, north) &&
      isOverlapping(data.shapeLongitudes, index, west, east)
    )
      return true;
  }
  return false;
}

/** Yields the paths that may pass through `bounds`, one at a time. */
export function* iterateLinePaths(timetable: Timetable, bounds: Bounds): Generator<LinePath> {
  const visitedVariants = new Set<number>();
  for (let pattern = 0; pattern < timetable.patternCount; pattern++) {
    const variant = timetable.getPatternVariant(pattern);
    if (visitedVariants.has(variant)) continue;
    visitedVariants.add(variant);
    if (!isVariantNear(timetable, variant, bounds)) continue;

    const { id: lineId, vehicleType } = timetable.getPatternLine(pattern).summary;
    yield {
      lineId,
      vehicleType,
      directionId: timetable.getPatternDirection(pattern),
      shape: timetable.getPatternShape(pattern),
      stops: timetable.listPatternStops(pattern).map(({ id, lat, lon }, position) => {
        return { id, lat, lon, alongM: timetable.getStopDistanceM(pattern, position) };
      }),
    };
  }
}
