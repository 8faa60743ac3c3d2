import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchStops, searchStops } from './stop-search.ts';

const STOPS = [
  ['45', 'Mitre y Santa Fe'],
  ['4503', 'Jujuy y Dorrego'],
  ['1200', 'Córdoba y Dorrego'],
  ['1201', 'Dorrego y Córdoba'],
  ['0310', 'Central Ave & 22nd St'],
  ['7001', 'Pellegrini y Oroño'],
  ['7002', 'Corrientes y 9 de Julio'],
  ['7003', 'J. J. Paso y Treinta y Tres Orientales'],
  ['7004', 'M St & Milan Rd'],
].map(([code, name], index) => ({ id: code, code, name, lat: -index / 100, lon: 0, lineIds: [] }));
const NEAR = { lat: -1, lon: 0 };

function listCodes(stops) {
  return stops.map(({ code }) => code);
}

for (const [title, query, expectedCodes] of [
  ['an exact code before nearer codes with that prefix', '45', ['45', '4503']],
  ['a code after the word for stop', 'parada 4503', ['4503']],
  ['a code without its leading zero', 'Stop 310', ['0310']],
  ['name matches nearest first', 'dorr', ['1201', '1200', '4503']],
  ['streets in either order, without accents', 'DORREGO and cordoba', ['1201', '1200']],
  ['an abbreviated street type by its full word', 'Central Avenue', ['0310']],
  ['a name without the street type of the query', 'bv oroño', ['7001']],
  ['a name despite a typo', 'pelegrini y oroño', ['7001']],
  ['a name while the connector is unfinished', 'pellegrini an', ['7001']],
  ['a name that starts with a number word', 'mil', ['7004']],
  ['nothing for the middle of a word', 'rrientes y rrego', []],
  ['nothing for punctuation alone', ' . ', []],
] as const) {
  test(`searchStops finds ${title}`, () => {
    assert.deepEqual(listCodes(searchStops(STOPS, query, NEAR)), expectedCodes);
  });
}

for (const [title, query, expectedCodes] of [
  ['a code in words', 'stop forty five oh three', ['4503']],
  ['no code by its prefix', '450', []],
  ['no name by a number alone', '9', []],
  ['digits by a Spanish word', 'corrientes and nueve de julio', ['7002']],
  ['a number by its Spanish ordinal', 'corrientes y 9no de julio', ['7002']],
  ['an ordinal by English words', 'central and twenty second street', ['0310']],
  ['number words by digits', 'paso y 33 orientales', ['7003']],
  ['initials by given names', 'juan josé paso', ['7003']],
  ['no other street for a missing lettered one', 'e st and milan', []],
  ['no lettered street by a word', 'main street', []],
  ['the stop whose streets are in the order of the query', 'dorrego and cordoba', ['1201']],
] as const) {
  test(`matchStops finds ${title}`, () => {
    assert.deepEqual(listCodes(matchStops(STOPS, query)), expectedCodes);
  });
}

test('matchStops selects the best match among the candidates', () => {
  const stops = matchStops(STOPS, 'dorrego y cordoba', { isCandidate: ({ id }) => id !== '1201' });

  assert.deepEqual(listCodes(stops), ['1200']);
});
