import { type CardUploadResult, toMinorUnits } from '@ochava/contract';
import { sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import { getSqlState } from '../../core/database/database-errors.ts';
import { createSizeError, HttpError } from '../../core/http-error.ts';
import type { KeyedHasher } from '../../core/keyed-hash.ts';
import { hashIdNumber } from './card-queries.ts';
import { assertCurrentSecret } from './card-secret.ts';
import type { UploadLimits } from './upload-limits.ts';
import type { CardBatch, UploadedCard } from './uploaded-card.ts';
import { type RowErrorFactory, ZeroedDigitCheck } from './zeroed-digit-check.ts';

const LOCK_TIMEOUT_SQLSTATE = '55P03';

type CardBatches = AsyncIterable<CardBatch> | Iterable<CardBatch>;

interface StoreOptions extends Pick<UploadLimits, 'maxRowCount' | 'lockTimeoutMs'> {
  readonly hashValue: KeyedHasher;
  readonly currency: string;
  readonly createRowError: RowErrorFactory;
}

/** Uploads run one at a time on all replicas, since two that overlap in cards would deadlock. */
export async function acquireUploadLock(transaction: Queryable, timeoutMs: number): Promise<void> {
  try {
    // The idle timeout frees the lock if the client stalls. Readers are never blocked.
    await sql`
      SET LOCAL lock_timeout = ${sql.lit(timeoutMs)};
      SET LOCAL idle_in_transaction_session_timeout = '60s';
      SELECT pg_advisory_xact_lock(hashtext('card-upload'));
    `.execute(transaction);
  } catch (error) {
    if (getSqlState(error) !== LOCK_TIMEOUT_SQLSTATE) throw error;
    throw new HttpError(409, 'upload_in_progress', 'Another upload is running; retry after it');
  }
}

/**
 * Returns the number of rows written. A card keeps the row with the latest `balanceAt`, or the last
 * one on a tie. A row without a status takes the latest one that was uploaded or stored.
 */
async function upsertBatch(
  transaction: Queryable,
  cards: readonly UploadedCard[],
  { hashValue, currency }: StoreOptions,
): Promise<number> {
  const rows = cards.map(({ number, idNumber, balance, balanceAt, status }, index) => ({
    index,
    number_hash: hashValue(number),
    id_number_hash: idNumber ? hashIdNumber(hashValue, idNumber) : null,
    digits: number.slice(-4),
    balance: toMinorUnits(balance, currency),
    balance_at: balanceAt,
    status,
  }));
  const { numAffectedRows } = await sql`
    INSERT INTO cards
      (number_hash, id_number_hash, last_four_digits, balance_minor_units, balance_at, status)
    SELECT DISTINCT ON (batch.number_hash)
      decode(batch.number_hash, 'hex'), decode(batch.id_number_hash, 'hex'), digits, balance,
      batch.balance_at, coalesce(first_value(batch.status) OVER statuses, stored.status, 'active')
    FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (
      index integer, number_hash text, id_number_hash text, digits text,
      balance bigint, balance_at timestamptz, status text
    )
    LEFT JOIN cards AS stored ON stored.number_hash = decode(batch.number_hash, 'hex')
    WHERE stored.balance_at IS NULL OR batch.balance_at >= stored.balance_at
    WINDOW statuses AS (
      PARTITION BY batch.number_hash ORDER BY batch.status IS NULL, batch.balance_at DESC, index DESC
    )
    ORDER BY batch.number_hash, batch.balance_at DESC, index DESC
    ON CONFLICT (number_hash) DO UPDATE SET
      id_number_hash = excluded.id_number_hash,
      balance_minor_units = excluded.balance_minor_units,
      balance_at = excluded.balance_at,
      status = excluded.status
    WHERE excluded.balance_at > cards.balance_at
      OR (
        excluded.balance_at = cards.balance_at
        AND (excluded.id_number_hash, excluded.balance_minor_units, excluded.status)
          IS DISTINCT FROM (cards.id_number_hash, cards.balance_minor_units, cards.status)
      )
  `.execute(transaction);
  return Number(numAffectedRows);
}

export async function storeCards(
  transaction: Queryable,
  batches: CardBatches,
  options: StoreOptions,
): Promise<CardUploadResult> {
  await acquireUploadLock(transaction, options.lockTimeoutMs);
  await assertCurrentSecret(transaction, options.hashValue);
  const zeroedDigitCheck = new ZeroedDigitCheck(options.createRowError);
  let ignoredColumns: readonly string[] = [];
  let rowCount = 0;
  let appliedRowCount = 0;
  for await (const batch of batches) {
    const { cards } = batch;
    ignoredColumns = batch.ignoredColumns;
    rowCount += cards.length;
    if (rowCount > options.maxRowCount) throw createSizeError(`${options.maxRowCount} rows`);
    zeroedDigitCheck.checkBatch(cards);
    if (cards.length > 0) appliedRowCount += await upsertBatch(transaction, cards, options);
  }
  zeroedDigitCheck.checkWholeUpload();
  return { rowCount, appliedRowCount, ignoredColumns: [...ignoredColumns] };
}
