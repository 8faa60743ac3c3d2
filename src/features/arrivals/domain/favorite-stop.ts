import { instantSchema, type Stop } from '@ochava/contract';
import { z } from 'zod';

export const FAVORITE_LABEL_MAX_LENGTH = 30;

export const favoriteStopSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  stopCode: z.string(),
  /** The label defaults to the stop's name, and the rider can edit it. */
  label: z.string(),
  createdAt: instantSchema,
});
export type FavoriteStop = Readonly<z.infer<typeof favoriteStopSchema>>;

/**
 * Finds a stop by `code`, because a new timetable can renumber stop ids. `preferredId` selects
 * among stops that share the code.
 */
export function findStopByCode(
  stops: readonly Stop[],
  code: string,
  preferredId?: string,
): Stop | undefined {
  const stopsWithCode = stops.filter((stop) => stop.code === code);
  return stopsWithCode.find(({ id }) => id === preferredId) ?? stopsWithCode[0];
}

/** The favorite's stop, or undefined if the timetable no longer has it. */
export function resolveFavoriteStop(
  { stopCode, stopId }: FavoriteStop,
  stops: readonly Stop[],
): Stop | undefined {
  return findStopByCode(stops, stopCode, stopId);
}

export function getFavoriteLineIds(
  favorites: readonly FavoriteStop[],
  stops: readonly Stop[],
): Set<string> {
  return new Set(
    favorites.flatMap((favorite) => resolveFavoriteStop(favorite, stops)?.lineIds ?? []),
  );
}
