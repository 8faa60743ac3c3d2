import type { ParkingZone, Point } from '@ochava/contract';

import { findZoneAt } from './zone-geometry';
import { listLabelCandidates, selectLabelPosition } from './zone-label';

function buildZone(id: string, south: number, north: number): ParkingZone {
  const polygon: ParkingZone['polygon'] = [
    [south, 0],
    [south, 0.01],
    [north, 0.01],
    [north, 0],
  ];
  return { id, name: id, polygon, ratePerHour: 2, hours: '', weeklyIntervals: null };
}

const SOUTH_ZONE = buildZone('south', 0, 0.01);
const ZONES = [SOUTH_ZONE, buildZone('north', 0.01, 0.02)];
const CENTER = { lat: 0.005, lon: 0.005 };

function placeLabel(markers: readonly Point[]) {
  return selectLabelPosition(listLabelCandidates(ZONES, SOUTH_ZONE), markers);
}

test("a label without a marker is at its zone's centre", () => {
  expect(placeLabel([])).toMatchObject(CENTER);
});

test('the label stays in its zone while the driver is at the edge of the next', () => {
  expect(findZoneAt(ZONES, placeLabel([{ lat: 0.0099, lon: 0.005 }]))).toBe(SOUTH_ZONE);
});

test('a label moves off a marker at the centre', () => {
  expect(Math.abs(placeLabel([CENTER]).lat - CENTER.lat)).toBeGreaterThan(0.002);
});

test('a label beside a marker needs a more detailed map', () => {
  expect(placeLabel([CENTER]).maxMetersPerPoint).toBeLessThan(placeLabel([]).maxMetersPerPoint);
});
