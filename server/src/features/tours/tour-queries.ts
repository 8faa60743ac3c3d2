import type { SaveGuards, Stop } from '@ochava/contract';
import { type Insertable, sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { createVersionConflictError, HttpError } from '../../core/http-error.ts';
import { inferStopReferences, type StoredTour } from './tour-stops.ts';

const TOUR_COLUMNS = [
  'id',
  'version',
  'title',
  'description',
  'points',
  'pointNames',
  'pointTexts',
  'mode',
  'translations',
  'stopIds',
  'stopReferences',
] as const;

type TourFields = Omit<StoredTour, 'id' | 'version' | 'route'> & SaveGuards;

export function createNotFoundError(id: string): HttpError {
  return new HttpError(404, 'tour_not_found', `No tour has id "${id}"`);
}

function toTourRow({
  title,
  description,
  points,
  pointNames,
  pointTexts,
  mode,
  translations,
  stopIds,
  stopReferences,
}: TourFields): Insertable<Tables['tours']> {
  return {
    title,
    description,
    points: JSON.stringify(points),
    pointNames,
    pointTexts,
    mode,
    translations: JSON.stringify(translations),
    stopIds,
    stopReferences: JSON.stringify(stopReferences),
  };
}

/** Returns all tours in order of publication. */
export function listTours(database: Queryable): Promise<StoredTour[]> {
  return database.selectFrom('tours').select(TOUR_COLUMNS).orderBy('createdAt').execute();
}

/** Throws an `HttpError` with status 409 if a tour has `newId`. */
export function insertTour(database: Queryable, fields: TourFields): Promise<StoredTour> {
  return database
    .insertInto('tours')
    .values({ id: fields.newId, ...toTourRow(fields) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(TOUR_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new HttpError(409, 'tour_exists', `newId: tour "${fields.newId}" is already published`),
    );
}

/** Throws an `HttpError` with status 409, which rolls `transaction` back, if `version` is outdated. */
export async function updateTour(
  transaction: Queryable,
  id: string,
  { version, ...fields }: TourFields,
): Promise<StoredTour> {
  const tour = await transaction
    .updateTable('tours')
    .set({ ...toTourRow(fields), version: sql`version + 1` })
    .where('id', '=', id)
    .returning(TOUR_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  if (version !== undefined && tour.version !== version + 1)
    throw createVersionConflictError(version);
  return tour;
}

export function deleteTour(database: Queryable, id: string): Promise<{ id: string }> {
  return database
    .deleteFrom('tours')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

/** Stores the references of each tour that has only stop ids, so that it survives a new timetable. */
export async function backfillStopReferences(
  database: Queryable,
  stops: readonly Stop[],
): Promise<void> {
  for (const tour of await listTours(database)) {
    const references = tour.stopReferences ? null : inferStopReferences(tour, stops);
    if (!references) continue;
    await database
      .updateTable('tours')
      .set({ stopReferences: JSON.stringify(references) })
      .where('id', '=', tour.id)
      .where('stopReferences', 'is', null)
      .execute();
  }
}
