import { type Coordinate, METERS_PER_LATITUDE_DEGREE } from '@ochava/contract';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';

import { compileOsmExtract, type OsmImport } from '../src/city/osm/import-osm.ts';
import type { OsmNode, OsmRelation, OsmTags, OsmWay } from '../src/city/osm/osm-elements.ts';

/**
 * An element is a node if it has one coordinate, and otherwise a way. Equal coordinates share a
 * node.
 */
export interface TestElement {
  readonly tags: OsmTags;
  readonly coordinates: readonly Coordinate[];
  /** The `name` tags of a turn restriction's from, via and to ways. A coordinate is a via node. */
  readonly wayNames?: readonly string[];
}

/** Returns the coordinate that lies `eastM` and `northM` from latitude 0, longitude 0. */
export function offsetCoordinate(eastM: number, northM: number): Coordinate {
  return [northM / METERS_PER_LATITUDE_DEGREE, eastM / METERS_PER_LATITUDE_DEGREE];
}

/** `positions` lists east and north offsets in meters, as in `'0,0 100,0'`. */
export function createTestElement(positions: string, tags: OsmTags): TestElement {
  const coordinates = positions.split(' ').map((position) => {
    const [eastM, northM] = position.split(',');
    return offsetCoordinate(Number(eastM), Number(northM));
  });
  return { tags, coordinates };
}

/** An element tagged `type=multipolygon` becomes a relation with one untagged outer way. */
export function importTestElements(
  elements: readonly TestElement[],
  countryCode = 'US',
): OsmImport {
  const nodeCoordinates: Coordinate[] = [];
  const nodeIdsByKey = new Map<string, number>();
  const getNodeId = (coordinate: Coordinate): number => {
    const nodeId = nodeIdsByKey.get(String(coordinate)) ?? nodeCoordinates.push(coordinate) - 1;
    nodeIdsByKey.set(String(coordinate), nodeId);
    return nodeId;
  };
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  const memberWays = new Map<number, OsmWay>();

  elements.forEach(({ tags, coordinates, wayNames }, id) => {
    const [first, second] = coordinates;
    const refs = coordinates.map(getNodeId);
    if (wayNames) {
      const wayMembers = wayNames.map((name, index) => ({
        type: 'way' as const,
        ref: elements.findIndex((element) => element.tags.name === name),
        role: { 0: 'from', [wayNames.length - 1]: 'to' }[index] ?? 'via',
      }));
      const nodeMembers = refs.map((ref) => ({ type: 'node' as const, ref, role: 'via' }));
      relations.push({ type: 'relation', id, members: [...wayMembers, ...nodeMembers], tags });
    } else if (first && !second) {
      nodes.push({ type: 'node', id: getNodeId(first), lat: first[0], lon: first[1], tags });
    } else if (tags.type === 'multipolygon') {
      memberWays.set(id, { type: 'way', id, refs, tags: {} });
      relations.push({
        type: 'relation',
        id,
        members: [{ type: 'way', ref: id, role: 'outer' }],
        tags,
      });
    } else {
      ways.push({ type: 'way', id, refs, tags });
    }
  });
  return compileOsmExtract(
    { nodes, ways, relations, memberWays, getNodeCoordinate: (nodeId) => nodeCoordinates[nodeId] },
    { fileName: 'city.osm.pbf', countryCode },
  );
}

export function buildTestStreetGraph(elements: readonly TestElement[]): StreetGraph {
  return importTestElements(elements).streetGraph;
}
