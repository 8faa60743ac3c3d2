import { calculateDistanceMeters, type DirectionId, type Point } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';
import { formatRunId } from '@ochava/engine/timetable/gtfs-values.ts';
import { matchShape } from '@ochava/engine/timetable/match-shape.ts';
import type { Service } from '@ochava/engine/timetable/timetable-calendar.ts';
import type {
  TripSource,
  VariantSource,
  VisitSource,
} from '@ochava/engine/timetable/timetable-compiler.ts';
import type { TimetableLine, TimetableStop } from '@ochava/engine/timetable/timetable-data.ts';
import { memoizeOne } from 'memoize-one';

import type { FaultLog } from './fault-log.ts';
import { IndexedSet } from './indexed-set.ts';
import { hashRows } from './integer-list.ts';
import { formatName } from './name-case.ts';
import { STOP_TIMES_FILE_NAME, type StopTimeTable } from './read-stop-times.ts';
import type { GtfsTrip } from './read-trips.ts';
import {
  interpolateBlankTimes,
  orderTripRows,
  readTripTimes,
  type TripTimes,
} from './trip-times.ts';

interface VariantInput {
  readonly trips: ReadonlyMap<string, GtfsTrip>;
  readonly table: StopTimeTable;
  readonly shapes: ReadonlyMap<string, readonly Point[]>;
  readonly faultLog: FaultLog;
}

interface BuiltVariants {
  readonly variants: readonly VariantSource[];
  /** Only the lines and services that have a valid trip are included. */
  readonly lines: readonly TimetableLine[];
  readonly services: readonly Service[];
}

interface TimedTrip {
  readonly trip: GtfsTrip;
  /** The indexes of the trip's valid rows, ordered by `stop_sequence`. */
  readonly rows: readonly number[];
  readonly times: TripTimes;
}

/** Trips that differ only in their times and service days. */
interface TripGroup {
  readonly firstTrip: GtfsTrip;
  /** The ordered rows of `firstTrip`. */
  readonly rows: readonly number[];
  readonly stops: readonly TimetableStop[];
  readonly members: TimedTrip[];
}

/** The trips that have at least 2 stops and do not go back in time. */
function listValidTrips(input: VariantInput): TimedTrip[] {
  const { trips, faultLog } = input;
  const validTrips: TimedTrip[] = [];
  for (const trip of trips.values()) {
    const rows = orderTripRows(trip.rowIndexes, input);
    if (rows.length < 2) {
      faultLog.addSkippedRow({
        fileName: STOP_TIMES_FILE_NAME,
        field: 'trip_id',
        value: trip.id,
        problem: 'has fewer than 2 valid rows',
      });
      continue;
    }
    const times = readTripTimes(rows, input);
    if (times) validTrips.push({ trip, rows, times });
  }

  // Partial feeds and on-demand services list trips without stop times, which are not faults.
  const totalCount = [...trips.values()].filter(({ rowIndexes }) => rowIndexes.length >= 2).length;
  faultLog.assertUsable(STOP_TIMES_FILE_NAME, {
    faultCount: totalCount - validTrips.length,
    totalCount,
    unit: 'trips',
  });
  return validTrips;
}

function groupTrips(input: VariantInput): TripGroup[] {
  const { table, shapes } = input;
  const visitColumns = [table.stopIndexes, table.stopSequences, table.flags, table.headsignIndexes];
  // Consecutive trips usually have equal visits, and a comparison is cheaper than a hash.
  const hashVisits = memoizeOne(
    (rows: readonly number[]) => hashRows(visitColumns, rows),
    ([left], [right]) => visitColumns.every((column) => column.hasEqualValues(left, right)),
  );
  const distinctShapes = new IndexedSet<readonly Point[] | undefined>();
  const tripsByKey = Map.groupBy(listValidTrips(input), ({ trip, rows }) =>
    JSON.stringify([
      trip.line.summary.id,
      trip.directionId,
      trip.headsign,
      trip.wheelchairAccess,
      distinctShapes.add(shapes.get(trip.shapeId)),
      hashVisits(rows),
    ]),
  );
  return [...tripsByKey.values()].map((members) => {
    const { trip, rows } = getItem(members, 0);
    const stops = rows.map((rowIndex) => getItem(table.stops, table.stopIndexes.get(rowIndex)));
    return { firstTrip: trip, rows, stops, members };
  });
}

/** Infers a missing `direction_id`: 1 if the trip runs opposite to `referenceStops`, otherwise 0. */
function inferDirection(stops: readonly Point[], referenceStops: readonly Point[]): DirectionId {
  const first = getItem(stops, 0);
  const last = getItem(stops, stops.length - 1);
  const referenceFirst = getItem(referenceStops, 0);
  const referenceLast = getItem(referenceStops, referenceStops.length - 1);
  const forwardM =
    calculateDistanceMeters(first, referenceFirst) + calculateDistanceMeters(last, referenceLast);
  const backwardM =
    calculateDistanceMeters(first, referenceLast) + calculateDistanceMeters(last, referenceFirst);
  return backwardM < forwardM ? 1 : 0;
}

function listRuns({ trip, times }: TimedTrip, serviceIndex: number): TripSource[] {
  if (trip.runStartTimes.length === 0)
    return [{ id: trip.id, blockId: trip.blockId, serviceIndex, ...times }];
  return [...new Set(trip.runStartTimes)].map((startTime) => ({
    id: formatRunId(trip.id, startTime),
    serviceIndex,
    ...times,
    startTime,
  }));
}

/** Groups trips into variants by their stops, matches each shape and interpolates blank times. */
export function buildVariants(input: VariantInput): BuiltVariants {
  const { table, shapes } = input;
  const stopHeadsigns = table.headsigns.map(formatName);
  const lines = new IndexedSet<TimetableLine>();
  const services = new IndexedSet<Service>();

  function buildVisit(rowIndex: number, distanceM: number): VisitSource {
    return {
      stopIndex: table.stopIndexes.get(rowIndex),
      stopSequence: table.stopSequences.get(rowIndex),
      flags: table.flags.get(rowIndex),
      distanceM,
      headsign: stopHeadsigns[table.headsignIndexes.get(rowIndex)] || null,
    };
  }

  function buildVariant(
    { firstTrip, rows, stops, members }: TripGroup,
    lineReference: TripGroup,
  ): VariantSource {
    const { shape, stopDistancesM } = matchShape(stops, shapes.get(firstTrip.shapeId) ?? []);
    for (const { times } of members) interpolateBlankTimes(times, stopDistancesM);
    return {
      lineIndex: lines.add(firstTrip.line),
      directionId: firstTrip.directionId ?? inferDirection(stops, lineReference.stops),
      headsign: formatName(firstTrip.headsign) || getItem(stops, stops.length - 1).name,
      wheelchairAccess: firstTrip.wheelchairAccess,
      shape,
      visits: rows.map((rowIndex, position) =>
        buildVisit(rowIndex, getItem(stopDistancesM, position)),
      ),
      trips: members.flatMap((member) => listRuns(member, services.add(member.trip.service))),
    };
  }

  const groupsByLine = Map.groupBy(groupTrips(input), ({ firstTrip }) => firstTrip.line);
  const variants = [...groupsByLine.values()].flatMap((groups) =>
    groups.map((group) => buildVariant(group, getItem(groups, 0))),
  );
  return { variants, lines: lines.items, services: services.items };
}
