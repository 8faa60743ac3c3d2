import { findNearest, type Place, type Point, type Stop } from '@ochava/contract';

import { getCountryLanguage } from '../common/country-language.ts';
import type { Gazetteer, GazetteerPlace, GazetteerStreet } from './gazetteer.ts';

const MAX_DISTRICT_DISTANCE_M = 2500;
const NUMBER_FIRST_LANGUAGES = ['en', 'fr'];

/** A search result, before it is formatted for the API. */
export type PlaceMatch = { readonly point: Point } & (
  | { readonly kind: 'stop'; readonly stop: Stop }
  | { readonly kind: 'place'; readonly place: GazetteerPlace }
  | { readonly kind: 'street'; readonly street: GazetteerStreet }
  | { readonly kind: 'address'; readonly street: GazetteerStreet; readonly number: number }
  | { readonly kind: 'intersection'; readonly streets: readonly [GazetteerStreet, GazetteerStreet] }
);

/** Formats addresses and intersections in the conventions of the country's language. */
export function createPlaceFormatter(
  gazetteer: Gazetteer,
  countryCode: string,
): (match: PlaceMatch) => Place {
  const language = getCountryLanguage(countryCode);
  const isNumberFirst = NUMBER_FIRST_LANGUAGES.includes(language);
  const districts = gazetteer.places.filter(({ category }) => category === 'district');

  function getIdentity(match: PlaceMatch): Pick<Place, 'id' | 'name'> {
    switch (match.kind) {
      case 'stop':
        return { id: match.stop.id, name: match.stop.name };
      case 'place':
        return { id: match.place.id, name: match.place.name };
      case 'street':
        return { id: match.street.id, name: match.street.name };
      case 'address': {
        const { street, number } = match;
        const name = isNumberFirst ? `${number} ${street.name}` : `${street.name} ${number}`;
        return { id: `${street.id}/${number}`, name };
      }
      case 'intersection': {
        const [first, second] = match.streets;
        return {
          id: `intersection/${match.point.lat.toFixed(5)},${match.point.lon.toFixed(5)}`,
          name: `${first.name}${second.conjunction}${second.name}`,
        };
      }
    }
  }

  function getDetail(match: PlaceMatch): string | null {
    if (match.kind === 'stop') return match.stop.code;
    if (match.kind === 'place' && match.place.category === 'district') return null;
    if (match.kind === 'place' && match.place.streetName) return match.place.streetName;
    const options = { maxCount: 1, radiusM: MAX_DISTRICT_DISTANCE_M };
    return findNearest(districts, match.point, options)[0]?.name ?? null;
  }

  return (match) => ({
    ...getIdentity(match),
    kind: match.kind,
    category: match.kind === 'place' ? match.place.category : null,
    detail: getDetail(match),
    lat: match.point.lat,
    lon: match.point.lon,
  });
}
