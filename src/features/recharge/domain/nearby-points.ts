import {
  findNearest,
  isOpenAtMinute,
  type Point,
  type RechargePoint,
  type WithDistance,
} from '@ochava/contract';

/** Ignores the point's `openNow`, which is as old as the cache. Unknown hours count as not open. */
export function isPointOpen({ weeklyIntervals }: RechargePoint, minuteOfWeek: number): boolean {
  return weeklyIntervals !== null && isOpenAtMinute(weeklyIntervals, minuteOfWeek);
}

export function findNearestOpenPoint(
  points: readonly RechargePoint[],
  origin: Point,
  minuteOfWeek: number,
): WithDistance<RechargePoint> | undefined {
  const openPoints = points.filter((point) => isPointOpen(point, minuteOfWeek));
  return findNearest(openPoints, origin, { maxCount: 1 })[0];
}
