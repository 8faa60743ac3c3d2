import type { TaxiRequest } from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** Returns `request` with `etaMin` counted down to `now`. It is negative for an overdue taxi. */
export function countDownEta(request: TaxiRequest, now: Date): TaxiRequest {
  const { etaMin, expectedArrivalAt } = request;
  if (etaMin === null || !expectedArrivalAt) return request;
  const remainingMin = differenceInMinutes(expectedArrivalAt, now, { roundingMethod: 'ceil' });
  // `now` can be a few seconds old, which must not add a minute to a new estimate.
  return { ...request, etaMin: Math.min(etaMin, remainingMin) };
}
