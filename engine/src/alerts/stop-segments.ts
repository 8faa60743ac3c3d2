import {
  type AffectedSegment,
  createWholeDirectionSegment,
  findNearest,
  type LineDirectionReference,
  type PolylineRange,
  type Stop,
} from '@ochava/contract';

import type { NetworkDirection } from './line-network.ts';
import type { PathStop } from './line-paths.ts';

/** A direction that does not serve a named stop uses its nearest stop within this distance. */
const MAX_COUNTERPART_DISTANCE_M = 400;

interface SegmentEnds {
  readonly from: Stop | null;
  readonly to: Stop | null;
}

/** A range of indexes into a direction's stops, where null means the start or the end of the line. */
interface StopIndexRange {
  readonly fromIndex: number | null;
  readonly toIndex: number | null;
}

function createRangeSegment(
  direction: LineDirectionReference & { readonly stops: readonly { readonly id: string }[] },
  { fromIndex, toIndex }: StopIndexRange,
): AffectedSegment {
  const stops = direction.stops.slice(fromIndex ?? 0, (toIndex ?? Infinity) + 1);
  const stopIds = stops.map(({ id }) => id);
  return {
    ...createWholeDirectionSegment(direction),
    fromStopId: fromIndex === null ? null : (stopIds.at(0) ?? null),
    toStopId: toIndex === null ? null : (stopIds.at(-1) ?? null),
    stopIds,
  };
}

/** Returns the segment from the last stop before `range` of a path to the first stop after it. */
export function createEnclosingSegment(
  direction: LineDirectionReference & { readonly stops: readonly PathStop[] },
  { fromM, toM }: PolylineRange,
): AffectedSegment {
  const fromIndex = direction.stops.findLastIndex(({ alongM }) => alongM <= fromM);
  const toIndex = direction.stops.findIndex(({ alongM }) => alongM >= toM);
  return createRangeSegment(direction, {
    fromIndex: fromIndex === -1 ? null : fromIndex,
    toIndex: toIndex === -1 ? null : toIndex,
  });
}

/** Returns the indexes at which `direction` visits `stop` or, if it never does, its nearest stop. */
function findVisitIndexes(direction: NetworkDirection, stop: Stop): number[] {
  const stopId = direction.stopIds.includes(stop.id)
    ? stop.id
    : findNearest(direction.stops, stop, { maxCount: 1, radiusM: MAX_COUNTERPART_DISTANCE_M }).at(0)
        ?.id;
  return direction.stops.flatMap(({ id }, index) => (id === stopId ? index : []));
}

function findShortestRange(fromIndexes: number[], toIndexes: number[]): StopIndexRange | undefined {
  return fromIndexes
    .flatMap((fromIndex) => toIndexes.map((toIndex) => ({ fromIndex, toIndex })))
    .filter(({ fromIndex, toIndex }) => fromIndex < toIndex)
    .sort((left, right) => left.toIndex - left.fromIndex - (right.toIndex - right.fromIndex))
    .at(0);
}

function findStopRange(
  direction: NetworkDirection,
  { from, to }: SegmentEnds,
): StopIndexRange | undefined {
  if (from && to) {
    const fromIndexes = findVisitIndexes(direction, from);
    const toIndexes = findVisitIndexes(direction, to);
    return findShortestRange(fromIndexes, toIndexes) ?? findShortestRange(toIndexes, fromIndexes);
  }
  // An open-ended range would cover other streets in the opposite direction, so the id must match.
  const fromIndex = from && direction.stopIds.indexOf(from.id);
  const toIndex = to && direction.stopIds.lastIndexOf(to.id);
  return fromIndex === -1 || toIndex === -1 ? undefined : { fromIndex, toIndex };
}

/** Returns the segment of each direction between the two stops of `ends`, in either order. */
export function deriveStopRangeSegments(
  directions: readonly NetworkDirection[],
  ends: SegmentEnds,
): AffectedSegment[] {
  return directions
    .flatMap((direction) => {
      const range = findStopRange(direction, ends);
      return range ? createRangeSegment(direction, range) : [];
    })
    .filter(({ stopIds }) => stopIds.length > 1);
}

/**
 * Closes a stop in the directions that list it. A stop that only some trips serve is in no list,
 * and is closed in every direction.
 */
export function deriveClosedStopSegments(
  directions: readonly NetworkDirection[],
  stopId: string,
): AffectedSegment[] {
  const servingDirections = directions.filter(({ stopIds }) => stopIds.includes(stopId));
  return (servingDirections.length > 0 ? servingDirections : directions).map((direction) => ({
    ...createWholeDirectionSegment(direction),
    fromStopId: stopId,
    toStopId: stopId,
    stopIds: [stopId],
    closedStopIds: [stopId],
  }));
}
