import { type AffectedSegment, createWholeDirectionSegment, type Line } from '@ochava/contract';

import { createFieldError } from '../../../server/src/core/http-error.ts';
import type {
  AlertGeography,
  AlertImpact,
  StoredDraft,
} from '../../../server/src/features/alerts/alert-record.ts';
import { deriveDetourSegments, MAX_WAYPOINT_LINE_OFFSET_M } from './detour-segments.ts';
import { type DraftReferences, resolveReferences } from './draft-references.ts';
import { addReplacementStops, MAX_TEMPORARY_STOP_OFFSET_M } from './replacement-stops.ts';
import { deriveClosedStopSegments, deriveStopRangeSegments } from './stop-segments.ts';

const DETOUR_HINTS = {
  detourShape: 'its first and last [lat, lon] must be on the line',
  waypoints: `give each corner where the bus turns, within ${MAX_WAYPOINT_LINE_OFFSET_M} m of the line`,
};

interface Derivation extends AlertGeography, DraftReferences, Pick<StoredDraft, 'directionId'> {}

function derivePathSegments(line: Line, derivation: Derivation): AffectedSegment[] {
  const { network, directionId, detour, from, to } = derivation;
  const directions = network.listDirections(line.id, directionId);
  if (directions.length === 0) {
    throw createFieldError('directionId', `line ${line.shortName} has no direction ${directionId}`);
  }
  if (detour) {
    const segments = deriveDetourSegments(directions, detour, derivation.streetRouter);
    if (segments.length > 0) return segments;
    const problem = `the detour does not leave and rejoin line ${line.shortName}`;
    throw createFieldError(detour.field, `${problem}; ${DETOUR_HINTS[detour.field]}`);
  }
  if (from || to) {
    const segments = deriveStopRangeSegments(directions, { from, to });
    if (segments.length > 0) return segments;
    const problem = `line ${line.shortName} does not run from fromStopId to toStopId`;
    throw createFieldError(from ? 'fromStopId' : 'toStopId', problem);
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
  throw createFieldError('closedStopIds', `line ${line.shortName} serves none${directionText}`);
}

/** Refuses a closed or temporary stop that would silently have no effect. */
function assertStopsAreUsed(references: DraftReferences, segments: AffectedSegment[]): void {
  const closedStopIds = segments.flatMap((segment) => segment.closedStopIds);
  const unservedStop = references.closedStops.find(({ id }) => !closedStopIds.includes(id));
  if (unservedStop) {
    throw createFieldError('closedStopIds', `no affected line serves stop ${unservedStop.code}`);
  }

  const replacementStops = segments.flatMap((segment) => segment.replacementStops);
  const unusedIndex = references.temporaryStops.findIndex(({ id }) =>
    replacementStops.every(({ stopId }) => stopId !== id),
  );
  if (unusedIndex !== -1) {
    throw createFieldError(
      `temporaryStops.${unusedIndex}`,
      `must be within ${MAX_TEMPORARY_STOP_OFFSET_M} m of the bus's path and have a closed stop of its own to replace`,
    );
  }
}

/** What `draft` does to each line and direction. Throws a 400 that names the field at fault. */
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
