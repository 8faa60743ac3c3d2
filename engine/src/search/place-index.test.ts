import assert from 'node:assert/strict';
import { test } from 'node:test';

import { placeSchema } from '@ochava/contract';
import * as fc from 'fast-check';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import {
  createAddress,
  createPlaceIndex,
  createPoint,
  formatPlace,
} from '../../test/place-fixtures.ts';

const ELEMENTS = [
  createTestElement('0,0 500,0 1000,0', { highway: 'pedestrian', name: 'Córdoba' }),
  createTestElement('500,500 500,0 500,-490 500,-510', {
    highway: 'secondary',
    name: 'Corrientes',
  }),
  createTestElement('0,-490 500,-490 1000,-490', {
    highway: 'primary',
    name: 'Avenida Carlos Pellegrini',
  }),
  createTestElement('0,-510 500,-510 1000,-510', {
    highway: 'primary',
    name: 'Avenida Carlos Pellegrini',
  }),
  createTestElement('0,-900 1000,-900', { highway: 'primary', name: 'Bulevar 27 de Febrero' }),
  createTestElement('9000,0 9400,0', { highway: 'residential', name: 'Córdoba' }),
  createTestElement('100,-520 200,-520', { 'addr:interpolation': 'even' }),
  createAddress('100,-520', 'Avenida Carlos Pellegrini', '1200'),
  createAddress('200,-520', 'Avenida Carlos Pellegrini', '1300'),
  createAddress('100,-480', 'Av. Pellegrini', '1201'),
  createAddress('200,-480', 'Av. Pellegrini', '1301'),
  createAddress('700,-910', 'Bulevar 27 de Febrero', '850'),
  createTestElement('600,10 700,10 700,110', {
    'addr:interpolation': 'even',
    'addr:street': 'Córdoba',
  }),
  createTestElement('600,10', { 'addr:housenumber': '400' }),
  createTestElement('700,110', { 'addr:housenumber': '600' }),
  createTestElement('900,200 1000,200 1000,300 900,300 900,200', {
    type: 'multipolygon',
    historic: 'monument',
    name: 'Monumento Histórico Nacional a la Bandera',
    short_name: 'Monumento a la Bandera',
  }),
  createTestElement('10,20', { amenity: 'cafe', name: 'Bar Monumento a la Bandera' }),
  createTestElement('100,300', { amenity: 'pharmacy', name: 'Farmacia Central' }),
  createTestElement('900,-300', { amenity: 'pharmacy', name: 'Farmacia Central' }),
  createTestElement('300,300', {
    amenity: 'hospital',
    name: 'Hospital de Emergencias',
    alt_name: 'HECA;Clemente',
  }),
  createTestElement('290,290 320,290 320,320 290,290', {
    building: 'yes',
    name: 'Hospital de Emergencias',
  }),
  createTestElement('400,100', { place: 'neighbourhood', name: 'Centro' }),
];
const placeIndex = createPlaceIndex(ELEMENTS);

for (const [title, query, expectedPlace] of [
  [
    'the intersection of two named streets',
    'cordoba y corrientes',
    'intersection Córdoba y Corrientes at 500,0',
  ],
  [
    'an intersection with its streets in the order of the query',
    'corrientes y cordoba',
    'intersection Corrientes y Córdoba at 500,0',
  ],
  [
    'an intersection joined by a symbol',
    'Córdoba/Corrientes',
    'intersection Córdoba y Corrientes at 500,0',
  ],
  [
    'one intersection for a divided avenue',
    'corrientes & pellegrini',
    'intersection Corrientes y Avenida Carlos Pellegrini at 500,-500',
  ],
  [
    'a relation by its short_name',
    'monumento a la bandera',
    'place Monumento Histórico Nacional a la Bandera at 950,250',
  ],
  [
    'an address on an interpolation way',
    'pellegrini 1250',
    'address Avenida Carlos Pellegrini 1250 at 150,-520',
  ],
  [
    'an address between two known numbers on its side',
    'pellegrini 1251',
    'address Avenida Carlos Pellegrini 1251 at 150,-480',
  ],
  [
    'an address after the bend of an interpolation way',
    'cordoba 550',
    'address Córdoba 550 at 700,60',
  ],
  [
    'an address with the number first',
    '1250 Av. Pellegrini',
    'address Avenida Carlos Pellegrini 1250 at 150,-520',
  ],
  [
    'an address followed by the city',
    'Pellegrini 1250, Villa Norte',
    'address Avenida Carlos Pellegrini 1250 at 150,-520',
  ],
  [
    'an address on a street with a number in its name',
    'bv 27 de febrero 850',
    'address Bulevar 27 de Febrero 850 at 700,-910',
  ],
  ['the street, for a number that it lacks', 'corrientes 9000', 'street Corrientes at 500,0'],
  ['a stop by its number', '4503', 'stop CORRIENTES y CORDOBA at 505,15'],
  ['a place by its alt_name', 'heca', 'place Hospital de Emergencias at 300,300'],
  ['a place by prefixes', 'hosp emer', 'place Hospital de Emergencias at 300,300'],
  ['a place despite typos', 'ospital de emergnecias', 'place Hospital de Emergencias at 300,300'],
]) {
  test(`ranks first ${title}`, () => {
    assert.equal(formatPlace(placeIndex.searchPlaces(query)[0]), expectedPlace);
  });
}

test('ranks the nearer of two equal places first', () => {
  const [first] = placeIndex.searchPlaces('farmacia', createPoint(1000, -400));

  assert.equal(formatPlace(first), 'place Farmacia Central at 900,-300');
});

test('lists a place once when it is mapped as a node and as a building', () => {
  assert.equal(placeIndex.searchPlaces('hospital').length, 1);
});

test('lists distant streets of one name as separate results', () => {
  const streets = placeIndex.searchPlaces('cordoba').filter(({ kind }) => kind === 'street');

  assert.deepEqual(
    streets.map(({ detail }) => detail),
    ['Centro', null],
  );
});

test('finds nothing for an unknown name', () => {
  assert.deepEqual(placeIndex.searchPlaces('zoologico'), []);
});

const englishIndex = createPlaceIndex(ELEMENTS, 'US');

test('puts the house number first in an English-speaking country', () => {
  assert.equal(englishIndex.searchPlaces('cordoba 400')[0].name, '400 Córdoba');
});

test('joins the streets of an intersection with "&" in an English-speaking country', () => {
  assert.equal(
    englishIndex.findIntersection('cordoba and corrientes').name,
    'Córdoba & Corrientes',
  );
});

test('joins the streets of an intersection with "e" before a Spanish name that starts with I', () => {
  const elements = [
    createTestElement('0,0 500,0', { highway: 'residential', name: 'Mendoza' }),
    createTestElement('0,0 0,500', { highway: 'residential', name: 'Italia' }),
  ];
  const index = createPlaceIndex(elements);

  assert.equal(index.findIntersection('mendoza y italia').name, 'Mendoza e Italia');
});

test('finds no intersection of streets that do not meet', () => {
  assert.equal(placeIndex.findIntersection('Córdoba y Pellegrini'), null);
});

test('names the intersection at a point', () => {
  assert.equal(placeIndex.findPlaceAt(createPoint(510, 2)).name, 'Córdoba y Corrientes');
});

test("interpolates the address at a point on that point's side of the street", () => {
  assert.equal(
    placeIndex.findPlaceAt(createPoint(140, -518)).name,
    'Avenida Carlos Pellegrini 1240',
  );
});

test('any query gives at most 10 valid places with distinct ids', async () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('y', 'cordoba', 'corrientes', '1250', 'de', '&', ',', 'constructor'),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const property = fc.property(fc.array(wordArbitrary, { maxLength: 8 }), (words) => {
    const places = placeSchema
      .array()
      .max(10)
      .parse(placeIndex.searchPlaces(words.join(' ')));
    assert.equal(new Set(places.map(({ id }) => id)).size, places.length);
  });
  await fc.assert(property, { seed: 3, numRuns: 500 });
});

test('a blank query lists the most prominent places first', () => {
  const [first, second] = placeIndex.searchPlaces('');

  assert.deepEqual([first.category, second.category].sort(), ['health', 'landmark']);
});
