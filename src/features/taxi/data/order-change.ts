import { calculateDistanceMeters, isTaxiStatusOpen, type TaxiRequest } from '@ochava/contract';
import { err, type Result } from 'neverthrow';

import {
  cancelTaxi,
  type OrderDetails,
  orderTaxi,
  type TaxiDependencies,
  type TaxiError,
} from './taxi-requests';
import type { TaxiState, TaxiStore } from './taxi-store';

/** A pickup that follows the rider's location drifts by less than this between two orders. */
const SAME_PICKUP_DISTANCE_M = 25;

/**
 * Returns the last order if the open request differs from it. A retry repeats the id of an
 * unanswered order, so the server keeps the first one that arrived.
 */
export function findUnappliedOrder({
  request,
  pickup,
  phone,
  note,
}: TaxiState): OrderDetails | null {
  if (!request || !isTaxiStatusOpen(request.status) || !pickup || !phone) return null;
  const order = { pickup, phone, note: note ?? request.note };
  const distanceM = calculateDistanceMeters(pickup, {
    lat: request.pickupLat,
    lon: request.pickupLon,
  });
  const isApplied =
    distanceM <= SAME_PICKUP_DISTANCE_M && phone === request.phone && order.note === request.note;
  return isApplied ? null : order;
}

export function keepFirstOrder(taxiStore: TaxiStore): Promise<boolean> {
  return taxiStore.saveState({ pickup: null });
}

/** Sends `order` only after the server has confirmed the cancellation, so two taxis never come. */
export async function replaceTaxiOrder(
  dependencies: TaxiDependencies,
  order: OrderDetails,
): Promise<Result<TaxiRequest, TaxiError>> {
  const cancellation = await cancelTaxi(dependencies);
  return cancellation.isErr() ? err(cancellation.error) : orderTaxi(dependencies, order);
}
