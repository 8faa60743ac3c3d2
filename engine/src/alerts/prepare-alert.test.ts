import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  type AffectedSegment,
  type AlertDraft,
  alertDraftSchema,
  createPolyline,
  METERS_PER_LATITUDE_DEGREE,
  toPoint,
} from '@ochava/contract';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import { ALERT_GEOGRAPHY } from '../../test/alert-city.ts';
import { prepareAlert } from './prepare-alert.ts';
import { findWaypointConflict } from './waypoint-checks.ts';

const parsePath = (positions: string) => [...createTestElement(positions, {}).coordinates];

async function deriveSegments(fields: Partial<AlertDraft>) {
  const draft = alertDraftSchema.parse({
    kind: 'detour',
    title: 'Roadworks',
    lineIds: ['120'],
    ...fields,
  });
  return (await prepareAlert(draft, ALERT_GEOGRAPHY)).impact.affectedSegments;
}

function formatShape({ shape }: AffectedSegment) {
  const toMeters = (degrees: number) => Math.round(degrees * METERS_PER_LATITUDE_DEGREE);
  return shape?.map(([lat, lon]) => `${toMeters(lon)},${toMeters(lat)}`).join(' ');
}

function formatStops({ lineId, directionId, stopIds }: AffectedSegment) {
  return [lineId, directionId, ...stopIds].join(' ');
}

const HILL_DETOUR = { directionId: 0 as const, waypoints: ['Hill & Elm', 'Hill & Fir'] };

describe('prepareAlert derives the affected segments', () => {
  test('lineIds without directionId covers both directions', async () => {
    assert.deepEqual((await deriveSegments({ kind: 'cut' })).map(formatStops), [
      'route-120 0',
      'route-120 1',
    ]);
  });

  test('directionId limits the alert to one direction', async () => {
    assert.deepEqual((await deriveSegments({ kind: 'cut', directionId: 1 })).map(formatStops), [
      'route-120 1',
    ]);
  });

  test('a stop range also covers the nearest stops of the opposite direction', async () => {
    const segments = await deriveSegments({ kind: 'cut', fromStopId: 'E250', toStopId: 'E650' });

    assert.deepEqual(segments.map(formatStops), [
      'route-120 0 E250 E450 E650',
      'route-120 1 W650 W450 W250',
    ]);
  });

  test('a segment without toStopId runs to the end of the line', async () => {
    assert.deepEqual((await deriveSegments({ kind: 'cut', fromStopId: 'E650' })).map(formatStops), [
      'route-120 0 E650 E850',
    ]);
  });

  test('a cut without closedStopIds closes no stop', async () => {
    const segments = await deriveSegments({ kind: 'cut', fromStopId: 'E250', toStopId: 'E650' });

    assert.deepEqual(
      segments.flatMap(({ closedStopIds }) => closedStopIds),
      [],
    );
  });

  test('a stop code in closedStopIds closes the stop for every line that serves it', async () => {
    const segments = await deriveSegments({ kind: 'cut', lineIds: [], closedStopIds: ['1450'] });

    assert.deepEqual(segments.map(formatStops), ['route-120 0 E450', 'route-L 0 E450']);
  });

  test('a detour with neither shape nor waypoints has no shape', async () => {
    assert.deepEqual(
      (await deriveSegments({})).map(({ shape }) => shape),
      [null, null],
    );
  });
});

describe('a detour through waypoints', () => {
  test('runs over streets from where it leaves the line to where it rejoins it', async () => {
    assert.deepEqual((await deriveSegments(HILL_DETOUR)).map(formatShape), [
      '400,0 400,100 500,100 500,0',
    ]);
  });

  test('closes the stops of the replaced segment', async () => {
    const expected = [{ fromStopId: 'E250', toStopId: 'E650', closedStopIds: ['E450'] }];

    assert.partialDeepStrictEqual(await deriveSegments(HILL_DETOUR), expected);
  });

  test('obeys one-way streets', async () => {
    const segments = await deriveSegments({
      directionId: 0,
      waypoints: ['Mill & Elm', 'Canal & Fir'],
    });

    assert.deepEqual(segments.map(formatShape), ['400,0 400,-200 500,-200 500,0']);
  });

  test('makes no U-turn for a coordinate beyond the corner', async () => {
    const segments = await deriveSegments({
      directionId: 0,
      waypoints: parsePath('370,100 500,100'),
    });

    assert.deepEqual(segments.map(formatShape), ['400,0 400,100 500,100 500,0']);
  });

  test('is reversed for the other direction of the same street', async () => {
    const segments = await deriveSegments({ ...HILL_DETOUR, directionId: null });

    assert.deepEqual(segments.map(formatShape), [
      '400,0 400,100 500,100 500,0',
      '500,0 500,100 400,100 400,0',
    ]);
  });

  test('affects only the pass of a loop line that matches the order of the waypoints', async () => {
    const segments = await deriveSegments({
      lineIds: ['L'],
      waypoints: ['Hill & Fir', 'Hill & Elm'],
    });

    assert.deepEqual(segments.map(formatStops), ['route-L 0 W650 W450 W250']);
  });
});

test('a drawn shape is trimmed to the part that leaves the line', async () => {
  const detourShape = parsePath('100,0 400,8 400,100 500,100 500,8 800,0');

  assert.deepEqual((await deriveSegments({ directionId: 0, detourShape })).map(formatShape), [
    '400,0 400,100 500,100 500,0',
  ]);
});

describe('the replacement of a closed stop', () => {
  test('is the nearest open stop in the same direction', async () => {
    const [segment] = await deriveSegments({
      directionId: 0,
      waypoints: ['Hill & Cedar', 'Hill & Fir'],
    });

    assert.deepEqual(
      segment.replacementStops.map(({ closedStopId, stopId }) => `${closedStopId} ${stopId}`),
      ['E250 E50', 'E450 E650'],
    );
  });

  test('is the temporary stop, if the editor sets one', async () => {
    const [segment] = await deriveSegments({ ...HILL_DETOUR, temporaryStops: ['Hill & Elm'] });

    assert.partialDeepStrictEqual(segment.replacementStops, [
      { closedStopId: 'E450', name: 'Hill & Elm', code: null },
    ]);
  });
});

describe('prepareAlert throws an AlertDraftError that names the field', () => {
  const cases: [description: string, fields: Partial<AlertDraft>, expectedField: string][] = [
    ['an unknown line', { lineIds: ['120', '999'] }, 'lineIds.1'],
    ['no line and no stop', { lineIds: [] }, 'lineIds'],
    [
      'an end before the start',
      { start: '2030-01-02T00:00:00Z', end: '2030-01-01T00:00:00Z' },
      'end',
    ],
    [
      'an active period that ends before its start',
      { activePeriods: [{ start: '2030-01-02T00:00:00Z', end: '2030-01-01T00:00:00Z' }] },
      'activePeriods.0.end',
    ],
    [
      'a shape that does not touch the line',
      { detourShape: parsePath('400,300 500,300') },
      'detourShape',
    ],
    [
      'a shape that does not rejoin the line',
      { detourShape: parsePath('400,0 400,100 500,100') },
      'detourShape',
    ],
    ['waypoints on the line itself', { waypoints: ['Main & Elm', 'Main & Fir'] }, 'waypoints'],
    ['waypoints on a cut', { ...HILL_DETOUR, kind: 'cut' }, 'waypoints'],
    [
      'waypoints against the order of directionId',
      { ...HILL_DETOUR, directionId: 1 },
      'directionId',
    ],
    [
      'waypoints against a one-way street',
      {
        directionId: 0,
        waypoints: ['Canal & Dogwood', 'Mill & Elm', 'Mill & Fir', 'Canal & Ginkgo'],
      },
      'waypoints.2',
    ],
    ['closedStreet with lineIds', { closedStreet: ['Main & Elm', 'Main & Fir'] }, 'lineIds'],
    ['a notice that closes a stop', { kind: 'notice', closedStopIds: ['E450'] }, 'closedStopIds'],
    ['an unknown intersection', { waypoints: ['Hill & Elm', 'Hill & Zebra'] }, 'waypoints.1'],
    ['a waypoint far from any street', { waypoints: [[45, 45]] }, 'waypoints.0'],
    ['an unknown stop', { closedStopIds: ['9999'] }, 'closedStopIds.0'],
    [
      'a closed stop of the other direction',
      { directionId: 1, closedStopIds: ['E450'] },
      'closedStopIds',
    ],
    ['a direction that the line lacks', { lineIds: ['L'], directionId: 1 }, 'directionId'],
    [
      'a temporary stop off the detour',
      { ...HILL_DETOUR, temporaryStops: ['Canal & Ash'] },
      'temporaryStops.0',
    ],
  ];
  for (const [description, fields, expectedField] of cases) {
    test(`for ${description}`, async () => {
      await assert.rejects(deriveSegments(fields), {
        name: 'AlertDraftError',
        field: expectedField,
      });
    });
  }
});

describe('a last corner at which the bus cannot turn', () => {
  const linePath = createPolyline(parsePath('0,0 900,0'));
  const shape = parsePath('200,0 200,100 500,100 500,0');
  const waypoints = parsePath('200,100 400,100').map((corner) => ({
    ...toPoint(corner),
    isCorner: true,
  }));

  function findConflict(stopPositions: string) {
    const closedStops = parsePath(stopPositions).map(toPoint);
    return findWaypointConflict(linePath, { shape, waypoints, closedStops });
  }

  test('is refused if the bus then skips another stop', () => {
    assert.equal(findConflict('250,0 450,0')?.index, 1);
  });

  test('is accepted if the bus skips only stops between the waypoints', () => {
    assert.equal(findConflict('250,0 350,0'), undefined);
  });
});
