export type SheetDetent = 'collapsed' | 'resting' | 'expanded';

export type SheetHeights = Readonly<Record<SheetDetent, number>>;

/** Duration for which the release velocity is extrapolated before the nearest detent is chosen. */
const MOMENTUM_SECONDS = 0.2;

/** @param velocityY - Points per second; positive while the sheet moves down. */
export function findReleaseDetent(
  heights: SheetHeights,
  height: number,
  velocityY: number,
): SheetDetent {
  'worklet';
  const projectedHeight = height - velocityY * MOMENTUM_SECONDS;
  if (projectedHeight > (heights.resting + heights.expanded) / 2) return 'expanded';
  return projectedHeight < (heights.collapsed + heights.resting) / 2 ? 'collapsed' : 'resting';
}
