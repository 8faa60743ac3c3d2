import {
  type Box,
  type Component,
  findComponents,
  isTouchingBorder,
} from './connected-components.ts';
import { createRaster, getValue, type Raster } from './raster.ts';

/** Pixels to which a row is scaled before its glyphs are cut out. */
export const GLYPH_HEIGHT = 56;
const GLYPH_HEIGHT_TOLERANCE = 0.25 * GLYPH_HEIGHT;
const MIN_HOLE_AREA = 8;
/** The holes of an 8 are stacked; those of a slashed zero share at least this much of its height. */
const MIN_SLASH_OVERLAP = 0.08;

function cropComponent(component: Component, mask: Raster): Raster {
  const glyph = createRaster(component, () => 0);
  for (const index of component.pixelIndexes) {
    const x = (index % mask.width) - component.left;
    const y = Math.floor(index / mask.width) - component.top;
    glyph.values[y * glyph.width + x] = 1;
  }
  return glyph;
}

function findHoles(glyph: Raster): Component[] {
  const background = createRaster(glyph, (index) => 1 - getValue(glyph, index));
  return findComponents(background).filter(
    (region) => region.pixelIndexes.length >= MIN_HOLE_AREA && !isTouchingBorder(region, glyph),
  );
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

/** Tesseract reads a slashed zero as 8 or 9. Any other glyph is returned unchanged. */
function eraseZeroSlash(glyph: Raster): Raster {
  const [upperHole, lowerHole] = findHoles(glyph);
  if (upperHole === undefined || lowerHole === undefined || glyph.width > glyph.height)
    return glyph;
  const overlap = upperHole.top + upperHole.height - lowerHole.top;
  return overlap >= glyph.height * MIN_SLASH_OVERLAP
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
    .map((component) => eraseZeroSlash(cropComponent(component, rowMask)));
}
