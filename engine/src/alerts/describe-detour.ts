import {
  calculateBearingDegrees,
  type Coordinate,
  createPolyline,
  getPointAlong,
  PATH_TOLERANCE_M,
  type PreviewDetour,
  toCoordinate,
} from '@ochava/contract';

import { getBearingAlong } from '../streets/line-locator.ts';
import { type BusStreets, isSameHeading } from './bus-streets.ts';

/** A shorter run, such as the crossing of a divided street, is neither named nor a turn. */
const MIN_RUN_LENGTH_M = 30;

/** Lists the corners and the streets of a simplified detour `shape`. */
export function describeDetour(streets: BusStreets, shape: Coordinate[]): PreviewDetour {
  const path = createPolyline(shape);
  const runs = path.segments.filter(({ lengthM }) => lengthM >= MIN_RUN_LENGTH_M);
  const names = runs.flatMap(({ startM, lengthM }) => {
    const middleM = startM + lengthM / 2;
    const arc = streets.matchArc(
      getPointAlong(path, middleM),
      getBearingAlong(path, middleM),
      PATH_TOLERANCE_M,
    );
    return arc === undefined ? [] : (streets.getArcName(arc) ?? []);
  });
  const bearings = runs.map(({ from, to }) => calculateBearingDegrees(from, to));
  return {
    shape,
    turnPoints: runs
      .filter(
        (_, index) => index > 0 && !isSameHeading(bearings[index - 1] ?? 0, bearings[index] ?? 0),
      )
      .map(({ from }) => toCoordinate(from)),
    streetNames: names.filter((name, index) => name !== names[index - 1]),
  };
}
