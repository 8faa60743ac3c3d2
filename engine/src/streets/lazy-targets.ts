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
  readonly #snapTarget: (targetIndex: number) => StreetLocation | null;

  constructor(
    router: StreetRouter,
    targetCount: number,
    snapTarget: (targetIndex: number) => StreetLocation | null,
  ) {
    this.locations = new Array<undefined>(targetCount).fill(undefined);
    this.#router = router;
    this.#snapTarget = snapTarget;
  }

  snapTargets(targetIndexes: readonly number[]): void {
    for (const targetIndex of targetIndexes) {
      if (this.locations[targetIndex] !== undefined) continue;
      const location = this.#snapTarget(targetIndex);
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
