import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDevelopmentCity } from './development-city.ts';

test('an empty CITY_DIRECTORY selects the demo city', () => {
  assert.equal(getDevelopmentCity('').isDemo, true);
});

test('two city directories of the same name get separate databases', () => {
  assert.notEqual(
    getDevelopmentCity('/a/city').databaseName,
    getDevelopmentCity('/b/city').databaseName,
  );
});

test('two spellings of one directory select the same city', () => {
  assert.deepEqual(getDevelopmentCity('cities/../city/'), getDevelopmentCity('city'));
});

test('any directory name gives a valid database name', () => {
  assert.match(getDevelopmentCity(`/${'São Paulo '.repeat(20)}`).databaseName, /^[a-z0-9_]{1,63}$/);
});
