import type { Point } from '@ochava/contract';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';

const MAX_STREET_DISTANCE_M = 300;
/** Some stops may lack streets, because an extract usually omits the outer ends of a few lines. */
const MAX_UNCOVERED_RATIO = 0.2;

/** A warning if the OSM extract is too small for `stops`, or is of another area; otherwise null. */
export function getCoverageWarning(
  streetGraph: StreetGraph,
  stops: readonly Point[],
): string | null {
  const router = new StreetRouter(streetGraph);
  const uncoveredCount = stops.filter(
    (stop) => !router.snapPoint(stop, 'walk', MAX_STREET_DISTANCE_M),
  ).length;
  if (uncoveredCount <= stops.length * MAX_UNCOVERED_RATIO) return null;
  return `${uncoveredCount} of ${stops.length} stops have no street within ${MAX_STREET_DISTANCE_M} m; use an OSM extract that covers them`;
}
