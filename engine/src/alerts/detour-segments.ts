import {
  type AffectedSegment,
  type Coordinate,
  createPolyline,
  findRangeBeside,
  findReplacedRanges,
  PATH_TOLERANCE_M,
  type Point,
  type Polyline,
  projectOntoPolyline,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

import type { StreetRouter } from '../streets/street-router.ts';
import { simplifyShape } from '../timetable/shape-geometry.ts';
import { routeDetour } from './detour-routing.ts';
import { trimToDetour } from './detour-shape.ts';
import { measurePath, type NetworkDirection } from './line-network.ts';
import { createRangeSegment } from './stop-segments.ts';

export const MAX_WAYPOINT_LINE_OFFSET_M = 1500;

export interface DetourInput {
  /** The points of a `detourShape` are used as drawn, and `waypoints` are routed over streets. */
  readonly field: 'detourShape' | 'waypoints';
  readonly points: readonly Point[];
}

function traceDetour(
  path: Polyline,
  input: DetourInput,
  router: StreetRouter,
): Coordinate[] | null {
  const endPoints = [...input.points.slice(0, 1), ...input.points.slice(-1)];
  const bypassedRange = findRangeBeside(path, endPoints);
  if (!bypassedRange) return null;
  if (input.field === 'detourShape') return trimToDetour(path, input.points, bypassedRange);

  const isNearPath = input.points.every(
    (point) => projectOntoPolyline(path, point).offsetM <= MAX_WAYPOINT_LINE_OFFSET_M,
  );
  const route = isNearPath && routeDetour(router, { path, bypassedRange, waypoints: input.points });
  const shape = route ? trimToDetour(path, route, bypassedRange) : null;
  return shape && simplifyShape(shape.map(toPoint)).map(toCoordinate);
}

function deriveDirectionSegments(
  direction: NetworkDirection,
  input: DetourInput,
  router: StreetRouter,
): AffectedSegment[] {
  const { path, stops } = measurePath(direction);
  const shape = traceDetour(path, input, router);
  if (!shape) return [];

  const detour = createPolyline(shape);
  return findReplacedRanges(path, shape).map(({ fromM, toM }) => {
    const fromIndex = stops.findLastIndex(({ alongM }) => alongM <= fromM);
    const toIndex = stops.findIndex(({ alongM }) => alongM >= toM);
    const range = {
      fromIndex: fromIndex === -1 ? null : fromIndex,
      toIndex: toIndex === -1 ? null : toIndex,
    };
    // A stop at the corner where the bus turns, or where the detour crosses the line, stays open.
    const closedStopIds = stops
      .filter(({ alongM }) => alongM > fromM && alongM < toM)
      .filter((stop) => projectOntoPolyline(detour, stop).offsetM > PATH_TOLERANCE_M)
      .map(({ id }) => id);
    return { ...createRangeSegment(direction, range), shape, closedStopIds };
  });
}

/**
 * Detours the directions of one line that pass `input` in its order. A direction that runs the
 * other way is detoured in reverse if it uses the same street, or if no direction runs in order.
 */
export function deriveDetourSegments(
  directions: readonly NetworkDirection[],
  input: DetourInput,
  router: StreetRouter,
): AffectedSegment[] {
  const forwardSegments = directions.flatMap((direction) =>
    deriveDirectionSegments(direction, input, router),
  );
  const reversedInput = { ...input, points: input.points.slice().reverse() };
  const reverseSegments = directions
    .filter((direction) =>
      forwardSegments.every((segment) => isOppositeDirection(direction, segment)),
    )
    .flatMap((direction) => deriveDirectionSegments(direction, reversedInput, router));
  return [...forwardSegments, ...reverseSegments];
}

function isOppositeDirection(direction: NetworkDirection, segment: AffectedSegment): boolean {
  if (direction.directionId === segment.directionId || !segment.shape) return false;
  return (
    findReplacedRanges(createPolyline(direction.shape), segment.shape.slice().reverse()).length > 0
  );
}
