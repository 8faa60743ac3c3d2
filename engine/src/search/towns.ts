import { type Coordinate, findNearest, isInsideBounds, type Point } from '@ochava/contract';

import type { GazetteerTown } from './gazetteer.ts';

/** A town whose boundary is not in the extract is taken to reach this far from its center. */
const UNBOUNDED_TOWN_RADIUS_M = 2000;

/** Applies the even-odd rule, so `lines` may be the parts of several rings, in any order. */
export function isEnclosed(
  { lat, lon }: Point,
  lines: readonly (readonly Coordinate[])[],
): boolean {
  let isInside = false;
  for (const line of lines) {
    line.forEach((to, index) => {
      const from = line[index - 1] ?? to;
      if (from[0] > lat === to[0] > lat) return;
      const crossingLon = from[1] + ((lat - from[0]) / (to[0] - from[0])) * (to[1] - from[1]);
      if (crossingLon > lon) isInside = !isInside;
    });
  }
  return isInside;
}

export function findTown(towns: readonly GazetteerTown[], point: Point): GazetteerTown | undefined {
  const enclosingTown = towns.find(
    ({ bounds, boundary }) => isInsideBounds(point, bounds) && isEnclosed(point, boundary),
  );
  if (enclosingTown) return enclosingTown;
  const unboundedTowns = towns.filter(({ boundary }) => boundary.length === 0);
  const [nearest] = findNearest(unboundedTowns, point, {
    maxCount: 1,
    radiusM: UNBOUNDED_TOWN_RADIUS_M,
  });
  return towns.find(({ name }) => name === nearest?.name);
}
