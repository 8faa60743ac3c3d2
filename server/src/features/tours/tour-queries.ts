import type { Stop } from '@ochava/contract';
import type { Insertable } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { HttpError } from '../../core/http-error.ts';
import { inferStopReferences, type StoredTour } from './tour-stops.ts';

const TOUR_COLUMNS = [
  'id',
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

type TourFields = Omit<StoredTour, 'id' | 'route'>;

function createNotFoundError(id: string): HttpError {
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

export function insertTour(database: Queryable, fields: TourFields): Promise<StoredTour> {
  return database
    .insertInto('tours')
    .values(toTourRow(fields))
    .returning(TOUR_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateTour(
  database: Queryable,
  id: string,
  fields: TourFields,
): Promise<StoredTour> {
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
