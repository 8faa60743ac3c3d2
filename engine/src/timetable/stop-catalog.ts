import type { Line, Stop } from '@ochava/contract';

import type { Timetable } from './timetable.ts';

/** Lists the stops in timetable order, each with its `lineIds` in the order of `lines`. */
export function listStops(timetable: Timetable, lines: readonly Line[]): Stop[] {
  const lineRanks = new Map(lines.map(({ id }, rank) => [id, rank]));
  const getRank = (lineId: string): number => lineRanks.get(lineId) ?? 0;

  return timetable.stops.map(({ parentStationId, ...stop }, stopIndex) => {
    const calls = timetable.listStopCalls(stopIndex);
    const lineIds = new Set(
      calls.map((call) => timetable.getPatternLine(timetable.getCallPattern(call)).summary.id),
    );
    const hasBoarding = calls.some((call) =>
      timetable.canBoard(timetable.getCallPattern(call), timetable.getCallPosition(call)),
    );
    const station = parentStationId === null ? undefined : timetable.findStation(parentStationId);
    return {
      ...stop,
      lineIds: [...lineIds].sort((left, right) => getRank(left) - getRank(right)),
      ...(station && { station }),
      ...(!hasBoarding && { hasNoBoarding: true }),
    };
  });
}
