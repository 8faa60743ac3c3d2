import { type Alert, alertsResponseSchema, isAlertActive } from '@ochava/contract';

import type { AdminClient } from '../../../dev/seed/admin-client.ts';

/** Returns the seeded alert of `kind`, which is the oldest active one that has an end. */
export async function findSeededAlert(editor: AdminClient, kind: Alert['kind']): Promise<Alert> {
  const { alerts } = await editor.getResource('/alerts', alertsResponseSchema);
  const alert = alerts.findLast(
    (candidate) => candidate.kind === kind && candidate.end && isAlertActive(candidate, new Date()),
  );
  if (!alert) throw new Error(`GET /alerts returned no active alert of kind "${kind}"`);
  return alert;
}
