import { offsetPoint, type Point } from '@ochava/contract';

import { DEMO_CITY } from './city-profile.ts';
import { subtractVectors, type Vector } from './geometry.ts';

/** `center` is on Central Avenue, half a block north of the central intersection. */
const CENTER_POSITION: Vector = [-19, 52];

export function toGeographicPoint(position: Vector): Point {
  const [eastM, northM] = subtractVectors(position, CENTER_POSITION);
  const { lat, lon } = offsetPoint(DEMO_CITY.center, { northM, eastM });
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
