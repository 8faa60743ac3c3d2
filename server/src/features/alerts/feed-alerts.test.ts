import assert from 'node:assert/strict';
import { test } from 'node:test';

import bindings from 'gtfs-realtime-bindings';

import { ALERT_GEOGRAPHY } from '../../../../engine/test/alert-city.ts';
import { convertFeedAlerts } from './feed-alerts.ts';

function convertAlert(fields: object) {
  const alert = { effect: 'NO_SERVICE', informedEntity: [{ routeId: 'route-120' }], ...fields };
  const message = bindings.transit_realtime.FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: [{ id: '7', alert }],
  });
  return convertFeedAlerts(message, ALERT_GEOGRAPHY.network).at(0);
}

for (const [effect, expectedKind] of [
  ['NO_SERVICE', 'cut'],
  ['DETOUR', 'detour'],
  ['STOP_MOVED', 'detour'],
  ['SIGNIFICANT_DELAYS', undefined],
]) {
  test(`an alert with effect ${effect} is ${expectedKind ? `converted to a ${expectedKind}` : 'ignored'}`, () => {
    assert.equal(convertAlert({ effect })?.kind, expectedKind);
  });
}

test('NO_SERVICE at a stop closes that stop for each of its lines', () => {
  const segments = convertAlert({ informedEntity: [{ stopId: 'E450' }] })?.affectedSegments;

  assert.deepEqual(
    segments?.map(({ lineId, closedStopIds }) => `${lineId} ${closedStopIds}`),
    ['route-120 E450', 'route-L E450'],
  );
});

test('NO_SERVICE at an unknown stop does not cut its line', () => {
  const segments = convertAlert({
    informedEntity: [{ routeId: 'route-120', stopId: 'new' }],
  })?.affectedSegments;

  assert.deepEqual(
    segments?.map(({ stopIds }) => stopIds),
    [['new'], ['new']],
  );
});

test('NO_SERVICE for one trip is ignored', () => {
  assert.equal(
    convertAlert({ informedEntity: [{ routeId: 'route-120', trip: { tripId: 't1' } }] }),
    undefined,
  );
});

test('direction_id 0 limits the alert to that direction', () => {
  const segments = convertAlert({
    informedEntity: [{ routeId: 'route-120', directionId: 0 }],
  })?.affectedSegments;

  assert.deepEqual(
    segments?.map(({ directionId }) => directionId),
    [0],
  );
});

test('an alert for a whole agency is listed with no line', () => {
  assert.deepEqual(convertAlert({ informedEntity: [{ agencyId: 'transit' }] })?.lineIds, []);
});

test('an end time in the year 3000 is converted to null', () => {
  assert.equal(convertAlert({ activePeriod: [{ start: 1, end: 32_503_694_400 }] })?.end, null);
});

test('an alert with several periods spans from the earliest start to the latest end', () => {
  const alert = convertAlert({
    activePeriod: [
      { start: 300, end: 360 },
      { start: 60, end: 120 },
    ],
  });

  assert.deepEqual(
    [alert?.start, alert?.end],
    ['1970-01-01T00:01:00.000Z', '1970-01-01T00:06:00.000Z'],
  );
});

test('a regional language tag selects the translation', () => {
  const translation = [
    { text: 'Roadworks', language: 'en' },
    { text: 'Obras', language: 'es-AR' },
  ];

  assert.equal(convertAlert({ headerText: { translation } })?.translations.es?.title, 'Obras');
});
