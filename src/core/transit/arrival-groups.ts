import {
  type Alert,
  type Arrival,
  type DirectionId,
  evaluateStopVisit,
  findAlertEffects,
  getExpectedTime,
  isServiceCut,
  type LineSummary,
  type StopClosure,
} from '@ochava/contract';

import { getArrivalDisplay, type MissingDisplay, type RunningDisplay } from './arrival-display';

export interface RunningArrival {
  readonly arrival: Arrival;
  readonly display: RunningDisplay;
}

/** The upcoming arrivals of one line toward one destination. Each group is one row on screen. */
export interface ArrivalGroup {
  /** Identifies the group, and stays the same across refreshes. */
  readonly key: string;
  readonly line: LineSummary;
  readonly directionId: DirectionId;
  readonly headsign: string;
  /** The vehicles that will serve the stop, in order of expected time. */
  readonly running: readonly RunningArrival[];
  /** The soonest scheduled vehicle that is cancelled or passes without stopping. */
  readonly missing: MissingDisplay | null;
  /** The closure of this stop for the next vehicle, or null if no alert closes it. */
  readonly closure: StopClosure | null;
  /**
   * The line's active cuts and detours, most important first. An alert that only closes another
   * stop is excluded.
   */
  readonly alerts: readonly Alert[];
}

function getGroupKey({ lineId, headsign }: Arrival): string {
  return `${lineId} ${headsign}`;
}

function buildArrivalGroup(
  [next, ...later]: readonly [Arrival, ...Arrival[]],
  alerts: readonly Alert[],
  now: Date,
): ArrivalGroup {
  const running: RunningArrival[] = [];
  let missing: MissingDisplay | null = null;
  for (const arrival of [next, ...later]) {
    const display = getArrivalDisplay(arrival, now);
    if ('scheduledTime' in display) missing ??= display;
    else if (display.kind !== 'departed') running.push({ arrival, display });
  }

  const { line, directionId, headsign } = next;
  const evaluation = evaluateStopVisit(alerts, { ...next, time: getExpectedTime(next, now).time });
  return {
    key: getGroupKey(next),
    line,
    directionId,
    headsign,
    running: evaluation.closure ? [] : running,
    missing,
    closure: evaluation.closure,
    alerts: evaluation.alerts.filter(
      (alert) => alert.kind === 'detour' || findAlertEffects([alert], next).some(isServiceCut),
    ),
  };
}

/** Groups a stop's arrivals by line and destination, soonest group first, without the departed ones. */
export function groupArrivals(
  arrivals: readonly Arrival[],
  alerts: readonly Alert[],
  now: Date,
): ArrivalGroup[] {
  const getExpectedTimeMs = (arrival: Arrival | undefined): number =>
    arrival ? getExpectedTime(arrival, now).time.getTime() : Number.MAX_SAFE_INTEGER;
  const upcomingArrivals = arrivals
    .filter((arrival) => getArrivalDisplay(arrival, now).kind !== 'departed')
    .sort((left, right) => getExpectedTimeMs(left) - getExpectedTimeMs(right));

  const arrivalsByKey = new Map<string, [Arrival, ...Arrival[]]>();
  for (const arrival of upcomingArrivals) {
    const earlierArrivals = arrivalsByKey.get(getGroupKey(arrival));
    if (earlierArrivals) earlierArrivals.push(arrival);
    else arrivalsByKey.set(getGroupKey(arrival), [arrival]);
  }
  return [...arrivalsByKey.values()]
    .map((groupedArrivals) => buildArrivalGroup(groupedArrivals, alerts, now))
    .sort(
      (left, right) =>
        getExpectedTimeMs(left.running[0]?.arrival) - getExpectedTimeMs(right.running[0]?.arrival),
    );
}
