import {
  calculateBounds,
  isInsidePolygon,
  type ParkingZone,
  type Point,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

export function isInsideZone(point: Point, { polygon }: ParkingZone): boolean {
  return isInsidePolygon(toCoordinate(point), polygon);
}

function calculateBoundsArea({ polygon }: ParkingZone): number {
  const { south, west, north, east } = calculateBounds(polygon.map(toPoint));
  return (north - south) * (east - west);
}

/** Finds the zone that contains `point`. If zones are nested, it returns the innermost one. */
export function findZoneAt(zones: readonly ParkingZone[], point: Point): ParkingZone | undefined {
  return zones
    .filter((zone) => isInsideZone(point, zone))
    .sort((left, right) => calculateBoundsArea(left) - calculateBoundsArea(right))[0];
}

export function calculateZoneCenter({ polygon }: ParkingZone): Point {
  const { south, west, north, east } = calculateBounds(polygon.map(toPoint));
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
