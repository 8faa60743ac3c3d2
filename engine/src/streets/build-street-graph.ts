import {
  calculateBearingDegrees,
  type Coordinate,
  createPolyline,
  getPointAlong,
} from '@ochava/contract';

import { completeSteps } from '../common/steps.ts';
import { indexEdgeBounds } from './edge-spatial-index.ts';
import { restrictToMainComponent, type StreetTopology } from './main-component.ts';
import {
  FORBIDDEN,
  getArcPenalty,
  getEdgeArcs,
  getNodeCount,
  getTailNode,
  NO_NAME_INDEX,
  type StreetGraph,
} from './street-graph.ts';
import type { StreetProfile, VehicleProfile } from './street-profiles.ts';

/** Bearings are measured over this distance, which ignores the kink of a curb ramp. */
const BEARING_SAMPLE_M = 15;

export type DirectedPenalties = readonly [forward: number, backward: number];

export interface StreetEdge {
  readonly fromNodeId: number | string;
  readonly toNodeId: number | string;
  readonly coordinates: readonly Coordinate[];
  readonly name: string | null;
  readonly hasStairs: boolean;
  readonly hasBikePath: readonly [forward: boolean, backward: boolean];
  readonly penalties: Readonly<Record<StreetProfile, DirectedPenalties>>;
}

function assignIndex<Key>(indexesByKey: Map<Key, number>, key: Key): number {
  const index = indexesByKey.get(key) ?? indexesByKey.size;
  indexesByKey.set(key, index);
  return index;
}

function calculateOffsets(lengths: readonly number[]): Uint32Array {
  let offset = 0;
  return Uint32Array.from([0, ...lengths], (length) => (offset += length));
}

function buildTopology(edges: readonly StreetEdge[]): StreetTopology {
  const nodesById = new Map<number | string, number>();
  const arcHeadNodes = Uint32Array.from(
    edges.flatMap(({ fromNodeId, toNodeId }) => [toNodeId, fromNodeId]),
    (nodeId) => assignIndex(nodesById, nodeId),
  );
  const arcsByNode = Array.from({ length: nodesById.size }, (): number[] => []);
  for (const arc of arcHeadNodes.keys()) arcsByNode[getTailNode({ arcHeadNodes }, arc)]?.push(arc);

  return {
    arcHeadNodes,
    nodeArcOffsets: calculateOffsets(arcsByNode.map((arcs) => arcs.length)),
    outgoingArcs: Uint32Array.from(arcsByNode.flat()),
  };
}

function measureEdges(
  edges: readonly StreetEdge[],
  topology: StreetTopology,
): Pick<StreetGraph, 'edgeLengthsM' | 'arcBearings' | 'nodeCoordinates'> {
  const edgeLengthsM = new Float64Array(edges.length);
  const arcBearings = new Uint16Array(edges.length * 2);
  const nodeCoordinates = new Float64Array(getNodeCount(topology) * 2);

  edges.forEach(({ coordinates }, edge) => {
    const polyline = createPolyline(coordinates);
    const measureArc = (arc: number, startM: number, sampleM: number): void => {
      const start = getPointAlong(polyline, startM);
      arcBearings[arc] = calculateBearingDegrees(start, getPointAlong(polyline, sampleM));
      nodeCoordinates.set([start.lat, start.lon], getTailNode(topology, arc) * 2);
    };
    const [forwardArc, backwardArc] = getEdgeArcs(edge);
    measureArc(forwardArc, 0, BEARING_SAMPLE_M);
    measureArc(backwardArc, polyline.lengthM, polyline.lengthM - BEARING_SAMPLE_M);
    edgeLengthsM[edge] = polyline.lengthM;
  });
  return { edgeLengthsM, arcBearings, nodeCoordinates };
}

/** Builds the graph of `edges`, which must not be empty. */
export function buildStreetGraph(
  edges: readonly StreetEdge[],
  forbiddenTurns: StreetGraph['forbiddenTurns'],
): StreetGraph {
  const topology = buildTopology(edges);
  const buildPenalties = (profile: StreetProfile): Uint8Array =>
    restrictToMainComponent(
      topology,
      Uint8Array.from(edges.flatMap(({ penalties }) => penalties[profile])),
    );
  const bikePenalties = buildPenalties('bike');
  const busPenalties = buildPenalties('bus');
  const listUsableTurns = (profile: VehicleProfile, penalties: Uint8Array): (readonly number[])[] =>
    forbiddenTurns[profile].filter((arcs) =>
      arcs.every((arc) => getArcPenalty(penalties, arc) !== FORBIDDEN),
    );
  const nameIndexes = new Map<string, number>();
  const edgeNameIndexes = Int32Array.from(edges, ({ name }) =>
    name === null ? NO_NAME_INDEX : assignIndex(nameIndexes, name),
  );
  const geometry = {
    edgeGeometryOffsets: calculateOffsets(edges.map(({ coordinates }) => coordinates.length * 2)),
    edgeGeometry: Float64Array.from(edges.flatMap(({ coordinates }) => coordinates.flat())),
  };

  return {
    ...topology,
    ...measureEdges(edges, topology),
    walkPenalties: buildPenalties('walk'),
    stepFreePenalties: buildPenalties('stepFree'),
    bikePenalties,
    busPenalties,
    forbiddenTurns: {
      bike: listUsableTurns('bike', bikePenalties),
      bus: listUsableTurns('bus', busPenalties),
    },
    edgeStairsFlags: Uint8Array.from(edges, ({ hasStairs }) => Number(hasStairs)),
    edgeNameIndexes,
    arcBikePathFlags: Uint8Array.from(
      edges.flatMap(({ hasBikePath }) => hasBikePath),
      Number,
    ),
    ...geometry,
    ...completeSteps(indexEdgeBounds(geometry)),
    streetNames: [...nameIndexes.keys()],
  };
}
