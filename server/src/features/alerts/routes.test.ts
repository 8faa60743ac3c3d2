import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';

import bindings from 'gtfs-realtime-bindings';

import { CUT, DETOUR, startAlertTestServer } from '../../../test/alert-test-server.ts';
import { startFeedServer } from '../../../test/feed-server.ts';

const {
  server,
  getAlerts,
  startReplica,
  sendRequest,
  publishAlert,
  listRiderAlerts,
  deleteAlerts,
} = await startAlertTestServer();

describe('alert routes', () => {
  afterEach(deleteAlerts);

  test('POST /admin/alerts publishes the submitted fields unchanged', async () => {
    const draft = {
      ...CUT,
      lineIds: ['route-120'],
      body: '<b>Text</b>',
      start: '2026-01-01T06:00:00-03:00',
      end: null,
      detourShape: null,
    };

    await publishAlert(draft);

    assert.partialDeepStrictEqual(await listRiderAlerts(), [draft]);
  });

  test('an upcoming alert is listed', async () => {
    await publishAlert({ ...CUT, start: '2099-01-01T00:00:00Z' });

    assert.equal((await listRiderAlerts()).length, 1);
  });

  test('GET /alerts expands a weekly recurrence to 6 active periods', async () => {
    await publishAlert({
      ...CUT,
      recurrence: { weekdays: ['sunday'], startTime: '09:00', endTime: '11:00' },
    });

    assert.equal((await listRiderAlerts())[0].activePeriods.length, 6);
  });

  test('PUT accepts the GET response with changed waypoints and derives the new impact', async () => {
    const { id } = await publishAlert(DETOUR);
    const alert = (await sendRequest('GET', `/${id}`)).json();

    await sendRequest('PUT', `/${id}`, { ...alert, waypoints: ['Hill & Cedar', 'Hill & Dogwood'] });

    assert.partialDeepStrictEqual(await listRiderAlerts(), [
      { version: 2, affectedSegments: [{ closedStopIds: ['E250'] }] },
    ]);
  });

  test('one of two concurrent updates of the same version gets 409', async () => {
    const alert = await publishAlert(CUT);

    const responses = await Promise.all(
      ['First', 'Second'].map((title) => sendRequest('PUT', `/${alert.id}`, { ...alert, title })),
    );

    assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
  });

  test('an edit without a version is rejected', async () => {
    const { id } = await publishAlert(CUT);

    assert.match((await sendRequest('PUT', `/${id}`, CUT)).json().message, /^version: /);
  });

  test('a draft that violates an alert rule gets a 400 that names the field', async () => {
    const response = await sendRequest('POST', '', { ...CUT, lineIds: ['120', '999'] });

    assert.partialDeepStrictEqual(
      { statusCode: response.statusCode, ...response.json() },
      { statusCode: 400, code: 'invalid_request', message: 'lineIds.1: unknown line "999"' },
    );
  });

  test('a start whose recurrence would pass the year 9999 is rejected', async () => {
    const draft = {
      ...CUT,
      start: '9999-12-31T00:00:00Z',
      recurrence: { startTime: '9:00', endTime: '11:00' },
    };

    assert.match((await sendRequest('POST', '', draft)).json().message, /^start: /);
  });

  test('a lone surrogate in the title is replaced with U+FFFD', async () => {
    assert.equal((await publishAlert({ ...CUT, title: 'Storm \ud83c' })).title, 'Storm \ufffd');
  });

  test('a misspelled field is rejected with an error that names it', async () => {
    assert.match(
      (await sendRequest('POST', '', { ...CUT, stopIds: ['E450'] })).json().message,
      /stopIds/,
    );
  });

  for (const [description, start] of [
    ['active', undefined],
    ['upcoming', '2099-01-01T00:00:00Z'],
  ]) {
    test(`ending an ${description} alert removes it from the riders' list`, async () => {
      const { id } = await publishAlert({ ...CUT, start });

      await sendRequest('POST', `/${id}/end`);

      assert.deepEqual(await listRiderAlerts(), []);
    });
  }

  test('an update of the version before an alert was ended gets 409', async () => {
    const alert = await publishAlert(CUT);
    await sendRequest('POST', `/${alert.id}/end`);

    assert.equal((await sendRequest('PUT', `/${alert.id}`, alert)).statusCode, 409);
  });

  test('GET of a deleted alert returns alert_not_found', async () => {
    const { id } = await publishAlert(CUT);
    await sendRequest('DELETE', `/${id}`);

    assert.equal((await sendRequest('GET', `/${id}`)).json().code, 'alert_not_found');
  });

  test('the preview returns each effect as GeoJSON', async () => {
    const { features } = (await sendRequest('POST', '/preview', DETOUR)).json();

    assert.deepEqual(
      features.map(({ properties, geometry }) => `${properties.role} ${geometry.type}`),
      [
        'affectedSegment LineString',
        'detour LineString',
        'closedStop Point',
        'replacementStop Point',
      ],
    );
  });

  test('the preview publishes nothing', async () => {
    await sendRequest('POST', '/preview', DETOUR);

    assert.deepEqual((await sendRequest('GET', '')).json().alerts, []);
  });

  test('a replacement stop is not one that a concurrent detour closes', async () => {
    await publishAlert(DETOUR);
    await publishAlert({ ...DETOUR, waypoints: ['Hill & Ginkgo', 'Hill & Hazel'] });

    const segments = getAlerts().flatMap(({ affectedSegments }) => affectedSegments);

    assert.deepEqual(
      segments.map(({ replacementStops }) => replacementStops[0].stopId),
      ['E250', 'E250'],
    );
  });

  test('each example of the API reference can be published', async () => {
    const { paths } = (await server.inject('/docs/json')).json();
    const { examples } = paths['/admin/alerts'].post.requestBody.content['application/json'];

    for (const { value } of Object.values<{ value: object }>(examples)) await publishAlert(value);

    assert.equal((await sendRequest('GET', '')).json().alerts.length, 4);
  });

  test('a new replica loads the stored alerts', async () => {
    await publishAlert(DETOUR);

    assert.deepEqual((await startReplica()).getAlerts(), getAlerts());
  });

  test('a replica serves an alert that was deleted and published again between its polls', async () => {
    const { id } = await publishAlert(CUT);
    const replica = await startReplica();

    await sendRequest('DELETE', `/${id}`);
    await publishAlert({ ...CUT, id, title: 'Corrected' });

    assert.equal((await replica.sendRequest('GET', `/${id}`)).json().title, 'Corrected');
  });

  test("getAlerts lists the feed's alerts after the editors' alerts", async () => {
    const { FeedMessage } = bindings.transit_realtime;
    const entity = [
      { id: '7', alert: { effect: 'DETOUR', informedEntity: [{ routeId: 'route-L' }] } },
    ];
    const bytes = FeedMessage.encode(
      FeedMessage.fromObject({ header: { gtfsRealtimeVersion: '2.0' }, entity }),
    ).finish();
    const { id } = await publishAlert(CUT);

    const replica = await startReplica({
      feedUrl: await startFeedServer((_, response) => response.end(bytes)),
    });
    after(() => replica.alertFeed?.stop());
    await replica.alertFeed?.firstPoll;

    assert.deepEqual(
      replica.getAlerts().map((alert) => alert.id),
      [id, 'feed-7'],
    );
  });
});
