import type { Tour } from '@ochava/contract';
import type { Insertable } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { HttpError } from '../../core/http-error.ts';

const TOUR_COLUMNS = ['id', 'title', 'description', 'points', 'pointNames', 'stopIds'] as const;

type TourFields = Omit<Tour, 'id'>;

function createNotFoundError(id: string): HttpError {
  return new HttpError(404, 'tour_not_found', `No tour has id "${id}"`);
}

function toTourRow({
  title,
  description,
  points,
  pointNames,
  stopIds,
}: TourFields): Insertable<Tables['tours']> {
  return { title, description, points: JSON.stringify(points), pointNames, stopIds };
}

/** Returns all tours in order of publication. */
export function listTours(database: Queryable): Promise<Tour[]> {
  return database.selectFrom('tours').select(TOUR_COLUMNS).orderBy('createdAt').execute();
}

export function insertTour(database: Queryable, fields: TourFields): Promise<Tour> {
  return database
    .insertInto('tours')
    .values(toTourRow(fields))
    .returning(TOUR_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateTour(database: Queryable, id: string, fields: TourFields): Promise<Tour> {
  return database
    .updateTable('tours')
    .set(toTourRow(fields))
    .where('id', '=', id)
    .returning(TOUR_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

export function deleteTour(database: Queryable, id: string): Promise<{ id: string }> {
  return database
    .deleteFrom('tours')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
