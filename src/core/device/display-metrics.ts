import type { EdgeInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../required-context';

interface DisplayMetrics {
  readonly width: number;
  readonly height: number;
  readonly fontScale: number;
  readonly insets: EdgeInsets;
}

/** Window width, divided by the font scale, that a row of side-by-side texts needs. */
const MIN_ROW_WIDTH = 280;

export const [DisplayMetricsContext, useDisplayMetrics] =
  createRequiredContext<DisplayMetrics>('DisplayMetricsContext');

/** True when text is so large for the window that the parts of a row must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useDisplayMetrics();
  return width / fontScale < MIN_ROW_WIDTH;
}
