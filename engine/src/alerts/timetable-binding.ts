import {
  type AffectedSegment,
  calculateDistanceMeters,
  type LineReference,
  resolveLineReference,
  resolveStopReference,
  type StopReference,
  toLineReference,
  toStopReference,
} from '@ochava/contract';

import type { AlertContent, AlertGeography, AlertImpact, StoredDraft } from './alert-content.ts';
import { type LineNetwork, REMOVED_PREFIX } from './line-network.ts';

/** A stored `distanceM` is rounded, and a feed may correct a stop's position. */
const MAX_DISTANCE_CHANGE_M = 5;

interface BoundLine extends LineReference {
  /** The headsigns of the directions, each with its `directionId`. */
  readonly directions: readonly { readonly directionId: number; readonly headsign: string }[];
}

/** The lines and stops that the texts of a draft meant in the timetable in which it was saved. */
export interface TimetableBinding {
  readonly timetableHash: string;
  readonly lines: readonly { readonly text: string; readonly references: readonly BoundLine[] }[];
  readonly stops: readonly { readonly text: string; readonly reference: StopReference }[];
  readonly affectedLines: readonly LineReference[];
}

export function createTimetableBinding(
  draft: StoredDraft,
  impact: AlertImpact,
  { network, timetableHash }: AlertGeography,
): TimetableBinding {
  const overriddenLineIds = draft.detourOverrides.map(({ lineId }) => lineId);
  const lineTexts = [
    ...draft.lineIds,
    ...draft.excludedLineIds,
    ...draft.cutLineIds,
    ...overriddenLineIds,
  ];
  const stopTexts = [
    draft.fromStopId ?? [],
    draft.toStopId ?? [],
    draft.closedStopIds,
    draft.noticeStopIds,
  ].flat();
  return {
    timetableHash,
    lines: [...new Set(lineTexts)].map((text) => ({
      text,
      references: network.findLines(text).map((line) => ({
        ...toLineReference(line),
        directions: line.directions.map(({ directionId, headsign }) => ({ directionId, headsign })),
      })),
    })),
    stops: [...new Set(stopTexts)].flatMap((text) =>
      network.findStops(text).map((stop) => ({ text, reference: toStopReference(stop) })),
    ),
    affectedLines: impact.lineIds.flatMap((id) => network.getLine(id) ?? []).map(toLineReference),
  };
}

function isSegmentConsistent(segment: AffectedSegment, network: LineNetwork): boolean {
  const [direction] = network.listDirections(segment.lineId, segment.directionId);
  const joinIds = (ids: readonly string[]): string => `\n${ids.join('\n')}\n`;
  const hasSameStops =
    segment.stopIds.length > 1
      ? joinIds(direction?.stopIds ?? []).includes(joinIds(segment.stopIds))
      : segment.stopIds.every((id) => network.getStop(id)?.lineIds.includes(segment.lineId));
  const hasSamePositions = segment.replacementStops.every(
    ({ closedStopId, stopId, code, distanceM, ...point }) => {
      const closedStop = network.getStop(closedStopId);
      return (
        closedStop &&
        Math.abs(calculateDistanceMeters(closedStop, point) - distanceM) <= MAX_DISTANCE_CHANGE_M &&
        (code === null || network.getStop(stopId)?.code === code)
      );
    },
  );
  return direction !== undefined && hasSameStops && hasSamePositions;
}

/**
 * Binds an alert that was stored without a binding to the current timetable. Returns undefined if
 * its stored effects show that its ids belong to another timetable.
 */
export function inferTimetableBinding(
  { draft, impact }: AlertContent,
  geography: AlertGeography,
): TimetableBinding | undefined {
  const { network } = geography;
  const binding = createTimetableBinding(draft, impact, geography);
  const isConsistent =
    binding.lines.every(({ references }) =>
      references.some(({ id }) => impact.lineIds.includes(id)),
    ) && impact.affectedSegments.every((segment) => isSegmentConsistent(segment, network));
  return isConsistent ? binding : undefined;
}

/** Returns true if the line of `bound` now has one of its headsigns in the other direction. */
function hasSwappedDirections(bound: BoundLine, network: LineNetwork): boolean {
  const directions = resolveLineReference(bound, network.lines)?.directions ?? [];
  return bound.directions.some(({ directionId, headsign }) => {
    const matches = directions.filter((direction) => direction.headsign === headsign);
    return matches.length === 1 && matches[0]?.directionId !== directionId;
  });
}

/**
 * Rewrites the lines and stops of `draft` for the current timetable. A text that still means the
 * same is kept. A line or stop that is gone is replaced by a description that selects nothing, and
 * is listed in `problems` if the alert's effect depends on it.
 */
export function rebindDraft(
  draft: StoredDraft,
  binding: TimetableBinding,
  network: LineNetwork,
): { draft: StoredDraft; problems: string[] } {
  const problems: string[] = [];
  const markRemoved = (description: string): string => {
    problems.push(`${description} is not in the timetable`);
    return `${REMOVED_PREFIX}${description}`;
  };
  const listBoundLines = (text: string): readonly BoundLine[] =>
    binding.lines.find((entry) => entry.text === text)?.references ?? [];
  const listCurrentLineIds = (text: string): string[] =>
    listBoundLines(text).flatMap((bound) => resolveLineReference(bound, network.lines)?.id ?? []);

  function rebindLine(text: string): string[] {
    const ids = listBoundLines(text).map((bound) => {
      if (draft.directionId !== null && hasSwappedDirections(bound, network)) {
        problems.push(`the directions of line ${bound.shortName} have changed their ids`);
      }
      return (
        resolveLineReference(bound, network.lines)?.id ?? markRemoved(`line ${bound.shortName}`)
      );
    });
    return String(network.findLines(text).map(({ id }) => id)) === String(ids) ? [text] : ids;
  }

  function rebindStop(text: string): string {
    const reference = binding.stops.find((entry) => entry.text === text)?.reference;
    const stop = reference && resolveStopReference(reference, network.stops);
    if (!stop)
      return markRemoved(reference ? `stop ${reference.code} ${reference.name}` : `stop ${text}`);
    return String(network.findStops(text).map(({ id }) => id)) === stop.id ? text : stop.id;
  }

  const reboundDraft = {
    ...draft,
    lineIds: draft.lineIds.flatMap(rebindLine),
    excludedLineIds: draft.excludedLineIds.flatMap(listCurrentLineIds),
    cutLineIds: draft.cutLineIds.flatMap(listCurrentLineIds),
    detourOverrides: draft.detourOverrides.flatMap((override) =>
      listCurrentLineIds(override.lineId).map((lineId) => ({ ...override, lineId })),
    ),
    fromStopId: draft.fromStopId && rebindStop(draft.fromStopId),
    toStopId: draft.toStopId && rebindStop(draft.toStopId),
    closedStopIds: draft.closedStopIds.map(rebindStop),
    noticeStopIds: draft.noticeStopIds.map(rebindStop),
  };
  return { draft: reboundDraft, problems };
}
