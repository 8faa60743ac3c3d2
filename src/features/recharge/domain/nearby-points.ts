import {
  findNearest,
  isOpenAtMinute,
  type Point,
  type RechargePoint,
  type WithDistance,
} from '@ochava/contract';

/** Ignores the point's `openNow`, which is as old as the cache. Unknown hours count as not open. */
export function isPointOpen(point: RechargePoint, localMinute: number): boolean {
  return isOpenAtMinute(point, localMinute);
}

export function findNearestOpenPoint(
  points: readonly RechargePoint[],
  origin: Point,
  localMinute: number,
): WithDistance<RechargePoint> | undefined {
  const openPoints = points.filter((point) => isPointOpen(point, localMinute));
  return findNearest(openPoints, origin, { maxCount: 1 })[0];
}
