import type { ParkingZone } from '@ochava/contract';

import { findZoneAt, findZonePoint } from './zone-geometry';

function buildZone(id: string, polygon: ParkingZone['polygon']): ParkingZone {
  return { id, name: id, polygon, ratePerHour: 2, hours: '', weeklyIntervals: null };
}

function buildSquareZone(id: string, radius: number): ParkingZone {
  return buildZone(id, [
    [-radius, -radius],
    [-radius, radius],
    [radius, radius],
    [radius, -radius],
  ]);
}

test('the point of a convex zone is its centre', () => {
  const zone = buildSquareZone('square', 0.01);
  expect(findZonePoint([zone], zone)).toEqual({ lat: 0, lon: 0 });
});

test('the point of an outer zone is not in the zone nested at its centre', () => {
  const outerZone = buildSquareZone('outer', 0.01);
  const zones = [outerZone, buildSquareZone('inner', 0.005)];
  expect(findZoneAt(zones, findZonePoint(zones, outerZone))).toBe(outerZone);
});

test('the point of an L-shaped zone is inside it', () => {
  const zone = buildZone('corner', [
    [0, 0],
    [0, 0.01],
    [0.002, 0.01],
    [0.002, 0.002],
    [0.01, 0.002],
    [0.01, 0],
  ]);
  expect(findZoneAt([zone], findZonePoint([zone], zone))).toBe(zone);
});
