import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { unzipSync } from 'fflate';

import { createTestPlanner } from '../../engine/test/plan-test-trip.ts';
import { getDataPath, importRealTimetable } from './real-data.ts';

const BART_PATH = 'gtfs-realtime/bart/gtfs.zip';
const AIRPORT_STOP_ID = 'OAKL';
const TIMES = ['07:00', '09:10', '12:20', '15:30', '17:40', '21:50'].map(
  (time) => `2019-08-07T${time}:00-07:00`,
);

/** Reads `min_transfer_time` by `<from_stop_id> <to_stop_id>`, without the importer. */
function readMinimumTimes(): Map<string, number> {
  const file = unzipSync(readFileSync(getDataPath(BART_PATH)))['transfers.txt'];
  const rows = Buffer.from(file)
    .toString()
    .split('\n')
    .map((line) => line.trim().split(','));
  return new Map(
    rows
      .filter(([, , type]) => type === '2')
      .map(([from, to, , seconds]) => [`${from} ${to}`, Number(seconds)]),
  );
}

test('no BART plan to or from the airport has a transfer below its minimum', async (context) => {
  const timetable = await importRealTimetable(BART_PATH);
  const planTrip = createTestPlanner({ lines: timetable });
  const minimumTimes = readMinimumTimes();
  const airport = timetable.stops.find(({ id }) => id === AIRPORT_STOP_ID);
  const requests = timetable.stops
    .flatMap((stop) => [
      { origin: stop, destination: airport },
      { origin: airport, destination: stop },
    ])
    .flatMap((ends) =>
      TIMES.flatMap((time) => [
        { ...ends, departAt: time },
        { ...ends, arriveBy: time },
      ]),
    );

  const transfers = requests
    .flatMap((request) => planTrip(request, { nowMs: 0 }).itineraries)
    .map(({ legs }) => legs.filter(({ mode }) => mode === 'bus'))
    .flatMap((rides) =>
      rides.slice(1).map((ride, index) => ({
        tripId: ride.tripId,
        availableS: (Date.parse(ride.start) - Date.parse(rides[index].end)) / 1000,
        minimumS: minimumTimes.get(`${rides[index].toStopId} ${ride.fromStopId}`),
      })),
    )
    .filter(({ minimumS }) => minimumS !== undefined);

  context.diagnostic(`${requests.length} plans have ${transfers.length} transfers with a minimum`);
  assert.ok(transfers.length > requests.length / 2);
  assert.deepEqual(
    transfers.filter(({ availableS, minimumS }) => availableS < minimumS),
    [],
  );
});
