import type { Line, Stop } from '@ochava/contract';

import { mapInSteps, type Steps } from '../common/steps.ts';
import type { Timetable } from './timetable.ts';

const STOPS_PER_STEP = 500;

/** Lists the stops in timetable order, each with its `lineIds` in the order of `lines`. */
export function listStops(timetable: Timetable, lines: readonly Line[]): Steps<Stop[]> {
  const lineRanks = new Map(lines.map(({ id }, rank) => [id, rank]));
  const getRank = (lineId: string): number => lineRanks.get(lineId) ?? 0;

  return mapInSteps(
    [...timetable.stops.entries()],
    ([stopIndex, { parentStationId, ...stop }]) => {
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
    },
    STOPS_PER_STEP,
  );
}
