import { pointSchema } from '@ochava/contract';
import { z } from 'zod';

export const LABEL_MAX_LENGTH = 30;

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

export const savedPlaceSchema = pointSchema.extend({
  id: z.string(),
  kind: z.enum(SAVED_PLACE_KINDS),
  /** The rider's text for kind `other`. It is empty for the kinds whose title is translated. */
  label: z.string(),
  /** The address or the name of the place. */
  name: z.string(),
});
export type SavedPlace = Readonly<z.infer<typeof savedPlaceSchema>>;

export type SavedPlaceTitle = Pick<SavedPlace, 'kind' | 'label'>;

/** Finds the place that has the same title, ignoring case. A title identifies at most one place. */
export function findPlaceByTitle(
  places: readonly SavedPlace[],
  { kind, label }: SavedPlaceTitle,
): SavedPlace | undefined {
  return places.find(
    (place) => place.kind === kind && place.label.toLowerCase() === label.toLowerCase(),
  );
}

/**
 * Inserts or updates `place`, and removes another place with its title. The result is ordered Home,
 * Work, then the others by age.
 */
export function upsertPlace(places: readonly SavedPlace[], place: SavedPlace): SavedPlace[] {
  const replacedPlace = findPlaceByTitle(places, place);
  const placesById = new Map(places.map((other) => [other.id, other]));
  if (replacedPlace && replacedPlace.id !== place.id) placesById.delete(replacedPlace.id);
  placesById.set(place.id, place);
  return SAVED_PLACE_KINDS.flatMap((kind) =>
    [...placesById.values()].filter((other) => other.kind === kind),
  );
}

/** Lists Home and Work, unless they are saved. */
export function listUnsavedKinds(places: readonly SavedPlace[]): SavedPlaceKind[] {
  return (['home', 'work'] as const).filter(
    (kind) => !findPlaceByTitle(places, { kind, label: '' }),
  );
}
