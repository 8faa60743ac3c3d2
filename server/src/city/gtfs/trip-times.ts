import { getItem } from '@ochava/engine/common/get-item.ts';
import { formatGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';
import { SECONDS_PER_DAY } from '@ochava/engine/timetable/timetable-calendar.ts';
import type { TripSource } from '@ochava/engine/timetable/timetable-compiler.ts';

import type { InputFault } from '../../core/input-fault.ts';
import type { FaultLog } from './fault-log.ts';
import { BLANK_TIME, STOP_TIMES_FILE_NAME, type StopTimeTable } from './read-stop-times.ts';

/** A time that precedes the previous departure by at most this duration is raised to it. */
const MAX_TIME_REVERSAL_SECONDS = 600;
/** Average speed of a city bus, including dwell time at stops. */
const TYPICAL_SPEED_METERS_PER_SECOND = 5;

export type TripTimes = Pick<TripSource, 'startTime' | 'arrivalOffsets' | 'departureOffsets'>;

interface StopTimeSource {
  readonly table: StopTimeTable;
  readonly faultLog: FaultLog;
}

function skipRow(
  { table, faultLog }: StopTimeSource,
  rowIndex: number,
  fault: Omit<InputFault, 'fileName'>,
): void {
  faultLog.addSkippedRow({
    fileName: STOP_TIMES_FILE_NAME,
    lineNumber: table.lineNumbers.get(rowIndex),
    ...fault,
  });
}

/** A trip's rows by `stop_sequence`, without duplicates, from the first one that has a time. */
export function orderTripRows(rowIndexes: readonly number[], source: StopTimeSource): number[] {
  const { stopSequences, arrivalTimes } = source.table;
  const rows: number[] = [];
  let previousSequence = -1;
  for (const rowIndex of stopSequences.sortIndexes(rowIndexes)) {
    const sequence = stopSequences.get(rowIndex);
    if (sequence === previousSequence) {
      skipRow(source, rowIndex, {
        field: 'stop_sequence',
        value: sequence,
        problem: 'is a duplicate',
      });
    } else if (rows.length === 0 && arrivalTimes.get(rowIndex) === BLANK_TIME) {
      skipRow(source, rowIndex, {
        field: 'departure_time',
        problem: 'is empty at the start of a trip',
      });
    } else {
      rows.push(rowIndex);
      previousSequence = sequence;
    }
  }
  return rows;
}

/** Some feeds write 00:05 for 24:05 in a trip that passes midnight. */
function unwrapMidnight(time: number, previousTime: number): number {
  return previousTime - time > SECONDS_PER_DAY / 2 ? time + SECONDS_PER_DAY : time;
}

/**
 * The times of the ordered `rows`, with `BLANK_TIME` offsets where they have none. Undefined, with
 * a logged fault, if the trip goes back in time.
 */
export function readTripTimes(
  rows: readonly number[],
  source: StopTimeSource,
): TripTimes | undefined {
  const { arrivalTimes, departureTimes } = source.table;
  const startTime = departureTimes.get(getItem(rows, 0));
  const arrivalOffsets = new Int32Array(rows.length).fill(BLANK_TIME, 1);
  const departureOffsets = arrivalOffsets.slice();

  let previousTime = startTime;
  for (let position = 1; position < rows.length; position++) {
    const rowIndex = rows[position] ?? 0;
    if (arrivalTimes.get(rowIndex) === BLANK_TIME) continue;

    const arrivalTime = unwrapMidnight(arrivalTimes.get(rowIndex), previousTime);
    const departureTime = unwrapMidnight(departureTimes.get(rowIndex), arrivalTime);
    if (arrivalTime < previousTime - MAX_TIME_REVERSAL_SECONDS) {
      const problem = `is before the previous departure at ${formatGtfsTime(previousTime)}, which invalidates its trip`;
      skipRow(source, rowIndex, {
        field: 'arrival_time',
        value: formatGtfsTime(arrivalTime),
        problem,
      });
      return undefined;
    }
    arrivalOffsets[position] = Math.max(previousTime, arrivalTime) - startTime;
    previousTime = Math.max(previousTime, arrivalTime, departureTime);
    departureOffsets[position] = previousTime - startTime;
  }
  return { startTime, arrivalOffsets, departureOffsets };
}

/**
 * Replaces each `BLANK_TIME` in proportion to the distance between the surrounding timepoints.
 * After the last timepoint the trip continues at a typical speed.
 */
export function interpolateBlankTimes(
  { arrivalOffsets, departureOffsets }: TripTimes,
  stopDistancesM: readonly number[],
): void {
  let position = arrivalOffsets.indexOf(BLANK_TIME);
  while (position !== -1) {
    const fromOffset = getItem(departureOffsets, position - 1);
    const fromM = getItem(stopDistancesM, position - 1);
    let end = position + 1;
    while (arrivalOffsets[end] === BLANK_TIME) end++;

    const secondsPerMeter =
      end < arrivalOffsets.length
        ? (getItem(arrivalOffsets, end) - fromOffset) /
          Math.max(1, getItem(stopDistancesM, end) - fromM)
        : 1 / TYPICAL_SPEED_METERS_PER_SECOND;
    for (; position < end; position++) {
      const offset =
        fromOffset + Math.round((getItem(stopDistancesM, position) - fromM) * secondsPerMeter);
      arrivalOffsets[position] = offset;
      departureOffsets[position] = offset;
    }
    position = arrivalOffsets.indexOf(BLANK_TIME, end);
  }
}
