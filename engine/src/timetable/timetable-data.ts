import type { DirectionId, LineSummary, Station, Stop, WheelchairAccess } from '@ochava/contract';

import type { Service } from './timetable-calendar.ts';
import type { TransferData } from './transfer-data.ts';

/** Bits of `TimetableData.visitFlags`. The values 4 and 8 are reserved for `RouteStops.flags`. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;
export const PICKUP_BY_PHONE = 16;
export const PICKUP_BY_DRIVER = 32;
export const DROP_OFF_BY_PHONE = 64;
export const DROP_OFF_BY_DRIVER = 128;

/** The visit flags of each GTFS `pickup_type` and `drop_off_type`. */
export const PICKUP_FLAGS = [
  CAN_BOARD,
  0,
  CAN_BOARD | PICKUP_BY_PHONE,
  CAN_BOARD | PICKUP_BY_DRIVER,
];
export const DROP_OFF_FLAGS = [
  CAN_ALIGHT,
  0,
  CAN_ALIGHT | DROP_OFF_BY_PHONE,
  CAN_ALIGHT | DROP_OFF_BY_DRIVER,
];

export const SHAPE_UNITS_PER_DEGREE = 1_000_000;

export interface TimetableStop extends Readonly<Station & Pick<Stop, 'platformCode'>> {
  readonly parentStationId: string | null;
}

export interface TimetableLine {
  readonly summary: LineSummary;
  readonly longName: string;
  /** Empty if the feed names no agency id. */
  readonly agencyId: string;
  /** The GTFS `route_type`, basic or extended. */
  readonly routeType: number;
}

export interface VariantHeader {
  readonly lineIndex: number;
  readonly directionId: DirectionId;
  readonly headsign: string;
  readonly wheelchairAccess?: WheelchairAccess;
}

/**
 * The stored form of a timetable; read it through `Timetable`.
 *
 * A *variant* is one path of a line: a shape and an ordered list of stop *visits*. A *pattern* is a
 * set of trips of one variant that run on the same days and never overtake each other.
 *
 * Entries `i` and `i + 1` of a `…Starts` array delimit the rows that belong to item `i`.
 */
export interface TimetableData extends TransferData {
  readonly timeZone: string;
  readonly stops: readonly TimetableStop[];
  /** The parent stations of `stops`. A `parentStationId` need not be among them. */
  readonly stations: readonly Station[];
  readonly lines: readonly TimetableLine[];
  readonly services: readonly Service[];
  /** The latest time of any trip, in seconds since the start of its service day. */
  readonly maxTime: number;

  readonly variants: readonly VariantHeader[];
  readonly variantShapeStarts: Int32Array;
  readonly shapeLatitudes: Int32Array;
  readonly shapeLongitudes: Int32Array;

  readonly visitStopIndexes: Int32Array;
  readonly visitStopSequences: Int32Array;
  readonly visitFlags: Uint8Array;
  readonly visitDistancesM: Float32Array;
  /** Only the visits whose headsign differs from their variant's. */
  readonly visitHeadsigns: ReadonlyMap<number, string>;

  readonly patternVariantIndexes: Int32Array;
  readonly patternServiceIndexes: Int32Array;
  readonly patternFirstVisits: Int32Array;
  readonly patternStopCounts: Int32Array;
  readonly patternTripStarts: Int32Array;

  readonly tripIds: readonly string[];
  readonly tripPatternIndexes: Int32Array;
  readonly tripStartTimes: Int32Array;
  /** Index into the offset arrays. Consecutive trips with equal running times share their rows. */
  readonly tripFirstOffsets: Int32Array;
  readonly arrivalOffsets: Int32Array;
  readonly departureOffsets: Int32Array;

  /**
   * The index of the trip of the same `block_id` that starts next, on any service day, or -1. The array is
   * empty if no trip has one.
   */
  readonly nextBlockTrips: Int32Array;

  readonly stopCallStarts: Int32Array;
  readonly callPatternIndexes: Int32Array;
  readonly callPositions: Int32Array;
}

/** Lists the points between which footpaths run: the stops, followed by the station entrances. */
export function listWalkPoints({ stops, stationLayout }: TimetableData): Station[] {
  return [...stops, ...stationLayout.entrances];
}
