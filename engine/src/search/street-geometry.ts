import {
  calculateBearingDegrees,
  createPolyline,
  getMetersPerLongitudeDegree,
  getPointAlong,
  METERS_PER_LATITUDE_DEGREE,
  offsetPoint,
  type Point,
  projectOntoPolyline,
  RADIANS_PER_DEGREE,
  toPoint,
} from '@ochava/contract';

import { calculateTurnDegrees } from '../streets/street-graph.ts';
import { type GazetteerStreet, getStreetGeometry } from './gazetteer.ts';

/** A street that bends further than this from its heading has turned back. */
const MAX_BEND_DEGREES = 60;

interface StreetPoint {
  readonly point: Point;
  /** How far the street is from the requested position. */
  readonly offsetM: number;
}

export function snapToStreet(street: GazetteerStreet, target: Point): StreetPoint {
  let nearest: StreetPoint = { point: target, offsetM: Infinity };
  for (const line of getStreetGeometry(street).lines) {
    const polyline = createPolyline(line);
    const { alongM, offsetM } = projectOntoPolyline(polyline, target);
    if (offsetM < nearest.offsetM) nearest = { point: getPointAlong(polyline, alongM), offsetM };
  }
  return nearest;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** The points at which `street` crosses the circle of `radiusM` around `center`. */
function intersectCircle(street: GazetteerStreet, center: Point, radiusM: number): Point[] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(center.lat);
  const subtractPoints = (to: Point, from: Point): [eastM: number, northM: number] => [
    (to.lon - from.lon) * metersPerLongitudeDegree,
    (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
  ];
  const intersectSegment = (from: Point, to: Point): Point[] => {
    // Solves |start + fraction * step| = radiusM for fraction.
    const [startX, startY] = subtractPoints(from, center);
    const [stepX, stepY] = subtractPoints(to, from);
    const squaredLength = stepX ** 2 + stepY ** 2;
    const middle = -(startX * stepX + startY * stepY) / squaredLength;
    const spread = Math.sqrt(
      middle ** 2 - (startX ** 2 + startY ** 2 - radiusM ** 2) / squaredLength,
    );
    return [middle - spread, middle + spread]
      .filter((fraction) => fraction >= 0 && fraction <= 1)
      .map((fraction) => interpolatePoint(from, to, fraction));
  };
  return getStreetGeometry(street).lines.flatMap((line) =>
    line.slice(1).flatMap((to, index) => intersectSegment(toPoint(line[index] ?? to), toPoint(to))),
  );
}

/**
 * The point of `street` that is `distanceM` from `origin` and nearest to `bearing`. Where the street
 * has a gap or has ended, its point that is nearest to the straight continuation.
 */
export function followStreet(
  street: GazetteerStreet,
  origin: Point,
  { bearing, distanceM }: { readonly bearing: number; readonly distanceM: number },
): StreetPoint {
  const [crossing] = intersectCircle(street, origin, distanceM)
    .map((point) => ({
      point,
      bendDegrees: Math.abs(calculateTurnDegrees(bearing, calculateBearingDegrees(origin, point))),
    }))
    .sort((left, right) => left.bendDegrees - right.bendDegrees);
  if (crossing && crossing.bendDegrees <= MAX_BEND_DEGREES) {
    return { point: crossing.point, offsetM: 0 };
  }
  const radians = bearing * RADIANS_PER_DEGREE;
  const offset = { northM: distanceM * Math.cos(radians), eastM: distanceM * Math.sin(radians) };
  return snapToStreet(street, offsetPoint(origin, offset));
}
