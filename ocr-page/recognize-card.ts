import type { CardReading } from '@/core/device/card-scanner';

import { renderGlyphLine, renderImage, renderRow } from './canvas-rendering.ts';
import { findComponents } from './connected-components.ts';
import { isPlausibleReading } from './digit-check.ts';
import { extractGlyphs, GLYPH_HEIGHT } from './glyphs.ts';
import { calculateLocalContrast, createInkMask, type Polarity } from './ink-mask.ts';
import type { LineReader } from './line-reader.ts';
import { calculateMean, convertToLuminance, type Raster } from './raster.ts';
import { findTextRows, type TextRow } from './text-rows.ts';

const DIGIT_COUNT = 16;
const PARTIAL_NUMBER_PATTERN = /\d{7}/;
const MIN_CONFIDENCE = 0.7;
const INK_THRESHOLD = 0.6;
/** A higher threshold separates digits that touch; a lower one joins the pieces of a thin digit. */
const ALTERNATIVE_INK_THRESHOLDS = [0.9, 0.35];
const MAX_ROW_COUNT = 3;
const CONTRAST_WINDOW_RADIUS = 24;
const DARK_IMAGE_LUMINANCE = 40;
const POLARITIES: readonly Polarity[] = [1, -1];

interface InkRow extends TextRow {
  readonly polarity: Polarity;
}

/** Returns the longest rows with the largest characters, each in both reading directions. */
function findCandidateRows(luminance: Raster): InkRow[] {
  const contrast = calculateLocalContrast(luminance, CONTRAST_WINDOW_RADIUS);
  const calculateScore = (row: TextRow): number =>
    Math.min(row.characterCount, DIGIT_COUNT) * row.characterSize;
  return POLARITIES.flatMap((polarity) =>
    findTextRows(findComponents(createInkMask(contrast, polarity, INK_THRESHOLD))).map((row) => ({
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
  const extractAtThreshold = (threshold: number): Raster[] =>
    extractGlyphs(createInkMask(contrast, row.polarity, threshold));
  const glyphs = extractAtThreshold(INK_THRESHOLD);
  if (glyphs.length === DIGIT_COUNT) return glyphs;
  const alternatives = ALTERNATIVE_INK_THRESHOLDS.map(extractAtThreshold);
  return alternatives.find(({ length }) => length === DIGIT_COUNT) ?? glyphs;
}

function readGlyphs(glyphs: readonly Raster[], readLine: LineReader): CardReading {
  const { text, confidence } = readLine(renderGlyphLine(glyphs));
  const isReliable =
    text.length === DIGIT_COUNT && confidence >= MIN_CONFIDENCE && isPlausibleReading(text, glyphs);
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
