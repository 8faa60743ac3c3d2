import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { TaxiRequest } from '@ochava/contract';

import { getTaxiUpdate } from './taxi-dispatcher.ts';

const REQUEST: TaxiRequest = {
  id: '7b1f3c1e-7a55-4c0b-9f0e-2f6f1d8f6a10',
  pickupLat: 0,
  pickupLon: 0,
  note: '',
  phone: '+13125550142',
  status: 'searching',
  plate: null,
  etaMin: null,
  createdAt: '2026-03-07T12:00:00Z',
};

function getUpdateAfter(ageSeconds: number, overrides: Partial<TaxiRequest> = {}) {
  return getTaxiUpdate(
    { ...REQUEST, ...overrides },
    Date.parse(REQUEST.createdAt) + ageSeconds * 1000,
  );
}

test('a request younger than 15 s gets no update', () => {
  assert.equal(getUpdateAfter(14), null);
});

test('a request is assigned after 15 s', () => {
  assert.partialDeepStrictEqual(getUpdateAfter(15), { status: 'assigned', etaMin: 3 });
});

test('the ETA of an assigned request decreases with its age', () => {
  assert.deepEqual(getUpdateAfter(40, { status: 'assigned', etaMin: 3 }), { etaMin: 2 });
});

test('an assigned request becomes arrived when its ETA reaches 0', () => {
  assert.deepEqual(getUpdateAfter(150, { status: 'assigned', etaMin: 1 }), { status: 'arrived' });
});

test('a request from a phone that ends in 99 is never assigned', () => {
  assert.equal(getUpdateAfter(500, { phone: '+13125550199' }), null);
});
