import { type Coordinate, type Line, type LineDirection, toPoint } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { mapInSteps, type Steps } from '../common/steps.ts';
import { simplifyShape } from './shape-geometry.ts';
import type { Timetable } from './timetable.ts';

/** Five decimal places are about 1 m. */
const COORDINATE_SCALE = 100_000;

const lineNameCollator = new Intl.Collator('en', { numeric: true });

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function compactShape(shape: readonly Coordinate[]): Coordinate[] {
  return simplifyShape(shape.map(toPoint)).map(({ lat, lon }) => [
    roundDegrees(lat),
    roundDegrees(lon),
  ]);
}

/** Returns a pattern of the variant with the most stop times, which excludes short turns and rare trips. */
function findMainPattern(timetable: Timetable, patternIndexes: readonly number[]): number {
  const countStopTimes = (patterns: readonly number[]): number =>
    patterns.reduce((count, pattern) => {
      const tripCount =
        timetable.getPatternTripEnd(pattern) - timetable.getPatternTripStart(pattern);
      return count + tripCount * timetable.getPatternStopCount(pattern);
    }, 0);
  const mainPatterns = Map.groupBy(patternIndexes, (pattern) =>
    timetable.getPatternVariant(pattern),
  )
    .values()
    .reduce((best, patterns) =>
      countStopTimes(patterns) > countStopTimes(best) ? patterns : best,
    );
  return getItem(mainPatterns, 0);
}

function listDirections(timetable: Timetable, patternIndexes: readonly number[]): LineDirection[] {
  return [...Map.groupBy(patternIndexes, (pattern) => timetable.getPatternDirection(pattern))]
    .map(([directionId, patterns]) => {
      const pattern = findMainPattern(timetable, patterns);
      return {
        directionId,
        headsign: timetable.getHeadsign(pattern, 0),
        shape: compactShape(timetable.getPatternShape(pattern)),
        stopIds: timetable.listPatternStops(pattern).map(({ id }) => id),
      };
    })
    .sort((left, right) => left.directionId - right.directionId);
}

/** Lists the lines in natural order of their short names, where "9" precedes "10". */
export function* listLines(timetable: Timetable): Steps<Line[]> {
  const patternIndexes = Array.from({ length: timetable.patternCount }, (_, index) => index);
  const patternsByLine = Map.groupBy(patternIndexes, (pattern) =>
    timetable.getPatternLine(pattern),
  );
  const lines = yield* mapInSteps([...patternsByLine], ([{ summary, longName }, patterns]) => {
    const directions = listDirections(timetable, patterns);
    const { shape, stopIds } = getItem(directions, 0);
    const headsigns = new Set(
      directions
        .slice()
        .reverse()
        .map(({ headsign }) => headsign),
    );
    return {
      ...summary,
      longName: longName || [...headsigns].join(' – '),
      shape,
      stopIds,
      directions,
    };
  });
  return lines.sort((left, right) => lineNameCollator.compare(left.shortName, right.shortName));
}
