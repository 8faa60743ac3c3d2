import { GLYPH_HEIGHT } from './glyphs.ts';
import type { Raster } from './raster.ts';
import type { TextRow } from './text-rows.ts';

/**
 * The margin at each end of a row, in character sizes. It includes digits that the row search
 * missed.
 */
const ROW_END_MARGIN = 4;
const TARGET_DIGIT_WIDTH = 0.75 * GLYPH_HEIGHT;
const MAX_STRETCH_FACTOR = 2;
const GLYPH_SPACING = 6;
const GROUP_SPACING = 28;
const GROUP_LENGTH = 4;

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`No 2D context for a canvas of ${width} x ${height}`);
  return context;
}

function readPixels(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

export function renderImage(image: HTMLImageElement): ImageData {
  const context = createContext(image.width, image.height);
  context.drawImage(image, 0, 0);
  return readPixels(context);
}

/**
 * Returns the strip of `image` around `row`, rotated to horizontal and scaled to `GLYPH_HEIGHT`.
 */
export function renderRow(image: HTMLImageElement, row: TextRow): ImageData {
  const scale = GLYPH_HEIGHT / row.characterSize;
  const width = Math.round(row.length * scale + 2 * ROW_END_MARGIN * GLYPH_HEIGHT);
  const context = createContext(width, 2 * GLYPH_HEIGHT);
  // Where the strip leaves the image, gray disturbs the local contrast least.
  context.fillStyle = 'gray';
  context.fillRect(0, 0, width, 2 * GLYPH_HEIGHT);
  context.translate(width / 2, GLYPH_HEIGHT);
  context.scale(scale, scale);
  context.rotate(-row.angle);
  context.drawImage(image, -row.centerX, -row.centerY);
  return readPixels(context);
}

function convertToImage(glyph: Raster): ImageData {
  const image = new ImageData(glyph.width, glyph.height);
  image.data.fill(255);
  glyph.values.forEach((value, index) => {
    if (value === 1) image.data.fill(0, index * 4, index * 4 + 3);
  });
  return image;
}

/** Tesseract reads a condensed 7 as 1, so a narrow typeface is widened. */
function calculateStretchFactor(glyphs: readonly Raster[]): number {
  const widths = glyphs.map(({ width }) => width).sort((left, right) => left - right);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? TARGET_DIGIT_WIDTH;
  return Math.min(Math.max(TARGET_DIGIT_WIDTH / medianWidth, 1), MAX_STRETCH_FACTOR);
}

function stretchCanvas(canvas: HTMLCanvasElement, widthFactor: number): ImageData {
  const context = createContext(Math.round(canvas.width * widthFactor), canvas.height);
  context.drawImage(canvas, 0, 0, context.canvas.width, canvas.height);
  return readPixels(context);
}

/** Typesets `glyphs` black on white in evenly spaced groups, whatever their spacing on the card. */
export function renderGlyphLine(glyphs: readonly Raster[]): ImageData {
  const getAdvance = (glyph: Raster, index: number): number =>
    glyph.width + ((index + 1) % GROUP_LENGTH === 0 ? GROUP_SPACING : GLYPH_SPACING);
  const width = glyphs.reduce((sum, glyph, index) => sum + getAdvance(glyph, index), GROUP_SPACING);
  const context = createContext(width, 2 * GLYPH_HEIGHT);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, 2 * GLYPH_HEIGHT);
  let left = GROUP_SPACING;
  glyphs.forEach((glyph, index) => {
    context.putImageData(convertToImage(glyph), left, Math.round(GLYPH_HEIGHT - glyph.height / 2));
    left += getAdvance(glyph, index);
  });
  return stretchCanvas(context.canvas, calculateStretchFactor(glyphs));
}
