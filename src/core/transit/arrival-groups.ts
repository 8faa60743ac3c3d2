import {
  type Alert,
  type Arrival,
  type DirectionId,
  evaluateStopVisit,
  findAlertEffects,
  findBoardingClosure,
  findNextOccurrence,
  getExpectedTime,
  isServiceCut,
  type LineSummary,
  type StopClosure,
  type StopVisit,
} from '@ochava/contract';

import type { StopLookup } from '../api/use-stop-lookup';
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
  /** The soonest vehicle that is scheduled here and now calls at another platform. */
  readonly reassigned: Arrival | null;
  /** The closure or cut that prevents boarding the next vehicle here. `running` follows its end. */
  readonly closure: StopClosure | null;
  /** The end of `closure`, or null if it has none. */
  readonly reopensAt: Date | null;
  /** The names of the stops between which the line is cut, if that is not at this stop. */
  readonly cutSection: { readonly from: string; readonly to: string } | null;
  /** True if the line's cached arrivals have all departed, so its next one is unknown. */
  readonly isExpired: boolean;
  /** The instant at which the group was calculated. */
  readonly now: Date;
  /**
   * The line's active cuts and detours, most important first. An alert that only closes another
   * stop is excluded.
   */
  readonly alerts: readonly Alert[];
}

function getGroupKey({ lineId, headsign }: Arrival): string {
  return `${lineId} ${headsign}`;
}

interface GroupContext {
  readonly alerts: readonly Alert[];
  readonly now: Date;
  readonly getStop?: StopLookup;
}

function toStopVisit(arrival: Arrival, now: Date): StopVisit {
  return { ...arrival, time: getExpectedTime(arrival, now).time };
}

function findCutSection(
  alerts: readonly Alert[],
  visit: StopVisit,
  getStop?: StopLookup,
): ArrivalGroup['cutSection'] {
  const stopIds = findAlertEffects(alerts, visit).find(isServiceCut)?.segment.stopIds ?? [];
  const [from, to] = [stopIds.at(0), stopIds.at(-1)].map((id) => id && getStop?.(id)?.name);
  return from && to ? { from, to } : null;
}

function buildArrivalGroup(
  arrivals: readonly [Arrival, ...Arrival[]],
  { alerts, now, getStop }: GroupContext,
): ArrivalGroup {
  const upcoming = arrivals.filter(
    (arrival) => getArrivalDisplay(arrival, now).kind !== 'departed',
  );
  const [next = arrivals[0]] = upcoming;
  const nextVisit = toStopVisit(next, now);
  const closure = upcoming.length > 0 ? findBoardingClosure(alerts, nextVisit) : null;

  const running: RunningArrival[] = [];
  let missing: MissingDisplay | null = null;
  let reassigned: Arrival | null = null;
  let reopensAt: Date | null = null;
  for (const arrival of upcoming) {
    const visit = toStopVisit(arrival, now);
    const visitClosure = findBoardingClosure(alerts, visit);
    const display = getArrivalDisplay(
      visitClosure ? { ...arrival, status: 'skipped' } : arrival,
      now,
    );
    if (closure && visitClosure && running.length === 0) {
      reopensAt = findNextOccurrence(visitClosure.alert, visit.time)?.end ?? null;
    } else if (
      arrival.status === 'skipped' &&
      arrival.stopId === arrival.platformChange?.from.stopId
    ) {
      reassigned ??= arrival;
    } else if ('scheduledTime' in display) missing ??= display;
    else if (display.kind !== 'departed') running.push({ arrival, display });
  }

  const { line, directionId, headsign } = next;
  const lineAlerts = evaluateStopVisit(alerts, nextVisit).alerts.filter(
    (alert) => alert.kind === 'detour' || findAlertEffects([alert], next).some(isServiceCut),
  );
  return {
    key: getGroupKey(next),
    line,
    directionId,
    headsign,
    running,
    missing,
    reassigned,
    closure,
    reopensAt,
    cutSection: closure ? null : findCutSection(lineAlerts, nextVisit, getStop),
    isExpired: upcoming.length === 0,
    now,
    alerts: lineAlerts,
  };
}

/**
 * Groups a stop's arrivals by line and destination, soonest group first. An expired group leads,
 * because its next vehicle may be the soonest. If every group has expired, the result is empty.
 *
 * @param getStop - Names the ends of a cut. Without it, `cutSection` is null.
 */
export function groupArrivals(
  arrivals: readonly Arrival[],
  alerts: readonly Alert[],
  now: Date,
  getStop?: StopLookup,
): ArrivalGroup[] {
  const getExpectedTimeMs = (arrival: Arrival | undefined): number =>
    arrival ? getExpectedTime(arrival, now).time.getTime() : Number.MAX_SAFE_INTEGER;
  const getRank = ({ isExpired, running }: ArrivalGroup): number =>
    isExpired ? 0 : getExpectedTimeMs(running[0]?.arrival);
  const sortedArrivals = [...arrivals].sort(
    (left, right) => getExpectedTimeMs(left) - getExpectedTimeMs(right),
  );

  const groups = [...Map.groupBy(sortedArrivals, getGroupKey).values()]
    .flatMap(([first, ...later]) =>
      first ? buildArrivalGroup([first, ...later], { alerts, now, getStop }) : [],
    )
    .sort((left, right) => getRank(left) - getRank(right));
  return groups.every(({ isExpired }) => isExpired) ? [] : groups;
}
