import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatTrip,
  importTestFeed,
  MINIMAL_FEED,
  STOP_TIMES_HEADER,
} from '../../../test/gtfs-files.ts';

async function importTrip(...rows: string[]) {
  const { timetable } = await importTestFeed({
    'stop_times.txt': [STOP_TIMES_HEADER, ...rows].join('\n'),
  });
  return formatTrip(timetable);
}

test('blank times between timepoints are interpolated by distance', async () => {
  const trip = await importTrip('T,08:00:00,08:00:00,A,1', 'T,,,B,2', 'T,08:20:00,08:20:00,C,3');
  assert.equal(trip, 'A 08:00:00, B 08:05:00, C 08:20:00');
});

test('extrapolates blank times after the last timepoint at 18 km/h', async () => {
  assert.equal(await importTrip('T,08:00:00,08:00:00,A,1', 'T,,,B,2'), 'A 08:00:00, B 08:03:42');
});

test('takes a missing arrival time from the departure time', async () => {
  assert.equal(await importTrip('T,8:00:00,,A,1', 'T,,8:07:00,B,2'), 'A 08:00:00, B 08:07:00');
});

test('orders rows by the numeric stop_sequence', async () => {
  assert.equal(
    await importTrip('T,08:10,08:10,B,10', 'T,08:00,08:00,A,9'),
    'A 08:00:00, B 08:10:00',
  );
});

test('continues past 24:00 when the times wrap at midnight', async () => {
  assert.equal(
    await importTrip('T,23:55,23:55,A,1', 'T,00:05,00:05,B,2'),
    'A 23:55:00, B 24:05:00',
  );
});

test('raises a time that is slightly before the previous one', async () => {
  assert.equal(
    await importTrip('T,08:00,08:00,A,1', 'T,07:59,07:59,B,2'),
    'A 08:00:00, B 08:00:00',
  );
});

const BOARDING_FILES = {
  'stop_times.txt': `${STOP_TIMES_HEADER},pickup_type,drop_off_type\nT,8:00,8:00,A,1,1,0\nT,8:10,8:10,B,2,3,1\nT,8:20,8:20,C,3,,`,
};

test('pickup_type 1 forbids boarding, and 3 allows it', async () => {
  const { timetable } = await importTestFeed(BOARDING_FILES);

  assert.deepEqual(
    [0, 1, 2].filter((position) => timetable.canBoard(0, position)),
    [1],
  );
});

test('drop_off_type 1 forbids alighting, and a blank value allows it', async () => {
  const { timetable } = await importTestFeed(BOARDING_FILES);

  assert.deepEqual(
    [0, 1, 2].filter((position) => timetable.canAlight(0, position)),
    [2],
  );
});

test('marks pickup_type and drop_off_type 2 and 3', async () => {
  const { timetable } = await importTestFeed({
    'stop_times.txt': `${STOP_TIMES_HEADER},pickup_type,drop_off_type\nT,8:00,8:00,A,1,2,\nT,8:10,8:10,B,2,3,2\nT,8:20,8:20,C,3,,3`,
  });

  assert.deepEqual(
    [0, 1, 2].map((position) => [
      timetable.getPickupRequest(0, position),
      timetable.getDropOffRequest(0, position),
    ]),
    [
      ['phoneAgency', undefined],
      ['askDriver', 'phoneAgency'],
      [undefined, 'askDriver'],
    ],
  );
});

test('imports the fixed trips of a feed in which 12 of 92 rows are GTFS-Flex rows', async () => {
  const fixedRows = Array.from(
    { length: 80 },
    (_, index) => `T,8:00,8:00,${'ABC'[index % 3]},${index},,`,
  );
  const flexRows = Array.from({ length: 12 }, (_, index) => `F,,,,${index},zone,7:00:00`);

  const { timetable } = await importTestFeed({
    'trips.txt': `${MINIMAL_FEED['trips.txt']}\nR,daily,F`,
    'stop_times.txt': [
      `${STOP_TIMES_HEADER},location_id,start_pickup_drop_off_window`,
      ...fixedRows,
      ...flexRows,
    ].join('\n'),
  });

  assert.deepEqual(timetable.data.tripIds, ['T']);
});

test('prefers stop_headsign to the name of the last stop', async () => {
  const { timetable } = await importTestFeed({
    'stop_times.txt': `${STOP_TIMES_HEADER},stop_headsign\nT,8:00,8:00,A,1,DOWNTOWN\nT,8:10,8:10,B,2,\nT,8:20,8:20,C,3,`,
  });

  assert.deepEqual(
    [timetable.getHeadsign(0, 0), timetable.getHeadsign(0, 1)],
    ['Downtown', 'Gamma'],
  );
});
