import {
  type AffectedSegment,
  type Coordinate,
  createPolyline,
  findRangeBeside,
  findReplacedRanges,
  PATH_TOLERANCE_M,
  type Polyline,
  projectOntoPolyline,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

import type { StreetRouter } from '../streets/street-router.ts';
import { simplifyShape } from '../timetable/shape-geometry.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { routeDetour } from './detour-routing.ts';
import { trimToDetour } from './detour-shape.ts';
import { measurePath, type NetworkDirection } from './line-network.ts';
import { createEnclosingSegment } from './stop-segments.ts';
import { findWaypointConflict, type Waypoint } from './waypoint-checks.ts';

const MAX_WAYPOINT_LINE_OFFSET_M = 1500;

const DETOUR_HINTS = {
  detourShape: 'its first and last [lat, lon] must be on the line',
  waypoints: `give each corner where the bus turns, within ${MAX_WAYPOINT_LINE_OFFSET_M} m of the line`,
};

export interface DetourInput {
  /** The points of a `detourShape` are used as drawn, and `waypoints` are routed over streets. */
  readonly field: 'detourShape' | 'waypoints';
  readonly points: readonly Waypoint[];
}

export interface DetourQuery {
  readonly input: DetourInput;
  /** The directions of each affected line. */
  readonly lines: readonly {
    readonly name: string;
    readonly directions: readonly NetworkDirection[];
  }[];
  /** If true, the editor chose a direction, and `input` must be in its travel order. */
  readonly isDirected: boolean;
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
    // A stop at the corner where the bus turns, or where the detour crosses the line, stays open.
    const closedStopIds = stops
      .filter(({ alongM }) => alongM > fromM && alongM < toM)
      .filter((stop) => projectOntoPolyline(detour, stop).offsetM > PATH_TOLERANCE_M)
      .map(({ id }) => id);
    return {
      ...createEnclosingSegment({ ...direction, stops }, { fromM, toM }),
      shape,
      closedStopIds,
    };
  });
}

function isOppositeDirection(direction: NetworkDirection, segment: AffectedSegment): boolean {
  if (direction.directionId === segment.directionId || !segment.shape) return false;
  return (
    findReplacedRanges(createPolyline(direction.shape), segment.shape.slice().reverse()).length > 0
  );
}

/** @throws {AlertDraftError} If the routed path of a segment contradicts the waypoints of `input`. */
function deriveCheckedSegments(
  direction: NetworkDirection,
  { input, lineName, isReversed }: { input: DetourInput; lineName: string; isReversed: boolean },
  router: StreetRouter,
): AffectedSegment[] {
  const points = isReversed ? input.points.slice().reverse() : input.points;
  const segments = deriveDirectionSegments(direction, { ...input, points }, router);
  const [segment] = segments;
  if (input.field !== 'waypoints' || !segment?.shape) return segments;
  const conflict = findWaypointConflict(createPolyline(direction.shape), {
    waypoints: points,
    shape: segment.shape,
    closedStops: direction.stops.filter(({ id }) => segment.closedStopIds.includes(id)),
  });
  if (!conflict) return segments;

  const index = isReversed ? points.length - 1 - conflict.index : conflict.index;
  const hint = isReversed
    ? '; it passes the waypoints in reverse, so check their order or set directionId'
    : '';
  const subject = `line ${lineName} toward ${direction.headsign}`;
  throw new AlertDraftError(
    `waypoints.${index}`,
    'invalidDetour',
    `${subject}: ${conflict.problem}${hint}`,
  );
}

/**
 * Detours the directions of one line that pass `input` in its order. A direction that runs the
 * other way is detoured in reverse if it uses the same street, or if no direction runs in order.
 */
function deriveLineSegments(
  { name: lineName, directions }: DetourQuery['lines'][number],
  { input, isDirected }: DetourQuery,
  router: StreetRouter,
): AffectedSegment[] {
  const forwardSegments = directions.flatMap((direction) =>
    deriveCheckedSegments(direction, { input, lineName, isReversed: false }, router),
  );
  const reverseSegments = directions
    .filter((direction) =>
      forwardSegments.every((segment) => isOppositeDirection(direction, segment)),
    )
    .flatMap((direction) => {
      const reversedInput = { ...input, points: input.points.slice().reverse() };
      if (isDirected && deriveDirectionSegments(direction, reversedInput, router).length > 0) {
        const problem = `line ${lineName} toward ${direction.headsign} runs against the order of ${input.field}; choose the other direction, or reverse them`;
        throw new AlertDraftError('directionId', 'wrongDirection', problem);
      }
      return deriveCheckedSegments(direction, { input, lineName, isReversed: true }, router);
    });
  if (forwardSegments.length + reverseSegments.length > 0)
    return [...forwardSegments, ...reverseSegments];

  const problem = `the detour does not leave and rejoin line ${lineName}`;
  throw new AlertDraftError(
    input.field,
    'invalidDetour',
    `${problem}; ${DETOUR_HINTS[input.field]}`,
  );
}

/** @throws {AlertDraftError} If one of `query.lines` cannot follow `query.input`. */
export function deriveDetourSegments(query: DetourQuery, router: StreetRouter): AffectedSegment[] {
  return query.lines.flatMap((line) => deriveLineSegments(line, query, router));
}
