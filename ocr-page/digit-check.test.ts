import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isPlausibleReading } from './digit-check.ts';
import { createRaster } from './raster.ts';

const DOT_SIZE = 8;

/** `pattern` is a 5 by 7 dot matrix, with its rows separated by spaces. */
function drawGlyph(pattern: string) {
  const rows = pattern.split(' ');
  const width = 5 * DOT_SIZE;
  return createRaster({ width, height: 7 * DOT_SIZE }, (index) => {
    const row = rows[Math.floor(index / width / DOT_SIZE)];
    return Number(row?.[Math.floor((index % width) / DOT_SIZE)] === '#');
  });
}

const GLYPHS = {
  '0': drawGlyph('##### #...# #...# #...# #...# #...# #####'),
  '1': drawGlyph('.##.. ..#.. ..#.. ..#.. ..#.. ..#.. #####'),
  '2': drawGlyph('##### ....# ....# ##### #.... #.... #####'),
  '3': drawGlyph('##### ....# ....# .#### ....# ....# #####'),
  '4': drawGlyph('#..#. #..#. #..#. #..#. ##### ...#. ...#.'),
  '5': drawGlyph('##### #.... #.... ##### ....# ....# #####'),
  '6': drawGlyph('##### #.... #.... ##### #...# #...# #####'),
  '7': drawGlyph('##### ...## ...#. ..##. ..#.. .##.. .#...'),
  '8': drawGlyph('##### #...# ##.## .###. ##.## #...# #####'),
  '9': drawGlyph('##### #...# #...# ##### ....# ....# #####'),
};

test('accepts a correct reading of every digit', () => {
  assert.ok(isPlausibleReading('0123456789', Object.values(GLYPHS)));
});

test('refuses a reading that skips a glyph', () => {
  assert.equal(isPlausibleReading('0', [GLYPHS[0], GLYPHS[0]]), false);
});

for (const [printedDigit, misreadings] of [
  ['0', '689O'],
  ['1', '7'],
  ['3', '58'],
  ['4', '1'],
  ['5', '36'],
  ['6', '089'],
  ['7', '1'],
  ['8', '0369'],
] as const) {
  test(`refuses a ${printedDigit} read as any of "${misreadings}"`, () => {
    const accepted = [...misreadings].filter((text) =>
      isPlausibleReading(text, [GLYPHS[printedDigit]]),
    );

    assert.deepEqual(accepted, []);
  });
}
