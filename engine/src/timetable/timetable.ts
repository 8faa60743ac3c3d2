import type {
  Coordinate,
  DirectionId,
  Station,
  StopRequest,
  WheelchairAccess,
} from '@ochava/contract';
import QuickLRU from 'quick-lru';

import { getItem } from '../common/get-item.ts';
import { createServiceDay, MILLISECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  DROP_OFF_BY_DRIVER,
  DROP_OFF_BY_PHONE,
  PICKUP_BY_DRIVER,
  PICKUP_BY_PHONE,
  SHAPE_UNITS_PER_DEGREE,
  type TimetableData,
  type TimetableLine,
  type TimetableStop,
  type VariantHeader,
} from './timetable-data.ts';

const MAX_CACHED_SERVICE_DAYS = 64;

function indexIds(ids: readonly string[]): Map<string, number> {
  return new Map(ids.map((id, index) => [id, index]));
}

export function toPickupRequest(visitFlags: number): StopRequest | undefined {
  if (visitFlags & PICKUP_BY_PHONE) return 'phoneAgency';
  return visitFlags & PICKUP_BY_DRIVER ? 'askDriver' : undefined;
}

/**
 * The immutable schedule of all service days; `TimetableData` defines variants and patterns.
 *
 * A `position` is an index into a pattern's stops. A *call* is one (pattern, position) pair at a
 * stop. Times are seconds since `ServiceDay.startMs` and may exceed 24 hours. `…End` is exclusive.
 */
export class Timetable {
  /** A worker thread receives this value and constructs its own `Timetable` from it. */
  readonly data: TimetableData;
  readonly timeZone: string;
  readonly stops: readonly TimetableStop[];
  readonly lines: readonly TimetableLine[];
  readonly patternCount: number;
  readonly tripCount: number;

  readonly #serviceDays = new QuickLRU<number, ServiceDay>({ maxSize: MAX_CACHED_SERVICE_DAYS });
  #stopIndexes?: Map<string, number>;
  #stationsById?: Map<string, Station>;
  #lineIndexes?: Map<string, number>;
  #tripIndexes?: Map<string, number>;

  constructor(data: TimetableData) {
    this.data = data;
    this.timeZone = data.timeZone;
    this.stops = data.stops;
    this.lines = data.lines;
    this.patternCount = data.patternVariantIndexes.length;
    this.tripCount = data.tripIds.length;
  }

  getServiceDay(dayNumber: number): ServiceDay {
    let serviceDay = this.#serviceDays.get(dayNumber);
    if (!serviceDay) {
      serviceDay = createServiceDay(dayNumber, this.data);
      this.#serviceDays.set(dayNumber, serviceDay);
    }
    return serviceDay;
  }

  /** Lists the service days, in order, that may have a scheduled time inside [fromMs, toMs]. */
  listServiceDays(fromMs: number, toMs: number): ServiceDay[] {
    const earliestStartMs = fromMs - this.data.maxTime * 1000;
    const firstDayNumber = Math.floor(earliestStartMs / MILLISECONDS_PER_DAY);
    const lastDayNumber = Math.ceil(toMs / MILLISECONDS_PER_DAY);
    const serviceDays: ServiceDay[] = [];
    for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber++) {
      const day = this.getServiceDay(dayNumber);
      if (day.startMs >= earliestStartMs && day.startMs <= toMs) serviceDays.push(day);
    }
    return serviceDays;
  }

  getStop(stopIndex: number): TimetableStop {
    return getItem(this.stops, stopIndex);
  }

  findStopIndex(stopId: string): number | undefined {
    this.#stopIndexes ??= indexIds(this.stops.map(({ id }) => id));
    return this.#stopIndexes.get(stopId);
  }

  findStation(stationId: string): Station | undefined {
    this.#stationsById ??= new Map(this.data.stations.map((station) => [station.id, station]));
    return this.#stationsById.get(stationId);
  }

  getLine(lineIndex: number): TimetableLine {
    return getItem(this.lines, lineIndex);
  }

  findLineIndex(lineId: string): number | undefined {
    this.#lineIndexes ??= indexIds(this.lines.map(({ summary }) => summary.id));
    return this.#lineIndexes.get(lineId);
  }

  getStopCallStart(stopIndex: number): number {
    return this.data.stopCallStarts[stopIndex] ?? 0;
  }

  getStopCallEnd(stopIndex: number): number {
    return this.getStopCallStart(stopIndex + 1);
  }

  listStopCalls(stopIndex: number): number[] {
    const start = this.getStopCallStart(stopIndex);
    return Array.from(
      { length: this.getStopCallEnd(stopIndex) - start },
      (_, index) => start + index,
    );
  }

  getCallPattern(callIndex: number): number {
    return this.data.callPatternIndexes[callIndex] ?? 0;
  }

  getCallPosition(callIndex: number): number {
    return this.data.callPositions[callIndex] ?? 0;
  }

  /** All trips of a pattern run on `serviceDay`, or none does. */
  isPatternActive(patternIndex: number, serviceDay: ServiceDay): boolean {
    return serviceDay.activeServices[this.data.patternServiceIndexes[patternIndex] ?? 0] === 1;
  }

  /** Patterns with one variant index have the same line, direction, stops, headsigns and shape. */
  getPatternVariant(patternIndex: number): number {
    return this.data.patternVariantIndexes[patternIndex] ?? 0;
  }

  getPatternLineIndex(patternIndex: number): number {
    return this.#getVariantHeader(patternIndex).lineIndex;
  }

  getPatternLine(patternIndex: number): TimetableLine {
    return this.getLine(this.getPatternLineIndex(patternIndex));
  }

  getPatternDirection(patternIndex: number): DirectionId {
    return this.#getVariantHeader(patternIndex).directionId;
  }

  /** Returns whether the pattern's vehicles take a wheelchair, or undefined if that is unknown. */
  getPatternWheelchairAccess(patternIndex: number): WheelchairAccess | undefined {
    return this.#getVariantHeader(patternIndex).wheelchairAccess;
  }

  /** Returns the path from the first stop to the last, as a new array. */
  getPatternShape(patternIndex: number): Coordinate[] {
    const { variantShapeStarts, shapeLatitudes, shapeLongitudes } = this.data;
    const variantIndex = this.getPatternVariant(patternIndex);
    const start = getItem(variantShapeStarts, variantIndex);
    const length = getItem(variantShapeStarts, variantIndex + 1) - start;
    return Array.from({ length }, (_, index) => [
      getItem(shapeLatitudes, start + index) / SHAPE_UNITS_PER_DEGREE,
      getItem(shapeLongitudes, start + index) / SHAPE_UNITS_PER_DEGREE,
    ]);
  }

  getPatternStopCount(patternIndex: number): number {
    return this.data.patternStopCounts[patternIndex] ?? 0;
  }

  getPatternStop(patternIndex: number, position: number): number {
    return this.data.visitStopIndexes[this.#getVisitIndex(patternIndex, position)] ?? 0;
  }

  listPatternStops(patternIndex: number): TimetableStop[] {
    return Array.from({ length: this.getPatternStopCount(patternIndex) }, (_, position) =>
      this.getStop(this.getPatternStop(patternIndex, position)),
    );
  }

  /** Returns false at the last stop and where `pickup_type` is 1. */
  canBoard(patternIndex: number, position: number): boolean {
    return (this.getVisitFlags(patternIndex, position) & CAN_BOARD) !== 0;
  }

  /** Returns false at the first stop and where `drop_off_type` is 1. */
  canAlight(patternIndex: number, position: number): boolean {
    return (this.getVisitFlags(patternIndex, position) & CAN_ALIGHT) !== 0;
  }

  getPickupRequest(patternIndex: number, position: number): StopRequest | undefined {
    return toPickupRequest(this.getVisitFlags(patternIndex, position));
  }

  getDropOffRequest(patternIndex: number, position: number): StopRequest | undefined {
    const flags = this.getVisitFlags(patternIndex, position);
    if (flags & DROP_OFF_BY_PHONE) return 'phoneAgency';
    return flags & DROP_OFF_BY_DRIVER ? 'askDriver' : undefined;
  }

  /** Returns the GTFS `stop_sequence`. */
  getStopSequence(patternIndex: number, position: number): number {
    return this.data.visitStopSequences[this.#getVisitIndex(patternIndex, position)] ?? 0;
  }

  /** Returns the stop's distance along `getPatternShape`, which never decreases with `position`. */
  getStopDistanceM(patternIndex: number, position: number): number {
    return this.data.visitDistancesM[this.#getVisitIndex(patternIndex, position)] ?? 0;
  }

  getHeadsign(patternIndex: number, position: number): string {
    return (
      this.data.visitHeadsigns.get(this.#getVisitIndex(patternIndex, position)) ??
      this.#getVariantHeader(patternIndex).headsign
    );
  }

  /** A pattern's trip indexes are consecutive, and sorted by time at every position. */
  getPatternTripStart(patternIndex: number): number {
    return this.data.patternTripStarts[patternIndex] ?? 0;
  }

  getPatternTripEnd(patternIndex: number): number {
    return this.getPatternTripStart(patternIndex + 1);
  }

  /** Returns the first trip that departs at or after `time`, or `getPatternTripEnd` if none does. */
  findFirstTrip(patternIndex: number, position: number, time: number): number {
    let low = this.getPatternTripStart(patternIndex);
    let high = this.getPatternTripEnd(patternIndex);
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.getDepartureTime(middle, position) < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Returns the GTFS `trip_id`. Each run of a frequency-based trip has the id `trip_id@HH:MM:SS`. */
  getTripId(tripIndex: number): string {
    return getItem(this.data.tripIds, tripIndex);
  }

  findTripIndex(tripId: string): number | undefined {
    this.#tripIndexes ??= indexIds(this.data.tripIds);
    return this.#tripIndexes.get(tripId);
  }

  getTripPattern(tripIndex: number): number {
    return this.data.tripPatternIndexes[tripIndex] ?? 0;
  }

  /** Returns whether any trip belongs to a block or is linked to another by `transfers.txt`. */
  hasContinuingTrips(): boolean {
    return this.data.nextBlockTrips.length > 0 || this.data.tripLinks.size > 0;
  }

  /** Returns the trip of the same block that starts next, whatever its service days. */
  findNextBlockTrip(tripIndex: number): number | undefined {
    const next = this.data.nextBlockTrips[tripIndex] ?? -1;
    return next === -1 ? undefined : next;
  }

  getArrivalTime(tripIndex: number, position: number): number {
    return this.#getTime(this.data.arrivalOffsets, tripIndex, position);
  }

  getDepartureTime(tripIndex: number, position: number): number {
    return this.#getTime(this.data.departureOffsets, tripIndex, position);
  }

  #getTime(offsets: Int32Array, tripIndex: number, position: number): number {
    const offset = offsets[(this.data.tripFirstOffsets[tripIndex] ?? 0) + position] ?? 0;
    return (this.data.tripStartTimes[tripIndex] ?? 0) + offset;
  }

  #getVisitIndex(patternIndex: number, position: number): number {
    return (this.data.patternFirstVisits[patternIndex] ?? 0) + position;
  }

  /** Returns the bits of `TimetableData.visitFlags`. */
  getVisitFlags(patternIndex: number, position: number): number {
    return this.data.visitFlags[this.#getVisitIndex(patternIndex, position)] ?? 0;
  }

  #getVariantHeader(patternIndex: number): VariantHeader {
    return getItem(this.data.variants, this.getPatternVariant(patternIndex));
  }
}
