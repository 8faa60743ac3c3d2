import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { formatDescription, formatName } from './name-case.ts';

for (const expectedName of [
  'Corrientes y 9 de Julio',
  'Pueyrredón y H. de la Quintana',
  'La Paz y Los Pumas',
  'Juan XXIII y Ñandú',
  'Gallatin St NE & 10th St NW',
  'Library of Congress',
  '14th and Y St',
  "L'Enfant Plaza",
  "Prince George's Plaza",
  'McPherson Sq',
  '9B Herring Cove via Mumford Terminal',
  'Filippini (VGG)',
  'UCLA',
]) {
  test(`converts the capitals of "${expectedName}"`, () => {
    assert.equal(formatName(expectedName.toUpperCase()), expectedName);
  });
}

test('converts capitals around connectors, abbreviations and notes', () => {
  assert.equal(formatName('Av. ILLIA (Funes) y MORENO'), 'Av. Illia (Funes) y Moreno');
});

test('keeps the acronyms of a mixed-case name', () => {
  assert.equal(formatName('Blue USF Health'), 'Blue USF Health');
});

for (const [description, expectedDescription] of [
  ['ESQUINA NO', 'Esquina N.O.'],
  ['ESQUINA SE', 'Esquina S.E.'],
  ['ESQUINA O', 'Esquina O'],
  ['NO SUBEN PASAJEROS', 'No Suben Pasajeros'],
  ['FRENTE AL CASINO', 'Frente al Casino'],
  ['Opposite 10th St NW', 'Opposite 10th St NW'],
] as const) {
  test(`formats the description "${description}" as "${expectedDescription}"`, () => {
    assert.equal(formatDescription(description), expectedDescription);
  });
}

test('formatName changes only the case of a name', async () => {
  const capitals = fc.string({ unit: fc.constantFrom(..."ADELMCSTXYÑÉ19 .'-(&)"), maxLength: 30 });
  await fc.assert(
    fc.property(capitals, (name) => formatName(name).toUpperCase() === name),
    { seed: 1, numRuns: 500 },
  );
});
