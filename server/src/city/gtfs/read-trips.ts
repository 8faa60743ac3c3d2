import type { DirectionId, WheelchairAccess } from '@ochava/contract';
import { SECONDS_PER_DAY, type Service } from '@ochava/engine/timetable/timetable-calendar.ts';
import type { TimetableLine } from '@ochava/engine/timetable/timetable-data.ts';

import { CityInputError } from '../city-input-error.ts';
import { type GtfsFeed, readTable } from './read-table.ts';

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  requiredColumns: ['route_id', 'service_id', 'trip_id'],
  optionalColumns: [
    'trip_headsign',
    'direction_id',
    'shape_id',
    'block_id',
    'wheelchair_accessible',
  ],
} as const;
const FREQUENCIES_TABLE = {
  fileName: 'frequencies.txt',
  isOptional: true,
  requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
} as const;

const MAX_FREQUENCY_RUN_COUNT = 2_000_000;
/** An `end_time` up to this hour that precedes its `start_time` is on the next day. */
const MAX_NEXT_DAY_END_TIME = 4 * 3600;
const DIRECTION_IDS = new Map<number | undefined, DirectionId>([
  [0, 0],
  [1, 1],
]);

export interface GtfsTrip {
  readonly id: string;
  readonly line: TimetableLine;
  readonly service: Service;
  readonly directionId: DirectionId | undefined;
  readonly headsign: string;
  readonly shapeId: string;
  readonly blockId: string;
  readonly wheelchairAccess: WheelchairAccess | undefined;
  /** The indexes of the trip's rows in the `StopTimeTable`, in file order. */
  readonly rowIndexes: number[];
  /** The start time of each run of a frequency-based trip; empty for any other trip. */
  readonly runStartTimes: number[];
}

interface TripReferences {
  readonly lines: ReadonlyMap<string, TimetableLine>;
  readonly services: ReadonlyMap<string, Service>;
}

/** Some feeds write 00:30 for 24:30. */
function unwrapEndTime(endTime: number, startTime: number): number {
  const isNextDay = endTime < startTime && endTime <= MAX_NEXT_DAY_END_TIME;
  return isNextDay ? endTime + SECONDS_PER_DAY : endTime;
}

async function readFrequencies(
  feed: GtfsFeed,
  trips: ReadonlyMap<string, GtfsTrip>,
): Promise<void> {
  let runCount = 0;
  let shortestHeadway = { value: Infinity, lineNumber: 0 };
  await readTable(feed, FREQUENCIES_TABLE, (row, columns) => {
    const trip = row.getReference(columns.trip_id, trips, TRIPS_TABLE.fileName);
    const startTime = row.getTime(columns.start_time);
    const endTime = unwrapEndTime(row.getTime(columns.end_time), startTime);
    const headway = row.getInteger(columns.headway_secs, 1);
    if (endTime < startTime) row.rejectValue(columns.end_time, 'is before start_time');

    if (headway < shortestHeadway.value)
      shortestHeadway = { value: headway, lineNumber: row.lineNumber };

    const rowRunCount = Math.max(1, Math.ceil((endTime - startTime) / headway));
    runCount += rowRunCount;
    if (runCount > MAX_FREQUENCY_RUN_COUNT) return;
    for (let index = 0; index < rowRunCount; index++) {
      trip.runStartTimes.push(startTime + index * headway);
    }
  });
  if (runCount > MAX_FREQUENCY_RUN_COUNT) {
    const problem = `is the shortest headway of a file that expands to ${runCount} trips; the limit is ${MAX_FREQUENCY_RUN_COUNT}`;
    throw new CityInputError({
      fileName: FREQUENCIES_TABLE.fileName,
      field: 'headway_secs',
      ...shortestHeadway,
      problem,
    });
  }
}

/** The trips by `trip_id`, with their frequencies and without stop times. */
export async function readTrips(
  feed: GtfsFeed,
  { lines, services }: TripReferences,
): Promise<ReadonlyMap<string, GtfsTrip>> {
  const trips = new Map<string, GtfsTrip>();
  await readTable(feed, TRIPS_TABLE, (row, columns) => {
    const id = row.getUniqueId(columns.trip_id, trips);
    trips.set(id, {
      id,
      line: row.getReference(columns.route_id, lines, 'routes.txt'),
      service: row.getReference(columns.service_id, services, 'calendar.txt or calendar_dates.txt'),
      directionId: DIRECTION_IDS.get(row.getEnumValue(columns.direction_id)),
      headsign: row.getName(columns.trip_headsign),
      shapeId: row.getText(columns.shape_id),
      blockId: row.getText(columns.block_id),
      wheelchairAccess: row.getWheelchairAccess(columns.wheelchair_accessible),
      rowIndexes: [],
      runStartTimes: [],
    });
  });
  await readFrequencies(feed, trips);
  return trips;
}
