import {
  type AffectedSegment,
  createWholeDirectionSegment,
  isStopSegment,
  type Line,
  type PreviewDirection,
  type Stop,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { removeDuplicates } from '../common/remove-duplicates.ts';
import type { AlertDerivation, AlertGeography, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import type { RoutedDetour } from './alert-router.ts';
import { deriveClosureEffects, isSameDirection } from './closure-impact.ts';
import { type DraftReferences, resolveReferences } from './draft-references.ts';
import type { NetworkDirection } from './line-network.ts';
import { addReplacementStops, MAX_TEMPORARY_STOP_OFFSET_M } from './replacement-stops.ts';
import { deriveClosedStopSegments, deriveStopRangeSegments } from './stop-segments.ts';

/** What a draft does to the paths of its lines, before single stops are closed and replaced. */
export interface DraftEffects extends Omit<AlertDerivation, 'impact'> {
  readonly segments: AffectedSegment[];
  readonly cutSegments: AffectedSegment[];
}

interface Derivation extends AlertGeography, DraftReferences {
  readonly draft: StoredDraft;
}

function describeSegmentEnd(stop: Stop | null, openEndText: string): string {
  return stop ? `stop ${stop.code}` : openEndText;
}

function listDraftDirections(line: Line, { network, draft }: Derivation): NetworkDirection[] {
  const directions = network.listDirections(line.id, draft.directionId);
  if (directions.length > 0 || draft.allLines) return directions;
  throw new AlertDraftError(
    'directionId',
    'wrongDirection',
    `line ${line.shortName} has no direction ${draft.directionId}`,
  );
}

function deriveRangeSegments(line: Line, derivation: Derivation): AffectedSegment[] {
  const { from, to, closedStops } = derivation;
  const directions = listDraftDirections(line, derivation);
  if (!from && !to)
    return closedStops.length > 0 ? [] : directions.map(createWholeDirectionSegment);

  const segments = deriveStopRangeSegments(directions, { from, to });
  if (segments.length > 0) return segments;
  const problem = `line ${line.shortName} does not run from ${describeSegmentEnd(from, 'its start')} to ${describeSegmentEnd(to, 'its end')}`;
  throw new AlertDraftError(from ? 'fromStopId' : 'toStopId', 'stopNotServed', problem);
}

function summarizeDirections(
  segments: readonly AffectedSegment[],
  detours: readonly RoutedDetour[],
  { network, draft }: Derivation,
): PreviewDirection[] {
  const references = removeDuplicates(
    segments.map(({ lineId, directionId }) => ({ lineId, directionId })),
  );
  return references.map((reference) => {
    const hasOnlyStops = segments
      .filter((segment) => isSameDirection(segment, reference))
      .every(isStopSegment);
    const pathOutcome = draft.kind === 'cut' ? 'cut' : 'detour';
    return {
      ...reference,
      headsign:
        network.listDirections(reference.lineId, reference.directionId).at(0)?.headsign ?? '',
      outcome: hasOnlyStops ? 'stopsClosed' : pathOutcome,
      detours: removeDuplicates(
        detours
          .filter(({ segment }) => isSameDirection(segment, reference))
          .map(({ preview }) => preview),
      ),
    };
  });
}

async function derivePathEffects(derivation: Derivation): Promise<DraftEffects> {
  const { draft, closure, detour, lines, router } = derivation;
  if (closure) return deriveClosureEffects(draft, { ...derivation, closure }, derivation);

  const detours = detour
    ? await router.routeDetour({
        input: detour,
        isDirected: draft.directionId !== null,
        lines: lines.map((line) => ({
          name: line.shortName,
          directions: listDraftDirections(line, derivation),
        })),
      })
    : [];
  const segments = detour
    ? detours.map(({ segment }) => segment)
    : lines.flatMap((line) => deriveRangeSegments(line, derivation));
  return {
    closedStreet: null,
    segments,
    cutSegments: [],
    directions: summarizeDirections(segments, detours, derivation),
  };
}

/** Closes the draft's `closedStops` that `pathSegments` do not already close for `line`. */
function deriveStopSegments(
  line: Line,
  pathSegments: readonly AffectedSegment[],
  derivation: Derivation,
): AffectedSegment[] {
  const { network, closedStops, draft } = derivation;
  const { directionId } = draft;
  const lineSegments = pathSegments.filter(({ lineId }) => lineId === line.id);
  const skippedStopIds = lineSegments.flatMap(({ closedStopIds }) => closedStopIds);
  const segments = closedStops
    .filter(({ id, lineIds }) => lineIds.includes(line.id) && !skippedStopIds.includes(id))
    .flatMap(({ id }) => deriveClosedStopSegments(network.listDirections(line.id, null), id))
    .filter((segment) => directionId === null || segment.directionId === directionId);
  if (segments.length + lineSegments.length > 0 || draft.allLines) return segments;

  const directionText = directionId === null ? '' : ` in direction ${directionId}`;
  const stopCodes = closedStops.map(({ code }) => code).join(', ');
  throw new AlertDraftError(
    'closedStopIds',
    'stopNotServed',
    `line ${line.shortName} serves none of the stops ${stopCodes}${directionText}`,
  );
}

/** Throws if a closed or temporary stop of the draft has no effect on `segments`. */
function assertStopsAreUsed(references: DraftReferences, segments: AffectedSegment[]): void {
  const closedStopIds = segments.flatMap((segment) => segment.closedStopIds);
  const unservedStop = references.closedStops.find(({ id }) => !closedStopIds.includes(id));
  if (unservedStop) {
    throw new AlertDraftError(
      'closedStopIds',
      'stopNotServed',
      `no affected line serves stop ${unservedStop.code}`,
    );
  }

  const replacementStops = segments.flatMap((segment) => segment.replacementStops);
  const unusedIndex = references.temporaryStops.findIndex(({ id }) =>
    replacementStops.every(({ stopId }) => stopId !== id),
  );
  if (unusedIndex !== -1) {
    throw new AlertDraftError(
      `temporaryStops.${unusedIndex}`,
      'unusedTemporaryStop',
      `"${getItem(references.temporaryStops, unusedIndex).name}" must be within ${MAX_TEMPORARY_STOP_OFFSET_M} m of the bus's path and have a closed stop of its own to replace`,
    );
  }
}

function deriveNotice({ lines, noticeStops, draft }: Derivation): AlertDerivation {
  // A notice about the whole network lists no lines.
  const isNetworkWide = draft.allLines && draft.excludedLineIds.length + noticeStops.length === 0;
  const impact = {
    lineIds: isNetworkWide ? [] : lines.map(({ id }) => id),
    noticeStopIds: noticeStops.map(({ id }) => id),
    temporaryStops: [],
    affectedSegments: [],
  };
  return { impact, directions: [], closedStreet: null };
}

/**
 * Calculates the effects of `draft` on each line and direction.
 *
 * @throws {AlertDraftError} If `draft` does not fit the city's lines, stops or streets.
 */
export async function deriveImpact(
  draft: StoredDraft,
  geography: AlertGeography,
): Promise<AlertDerivation> {
  const derivation = { ...geography, ...resolveReferences(draft, geography), draft };
  if (draft.kind === 'notice') return deriveNotice(derivation);

  const { lines, temporaryStops, network } = derivation;
  const effects = await derivePathEffects(derivation);
  const pathSegments = [...effects.segments, ...effects.cutSegments];
  const stopSegments = lines.flatMap((line) => deriveStopSegments(line, pathSegments, derivation));
  const sources = {
    network,
    temporaryStops,
    concurrentSegments: [...pathSegments, ...stopSegments],
  };
  const affectedSegments = [...effects.segments, ...stopSegments].map((segment) =>
    addReplacementStops(segment, sources),
  );
  const cutSegments = effects.cutSegments.map((segment) => addReplacementStops(segment, sources));
  const allSegments = [...affectedSegments, ...cutSegments];
  assertStopsAreUsed(derivation, allSegments);

  const lineIds = [...new Set(allSegments.map(({ lineId }) => lineId))];
  const stopDirections = summarizeDirections(stopSegments, [], derivation).filter((direction) =>
    effects.directions.every((other) => !isSameDirection(direction, other)),
  );
  return {
    impact: { lineIds, temporaryStops, affectedSegments, cutSegments },
    directions: [...effects.directions, ...stopDirections],
    closedStreet: effects.closedStreet,
  };
}
