import type { ActivePeriod, alertDraftSchema } from '@ochava/contract';
import type { z } from 'zod';

import type { AlertContent, AlertGeography, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { deriveImpact } from './derive-impact.ts';

function assertEndFollowsStart({ start, end }: ActivePeriod, fieldPath: string): void {
  if (end !== null && Date.parse(end) < Date.parse(start)) {
    throw new AlertDraftError(fieldPath, `${end} is before start ${start}`);
  }
}

function assertConsistentScope(draft: StoredDraft): void {
  const { kind, detourShape, waypoints, fromStopId, toStopId } = draft;
  if (draft.lineIds.length === 0 && draft.closedStopIds.length === 0) {
    throw new AlertDraftError('lineIds', 'must name a line unless closedStopIds names a stop');
  }
  if (!detourShape && waypoints.length === 0) return;

  const pathField = detourShape ? 'detourShape' : 'waypoints';
  if (kind !== 'detour')
    throw new AlertDraftError(pathField, `requires kind "detour", but kind is "${kind}"`);
  if (detourShape && waypoints.length > 0) {
    throw new AlertDraftError('waypoints', 'detourShape and waypoints are mutually exclusive');
  }
  if (fromStopId || toStopId) {
    const stopField = fromStopId ? 'fromStopId' : 'toStopId';
    throw new AlertDraftError(
      stopField,
      `must be omitted, because it is derived from ${pathField}`,
    );
  }
}

/**
 * Validates an editor's draft and derives its impact. An omitted `start` becomes the current time.
 *
 * @throws {AlertDraftError} If the draft violates a rule.
 */
export function prepareAlert(
  input: z.output<typeof alertDraftSchema>,
  geography: AlertGeography,
): AlertContent {
  const draft = { ...input, start: input.start ?? new Date().toISOString() };
  assertEndFollowsStart(draft, 'end');
  draft.activePeriods.forEach((period, index) =>
    assertEndFollowsStart(period, `activePeriods.${index}.end`),
  );
  assertConsistentScope(draft);
  return { draft, impact: deriveImpact(draft, geography) };
}
