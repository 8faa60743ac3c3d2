import type { AffectedSegment, LineDirectionReference, PreviewDirection } from '@ochava/contract';

import { removeDuplicates } from '../common/remove-duplicates.ts';
import type { AlertGeography, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import type { ClosureQuery, StretchPass } from './closure-routing.ts';
import type { DraftEffects } from './derive-impact.ts';
import type { DraftReferences } from './draft-references.ts';
import { deriveClosedStopSegments } from './stop-segments.ts';

export function isSameDirection(
  left: LineDirectionReference,
  right: LineDirectionReference,
): boolean {
  return left.lineId === right.lineId && left.directionId === right.directionId;
}

function chooseOutcome(
  { kind }: StoredDraft,
  { excludedLines, cutLines }: DraftReferences,
  lineId: string,
  passes: readonly StretchPass[],
): PreviewDirection['outcome'] {
  if (excludedLines.some(({ id }) => id === lineId)) return 'excluded';
  if (kind === 'cut') return 'cut';
  if (passes.some(({ detour }) => detour)) return 'detour';
  return cutLines.some(({ id }) => id === lineId) ? 'cut' : 'noWayRound';
}

/**
 * A pass without a detour, such as a short turn that ends on the stretch, only closes its stops,
 * because a cut would apply to the direction's detoured trips too.
 */
function listDetourSegments(
  passes: readonly StretchPass[],
  { network }: AlertGeography,
): AffectedSegment[] {
  const segments = passes.flatMap(({ detour }) => detour?.segment ?? []);
  const skippedStopIds = segments.flatMap(({ closedStopIds }) => closedStopIds);
  const stopSegments = passes.flatMap(({ lineId, directionId, cutSegment, detour }) =>
    (detour ? [] : cutSegment.closedStopIds)
      .filter((stopId) => !skippedStopIds.includes(stopId))
      .flatMap((stopId) =>
        deriveClosedStopSegments(network.listDirections(lineId, directionId), stopId),
      ),
  );
  return [...segments, ...stopSegments];
}

function assertMovedDetoursExist(
  { movedDetours }: ClosureQuery,
  directions: readonly PreviewDirection[],
): void {
  for (const moved of movedDetours) {
    const outcome = directions.find((direction) => isSameDirection(direction, moved))?.outcome;
    if (outcome === 'detour' || outcome === 'excluded') continue;
    const problem = outcome
      ? 'no way round closedStreet passes these points'
      : 'this line and direction does not drive closedStreet';
    throw new AlertDraftError(moved.field, 'invalidDetour', problem);
  }
}

/** Finds the lines that drive the closed street, and detours or cuts each direction. */
export async function deriveClosureEffects(
  draft: StoredDraft,
  references: DraftReferences & { readonly closure: ClosureQuery },
  geography: AlertGeography,
): Promise<DraftEffects> {
  const { network, router } = geography;
  const { street, passes } = await router.routeClosure(references.closure);
  const results = network.lines
    .flatMap(({ id }) => network.listDirections(id, draft.directionId))
    .map((direction) => ({
      direction,
      passes: passes.filter((pass) => isSameDirection(pass, direction)),
    }))
    .filter((result) => result.passes.length > 0)
    .map((result) => ({
      ...result,
      outcome: chooseOutcome(draft, references, result.direction.lineId, result.passes),
    }));

  const directions = results.map(
    ({ direction: { lineId, directionId, headsign }, outcome, passes }) => {
      const detours =
        outcome === 'detour' ? passes.flatMap(({ detour }) => detour?.preview ?? []) : [];
      return { lineId, directionId, headsign, outcome, detours: removeDuplicates(detours) };
    },
  );
  assertMovedDetoursExist(references.closure, directions);

  const detourSegments = results.flatMap((result) =>
    result.outcome === 'detour' ? listDetourSegments(result.passes, geography) : [],
  );
  const cutSegments = results.flatMap((result) =>
    result.outcome === 'cut' ? result.passes.map(({ cutSegment }) => cutSegment) : [],
  );
  return {
    closedStreet: street,
    directions,
    segments: removeDuplicates(draft.kind === 'cut' ? cutSegments : detourSegments),
    cutSegments: draft.kind === 'cut' ? [] : removeDuplicates(cutSegments),
  };
}
