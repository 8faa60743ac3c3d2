import { type Alert, alertsResponseSchema, isAlertActive } from '@ochava/contract';

import type { AdminClient } from '../../../dev/seed/admin-client.ts';

/** The oldest active alert of `kind` that has an end: the seed's, whatever was published later. */
export async function findSeededAlert(editor: AdminClient, kind: Alert['kind']): Promise<Alert> {
  const { alerts } = await editor.getResource('/alerts', alertsResponseSchema);
  const alert = alerts.findLast(
    (candidate) => candidate.kind === kind && candidate.end && isAlertActive(candidate, new Date()),
  );
  if (!alert) throw new Error(`GET /alerts returned no active alert of kind "${kind}"`);
  return alert;
}
