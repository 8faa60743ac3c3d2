import { type TaxiRequest, taxiRequestsResponseSchema, type TaxiUpdate } from '@ochava/contract';
import { type PeriodicTask, startPeriodicTask } from '@ochava/server/core/periodic-task.ts';

import type { AdminClient } from '../seed/admin-client.ts';
import { getStableFraction } from './stable-fraction.ts';

const POLL_INTERVAL_MS = 3000;
const ASSIGNMENT_AGE_MS = 15_000;
const ARRIVAL_AGE_MS = 150_000;
/** A request whose phone ends in this suffix is never assigned, so a test can dispatch it. */
const IGNORED_PHONE_SUFFIX = '99';

export function startTaxiDispatcher(dispatcher: AdminClient): PeriodicTask {
  return startPeriodicTask({
    run: () => dispatchOpenRequests(dispatcher),
    getIntervalMs: () => POLL_INTERVAL_MS,
    onError: (error) => console.warn(`Taxi dispatcher: ${String(error)}`),
  });
}

async function dispatchOpenRequests(dispatcher: AdminClient): Promise<void> {
  const { taxiRequests } = await dispatcher.getResource(
    '/admin/taxi-requests',
    taxiRequestsResponseSchema,
  );
  for (const request of taxiRequests) {
    const update = getTaxiUpdate(request, Date.now());
    if (update) await dispatcher.sendRequest('PATCH', `/admin/taxi-requests/${request.id}`, update);
  }
}

/** Returns the update to apply to the open `request` at `nowMs`, or null if it needs none. */
export function getTaxiUpdate(request: TaxiRequest, nowMs: number): TaxiUpdate | null {
  const ageMs = nowMs - Date.parse(request.createdAt);
  if (request.phone.endsWith(IGNORED_PHONE_SUFFIX) || ageMs < ASSIGNMENT_AGE_MS) return null;

  const etaMin = Math.max(0, Math.ceil((ARRIVAL_AGE_MS - ageMs) / 60_000));
  if (request.status === 'searching') {
    const plateNumber = 1000 + Math.floor(9000 * getStableFraction(request.id));
    return { status: 'assigned', plate: `TX ${plateNumber}`, etaMin };
  }
  if (etaMin === 0) return { status: 'arrived' };
  return etaMin === request.etaMin ? null : { etaMin };
}
