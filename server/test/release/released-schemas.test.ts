import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getReleasedResponseSchema } from './released-schemas.ts';

const balanceSchema = getReleasedResponseSchema('POST /cards/balance', 200);
const BALANCE = {
  cardToken: 'token',
  lastFourDigits: '3456',
  balance: 1,
  balanceAt: '2026-03-04T15:41:00-03:00',
  status: 'active',
};

test('a released schema accepts an added field', () => {
  assert.ok(balanceSchema.safeParse({ ...BALANCE, addedField: 1 }).success);
});

test('a released schema rejects a removed field', () => {
  const { balance: _balance, ...otherFields } = BALANCE;

  assert.ok(!balanceSchema.safeParse(otherFields).success);
});

test('a released schema rejects an added enum value', () => {
  assert.ok(!balanceSchema.safeParse({ ...BALANCE, status: 'expired' }).success);
});
