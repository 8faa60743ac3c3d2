import type { Timetable } from './timetable.ts';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  DROP_OFF_BY_DRIVER,
  DROP_OFF_BY_PHONE,
  DROP_OFF_FLAGS,
  PICKUP_BY_DRIVER,
  PICKUP_BY_PHONE,
  PICKUP_FLAGS,
} from './timetable-data.ts';
import type { VisitChange } from './timetable-realtime.ts';
import type { MatchedTrip } from './trip-matcher.ts';
import type { StopReport, TripReport } from './trip-report.ts';

const PICKUP_MASK = CAN_BOARD | PICKUP_BY_PHONE | PICKUP_BY_DRIVER;
const DROP_OFF_MASK = CAN_ALIGHT | DROP_OFF_BY_PHONE | DROP_OFF_BY_DRIVER;

export interface ScheduledTrip extends MatchedTrip {
  readonly timetable: Timetable;
  readonly patternIndex: number;
}

/**
 * Chooses among the visits of a loop to one stop: the one nearest to the report's time, or the next
 * one after `nowMs` if the report states only a delay.
 */
function chooseVisit(
  positions: readonly number[],
  { arrival, departure }: StopReport,
  { trip, nowMs }: { readonly trip: ScheduledTrip; readonly nowMs: number },
): number | undefined {
  const { time, delay } = (arrival.time ?? arrival.delay) === null ? departure : arrival;
  const getExpectedMs = (position: number): number =>
    trip.serviceDay.startMs +
    (trip.timetable.getDepartureTime(trip.tripIndex, position) + (delay ?? 0)) * 1000;
  if (!time)
    return positions.find((position) => getExpectedMs(position) >= nowMs) ?? positions.at(-1);

  const getErrorMs = (position: number): number => Math.abs(getExpectedMs(position) - time * 1000);
  return [...positions].sort((left, right) => getErrorMs(left) - getErrorMs(right))[0];
}

/** Finds each report's position by `stopSequence`, unless `stopId` names another stop of the trip. */
export function indexReportsByPosition(
  { stops: reports, reportTimeMs }: TripReport,
  trip: ScheduledTrip,
): Map<number, StopReport> {
  const { timetable, patternIndex } = trip;
  const stopIds = timetable.listPatternStops(patternIndex).map(({ id }) => id);
  const sequences = stopIds.map((_, position) => timetable.getStopSequence(patternIndex, position));
  const reportsByPosition = new Map<number, StopReport>();
  let nextPosition = 0;

  function findStopPosition(report: StopReport, nextReport: StopReport | undefined): number {
    const positions = stopIds.flatMap((id, position) =>
      id === report.stopId && position >= nextPosition ? position : [],
    );
    if (positions.length < 2) return positions[0] ?? -1;
    // The visit must precede the stop of the next report.
    const limit = stopIds.lastIndexOf(nextReport?.stopId ?? '');
    const candidates = positions.filter((position) => limit === -1 || position < limit);
    return chooseVisit(candidates, report, { trip, nowMs: reportTimeMs }) ?? positions[0] ?? -1;
  }

  reports.forEach((report, index) => {
    const sequencePosition = sequences.indexOf(report.stopSequence ?? -1);
    const isSequenceValid = [null, report.assignedStopId, stopIds[sequencePosition]].includes(
      report.stopId,
    );
    const position = isSequenceValid
      ? sequencePosition
      : findStopPosition(report, reports[index + 1]);
    if (position !== -1) {
      reportsByPosition.set(position, report);
      nextPosition = position + 1;
    } else if (sequencePosition >= nextPosition) {
      // `stopId` is another platform or is not in the timetable. A later exact match replaces it.
      reportsByPosition.set(sequencePosition, report);
    }
  });
  return reportsByPosition;
}

/** Returns `assignedStopId`, or a `stopId` that is another platform of the scheduled station. */
function findAssignedStop(
  timetable: Timetable,
  scheduledStop: number,
  report: StopReport | undefined,
): number {
  const stopIndex = timetable.findStopIndex(report?.assignedStopId ?? report?.stopId ?? '');
  if (stopIndex === undefined) return scheduledStop;
  const stationId = timetable.getStop(scheduledStop).parentStationId;
  const isSameStation =
    stationId !== null && stationId === timetable.getStop(stopIndex).parentStationId;
  return report?.assignedStopId || isSameStation ? stopIndex : scheduledStop;
}

/** Lists the visits whose stop, pickup, drop-off or headsign differs from the timetable. */
export function listVisitChanges(
  reports: ReadonlyMap<number, StopReport>,
  { timetable, patternIndex }: ScheduledTrip,
  tripHeadsign: string | null,
): VisitChange[] {
  const changes: VisitChange[] = [];
  const lastPosition = timetable.getPatternStopCount(patternIndex) - 1;
  for (let position = 0; position <= lastPosition; position++) {
    const report = reports.get(position);
    const scheduledStop = timetable.getPatternStop(patternIndex, position);
    const scheduledFlags = timetable.getVisitFlags(patternIndex, position);
    const scheduledHeadsign = timetable.getHeadsign(patternIndex, position);
    const pickupFlags =
      position < lastPosition ? PICKUP_FLAGS[report?.pickupType ?? -1] : undefined;
    const dropOffFlags = position > 0 ? DROP_OFF_FLAGS[report?.dropOffType ?? -1] : undefined;

    const stopIndex = findAssignedStop(timetable, scheduledStop, report);
    const flags =
      (pickupFlags ?? scheduledFlags & PICKUP_MASK) |
      (dropOffFlags ?? scheduledFlags & DROP_OFF_MASK);
    const headsign = report?.headsign ?? tripHeadsign ?? scheduledHeadsign;
    if (stopIndex !== scheduledStop || flags !== scheduledFlags || headsign !== scheduledHeadsign) {
      changes.push({ position, stopIndex, flags, headsign });
    }
  }
  return changes;
}
