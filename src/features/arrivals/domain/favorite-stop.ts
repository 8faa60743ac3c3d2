import { instantSchema, type Stop } from '@ochava/contract';
import { z } from 'zod';

export const FAVORITE_LABEL_MAX_LENGTH = 30;

export const favoriteStopSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  stopCode: z.string(),
  /** The stop's name until the rider changes it. */
  label: z.string(),
  createdAt: instantSchema,
});
export type FavoriteStop = Readonly<z.infer<typeof favoriteStopSchema>>;

/** A new timetable can renumber stop ids, so the code decides; the id only picks among stops that share a code. */
export function findStopByCode(
  stops: readonly Stop[],
  code: string,
  preferredId?: string,
): Stop | undefined {
  const stopsWithCode = stops.filter((stop) => stop.code === code);
  return stopsWithCode.find(({ id }) => id === preferredId) ?? stopsWithCode[0];
}

/** Undefined if the timetable no longer has the stop. */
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
