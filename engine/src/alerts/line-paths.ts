import type { Coordinate, LineDirectionReference, Point, VehicleType } from '@ochava/contract';

import type { Timetable } from '../timetable/timetable.ts';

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

/** Yields one path at a time, so that a large city's shapes are never in memory together. */
export function* iterateLinePaths(timetable: Timetable): Generator<LinePath> {
  const visitedVariants = new Set<number>();
  for (let pattern = 0; pattern < timetable.patternCount; pattern++) {
    const variant = timetable.getPatternVariant(pattern);
    if (visitedVariants.has(variant)) continue;
    visitedVariants.add(variant);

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
