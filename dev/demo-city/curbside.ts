import type { Point } from '@ochava/contract';

import {
  calculateDistance,
  calculateLength,
  getDirection,
  getLeftNormal,
  translatePosition,
} from './geometry.ts';
import { toGeographicPoint } from './projection.ts';
import { type Edge, findCornerName, type StreetNetwork } from './street-network.ts';

interface CornerSite extends Point {
  readonly cornerName: string;
  readonly streetName: string;
}

const CURB_OFFSET_M = 6;
const SITE_CORNER_DISTANCE_M = 40;

/** Returns the point on the right curb of `edge`, `alongM` from its start. */
export function getCurbPoint(edge: Edge, alongM: number): Point {
  const position = translatePosition(edge.from, getDirection(edge), alongM);
  return toGeographicPoint(translatePosition(position, getLeftNormal(edge), -CURB_OFFSET_M));
}

/**
 * Selects sites near the corners at which `edges` end, from the centre outwards.
 *
 * @param spacingM - The least distance between sites at the centre. It doubles 2 km away.
 */
export function selectCornerSites(
  network: StreetNetwork,
  edges: readonly Edge[],
  spacingM: number,
): CornerSite[] {
  const getRadiusM = ({ to }: Edge): number => calculateDistance(to, [0, 0]);
  const candidates = edges
    .filter((edge) => calculateLength(edge) > 2 * SITE_CORNER_DISTANCE_M)
    .sort((left, right) => getRadiusM(left) - getRadiusM(right));

  const sitesByEdge = new Map<Edge, CornerSite>();
  for (const edge of candidates) {
    const minDistanceM = spacingM * (1 + getRadiusM(edge) / 2000);
    const cornerName = findCornerName(network, edge);
    if (
      !cornerName ||
      sitesByEdge.keys().some(({ to }) => calculateDistance(to, edge.to) < minDistanceM)
    ) {
      continue;
    }

    const point = getCurbPoint(edge, calculateLength(edge) - SITE_CORNER_DISTANCE_M);
    sitesByEdge.set(edge, { ...point, cornerName, streetName: edge.street.tags.name });
  }
  return [...sitesByEdge.values()];
}
