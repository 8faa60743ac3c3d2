import type { Point } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { StreetLocation } from './street-location.ts';
import type { StreetRouter, StreetTargets } from './street-router.ts';

/**
 * Targets that are snapped when a search first comes near them. Snapping every stop of a city takes
 * longer than several plans, and a phone needs only those around the rider's trips.
 */
export class LazyTargets implements StreetTargets {
  readonly locations: (StreetLocation | null | undefined)[];
  readonly targetIndexesByNode = new Map<number, number[]>();
  readonly #router: StreetRouter;
  readonly #points: readonly Point[];
  readonly #snapPoint: (point: Point) => StreetLocation | null;

  constructor(
    router: StreetRouter,
    points: readonly Point[],
    snapPoint: (point: Point) => StreetLocation | null,
  ) {
    this.locations = points.map(() => undefined);
    this.#router = router;
    this.#points = points;
    this.#snapPoint = snapPoint;
  }

  snapTargets(targetIndexes: readonly number[]): void {
    for (const targetIndex of targetIndexes) {
      if (this.locations[targetIndex] !== undefined) continue;
      const location = this.#snapPoint(getItem(this.#points, targetIndex));
      this.locations[targetIndex] = location;
      for (const node of location ? this.#router.getEdgeNodes(location) : []) {
        // Sorting makes the result of a search independent of earlier searches.
        const nodeTargets = [...(this.targetIndexesByNode.get(node) ?? []), targetIndex];
        this.targetIndexesByNode.set(
          node,
          nodeTargets.sort((left, right) => left - right),
        );
      }
    }
  }
}
