import type { CardReading } from '@/core/device/card-scanner';

import { renderGlyphLine, renderImage, renderRow } from './canvas-rendering.ts';
import { findComponents } from './connected-components.ts';
import { extractGlyphs, GLYPH_HEIGHT } from './glyphs.ts';
import { calculateLocalContrast, createInkMask, type Polarity } from './ink-mask.ts';
import type { LineReader } from './line-reader.ts';
import { calculateMean, convertToLuminance, type Raster } from './raster.ts';
import { findTextRows, type TextRow } from './text-rows.ts';

const CARD_NUMBER_PATTERN = /^\d{16}$/;
const PARTIAL_NUMBER_PATTERN = /\d{7}/;
const MIN_CONFIDENCE = 0.8;
const GROUP_LENGTH = 4;
const VERIFICATION_GROUP_LENGTH = 6;
const MAX_ROW_COUNT = 3;
const CONTRAST_WINDOW_RADIUS = 24;
const DARK_IMAGE_LUMINANCE = 40;
const POLARITIES: readonly Polarity[] = [1, -1];

interface InkRow extends TextRow {
  readonly polarity: Polarity;
}

/** The rows most likely to be the number, which is long and set large, each in both directions. */
function findCandidateRows(luminance: Raster): InkRow[] {
  const contrast = calculateLocalContrast(luminance, CONTRAST_WINDOW_RADIUS);
  const calculateScore = (row: TextRow): number =>
    Math.min(row.characterCount, 16) * row.characterSize;
  return POLARITIES.flatMap((polarity) =>
    findTextRows(findComponents(createInkMask(contrast, polarity))).map((row) => ({
      ...row,
      polarity,
    })),
  )
    .sort((left, right) => calculateScore(right) - calculateScore(left))
    .slice(0, MAX_ROW_COUNT)
    .flatMap((row) => [row, { ...row, angle: row.angle + Math.PI }]);
}

function extractRowGlyphs(image: HTMLImageElement, row: InkRow): Raster[] {
  const luminance = convertToLuminance(renderRow(image, row));
  const contrast = calculateLocalContrast(luminance, GLYPH_HEIGHT / 2);
  return extractGlyphs(createInkMask(contrast, row.polarity));
}

function readGlyphs(glyphs: readonly Raster[], readLine: LineReader): CardReading {
  const { text, confidence } = readLine(renderGlyphLine(glyphs, GROUP_LENGTH));
  // Tesseract's mistakes depend on a digit's neighbours, so other groups rarely repeat them.
  const isReliable =
    CARD_NUMBER_PATTERN.test(text) &&
    confidence >= MIN_CONFIDENCE &&
    glyphs.length <= text.length &&
    readLine(renderGlyphLine(glyphs, VERIFICATION_GROUP_LENGTH)).text === text;
  if (isReliable) return { status: 'recognized', number: text };
  return { status: PARTIAL_NUMBER_PATTERN.test(text) ? 'partial' : 'no-number' };
}

/** Finds and reads a 16-digit number anywhere in `image`, at any rotation. */
export function recognizeCard(image: HTMLImageElement, readLine: LineReader): CardReading {
  const luminance = convertToLuminance(renderImage(image));
  let hasPartialNumber = false;
  for (const row of findCandidateRows(luminance)) {
    const reading = readGlyphs(extractRowGlyphs(image, row), readLine);
    if (reading.status === 'recognized') return reading;
    hasPartialNumber ||= reading.status === 'partial';
  }
  if (hasPartialNumber) return { status: 'partial' };
  return { status: calculateMean(luminance) < DARK_IMAGE_LUMINANCE ? 'too-dark' : 'no-number' };
}
