import {
  calculateBearingDegrees,
  createPolyline,
  getPointAlong,
  type Line,
  type LineDirection,
  type Polyline,
  projectOntoPolyline,
  RADIANS_PER_DEGREE,
  type Stop,
} from '@ochava/contract';

/** The length of path before a stop that gives its bearing. A vehicle may turn right after it. */
const APPROACH_LENGTH_M = 20;

const polylines = new WeakMap<LineDirection, Polyline>();

function calculateApproachBearing(direction: LineDirection, stop: Stop): number {
  const polyline = polylines.get(direction) ?? createPolyline(direction.shape);
  polylines.set(direction, polyline);
  const alongM = direction.stopIds[0] === stop.id ? 0 : projectOntoPolyline(polyline, stop).alongM;
  const fromM = Math.max(0, alongM - APPROACH_LENGTH_M);
  return calculateBearingDegrees(
    getPointAlong(polyline, fromM),
    getPointAlong(polyline, fromM + APPROACH_LENGTH_M),
  );
}

/** Returns the direction of travel at `stop`, or null if nothing leaves it or its lines disagree. */
export function findStopBearing(stop: Stop, lines: readonly Line[]): number | null {
  const [bearing, ...otherBearings] = lines
    .filter(({ id }) => stop.lineIds.includes(id))
    .flatMap(({ directions }) => directions)
    .filter(({ stopIds, shape }) => shape.length > 1 && stopIds.slice(0, -1).includes(stop.id))
    .map((direction) => calculateApproachBearing(direction, stop));
  if (bearing === undefined) return null;
  return otherBearings.every((other) => Math.cos((other - bearing) * RADIANS_PER_DEGREE) > 0)
    ? bearing
    : null;
}
