import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isSpellingCorrected } from './match-places.ts';

for (const [name, query, expected] of [
  ['Iberia', 'la siberia', true],
  ['Avenida Pellegrini & Corrientes', 'pelegrini y corrientes', true],
  ['Avenida Pellegrini & Corrientes', 'av pellegrini y corrientes', false],
  ['Bulevar Oroño 1200', 'bv orono 1200', false],
  ['Maritime Museum', 'the museum', false],
  ['Corner Drugs', 'pharmacy', false],
] as const) {
  test(`isSpellingCorrected is ${expected} for "${query}" and "${name}"`, () => {
    assert.equal(isSpellingCorrected(name, query), expected);
  });
}
