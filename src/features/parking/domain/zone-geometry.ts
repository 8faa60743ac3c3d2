import {
  calculateBounds,
  type Coordinate,
  type ParkingZone,
  type Point,
  toPoint,
} from '@ochava/contract';

/** Ray casting: a point is inside if the ray to its east crosses an odd number of edges. */
export function isInsideZone({ lat, lon }: Point, { polygon }: ParkingZone): boolean {
  function isEdgeCrossed([fromLat, fromLon]: Coordinate, [toLat, toLon]: Coordinate): boolean {
    if (fromLat > lat === toLat > lat) return false;
    return lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
  }
  const crossedEdges = polygon.filter((vertex, index) =>
    isEdgeCrossed(polygon.at(index - 1) ?? vertex, vertex),
  );
  return crossedEdges.length % 2 === 1;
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
