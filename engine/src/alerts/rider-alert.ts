import { type Alert, expandRecurrence } from '@ochava/contract';

import type { AlertGeography, AlertImpact, StoredAlert } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { deriveImpact } from './derive-impact.ts';

interface RiderAlertContext {
  readonly geography: AlertGeography;
  readonly timeZone: string;
  readonly now: Date;
}

/**
 * Derives the impact again, because the timetable may have changed since the alert was saved.
 * Returns the saved impact if the draft no longer fits the city.
 */
function deriveCurrentImpact(
  { draft, impact }: StoredAlert,
  geography: AlertGeography,
): AlertImpact {
  try {
    return deriveImpact(draft, geography);
  } catch (error) {
    if (error instanceof AlertDraftError) return impact;
    throw error;
  }
}

/** Converts a stored alert to the form that riders receive, with its recurrence expanded from `now`. */
export function createRiderAlert(
  storedAlert: StoredAlert,
  { geography, timeZone, now }: RiderAlertContext,
): Alert {
  const { id, version, draft } = storedAlert;
  const { kind, title, body, translations, start, end, waypoints, recurrence } = draft;
  const impact = deriveCurrentImpact(storedAlert, geography);
  const recurringPeriods = recurrence
    ? expandRecurrence(
        { ...recurrence, timeZone },
        Math.max(Date.parse(start), now.getTime()),
        42,
      ).map(({ startMs, endMs }) => ({
        start: new Date(startMs).toISOString(),
        end: new Date(endMs).toISOString(),
      }))
    : [];
  return {
    id,
    version,
    kind: kind === 'cut' ? 'cut' : 'detour',
    title,
    body,
    translations,
    start,
    end,
    waypoints,
    ...impact,
    ...(recurrence && { recurrence: { ...recurrence, timeZone } }),
    activePeriods: [...draft.activePeriods, ...recurringPeriods],
    detourShape: draft.detourShape ?? impact.affectedSegments.at(0)?.shape ?? null,
  };
}
