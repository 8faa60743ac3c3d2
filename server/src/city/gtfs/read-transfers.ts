import { parseRunId } from '@ochava/engine/timetable/gtfs-values.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type {
  TransferData,
  TransferRule,
  TransferSide,
  TripLink,
} from '@ochava/engine/timetable/transfer-data.ts';

import type { GtfsRow } from './gtfs-row.ts';
import { type Columns, type GtfsFeed, readTable } from './read-table.ts';

const TRANSFERS_TABLE = {
  fileName: 'transfers.txt',
  isOptional: true,
  requiredColumns: ['transfer_type'],
  optionalColumns: [
    'from_stop_id',
    'to_stop_id',
    'from_route_id',
    'to_route_id',
    'from_trip_id',
    'to_trip_id',
    'min_transfer_time',
  ],
} as const;

/** The kinds of `transfer_type` 0 to 3. */
const RULE_KINDS = ['recommended', 'timed', 'minimumTime', 'forbidden'] as const;
const RECOMMENDED_TYPE = 0;
const MINIMUM_TIME_TYPE = 2;
const IN_SEAT_TYPE = 4;
const NO_IN_SEAT_TYPE = 5;
const MAX_TRANSFER_TIME_S = 86_400;

/** These weights order the rules as the GTFS reference does; a stop outranks its station. */
const SPECIFICITY_WEIGHTS = { trip: 9, line: 3, stop: 1 } as const;

interface SideColumns {
  readonly stop: number;
  readonly route: number;
  readonly trip: number;
}

interface SideSelection {
  /** Empty if the row names a stop, line or trip that is not in the timetable. */
  readonly sides: readonly TransferSide[];
  readonly specificity: number;
}

function createSideReader(
  timetable: Timetable,
): (row: GtfsRow, columns: SideColumns) => SideSelection {
  const platformsByStationId = Map.groupBy(
    timetable.stops.keys(),
    (stop) => timetable.getStop(stop).parentStationId,
  );
  let lineIndexesByTripId: Map<string, number> | undefined;
  function findTripLineIndex(tripId: string): number | undefined {
    lineIndexesByTripId ??= new Map(
      timetable.data.tripIds.map((id, index) => [
        parseRunId(id)?.tripId ?? id,
        timetable.getPatternLineIndex(timetable.getTripPattern(index)),
      ]),
    );
    return lineIndexesByTripId.get(tripId);
  }

  return (row, columns) => {
    const stopId = row.getId(columns.stop);
    const stopIndex = timetable.findStopIndex(stopId);
    const stops = stopIndex === undefined ? (platformsByStationId.get(stopId) ?? []) : [stopIndex];
    const stopWeight = stopIndex === undefined ? 0 : SPECIFICITY_WEIGHTS.stop;
    const tripId = row.getText(columns.trip);
    const lineId = row.getText(columns.route);
    if (!tripId && !lineId)
      return { sides: stops.map((stop) => ({ stop })), specificity: stopWeight };

    const lineIndex = tripId ? findTripLineIndex(tripId) : timetable.findLineIndex(lineId);
    const vehicle = tripId ? { lineIndex, tripId } : { lineIndex };
    return {
      sides: lineIndex === undefined ? [] : stops.map((stop) => ({ stop, ...vehicle })),
      specificity: stopWeight + SPECIFICITY_WEIGHTS[tripId ? 'trip' : 'line'],
    };
  };
}

/** `min_transfer_time` is optional in GTFS, and type 2 without it only connects its stops. */
function readTransferType(row: GtfsRow, columns: Columns<typeof TRANSFERS_TABLE>): number {
  if (!row.getText(columns.transfer_type)) return RECOMMENDED_TYPE;
  const type = row.getInteger(columns.transfer_type, 0, NO_IN_SEAT_TYPE);
  const lacksTime = type === MINIMUM_TIME_TYPE && !row.getText(columns.min_transfer_time);
  return lacksTime ? RECOMMENDED_TYPE : type;
}

/** A row that names a stop, line or trip without service has no effect and is no fault. */
export async function readTransfers(
  feed: GtfsFeed,
  timetable: Timetable,
): Promise<Pick<TransferData, 'transferRules' | 'tripLinks'>> {
  const readSide = createSideReader(timetable);
  const rankedRules: { rule: TransferRule; specificity: number }[] = [];
  const tripLinks = new Map<number, TripLink[]>();

  await readTable(feed, TRANSFERS_TABLE, (row, columns) => {
    const type = readTransferType(row, columns);
    const kind = RULE_KINDS[type];
    if (!kind) {
      const fromTripIndex = timetable.findTripIndex(row.getId(columns.from_trip_id));
      const toTripIndex = timetable.findTripIndex(row.getId(columns.to_trip_id));
      if (fromTripIndex === undefined || toTripIndex === undefined) return;
      const link = { toTripIndex, staysOnBoard: type === IN_SEAT_TYPE };
      tripLinks.set(fromTripIndex, [...(tripLinks.get(fromTripIndex) ?? []), link]);
      return;
    }

    const minTimeS =
      kind === 'minimumTime'
        ? row.getInteger(columns.min_transfer_time, 0, MAX_TRANSFER_TIME_S)
        : 0;
    const arrival = readSide(row, {
      stop: columns.from_stop_id,
      route: columns.from_route_id,
      trip: columns.from_trip_id,
    });
    const departure = readSide(row, {
      stop: columns.to_stop_id,
      route: columns.to_route_id,
      trip: columns.to_trip_id,
    });
    const specificity = arrival.specificity + departure.specificity;
    for (const from of arrival.sides) {
      for (const to of departure.sides) {
        rankedRules.push({ rule: { from, to, kind, minTimeS }, specificity });
      }
    }
  });

  rankedRules.sort((left, right) => right.specificity - left.specificity);
  return { transferRules: rankedRules.map(({ rule }) => rule), tripLinks };
}
