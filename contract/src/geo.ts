import pointInPolygon from 'point-in-polygon-hao';
import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A `[lat, lon]` pair, which is the reverse of GeoJSON order. */
export const coordinateSchema = z.tuple([latitudeSchema, longitudeSchema]);
export type Coordinate = z.infer<typeof coordinateSchema>;

export const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** A point in a query string, where every value arrives as text. */
export const pointQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
});

export const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

/** A displacement in meters. Negative values point south and west. */
interface PointOffset {
  readonly northM?: number;
  readonly eastM?: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function toPoint([lat, lon]: Coordinate): Point {
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: Point): Coordinate {
  return [lat, lon];
}

/**
 * Returns the length of one degree of longitude at `latitude`, on the haversine formula's sphere.
 */
export function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Moves a point by `offset`. The result is accurate over the extent of a city. */
export function offsetPoint({ lat, lon }: Point, { northM = 0, eastM = 0 }: PointOffset): Point {
  return {
    lat: lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: lon + eastM / getMetersPerLongitudeDegree(lat),
  };
}

/** Returns the great-circle distance, calculated with the haversine formula. */
export function calculateDistanceMeters(from: Point, to: Point): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns the bearing in degrees clockwise from north, in [0, 360). It is accurate within a city.
 */
export function calculateBearingDegrees(from: Point, to: Point): number {
  const eastM = (to.lon - from.lon) * getMetersPerLongitudeDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the bounding box of `points`, which must not be empty. */
export function calculateBounds(points: Iterable<Point>): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function isInsideBounds({ lat, lon }: Point, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** A position on a plane: a `Coordinate`, or any other pair of orthogonal axes. */
type PlanarPosition = readonly [number, number];

/** Returns true if `position` is inside or on the boundary of the polygon with `vertices`. */
export function isInsidePolygon(
  position: PlanarPosition,
  vertices: readonly PlanarPosition[],
): boolean {
  const closedRing = [...vertices, ...vertices.slice(0, 1)].map(([x, y]) => [x, y]);
  // The library returns 0 for a position on the boundary.
  return pointInPolygon([...position], [closedRing]) !== false;
}
