import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_HASH_SECRET } from '../../test/test-city.ts';
import { readConfiguration } from './configuration.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/ochava',
  CITY_BUILD_DIRECTORY: 'build/city',
  CARD_HASH_SECRET: TEST_HASH_SECRET,
};

test('names every missing variable', () => {
  assert.throws(() => readConfiguration({}), {
    message:
      'DATABASE_URL: is required\nCITY_BUILD_DIRECTORY: is required\nCARD_HASH_SECRET: is required',
  });
});

test('by default listens on loopback and trusts no proxy or origin', () => {
  const { host, trustedProxies, corsOrigins } = readConfiguration(REQUIRED_VARIABLES);

  assert.deepEqual([host, trustedProxies, corsOrigins], ['127.0.0.1', [], []]);
});

test('an empty variable counts as unset', () => {
  assert.equal(readConfiguration({ ...REQUIRED_VARIABLES, PORT: '' }).port, 3000);
});

test('splits TRUSTED_PROXIES at commas', () => {
  const environment = { ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, ::1' };

  assert.deepEqual(readConfiguration(environment).trustedProxies, ['10.0.0.0/8', '::1']);
});

test('rejects TRUSTED_PROXIES=true', () => {
  const environment = { ...REQUIRED_VARIABLES, TRUSTED_PROXIES: 'true' };

  assert.throws(() => readConfiguration(environment), /TRUSTED_PROXIES: must list IP addresses/);
});

test('rejects a CARD_HASH_SECRET under 32 characters', () => {
  const environment = { ...REQUIRED_VARIABLES, CARD_HASH_SECRET: 'short' };

  assert.throws(() => readConfiguration(environment), /CARD_HASH_SECRET: must have at least 32/);
});

test('splits a feed header at its first colon', () => {
  const environment = { ...REQUIRED_VARIABLES, GTFS_RT_HEADER: 'Authorization: apikey a:b' };

  assert.deepEqual(readConfiguration(environment).realtimeHeaders, { Authorization: 'apikey a:b' });
});
