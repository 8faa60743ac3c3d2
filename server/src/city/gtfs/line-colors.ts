import { crc32 } from 'node:zlib';

import { calculateContrastRatio, type LineSummary } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

/** These colours have enough contrast with white text, and with the light and the dark map. */
const DEFAULT_PALETTE = [
  '#1D6FD1',
  '#D1352B',
  '#1B8049',
  '#8A45C6',
  '#C2540A',
  '#0B7C8A',
  '#C62F78',
  '#4F5BD5',
  '#5E7A12',
  '#A2622B',
  '#A83AA8',
  '#4A7196',
];

function parseColor(text: string): string | undefined {
  const digits = /^#?([0-9A-F]{6})$/.exec(text.toUpperCase())?.[1];
  return digits && `#${digits}`;
}

/**
 * The feed's colours where they are valid and legible. A line without a colour, or with the GTFS
 * default of white, gets one by its `shortName`, so it keeps that colour in the next feed.
 */
export function chooseLineColors(
  line: Pick<LineSummary, 'shortName' | 'color' | 'textColor'>,
): Pick<LineSummary, 'color' | 'textColor'> {
  const feedColor = parseColor(line.color);
  if (!feedColor || feedColor === WHITE) {
    return {
      color: getItem(DEFAULT_PALETTE, crc32(line.shortName) % DEFAULT_PALETTE.length),
      textColor: WHITE,
    };
  }
  const textColor = [parseColor(line.textColor) ?? WHITE, WHITE].find(
    (candidate) => calculateContrastRatio(candidate, feedColor) >= MIN_TEXT_CONTRAST,
  );
  return { color: feedColor, textColor: textColor ?? BLACK };
}
