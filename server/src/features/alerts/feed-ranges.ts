import { type AffectedSegment, createWholeDirectionSegment } from '@ochava/contract';

/**
 * GTFS-Realtime cannot cut a part of a line, so an exported cut names each stop of that part in
 * travel order. Its entity id tells another Ochava server that no vehicle runs between them either.
 */
export function formatRangeEntityId(alertId: string, index: number): string {
  return `${alertId}/ochava-cut-range-${index}`;
}

export function isRangeEntityId(entityId: string): boolean {
  return /\/ochava-cut-range-\d+$/.test(entityId);
}

/** Joins the single-stop segments of each direction into the range that they came from. */
export function joinStopSegments(segments: readonly AffectedSegment[]): AffectedSegment[] {
  const groups = Map.groupBy(segments, ({ lineId, directionId }) => `${directionId} ${lineId}`);
  return [...groups.values()].flatMap((group) => {
    const stopIds = group.flatMap((segment) => segment.stopIds);
    return group.slice(0, 1).map((direction) => ({
      ...createWholeDirectionSegment(direction),
      fromStopId: stopIds.at(0) ?? null,
      toStopId: stopIds.at(-1) ?? null,
      stopIds,
    }));
  });
}
