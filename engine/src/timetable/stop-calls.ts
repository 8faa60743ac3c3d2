import { findNearest, type StopReference, toStopReference } from '@ochava/contract';

import type { Timetable } from './timetable.ts';

const BOARDING_STOP_RADIUS_M = 800;

export interface StopCalls {
  readonly stop: StopReference;
  readonly stopIndexes: readonly number[];
  readonly calls: readonly number[];
  readonly boardingCalls: readonly number[];
}

/** Returns the index of the stop with id `stopId`, or otherwise those of that station's platforms. */
function findStopIndexes(timetable: Timetable, stopId: string): number[] {
  const stopIndex = timetable.findStopIndex(stopId);
  if (stopIndex !== undefined) return [stopIndex];
  return timetable.stops.flatMap(({ parentStationId }, index) =>
    parentStationId === stopId ? index : [],
  );
}

/** Returns undefined if no stop or station has the id `stopId`. */
export function findStopCalls(timetable: Timetable, stopId: string): StopCalls | undefined {
  const stopIndexes = findStopIndexes(timetable, stopId);
  if (stopIndexes[0] === undefined) return undefined;

  const calls = stopIndexes.flatMap((stopIndex) => timetable.listStopCalls(stopIndex));
  return {
    stop: toStopReference(timetable.findStation(stopId) ?? timetable.getStop(stopIndexes[0])),
    stopIndexes,
    calls,
    boardingCalls: calls.filter((call) =>
      timetable.canBoard(timetable.getCallPattern(call), timetable.getCallPosition(call)),
    ),
  };
}

/** Finds the nearest stop at which one of a drop-off stop's lines can be boarded. */
export function findBoardingStop(
  timetable: Timetable,
  { stop, calls }: StopCalls,
): StopReference | null {
  const getLineIndex = (call: number): number =>
    timetable.getPatternLineIndex(timetable.getCallPattern(call));
  const lineIndexes = new Set(calls.map(getLineIndex));
  const boardingStop = findNearest(timetable.stops, stop, { radiusM: BOARDING_STOP_RADIUS_M }).find(
    ({ id }) =>
      findStopCalls(timetable, id)?.boardingCalls.some((call) =>
        lineIndexes.has(getLineIndex(call)),
      ),
  );
  return boardingStop ? toStopReference(boardingStop) : null;
}
