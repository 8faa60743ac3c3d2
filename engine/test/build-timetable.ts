import {
  calculateDistanceMeters,
  type Coordinate,
  type DirectionId,
  type Point,
  toCoordinate,
  type Weekday,
  WEEKDAYS,
} from '@ochava/contract';

import { getItem } from '../src/common/get-item.ts';
import { createTripUpdate } from '../src/timetable/predicted-times.ts';
import { Timetable } from '../src/timetable/timetable.ts';
import { parseServiceDate, type Service } from '../src/timetable/timetable-calendar.ts';
import {
  compileTimetable,
  type TripSource,
  type VariantSource,
} from '../src/timetable/timetable-compiler.ts';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type TimetableLine,
  type TimetableStop,
} from '../src/timetable/timetable-data.ts';
import type { TripDeviation, TripUpdate } from '../src/timetable/timetable-realtime.ts';

interface TripDescription {
  /** The stops and their times, such as `A 08:00, B 08:10-08:12 no-pickup, C 08:20:30 no-drop-off, D 08:30`. */
  readonly stopTimes: string;
  readonly directionId?: DirectionId;
  readonly weekdays?: readonly Weekday[];
}

type LineDescriptions = Record<string, string | readonly (string | TripDescription)[]>;

interface TimetableOptions {
  /** The default is UTC. */
  readonly timeZone?: string;
  /** The coordinates by stop id. Other stops lie on the equator about 1.1 km apart, in order of appearance. */
  readonly stopPoints?: Readonly<Record<string, Point>>;
}

interface ParsedVisit {
  readonly stopId: string;
  readonly arrivalTime: number;
  readonly departureTime: number;
  readonly flags: readonly string[];
}

interface ParsedTrip extends TripSource {
  readonly lineIndex: number;
  readonly directionId: DirectionId;
  readonly visits: readonly ParsedVisit[];
}

function parseClockTime(text: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = text.split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

function parseVisit(text: string): ParsedVisit {
  const [stopId = '', times = '', ...flags] = text.trim().split(' ');
  const [arrivalTime = 0, departureTime = arrivalTime] = times.split('-').map(parseClockTime);
  return { stopId, arrivalTime, departureTime, flags };
}

function createLine(id: string): TimetableLine {
  return {
    summary: { id, shortName: id, color: '#1565C0', textColor: '#FFFFFF', vehicleType: 'bus' },
    longName: `Line ${id}`,
    agencyId: 'agency',
    routeType: 3,
  };
}

function createService(weekdays: readonly Weekday[]): Service {
  return {
    weekdays,
    firstDayNumber: 0,
    lastDayNumber: parseServiceDate('2099-12-31'),
    addedDayNumbers: new Set(),
    removedDayNumbers: new Set(),
  };
}

function createVariant(
  trips: readonly ParsedTrip[],
  stops: readonly TimetableStop[],
): VariantSource {
  const { lineIndex, directionId, visits: parsedVisits } = getItem(trips, 0);
  const shape: Coordinate[] = [];
  let distanceM = 0;
  let previousStop: TimetableStop | undefined;
  const visits = parsedVisits.map(({ stopId, flags }, position) => {
    const stopIndex = stops.findIndex(({ id }) => id === stopId);
    const stop = getItem(stops, stopIndex);
    shape.push(toCoordinate(stop));
    distanceM += calculateDistanceMeters(previousStop ?? stop, stop);
    previousStop = stop;
    return {
      stopIndex,
      stopSequence: position + 1,
      flags:
        (flags.includes('no-pickup') ? 0 : CAN_BOARD) |
        (flags.includes('no-drop-off') ? 0 : CAN_ALIGHT),
      distanceM,
      headsign: null,
    };
  });
  return {
    lineIndex,
    directionId,
    headsign: parsedVisits.at(-1)?.stopId ?? '',
    shape,
    visits,
    trips,
  };
}

/**
 * Builds a timetable from `{ lineId: trip or trips }`, such as `{ N1: 'A 25:30, B 25:50' }`.
 *
 * Trip ids are `N1-1`, `N1-2` and so on. A stop's id is also its code and name, stop sequences
 * count from 1, and the headsign is the last stop.
 */
export function buildTimetable(
  lines: LineDescriptions,
  weekdays: readonly Weekday[] = WEEKDAYS,
  { timeZone = 'UTC', stopPoints = {} }: TimetableOptions = {},
): Timetable {
  const services = [createService(weekdays)];
  const trips = Object.entries(lines).flatMap(([lineId, descriptions], lineIndex) =>
    [descriptions].flat().map((description, index): ParsedTrip => {
      const trip = typeof description === 'string' ? { stopTimes: description } : description;
      const visits = trip.stopTimes.split(',').map(parseVisit);
      const startTime = getItem(visits, 0).departureTime;
      return {
        id: `${lineId}-${index + 1}`,
        serviceIndex: trip.weekdays ? services.push(createService(trip.weekdays)) - 1 : 0,
        startTime,
        arrivalOffsets: Int32Array.from(visits, ({ arrivalTime }) => arrivalTime - startTime),
        departureOffsets: Int32Array.from(visits, ({ departureTime }) => departureTime - startTime),
        lineIndex,
        directionId: trip.directionId ?? 0,
        visits,
      };
    }),
  );
  const stopIds = new Set(trips.flatMap(({ visits }) => visits.map(({ stopId }) => stopId)));
  const stops = [...stopIds].map((id, index) => ({
    id,
    code: id,
    name: id,
    parentStationId: null,
    ...(stopPoints[id] ?? { lat: 0, lon: index / 100 }),
  }));
  const tripsByVariant = Map.groupBy(trips, ({ lineIndex, directionId, visits }) =>
    JSON.stringify([lineIndex, directionId, visits.map(({ stopId, flags }) => [stopId, flags])]),
  );
  return new Timetable(
    compileTimetable({
      timeZone,
      stops,
      stations: [],
      lines: Object.keys(lines).map(createLine),
      services,
      variants: [...tripsByVariant.values()].map((group) => createVariant(group, stops)),
    }),
  );
}

interface TripUpdateDescription extends Partial<TripDeviation> {
  readonly tripId: string;
  readonly serviceDate: string;
  readonly observedAtMs: number;
  /** This delay applies to every stop of the trip. */
  readonly delaySeconds?: number;
}

export function buildTripUpdate(
  timetable: Timetable,
  { tripId, serviceDate, delaySeconds = 0, ...overrides }: TripUpdateDescription,
): TripUpdate {
  const tripIndex = timetable.findTripIndex(tripId);
  if (tripIndex === undefined) throw new RangeError(`tripId "${tripId}" is not in the timetable`);
  const length = timetable.getPatternStopCount(timetable.getTripPattern(tripIndex));
  const delays = Array.from({ length }, () => delaySeconds);
  return createTripUpdate(timetable, {
    tripIndex,
    dayNumber: parseServiceDate(serviceDate),
    vehicleId: null,
    isCancelled: false,
    isDeleted: false,
    visitChanges: [],
    arrivalDelays: delays,
    departureDelays: delays,
    skippedPositions: [],
    passedStopCount: 0,
    ...overrides,
  });
}
