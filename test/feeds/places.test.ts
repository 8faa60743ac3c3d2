import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateDistanceMeters, type Point } from '@ochava/contract';
import { PlaceIndex } from '@ochava/engine/search/place-index.ts';

import { loadRealCity } from './real-data.ts';

const rosario = await loadRealCity('rosario');
const placeIndex = new PlaceIndex(rosario);

/** The timetable's stops are a source of positions that is independent of OSM. */
function calculateDistanceToStopM(point: Point, stopNamePattern: RegExp) {
  const stops = rosario.stops.filter(({ name }) => stopNamePattern.test(name));
  return Math.min(...stops.map((stop) => calculateDistanceMeters(stop, point)));
}

for (const query of ['cordoba y corrientes', 'corrientes y cordoba']) {
  test(`"${query}" finds the intersection of Córdoba and Corrientes first`, () => {
    const [first] = placeIndex.searchPlaces(query);

    assert.equal(first.kind, 'intersection');
    assert.ok(calculateDistanceToStopM(first, /^CORRIENTES y CORDOBA$/i) < 40);
  });
}

test('"monumento a la bandera" finds the monument, an OSM relation, first', () => {
  const [first] = placeIndex.searchPlaces('monumento a la bandera');

  assert.equal(first.name, 'Monumento Histórico Nacional a la Bandera');
  assert.match(first.id, /^relation\//);
});

test('"pellegrini 1250" finds the address between Mitre and Entre Ríos first', () => {
  const [first] = placeIndex.searchPlaces('pellegrini 1250');

  assert.equal(first.name, 'Avenida Carlos Pellegrini 1250');
  assert.ok(calculateDistanceToStopM(first, /(?=.*PELLEGRINI).*(MITRE|ENTRE RIOS)/i) < 120);
});

test('"parque independencia" finds the park first', () => {
  assert.equal(
    placeIndex.searchPlaces('parque independencia')[0].name,
    'Parque de la Independencia',
  );
});
