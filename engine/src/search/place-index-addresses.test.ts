import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import {
  createAddress,
  createPlaceIndex,
  createPoint,
  formatPlace,
} from '../../test/place-fixtures.ts';

function createStreet(positions: string, name: string) {
  return createTestElement(positions, { highway: 'residential', name });
}

const placeIndex = createPlaceIndex([
  createStreet('-600,0 0,0 200,0 400,0 1000,0 1800,600', 'Lagos'),
  ...[100, 200, 300, 400].map((number) => createAddress(`${number},10`, 'Lagos', String(number))),
  createAddress('-100,10', 'Lagos', '100 bis'),
  createAddress('-200,10', 'Lagos', '200 bis'),
  createStreet('200,0 200,300', '9 de Julio'),
  createStreet('400,0 400,300', 'Entre Ríos'),
  createStreet('0,-500 2000,-500', 'Junín'),
  createAddress('300,-490', 'Junín', '300'),
  createAddress('1700,-490', 'Junín', '1700'),
  createStreet('9000,0 9400,0', 'Junín'),
  createAddress('9100,10', 'Junín', '1050'),
  createTestElement('0,100', { place: 'city', name: 'Villa Norte' }),
  createTestElement('9000,100', { place: 'town', name: 'Funes' }),
  createTestElement('5000,-900 9900,-900 9900,900 5000,900 5000,-900', {
    type: 'multipolygon',
    boundary: 'administrative',
    admin_level: '8',
    name: 'Municipio de Funes',
  }),
  createTestElement('-30,2000 0,2030 30,2000 0,1970 -30,2000', {
    highway: 'primary',
    junction: 'roundabout',
  }),
  createStreet('-500,2000 -30,2000', 'Mendoza'),
  createStreet('0,2500 0,2030', 'Oroño'),
]);

describe('the first result', () => {
  for (const [title, query, expectedPlace] of [
    ['extrapolates a number beyond the mapped ones', 'lagos 900', 'address Lagos 900 at 900,0'],
    ['follows a bend in the street', 'lagos 1800', 'address Lagos 1800 at 1701,526'],
    [
      'interpolates across a wide gap, in the main town',
      'junin 1050',
      'address Junín 1050 at 1050,-500',
    ],
    [
      'is in the town that the query names',
      'junin 1050 funes',
      'address Junín 1050, Funes at 9100,10',
    ],
    [
      'counts "bis" numbers backwards where the map does',
      'lagos 150 bis',
      'address Lagos 150 bis at -150,10',
    ],
    ['ignores a floor', 'bv lagos 200 piso 3', 'address Lagos 200 at 200,10'],
    ['ignores a floor that is an ordinal', 'lagos 200 3ro', 'address Lagos 200 at 200,10'],
    ['ignores an apartment', 'lagos 200 3 B', 'address Lagos 200 at 200,10'],
    ['keeps a number after a comma', 'Lagos, 200, Santa Fe', 'address Lagos 200 at 200,10'],
    ['reads a number in words', 'lagos doscientos cincuenta', 'address Lagos 250 at 250,10'],
    [
      'reads a number word in a street name',
      'lagos and nueve de julio',
      'intersection Lagos y 9 de Julio at 200,0',
    ],
    ['is a corner at a roundabout', 'mendoza y oroño', 'intersection Mendoza y Oroño at 0,2030'],
    [
      'is the middle of a block',
      'lagos entre entre rios y 9 de julio',
      'street Lagos entre Entre Ríos y 9 de Julio at 300,0',
    ],
  ]) {
    test(title, () => {
      assert.equal(formatPlace(placeIndex.searchPlaces(query)[0]), expectedPlace);
    });
  }
});

test('an ordinal is not a house number', () => {
  const kinds = placeIndex.searchPlaces('2nd lagos').map(({ kind }) => kind);

  assert.equal(kinds.includes('address'), false);
});

test('an extrapolated address is approximate', () => {
  assert.equal(placeIndex.searchPlaces('lagos 900')[0].isApproximate, true);
});

test('an address between nearby mapped numbers is not approximate', () => {
  assert.equal(placeIndex.searchPlaces('lagos 250')[0].isApproximate, undefined);
});

test("a number far beyond the street's end is reported as unmatched", () => {
  const [{ kind, unmatchedNumber }] = placeIndex.searchPlaces('lagos 9000');

  assert.deepEqual({ kind, unmatchedNumber }, { kind: 'street', unmatchedNumber: '9000' });
});

test("a rider in another town gets that town's address first", () => {
  assert.equal(
    placeIndex.searchPlaces('junin 1050', createPoint(9000, 0))[0].name,
    'Junín 1050, Funes',
  );
});

test('a corner at a roundabout resolves as a waypoint', () => {
  assert.equal(placeIndex.findIntersection('Oroño & Mendoza').name, 'Oroño y Mendoza');
});
