import { type Coordinate, createPolyline, getPointAlong } from '@ochava/contract';
import { getBearingAlong, LineLocator } from '@ochava/engine/streets/line-locator.ts';
import { calculateTurnDegrees } from '@ochava/engine/streets/street-graph.ts';

import { type BikeFacilities, getBikeFacilities } from './bike-facilities.ts';
import type { RoadSide } from './driving-side.ts';
import type { OsmExtract, OsmTags, OsmWay } from './osm-elements.ts';
import { isRoad, isRoutableHighway } from './way-access.ts';

const MAX_SIDEPATH_OFFSET_M = 25;
const MAX_PARALLEL_DEGREES = 20;

/** A highway, or one unbroken part of a highway that the extract clipped. */
export interface StreetWay {
  readonly id: number;
  readonly tags: OsmTags;
  readonly nodeIds: readonly number[];
  /** The coordinate of each entry of `nodeIds`. There are at least 2. */
  readonly coordinates: readonly Coordinate[];
  readonly bikeFacilities: BikeFacilities;
}

/** Names the part of a way that `coordinates` covers. */
export type ResolveStreetName = (
  tags: OsmTags,
  coordinates: readonly Coordinate[],
) => string | null;

interface WayPart {
  readonly nodeIds: number[];
  readonly coordinates: Coordinate[];
}

export function splitAtMissingNodes(extract: OsmExtract, way: OsmWay): WayPart[] {
  let part: WayPart = { nodeIds: [], coordinates: [] };
  const parts = [part];
  for (const nodeId of way.refs) {
    const coordinate = extract.getNodeCoordinate(nodeId);
    if (coordinate) {
      part.nodeIds.push(nodeId);
      part.coordinates.push(coordinate);
    } else {
      part = { nodeIds: [], coordinates: [] };
      parts.push(part);
    }
  }
  return parts.filter(({ nodeIds }) => nodeIds.length >= 2);
}

export function listStreetWays(extract: OsmExtract, drivingSide: RoadSide): StreetWay[] {
  return extract.ways
    .filter(({ tags }) => isRoutableHighway(tags))
    .flatMap((way) => {
      const { id, tags } = way;
      const bikeFacilities = getBikeFacilities(tags, drivingSide);
      return splitAtMissingNodes(extract, way).map((part) => ({
        id,
        tags,
        bikeFacilities,
        ...part,
      }));
    });
}

/** An unnamed sidewalk or cycleway takes the name of the road that it runs beside. */
export function createStreetNameResolver(ways: readonly StreetWay[]): ResolveStreetName {
  const roadLocator = new LineLocator(ways.filter(({ tags }) => tags.name && isRoad(tags)));

  return (tags, coordinates) => {
    if (tags.name || isRoad(tags)) return tags.name ?? null;
    const polyline = createPolyline(coordinates);
    const middleM = polyline.lengthM / 2;
    const bearing = getBearingAlong(polyline, middleM);
    const parallelRoad = roadLocator
      .findLinesNear(getPointAlong(polyline, middleM), MAX_SIDEPATH_OFFSET_M)
      .find((road) => {
        const roadBearing = getBearingAlong(road.polyline, road.alongM);
        const angle = Math.abs(calculateTurnDegrees(bearing, roadBearing));
        return Math.min(angle, 180 - angle) <= MAX_PARALLEL_DEGREES;
      });
    return parallelRoad?.line.tags.name ?? null;
  };
}
