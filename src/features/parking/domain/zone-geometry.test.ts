import type { ParkingZone } from '@ochava/contract';

import { findZoneAt, findZonePoint, isNearPaidParking } from './zone-geometry';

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

describe('isNearPaidParking', () => {
  const parking = {
    zones: [buildSquareZone('square', 0.01)],
    meters: [{ id: 'meter', lat: 0.02, lon: 0 }],
  };

  test('is true across the boundary street of a zone', () => {
    expect(isNearPaidParking(parking, { lat: -0.0102, lon: 0 })).toBe(true);
  });

  test('is true beside a meter that is in no zone', () => {
    expect(isNearPaidParking(parking, { lat: 0.0205, lon: 0 })).toBe(true);
  });

  test('is false a block from every zone and meter', () => {
    expect(isNearPaidParking(parking, { lat: 0.011, lon: 0 })).toBe(false);
  });
});
