import {
  calculateBounds,
  findNearest,
  isInsidePolygon,
  type ParkingZone,
  type Point,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

/** `findZonePoint` samples this many rows and columns of a zone's bounding box. */
const SAMPLE_GRID_SIZE = 9;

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

/**
 * Returns a point near the centre of `zone` at which it applies. The centre itself can lie outside
 * a concave zone, or inside a nested zone with another rate.
 */
export function findZonePoint(zones: readonly ParkingZone[], zone: ParkingZone): Point {
  const center = calculateZoneCenter(zone);
  const isInZone = (point: Point): boolean => findZoneAt(zones, point)?.id === zone.id;
  if (isInZone(center)) return center;

  const { south, west, north, east } = calculateBounds(zone.polygon.map(toPoint));
  const ratios = Array.from(
    { length: SAMPLE_GRID_SIZE },
    (_, index) => (index + 0.5) / SAMPLE_GRID_SIZE,
  );
  const samples = ratios.flatMap((rowRatio) =>
    ratios.map((columnRatio) => ({
      lat: south + rowRatio * (north - south),
      lon: west + columnRatio * (east - west),
    })),
  );
  const { lat, lon } = findNearest(samples, center).find(isInZone) ?? center;
  return { lat, lon };
}
