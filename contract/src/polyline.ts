import {
  calculateDistanceMeters,
  type Coordinate,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
  toCoordinate,
  toPoint,
} from './geo.ts';

interface PolylineSegment {
  readonly from: Point;
  readonly to: Point;
  /** Distance along the polyline at `from`. */
  readonly startM: number;
  readonly lengthM: number;
}

/** A path with its cumulative distances computed once, for repeated projection and slicing. */
export interface Polyline {
  readonly start: Point;
  readonly segments: readonly PolylineSegment[];
  readonly lengthM: number;
}

/** A range of distances along a polyline. */
export interface PolylineRange {
  readonly fromM: number;
  readonly toM: number;
}

export interface PolylineProjection {
  /** Distance from the polyline's start to the projected point. */
  readonly alongM: number;
  /** Distance between the input point and the projected point. */
  readonly offsetM: number;
}

export function createPolyline(coordinates: readonly Coordinate[]): Polyline {
  const [start, ...followingPoints] = coordinates.map(toPoint);
  if (!start) throw new RangeError('coordinates is empty; a polyline needs at least 1 coordinate');

  const segments: PolylineSegment[] = [];
  let from = start;
  let startM = 0;
  for (const to of followingPoints) {
    const lengthM = calculateDistanceMeters(from, to);
    if (lengthM > 0) segments.push({ from, to, startM, lengthM });
    startM += lengthM;
    from = to;
  }
  return { start, segments, lengthM: startM };
}

/** Returns the point at `alongM`, clamped to the polyline's ends. */
export function getPointAlong(polyline: Polyline, alongM: number): Point {
  const segment = polyline.segments.findLast(({ startM }) => startM <= alongM);
  if (!segment) return polyline.start;

  const { from, to } = segment;
  const fraction = Math.min(1, (alongM - segment.startM) / segment.lengthM);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/**
 * Finds the position on the polyline that is nearest to `point`; the earliest one wins a tie.
 *
 * @param range - Limits the search, which selects one pass of a path that loops.
 */
export function projectOntoPolyline(
  polyline: Polyline,
  point: Point,
  range: PolylineRange = { fromM: 0, toM: polyline.lengthM },
): PolylineProjection {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(point.lat);
  let nearest: PolylineProjection | undefined;

  for (const { from, to, startM, lengthM } of polyline.segments) {
    if (startM > range.toM) break;
    if (startM + lengthM < range.fromM) continue;

    const segmentX = (to.lon - from.lon) * metersPerLongitudeDegree;
    const segmentY = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
    const pointX = (point.lon - from.lon) * metersPerLongitudeDegree;
    const pointY = (point.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
    const unclampedFraction =
      (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2);
    const minFraction = Math.max(0, (range.fromM - startM) / lengthM);
    const maxFraction = Math.min(1, (range.toM - startM) / lengthM);
    const fraction = Math.min(maxFraction, Math.max(minFraction, unclampedFraction));
    const offsetM = Math.sqrt(
      (pointX - segmentX * fraction) ** 2 + (pointY - segmentY * fraction) ** 2,
    );
    if (!nearest || offsetM < nearest.offsetM) {
      nearest = { alongM: startM + lengthM * fraction, offsetM };
    }
  }
  if (nearest) return nearest;

  const alongM = Math.min(polyline.lengthM, Math.max(0, range.fromM));
  return { alongM, offsetM: calculateDistanceMeters(point, getPointAlong(polyline, alongM)) };
}

/** Returns the part of the polyline inside `range`, with interpolated end points. */
export function slicePolyline(polyline: Polyline, { fromM, toM }: PolylineRange): Coordinate[] {
  const innerPoints = polyline.segments
    .filter(({ startM }) => startM > fromM && startM < toM)
    .map(({ from }) => from);
  return [getPointAlong(polyline, fromM), ...innerPoints, getPointAlong(polyline, toM)].map(
    toCoordinate,
  );
}
