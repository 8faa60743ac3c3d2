import {
  calculateBearingDegrees,
  type Coordinate,
  createPolyline,
  slicePolyline,
  type Step,
  toCoordinate,
  toPoint,
  WALKING_SPEED_METERS_PER_SECOND,
} from '@ochava/contract';

import { buildSteps, type RouteSection } from './route-steps.ts';
import {
  getArcCoordinates,
  getArcEdge,
  getArcLengthM,
  getEdgeName,
  getEndBearing,
  getStartBearing,
  isBikePathArc,
  isStairsArc,
  type StreetGraph,
} from './street-graph.ts';
import { getDistanceAlongArcM, type StreetLocation } from './street-location.ts';
import { PROFILE_SETTINGS } from './street-profiles.ts';

/** Shorter distances are rounding error, and add no point to a route's geometry. */
const NEGLIGIBLE_DISTANCE_M = 0.01;

export interface RouteEndpoints {
  readonly from: StreetLocation;
  readonly to: StreetLocation;
}

export interface Travel {
  readonly distanceM: number;
  readonly durationS: number;
}

export interface StreetRoute extends Travel {
  readonly geometry: Coordinate[];
  readonly steps: Step[];
  /** Share of the distance along streets that is on bike paths, from 0 to 1. */
  readonly bikePathRatio: number;
}

interface ArcSection extends RouteSection {
  readonly coordinates: readonly Coordinate[];
  readonly isBikePath: boolean;
}

/** Returns the distance walked between a point and its street. It is 0 for the bus profile. */
function getWalkedOffsetM({ profile, offsetM }: StreetLocation): number {
  return profile === 'bus' || offsetM < NEGLIGIBLE_DISTANCE_M ? 0 : offsetM;
}

/** Adds the offsets of both endpoints to a distance along streets. */
export function measureTravel({ from, to }: RouteEndpoints, streetDistanceM: number): Travel {
  const offsetM = getWalkedOffsetM(from) + getWalkedOffsetM(to);
  const streetDurationS = streetDistanceM / PROFILE_SETTINGS[from.profile].speedMetersPerSecond;
  return {
    distanceM: Math.round(streetDistanceM + offsetM),
    durationS: Math.round(streetDurationS + offsetM / WALKING_SPEED_METERS_PER_SECOND),
  };
}

function buildArcSection(
  graph: StreetGraph,
  arc: number,
  range: { readonly fromM: number; readonly toM: number },
): ArcSection | undefined {
  const distanceM = range.toM - range.fromM;
  const arcCoordinates = getArcCoordinates(graph, arc);
  const isWholeArc = distanceM === getArcLengthM(graph, arc);
  const coordinates = isWholeArc
    ? arcCoordinates
    : slicePolyline(createPolyline(arcCoordinates), range);
  const [start, next] = coordinates.slice(0, 2).map(toPoint);
  if (!start || !next || distanceM < NEGLIGIBLE_DISTANCE_M) return undefined;

  return {
    start,
    streetName: getEdgeName(graph, getArcEdge(arc)),
    startBearing:
      range.fromM === 0
        ? getStartBearing(graph, arc)
        : Math.floor(calculateBearingDegrees(start, next)),
    endBearing: getEndBearing(graph, arc),
    distanceM,
    coordinates,
    hasStairs: isStairsArc(graph, arc),
    isBikePath: isBikePathArc(graph, arc),
  };
}

function sumDistances(sections: readonly RouteSection[]): number {
  return sections.reduce((totalM, { distanceM }) => totalM + distanceM, 0);
}

/** Builds the route along `arcs`, which lead from the edge of `from` to the edge of `to`. */
export function buildStreetRoute(
  graph: StreetGraph,
  { from, to }: RouteEndpoints,
  arcs: readonly number[],
): StreetRoute {
  const sections = arcs
    .map((arc, index) =>
      buildArcSection(graph, arc, {
        fromM: index === 0 ? getDistanceAlongArcM(graph, arc, from) : 0,
        toM:
          index === arcs.length - 1
            ? getDistanceAlongArcM(graph, arc, to)
            : getArcLengthM(graph, arc),
      }),
    )
    .filter((section) => section !== undefined);
  const streetDistanceM = sumDistances(sections);
  const bikePathDistanceM = sumDistances(sections.filter(({ isBikePath }) => isBikePath));
  const startOffsetM = getWalkedOffsetM(from);
  const endOffsetM = getWalkedOffsetM(to);

  const geometry = [toCoordinate(from.streetPoint)];
  for (const { coordinates } of sections) geometry.push(...coordinates.slice(1));
  if (startOffsetM > 0) geometry.unshift(toCoordinate(from.point));
  if (endOffsetM > 0) geometry.push(toCoordinate(to.point));
  const start = startOffsetM > 0 ? from.point : from.streetPoint;

  return {
    ...measureTravel({ from, to }, streetDistanceM),
    geometry,
    steps: buildSteps(sections, { start, startOffsetM, endOffsetM }),
    bikePathRatio: streetDistanceM > 0 ? bikePathDistanceM / streetDistanceM : 0,
  };
}
