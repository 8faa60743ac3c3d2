import {
  getTaxiStatus,
  isTaxiStatusOpen,
  TAXI_SEARCH_TIMEOUT_MS,
  type TaxiOrder,
  type TaxiRequest,
  type TaxiUpdate,
} from '@ochava/contract';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { HttpError } from '../../core/http-error.ts';
import { applyTaxiUpdate } from './taxi-transitions.ts';

/**
 * An assigned request fails after this time; otherwise it would block its phone and never be
 * erased.
 */
const ASSIGNMENT_TIMEOUT_MS = 4 * 3_600_000;
const RETENTION_MS = 24 * 3_600_000;

const REQUEST_DEADLINE = sql<Date>`created_at + interval '1 millisecond' * CASE status
  WHEN 'searching' THEN ${sql.lit(TAXI_SEARCH_TIMEOUT_MS)} ELSE ${sql.lit(ASSIGNMENT_TIMEOUT_MS)}
END`;

type TaxiRequestRow = Omit<TaxiRequest, 'createdAt' | 'expectedArrivalAt'> &
  Pick<Tables['taxiRequests'], 'createdAt' | 'expectedArrivalAt' | 'endedAt'>;

export function throwTaxiRequestNotFound(id: string): never {
  throw new HttpError(404, 'taxi_request_not_found', `No taxi request has id "${id}"`);
}

/** Selects the requests that have not been erased. */
function selectRequests(
  database: Queryable,
): SelectQueryBuilder<Tables, 'taxiRequests', TaxiRequestRow> {
  return database
    .selectFrom('taxiRequests')
    .selectAll()
    .where('phone', 'is not', null)
    .$narrowType<{ pickupLat: NotNull; pickupLon: NotNull; note: NotNull; phone: NotNull }>();
}

function toTaxiRequest({ endedAt, expectedArrivalAt, ...row }: TaxiRequestRow): TaxiRequest {
  return {
    ...row,
    expectedArrivalAt: row.etaMin === null ? undefined : expectedArrivalAt?.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

/**
 * Stores the failure of the timed-out requests that match `filter`. Every read does this first, so
 * no replica can assign a request that a rider has seen fail. A locked row is left to the
 * transaction that holds it, so that a read never waits.
 */
export async function failTimedOutRequests(
  database: Queryable,
  filter: { id?: string; phone?: string } = {},
): Promise<void> {
  const timedOutIds = database
    .selectFrom('taxiRequests')
    .select('id')
    .where('endedAt', 'is', null)
    .where(REQUEST_DEADLINE, '<=', new Date())
    .where((expression) => expression.and(filter))
    .forUpdate()
    .skipLocked();
  await database
    .updateTable('taxiRequests')
    .set({ status: 'failed', etaMin: null, endedAt: REQUEST_DEADLINE })
    .where('id', 'in', timedOutIds)
    .execute();
}

export async function findTaxiRequest(
  database: Queryable,
  id: string,
): Promise<TaxiRequest | undefined> {
  await failTimedOutRequests(database, { id });
  const row = await selectRequests(database).where('id', '=', id).executeTakeFirst();
  return row && toTaxiRequest(row);
}

/** Returns the searching and assigned requests, oldest first. */
export async function listOpenTaxiRequests(database: Queryable): Promise<TaxiRequest[]> {
  await failTimedOutRequests(database);
  const rows = await selectRequests(database)
    .where('endedAt', 'is', null)
    .where(REQUEST_DEADLINE, '>', new Date())
    .orderBy('createdAt')
    .execute();
  return rows.map(toTaxiRequest);
}

/** Returns false if the id exists or the phone has an open request. */
export async function insertTaxiRequest(database: Queryable, order: TaxiOrder): Promise<boolean> {
  await failTimedOutRequests(database, { phone: order.phone });
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('taxiRequests')
    .values({ ...order, status: 'searching', createdAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Locks the row until `transaction` ends, so concurrent updates apply one after the other. */
export async function updateTaxiRequest(
  transaction: Queryable,
  id: string,
  update: TaxiUpdate,
): Promise<TaxiRequest> {
  const row = await selectRequests(transaction).where('id', '=', id).forUpdate().executeTakeFirst();
  if (!row) throwTaxiRequestNotFound(id);

  const now = new Date();
  const current = toTaxiRequest(row);
  const state = applyTaxiUpdate({ ...current, status: getTaxiStatus(current, now) }, update);
  const expectedArrivalAt =
    update.etaMin === undefined
      ? row.expectedArrivalAt
      : new Date(now.getTime() + update.etaMin * 60_000);
  await transaction
    .updateTable('taxiRequests')
    .set({
      ...state,
      expectedArrivalAt,
      endedAt: isTaxiStatusOpen(state.status) ? null : (row.endedAt ?? now),
    })
    .where('id', '=', id)
    .execute();
  return toTaxiRequest({ ...row, ...state, expectedArrivalAt });
}

/** Erases the phone, note and pickup of the requests that ended a day ago. */
export async function erasePersonalData(database: Queryable): Promise<void> {
  await database
    .updateTable('taxiRequests')
    .set({ phone: null, note: null, pickupLat: null, pickupLon: null })
    .where('phone', 'is not', null)
    .where('endedAt', '<=', new Date(Date.now() - RETENTION_MS))
    .execute();
}
