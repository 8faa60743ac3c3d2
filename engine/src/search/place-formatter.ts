import { type City, findNearest, type Place, type Point, type Stop } from '@ochava/contract';

import { getCountryLanguage } from '../common/country-language.ts';
import type { Gazetteer, GazetteerPlace, GazetteerStreet } from './gazetteer.ts';
import { findTown } from './towns.ts';

const MAX_DISTRICT_DISTANCE_M = 2500;
const NUMBER_FIRST_LANGUAGES = ['en', 'fr'];
const ENTRE_LANGUAGES = ['es', 'fr', 'pt'];

type StreetPair = readonly [GazetteerStreet, GazetteerStreet];

/** A search result, before it is formatted for the API. */
export type PlaceMatch = { readonly point: Point } & (
  | { readonly kind: 'stop'; readonly stop: Stop }
  | { readonly kind: 'place'; readonly place: GazetteerPlace }
  | { readonly kind: 'street'; readonly street: GazetteerStreet; readonly unmatchedNumber?: string }
  | { readonly kind: 'block'; readonly street: GazetteerStreet; readonly crossStreets: StreetPair }
  | {
      readonly kind: 'address';
      readonly street: GazetteerStreet;
      readonly number: string;
      readonly isApproximate?: boolean;
    }
  | { readonly kind: 'intersection'; readonly streets: StreetPair }
);

function joinStreetNames([first, second]: StreetPair): string {
  return `${first.name}${second.conjunction}${second.name}`;
}

function formatPointId(kind: string, { lat, lon }: Point): string {
  return `${kind}/${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** Formats addresses and intersections in the conventions of the country's language. */
export function createPlaceFormatter(
  { places, towns }: Gazetteer,
  city: Pick<City, 'countryCode' | 'center'>,
): (match: PlaceMatch) => Place {
  const language = getCountryLanguage(city.countryCode);
  const isNumberFirst = NUMBER_FIRST_LANGUAGES.includes(language);
  const betweenWord = ENTRE_LANGUAGES.includes(language) ? 'entre' : 'between';
  const districts = places.filter(
    ({ category, name }) => category === 'district' && !towns.some((town) => town.name === name),
  );
  const centralTown = findTown(towns, city.center);

  function findDistrictName(point: Point): string | null {
    const options = { maxCount: 1, radiusM: MAX_DISTRICT_DISTANCE_M };
    return findNearest(districts, point, options)[0]?.name ?? null;
  }

  function findOtherTownName(point: Point): string | undefined {
    const town = findTown(towns, point);
    return town === centralTown ? undefined : town?.name;
  }

  function formatNamedPlace(place: GazetteerPlace): Omit<Place, 'lat' | 'lon'> {
    const { id, name, category, streetName, types } = place;
    const townName = findOtherTownName(place);
    const localDetail =
      streetName ?? (townName || category === 'district' ? null : findDistrictName(place));
    const detail = [localDetail, townName === name ? null : townName].filter(Boolean).join(', ');
    return {
      id,
      name,
      kind: 'place',
      category,
      detail: detail || null,
      ...(types[0] && { type: types[0] }),
    };
  }

  function formatStreetMatch(
    match: Exclude<PlaceMatch, { kind: 'stop' | 'place' }>,
  ): Omit<Place, 'category' | 'detail' | 'lat' | 'lon'> {
    switch (match.kind) {
      case 'street': {
        const { kind, street, unmatchedNumber } = match;
        return {
          kind,
          id: street.id,
          name: street.name,
          ...(unmatchedNumber && { unmatchedNumber }),
        };
      }
      case 'block': {
        const name = `${match.street.name} ${betweenWord} ${joinStreetNames(match.crossStreets)}`;
        return { kind: 'street', id: formatPointId('block', match.point), name };
      }
      case 'address': {
        const { kind, street, number, isApproximate } = match;
        const name = isNumberFirst ? `${number} ${street.name}` : `${street.name} ${number}`;
        return {
          kind,
          id: `${street.id}/${number}`,
          name,
          ...(isApproximate && { isApproximate }),
        };
      }
      case 'intersection': {
        const { kind, point, streets } = match;
        return { kind, id: formatPointId(kind, point), name: joinStreetNames(streets) };
      }
    }
  }

  return (match) => {
    const { lat, lon } = match.point;
    if (match.kind === 'place') return { ...formatNamedPlace(match.place), lat, lon };
    if (match.kind === 'stop') {
      const { id, name, code, isCodeInternal } = match.stop;
      return {
        id,
        name,
        kind: 'stop',
        category: null,
        detail: isCodeInternal ? null : code,
        lat,
        lon,
      };
    }

    // Street names repeat between towns, so the town is part of the name that trips show and speak.
    const fields = formatStreetMatch(match);
    const townName = findOtherTownName(match.point);
    const name = townName ? `${fields.name}, ${townName}` : fields.name;
    const detail = townName ? null : findDistrictName(match.point);
    return { ...fields, name, category: null, detail, lat, lon };
  };
}
