import {
  type Alert,
  type AlertEffect,
  type AlertOccurrence,
  findAlertEffects,
  findNextOccurrence,
  type Line,
  type LineDirection,
  type ReplacementStop,
  type ServiceMessage,
} from '@ochava/contract';

const MAX_LATER_OCCURRENCE_COUNT = 2;

export interface AffectedDirection {
  readonly line: Line;
  readonly direction: LineDirection;
  readonly effects: readonly AlertEffect[];
}

export interface LineReplacement extends ReplacementStop {
  readonly lineIds: readonly string[];
}

export interface ClosedStop {
  readonly stopId: string;
  readonly replacements: readonly LineReplacement[];
}

export function listAlertLines(alert: ServiceMessage, lines: readonly Line[]): Line[] {
  return lines.filter(({ id }) => alert.lineIds.includes(id));
}

export function listAffectedDirections(alert: Alert, lines: readonly Line[]): AffectedDirection[] {
  return listAlertLines(alert, lines).flatMap((line) =>
    line.directions.flatMap((direction) => {
      const effects = findAlertEffects([alert], {
        lineId: line.id,
        directionId: direction.directionId,
      });
      return effects.length > 0 ? { line, direction, effects } : [];
    }),
  );
}

function listReplacements({ affectedSegments }: Alert, closedStopId: string): LineReplacement[] {
  const replacementsById = new Map<string, LineReplacement>();
  for (const { lineId, replacementStops } of affectedSegments) {
    const replacement = replacementStops.find((stop) => stop.closedStopId === closedStopId);
    if (!replacement) continue;
    const lineIds = [...(replacementsById.get(replacement.stopId)?.lineIds ?? []), lineId];
    replacementsById.set(replacement.stopId, { ...replacement, lineIds });
  }
  return [...replacementsById.values()];
}

/** Lists the distinct closed stops of `alert`, each with its distinct replacement stops. */
export function listClosedStops(alert: Alert): ClosedStop[] {
  const stopIds = new Set(alert.affectedSegments.flatMap(({ closedStopIds }) => closedStopIds));
  return [...stopIds].map((stopId) => ({ stopId, replacements: listReplacements(alert, stopId) }));
}

/** Returns the replacement stop if the alert has exactly one, otherwise undefined. */
export function findOnlyReplacement({ affectedSegments }: Alert): ReplacementStop | undefined {
  const [first, ...others] = affectedSegments.flatMap(({ replacementStops }) => replacementStops);
  return others.every(({ stopId }) => stopId === first?.stopId) ? first : undefined;
}

/** The first few occurrences of a recurring alert after its current or next one. */
export function listLaterOccurrences(alert: ServiceMessage, now: Date): AlertOccurrence[] {
  const occurrences: AlertOccurrence[] = [];
  let occurrence = findNextOccurrence(alert, now);
  while (occurrence?.end && occurrences.length < MAX_LATER_OCCURRENCE_COUNT) {
    occurrence = findNextOccurrence(alert, occurrence.end);
    if (occurrence) occurrences.push(occurrence);
  }
  return occurrences;
}
