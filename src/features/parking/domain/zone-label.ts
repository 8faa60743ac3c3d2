import {
  calculateBounds,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type ParkingZone,
  type Point,
  toPoint,
} from '@ochava/contract';

import { calculateEdgeDistanceM, listZonePoints } from './zone-geometry';

/** The distances, in screen points, from a label's centre to a zone's edge and a marker's centre. */
const MIN_EDGE_CLEARANCE = 6;
const PREFERRED_EDGE_CLEARANCE = 24;
const MARKER_CLEARANCE = { x: 45, y: 20 };

interface LabelCandidate extends Point {
  readonly edgeDistanceM: number;
}

interface LabelPosition extends Point {
  /** On a coarser map, a label here would touch a zone's edge or a marker. */
  readonly maxMetersPerPoint: number;
}

function listAdjacentZones(zones: readonly ParkingZone[], zone: ParkingZone): ParkingZone[] {
  const bounds = calculateBounds(zone.polygon.map(toPoint));
  return zones.filter(({ polygon }) => {
    const { south, west, north, east } = calculateBounds(polygon.map(toPoint));
    return (
      south <= bounds.north && north >= bounds.south && west <= bounds.east && east >= bounds.west
    );
  });
}

/** Lists the candidate positions for the label of `zone`. Its rate applies at each of them. */
export function listLabelCandidates(
  zones: readonly ParkingZone[],
  zone: ParkingZone,
): LabelCandidate[] {
  const adjacentZones = listAdjacentZones(zones, zone);
  return listZonePoints(adjacentZones, zone).map((point) => {
    const distancesM = adjacentZones.map((other) => calculateEdgeDistanceM(other, point));
    // Rounding makes the positions along a narrow zone equal, so the most central one is selected.
    return { ...point, edgeDistanceM: Math.round(Math.min(...distancesM)) };
  });
}

/** Returns the largest meters per screen point at which `candidate` has its clearances. */
function calculateMaxScale(
  candidate: LabelCandidate,
  markers: readonly Point[],
  edgeClearance: number,
): number {
  const markerScales = markers.map(({ lat, lon }) => {
    const eastM = Math.abs(candidate.lon - lon) * getMetersPerLongitudeDegree(lat);
    const northM = Math.abs(candidate.lat - lat) * METERS_PER_LATITUDE_DEGREE;
    return Math.max(eastM / MARKER_CLEARANCE.x, northM / MARKER_CLEARANCE.y);
  });
  return Math.min(candidate.edgeDistanceM / edgeClearance, ...markerScales);
}

/** Selects the candidate that stays clear of the edges and of `markers` on the coarsest map. */
export function selectLabelPosition(
  candidates: readonly LabelCandidate[],
  markers: readonly Point[],
): LabelPosition | undefined {
  const [best] = candidates
    .map((candidate) => ({
      ...candidate,
      scale: calculateMaxScale(candidate, markers, PREFERRED_EDGE_CLEARANCE),
    }))
    .filter(({ scale }) => scale > 0)
    .sort((left, right) => right.scale - left.scale);
  if (!best) return undefined;
  const { lat, lon } = best;
  return { lat, lon, maxMetersPerPoint: calculateMaxScale(best, markers, MIN_EDGE_CLEARANCE) };
}
