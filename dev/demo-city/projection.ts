import { METERS_PER_LATITUDE_DEGREE, type Point, RADIANS_PER_DEGREE } from '@ochava/contract';

import { DEMO_CITY } from './city-profile.ts';
import { subtractVectors, type Vector } from './geometry.ts';

/** `center` is on Central Avenue, half a block north of the central intersection. */
const CENTER_POSITION: Vector = [-19, 52];

export function toGeographicPoint(position: Vector): Point {
  const { lat, lon } = DEMO_CITY.center;
  const [eastM, northM] = subtractVectors(position, CENTER_POSITION);
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    lat: roundDegrees(lat + northM / METERS_PER_LATITUDE_DEGREE),
    lon: roundDegrees(lon + eastM / metersPerLongitudeDegree),
  };
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
