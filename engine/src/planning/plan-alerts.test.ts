import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import { buildDisruption, toInstant } from '../../test/build-disruption.ts';
import { createPoint, createTestPlanner, formatItineraries } from '../../test/plan-test-trip.ts';

describe('cuts', () => {
  const cut = buildDisruption('cut', { lineId: '120' });
  const otherLines = { 130: 'A 08:06, E 08:22', 140: 'A 08:07, E 08:23', 150: 'A 08:08, E 08:24' };

  test('an itinerary on a cut line has hasCut and is listed last', () => {
    const planTrip = createTestPlanner({ lines: { 120: 'A 08:05, E 08:19', ...otherLines } });

    const response = planTrip({}, { alerts: [cut] });

    assert.deepEqual(formatItineraries(response), [
      'walk, A 08:06 130 E, walk',
      'walk, A 08:07 140 E, walk',
      'walk, A 08:05 120 E, walk (cut)',
    ]);
  });

  test('an itinerary on a cut line has the id of the alert', () => {
    const planTrip = createTestPlanner({ lines: { 120: 'A 08:05, E 08:19', ...otherLines } });

    const { itineraries } = planTrip({}, { alerts: [cut] });

    assert.deepEqual(itineraries[2].alertIds, [cut.id]);
  });

  test('a cut line that is not among the three best candidates is omitted', () => {
    const planTrip = createTestPlanner({ lines: { 120: 'A 08:09, E 08:25', ...otherLines } });

    const { itineraries } = planTrip({}, { alerts: [cut] });

    assert.deepEqual(
      itineraries.map(({ legs }) => legs[1].lineId),
      ['130', '140', '150'],
    );
  });

  test('offers an alternative that the cut line would otherwise dominate', () => {
    const lines = { 120: 'A 08:05, E 08:19', 130: 'A 08:30, C 08:45', 140: 'C 09:00, E 09:20' };

    const response = createTestPlanner({ lines })({}, { alerts: [cut] });

    assert.deepEqual(formatItineraries(response), [
      'walk, A 08:30 130 C, C 09:00 140 E, walk',
      'walk, A 08:05 120 E, walk (cut)',
    ]);
  });

  test('an alternative may ride the cut line up to the cut segment', () => {
    const lines = { 120: 'A 08:05, C 08:12, E 08:19', 130: 'C 08:15, E 08:25' };
    const alerts = [buildDisruption('cut', { lineId: '120', stopIds: ['C', 'E'] })];

    assert.deepEqual(formatItineraries(createTestPlanner({ lines })({}, { alerts })), [
      'walk, A 08:05 120 C, C 08:15 130 E, walk',
      'walk, A 08:05 120 E, walk (cut)',
    ]);
  });

  test('a cut from 09:00 to 11:00 sets hasCut for a 09:10 departure but not for a 12:00 departure', () => {
    const planTrip = createTestPlanner({
      lines: { 120: ['A 09:15, E 09:29', 'A 12:05, E 12:19'] },
    });
    const activePeriods = [
      { start: toInstant('09:00'), end: toInstant('11:00') },
      { start: toInstant('33:00'), end: toInstant('35:00') },
    ];
    const liveData = { nowMs: Date.parse(toInstant('08:30')), alerts: [{ ...cut, activePeriods }] };

    const marks = ['09:10', '12:00'].map(
      (time) => planTrip({ departAt: toInstant(time) }, liveData).itineraries[0].hasCut,
    );

    assert.deepEqual(marks, [true, false]);
  });
});

describe("line 120's detour skips stop C", () => {
  const lines = {
    120: 'A 08:05, B 08:09, C 08:15, D 08:20, E 08:23, G 08:30',
    130: 'X 08:22, Y 08:27',
  };
  const stops = { X: createPoint(2000, 600), Y: createPoint(6000, 2000) };
  const planTrip = createTestPlanner({ lines, stops });
  const segment = {
    lineId: '120',
    stopIds: ['B', 'C', 'D'],
    closedStopIds: ['C'],
    shape: createTestElement('1600,0 1600,400 2400,400 2400,0', {}).coordinates,
  };
  const alerts = [buildDisruption('detour', segment)];
  const temporaryStop = { stopId: 'T', code: null, name: 'T', ...createPoint(2000, 400) };
  const replacementStops = [{ ...temporaryStop, closedStopId: 'C', distanceM: 400 }];
  const temporaryStopAlerts = [buildDisruption('detour', { ...segment, replacementStops })];
  const fromClosedStop = { origin: createPoint(2100, 0), destination: createPoint(6000, 0) };

  test("the detour replaces its part of the leg's geometry", () => {
    const leg = planTrip({}, { alerts }).itineraries[0].legs[1];

    assert.partialDeepStrictEqual(leg, {
      geometry: segment.shape,
      distanceM: 4800,
      alertIds: ['detour'],
    });
  });

  test('the closed stop is not counted as a stop of the leg', () => {
    const { intermediateStops, stopCount } = planTrip({}, { alerts }).itineraries[0].legs[1];

    assert.deepEqual([intermediateStops.map(({ stopId }) => stopId), stopCount], [['B', 'D'], 3]);
  });

  test('the rider boards at the next open stop', () => {
    const response = planTrip(fromClosedStop, { alerts });

    assert.deepEqual(formatItineraries(response), ['walk, D 08:20 120 G']);
  });

  test('the rider boards at a temporary stop', () => {
    const response = planTrip(fromClosedStop, { alerts: temporaryStopAlerts });

    assert.deepEqual(formatItineraries(response), ['walk, T 08:15 120 G']);
  });

  test('a leg from a temporary stop starts on the detour', () => {
    const [{ legs }] = planTrip(fromClosedStop, { alerts: temporaryStopAlerts }).itineraries;

    assert.equal(legs[1].distanceM, 400 + 400 + 3600);
  });

  test('the rider transfers at a temporary stop', () => {
    const response = planTrip({ destination: stops.Y }, { alerts: temporaryStopAlerts });

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 T, walk, X 08:22 130 Y']);
  });

  test('the scheduled stop is used again after the alert is removed', () => {
    planTrip(fromClosedStop, { alerts: temporaryStopAlerts });

    assert.deepEqual(formatItineraries(planTrip(fromClosedStop)), ['walk, C 08:15 120 G']);
  });
});
