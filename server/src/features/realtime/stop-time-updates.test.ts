import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import { createPoint } from '../../../../engine/test/plan-test-trip.ts';
import {
  createState,
  listArrivals,
  listTimes,
  NO_DATA,
  parseStopTimes,
  planFirstItinerary,
} from '../../../test/realtime-state.ts';

const NO_PICKUP = 1;

describe('stop time properties', () => {
  function changeVisit(stopTimeProperties: object) {
    return createState([
      {
        trip: { tripId: '120-2' },
        stopTimeUpdate: [{ stopSequence: 2, scheduleRelationship: NO_DATA, stopTimeProperties }],
      },
    ]);
  }
  const state = changeVisit({ assignedStopId: 'B2' });
  const platformChange = { from: { stopId: 'B' }, to: { stopId: 'B2' } };

  test('assigned_stop_id lists the visit at the new platform', () => {
    assert.partialDeepStrictEqual(listArrivals(state, 'B2'), [
      { stopId: 'B2', status: 'normal', platformChange },
    ]);
  });

  test('assigned_stop_id tells riders at the scheduled platform', () => {
    assert.partialDeepStrictEqual(listArrivals(state, 'B')[1], {
      stopId: 'B',
      status: 'skipped',
      platformChange,
    });
  });

  test('a plan boards at the assigned stop', () => {
    assert.equal(
      planFirstItinerary(state, { origin: createPoint(1200, 200) }),
      'walk, B2 08:23 120 E, walk',
    );
  });

  test('pickup_type NONE removes the arrival', () => {
    assert.deepEqual(listTimes(changeVisit({ pickupType: NO_PICKUP }), 'B'), ['08:03']);
  });

  test('stop_headsign replaces the headsign', () => {
    assert.equal(listArrivals(changeVisit({ stopHeadsign: 'Depot' }), 'B')[1].headsign, 'Depot');
  });
});

describe('predictions', () => {
  const trip = { tripId: 'L-1' };
  const loop = buildTimetable({ L: 'A 08:00, B 08:10, C 08:20, B 08:30, D 08:40' });

  test('a late vehicle leaves without its scheduled wait', () => {
    const source = buildTimetable({ L: 'A 08:00, B 08:10-08:15, C 08:20' });
    const [update] = createState(
      [{ trip, stopTimeUpdate: parseStopTimes('B 08:18, C 08:23') }],
      source,
    ).realtime.tripUpdates;

    assert.partialDeepStrictEqual(update, { departureDelays: [null, 180, 180] });
  });

  test("an update without a sequence applies to a loop's nearest visit", () => {
    assert.deepEqual(
      listTimes(createState([{ trip, stopTimeUpdate: parseStopTimes('B 08:32') }], loop), 'B'),
      ['08:10', '08:32'],
    );
  });

  test('a very late visit of a loop still precedes the next reported stop', () => {
    assert.deepEqual(
      listTimes(
        createState([{ trip, stopTimeUpdate: parseStopTimes('B 08:25, C 08:35') }], loop),
        'B',
      ),
      ['08:25', '08:45'],
    );
  });

  test('an early arrival at the last stop keeps the start of a trip that is not due yet', () => {
    const source = buildTimetable({ L: 'A 08:02, B 08:10, C 08:20' });
    const stopTimeUpdate = [{ stopId: 'C', arrival: { delay: -300 } }];

    assert.deepEqual(listTimes(createState([{ trip, stopTimeUpdate }], source), 'A'), ['08:02']);
  });
});
