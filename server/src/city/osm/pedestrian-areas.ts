import { calculateDistanceMeters, type Coordinate, toPoint } from '@ochava/contract';

import type { OsmExtract, OsmTags, OsmWay } from './osm-elements.ts';
import { splitAtMissingNodes, type StreetWay } from './street-ways.ts';

const AREA_HIGHWAYS = new Set(['pedestrian', 'footway', 'platform']);
/** No crossing is added between two points that other crossings join within this length ratio. */
const MAX_STRETCH_RATIO = 1.15;
const NO_BIKE_FACILITIES = { forward: undefined, backward: undefined };

type Segment = readonly [Coordinate, Coordinate];

interface Area {
  readonly id: number;
  readonly tags: OsmTags;
  /** The outer and inner rings, each of which can consist of several ways. */
  readonly outlines: readonly StreetWay[];
}

interface Entry {
  readonly nodeId: number;
  readonly coordinate: Coordinate;
}

/** Returns a positive number if `point` is on one side of `segment`, and a negative on the other. */
function calculateSide([start, end]: Segment, point: Coordinate): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** Segments that only touch do not cross. */
function isCrossing(first: Segment, second: Segment): boolean {
  const isStraddling = (line: Segment, [start, end]: Segment): boolean =>
    calculateSide(line, start) * calculateSide(line, end) < 0;
  return isStraddling(first, second) && isStraddling(second, first);
}

/** Applies the even-odd rule to the segment's midpoint, which needs no assembled rings. */
function isInsideArea(segment: Segment, outline: readonly Segment[]): boolean {
  if (outline.some((side) => isCrossing(segment, side))) return false;
  const [start, end] = segment;
  const middle: Coordinate = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  const ray: Segment = [middle, [middle[0] + 1, middle[1] + Math.SQRT2]];
  return outline.filter((side) => isCrossing(ray, side)).length % 2 === 1;
}

function listSegments({ coordinates }: StreetWay): Segment[] {
  return coordinates.flatMap((start, index): Segment[] => {
    const end = coordinates[index + 1];
    return end ? [[start, end]] : [];
  });
}

/** Builds a greedy spanner of the straight lines between `entries` that stay inside the area. */
function buildCrossings({ id, tags, outlines }: Area, entries: readonly Entry[]): StreetWay[] {
  const outline = outlines.flatMap(listSegments);
  const count = entries.length;
  const pathLengthsM = Float64Array.from({ length: count * count }, (_, index) =>
    index % (count + 1) === 0 ? 0 : Infinity,
  );
  const getPathM = (from: number, to: number): number => pathLengthsM[from * count + to] ?? 0;
  const pairs = entries
    .flatMap((start, from) =>
      entries.slice(0, from).map((end, to) => {
        const lengthM = calculateDistanceMeters(toPoint(start.coordinate), toPoint(end.coordinate));
        return { start, end, from, to, lengthM };
      }),
    )
    .sort((left, right) => left.lengthM - right.lengthM);

  const crossings: StreetWay[] = [];
  for (const { start, end, from, to, lengthM } of pairs) {
    const coordinates: Segment = [start.coordinate, end.coordinate];
    if (getPathM(from, to) <= lengthM * MAX_STRETCH_RATIO) continue;
    if (!isInsideArea(coordinates, outline)) continue;

    const nodeIds = [start.nodeId, end.nodeId];
    crossings.push({ id, tags, nodeIds, coordinates, bikeFacilities: NO_BIKE_FACILITIES });
    pathLengthsM.forEach((pathM, index) => {
      const [left, right] = [Math.floor(index / count), index % count];
      const forwardM = getPathM(left, from) + getPathM(to, right);
      const backwardM = getPathM(left, to) + getPathM(from, right);
      pathLengthsM[index] = Math.min(pathM, forwardM + lengthM, backwardM + lengthM);
    });
  }
  return crossings;
}

export function isPedestrianArea(tags: OsmTags): boolean {
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  return isArea && AREA_HIGHWAYS.has(tags.highway ?? '');
}

function listRelationAreas(extract: OsmExtract): Area[] {
  return extract.relations
    .filter(({ tags }) => isPedestrianArea(tags))
    .map(({ id, tags, members }) => ({
      // Way and relation ids overlap, and turn restrictions refer to way ids.
      id: -id,
      tags,
      outlines: members
        .flatMap(
          ({ type, ref }): OsmWay | [] => (type === 'way' && extract.memberWays.get(ref)) || [],
        )
        .flatMap((way) => splitAtMissingNodes(extract, way))
        .map((part) => ({ id: -id, tags, bikeFacilities: NO_BIKE_FACILITIES, ...part })),
    }));
}

/**
 * Returns the ways that pedestrian areas add to `streetWays`: the outlines of multipolygons, and
 * straight crossings between the points at which other ways meet an area.
 */
export function listPedestrianAreaWays(
  extract: OsmExtract,
  streetWays: readonly StreetWay[],
): StreetWay[] {
  const relationAreas = listRelationAreas(extract);
  const relationOutlines = relationAreas.flatMap(({ outlines }) => outlines);
  const wayAreas = streetWays
    .filter(({ tags, nodeIds }) => isPedestrianArea(tags) && nodeIds[0] === nodeIds.at(-1))
    .map((way): Area => ({ id: way.id, tags: way.tags, outlines: [way] }));

  const wayIdsByNodeId = new Map<number, number>();
  const sharedNodeIds = new Set<number>();
  for (const { id, nodeIds } of [...streetWays, ...relationOutlines]) {
    for (const nodeId of nodeIds) {
      if ((wayIdsByNodeId.get(nodeId) ?? id) !== id) sharedNodeIds.add(nodeId);
      wayIdsByNodeId.set(nodeId, id);
    }
  }
  const listEntries = ({ outlines }: Area): Entry[] =>
    [...new Set(outlines.flatMap(({ nodeIds }) => nodeIds))].flatMap((nodeId) => {
      const coordinate = extract.getNodeCoordinate(nodeId);
      return coordinate && sharedNodeIds.has(nodeId) ? [{ nodeId, coordinate }] : [];
    });
  const areas = [...wayAreas, ...relationAreas];
  return [...relationOutlines, ...areas.flatMap((area) => buildCrossings(area, listEntries(area)))];
}
