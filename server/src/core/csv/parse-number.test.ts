import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { parseAmount, parseDecimal } from './parse-number.ts';

const EXPECTED_AMOUNTS = {
  '12': 12,
  '12.5': 12.5,
  '12,50': 12.5,
  '1,234.50': 1234.5,
  '1.234,50': 1234.5,
  '1.234.567': 1_234_567,
  '1 234': 1234,
  '0.500': 0.5,
  '1234.500': 1234.5,
  '$ 12,50': 12.5,
  '-$1.50': -1.5,
  '(1.50)': -1.5,
  '1.50-': -1.5,
  '1.2505E+03': 1250.5,
};

for (const [text, expectedAmount] of Object.entries(EXPECTED_AMOUNTS)) {
  test(`reads the amount ${text}`, () => {
    assert.equal(parseAmount(text), expectedAmount);
  });
}

for (const text of ['1.234', '1,234', '-12.500']) {
  test(`refuses the ambiguous amount ${text}`, () => {
    assert.throws(() => parseAmount(text), /decimals or thousands/);
  });
}

for (const text of ['', 'n/a', 'Infinity', '0x10', '1.2.3', '1,23,4', '--1']) {
  test(`refuses "${text}" as not a number`, () => {
    assert.throws(() => parseAmount(text), /is not a number/);
  });
}

test('a decimal mark resolves an ambiguous amount', () => {
  assert.deepEqual([parseAmount('1.234', 'comma'), parseAmount('1.234', 'point')], [1234, 1.234]);
});

test('a coordinate with three decimals is not ambiguous', () => {
  assert.equal(parseDecimal('-32,943'), -32.943);
});

test('reads back any amount that a locale formats with two decimals', async () => {
  const localeArbitrary = fc.constantFrom('en-US', 'es-AR', 'fr-FR', 'de-CH', 'sv-SE');
  await fc.assert(
    fc.property(fc.integer(), localeArbitrary, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      assert.equal(parseAmount(text), cents / 100);
    }),
    { seed: 1, numRuns: 300 },
  );
});
