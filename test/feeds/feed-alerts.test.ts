import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  alertsResponseSchema,
  evaluateStopVisit,
  findNextOccurrence,
  isNetworkNotice,
} from '@ochava/contract';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { findTripProgress } from '@ochava/engine/timetable/trip-progress.ts';
import { convertFeedAlerts } from '@ochava/server/features/alerts/feed-alerts.ts';
import { decodeFeedMessage } from '@ochava/server/features/realtime/decode-feed-message.ts';
import { resolveTripUpdates } from '@ochava/server/features/realtime/trip-updates.ts';

import { createSelectorContext } from '../../server/test/feed-alerts.ts';
import { getDataPath, importRealTimetable } from './real-data.ts';

async function loadCapture(name: string) {
  const readMessage = async (fileName: string) =>
    decodeFeedMessage(await readFile(getDataPath(`gtfs-realtime/${name}/${fileName}`)));
  const timetable = await importRealTimetable(`gtfs-realtime/${name}/gtfs.zip`);
  const tripUpdates = await readMessage('trip_updates.pb');
  const context = createSelectorContext(timetable, Number(tripUpdates.header.timestamp) * 1000);
  const response = alertsResponseSchema.parse(
    convertFeedAlerts(await readMessage('alerts.pb'), context),
  );
  return { ...context, ...response, timetable, tripUpdates };
}

const halifax = await loadCapture('halifax');
const bart = await loadCapture('bart');

test('all 47 alerts of Halifax and BART reach riders, each with a title', () => {
  const shownMessages = [halifax, bart].flatMap(({ alerts, notices, nowMs }) =>
    [...alerts, ...notices].filter(
      (message) => message.title !== '' && findNextOccurrence(message, new Date(nowMs)),
    ),
  );

  assert.equal(shownMessages.length, 47);
});

test('only the Halifax alert about a route that the timetable lacks has no line', () => {
  const messages = [...halifax.alerts, ...halifax.notices].filter(
    ({ lineIds }) => lineIds.length === 0,
  );

  assert.deepEqual(
    messages.map(({ id }) => id),
    ['feed-171200'],
  );
});

test("BART's agency-wide delay is a notice about the whole network, with its link", () => {
  assert.partialDeepStrictEqual(bart.notices, [{ effect: 'delays' }]);
  assert.ok(isNetworkNotice(bart.notices[0]));
  assert.match(bart.notices[0].url ?? '', /^http/);
});

test('no Halifax alert closes a visit that a trip update reports as served', () => {
  const { timetable, tripUpdates, matcher, alerts, nowMs } = halifax;
  const realtime = new RealtimeSnapshot(resolveTripUpdates(tripUpdates, matcher, nowMs).items);
  const state = { timetable, realtime, alerts, nowMs };

  const servedVisits = tripUpdates.entity.flatMap(({ tripUpdate }) => {
    const servedStopIds = (tripUpdate?.stopTimeUpdate ?? [])
      .filter(({ scheduleRelationship }) => !scheduleRelationship)
      .map(({ stopId, stopSequence }) => `${stopId} ${stopSequence}`);
    const trip = findTripProgress(state, tripUpdate?.trip.tripId ?? '', '2025-11-06');
    if (!trip) return [];
    return trip.stopTimes
      .filter(({ stopId, stopSequence }) => servedStopIds.includes(`${stopId} ${stopSequence}`))
      .map((stopTime) => ({ ...trip, ...stopTime, time: new Date(stopTime.arrivalTime) }));
  });
  const closedVisits = servedVisits.filter(
    (visit) => visit.status !== 'normal' || evaluateStopVisit(alerts, visit).closure,
  );

  assert.ok(servedVisits.length > 5000, `only ${servedVisits.length} visits are served`);
  assert.deepEqual(
    closedVisits.map(({ lineId, stopId }) => `${lineId} ${stopId}`),
    [],
  );
});
