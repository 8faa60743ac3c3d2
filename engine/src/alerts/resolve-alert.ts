import { findNextOccurrence, resolveLineReference } from '@ochava/contract';

import type { AlertGeography, AlertImpact, ResolvedAlert, StoredAlert } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { deriveImpact } from './derive-impact.ts';
import { assertPublishable, getDraftSchedule } from './prepare-alert.ts';
import { inferTimetableBinding, rebindDraft } from './timetable-binding.ts';

const NO_IMPACT: AlertImpact = { lineIds: [], temporaryStops: [], affectedSegments: [] };

/**
 * Applies a stored alert to the current timetable. Its effects are derived again only if it was
 * saved in another timetable and has not ended.
 */
export async function resolveAlert(
  alert: StoredAlert,
  geography: AlertGeography,
): Promise<ResolvedAlert> {
  const { network, timetableHash, timeZone } = geography;
  const binding = alert.impact.binding ?? inferTimetableBinding(alert, geography);
  if (!binding) {
    const unresolvedReason =
      'its lines and stops are those of another timetable; choose them again';
    return { ...alert, impact: NO_IMPACT, unresolvedReason };
  }
  if (binding.timetableHash === timetableHash) return { ...alert, unresolvedReason: null };

  const { draft, problems } = rebindDraft(alert.draft, binding, network);
  const rebound = { ...alert, draft, impact: NO_IMPACT };
  if (problems.length > 0) return { ...rebound, unresolvedReason: problems.join('; ') };
  if (!findNextOccurrence(getDraftSchedule(draft, timeZone), new Date())) {
    const lineIds = binding.affectedLines.flatMap(
      (line) => resolveLineReference(line, network.lines)?.id ?? [],
    );
    return { ...rebound, impact: { ...NO_IMPACT, lineIds }, unresolvedReason: null };
  }

  try {
    const derivation = await deriveImpact(draft, geography);
    assertPublishable(derivation, geography);
    return { ...rebound, impact: derivation.impact, unresolvedReason: null };
  } catch (error) {
    if (error instanceof AlertDraftError) return { ...rebound, unresolvedReason: error.message };
    throw error;
  }
}
