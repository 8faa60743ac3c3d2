import type { DirectionId } from '@ochava/contract';

import type { Timetable } from './timetable.ts';
import type { ServiceDay } from './timetable-calendar.ts';

interface TemplateQuery {
  readonly stopIndexes: readonly number[];
  readonly serviceDay: ServiceDay;
  readonly lineId: string | undefined;
  readonly directionId: DirectionId | undefined;
}

/** A scheduled pattern that supplies what a feed omits about an added trip. */
export interface TemplatePattern {
  readonly patternIndex: number;
  readonly lineIndex: number;
  readonly directionId: DirectionId;
  /** The distance of each stop along the pattern's shape, or null if the pattern lacks a stop. */
  readonly distancesM: readonly number[] | null;
  /** This is null unless the pattern ends at the same stop as the trip. */
  readonly headsign: string | null;
  /** The number of the pattern's stops after the last one that it shares with the trip. */
  readonly remainingStopCount: number;
  /** A higher score means more stops in common, then the same last stop, then the same first stop. */
  readonly score: number;
  /** True if a pattern of another line fits equally well, so that the line is unknown. */
  readonly isLineAmbiguous?: boolean;
}

function comparePattern(
  timetable: Timetable,
  patternIndex: number,
  stopIndexes: readonly number[],
): TemplatePattern {
  const stops = timetable.listPatternStops(patternIndex);
  const positions: number[] = [];
  for (const stopIndex of stopIndexes) {
    const position = stops.indexOf(timetable.getStop(stopIndex), (positions.at(-1) ?? -1) + 1);
    if (position !== -1) positions.push(position);
  }
  const hasSameEnd =
    timetable.getPatternStop(patternIndex, stops.length - 1) === stopIndexes.at(-1);
  const hasSameStart = timetable.getPatternStop(patternIndex, 0) === stopIndexes[0];
  return {
    patternIndex,
    lineIndex: timetable.getPatternLineIndex(patternIndex),
    directionId: timetable.getPatternDirection(patternIndex),
    distancesM:
      positions.length === stopIndexes.length
        ? positions.map((position) => timetable.getStopDistanceM(patternIndex, position))
        : null,
    headsign: hasSameEnd ? timetable.getHeadsign(patternIndex, positions[0] ?? 0) : null,
    remainingStopCount: stops.length - 1 - (positions.at(-1) ?? -1),
    score: positions.length * 4 + Number(hasSameEnd) * 2 + Number(hasSameStart),
  };
}

/**
 * Finds the pattern that is most similar to a trip. Without `lineId`, the result must run on
 * `serviceDay` and contain all stops of the trip.
 */
export function findTemplatePattern(
  timetable: Timetable,
  { stopIndexes, serviceDay, lineId, directionId }: TemplateQuery,
): TemplatePattern | undefined {
  const patternsByVariant = new Map(
    stopIndexes
      .flatMap((stopIndex) => timetable.listStopCalls(stopIndex))
      .map((call) => timetable.getCallPattern(call))
      .filter((pattern) => lineId !== undefined || timetable.isPatternActive(pattern, serviceDay))
      .map((pattern) => [timetable.getPatternVariant(pattern), pattern]),
  );
  const [best, ...others] = [...patternsByVariant.values()]
    .filter(
      (pattern) => lineId === undefined || timetable.getPatternLine(pattern).summary.id === lineId,
    )
    .filter(
      (pattern) =>
        directionId === undefined || timetable.getPatternDirection(pattern) === directionId,
    )
    .map((pattern) => comparePattern(timetable, pattern, stopIndexes))
    .sort(
      (left, right) =>
        right.score - left.score || left.remainingStopCount - right.remainingStopCount,
    );
  if (!best || lineId !== undefined) return best;

  const isLineAmbiguous = others.some(
    ({ score, lineIndex }) => score === best.score && lineIndex !== best.lineIndex,
  );
  return best.distancesM ? { ...best, isLineAmbiguous } : undefined;
}
