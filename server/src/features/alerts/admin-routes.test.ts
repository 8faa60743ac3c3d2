import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';

import { isAlertActive } from '@ochava/contract';

import { CUT, startAlertTestServer } from '../../../test/alert-test-server.ts';

const { server, sendRequest, publishAlert, listRiderAlerts, deleteAlerts } =
  await startAlertTestServer();

async function updateAlert(alert, changes) {
  return (await sendRequest('PUT', `/${alert.id}`, { ...alert, ...changes })).json();
}

describe("an alert's schedule", () => {
  afterEach(deleteAlerts);

  const pastPeriod = { start: '2020-01-01 06:00', end: '2020-01-02 06:00' };
  const mondayToTuesday = { start: '2099-01-05 06:00', end: '2099-01-06 06:00' };
  const sundays = { weekdays: ['sunday'], startTime: '09:00', endTime: '11:00' };
  for (const [field, schedule] of [
    ['end', pastPeriod],
    ['activePeriods', { activePeriods: [pastPeriod] }],
    ['recurrence', { ...mondayToTuesday, recurrence: sundays }],
  ]) {
    test(`is refused if ${field} leaves no current or future occurrence`, async () => {
      const response = await sendRequest('POST', '', { ...CUT, ...schedule });

      assert.partialDeepStrictEqual(response.json(), { field, reason: 'noOccurrence' });
    });
  }

  test("reads a time without an offset in the city's time zone", async () => {
    const { start } = await publishAlert({ ...CUT, start: '2099-01-11 06:00' });

    assert.equal(start, '2099-01-11T12:00:00.000Z');
  });

  test('keeps its start if an update omits it', async () => {
    const alert = await publishAlert({ ...CUT, start: '2099-01-11T06:00:00Z' });

    assert.partialDeepStrictEqual(await updateAlert(alert, { start: undefined }), {
      start: alert.start,
      status: 'upcoming',
    });
  });

  test('repeats for riders without an end', async () => {
    await publishAlert({ ...CUT, recurrence: sundays });

    assert.ok(isAlertActive((await listRiderAlerts())[0], new Date('2099-01-04T10:00:00-06:00')));
  });
});

describe("an update of an alert's text", () => {
  afterEach(deleteAlerts);

  const translations = { en: { title: 'Flooding', body: '' } };
  const DRAFT = { ...CUT, title: 'Inundación', translations };

  test('removes a translation that it leaves unchanged', async () => {
    const alert = await updateAlert(await publishAlert(DRAFT), { title: 'Obras' });

    assert.deepEqual(alert.translations, {});
  });

  test('keeps a translation that it changes too', async () => {
    const changes = { title: 'Obras', translations: { en: { title: 'Roadworks', body: '' } } };

    assert.partialDeepStrictEqual(await updateAlert(await publishAlert(DRAFT), changes), changes);
  });

  test('keeps an unchanged translation with keepTranslations', async () => {
    const alert = await updateAlert(await publishAlert(DRAFT), {
      title: 'Inundaciones',
      keepTranslations: true,
    });

    assert.deepEqual(alert.translations, translations);
  });
});

describe('POST /admin/alerts', () => {
  afterEach(deleteAlerts);

  test('publishes a repeated id once', async () => {
    const draft = { ...CUT, id: randomUUID() };
    await publishAlert(draft);

    assert.equal((await sendRequest('POST', '', draft)).json().code, 'alert_exists');
  });

  test('cuts every line with allLines', async () => {
    await publishAlert({ kind: 'cut', title: 'Strike', allLines: true });

    assert.deepEqual((await listRiderAlerts())[0].lineIds, ['route-120', 'route-L']);
  });

  test('publishes a notice that changes no service', async () => {
    await publishAlert({ ...CUT, kind: 'notice', noticeStopIds: ['1450'] });

    assert.partialDeepStrictEqual((await server.inject('/alerts')).json(), {
      notices: [{ selectors: [{ lineId: 'route-120', stopId: 'E450' }] }],
    });
    assert.deepEqual(await listRiderAlerts(), []);
  });
});
