import {
  type BikePath,
  calculateBearingDegrees,
  createPolyline,
  getPointAlong,
  type Polyline,
} from '@ochava/contract';

const HEADINGS = ['north', 'east', 'south', 'west'] as const;

export interface MeasuredPath extends BikePath {
  readonly polyline: Polyline;
  /** The compass direction from the start of the path to its end. */
  readonly heading: (typeof HEADINGS)[number];
}

export function measurePath(path: BikePath): MeasuredPath {
  const polyline = createPolyline(path.geometry);
  const end = getPointAlong(polyline, polyline.lengthM);
  const quadrant = Math.round(calculateBearingDegrees(polyline.start, end) / 90);
  return { ...path, polyline, heading: HEADINGS[quadrant] ?? 'north' };
}
