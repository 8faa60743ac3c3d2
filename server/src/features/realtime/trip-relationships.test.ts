import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import { findTripProgress } from '@ochava/engine/timetable/trip-progress.ts';
import { findLineVehicles } from '@ochava/engine/timetable/vehicles.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { TEST_DATE, toInstant } from '../../../../engine/test/build-disruption.ts';
import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import {
  buildPlannerData,
  createTestPlanner,
  formatItineraries,
} from '../../../../engine/test/plan-test-trip.ts';
import { importTestFeed } from '../../../test/gtfs-files.ts';
import { encodeTestMessage, resolveTestMessage } from '../../../test/realtime-messages.ts';
import {
  createState,
  listArrivals,
  listTimes,
  NO_DATA,
  NOW_MS,
  parseStopTimes,
  planFirstItinerary,
  planTrip,
  timetable,
  toSeconds,
} from '../../../test/realtime-state.ts';
import { decodeFeedMessage } from './decode-feed-message.ts';
import { resolveTripUpdates } from './trip-updates.ts';

const { ADDED, DELETED, DUPLICATED, NEW, REPLACEMENT, UNSCHEDULED } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const START_DATE = TEST_DATE.replaceAll('-', '');

describe('added trips', () => {
  const newTrip = {
    trip: { tripId: 'extra', routeId: '120', scheduleRelationship: NEW },
    stopTimeUpdate: parseStopTimes('A 08:05, B 08:08, C 08:11, E 08:15'),
  };

  test('a NEW trip is listed between the scheduled ones', () => {
    assert.deepEqual(listTimes(createState([newTrip]), 'A'), ['08:00', '08:05', '08:20']);
  });

  test('a NEW trip is marked as added and realtime', () => {
    assert.partialDeepStrictEqual(listArrivals(createState([newTrip]), 'A')[1], {
      tripId: 'extra',
      isAdded: true,
      realtime: true,
      headsign: 'E',
    });
  });

  test('a plan rides a NEW trip', () => {
    assert.equal(planFirstItinerary(createState([newTrip])), 'walk, A 08:05 120 E, walk');
  });

  test('a plan marks the leg of a NEW trip as added', () => {
    const { tripUpdates } = createState([newTrip]).realtime;

    assert.partialDeepStrictEqual(planTrip({}, { tripUpdates }).itineraries[0].legs[1], {
      tripId: 'extra',
      isAdded: true,
    });
  });

  test('an arrive-by plan rides a NEW trip', () => {
    const request = { arriveBy: toInstant('08:20') };

    assert.equal(planFirstItinerary(createState([newTrip]), request), 'walk, A 08:05 120 E, walk');
  });

  test('a NEW trip can be followed by its id', () => {
    assert.equal(findTripProgress(createState([newTrip]), 'extra', TEST_DATE)?.stopTimes.length, 4);
  });

  test('a NEW trip has its vehicle', () => {
    const vehicle = { trip: newTrip.trip, position: { latitude: 1, longitude: 2 } };
    const realtime = resolveTestMessage(timetable, [{ tripUpdate: newTrip }, { vehicle }], NOW_MS);

    assert.partialDeepStrictEqual(findLineVehicles({ timetable, realtime, nowMs: NOW_MS }, '120'), [
      { tripId: 'extra' },
    ]);
  });

  test('a NEW trip disappears when its feed is stale', () => {
    assert.deepEqual(listTimes({ ...createState([newTrip]), nowMs: NOW_MS + 121_000 }, 'A'), [
      '08:20',
    ]);
  });

  test('a NEW trip with NO_DATA is listed at its scheduled time', () => {
    const stopTimeUpdate = newTrip.stopTimeUpdate.map(({ stopId, arrival }) => ({
      stopId,
      scheduleRelationship: NO_DATA,
      arrival: { scheduledTime: arrival.time },
    }));

    assert.partialDeepStrictEqual(
      listArrivals(createState([{ ...newTrip, stopTimeUpdate }]), 'A')[1],
      { tripId: 'extra', realtime: false },
    );
  });

  test('an ADDED trip without a route takes the only line that has its stops', () => {
    const update = { ...newTrip, trip: { tripId: 'extra', scheduleRelationship: ADDED } };

    assert.partialDeepStrictEqual(listArrivals(createState([update]), 'A')[1], {
      tripId: 'extra',
      lineId: '120',
    });
  });

  test('an ADDED trip that departs from the stop before the terminus ends at the terminus', () => {
    const stopTimeUpdate = [
      { ...parseStopTimes('C 08:11')[0], departure: { time: toSeconds('08:12') } },
    ];
    const state = createState([
      { trip: { tripId: 'extra', scheduleRelationship: ADDED }, stopTimeUpdate },
    ]);

    assert.partialDeepStrictEqual(listArrivals(state, 'C')[1], { tripId: 'extra', headsign: 'E' });
  });

  test('an ADDED trip without a route claims no line if two lines fit it', () => {
    const source = buildTimetable({ 1: 'A 09:00, B 09:05', 2: 'A 09:30, B 09:35' });
    const update = { ...newTrip, trip: { tripId: 'extra', scheduleRelationship: ADDED } };

    assert.partialDeepStrictEqual(listArrivals(createState([update], source), 'A')[0], {
      tripId: 'extra',
      headsign: 'B',
      line: { shortName: '?' },
    });
  });

  test('a trip of an unknown line is in no plan', () => {
    const city = { lines: { 1: 'A 08:20, E 08:30', 2: 'A 08:40, E 08:50' } };
    const trip = { tripId: 'extra', scheduleRelationship: ADDED };
    const { realtime } = createState(
      [{ trip, stopTimeUpdate: parseStopTimes('A 08:05, E 08:15') }],
      new Timetable(buildPlannerData(city).timetable),
    );

    const plan = createTestPlanner(city)({}, { tripUpdates: realtime.tripUpdates });

    assert.deepEqual(formatItineraries(plan), formatItineraries(createTestPlanner(city)({})));
  });

  test('a DUPLICATED trip runs from its own start time, with its delay', () => {
    const update = {
      trip: { tripId: '120-1', scheduleRelationship: DUPLICATED },
      tripProperties: { tripId: 'copy', startDate: START_DATE, startTime: '08:10:00' },
      delay: 60,
    };

    assert.deepEqual(listTimes(createState([update]), 'B'), ['08:03', '08:14', '08:23']);
  });

  test('vehicles that keep a headway are all listed, in place of the nearest run', async () => {
    const feed = await importTestFeed({
      'calendar.txt': null,
      'calendar_dates.txt': `service_id,date,exception_type\ndaily,${START_DATE},1`,
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT,8:20:00,9:00:00,1200',
    });
    const updates = ['08:12:00', '08:28:00'].map((startTime) => ({
      trip: { tripId: 'T', startTime, scheduleRelationship: UNSCHEDULED },
      delay: 0,
    }));

    assert.deepEqual(listTimes(createState(updates, feed.timetable), 'A'), [
      '08:12',
      '08:28',
      '08:40',
    ]);
  });
});

describe('replaced and deleted trips', () => {
  const state = createState([
    {
      trip: { tripId: '120-2', scheduleRelationship: REPLACEMENT },
      stopTimeUpdate: parseStopTimes('A 08:21, B 08:24'),
    },
  ]);

  test('a REPLACEMENT is listed once, at its own time', () => {
    assert.deepEqual(listTimes(state, 'A'), ['08:00', '08:21']);
  });

  test('a REPLACEMENT that ends at B is not listed at C', () => {
    assert.deepEqual(listTimes(state, 'C'), ['08:06']);
  });

  test('a rider who follows the replaced trip sees the omitted stops as skipped', () => {
    assert.deepEqual(
      findTripProgress(state, '120-2', TEST_DATE)?.stopTimes.map(
        ({ stopId, stopSequence, status }) => `${stopSequence} ${stopId} ${status}`,
      ),
      ['1 A normal', '2 B normal', '3 C skipped', '4 E skipped'],
    );
  });

  test('a DELETED trip is not listed', () => {
    assert.deepEqual(
      listTimes(createState([{ trip: { tripId: '120-2', scheduleRelationship: DELETED } }]), 'A'),
      ['08:00'],
    );
  });
});

test('discarded updates are counted by reason', () => {
  const stopTimeUpdate = parseStopTimes('A 08:05, B 08:08');
  const updates: transit_realtime.ITripUpdate[] = [
    { trip: { tripId: 'unknown' } },
    { trip: { tripId: '120-1' }, delay: 60, timestamp: NOW_MS / 1000 - 300 },
    { trip: { tripId: '120-2' }, stopTimeUpdate: [{ stopId: 'Z', arrival: { delay: 5 } }] },
    { trip: { tripId: 'X', routeId: '999', scheduleRelationship: NEW }, stopTimeUpdate },
    { trip: { tripId: 'Y', routeId: '120', scheduleRelationship: NEW } },
    { trip: { tripId: 'Z', routeId: '120', scheduleRelationship: ADDED }, stopTimeUpdate },
    { trip: { tripId: 'Z', routeId: '120', scheduleRelationship: NEW }, stopTimeUpdate },
  ];
  const message = decodeFeedMessage(
    encodeTestMessage(
      updates.map((tripUpdate) => ({ tripUpdate })),
      NOW_MS,
    ),
  );

  assert.deepEqual(resolveTripUpdates(message, new TripMatcher(timetable), NOW_MS).discardCounts, {
    unknown_trip: 1,
    stale: 1,
    no_prediction: 1,
    unknown_line: 1,
    too_few_stops: 1,
    duplicate: 1,
  });
});
