import { alertDraftSchema } from '@ochava/contract';
import type {
  AlertContent,
  AlertGeography,
  StoredAlert,
} from '@ochava/engine/alerts/alert-content.ts';
import { inferTimetableBinding } from '@ochava/engine/alerts/timetable-binding.ts';
import { min } from 'date-fns/min';
import { type Insertable, sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { createVersionConflictError, HttpError } from '../../core/http-error.ts';

const MAX_LISTED_ALERT_COUNT = 500;

const DRAFT_DEFAULTS = alertDraftSchema.parse({ kind: 'cut', title: 'Untitled' });

/** A stored draft lacks the fields that were introduced after it was saved. */
function toStoredAlert({ id, version, draft, impact }: StoredAlert): StoredAlert {
  return { id, version, draft: { ...DRAFT_DEFAULTS, ...draft }, impact };
}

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
    .execute()
    .then((rows) => rows.map(toStoredAlert));
}

/** Lists the active and upcoming alerts, newest first. */
export function listCurrentAlerts(database: Queryable): Promise<StoredAlert[]> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where((where) => where('endsAt', 'is', null).or('endsAt', '>', new Date()))
    .orderBy('createdAt', 'desc')
    .execute()
    .then((rows) => rows.map(toStoredAlert));
}

export function readAlert(database: Queryable, id: string): Promise<StoredAlert> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(id))
    .then(toStoredAlert);
}

/** Throws an `HttpError` with status 409 if an alert has `id`. */
export function insertAlert(
  database: Queryable,
  id: string | undefined,
  content: AlertContent,
): Promise<StoredAlert> {
  return database
    .insertInto('alerts')
    .values({ id, ...toColumns(content) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new HttpError(409, 'alert_exists', `id: alert "${id}" is already published`),
    );
}

/** Throws an `HttpError` with status 409 unless `version` equals the stored version. */
export function updateAlert(
  database: Queryable,
  { id, version }: Pick<StoredAlert, 'id' | 'version'>,
  content: AlertContent,
): Promise<StoredAlert> {
  return database
    .updateTable('alerts')
    .set({ ...toColumns(content), version: version + 1 })
    .where('id', '=', id)
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirstOrThrow(() => createVersionConflictError(version));
}

export async function endAlert(transaction: Queryable, id: string): Promise<StoredAlert> {
  await transaction.selectFrom('alerts').select('id').where('id', '=', id).forUpdate().execute();
  const { version, draft, impact } = await readAlert(transaction, id);
  const now = new Date();
  const start = min([draft.start, now]).toISOString();
  const end = min([draft.end ?? now, now]).toISOString();
  return updateAlert(transaction, { id, version }, { draft: { ...draft, start, end }, impact });
}

/** Stores the binding of each alert that has none, so that it survives a new timetable. */
export async function backfillBindings(
  database: Queryable,
  geography: AlertGeography,
): Promise<void> {
  const rows = await database
    .selectFrom('alerts')
    .selectAll()
    .where(sql<boolean>`impact->'binding' IS NULL`)
    .execute();
  for (const alert of rows.map(toStoredAlert)) {
    const binding = inferTimetableBinding(alert, geography);
    if (!binding) continue;
    await database
      .updateTable('alerts')
      .set({ impact: JSON.stringify({ ...alert.impact, binding }) })
      .where('id', '=', alert.id)
      .where('version', '=', alert.version)
      .execute();
  }
}

export function deleteAlert(database: Queryable, id: string): Promise<{ id: string }> {
  return database
    .deleteFrom('alerts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
