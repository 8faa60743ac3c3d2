import { findHoles, measureRows, measureWaist } from './glyph-shape.ts';
import type { Raster } from './raster.ts';

// Fractions of a glyph's height.
const MIN_ZERO_HOLE_HEIGHT = 0.55;
const MAX_ONE_STEM_WIDTH = 0.36;
const MAX_ONE_SLANT = 0.11;
// Fractions of a glyph's width.
const MIN_EIGHT_WAIST = 0.12;
const MAX_FIVE_STEM_LEFT = 0.3;
const MAX_FIVE_STEM_RIGHT = 0.65;
const MIN_SEVEN_SLANT = 0.2;

/** The digits that have the holes of `glyph` in any ordinary typeface. A 4 may be open or closed. */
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

/** Pixels by which the right edge moves left from the top of the glyph to its foot. */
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

/** Tells apart the digits that have the same holes and are easily confused. */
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
 * Tesseract is often confident of a wrong digit, and repeats the mistake in the next photo.
 * A glyph's holes and outline are independent evidence against it.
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
