import { calculateContrastRatio } from '@ochava/contract';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import type { ColorScheme } from './theme';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Below this contrast with the surface, a filled shape is hard to see. */
const MIN_SURFACE_CONTRAST = { light: 1.2, dark: 1.9 };
const MID_TONE_CONTRAST = 3.5;
const MIN_TEXT_CONTRAST = 4.5;
const BLEND_STEP = 0.08;

export interface LineColors {
  readonly fill: string;
  /** The text colour: black on a light `fill`, and otherwise white. */
  readonly onFill: string;
}

function blendTowardGray(color: string, grayLevel: number): string {
  const channels = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16))
    .map((channel) => Math.round(channel + (grayLevel - channel) * BLEND_STEP));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * Returns a feed's line colour, minimally adjusted for contrast. A mid tone is darkened until white
 * text is legible on it, and a colour too close to the theme's surface is lightened or darkened.
 */
export function getLineColors(feedColor: string, colorScheme: ColorScheme): LineColors {
  const isDark = colorScheme === 'dark';
  const { surface } = isDark ? DARK_COLORS : LIGHT_COLORS;
  let fill = feedColor;
  while (calculateContrastRatio(fill, surface) < MIN_SURFACE_CONTRAST[colorScheme]) {
    fill = blendTowardGray(fill, isDark ? 255 : 0);
  }
  if (calculateContrastRatio(fill, WHITE) < MID_TONE_CONTRAST) return { fill, onFill: BLACK };

  while (calculateContrastRatio(fill, WHITE) < MIN_TEXT_CONTRAST) fill = blendTowardGray(fill, 0);
  return { fill, onFill: WHITE };
}
