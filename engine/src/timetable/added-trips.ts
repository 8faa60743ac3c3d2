import { calculateDistanceMeters, type DirectionId, toCoordinate } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { findTemplatePattern, type TemplatePattern } from './template-pattern.ts';
import type { Timetable } from './timetable.ts';
import { MILLISECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';
import type { TripSource, VariantSource, VisitSource } from './timetable-compiler.ts';
import { CAN_ALIGHT, CAN_BOARD } from './timetable-data.ts';
import type { EventReport, StopReport, TripReport } from './trip-report.ts';
import { getUnknownLineIndex } from './unknown-lines.ts';

/** A trip that a realtime feed defines and the timetable lacks. */
export interface AddedTrip {
  readonly tripId: string;
  readonly dayNumber: number;
  /** The timestamp of the feed message. The trip exists for as long as the feed repeats it. */
  readonly observedAtMs: number;
  /** The scheduled trip in whose place this one runs, or null for an extra trip. */
  readonly replacedTripIndex: number | null;
  readonly path: Omit<VariantSource, 'trips'>;
  readonly times: Pick<TripSource, 'startTime' | 'arrivalOffsets' | 'departureOffsets'>;
  readonly report: TripReport;
}

type TripIdentity = Pick<AddedTrip, 'tripId' | 'replacedTripIndex' | 'report'>;

interface TripCopy extends TripIdentity {
  readonly tripIndex: number;
  readonly dayNumber: number;
  /** The departure from the first stop, in seconds since the start of the day `dayNumber`. */
  readonly startTime: number;
}

interface TripDefinition extends TripIdentity {
  /** This is true for the deprecated `ADDED`, which does not require a complete list of stops. */
  readonly mayOmitLastStop?: boolean;
  /** Each of these is undefined if the feed omits it. */
  readonly dayNumber: number | undefined;
  readonly lineId: string | undefined;
  readonly directionId: DirectionId | undefined;
}

/** A stop of a `TripDefinition`, with its scheduled times in seconds since the Unix epoch. */
interface DefinedVisit {
  readonly stopIndex: number;
  readonly arrivalTime: number;
  readonly departureTime: number;
  readonly report: StopReport;
}

/** Creates a trip with the stops and running times of the scheduled trip `tripIndex`. */
export function copyScheduledTrip(
  timetable: Timetable,
  { tripIndex, startTime, ...identity }: TripCopy,
): AddedTrip {
  const pattern = timetable.getTripPattern(tripIndex);
  const visits = timetable.listPatternStops(pattern).map((_, position): VisitSource => ({
    stopIndex: timetable.getPatternStop(pattern, position),
    stopSequence: timetable.getStopSequence(pattern, position),
    flags: timetable.getVisitFlags(pattern, position),
    distanceM: timetable.getStopDistanceM(pattern, position),
    headsign: timetable.getHeadsign(pattern, position),
  }));
  const firstTime = timetable.getDepartureTime(tripIndex, 0);
  return {
    ...identity,
    observedAtMs: identity.report.feedTimeMs,
    path: {
      ...getItem(timetable.data.variants, timetable.getPatternVariant(pattern)),
      shape: timetable.getPatternShape(pattern),
      visits,
    },
    times: {
      startTime,
      arrivalOffsets: Int32Array.from(
        visits,
        (_, position) => timetable.getArrivalTime(tripIndex, position) - firstTime,
      ),
      departureOffsets: Int32Array.from(
        visits,
        (_, position) => timetable.getDepartureTime(tripIndex, position) - firstTime,
      ),
    },
  };
}

function getScheduledTime({ scheduledTime, time, delay }: EventReport): number | null {
  return scheduledTime || (time ? time - (delay ?? 0) : null);
}

/** Lists the reports that have a known stop and a time, with times that never decrease. */
function listDefinedVisits(
  timetable: Timetable,
  { stops, feedTimeMs }: TripReport,
): DefinedVisit[] {
  const visits: DefinedVisit[] = [];
  for (const report of stops) {
    const stopIndex = timetable.findStopIndex(report.assignedStopId ?? report.stopId ?? '');
    const statedArrival = getScheduledTime(report.arrival) ?? getScheduledTime(report.departure);
    if (stopIndex === undefined || statedArrival === null) continue;

    const arrivalTime = Math.max(statedArrival, visits.at(-1)?.departureTime ?? 0);
    const departureTime = Math.max(arrivalTime, getScheduledTime(report.departure) ?? 0);
    const isPlausible = Math.abs(departureTime * 1000 - feedTimeMs) <= 2 * MILLISECONDS_PER_DAY;
    if (isPlausible) visits.push({ stopIndex, arrivalTime, departureTime, report });
  }
  return visits;
}

/** Returns the day `dayNumber`, or the day that contains `timeMs` if that is undefined or too late. */
function findServiceDay(
  timetable: Timetable,
  dayNumber: number | undefined,
  timeMs: number,
): ServiceDay {
  let day = timetable.getServiceDay(
    Math.min(dayNumber ?? Infinity, Math.ceil(timeMs / MILLISECONDS_PER_DAY)),
  );
  while (day.startMs > timeMs) day = timetable.getServiceDay(day.dayNumber - 1);
  return day;
}

/**
 * Numbers the visits. A replacement keeps the number of each stop that it shares with the replaced
 * trip, because a stored itinerary or alarm identifies its stop by that number.
 */
function listStopSequences(
  timetable: Timetable,
  visits: readonly DefinedVisit[],
  replacedTripIndex: number | null,
): number[] {
  if (replacedTripIndex === null) {
    let previous = -1;
    return visits.map(
      ({ report }) => (previous = Math.max(report.stopSequence ?? 0, previous + 1)),
    );
  }
  const pattern = timetable.getTripPattern(replacedTripIndex);
  const stops = timetable.listPatternStops(pattern);
  let lastSequence = timetable.getStopSequence(pattern, stops.length - 1);
  let nextPosition = 0;
  return visits.map(({ stopIndex }) => {
    const position = stops.indexOf(timetable.getStop(stopIndex), nextPosition);
    if (position === -1) return ++lastSequence;
    nextPosition = position + 1;
    return timetable.getStopSequence(pattern, position);
  });
}

/** Joins the stops with straight lines. */
function createStraightPath(
  timetable: Timetable,
  stopIndexes: readonly number[],
): Pick<VariantSource, 'shape'> & { readonly distancesM: readonly number[] } {
  const stops = stopIndexes.map((stopIndex) => timetable.getStop(stopIndex));
  let distanceM = 0;
  return {
    shape: stops.map(toCoordinate),
    distancesM: stops.map(
      (stop, index) => (distanceM += calculateDistanceMeters(stops[index - 1] ?? stop, stop)),
    ),
  };
}

/**
 * Appends the last stop of `template` if the trip departs from the stop before it. Some feeds list
 * only departures, and so omit the stop at which a trip ends.
 */
function appendLastStop(
  timetable: Timetable,
  visits: DefinedVisit[],
  template: TemplatePattern | undefined,
): DefinedVisit[] {
  const last = getItem(visits, visits.length - 1);
  if (
    !template?.distancesM ||
    template.isLineAmbiguous ||
    template.remainingStopCount !== 1 ||
    last.departureTime === last.arrivalTime
  )
    return visits;

  const position = timetable.getPatternStopCount(template.patternIndex) - 1;
  const tripIndex = timetable.getPatternTripStart(template.patternIndex);
  const time =
    last.departureTime +
    timetable.getArrivalTime(tripIndex, position) -
    timetable.getDepartureTime(tripIndex, position - 1);
  const event = { time: null, delay: null, scheduledTime: time };
  const report = {
    ...last.report,
    isSkipped: false,
    dropOffType: null,
    arrival: event,
    departure: event,
  };
  const stopIndex = timetable.getPatternStop(template.patternIndex, position);
  return [...visits, { stopIndex, arrivalTime: time, departureTime: time, report }];
}

/** Creates a trip from the stops and times of `definition.report`, or returns why it cannot. */
export function defineTrip(
  timetable: Timetable,
  { tripId, replacedTripIndex, report, ...definition }: TripDefinition,
): AddedTrip | 'too_few_stops' | 'unknown_line' {
  const statedVisits = listDefinedVisits(timetable, report);
  const firstTime = statedVisits[0]?.arrivalTime;
  if (firstTime === undefined) return 'too_few_stops';

  const serviceDay = findServiceDay(timetable, definition.dayNumber, firstTime * 1000);
  const findTemplate = (tripVisits: readonly DefinedVisit[]): TemplatePattern | undefined =>
    findTemplatePattern(timetable, {
      ...definition,
      serviceDay,
      stopIndexes: tripVisits.map(({ stopIndex }) => stopIndex),
    });
  const visits = definition.mayOmitLastStop
    ? appendLastStop(timetable, statedVisits, findTemplate(statedVisits))
    : statedVisits;
  if (visits.length < 2) return 'too_few_stops';

  const stopIndexes = visits.map(({ stopIndex }) => stopIndex);
  const template = findTemplate(visits);
  const lineIndex = template?.isLineAmbiguous
    ? getUnknownLineIndex(timetable, template.lineIndex)
    : (template?.lineIndex ?? timetable.findLineIndex(definition.lineId ?? ''));
  if (lineIndex === undefined) return 'unknown_line';

  const { shape, distancesM } = template?.distancesM
    ? { shape: timetable.getPatternShape(template.patternIndex), distancesM: template.distancesM }
    : createStraightPath(timetable, stopIndexes);
  const sequences = listStopSequences(timetable, visits, replacedTripIndex);
  const lastStop = timetable.getStop(getItem(stopIndexes, visits.length - 1));
  const stopReports = visits.map((visit, index) => ({
    ...visit.report,
    stopSequence: getItem(sequences, index),
    stopId: null,
    assignedStopId: null,
  }));

  return {
    tripId,
    replacedTripIndex,
    dayNumber: serviceDay.dayNumber,
    observedAtMs: report.feedTimeMs,
    report: { ...report, stops: stopReports },
    path: {
      lineIndex,
      directionId: definition.directionId ?? template?.directionId ?? 0,
      headsign: report.headsign ?? template?.headsign ?? lastStop.name,
      shape,
      visits: stopIndexes.map((stopIndex, index) => ({
        stopIndex,
        stopSequence: getItem(sequences, index),
        flags: CAN_BOARD | CAN_ALIGHT,
        distanceM: getItem(distancesM, index),
        headsign: null,
      })),
    },
    times: {
      startTime: firstTime - serviceDay.startMs / 1000,
      arrivalOffsets: Int32Array.from(visits, ({ arrivalTime }) => arrivalTime - firstTime),
      departureOffsets: Int32Array.from(visits, ({ departureTime }) => departureTime - firstTime),
    },
  };
}
