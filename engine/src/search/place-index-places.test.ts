import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import { createPlaceIndex, createPoint, formatPlace } from '../../test/place-fixtures.ts';

const placeIndex = createPlaceIndex([
  createTestElement('0,0 3000,0', { highway: 'primary', name: 'Park Avenue' }),
  createTestElement('100,20', { amenity: 'cinema', name: 'El Cairo' }),
  createTestElement('900,20', { amenity: 'atm' }),
  createTestElement('300,20', { amenity: 'bank', atm: 'yes', name: 'Banco Norte' }),
  createTestElement('200,20', { amenity: 'pharmacy', name: 'Embon' }),
  createTestElement('800,20', { amenity: 'pharmacy', name: 'Farmacia Sur' }),
  createTestElement('400,-20 500,-20 600,-20 600,-220 400,-220 400,-20', {
    leisure: 'park',
    name: 'Jardín Alto',
  }),
  createTestElement('600,-20', { entrance: 'main' }),
  createTestElement('0,40 40,40 40,80 0,80 0,40', {
    amenity: 'bus_station',
    name: 'Terminal de Ómnibus Moreno',
  }),
  createTestElement('10,50', { building: 'yes', name: 'Estación de Omnibus Moreno' }),
  createTestElement('50,50', { amenity: 'bicycle_rental', name: '07 - Terminal Moreno' }),
  createTestElement('1000,10 3000,10 3000,3000 1000,3000 1000,10', {
    aeroway: 'aerodrome',
    iata: 'VNO',
    name: 'Aeródromo Norte',
  }),
  createTestElement('2500,30', { aeroway: 'terminal' }),
  createTestElement('1000,-30 1400,-30 1400,-900 1000,-900 1000,-30', {
    shop: 'mall',
    name: 'Paseo Sur',
  }),
]);

function searchNames(query: string, near?) {
  return placeIndex.searchPlaces(query, near).map(({ name }) => name);
}

test('a type lists its places nearest first, without names that only resemble it', () => {
  assert.deepEqual(searchNames('cajero'), ['Banco Norte', 'Cajero automático']);
});

for (const query of ['la farmacia más cercana', 'nearest pharmacy', 'farmacias']) {
  test(`"${query}" finds the nearest pharmacy, whatever its name`, () => {
    assert.equal(searchNames(query, createPoint(0, 0))[0], 'Embon');
  });
}

test('a street named like a type is not that type', () => {
  assert.equal(searchNames('park avenue')[0], 'Park Avenue');
});

test('a station that is mapped several times is one result, with its type', () => {
  const results = placeIndex.searchPlaces('moreno').map(({ name, type }) => [name, type]);

  assert.deepEqual(results, [['Terminal de Ómnibus Moreno', 'bus_station']]);
});

test('an area is at its main entrance', () => {
  assert.equal(
    formatPlace(placeIndex.searchPlaces('jardin alto')[0]),
    'place Jardín Alto at 600,-20',
  );
});

test('an airport is at its terminal', () => {
  assert.equal(
    formatPlace(placeIndex.searchPlaces('airport')[0]),
    'place Aeródromo Norte at 2500,30',
  );
});

test('an area without a mapped entrance is on the side that faces a street', () => {
  assert.match(formatPlace(placeIndex.searchPlaces('paseo sur')[0]), /,-30$/);
});

test('suggestions omit places that are far from every served stop', () => {
  assert.ok(!searchNames('').includes('Aeródromo Norte'));
  assert.ok(searchNames('').includes('Terminal de Ómnibus Moreno'));
});
