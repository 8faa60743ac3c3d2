import { isAlertActive, isAlertActiveBetween } from './alert-period.ts';
import type { AffectedSegment, Alert, ReplacementStop, ServiceMessage } from './alerts.ts';
import type { Coordinate } from './geo.ts';
import type { DirectionId } from './lines.ts';
import type { Language } from './primitives.ts';

export interface LineDirectionReference {
  readonly lineId: string;
  readonly directionId: DirectionId;
}

/** The effect of one alert on one segment of a line's direction. */
export interface AlertEffect {
  readonly alert: Alert;
  readonly segment: AffectedSegment;
}

export interface StopVisit extends LineDirectionReference {
  readonly stopId: string;
  readonly time: Date;
}

export interface StopClosure {
  readonly alert: Alert;
  /**
   * The stop that replaces the closed one. A temporary stop is served at the closed stop's times.
   */
  readonly replacement: ReplacementStop | null;
}

export interface StopVisitEvaluation {
  /**
   * The active alerts of the line's direction: the one that closes the stop, then cuts, then the
   * rest. An alert that concerns only other single stops is excluded.
   */
  readonly alerts: readonly Alert[];
  readonly closure: StopClosure | null;
}

export interface Ride extends LineDirectionReference {
  /** The stops from boarding to alighting, in order. */
  readonly stopIds: readonly string[];
  readonly start: Date;
  readonly end: Date;
}

export interface RideEvaluation {
  /** The alerts on the travelled part of the line, cuts first. */
  readonly alerts: readonly Alert[];
  /** The alert that removes the service on a part of the ride. */
  readonly cut: Alert | null;
  readonly detourShapes: readonly Coordinate[][];
}

export function createWholeDirectionSegment({
  lineId,
  directionId,
}: LineDirectionReference): AffectedSegment {
  return {
    lineId,
    directionId,
    fromStopId: null,
    toStopId: null,
    stopIds: [],
    shape: null,
    closedStopIds: [],
    replacementStops: [],
  };
}

/**
 * Returns the effects of `alerts` on one direction of a line, regardless of their active periods.
 */
export function findAlertEffects(
  alerts: readonly Alert[],
  direction: LineDirectionReference,
): AlertEffect[] {
  return alerts
    .filter(({ lineIds }) => lineIds.includes(direction.lineId))
    .flatMap((alert) => {
      const segments = alert.affectedSegments.filter(({ lineId }) => lineId === direction.lineId);
      if (segments.length === 0) return { alert, segment: createWholeDirectionSegment(direction) };
      return segments
        .filter(({ directionId }) => directionId === direction.directionId)
        .map((segment) => ({ alert, segment }));
    });
}

/** Returns true if `segment` concerns one stop and no part of the route. */
export function isStopSegment(segment: AffectedSegment): boolean {
  return segment.stopIds.length === 1;
}

/**
 * Returns true if no vehicle runs along the segment. A segment of one stop closes only that stop.
 */
export function isServiceCut({ alert, segment }: AlertEffect): boolean {
  return alert.kind === 'cut' && !isStopSegment(segment);
}

/**
 * Returns true if a vehicle that serves the consecutive `stopIds` travels along a part of
 * `segment`.
 */
export function isSegmentTraversed(segment: AffectedSegment, stopIds: readonly string[]): boolean {
  if (segment.stopIds.length === 0) return true;

  const lastIndex = segment.stopIds.length - 1;
  let previousIndex = -1;
  for (const stopId of stopIds) {
    const index = segment.stopIds.indexOf(stopId);
    const isInnerStop = index > 0 && index < lastIndex;
    if (isInnerStop || (previousIndex === 0 && index > 0)) return true;
    previousIndex = index;
  }
  return false;
}

export function findStopClosure(
  effects: readonly AlertEffect[],
  stopId: string,
): StopClosure | null {
  const effect = effects.find(({ segment }) => segment.closedStopIds.includes(stopId));
  if (!effect) return null;
  const replacement = effect.segment.replacementStops.find((stop) => stop.closedStopId === stopId);
  return { alert: effect.alert, replacement: replacement ?? null };
}

/** Lists the distinct alerts of `effects`, with service cuts first. */
function listEffectAlerts(effects: readonly AlertEffect[]): Alert[] {
  return [...new Set([...effects.filter(isServiceCut), ...effects].map(({ alert }) => alert))];
}

export function listDetourShapes(effects: readonly AlertEffect[]): Coordinate[][] {
  return effects.map(({ segment }) => segment.shape).filter((shape) => shape !== null);
}

export function evaluateStopVisit(alerts: readonly Alert[], visit: StopVisit): StopVisitEvaluation {
  const effects = findAlertEffects(alerts, visit).filter(
    ({ alert, segment }) =>
      (!isStopSegment(segment) || segment.stopIds.includes(visit.stopId)) &&
      isAlertActive(alert, visit.time),
  );
  const closure = findStopClosure(effects, visit.stopId);
  const otherAlerts = listEffectAlerts(effects).filter((alert) => alert !== closure?.alert);
  return { alerts: closure ? [closure.alert, ...otherAlerts] : otherAlerts, closure };
}

/** A temporary stop is in no trip's visits. It is served while an active alert directs riders to it. */
export function isTemporaryStopServed(alerts: readonly Alert[], visit: StopVisit): boolean {
  return findAlertEffects(alerts, visit).some(
    ({ alert, segment }) =>
      isAlertActive(alert, visit.time) &&
      segment.replacementStops.some(({ stopId }) => stopId === visit.stopId),
  );
}

function isRideAffected(segment: AffectedSegment, { stopIds }: Ride): boolean {
  const isAtReplacementStop = segment.replacementStops.some(
    ({ stopId }) => stopId === stopIds.at(0) || stopId === stopIds.at(-1),
  );
  const namedStopIds = isStopSegment(segment) ? segment.stopIds : segment.closedStopIds;
  const hasNamedStop = namedStopIds.some((stopId) => stopIds.includes(stopId));
  return isAtReplacementStop || hasNamedStop || isSegmentTraversed(segment, stopIds);
}

export function evaluateRide(alerts: readonly Alert[], ride: Ride): RideEvaluation {
  const effects = findAlertEffects(alerts, ride).filter(
    ({ alert, segment }) =>
      isRideAffected(segment, ride) && isAlertActiveBetween(alert, ride.start, ride.end),
  );
  const cutEffect = effects.find(
    (effect) => isServiceCut(effect) && isSegmentTraversed(effect.segment, ride.stopIds),
  );
  return {
    alerts: listEffectAlerts(effects),
    cut: cutEffect?.alert ?? null,
    detourShapes: listDetourShapes(effects),
  };
}

/** Returns the translation for `language`, or the untranslated text if there is none. */
export function getAlertText(
  alert: ServiceMessage,
  language: Language,
): Pick<Alert, 'title' | 'body'> {
  return alert.translations[language] ?? { title: alert.title, body: alert.body };
}
