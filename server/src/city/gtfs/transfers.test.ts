import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { toInstant } from '../../../../engine/test/build-disruption.ts';
import { buildTripUpdate } from '../../../../engine/test/build-timetable.ts';
import { createPoint, createTestPlanner } from '../../../../engine/test/plan-test-trip.ts';
import { searchTransit } from '../../../../engine/test/search-transit.ts';
import { type GtfsFiles, importTestFeed, STOP_TIMES_HEADER } from '../../../test/gtfs-files.ts';

const TRANSFERS_HEADER =
  'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';
const STOP_POINTS = {
  A: createPoint(200, 0),
  B: createPoint(3000, 0),
  F: createPoint(3000, 500),
  C: createPoint(7000, 0),
};

/** Each trip is `<id> <stop> <time> <stop> <time> [block] [service]`; its line is the id's letter. */
function createFeed(trips: readonly string[], transferRows: readonly string[] = []): GtfsFiles {
  const rows = trips.map((trip) => trip.split(' '));
  const stops = Object.entries(STOP_POINTS).map(
    ([id, { lat, lon }]) => `${id},${id},${lat},${lon},0,${id === 'B' ? 'S' : ''}`,
  );
  return {
    'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
      daily,1,1,1,1,1,1,1,20200101,20991231
      mondays,1,0,0,0,0,0,0,20200101,20991231`,
    'routes.txt': 'route_id\nW\nX\nY\nZ',
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station',
      'S,B,1,1,1,',
      ...stops,
    ].join('\n'),
    'trips.txt': [
      'trip_id,route_id,block_id,service_id',
      ...rows.map(([id, , , , , block = '', service = 'daily']) =>
        [id, id[0], block, service].join(),
      ),
    ].join('\n'),
    'stop_times.txt': [
      STOP_TIMES_HEADER,
      ...rows.flatMap(([id, from, start, to, end]) => [
        `${id},${start},${start},${from},1`,
        `${id},${end},${end},${to},2`,
      ]),
    ].join('\n'),
    'transfers.txt': [TRANSFERS_HEADER, ...transferRows].join('\n'),
  };
}

/** Returns the trip ids of the best journey from A to C on the test date. */
async function findTripIds(files: GtfsFiles, search = {}) {
  const { timetable } = await importTestFeed(files);
  const journeys = searchTransit(timetable, {
    from: 'A',
    to: 'C',
    time: '08:00',
    isRefined: true,
    ...search,
  });
  return journeys
    .at(-1)
    ?.map(({ tripId }) => tripId)
    .join(' ');
}

describe('transfer rules', () => {
  const CONNECTIONS = [
    'X1 A 08:00 B 08:10',
    'Y0 B 08:10 C 08:20',
    'Y2 B 08:12 C 08:22',
    'Y6 B 08:16 C 08:26',
  ];
  const FEEDERS = [
    'X6 A 08:00 B 08:10',
    'X2 A 08:04 B 08:14',
    'X0 A 08:06 B 08:16',
    'Y1 B 08:16 C 08:26',
  ];
  // The number in a trip id is the minutes that its transfer has.
  const CASES = [
    { name: 'no rule', rows: [], minutes: 2 },
    { name: 'a recommended transfer', rows: ['B,B,0'], minutes: 2 },
    { name: 'a timed transfer', rows: ['B,B,1'], minutes: 0 },
    { name: 'min_transfer_time 360', rows: ['B,B,2,360'], minutes: 6 },
    { name: 'the usual slack for type 2 without a time', rows: ['B,B,2'], minutes: 2 },
    { name: "the station's rule", rows: ['S,S,2,360'], minutes: 6 },
    { name: "a stop's rule over its station's", rows: ['S,S,3', 'B,B,1'], minutes: 0 },
    { name: "the lines' rule over the stop's", rows: ['B,B,3', 'B,B,2,360,X,Y'], minutes: 6 },
    { name: 'no rule of the opposite direction', rows: ['B,B,3,,Y,X'], minutes: 2 },
  ];
  for (const { name, rows, minutes } of CASES) {
    test(`a departure search applies ${name}`, async () => {
      assert.equal(await findTripIds(createFeed(CONNECTIONS, rows)), `X1 Y${minutes}`);
    });

    test(`an arrival search applies ${name}`, async () => {
      const tripIds = await findTripIds(createFeed(FEEDERS, rows), {
        time: '08:26',
        isArriveBy: true,
      });

      assert.equal(tripIds, `X${minutes} Y1`);
    });
  }

  for (const search of [{}, { time: '09:00', isArriveBy: true }]) {
    test(`a forbidden transfer is not offered with isArriveBy ${Boolean(search.isArriveBy)}`, async () => {
      assert.equal(await findTripIds(createFeed(CONNECTIONS, ['B,B,3']), search), undefined);
    });
  }

  test('a later line is taken if the earlier one may not transfer', async () => {
    const feed = createFeed([...CONNECTIONS, 'W1 A 08:00 B 08:14'], ['B,B,3,,X']);

    assert.equal(await findTripIds(feed), 'W1 Y6');
  });

  test("a trip's rule outranks its line's", async () => {
    const feed = createFeed(CONNECTIONS, ['B,B,3,,X,Y', 'B,B,1,,,,X1,Y6']);

    assert.equal(await findTripIds(feed), 'X1 Y6');
  });

  test('a rule connects two stops that have no footpath', async () => {
    const feed = createFeed(['X1 A 08:00 B 08:10', 'Y1 F 08:20 C 08:30'], ['B,F,2,600']);

    assert.equal(await findTripIds(feed), 'X1 Y1');
  });

  test('a timed transfer still leaves the time for its walk', async () => {
    const feed = createFeed(
      ['X1 A 08:00 B 08:10', 'Y1 F 08:11 C 08:21', 'Y2 F 08:12 C 08:22'],
      ['B,F,1'],
    );

    assert.equal(await findTripIds(feed, { footpaths: [['B', 'F', 120]] }), 'X1 Y2');
  });
});

describe('staying on board', () => {
  const BLOCK = ['X1 A 08:00 B 08:10 b', 'Y1 B 08:10 C 08:20 b'];
  const findOneVehicle = (files, search = {}) => findTripIds(files, { maxRideCount: 1, ...search });

  test('a block is one ride', async () => {
    assert.equal(await findOneVehicle(createFeed(BLOCK)), 'X1 Y1');
  });

  test('a block is one ride in an arrival search', async () => {
    assert.equal(
      await findOneVehicle(createFeed(BLOCK), { time: '09:00', isArriveBy: true }),
      'X1 Y1',
    );
  });

  test('a block can have three trips', async () => {
    const feed = createFeed([
      'X1 A 08:00 B 08:10 b',
      'Z1 B 08:10 F 08:12 b',
      'Y1 F 08:15 C 08:25 b',
    ]);

    assert.equal(await findOneVehicle(feed), 'X1 Z1 Y1');
  });

  test('the later trip is boarded if only its vehicle continues', async () => {
    const feed = createFeed(['X1 A 08:00 B 08:10', 'X2 A 08:05 B 08:15 b', 'Y1 B 08:15 C 08:25 b']);

    assert.equal(await findOneVehicle(feed), 'X2 Y1');
  });

  test("a block's trip of another service day is skipped", async () => {
    const feed = createFeed([...BLOCK, 'Z1 B 08:05 F 08:08 b mondays']);

    assert.equal(await findOneVehicle(feed), 'X1 Y1');
  });

  test('transfer_type 4 links trips without a block', async () => {
    const feed = createFeed(['X1 A 08:00 B 08:10', 'Y1 B 08:10 C 08:20'], [',,4,,,,X1,Y1']);

    assert.equal(await findOneVehicle(feed), 'X1 Y1');
  });

  test('transfer_type 4 links a trip of the next service day', async () => {
    const feed = createFeed(['X1 A 23:50 B 24:10', 'Y1 B 00:12 C 00:20'], [',,4,,,,X1,Y1']);

    assert.equal(await findOneVehicle(feed, { time: '23:00' }), 'X1 Y1');
  });

  const BROKEN_BLOCKS = {
    'transfer_type 5': createFeed(BLOCK, [',,5,,,,X1,Y1']),
    'a layover of 21 minutes': createFeed([BLOCK[0], 'Y1 B 08:31 C 08:40 b']),
    'a drive of 500 m without riders': createFeed([BLOCK[0], 'Y1 F 08:15 C 08:25 b']),
  };
  for (const [cause, files] of Object.entries(BROKEN_BLOCKS)) {
    test(`${cause} ends the ride`, async () => {
      assert.equal(await findOneVehicle(files), undefined);
    });
  }

  test('a cancelled second trip ends the ride', async () => {
    const { timetable } = await importTestFeed(createFeed(BLOCK));
    const now = toInstant('08:00');
    const update = {
      tripId: 'Y1',
      serviceDate: now.slice(0, 10),
      observedAtMs: Date.parse(now),
      isCancelled: true,
    };

    const tripIds = await findOneVehicle(createFeed(BLOCK), {
      tripUpdates: [buildTripUpdate(timetable, update)],
    });

    assert.equal(tripIds, undefined);
  });

  for (const time of [{}, { arriveBy: toInstant('09:00') }]) {
    test(`the plan marks only the second leg with ${time.arriveBy ? 'arriveBy' : 'departAt'}`, async () => {
      const { timetable } = await importTestFeed(createFeed(BLOCK));

      const { itineraries } = createTestPlanner({ lines: timetable })({
        origin: STOP_POINTS.A,
        destination: STOP_POINTS.C,
        ...time,
      });

      assert.deepEqual(
        itineraries[0].legs.map((leg) => leg.staysOnBoard),
        [undefined, true],
      );
    });
  }
});
