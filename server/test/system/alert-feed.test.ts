import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { evaluateRide, isAlertActive } from '@ochava/contract';

import { getDevelopmentCity } from '../../../dev/cli/development-city.ts';
import { prepareCity } from '../../../dev/cli/prepare-city.ts';
import { createAuthorizationHeaders, createTestDatabase } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { createTestDeployment } from './test-deployment.ts';

const city = getDevelopmentCity();
await prepareCity(city);
const { database, startReplica } = await createTestDeployment();
const headers = await createAuthorizationHeaders(database, 'editor');
const publisher = await startReplica({ CITY_BUILD_DIRECTORY: city.buildDirectory });
const publisherUrl = await publisher.listen({ host: '127.0.0.1', port: 0 });

const { lines } = (await publisher.inject('/lines')).json();
const { stopIds } = lines.find(({ id }) => id === '120').directions[0];
const DRAFTS = {
  closedStreet: {
    kind: 'detour',
    closedStreet: ['Central Avenue & 8th Street', 'Central Avenue & 6th Street'],
  },
  lineCut: { kind: 'cut', lineIds: ['133'], directionId: 1 },
  rangeCut: { kind: 'cut', lineIds: ['120'], fromStopId: stopIds[1], toStopId: stopIds[3] },
  stopClosure: {
    kind: 'cut',
    closedStopIds: [stopIds[5]],
    recurrence: { weekdays: ['sunday'], startTime: '09:00', endTime: '11:00' },
  },
  notice: {
    kind: 'notice',
    noticeEffect: 'delays',
    lineIds: ['120'],
    translations: { es: { title: 'Demoras', body: '' } },
  },
};
for (const [title, draft] of Object.entries(DRAFTS)) {
  const response = await publisher
    .inject()
    .post('/admin/alerts')
    .headers(headers)
    .body({ ...draft, title });
  assert.equal(response.statusCode, 201, response.body);
}

const reader = await startReplica({
  CITY_BUILD_DIRECTORY: city.buildDirectory,
  DATABASE_URL: String((await createTestDatabase()).pool.options.connectionString),
  GTFS_RT_ALERTS_URL: `${publisherUrl}/gtfs-realtime/alerts`,
});
await waitUntil(async () => (await reader.inject('/alerts')).json().alerts.length > 0);
const published = (await publisher.inject('/alerts')).json();
const received = (await reader.inject('/alerts')).json();

/** Describes each closed stop, and each hop of each line that is cut. */
function listEffects({ alerts }, title) {
  const selected = alerts.filter((alert) => alert.title === title);
  const closures = selected
    .flatMap(({ affectedSegments }) => affectedSegments)
    .flatMap(({ lineId, directionId, closedStopIds }) =>
      closedStopIds.map((stopId) => `closed ${lineId} ${directionId} ${stopId}`),
    );
  const now = new Date();
  const cuts = lines.flatMap(({ id: lineId, directions }) =>
    directions.flatMap(({ directionId, stopIds }) =>
      stopIds
        .slice(1)
        .map((stopId, index) => [stopIds[index], stopId])
        .filter(
          (hop) =>
            evaluateRide(selected, { lineId, directionId, stopIds: hop, start: now, end: now }).cut,
        )
        .map((hop) => `cut ${lineId} ${directionId} ${hop}`),
    ),
  );
  return new Set([...closures, ...cuts]);
}

function findMessage(messages, title, kind) {
  return messages.find((message) => message.title === title && message.kind === kind);
}

describe('a second server that reads GET /gtfs-realtime/alerts', () => {
  for (const title of ['closedStreet', 'lineCut', 'rangeCut', 'stopClosure']) {
    test(`closes the same stops and cuts the same lines for a ${title}`, () => {
      assert.notEqual(listEffects(published, title).size, 0);
      assert.deepEqual(listEffects(received, title), listEffects(published, title));
    });
  }

  test('detours the same lines', () => {
    const [expected, actual] = [published, received].map(
      ({ alerts }) => findMessage(alerts, 'closedStreet', 'detour').lineIds,
    );

    assert.deepEqual(actual, expected);
  });

  test('applies a recurrence only during its periods', () => {
    const { start, end } = findMessage(published.alerts, 'stopClosure', 'cut').activePeriods.at(-1);
    const alert = findMessage(received.alerts, 'stopClosure', 'cut');

    assert.deepEqual(
      [start, end].map((time) => isAlertActive(alert, new Date(time))),
      [true, false],
    );
  });

  test('shows a notice with its translation', () => {
    assert.partialDeepStrictEqual(received.notices, [
      { effect: 'delays', lineIds: ['120'], translations: DRAFTS.notice.translations },
    ]);
  });
});

test("a worker's routing error reaches the editor with its field", async () => {
  const closedStreet = ['Central Avenue & 8th Street', 'Central Avenue & 8th Street'];

  const response = await publisher
    .inject()
    .post('/admin/alerts/preview')
    .headers(headers)
    .body({ kind: 'detour', closedStreet });

  assert.partialDeepStrictEqual(response.json(), { field: 'closedStreet', reason: 'notOneStreet' });
});
