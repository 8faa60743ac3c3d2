import {
  calculateBounds,
  createPolyline,
  findNearest,
  isInsidePolygon,
  type ParkingResponse,
  type ParkingZone,
  type Point,
  projectOntoPolyline,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

/** `listZonePoints` samples this many rows and columns of a zone's bounding box. */
const SAMPLE_GRID_SIZE = 9;
/** Covers the width of a boundary street and the error of a location fix. */
const ZONE_EDGE_MARGIN_M = 40;
/** A meter serves about one block. */
const METER_RANGE_M = 100;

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

export function calculateEdgeDistanceM({ polygon }: ParkingZone, point: Point): number {
  return projectOntoPolyline(createPolyline([...polygon, ...polygon.slice(0, 1)]), point).offsetM;
}

/** True if `point` is near a zone's edge or a meter, so it may be paid although no zone contains it. */
export function isNearPaidParking({ zones, meters }: ParkingResponse, point: Point): boolean {
  const isNearEdge = (zone: ParkingZone): boolean =>
    calculateEdgeDistanceM(zone, point) <= ZONE_EDGE_MARGIN_M;
  return (
    zones.some(isNearEdge) || findNearest(meters, point, { radiusM: METER_RANGE_M }).length > 0
  );
}

export function calculateZoneCenter({ polygon }: ParkingZone): Point {
  const { south, west, north, east } = calculateBounds(polygon.map(toPoint));
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Lists grid points at which `zone` applies, nearest to its centre first. */
export function listZonePoints(zones: readonly ParkingZone[], zone: ParkingZone): Point[] {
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
  return findNearest(samples, calculateZoneCenter(zone))
    .filter((point) => findZoneAt(zones, point)?.id === zone.id)
    .map(({ lat, lon }) => ({ lat, lon }));
}

/**
 * Returns a point near the centre of `zone` at which it applies. The centre itself can lie outside
 * a concave zone, or inside a nested zone with another rate.
 */
export function findZonePoint(zones: readonly ParkingZone[], zone: ParkingZone): Point {
  return listZonePoints(zones, zone)[0] ?? calculateZoneCenter(zone);
}
