import {
  groupPlatforms,
  instantSchema,
  resolveStopReference,
  type Stop,
  type StopOrStation,
} from '@ochava/contract';
import { z } from 'zod';

export const FAVORITE_LABEL_MAX_LENGTH = 30;

export const favoriteStopSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  stopCode: z.string(),
  /** The name and position are absent until a favorite of release 1.0.0 has been resolved once. */
  stopName: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  /** The label defaults to the stop's name, and the rider can edit it. */
  label: z.string(),
  createdAt: instantSchema,
});
export type FavoriteStop = Readonly<z.infer<typeof favoriteStopSchema>>;

const stopsAndStations = new WeakMap<readonly Stop[], readonly StopOrStation[]>();

/** Lists everything that has an arrivals screen: stops, platforms and stations. */
export function listStopsAndStations(stops: readonly Stop[]): readonly StopOrStation[] {
  const list = stopsAndStations.get(stops) ?? [...new Set([...stops, ...groupPlatforms(stops)])];
  stopsAndStations.set(stops, list);
  return list;
}

export function getFavoriteStopFields({
  id,
  code,
  name,
  lat,
  lon,
}: Stop): Omit<FavoriteStop, 'id' | 'label' | 'createdAt'> {
  return { stopId: id, stopCode: code, stopName: name, lat, lon };
}

/** The favorite's stop, or undefined if the timetable no longer has it. */
export function resolveFavoriteStop(
  { stopId, stopCode, label, stopName = label, lat, lon }: FavoriteStop,
  stops: readonly Stop[],
): Stop | undefined {
  return resolveStopReference(
    { id: stopId, code: stopCode, name: stopName, lat, lon },
    listStopsAndStations(stops),
  );
}

/** Copies the current fields of the favorite's stop. Returns `favorite` itself if none has changed. */
export function updateFavoriteStop(favorite: FavoriteStop, stop: Stop): FavoriteStop {
  const isDefaultLabel =
    favorite.label.toLowerCase() === (favorite.stopName ?? stop.name).toLowerCase();
  const label = isDefaultLabel ? stop.name : favorite.label;
  const updated = { ...favorite, ...getFavoriteStopFields(stop), label };
  return JSON.stringify(updated) === JSON.stringify(favorite) ? favorite : updated;
}
