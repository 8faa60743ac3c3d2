import { getTaxiStatus, isTaxiStatusOpen, type TaxiRequest } from '@ochava/contract';
import { onlineManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { err, ok, type Result } from 'neverthrow';

import type { AppCore } from '@/core/app-core';
import type { ApiError } from '@/core/errors/api-error';

import { countDownEta } from '../domain/taxi-countdown';
import { NO_TAXI_REQUEST, type Pickup, type TaxiState, type TaxiStore } from './taxi-store';

/** An order that is unknown to the server this long after it was sent counts as lost. */
const MAX_ORDER_DELAY_MS = millisecondsInMinute;
const ENDED_REQUEST_RETENTION_MS = 30 * millisecondsInMinute;

export interface TaxiDependencies {
  readonly core: AppCore;
  readonly taxiStore: TaxiStore;
}

export interface OrderDetails {
  readonly pickup: Pickup;
  /** The contact phone in E.164 format. */
  readonly phone: string;
  readonly note?: string;
}

/** Each value is also a message key under `taxi.errors`. */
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

function hasEndedWithoutTaxi({ status }: TaxiRequest): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Returns why the server rejected the order, or undefined if it may have accepted the order. */
function findRejectionReason({ code, field, messageKey }: ApiError): TaxiError | undefined {
  if (code === 'taxi_request_open') return 'phoneInUse';
  if (code === 'pickup_outside_city') return 'outsideCity';
  if (messageKey === 'errors.rateLimited') return 'rateLimited';
  return field === 'phone' ? 'invalidPhone' : undefined;
}

async function saveRequest(
  { core, taxiStore }: TaxiDependencies,
  response: TaxiRequest,
): Promise<TaxiRequest> {
  const request = countDownEta(response, core.serverClock.getNow());
  const endedAtMs = isTaxiStatusOpen(response.status) ? null : Date.now();
  await taxiStore.saveState({ request, endedAtMs, unansweredOrder: null });
  return request;
}

export function getOpenTaxiRequest(taxiStore: TaxiStore): TaxiRequest | null {
  const { request } = taxiStore.getState();
  return request && isTaxiStatusOpen(request.status) ? request : null;
}

/** True if the request timed out only on the device. Dispatch may have assigned it in the outage. */
export function isFailureUnconfirmed({ request, endedAtMs }: TaxiState): boolean {
  return request?.status === 'failed' && endedAtMs === null;
}

/** Removes the ended request from the store. An unconfirmed failure stays as the unanswered order. */
export async function dismissTaxiRequest(taxiStore: TaxiStore): Promise<void> {
  await taxiStore.saveState(({ request, endedAtMs }) =>
    request && endedAtMs === null
      ? {
          request: null,
          unansweredOrder: { id: request.id, sentAtMs: Date.parse(request.createdAt) },
        }
      : NO_TAXI_REQUEST,
  );
}

/**
 * Sends the order with `earlierId`. It uses a new id if that is absent or its request ended without
 * a taxi.
 */
async function sendOrder(
  dependencies: TaxiDependencies,
  details: OrderDetails,
  earlierId?: string,
): TaxiResult {
  const { core, taxiStore } = dependencies;
  const { phone, note = '' } = details;
  const { lat, lon, name } = details.pickup;
  const id = earlierId ?? core.generateId();
  const wasOnline = onlineManager.isOnline();
  // The order is persisted before sending, so it can be recovered if the app closes before the
  // response.
  await taxiStore.saveState({
    ...NO_TAXI_REQUEST,
    phone,
    note,
    pickup: { lat, lon, name },
    unansweredOrder: { id, sentAtMs: Date.now() },
  });

  const order = { id, pickupLat: lat, pickupLon: lon, note, phone };
  const result = await core.transitApi.orderTaxi(order);
  if (result.isOk()) {
    if (earlierId && hasEndedWithoutTaxi(result.value)) return sendOrder(dependencies, details);
    // Synchronizing prevents a device clock that is ahead from shortening the search timeout.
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
 * Sends the order, and never resends it after an error. It reuses the id of an earlier order whose
 * end the server has not reported, so the server cannot create a duplicate request.
 */
export async function orderTaxi(dependencies: TaxiDependencies, details: OrderDetails): TaxiResult {
  if (getOpenTaxiRequest(dependencies.taxiStore)) return err('requestOpen');
  const { request, unansweredOrder, endedAtMs } = dependencies.taxiStore.getState();
  const earlierId = endedAtMs === null ? (request ?? unansweredOrder)?.id : undefined;
  return sendOrder(dependencies, details, earlierId);
}

/**
 * Reads the status of the request or of the unanswered order; it never sends an order. A request
 * that timed out on the device is still read, as dispatch may have assigned it during an outage.
 *
 * @returns The request, if this call changed its status or plate, or confirmed its failure.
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
  // An order or a cancellation during the request has made this response stale.
  if (taxiStore.getState() !== state) return ok(null);

  if (isRequestUnknown(result)) {
    const mayStillArrive =
      unansweredOrder !== null && Date.now() - unansweredOrder.sentAtMs < MAX_ORDER_DELAY_MS;
    if (!mayStillArrive) await taxiStore.saveState(NO_TAXI_REQUEST);
    return ok(null);
  }
  if (result.isErr()) return result;
  // The ended request is not restored, because it would replace the form that the rider may be
  // editing.
  if (unansweredOrder && hasEndedWithoutTaxi(result.value)) {
    await taxiStore.saveState(NO_TAXI_REQUEST);
    return ok(null);
  }

  const current = await saveRequest(dependencies, result.value);
  const hasChanged = current.status !== request?.status || current.plate !== request.plate;
  return ok(hasChanged || isFailureUnconfirmed(state) ? current : null);
}

/** Applies the search timeout without the server. Returns true if this call failed the request. */
export async function failTimedOutRequest({ core, taxiStore }: TaxiDependencies): Promise<boolean> {
  const openRequest = getOpenTaxiRequest(taxiStore);
  if (!openRequest || getTaxiStatus(openRequest, core.serverClock.getNow()) !== 'failed')
    return false;
  await taxiStore.saveState({ request: { ...openRequest, status: 'failed' } });
  return true;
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
