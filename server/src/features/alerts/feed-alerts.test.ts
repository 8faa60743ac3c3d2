import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { isAlertActive, isNoticeAbout } from '@ochava/contract';
import { findArrivals } from '@ochava/engine/timetable/arrival-search.ts';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { applyTripClosures } from '@ochava/engine/timetable/trip-closures.ts';
import bindings from 'gtfs-realtime-bindings';

import { createSelectorContext } from '../../../test/feed-alerts.ts';
import { importTestFeed, STOP_TIMES_HEADER } from '../../../test/gtfs-files.ts';
import { type FeedEntity, resolveTestMessage } from '../../../test/realtime-messages.ts';
import { convertFeedAlerts } from './feed-alerts.ts';

const NOW_MS = Date.parse('2026-06-05T07:50Z');
const NOW = NOW_MS / 1000;
const DAY = 86_400;
const SKIPPED = 1;

const { timetable } = await importTestFeed({
  'agency.txt': 'agency_id,agency_name,agency_timezone\nbuses,Buses,UTC\nrail,Rail,UTC',
  'routes.txt': 'route_id,agency_id,route_short_name,route_type\nR,buses,120,3\nM,rail,M,1',
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station',
    'A,Alpha,10,20,,',
    'S,Station,10.01,20,1,',
    'B,Station,10.01,20,,S',
    'B2,Station,10.01,20,,S',
    'C,Gamma,10.04,20,,',
    'D,Delta,10.05,20,,',
  ].join('\n'),
  'trips.txt': 'route_id,service_id,trip_id\nR,daily,T1\nR,daily,T2\nM,daily,M1',
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    ...['A', 'B', 'C', 'D'].map((id, index) => `T1,8:0${index}:00,8:0${index}:00,${id},${index}`),
    ...['A', 'B', 'C', 'D'].map((id, index) => `T2,9:0${index}:00,9:0${index}:00,${id},${index}`),
    ...['B2', 'C', 'D'].map((id, index) => `M1,8:3${index}:00,8:3${index}:00,${id},${index}`),
  ].join('\n'),
});
const context = createSelectorContext(timetable, NOW_MS);

function convertAlert(fields: object) {
  const alert = { effect: 'NO_SERVICE', informedEntity: [{ routeId: 'R' }], ...fields };
  const message = bindings.transit_realtime.FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: [{ id: '7', alert }],
  });
  return convertFeedAlerts(message, context);
}

function listArrivals(stopId: string, fields: object, entities: FeedEntity[] = []) {
  const { alerts, tripClosures } = convertAlert(fields);
  const { tripUpdates } = resolveTestMessage(timetable, entities, NOW_MS);
  const realtime = new RealtimeSnapshot(applyTripClosures(timetable, tripUpdates, tripClosures));
  return findArrivals({ timetable, realtime, alerts, nowMs: NOW_MS }, { stopId })?.arrivals ?? [];
}

function listStatuses(...parameters: Parameters<typeof listArrivals>) {
  return listArrivals(...parameters).map(({ tripId, status }) => `${tripId} ${status}`);
}

describe('effects', () => {
  for (const [effect, kind] of [
    ['NO_SERVICE', 'cut'],
    ['DETOUR', 'detour'],
    ['STOP_MOVED', 'detour'],
  ]) {
    test(`${effect} is a ${kind}`, () => {
      assert.partialDeepStrictEqual(convertAlert({ effect }).alerts, [{ kind, lineIds: ['R'] }]);
    });
  }

  for (const [effect, expectedEffect] of [
    ['REDUCED_SERVICE', 'reducedService'],
    ['SIGNIFICANT_DELAYS', 'delays'],
    ['ADDITIONAL_SERVICE', 'additionalService'],
    ['MODIFIED_SERVICE', 'modifiedService'],
    ['ACCESSIBILITY_ISSUE', 'accessibility'],
    ['OTHER_EFFECT', 'information'],
    ['UNKNOWN_EFFECT', 'information'],
    ['NO_EFFECT', 'information'],
    [undefined, 'information'],
  ]) {
    test(`effect ${effect} is a notice with the effect ${expectedEffect}`, () => {
      assert.partialDeepStrictEqual(convertAlert({ effect }).notices, [{ effect: expectedEffect }]);
    });
  }

  test('a detour leaves a named stop open, unless a trip update skips it', () => {
    const detour = {
      effect: 'DETOUR',
      informedEntity: ['A', 'B'].map((stopId) => ({ routeId: 'R', stopId })),
    };
    const stopTimeUpdate = [{ stopId: 'B', scheduleRelationship: SKIPPED }];
    const entities = [{ tripUpdate: { trip: { tripId: 'T1' }, stopTimeUpdate } }];

    assert.deepEqual(listStatuses('A', detour, entities), ['T1 normal', 'T2 normal']);
    assert.deepEqual(listStatuses('B', detour, entities), ['T1 skipped', 'T2 normal']);
  });
});

describe('selectors', () => {
  test('an alert on a route and a stop is attached to arrivals only at that stop', () => {
    const detour = { effect: 'DETOUR', informedEntity: [{ routeId: 'R', stopId: 'A' }] };

    assert.deepEqual(listArrivals('A', detour)[0].alertIds, ['feed-7']);
    assert.deepEqual(listArrivals('C', detour)[0].alertIds, []);
  });

  test('NO_SERVICE at a stop closes it for each of its lines', () => {
    assert.deepEqual(listStatuses('C', { informedEntity: [{ stopId: 'C' }] }), [
      'T1 skipped',
      'M1 skipped',
      'T2 skipped',
    ]);
  });

  test('NO_SERVICE at a station closes its platforms', () => {
    assert.deepEqual(listStatuses('S', { informedEntity: [{ stopId: 'S' }] }), [
      'T1 skipped',
      'M1 skipped',
      'T2 skipped',
    ]);
  });

  for (const selector of [{ agencyId: 'rail' }, { routeType: 1 }]) {
    test(`NO_SERVICE on ${JSON.stringify(selector)} cuts only its lines`, () => {
      assert.deepEqual(convertAlert({ informedEntity: [selector] }).alerts[0].lineIds, ['M']);
    });
  }

  for (const selector of [
    {},
    { routeType: 0 },
    { routeId: 'R', agencyId: 'rail' },
    { routeId: 'R', stopId: 'new' },
  ]) {
    test(`NO_SERVICE on ${JSON.stringify(selector)} is a notice that selects nothing`, () => {
      const { alerts, notices } = convertAlert({ informedEntity: [selector] });

      assert.deepEqual([alerts, notices[0].selectors], [[], []]);
    });
  }

  test('direction_id 1 leaves direction 0 running', () => {
    assert.deepEqual(
      convertAlert({ informedEntity: [{ routeId: 'R', directionId: 1 }] }).alerts,
      [],
    );
  });

  test('NO_SERVICE on one trip cancels only that trip', () => {
    assert.deepEqual(
      listStatuses('A', { informedEntity: [{ routeId: 'R', trip: { tripId: 'T1' } }] }),
      ['T1 cancelled', 'T2 normal'],
    );
  });

  test('NO_SERVICE on one trip overrides its prediction', () => {
    const entities = [{ tripUpdate: { trip: { tripId: 'T1' }, delay: 60 } }];

    assert.equal(
      listStatuses('A', { informedEntity: [{ trip: { tripId: 'T1' } }] }, entities)[0],
      'T1 cancelled',
    );
  });

  test('NO_SERVICE on a trip and a stop skips only that visit', () => {
    const closure = { informedEntity: [{ stopId: 'B', trip: { tripId: 'T1' } }] };

    assert.deepEqual(listStatuses('B', closure), ['T1 skipped', 'T2 normal']);
    assert.deepEqual(listStatuses('A', closure), ['T1 normal', 'T2 normal']);
  });

  test('NO_SERVICE on a trip without a date cancels each run during its period', () => {
    const { notices } = convertAlert({
      informedEntity: [{ trip: { tripId: 'T1' } }],
      activePeriod: [{ start: NOW + DAY, end: NOW + 3 * DAY }],
    });

    assert.deepEqual(
      notices[0].selectors.map(({ serviceDate }) => serviceDate),
      ['2026-06-06', '2026-06-07'],
    );
  });

  test('a notice on a route and a stop concerns that line, and only that stop of it', () => {
    const [notice] = convertAlert({
      effect: 'OTHER_EFFECT',
      informedEntity: [{ routeId: 'R', stopId: 'A' }],
    }).notices;
    const subjects = [
      { lineIds: ['R'] },
      { lineIds: ['R'], stopIds: ['A'] },
      { lineIds: ['R'], stopIds: ['C'] },
      { lineIds: ['M'] },
    ];

    assert.deepEqual(
      subjects.map((subject) => isNoticeAbout(notice, subject)),
      [true, true, false, false],
    );
  });
});

describe('periods and texts', () => {
  test('an impact_period next week leaves today unaffected', () => {
    const [alert] = convertAlert({ impactPeriod: [{ start: NOW + 7 * DAY }] }).alerts;

    assert.equal(isAlertActive(alert, new Date(NOW_MS)), false);
  });

  test('impact_period takes precedence over the display periods', () => {
    const [alert] = convertAlert({
      activePeriod: [{ start: 1 }],
      communicationPeriod: [{ start: 1 }],
      impactPeriod: [{ start: NOW }],
    }).alerts;

    assert.equal(Date.parse(alert.start), NOW_MS);
  });

  test('an end time in the year 3000 is converted to null', () => {
    assert.equal(
      convertAlert({ activePeriod: [{ start: 1, end: 32_503_694_400 }] }).alerts[0].end,
      null,
    );
  });

  test('an alert with several periods spans from the earliest start to the latest end', () => {
    const [alert] = convertAlert({
      activePeriod: [
        { start: 300, end: 360 },
        { start: 60, end: 120 },
      ],
    }).alerts;

    assert.deepEqual(
      [alert.start, alert.end],
      ['1970-01-01T00:01:00.000Z', '1970-01-01T00:06:00.000Z'],
    );
  });

  test('a regional language tag selects the translation', () => {
    const translation = [
      { text: 'Roadworks', language: 'en' },
      { text: 'Obras', language: 'es-AR' },
    ];

    assert.equal(
      convertAlert({ headerText: { translation } }).alerts[0].translations.es?.title,
      'Obras',
    );
  });

  test('only a web address is kept as the link', () => {
    const urls = ['https://transit.example/news', 'tel:911', 'not an address'].map(
      (text) => convertAlert({ url: { translation: [{ text }] } }).alerts[0].url,
    );

    assert.deepEqual(urls, ['https://transit.example/news', undefined, undefined]);
  });
});
