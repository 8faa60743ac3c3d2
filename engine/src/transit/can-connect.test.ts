import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimetable } from '../../test/build-timetable.ts';
import { completeSteps } from '../common/steps.ts';
import { canConnect } from './can-connect.ts';
import { Footpaths } from './footpaths.ts';
import { TransferTable } from './transfer-table.ts';
import { DEFAULT_WALKER } from './walker.ts';

const timetable = buildTimetable({
  1: 'A 08:00, B 08:10',
  2: 'B 07:00, C 07:10',
  3: 'D 09:00, E 09:10',
});
const getStop = (stopId: string) => timetable.findStopIndex(stopId);
const footpaths = Footpaths.fromPairs(timetable.stops.length, [
  { fromStop: getStop('C'), toStop: getStop('D'), durationS: 60 },
]);
const transfers = new TransferTable({
  timetable,
  stops: timetable.stops,
  footpaths,
  ...DEFAULT_WALKER,
});

for (const [title, from, to, maxRideCount, expectedResult] of [
  ['a transfer connects two lines whatever their times', 'A', 'C', 2, true],
  ['a footpath connects two lines', 'A', 'E', 3, true],
  ['a connection may not exceed maxRideCount', 'A', 'E', 2, false],
  ['no line leads to the first stop of a one-way line', 'B', 'A', 4, false],
]) {
  test(title, () => {
    const query = { sourceStops: [getStop(from)], targetStops: [getStop(to)], maxRideCount };

    assert.equal(completeSteps(canConnect(timetable, transfers, query)), expectedResult);
  });
}
