import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyPlacesCsv } from './read-places-csv.ts';

const CITY = {
  center: { lat: 10, lon: 20 },
  bounds: { south: 9.9, west: 19.9, north: 10.1, east: 20.1 },
};
const STADIUM = {
  id: 'way/1',
  name: 'Estadio Ríos',
  aliases: ['ER'],
  category: 'sport',
  types: ['stadium'],
  streetName: null,
  prominence: 0.9,
  lat: 10,
  lon: 20,
};

function applyRows(rows: string, places = [STADIUM]) {
  return applyPlacesCsv(Buffer.from(`name,lat,lon,aliases,category\n${rows}`), places, CITY);
}

test('a row without a position adds aliases to the mapped place', async () => {
  assert.deepEqual(await applyRows('estadio rios,,,La Cancha | El Coloso,'), [
    { ...STADIUM, aliases: ['ER', 'La Cancha', 'El Coloso'] },
  ]);
});

test('a row with a nearby position moves the mapped place', async () => {
  assert.deepEqual(await applyRows('Estadio Ríos,10.001,20,,'), [{ ...STADIUM, lat: 10.001 }]);
});

test('a row with a new name adds a place', async () => {
  const [, { name, aliases, category, lat, lon }] = await applyRows(
    'Campus,10.01,20.02,La Tundra,Education',
  );

  assert.deepEqual(
    [name, aliases, category, lat, lon],
    ['Campus', ['La Tundra'], 'education', 10.01, 20.02],
  );
});

for (const [title, rows, expectedError] of [
  ['an unknown name without a position', 'Campus,,,La Tundra,', /places\.csv.*2.*add lat and lon/],
  ['swapped coordinates', 'Campus,20,10,,', /places\.csv.*lat/],
  ['a latitude without a longitude', 'Campus,10,,,', /places\.csv.*lon/],
  ['an unknown category', 'Campus,10,20,,college', /category.*is not one of landmark/],
  ['an empty name', ',10,20,La Tundra,', /name.*is empty/],
] as const) {
  test(`rejects ${title}`, () => assert.rejects(applyRows(rows), expectedError));
}

test('rejects a name of several places without a position', async () => {
  const places = [STADIUM, { ...STADIUM, id: 'way/2', lat: 10.05 }];

  await assert.rejects(applyRows('Estadio Ríos,,,La Cancha,', places), /names 2 places/);
});
