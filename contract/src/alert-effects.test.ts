import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createWholeDirectionSegment,
  evaluateRide,
  evaluateStopVisit,
  getAlertText,
} from './alert-effects.ts';
import type { AffectedSegment, Alert } from './alerts.ts';

const NOW = new Date('2026-03-04T12:00:00Z');
const OUTBOUND = { lineId: '120', directionId: 0 } as const;
const REPLACEMENT = {
  closedStopId: 'C',
  stopId: 'D',
  code: 'D',
  name: 'D',
  lat: 0,
  lon: 0,
  distanceM: 200,
};
const CLOSED_C = { stopIds: ['C'], closedStopIds: ['C'], replacementStops: [REPLACEMENT] };

function buildAlert(kind: Alert['kind'], segment?: Partial<AffectedSegment>): Alert {
  return {
    id: kind,
    kind,
    lineIds: ['120'],
    title: 'Roadworks',
    body: '',
    translations: { es: { title: 'Obras', body: '' } },
    start: '2026-03-04T00:00:00Z',
    end: null,
    activePeriods: [],
    detourShape: null,
    waypoints: [],
    temporaryStops: [],
    affectedSegments: segment ? [{ ...createWholeDirectionSegment(OUTBOUND), ...segment }] : [],
    version: 1,
  };
}

function isRideCut(alert: Alert, stopIds: string, directionId: 0 | 1 = 0) {
  const ride = { ...OUTBOUND, directionId, stopIds: [...stopIds], start: NOW, end: NOW };
  return evaluateRide([alert], ride).cut !== null;
}

describe('a cut from stop B to stop D', () => {
  const cut = buildAlert('cut', { stopIds: [...'BCD'], replacementStops: [REPLACEMENT] });

  for (const [description, stopIds, expected] of [
    ['passes through it', 'ABCDE', true],
    ['ends inside it', 'ABC', true],
    ['starts inside it', 'CDE', true],
    ['skips its inner stop', 'ABDE', true],
    ['ends where it starts', 'AB', false],
    ['starts where it ends', 'DE', false],
  ] as const) {
    test(`${expected ? 'cuts' : 'does not cut'} a ride that ${description}`, () => {
      assert.equal(isRideCut(cut, stopIds), expected);
    });
  }

  test('does not cut the other direction', () => {
    assert.equal(isRideCut(cut, 'EDCBA', 1), false);
  });
});

test('a cut with no segment covers both directions', () => {
  assert.equal(isRideCut(buildAlert('cut'), 'ED', 1), true);
});

test('a closed stop does not cut a ride that passes it', () => {
  assert.equal(isRideCut(buildAlert('cut', CLOSED_C), 'ABCDE'), false);
});

describe('a visit to a closed stop', () => {
  const detour = buildAlert('detour', CLOSED_C);
  const visit = { ...OUTBOUND, stopId: 'C', time: NOW };

  test('has the replacement stop in its closure', () => {
    assert.deepEqual(evaluateStopVisit([detour], visit).closure?.replacement, REPLACEMENT);
  });

  test('lists the closing alert first', () => {
    const { alerts } = evaluateStopVisit([buildAlert('cut'), detour], visit);

    assert.deepEqual(
      alerts.map(({ id }) => id),
      ['detour', 'cut'],
    );
  });

  test('is unaffected on another line', () => {
    assert.deepEqual(evaluateStopVisit([detour], { ...visit, lineId: '107' }), {
      alerts: [],
      closure: null,
    });
  });

  test('is unaffected before the alert starts', () => {
    assert.equal(evaluateStopVisit([detour], { ...visit, time: new Date(0) }).closure, null);
  });
});

test('getAlertText returns the translation for its language', () => {
  assert.equal(getAlertText(buildAlert('cut'), 'es').title, 'Obras');
});

test('getAlertText returns the untranslated text for a language without a translation', () => {
  assert.equal(getAlertText(buildAlert('cut'), 'en').title, 'Roadworks');
});
