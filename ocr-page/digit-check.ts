import { findHoles, measureRows, measureWaist } from './glyph-shape.ts';
import type { Raster } from './raster.ts';

// These limits are fractions of a glyph's height.
const MIN_ZERO_HOLE_HEIGHT = 0.55;
const MAX_ONE_STEM_WIDTH = 0.36;
const MAX_ONE_SLANT = 0.11;
// These limits are fractions of a glyph's width.
const MIN_EIGHT_WAIST = 0.12;
const MAX_FIVE_STEM_LEFT = 0.3;
const MAX_FIVE_STEM_RIGHT = 0.65;
const MIN_SEVEN_SLANT = 0.2;

/** Returns the digits whose holes match those of `glyph`. A 4 may have one hole or none. */
function getDigitsByHoles(glyph: Raster): string {
  const [hole, secondHole] = findHoles(glyph);
  if (hole === undefined) return '123457';
  if (secondHole !== undefined) return '8';
  if (hole.height >= glyph.height * MIN_ZERO_HOLE_HEIGHT) return '04';
  return hole.top + hole.height / 2 < glyph.height / 2 ? '49' : '46';
}

function measureRightEdges(glyph: Raster, topRatio: number, bottomRatio: number): number[] {
  return measureRows(glyph, topRatio, bottomRatio).map(({ right }) => right);
}

/** Returns the pixels by which the right edge moves left from the top of `glyph` to its bottom. */
function measureSlant(glyph: Raster): number {
  const topEdge = Math.max(...measureRightEdges(glyph, 0, 0.2));
  return (topEdge - Math.min(...measureRightEdges(glyph, 0.75, 0.95))) * glyph.width;
}

function hasCrossbar(glyph: Raster): boolean {
  return measureRows(glyph, 0.55, 0.75).some(
    ({ left, right }) => (right - left) * glyph.width > MAX_ONE_STEM_WIDTH * glyph.height,
  );
}

function hasUpperLeftStem(glyph: Raster): boolean {
  const rows = measureRows(glyph, 0.15, 0.35);
  return (
    rows.every(({ left }) => left <= MAX_FIVE_STEM_LEFT) &&
    rows.some(({ right }) => right <= MAX_FIVE_STEM_RIGHT)
  );
}

/** Distinguishes digits that have the same holes by the outline of `glyph`. */
function hasOutlineOf(digit: string, glyph: Raster): boolean {
  switch (digit) {
    case '1':
      return measureSlant(glyph) <= MAX_ONE_SLANT * glyph.height && !hasCrossbar(glyph);
    case '3':
      return !hasUpperLeftStem(glyph);
    case '5':
      return hasUpperLeftStem(glyph);
    case '7':
      return measureSlant(glyph) >= MIN_SEVEN_SLANT * glyph.width;
    case '8':
      return measureWaist(glyph) >= MIN_EIGHT_WAIST;
    default:
      return true;
  }
}

/**
 * Tesseract often gives a wrong digit a high confidence, and repeats the error in the next photo.
 * This function checks each digit of `text` independently, against its glyph's holes and outline.
 */
export function isPlausibleReading(text: string, glyphs: readonly Raster[]): boolean {
  return (
    glyphs.length === text.length &&
    glyphs.every((glyph, index) => {
      const character = text.charAt(index);
      return getDigitsByHoles(glyph).includes(character) && hasOutlineOf(character, glyph);
    })
  );
}
