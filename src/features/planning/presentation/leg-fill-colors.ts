import type { Leg } from '@ochava/contract';

import { getLineColors, type LineColors } from '@/core/theme/line-colors';
import { type ColorScheme, THEMES } from '@/core/theme/theme';

export function getLegFillColors({ mode, line }: Leg, colorScheme: ColorScheme): LineColors {
  const { colors } = THEMES[colorScheme];
  if (mode === 'bus') return getLineColors(line.color, colorScheme);
  return mode === 'bike'
    ? { fill: colors.bike, onFill: colors.surface }
    : { fill: colors.neutralTint, onFill: colors.neutral };
}
