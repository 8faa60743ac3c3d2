import { getTaxiStatus, isTaxiStatusOpen, type TaxiRequest } from '@ochava/contract';
import { onlineManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { err, ok, type Result } from 'neverthrow';

import type { AppCore } from '@/core/app-core';
import type { ApiError } from '@/core/errors/api-error';

import { NO_TAXI_REQUEST, type Pickup, type TaxiStore } from './taxi-store';

/** An order that the server does not know this long after it was sent is no longer in transit. */
const MAX_ORDER_DELAY_MS = millisecondsInMinute;
const ENDED_REQUEST_RETENTION_MS = 30 * millisecondsInMinute;

export interface TaxiDependencies {
  readonly core: AppCore;
  readonly taxiStore: TaxiStore;
}

interface OrderDetails {
  readonly pickup: Pickup;
  /** E.164 */
  readonly phone: string;
  readonly note?: string;
}

/** Each has a message under `taxi.errors`. */
export type TaxiError =
  | 'offline'
  | 'notSent'
  | 'unconfirmed'
  | 'requestOpen'
  | 'phoneInUse'
  | 'invalidPhone'
  | 'outsideCity'
  | 'rateLimited'
  | 'nothingToCancel'
  | 'notCancelled';

type TaxiResult = Promise<Result<TaxiRequest, TaxiError>>;

function isRequestUnknown(result: Result<TaxiRequest, ApiError>): boolean {
  return result.isErr() && result.error.code === 'taxi_request_not_found';
}

/** Undefined if `error` leaves open whether the server accepted the order. */
function findRejectionReason({ code, message, messageKey }: ApiError): TaxiError | undefined {
  if (code === 'taxi_request_open') return 'phoneInUse';
  if (code === 'pickup_outside_city') return 'outsideCity';
  if (messageKey === 'errors.rateLimited') return 'rateLimited';
  return message.startsWith('phone:') ? 'invalidPhone' : undefined;
}

async function saveRequest(
  { core, taxiStore }: TaxiDependencies,
  response: TaxiRequest,
): Promise<TaxiRequest> {
  const request = { ...response, status: getTaxiStatus(response, core.serverClock.getNow()) };
  const endedAtMs = isTaxiStatusOpen(response.status) ? null : Date.now();
  await taxiStore.saveState({ request, endedAtMs, unansweredOrder: null });
  return request;
}

export function getOpenTaxiRequest(taxiStore: TaxiStore): TaxiRequest | null {
  const { request } = taxiStore.getState();
  return request && isTaxiStatusOpen(request.status) ? request : null;
}

/** Sends the order once. After an unanswered order it reuses that id, so two taxis never come. */
export async function orderTaxi(
  dependencies: TaxiDependencies,
  { pickup: { lat, lon, name }, phone, note = '' }: OrderDetails,
): TaxiResult {
  const { core, taxiStore } = dependencies;
  if (getOpenTaxiRequest(taxiStore)) return err('requestOpen');

  const earlierId = taxiStore.getState().unansweredOrder?.id;
  const id = earlierId ?? core.generateId();
  const wasOnline = onlineManager.isOnline();
  // Saved first, so the order is found again if the app is closed before the response.
  await taxiStore.saveState({
    ...NO_TAXI_REQUEST,
    phone,
    pickup: { lat, lon, name },
    unansweredOrder: { id, sentAtMs: Date.now() },
  });

  const order = { id, pickupLat: lat, pickupLon: lon, note, phone };
  const result = await core.transitApi.orderTaxi(order);
  if (result.isOk()) {
    // Otherwise a device clock that is ahead would shorten the search timeout.
    if (!earlierId) core.serverClock.synchronizeClock({ serverTime: result.value.createdAt });
    return ok(await saveRequest(dependencies, result.value));
  }

  const rejectionReason = findRejectionReason(result.error);
  if (rejectionReason) {
    if (!earlierId) await taxiStore.saveState(NO_TAXI_REQUEST);
    return err(rejectionReason);
  }

  const lookup = await core.transitApi.getTaxiRequest(id);
  if (lookup.isOk()) return ok(await saveRequest(dependencies, lookup.value));
  if (isRequestUnknown(lookup)) return err('notSent');
  return err(wasOnline ? 'unconfirmed' : 'offline');
}

/**
 * Reads the status of the request or of the unanswered order; it never sends an order. A request
 * that timed out on the device is still read, as dispatch may have assigned it during an outage.
 *
 * @returns The request, if this call changed its status or plate.
 */
export async function refreshTaxiRequest(
  dependencies: TaxiDependencies,
): Promise<Result<TaxiRequest | null, ApiError>> {
  const { core, taxiStore } = dependencies;
  const state = taxiStore.getState();
  const { request, unansweredOrder, endedAtMs } = state;
  const id = request?.id ?? unansweredOrder?.id;
  if (id === undefined) return ok(null);
  if (endedAtMs !== null) {
    if (Date.now() - endedAtMs >= ENDED_REQUEST_RETENTION_MS)
      await taxiStore.saveState(NO_TAXI_REQUEST);
    return ok(null);
  }

  const result = await core.transitApi.getTaxiRequest(id);
  // An order or a cancellation in the meantime is newer than this response.
  if (taxiStore.getState() !== state) return ok(null);

  if (isRequestUnknown(result)) {
    const mayStillArrive =
      unansweredOrder !== null && Date.now() - unansweredOrder.sentAtMs < MAX_ORDER_DELAY_MS;
    if (!mayStillArrive) await taxiStore.saveState(NO_TAXI_REQUEST);
    return ok(null);
  }
  if (result.isErr()) return result;

  const current = await saveRequest(dependencies, result.value);
  return ok(current.status !== request?.status || current.plate !== request.plate ? current : null);
}

/** Applies the search timeout without the server. Returns the request if this call failed it. */
export async function failTimedOutRequest({
  core,
  taxiStore,
}: TaxiDependencies): Promise<TaxiRequest | null> {
  const openRequest = getOpenTaxiRequest(taxiStore);
  if (!openRequest || getTaxiStatus(openRequest, core.serverClock.getNow()) !== 'failed')
    return null;
  const request: TaxiRequest = { ...openRequest, status: 'failed' };
  await taxiStore.saveState({ request });
  return request;
}

export async function cancelTaxi(dependencies: TaxiDependencies): TaxiResult {
  const { core, taxiStore } = dependencies;
  const request = getOpenTaxiRequest(taxiStore);
  if (!request) return err('nothingToCancel');

  // After an error the request may have ended first, or only the response may have been lost.
  const result = await core.transitApi
    .cancelTaxiRequest(request.id)
    .orElse(() => core.transitApi.getTaxiRequest(request.id));
  if (result.isErr()) return err('notCancelled');

  const current = await saveRequest(dependencies, result.value);
  if (current.status === 'cancelled') return ok(current);
  return err(isTaxiStatusOpen(current.status) ? 'notCancelled' : 'nothingToCancel');
}
