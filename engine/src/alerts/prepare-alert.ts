import type { ActivePeriod, alertDraftSchema } from '@ochava/contract';
import type { z } from 'zod';

import { createFieldError } from '../../../server/src/core/http-error.ts';
import type {
  AlertContent,
  AlertGeography,
  StoredDraft,
} from '../../../server/src/features/alerts/alert-record.ts';
import { deriveImpact } from './derive-impact.ts';

function assertOrdered({ start, end }: ActivePeriod, fieldPath: string): void {
  if (end !== null && Date.parse(end) < Date.parse(start)) {
    throw createFieldError(fieldPath, `${end} is before start ${start}`);
  }
}

function assertConsistentScope(draft: StoredDraft): void {
  const { kind, detourShape, waypoints, fromStopId, toStopId } = draft;
  if (draft.lineIds.length === 0 && draft.closedStopIds.length === 0) {
    throw createFieldError('lineIds', 'must name a line unless closedStopIds names a stop');
  }
  if (!detourShape && waypoints.length === 0) return;

  const pathField = detourShape ? 'detourShape' : 'waypoints';
  if (kind !== 'detour') throw createFieldError(pathField, 'requires kind "detour"');
  if (detourShape && waypoints.length > 0) {
    throw createFieldError('waypoints', 'detourShape and waypoints are mutually exclusive');
  }
  if (fromStopId || toStopId) {
    const stopField = fromStopId ? 'fromStopId' : 'toStopId';
    throw createFieldError(stopField, `must be omitted, because it is derived from ${pathField}`);
  }
}

/** Validates a request body and derives its impact. Throws a 400 that names the field at fault. */
export function prepareAlert(
  body: z.output<typeof alertDraftSchema>,
  geography: AlertGeography,
): AlertContent {
  const draft = { ...body, start: body.start ?? new Date().toISOString() };
  assertOrdered(draft, 'end');
  draft.activePeriods.forEach((period, index) =>
    assertOrdered(period, `activePeriods.${index}.end`),
  );
  assertConsistentScope(draft);
  return { draft, impact: deriveImpact(draft, geography) };
}
