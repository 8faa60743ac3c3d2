import { type Box, type Component, findComponents } from './connected-components.ts';
import { findHoles, measureWaist } from './glyph-shape.ts';
import { createRaster, getValue, type Raster } from './raster.ts';

/** The character height, in pixels, to which a row is scaled before its glyphs are extracted. */
export const GLYPH_HEIGHT = 56;
const GLYPH_HEIGHT_TOLERANCE = 0.25 * GLYPH_HEIGHT;
/** A glyph with two holes is a zero, not an 8, if `measureWaist` returns at most this value. */
const MAX_ZERO_WAIST = 0.075;

function cropComponent(component: Component, mask: Raster): Raster {
  const glyph = createRaster(component, () => 0);
  for (const index of component.pixelIndexes) {
    const x = (index % mask.width) - component.left;
    const y = Math.floor(index / mask.width) - component.top;
    glyph.values[y * glyph.width + x] = 1;
  }
  return glyph;
}

function uniteBoxes(first: Box, second: Box): Box {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  return {
    left,
    top,
    width: Math.max(first.left + first.width, second.left + second.width) - left,
    height: Math.max(first.top + first.height, second.top + second.height) - top,
  };
}

function eraseEllipse(glyph: Raster, { left, top, width, height }: Box): Raster {
  return createRaster(glyph, (index) => {
    const relativeX = ((index % glyph.width) + 0.5 - left) / width - 0.5;
    const relativeY = (Math.floor(index / glyph.width) + 0.5 - top) / height - 0.5;
    return Math.hypot(relativeX, relativeY) <= 0.5 ? 0 : getValue(glyph, index);
  });
}

/** Tesseract reads a zero that a slash or a dot divides as 8 or 9. Other glyphs stay unchanged. */
function clearZeroInterior(glyph: Raster): Raster {
  const [upperHole, lowerHole] = findHoles(glyph);
  return upperHole && lowerHole && measureWaist(glyph) <= MAX_ZERO_WAIST
    ? eraseEllipse(glyph, uniteBoxes(upperHole, lowerHole))
    : glyph;
}

/**
 * Cuts the full-height glyphs out of a levelled row, from left to right. That leaves behind
 * artwork, card edges, separators and the dot of a dotted zero.
 */
export function extractGlyphs(rowMask: Raster): Raster[] {
  return findComponents(rowMask)
    .filter(
      ({ top, height }) =>
        Math.abs(height - GLYPH_HEIGHT) <= GLYPH_HEIGHT_TOLERANCE &&
        Math.abs(top + height / 2 - rowMask.height / 2) <= GLYPH_HEIGHT_TOLERANCE,
    )
    .sort((first, second) => first.left - second.left)
    .map((component) => clearZeroInterior(cropComponent(component, rowMask)));
}
