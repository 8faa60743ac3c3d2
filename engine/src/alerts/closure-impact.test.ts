import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { alertDraftSchema, METERS_PER_LATITUDE_DEGREE } from '@ochava/contract';

import { offsetCoordinate } from '../../../server/test/osm-fixtures.ts';
import { ALERT_CITY, ALERT_GEOGRAPHY, createGridRouter } from '../../test/alert-city.ts';
import { StreetRouter } from '../streets/street-router.ts';
import { BusStreets } from './bus-streets.ts';
import { LineNetwork } from './line-network.ts';
import { evaluateDraft, prepareAlert } from './prepare-alert.ts';
import { createRiderMessages } from './rider-alert.ts';

function createDraft(fields = {}) {
  const closedStreet = ['Main & Elm', 'Main & Fir'];
  return alertDraftSchema.parse({ kind: 'detour', title: 'Roadworks', closedStreet, ...fields });
}

function evaluateClosure(fields, geography = ALERT_GEOGRAPHY) {
  return evaluateDraft(createDraft(fields), geography);
}

function formatPath(coordinates) {
  const toMeters = (degrees) => Math.round(degrees * METERS_PER_LATITUDE_DEGREE);
  return coordinates.map(([lat, lon]) => `${toMeters(lon)},${toMeters(lat)}`).join(' ');
}

function formatOutcomes({ directions }) {
  return directions.map(
    ({ lineId, directionId, outcome }) => `${lineId} ${directionId} ${outcome}`,
  );
}

describe('a closed street', () => {
  test('detours each line and direction that drives it', async () => {
    assert.deepEqual(formatOutcomes(await evaluateClosure()), [
      'route-120 0 detour',
      'route-120 1 detour',
      'route-L 0 detour',
    ]);
  });

  test('is described by its name and cross streets', async () => {
    assert.partialDeepStrictEqual((await evaluateClosure()).closedStreet, {
      name: 'Main Street',
      fromStreetName: 'Elm Avenue',
      toStreetName: 'Fir Avenue',
    });
  });

  test('ends at the corners nearest to its coordinates', async () => {
    const closedStreet = [offsetCoordinate(385, 3), offsetCoordinate(502, 12)];

    assert.equal(
      formatPath((await evaluateClosure({ closedStreet })).closedStreet.shape),
      '400,0 500,0',
    );
  });

  test('does not affect a line that only crosses it', async () => {
    const draft = createDraft({ closedStreet: ['Hill & Elm', 'Mill & Elm'] });

    await assert.rejects(prepareAlert(draft, ALERT_GEOGRAPHY), { reason: 'noLineOnStreet' });
  });

  test('is refused if its ends are on different streets', async () => {
    const closedStreet = ['Main & Birch', 'Canal & Fir'];

    await assert.rejects(evaluateClosure({ closedStreet }), { reason: 'notOneStreet' });
  });

  test('closes the stops on it and gives each a replacement', async () => {
    assert.partialDeepStrictEqual((await evaluateClosure()).impact.affectedSegments[0], {
      closedStopIds: ['E450'],
      replacementStops: [{ closedStopId: 'E450' }],
    });
  });

  test('does not affect an excluded line', async () => {
    const { impact } = await evaluateClosure({ excludedLineIds: ['L'] });

    assert.deepEqual(impact.lineIds, ['route-120']);
  });

  test('cuts every line if the kind is cut', async () => {
    const { impact } = await evaluateClosure({ kind: 'cut' });

    assert.partialDeepStrictEqual(impact.affectedSegments[0], {
      stopIds: ['E250', 'E450', 'E650'],
      shape: null,
    });
  });

  test('replaces a closed stop of a cut line with the first stop after the cut', async () => {
    const { impact } = await evaluateClosure({ kind: 'cut' });

    assert.partialDeepStrictEqual(impact.affectedSegments[0].replacementStops, [
      { closedStopId: 'E450', stopId: 'E650' },
    ]);
  });

  test('accepts a temporary stop on the detour', async () => {
    const { impact } = await evaluateClosure({ temporaryStops: ['Hill & Elm'] });

    assert.equal(impact.affectedSegments[0].replacementStops[0].name, 'Hill & Elm');
  });
});

describe('the detour round a closed street', () => {
  test('avoids the one-way street that runs against it', async () => {
    const [{ shape, turnPoints, streetNames }] = (await evaluateClosure()).directions[0].detours;

    assert.deepEqual(
      [formatPath(shape), formatPath(turnPoints), streetNames],
      [
        '400,0 400,100 500,100 500,0',
        '400,100 500,100',
        ['Elm Avenue', 'Hill Street', 'Fir Avenue'],
      ],
    );
  });

  test('passes the waypoints of an override', async () => {
    const detourOverrides = [
      { lineId: '120', directionId: 0, waypoints: [offsetCoordinate(450, -200)] },
    ];

    const { directions } = await evaluateClosure({ detourOverrides });

    assert.equal(formatPath(directions[0].detours[0].shape), '400,0 400,-200 500,-200 500,0');
  });

  test('does not leave the line by a forbidden turn', async () => {
    const streets = new BusStreets(ALERT_CITY.streetGraph);
    const matchArc = (eastM, northM, bearing) => {
      const [lat, lon] = offsetCoordinate(eastM, northM);
      return streets.matchArc({ lat, lon }, bearing, 5);
    };
    const forbiddenTurns = { bike: [], bus: [[matchArc(350, 0, 90), matchArc(400, 50, 0)]] };
    const graph = { ...ALERT_CITY.streetGraph, forbiddenTurns };
    const geography = {
      ...ALERT_GEOGRAPHY,
      streetRouter: new StreetRouter(graph),
      router: createGridRouter(ALERT_GEOGRAPHY.network, graph),
    };

    const { directions } = await evaluateClosure({}, geography);

    assert.equal(formatPath(directions[0].detours[0].shape), '300,0 300,100 500,100 500,0');
  });
});

describe('a line that ends on a closed street', () => {
  const [line] = ALERT_CITY.lines;
  const shape = [offsetCoordinate(50, 0), offsetCoordinate(450, 0)];
  const directions = [{ ...line.directions[0], shape, stopIds: ['E50', 'E250', 'E450'] }];
  const lines = [line, { ...line, id: 'route-S', shortName: 'S', directions }];
  const network = new LineNetwork({ ...ALERT_CITY, lines });
  const geography = { ...ALERT_GEOGRAPHY, network, router: createGridRouter(network) };

  test('is reported as having no way round', async () => {
    assert.equal(
      formatOutcomes(await evaluateClosure({}, geography)).at(-1),
      'route-S 0 noWayRound',
    );
  });

  test('must be cut or excluded before publishing', async () => {
    await assert.rejects(prepareAlert(createDraft(), geography), {
      field: 'cutLineIds',
      reason: 'noWayRound',
    });
  });

  test('has no replacement for its closed terminus', async () => {
    const { impact } = await evaluateClosure({ cutLineIds: ['S'] }, geography);

    assert.deepEqual(
      impact.cutSegments.map(({ closedStopIds, replacementStops }) => [
        closedStopIds,
        replacementStops,
      ]),
      [[['E450'], []]],
    );
  });

  test('reaches riders as a cut beside the detour of the other lines', async () => {
    const content = await prepareAlert(createDraft({ cutLineIds: ['S'] }), geography);
    const alert = { ...content, id: 'a', version: 1, unresolvedReason: null };

    assert.partialDeepStrictEqual(createRiderMessages(alert, 'UTC', new Date()).alerts, [
      { kind: 'detour', lineIds: ['route-120'] },
      { kind: 'cut', lineIds: ['route-S'] },
    ]);
  });
});
