import {
  type Bounds,
  calculateBounds,
  calculateDistanceMeters,
  type Point,
} from '@ochava/contract';
import {
  IMPLAUSIBLE_POSITION_PROBLEM,
  MAX_PLAUSIBLE_DISTANCE_METERS,
} from '@ochava/engine/city/city-distance.ts';
import type { TimetableStop } from '@ochava/engine/timetable/timetable-data.ts';

import { CityInputError } from './city-input-error.ts';
import { SETTINGS_FILE_NAME } from './city-settings.ts';

const MAX_REPORTED_STOP_COUNT = 5;

function describeDistantStops(stops: readonly TimetableStop[]): string {
  const ids = stops.slice(0, MAX_REPORTED_STOP_COUNT).map(({ id }) => `"${id}"`);
  return `stops.txt: ${stops.length} stops are more than ${MAX_PLAUSIBLE_DISTANCE_METERS / 1000} km from the center; check stop_lat and stop_lon of ${ids.join(', ')}`;
}

/** The box around the stops near `center`. Distant stops, such as one with a wrong sign, are excluded. */
export function calculateCityBounds(
  stops: readonly TimetableStop[],
  center: Point,
): { readonly bounds: Bounds; readonly warnings: readonly string[] } {
  const { near, distant } = Object.groupBy(stops, (stop) =>
    calculateDistanceMeters(stop, center) <= MAX_PLAUSIBLE_DISTANCE_METERS ? 'near' : 'distant',
  );
  if (!near) {
    throw new CityInputError({
      fileName: SETTINGS_FILE_NAME,
      field: 'center',
      value: center,
      problem: IMPLAUSIBLE_POSITION_PROBLEM,
    });
  }
  return {
    bounds: calculateBounds(near),
    warnings: distant ? [describeDistantStops(distant)] : [],
  };
}
