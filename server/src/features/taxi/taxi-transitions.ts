import { isTaxiStatusOpen, type TaxiRequest, type TaxiUpdate } from '@ochava/contract';

import { createFieldError, HttpError } from '../../core/http-error.ts';

type TaxiState = Pick<TaxiRequest, 'status' | 'plate' | 'etaMin'>;

function createConflictError({ status, plate }: TaxiState): HttpError {
  const state = status === 'assigned' ? `assigned to "${plate}"` : status;
  const hint = status === 'searching' ? '; first send the status "assigned"' : '';
  const message = `status: the request is ${state}, which does not allow this change${hint}`;
  return new HttpError(409, 'taxi_status_conflict', message);
}

function assignTaxi(current: TaxiState, { plate, etaMin }: TaxiUpdate): TaxiState {
  if (plate === undefined) throw createFieldError('plate', 'is required to assign a taxi');
  if (etaMin === undefined) throw createFieldError('etaMin', 'is required to assign a taxi');
  const isSameTaxi = current.status === 'assigned' && current.plate === plate;
  if (current.status !== 'searching' && !isSameTaxi) throw createConflictError(current);
  return { status: 'assigned', plate, etaMin };
}

/**
 * Returns the state after `update`, or throws a 409. Updates are idempotent, so a client can retry.
 */
export function applyTaxiUpdate(current: TaxiState, update: TaxiUpdate): TaxiState {
  const { status, plate = current.plate, etaMin = current.etaMin } = update;
  if (status === 'assigned') return assignTaxi(current, update);
  if (status === current.status) return { status, plate: current.plate, etaMin: null };

  const needsTaxi = status === undefined || status === 'arrived';
  const isAllowed = needsTaxi ? current.status === 'assigned' : isTaxiStatusOpen(current.status);
  if (!isAllowed) throw createConflictError(current);
  return status ? { status, plate, etaMin: null } : { status: 'assigned', plate, etaMin };
}
