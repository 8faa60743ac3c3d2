import type { Station } from '@ochava/contract';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  DROP_OFF_FLAGS,
  PICKUP_FLAGS,
  type TimetableStop,
} from '@ochava/engine/timetable/timetable-data.ts';

import { IndexedSet } from './indexed-set.ts';
import { IntegerList } from './integer-list.ts';
import type { GtfsStops } from './read-stops.ts';
import { type GtfsFeed, readTable } from './read-table.ts';
import type { GtfsTrip } from './read-trips.ts';

export const STOP_TIMES_FILE_NAME = 'stop_times.txt';
export const BLANK_TIME = -1;

const STOP_TIMES_TABLE = {
  fileName: STOP_TIMES_FILE_NAME,
  requiredColumns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  optionalColumns: [
    'stop_headsign',
    'pickup_type',
    'drop_off_type',
    'start_pickup_drop_off_window',
  ],
} as const;

/** The valid rows of `stop_times.txt`, by column. */
export interface StopTimeTable {
  readonly stops: readonly TimetableStop[];
  readonly headsigns: readonly string[];
  readonly stopIndexes: IntegerList;
  readonly stopSequences: IntegerList;
  /** Both times of a row are `BLANK_TIME`, or neither is. */
  readonly arrivalTimes: IntegerList;
  readonly departureTimes: IntegerList;
  readonly flags: IntegerList;
  readonly headsignIndexes: IntegerList;
  readonly lineNumbers: IntegerList;
}

/** Also appends each row's index to the `rowIndexes` of its trip. */
export async function readStopTimes(
  feed: GtfsFeed,
  trips: ReadonlyMap<string, GtfsTrip>,
  locations: GtfsStops,
): Promise<StopTimeTable> {
  const stops = [...locations.stops];
  const stopIndexesById = new Map(stops.map(({ id }, index) => [id, index]));
  const headsigns = new IndexedSet<string>();
  const table: StopTimeTable = {
    stops,
    headsigns: headsigns.items,
    stopIndexes: new IntegerList(),
    stopSequences: new IntegerList(),
    arrivalTimes: new IntegerList(),
    departureTimes: new IntegerList(),
    flags: new IntegerList(),
    headsignIndexes: new IntegerList(),
    lineNumbers: new IntegerList(),
  };

  function addStationAsStop(station: Station): number {
    stopIndexesById.set(station.id, stops.length);
    return stops.push({ ...station, parentStationId: null }) - 1;
  }

  let trip: GtfsTrip | undefined;
  await readTable(feed, STOP_TIMES_TABLE, (row, columns) => {
    // A GTFS-Flex row is a time window for on-demand service, which has no departure to list.
    if (row.getText(columns.start_pickup_drop_off_window) !== '') return;

    // The rows of a trip are usually adjacent, and a comparison is cheaper than a lookup.
    if (trip?.id !== row.getText(columns.trip_id)) {
      trip = row.getReference(columns.trip_id, trips, 'trips.txt');
    }
    const stopIndex =
      stopIndexesById.get(row.getText(columns.stop_id)) ??
      addStationAsStop(row.getReference(columns.stop_id, locations.stations, 'stops.txt'));
    const stopSequence = row.getInteger(columns.stop_sequence);
    const arrivalTime = row.getOptionalTime(columns.arrival_time);
    // The two times are usually equal, and a comparison is cheaper than parsing.
    const departureTime =
      row.cells[columns.departure_time] === row.cells[columns.arrival_time]
        ? arrivalTime
        : row.getOptionalTime(columns.departure_time);

    trip.rowIndexes.push(table.stopIndexes.length);
    table.stopIndexes.push(stopIndex);
    table.stopSequences.push(stopSequence);
    table.arrivalTimes.push(arrivalTime ?? departureTime ?? BLANK_TIME);
    table.departureTimes.push(departureTime ?? arrivalTime ?? BLANK_TIME);
    table.flags.push(
      (PICKUP_FLAGS[row.getEnumValue(columns.pickup_type) ?? 0] ?? CAN_BOARD) |
        (DROP_OFF_FLAGS[row.getEnumValue(columns.drop_off_type) ?? 0] ?? CAN_ALIGHT),
    );
    table.headsignIndexes.push(headsigns.add(row.getName(columns.stop_headsign)));
    table.lineNumbers.push(row.lineNumber);
  });
  return table;
}
