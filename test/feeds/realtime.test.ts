import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { calculateBounds, isInsideBounds } from '@ochava/contract';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { TripMatcher } from '@ochava/engine/timetable/trip-matcher.ts';
import { decodeFeedMessage } from '@ochava/server/features/realtime/decode-feed-message.ts';
import { resolveTripUpdates } from '@ochava/server/features/realtime/trip-updates.ts';
import { resolveVehiclePositions } from '@ochava/server/features/realtime/vehicle-positions.ts';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { createArrivalsClient } from '../../server/test/arrivals-client.ts';
import { getDataPath, importRealTimetable } from './real-data.ts';

const CAPTURES = [
  { name: 'halifax', matchCount: 509 },
  { name: 'bart', matchCount: 72 },
];

async function loadCapture(name: string, fileName: string) {
  const timetable = await importRealTimetable(`gtfs-realtime/${name}/gtfs.zip`);
  const message = decodeFeedMessage(readFileSync(getDataPath(`gtfs-realtime/${name}/${fileName}`)));
  return {
    timetable,
    message,
    matcher: new TripMatcher(timetable),
    nowMs: Number(message.header.timestamp) * 1000,
  };
}

/**
 * Returns the feed's future times by `<tripId> <stopId>`, for fresh trips whose times never
 * decrease.
 */
function readStatedTimes(
  message: transit_realtime.FeedMessage,
  nowMs: number,
): Map<string, string[]> {
  const statedTimes = new Map<string, string[]>();
  for (const { tripUpdate } of message.entity) {
    const visits = (tripUpdate?.stopTimeUpdate ?? []).map(({ stopId, arrival, departure }) => ({
      key: `${tripUpdate?.trip.tripId} ${stopId}`,
      timesMs: [arrival, departure].map((event) => Number(event?.time) * 1000).filter(Boolean),
    }));
    const isOrdered = visits
      .flatMap(({ timesMs }) => timesMs)
      .every((ms, index, all) => ms >= (all[index - 1] ?? 0));
    const ageMs = nowMs - (Number(tripUpdate?.timestamp) * 1000 || nowMs);
    if (!isOrdered || ageMs > 120_000) continue;
    for (const { key, timesMs } of visits) {
      const times = timesMs.filter((ms) => ms >= nowMs).map((ms) => new Date(ms).toISOString());
      if (times.length > 0) statedTimes.set(key, [...(statedTimes.get(key) ?? []), ...times]);
    }
  }
  return statedTimes;
}

for (const { name, matchCount } of CAPTURES) {
  const { timetable, message, matcher, nowMs } = await loadCapture(name, 'trip_updates.pb');
  const tripUpdates = resolveTripUpdates(message, matcher, nowMs).items;

  test(`${name}: ${matchCount} trip updates are scheduled or added trips`, () => {
    assert.equal(tripUpdates.length, matchCount);
  });

  test(`${name}: the arrivals at every stop have the times that the feed states`, async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: nowMs });
    const { getArrivals } = await createArrivalsClient(timetable, {
      realtime: new RealtimeSnapshot(tripUpdates),
    });
    const statedTimes = readStatedTimes(message, nowMs);
    const today = new Date(nowMs).toLocaleDateString('sv', { timeZone: timetable.timeZone });

    let comparisonCount = 0;
    for (const stop of timetable.stops) {
      for (const { tripId, serviceDate, arrivalTime, realtime } of await getArrivals(stop.id)) {
        const expectedTimes = statedTimes.get(`${tripId} ${stop.id}`);
        if (!expectedTimes || serviceDate !== today) continue;
        assert.ok(
          realtime && expectedTimes.includes(arrivalTime),
          `${tripId} at ${stop.id}: ${arrivalTime}, expected ${expectedTimes}`,
        );
        comparisonCount++;
      }
    }
    assert.ok(comparisonCount > matchCount, `only ${comparisonCount} arrivals have a prediction`);
  });
}

test('bart: no added trip is discarded as unknown_line', async () => {
  const { message, matcher, nowMs } = await loadCapture('bart', 'trip_updates.pb');

  assert.equal(resolveTripUpdates(message, matcher, nowMs).discardCounts.unknown_line, undefined);
});

test('halifax: every vehicle on a scheduled trip has a position inside the bounds of the stops', async () => {
  const { timetable, message, matcher, nowMs } = await loadCapture(
    'halifax',
    'vehicle_positions.pb',
  );
  const bounds = calculateBounds(timetable.stops);
  const expectedCount = message.entity.filter(
    ({ vehicle }) => timetable.findTripIndex(vehicle?.trip?.tripId ?? '') !== undefined,
  ).length;

  const vehicles = resolveVehiclePositions(message, matcher, nowMs).items.filter(
    (vehicle) => 'tripIndex' in vehicle,
  );

  assert.equal(vehicles.filter((vehicle) => isInsideBounds(vehicle, bounds)).length, expectedCount);
});
