import type { AlertContent, StoredAlert } from '@ochava/engine/alerts/alert-content.ts';
import { min } from 'date-fns/min';
import { type Insertable, sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { HttpError } from '../../core/http-error.ts';

const MAX_LISTED_ALERT_COUNT = 500;

function toColumns({ draft, impact }: AlertContent): Insertable<Tables['alerts']> {
  return {
    draft: JSON.stringify(draft),
    impact: JSON.stringify(impact),
    endsAt: draft.end === null ? null : new Date(draft.end),
  };
}

function createNotFoundError(id: string): HttpError {
  return new HttpError(404, 'alert_not_found', `No alert has id "${id}"`);
}

/** Lists the alerts by descending end time, so that current alerts precede ended ones. */
export function listAlerts(database: Queryable): Promise<StoredAlert[]> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .orderBy('endsAt', (order) => order.desc().nullsFirst())
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_ALERT_COUNT)
    .execute();
}

/** Lists the active and upcoming alerts, newest first. */
export function listCurrentAlerts(database: Queryable): Promise<StoredAlert[]> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where((where) => where('endsAt', 'is', null).or('endsAt', '>', new Date()))
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Locks the row, so inside a transaction other writers wait until it ends. */
export function readAlert(database: Queryable, id: string): Promise<StoredAlert> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

export function insertAlert(database: Queryable, content: AlertContent): Promise<StoredAlert> {
  return database
    .insertInto('alerts')
    .values(toColumns(content))
    .returningAll()
    .executeTakeFirstOrThrow();
}

function writeNextVersion(
  transaction: Queryable,
  id: string,
  content: AlertContent,
): Promise<StoredAlert> {
  return transaction
    .updateTable('alerts')
    .set({ ...toColumns(content), version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Throws an `HttpError` with status 409 unless `version` equals the stored version. */
export async function updateAlert(
  transaction: Queryable,
  { id, version }: Pick<StoredAlert, 'id' | 'version'>,
  content: AlertContent,
): Promise<StoredAlert> {
  const stored = await readAlert(transaction, id);
  if (stored.version === version) return writeNextVersion(transaction, id, content);
  throw new HttpError(
    409,
    'version_conflict',
    `version: is ${version}, but the alert is at version ${stored.version}; read it and edit again`,
  );
}

export async function endAlert(transaction: Queryable, id: string): Promise<StoredAlert> {
  const { draft, impact } = await readAlert(transaction, id);
  const now = new Date();
  const start = min([draft.start, now]).toISOString();
  const end = min([draft.end ?? now, now]).toISOString();
  return writeNextVersion(transaction, id, { draft: { ...draft, start, end }, impact });
}

export function deleteAlert(database: Queryable, id: string): Promise<{ id: string }> {
  return database
    .deleteFrom('alerts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
