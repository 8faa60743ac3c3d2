import { type Component, findComponents, isTouchingBorder } from './connected-components.ts';
import { createRaster, getValue, type Raster } from './raster.ts';

const MIN_HOLE_AREA = 6;

/** Where the ink of one pixel row starts and ends, as fractions of the glyph's width. */
interface RowExtent {
  readonly left: number;
  readonly right: number;
}

/** Returns the enclosed background regions of `glyph`, from top to bottom. */
export function findHoles(glyph: Raster): Component[] {
  const background = createRaster(glyph, (index) => 1 - getValue(glyph, index));
  return findComponents(background).filter(
    (region) => region.pixelIndexes.length >= MIN_HOLE_AREA && !isTouchingBorder(region, glyph),
  );
}

/** Returns the ink extent of each pixel row between two fractions of the glyph's height. */
export function measureRows(
  { values, width, height }: Raster,
  topRatio: number,
  bottomRatio: number,
): RowExtent[] {
  const extents: RowExtent[] = [];
  for (let y = Math.floor(height * topRatio); y < height * bottomRatio; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    extents.push({ left: row.indexOf(1) / width, right: (row.lastIndexOf(1) + 1) / width });
  }
  return extents;
}

/**
 * Returns how much the outline narrows at mid-height, as a fraction of the width; at most 0 for an
 * oval.
 */
export function measureWaist(glyph: Raster): number {
  const measureWidths = (topRatio: number, bottomRatio: number): number[] =>
    measureRows(glyph, topRatio, bottomRatio).map(({ left, right }) => right - left);
  const smallerBowlWidth = Math.min(
    Math.max(...measureWidths(0, 0.35)),
    Math.max(...measureWidths(0.6, 1)),
  );
  return smallerBowlWidth - Math.min(...measureWidths(0.35, 0.6));
}
