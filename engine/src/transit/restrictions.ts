import {
  type AffectedSegment,
  type Alert,
  type AlertEffect,
  findAlertEffects,
  findNextOccurrence,
  isSegmentTraversed,
  isServiceCut,
} from '@ochava/contract';

import type { Timetable } from '../timetable/timetable.ts';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/timetable-data.ts';
import type { VisitChange } from '../timetable/timetable-realtime.ts';
import type { NetworkStop } from './network.ts';
import { CUT_AFTER, CUT_BEFORE, type RouteStops } from './route.ts';
import type { Trip } from './trip.ts';

/** A change to one position of a trip. A `cut` removes the hop from that position to the next. */
export type Restriction =
  | { readonly kind: 'cut' | 'closed'; readonly position: number }
  | { readonly kind: 'moved'; readonly position: number; readonly temporaryStop: number }
  | ({ readonly kind: 'changed' } & VisitChange);

/** A time interval in seconds since the network's epoch. `end` is exclusive. */
interface Period {
  readonly start: number;
  readonly end: number;
}

export interface AlertRestrictions {
  readonly periods: readonly Period[];
  readonly restrictions: readonly Restriction[];
  /** The closed stops, including those that the pattern serves only after a platform change. */
  readonly closedStops: readonly (number | undefined)[];
}

interface AlertScope {
  readonly timetable: Timetable;
  readonly alerts: readonly Alert[];
  readonly stops: readonly NetworkStop[];
  readonly fromMs: number;
  readonly toMs: number;
}

function listPeriods(alert: Alert, { fromMs, toMs }: AlertScope): Period[] {
  const periods: Period[] = [];
  let occurrence = findNextOccurrence(alert, new Date(fromMs));
  while (occurrence && occurrence.start.getTime() <= toMs) {
    const { start, end } = occurrence;
    periods.push({
      start: (start.getTime() - fromMs) / 1000,
      end: end ? (end.getTime() - fromMs) / 1000 : Infinity,
    });
    occurrence = end && findNextOccurrence(alert, end);
  }
  return periods;
}

/**
 * Returns the temporary stop that replaces `closedStopId`. One that replaces several closed stops
 * is served only at the position of the nearest.
 */
function findTemporaryStopId(segment: AffectedSegment, closedStopId: string): string | undefined {
  const temporaryStops = segment.replacementStops
    .filter(({ code }) => code === null)
    .sort((left, right) => left.distanceM - right.distanceM);
  const replacement = temporaryStops.find((stop) => stop.closedStopId === closedStopId);
  const nearest = temporaryStops.find(({ stopId }) => stopId === replacement?.stopId);
  return replacement === nearest ? replacement?.stopId : undefined;
}

function listEffectRestrictions(
  effect: AlertEffect,
  stopIds: readonly string[],
  stops: readonly NetworkStop[],
): Restriction[] {
  const { segment } = effect;
  const restrictions: Restriction[] = [];
  stopIds.forEach((stopId, position) => {
    const hop = stopIds.slice(position, position + 2);
    if (hop.length === 2 && isServiceCut(effect) && isSegmentTraversed(segment, hop)) {
      restrictions.push({ kind: 'cut', position });
    }
    if (!segment.closedStopIds.includes(stopId)) return;

    const temporaryStopId = findTemporaryStopId(segment, stopId);
    if (temporaryStopId === undefined) {
      restrictions.push({ kind: 'closed', position });
    } else {
      const temporaryStop = stops.findLastIndex(({ id }) => id === temporaryStopId);
      restrictions.push({ kind: 'moved', position, temporaryStop });
    }
  });
  return restrictions;
}

/** Returns the restrictions and active periods of each alert that affects the pattern. */
export function listAlertRestrictions(
  scope: AlertScope,
  patternIndex: number,
): AlertRestrictions[] {
  const { timetable, alerts, stops } = scope;
  const effects = findAlertEffects(alerts, {
    lineId: timetable.getPatternLine(patternIndex).summary.id,
    directionId: timetable.getPatternDirection(patternIndex),
  });
  return effects.map((effect) => {
    const stopIds = timetable.listPatternStops(patternIndex).map(({ id }) => id);
    return {
      periods: listPeriods(effect.alert, scope),
      restrictions: listEffectRestrictions(effect, stopIds, stops),
      closedStops: effect.segment.closedStopIds.map((stopId) => timetable.findStopIndex(stopId)),
    };
  });
}

function isActiveDuring(periods: readonly Period[], fromTime: number, toTime: number): boolean {
  return periods.some(({ start, end }) => start <= toTime && fromTime < end);
}

/** Closes each changed visit only if the alert closes the stop at which the vehicle now calls. */
function followVisitChanges(
  { restrictions, closedStops }: AlertRestrictions,
  changes: readonly VisitChange[],
): readonly Restriction[] {
  if (changes.length === 0) return restrictions;
  const isClosed = ({ stopIndex }: VisitChange): boolean => closedStops.includes(stopIndex);
  const kept = restrictions.filter(
    ({ kind, position }) =>
      kind === 'cut' || changes.every((change) => change.position !== position || isClosed(change)),
  );
  const added = changes
    .filter(
      (change) =>
        isClosed(change) &&
        !kept.some(({ kind, position }) => kind !== 'cut' && position === change.position),
    )
    .map(({ position }): Restriction => ({ kind: 'closed', position }));
  return [...kept, ...added];
}

/**
 * Returns the changed and skipped stops of `trip`, and the alert restrictions that are active when
 * it reaches their position.
 */
export function listTripRestrictions(
  trip: Trip,
  alertRestrictions: readonly AlertRestrictions[],
): Restriction[] {
  const { update } = trip.instance;
  if (!update && alertRestrictions.length === 0) return [];

  const changes = update?.visitChanges ?? [];
  const active = alertRestrictions.flatMap((alert) =>
    followVisitChanges(alert, changes).filter(({ kind, position }) =>
      kind === 'cut'
        ? isActiveDuring(
            alert.periods,
            trip.getDepartureTime(position),
            trip.getArrivalTime(position + 1),
          )
        : isActiveDuring(
            alert.periods,
            trip.getArrivalTime(position),
            trip.getDepartureTime(position),
          ),
    ),
  );
  // A feed reports a moved stop as skipped, although the trip serves its temporary stop.
  const skipped = (update?.skippedPositions ?? [])
    .filter(
      (position) => !active.some((item) => item.kind === 'moved' && item.position === position),
    )
    .map((position): Restriction => ({ kind: 'closed', position }));
  const changed = changes.map((change): Restriction => ({ kind: 'changed', ...change }));
  return [...changed, ...active, ...skipped];
}

export function applyRestrictions(
  scheduledStops: RouteStops,
  restrictions: readonly Restriction[],
): RouteStops {
  if (restrictions.length === 0) return scheduledStops;

  const stopIndexes = scheduledStops.stopIndexes.slice();
  const flags = scheduledStops.flags.slice();
  for (const restriction of restrictions) {
    const { position } = restriction;
    if (restriction.kind === 'changed') {
      stopIndexes[position] = restriction.stopIndex;
      flags[position] = restriction.flags;
    } else if (restriction.kind === 'moved') {
      stopIndexes[position] = restriction.temporaryStop;
    } else if (restriction.kind === 'closed') {
      flags[position] = (flags[position] ?? 0) & ~(CAN_BOARD | CAN_ALIGHT);
    } else {
      flags[position] = (flags[position] ?? 0) | CUT_AFTER;
      flags[position + 1] = (flags[position + 1] ?? 0) | CUT_BEFORE;
    }
  }
  return { stopIndexes, flags };
}
