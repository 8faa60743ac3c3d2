import {
  type Point,
  type Polyline,
  type PolylineProjection,
  type PolylineRange,
  projectOntoPolyline,
} from '@ochava/contract';

/** Two positions that are this far apart along a path belong to different passes. */
const PASS_SEPARATION_M = 100;
/** Offsets that differ by less than this do not distinguish two passes. */
const OFFSET_TOLERANCE_M = 30;

/**
 * Projects `point` like `projectOntoPolyline`, but selects the earlier pass if the path passes it
 * twice.
 */
export function projectOntoEarliestPass(
  polyline: Polyline,
  point: Point,
  range: PolylineRange,
): PolylineProjection {
  const nearest = projectOntoPolyline(polyline, point, range);
  const earlierRange = { fromM: range.fromM, toM: nearest.alongM - PASS_SEPARATION_M };
  if (earlierRange.toM < earlierRange.fromM) return nearest;

  const earlier = projectOntoPolyline(polyline, point, earlierRange);
  return earlier.offsetM <= nearest.offsetM + OFFSET_TOLERANCE_M ? earlier : nearest;
}
