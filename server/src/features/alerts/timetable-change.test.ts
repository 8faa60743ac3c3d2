import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';

import { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { sql } from 'kysely';

import { ALERT_CITY, createGridRouter } from '../../../../engine/test/alert-city.ts';
import { CUT, startAlertTestServer } from '../../../test/alert-test-server.ts';

const STOP_CLOSURE = { kind: 'cut', title: 'Stop closed', closedStopIds: ['E450'] };

const { database, startReplica, publishAlert, deleteAlerts } = await startAlertTestServer();

/** Gives each stop and line the id of the next one, so that E450 becomes E650 and line 120 becomes route-L. */
function shiftIds() {
  const { lines, stops } = ALERT_CITY;
  const nextIds = new Map(
    [lines, stops].flatMap((items) =>
      items.map(({ id }, index) => [id, items[(index + 1) % items.length].id]),
    ),
  );
  return JSON.parse(JSON.stringify({ lines, stops }), (_, value) => nextIds.get(value) ?? value);
}

function startReplicaWith(timetable) {
  return startReplica({ ...timetable, router: createGridRouter(new LineNetwork(timetable)) });
}

function removeStop(stopId) {
  return { lines: ALERT_CITY.lines, stops: ALERT_CITY.stops.filter(({ id }) => id !== stopId) };
}

function listClosedStopIds({ getAlerts }) {
  return [
    ...new Set(getAlerts()[0].affectedSegments.flatMap(({ closedStopIds }) => closedStopIds)),
  ];
}

async function readAdminAlert({ sendRequest }) {
  return (await sendRequest('GET', '')).json().alerts[0];
}

describe('after a timetable shifts every id', () => {
  afterEach(deleteAlerts);

  for (const reference of ['E450', '1450']) {
    test(`a stop that was closed as ${reference} stays closed`, async () => {
      await publishAlert({ ...STOP_CLOSURE, closedStopIds: [reference] });

      assert.deepEqual(listClosedStopIds(await startReplicaWith(shiftIds())), ['E650']);
    });
  }

  test('a cut stays on its line', async () => {
    await publishAlert({ ...CUT, lineIds: ['route-120'] });

    assert.deepEqual((await startReplicaWith(shiftIds())).getAlerts()[0].lineIds, ['route-L']);
  });

  test('a closed street keeps its excluded line', async () => {
    const closedStreet = ['Main & Elm', 'Main & Fir'];
    await publishAlert({
      kind: 'detour',
      title: 'Works',
      closedStreet,
      excludedLineIds: ['route-L'],
    });

    assert.deepEqual((await startReplicaWith(shiftIds())).getAlerts()[0].lineIds, ['route-L']);
  });

  test('an editor reads the draft with the new ids', async () => {
    await publishAlert(STOP_CLOSURE);

    assert.deepEqual((await readAdminAlert(await startReplicaWith(shiftIds()))).closedStopIds, [
      'E650',
    ]);
  });
});

describe('an alert whose stop has left the timetable', () => {
  afterEach(deleteAlerts);

  test('keeps its text and affects nothing', async () => {
    await publishAlert(STOP_CLOSURE);

    const [{ title, lineIds, affectedSegments }] = (
      await startReplicaWith(removeStop('E450'))
    ).getAlerts();

    assert.deepEqual([title, lineIds, affectedSegments], ['Stop closed', [], []]);
  });

  test('is flagged for editors and for the health check', async () => {
    const { id } = await publishAlert(STOP_CLOSURE);

    const replica = await startReplicaWith(removeStop('E450'));

    assert.match((await readAdminAlert(replica)).unresolvedReason, /stop 1450/);
    assert.deepEqual(replica.listUnresolvedAlertIds(), [id]);
  });

  test('cannot be saved until the editor replaces the stop', async () => {
    const { id } = await publishAlert(STOP_CLOSURE);
    const replica = await startReplicaWith(removeStop('E450'));

    const response = await replica.sendRequest('PUT', `/${id}`, await readAdminAlert(replica));

    assert.equal(response.json().field, 'closedStopIds.0');
  });
});

describe('an alert that was stored without a timetable binding', () => {
  afterEach(deleteAlerts);

  async function storeUnboundAlert() {
    await publishAlert(STOP_CLOSURE);
    await database
      .updateTable('alerts')
      .set({ impact: sql`impact - 'binding'` })
      .execute();
  }

  test('follows its stop once a server has started with its timetable', async () => {
    await storeUnboundAlert();
    await startReplica();

    assert.deepEqual(listClosedStopIds(await startReplicaWith(shiftIds())), ['E650']);
  });

  test('closes no stop if its ids have already shifted', async () => {
    await storeUnboundAlert();

    assert.deepEqual(listClosedStopIds(await startReplicaWith(shiftIds())), []);
  });
});
