import type { Alert, EditableAlert } from '@ochava/contract';
import { expandRecurrence } from '@ochava/engine/alerts/recurrence.ts';
import { max } from 'date-fns/max';

import type { AlertRecord } from './alert-record.ts';

export function toEditableAlert({ id, version, draft, impact }: AlertRecord): EditableAlert {
  return { id, version, ...draft, affectedSegments: impact.affectedSegments };
}

export function toRiderAlert({ id, version, draft, impact }: AlertRecord, timeZone: string): Alert {
  const { kind, title, body, translations, start, end, waypoints, recurrence } = draft;
  const recurringPeriods = recurrence
    ? expandRecurrence(recurrence, max([start, new Date()]), timeZone)
    : [];
  return {
    id,
    version,
    kind,
    title,
    body,
    translations,
    start,
    end,
    waypoints,
    ...impact,
    activePeriods: [...draft.activePeriods, ...recurringPeriods],
    detourShape: draft.detourShape ?? impact.affectedSegments.at(0)?.shape ?? null,
  };
}
