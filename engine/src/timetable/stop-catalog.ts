import type { Line, Stop } from '@ochava/contract';

import type { Timetable } from './timetable.ts';

/** Lists the stops in timetable order, each with its `lineIds` in the order of `lines`. */
export function listStops(timetable: Timetable, lines: readonly Line[]): Stop[] {
  const lineRanks = new Map(lines.map(({ id }, rank) => [id, rank]));
  const getRank = (lineId: string): number => lineRanks.get(lineId) ?? 0;

  return timetable.stops.map(({ id, code, name, lat, lon }, stopIndex) => {
    const lineIds = new Set(
      timetable
        .listStopCalls(stopIndex)
        .map((call) => timetable.getPatternLine(timetable.getCallPattern(call)).summary.id),
    );
    return {
      id,
      code,
      name,
      lat,
      lon,
      lineIds: [...lineIds].sort((left, right) => getRank(left) - getRank(right)),
    };
  });
}
