import type { TFunction } from 'i18next';

import type { NamedPoint } from '@/core/navigation/hrefs';

import type { SavedPlace, SavedPlaceTitle } from '../domain/saved-place';

/** Returns "Home", "Work" or the rider's label. */
export function formatPlaceTitle(t: TFunction, { kind, label }: SavedPlaceTitle): string {
  return kind === 'other' ? label : t(`savedPlaces.kinds.${kind}`);
}

/** Converts a label to a title. A label that reads "Home" or "Work" becomes that kind. */
export function parsePlaceTitle(t: TFunction, text: string): SavedPlaceTitle {
  const label = text.trim();
  const kind = (['home', 'work'] as const).find(
    (candidate) => t(`savedPlaces.kinds.${candidate}`).toLowerCase() === label.toLowerCase(),
  );
  return kind ? { kind, label: '' } : { kind: 'other', label };
}

/** Returns the place as the endpoint of a trip, named by its title. */
export function toTripEndpoint(t: TFunction, place: SavedPlace): NamedPoint {
  return { name: formatPlaceTitle(t, place), lat: place.lat, lon: place.lon };
}
