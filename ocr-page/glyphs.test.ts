import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findComponents } from './connected-components.ts';
import { extractGlyphs, GLYPH_HEIGHT } from './glyphs.ts';
import { createRaster, getValue, type Raster } from './raster.ts';

const ROW_SIZE = 2 * GLYPH_HEIGHT;

/** `isInk` gets coordinates relative to the centre of the row. */
function drawRow(isInk: (x: number, y: number) => boolean) {
  return createRaster({ width: ROW_SIZE, height: ROW_SIZE }, (index) =>
    Number(isInk((index % ROW_SIZE) - GLYPH_HEIGHT, Math.floor(index / ROW_SIZE) - GLYPH_HEIGHT)),
  );
}

function isInsideZero(x: number, y: number) {
  return Math.hypot(x / 18, y / 28) < 1;
}

function isOnZero(x: number, y: number) {
  return isInsideZero(x, y) && Math.hypot(x / 12, y / 22) >= 1;
}

function hasInkAtCenter(glyph: Raster) {
  const centerIndex = Math.floor(glyph.height / 2) * glyph.width + Math.floor(glyph.width / 2);
  return getValue(glyph, centerIndex) === 1;
}

const SLASHED_ZERO = drawRow(
  (x, y) => isOnZero(x, y) || (isInsideZero(x, y) && Math.abs(x + y) < 4),
);

test('erases the slash of a slashed zero', () => {
  assert.deepEqual(extractGlyphs(SLASHED_ZERO).map(hasInkAtCenter), [false]);
});

test('keeps the outline of a slashed zero as one connected component', () => {
  assert.equal(extractGlyphs(SLASHED_ZERO).flatMap(findComponents).length, 1);
});

test('drops the dot of a dotted zero', () => {
  const row = drawRow((x, y) => isOnZero(x, y) || Math.hypot(x, y) < 5);

  assert.deepEqual(extractGlyphs(row).map(hasInkAtCenter), [false]);
});

test('keeps the center stroke of an 8', () => {
  const row = drawRow((x, y) => Math.abs(Math.hypot(x, Math.abs(y) - 13) - 12) < 3);

  assert.deepEqual(extractGlyphs(row).map(hasInkAtCenter), [true]);
});

test('drops a hyphen', () => {
  assert.deepEqual(extractGlyphs(drawRow((x, y) => Math.abs(x) < 12 && Math.abs(y) < 3)), []);
});

test('drops a card edge that crosses the row', () => {
  assert.deepEqual(extractGlyphs(drawRow((x) => Math.abs(x) < 4)), []);
});
