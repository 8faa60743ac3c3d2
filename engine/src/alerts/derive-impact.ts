import {
  type AffectedSegment,
  createWholeDirectionSegment,
  type Line,
  type Stop,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { AlertGeography, AlertImpact, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { deriveDetourSegments, MAX_WAYPOINT_LINE_OFFSET_M } from './detour-segments.ts';
import { type DraftReferences, resolveReferences } from './draft-references.ts';
import { addReplacementStops, MAX_TEMPORARY_STOP_OFFSET_M } from './replacement-stops.ts';
import { deriveClosedStopSegments, deriveStopRangeSegments } from './stop-segments.ts';

const DETOUR_HINTS = {
  detourShape: 'its first and last [lat, lon] must be on the line',
  waypoints: `give each corner where the bus turns, within ${MAX_WAYPOINT_LINE_OFFSET_M} m of the line`,
};

interface Derivation extends AlertGeography, DraftReferences, Pick<StoredDraft, 'directionId'> {}

function describeSegmentEnd(stop: Stop | null, openEndText: string): string {
  return stop ? `stop ${stop.code}` : openEndText;
}

function derivePathSegments(line: Line, derivation: Derivation): AffectedSegment[] {
  const { network, directionId, detour, from, to } = derivation;
  const directions = network.listDirections(line.id, directionId);
  if (directions.length === 0) {
    throw new AlertDraftError(
      'directionId',
      `line ${line.shortName} has no direction ${directionId}`,
    );
  }
  if (detour) {
    const segments = deriveDetourSegments(directions, detour, derivation.streetRouter);
    if (segments.length > 0) return segments;
    const problem = `the detour does not leave and rejoin line ${line.shortName}`;
    throw new AlertDraftError(detour.field, `${problem}; ${DETOUR_HINTS[detour.field]}`);
  }
  if (from || to) {
    const segments = deriveStopRangeSegments(directions, { from, to });
    if (segments.length > 0) return segments;
    const problem = `line ${line.shortName} does not run from ${describeSegmentEnd(from, 'its start')} to ${describeSegmentEnd(to, 'its end')}`;
    throw new AlertDraftError(from ? 'fromStopId' : 'toStopId', problem);
  }
  return derivation.closedStops.length > 0 ? [] : directions.map(createWholeDirectionSegment);
}

function deriveLineSegments(line: Line, derivation: Derivation): AffectedSegment[] {
  const { network, directionId, closedStops } = derivation;
  const pathSegments = derivePathSegments(line, derivation);
  const skippedStopIds = pathSegments.flatMap(({ closedStopIds }) => closedStopIds);
  const stopSegments = closedStops
    .filter(({ id, lineIds }) => lineIds.includes(line.id) && !skippedStopIds.includes(id))
    .flatMap(({ id }) => deriveClosedStopSegments(network.listDirections(line.id, null), id))
    .filter((segment) => directionId === null || segment.directionId === directionId);

  const segments = [...pathSegments, ...stopSegments];
  if (segments.length > 0) return segments;
  const directionText = directionId === null ? '' : ` in direction ${directionId}`;
  const stopCodes = closedStops.map(({ code }) => code).join(', ');
  throw new AlertDraftError(
    'closedStopIds',
    `line ${line.shortName} serves none of the stops ${stopCodes}${directionText}`,
  );
}

/** Throws if a closed or temporary stop of the draft has no effect on `segments`. */
function assertStopsAreUsed(references: DraftReferences, segments: AffectedSegment[]): void {
  const closedStopIds = segments.flatMap((segment) => segment.closedStopIds);
  const unservedStop = references.closedStops.find(({ id }) => !closedStopIds.includes(id));
  if (unservedStop) {
    throw new AlertDraftError('closedStopIds', `no affected line serves stop ${unservedStop.code}`);
  }

  const replacementStops = segments.flatMap((segment) => segment.replacementStops);
  const unusedIndex = references.temporaryStops.findIndex(({ id }) =>
    replacementStops.every(({ stopId }) => stopId !== id),
  );
  if (unusedIndex !== -1) {
    throw new AlertDraftError(
      `temporaryStops.${unusedIndex}`,
      `"${getItem(references.temporaryStops, unusedIndex).name}" must be within ${MAX_TEMPORARY_STOP_OFFSET_M} m of the bus's path and have a closed stop of its own to replace`,
    );
  }
}

/**
 * Calculates the effects of `draft` on each line and direction.
 *
 * @throws {AlertDraftError} If `draft` does not fit the city's lines, stops or streets.
 */
export function deriveImpact(draft: StoredDraft, geography: AlertGeography): AlertImpact {
  const references = resolveReferences(draft, geography);
  const { lines, temporaryStops } = references;
  const derivation = { ...geography, ...references, directionId: draft.directionId };

  const segments = lines.flatMap((line) => deriveLineSegments(line, derivation));
  const affectedSegments = segments.map((segment) =>
    addReplacementStops(segment, { ...geography, temporaryStops, concurrentSegments: segments }),
  );
  assertStopsAreUsed(references, affectedSegments);
  return { lineIds: lines.map(({ id }) => id), temporaryStops, affectedSegments };
}
