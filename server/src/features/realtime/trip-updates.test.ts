import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import {
  formatServiceDate,
  parseServiceDate,
} from '@ochava/engine/timetable/timetable-calendar.ts';
import { resolveTripReport } from '@ochava/engine/timetable/trip-report.ts';
import * as fc from 'fast-check';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import { importTestFeed } from '../../../test/gtfs-files.ts';
import { resolveTestMessage } from '../../../test/realtime-messages.ts';
import { toTripReport } from './trip-report.ts';

const NOW_MS = Date.parse('2026-06-05T08:00Z');
const CANCELED = 3;
const NO_DATA = 2;

const timetable = buildTimetable({
  120: 'A 08:00, B 08:10, C 08:20, D 08:30',
  N1: 'A 25:30, B 25:50',
});

const randomEvent = fc.option(fc.record({ delay: fc.integer({ min: -3000, max: 3000 }) }));
const randomStopTimeUpdates = fc.array(
  fc.record({
    stopSequence: fc.option(fc.nat(5)),
    stopId: fc.option(fc.constantFrom('A', 'B', 'C', 'D', 'Z')),
    arrival: randomEvent,
    departure: randomEvent,
    scheduleRelationship: fc.nat(2),
  }),
);

function resolveUpdate(report: Partial<transit_realtime.ITripUpdate>) {
  const match = {
    tripIndex: 0,
    serviceDay: timetable.getServiceDay(parseServiceDate('2026-06-05')),
  };
  return resolveTripReport(
    timetable,
    match,
    toTripReport({ trip: { tripId: '120-1' }, ...report }, NOW_MS),
  );
}

function resolveDelays(...stopTimeUpdate: transit_realtime.TripUpdate.IStopTimeUpdate[]) {
  return resolveUpdate({ stopTimeUpdate }).arrivalDelays;
}

function listMatches(trip: transit_realtime.ITripDescriptor, source: Timetable = timetable) {
  return resolveTestMessage(source, [{ tripUpdate: { trip, delay: 0 } }], NOW_MS).tripUpdates.map(
    (update) =>
      `${'tripIndex' in update && source.getTripId(update.tripIndex)} ${formatServiceDate(update.dayNumber)}`,
  );
}

describe('resolveTripReport calculates delays', () => {
  test('a delay applies to later stops until the next update', () => {
    const delays = resolveDelays(
      { stopSequence: 2, arrival: { delay: 60 } },
      { stopSequence: 4, arrival: { delay: 0 } },
    );
    assert.deepEqual(delays, [null, 60, 60, 0]);
  });

  test('NO_DATA ends the propagation', () => {
    const delays = resolveDelays(
      { stopSequence: 1, departure: { delay: 60 } },
      { stopSequence: 3, scheduleRelationship: NO_DATA },
    );
    assert.deepEqual(delays, [60, 60, null, null]);
  });

  test('an absolute time takes precedence over a delay', () => {
    assert.deepEqual(
      resolveDelays({ stopId: 'D', arrival: { delay: 5, time: NOW_MS / 1000 + 1890 } }),
      [null, null, null, 90],
    );
  });

  test('a propagated delay never postpones a stated time', () => {
    const delays = resolveDelays(
      { stopId: 'B', arrival: { delay: 900 } },
      { stopId: 'D', arrival: { delay: 0 } },
    );
    assert.deepEqual(delays, [null, 900, 600, 0]);
  });

  test('a stop that the timetable lacks does not shift the following updates', () => {
    const delays = resolveDelays(
      { stopSequence: 2, stopId: 'new', arrival: { delay: 10 } },
      { stopSequence: 3, stopId: 'B', arrival: { delay: 20 } },
      { stopSequence: 4, stopId: 'C', arrival: { delay: 30 } },
    );
    assert.deepEqual(delays, [null, 20, 30, 30]);
  });

  test('ignores an absolute time that is 24 hours late', () => {
    assert.deepEqual(resolveDelays({ stopId: 'A', departure: { time: NOW_MS / 1000 + 86_400 } }), [
      null,
      null,
      null,
      null,
    ]);
  });

  test("applies the trip's own delay to every stop", () => {
    assert.deepEqual(resolveUpdate({ delay: 45 }).arrivalDelays, [45, 45, 45, 45]);
  });

  test('discards a stale prediction in a fresh feed', () => {
    assert.deepEqual(resolveUpdate({ delay: 45, timestamp: NOW_MS / 1000 - 121 }).arrivalDelays, [
      null,
      null,
      null,
      null,
    ]);
  });

  test('keeps a cancellation with a stale timestamp in a fresh feed', () => {
    const update = resolveUpdate({
      trip: { tripId: '120-1', scheduleRelationship: CANCELED },
      timestamp: NOW_MS / 1000 - 3600,
    });
    assert.partialDeepStrictEqual(update, { isCancelled: true, observedAtMs: NOW_MS });
  });

  test('arrivalTimes and departureTimes never decrease for arbitrary stop time updates', () => {
    return fc.assert(
      fc.property(randomStopTimeUpdates, (stopTimeUpdate) => {
        const { arrivalTimes, departureTimes } = resolveUpdate({ stopTimeUpdate });
        const times = [...arrivalTimes].flatMap((time, position) => [
          time,
          departureTimes[position],
        ]);
        assert.deepEqual(
          times,
          times.toSorted((left, right) => left - right),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('delayed times never decrease for arbitrary stop time updates', () => {
    return fc.assert(
      fc.property(randomStopTimeUpdates, (updates) => {
        const { arrivalDelays, departureDelays } = resolveUpdate({ stopTimeUpdate: updates });
        const times = arrivalDelays.flatMap((arrivalDelay, position) =>
          [arrivalDelay, departureDelays[position]]
            .filter((delay) => delay !== null)
            .map((delay) => position * 600 + delay),
        );
        assert.deepEqual(
          times,
          times.toSorted((left, right) => left - right),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('resolveTripUpdates matches trips', () => {
  test('uses start_date as the service day', () => {
    assert.deepEqual(listMatches({ tripId: '120-1', startDate: '20260606' }), ['120-1 2026-06-06']);
  });

  test('takes the nearest service day without start_date', () => {
    assert.deepEqual(listMatches({ tripId: 'N1-1' }), ['N1-1 2026-06-04']);
  });

  test('accepts a calendar date and time for a trip after midnight', () => {
    assert.deepEqual(
      listMatches({ tripId: 'N1-1', startDate: '20260605', startTime: '01:30:00' }),
      ['N1-1 2026-06-04'],
    );
  });

  test('finds a trip by route, direction and start time', () => {
    assert.deepEqual(listMatches({ routeId: '120', directionId: 0, startTime: '08:00:00' }), [
      '120-1 2026-06-05',
    ]);
  });

  test('finds a trip after midnight by route, calendar date and time', () => {
    assert.deepEqual(
      listMatches({ routeId: 'N1', directionId: 0, startDate: '20260605', startTime: '01:30:00' }),
      ['N1-1 2026-06-04'],
    );
  });

  test('finds the run of a frequency-based trip by its start time', async () => {
    const feed = await importTestFeed({
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT,7:00:00,9:00:00,600',
    });

    assert.deepEqual(listMatches({ tripId: 'T', startTime: '07:50:00' }, feed.timetable), [
      'T@07:50:00 2026-06-05',
    ]);
  });

  test('ignores an unknown trip', () => {
    assert.deepEqual(listMatches({ tripId: 'unknown' }), []);
  });
});
