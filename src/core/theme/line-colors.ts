import { DARK_COLORS, LIGHT_COLORS } from './colors';
import type { ColorScheme } from './theme';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Below this contrast with the surface, a filled shape is hard to see. */
const MIN_SURFACE_CONTRAST = { light: 1.2, dark: 1.9 };
const BLEND_STEP = 0.08;

interface LineColors {
  readonly fill: string;
  /** Black or white, whichever reads better on `fill`. */
  readonly onFill: string;
}

function parseChannels(color: string): [red: number, green: number, blue: number] {
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function calculateContrastRatio(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendTowardGray(color: string, grayLevel: number): string {
  const channels = parseChannels(color).map((channel) =>
    Math.round(channel + (grayLevel - channel) * BLEND_STEP),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** A feed's line colour, lightened or darkened only if it would vanish on the theme's surface. */
export function getLineColors(feedColor: string, colorScheme: ColorScheme): LineColors {
  const isDark = colorScheme === 'dark';
  const { surface } = isDark ? DARK_COLORS : LIGHT_COLORS;
  let fill = feedColor;
  while (calculateContrastRatio(fill, surface) < MIN_SURFACE_CONTRAST[colorScheme]) {
    fill = blendTowardGray(fill, isDark ? 255 : 0);
  }
  const onFill =
    calculateContrastRatio(fill, WHITE) >= calculateContrastRatio(fill, BLACK) ? WHITE : BLACK;
  return { fill, onFill };
}
