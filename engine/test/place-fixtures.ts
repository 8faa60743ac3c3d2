import { METERS_PER_LATITUDE_DEGREE, type Place, type Point, toPoint } from '@ochava/contract';

import {
  createTestElement,
  importTestElements,
  offsetCoordinate,
  type TestElement,
} from '../../server/test/osm-fixtures.ts';
import { PlaceIndex } from '../src/search/place-index.ts';

export function createAddress(position: string, street: string, number: string): TestElement {
  return createTestElement(position, { 'addr:street': street, 'addr:housenumber': number });
}

export function createPoint(eastM: number, northM: number): Point {
  return toPoint(offsetCoordinate(eastM, northM));
}

/** Indexes `elements` as the city "Villa Norte", with stops at 505,15 and 900,100. */
export function createPlaceIndex(elements: readonly TestElement[], countryCode = 'AR'): PlaceIndex {
  return new PlaceIndex({
    gazetteer: importTestElements(elements, countryCode).gazetteer,
    stops: [
      {
        id: 's1',
        code: '4503',
        name: 'CORRIENTES y CORDOBA',
        lineIds: ['1'],
        ...createPoint(505, 15),
      },
      { id: 's2', code: '77', name: 'Puerto', lineIds: ['1'], ...createPoint(900, 100) },
    ],
    city: { name: 'Villa Norte', countryCode, center: createPoint(0, 0) },
  });
}

export function formatPlace({ kind, name, lat, lon }: Place): string {
  const position = [lon, lat].map((degrees) => Math.round(degrees * METERS_PER_LATITUDE_DEGREE));
  return `${kind} ${name} at ${position.join()}`;
}
