// Field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';

import type { Point } from '@ochava/contract';
import { PbfWriter } from 'pbf';

import type { Vector } from './geometry.ts';
import { toGeographicPoint } from './projection.ts';

export type OsmTags = Readonly<Record<string, string>>;

/** A feature is encoded as a tagged node if `path` has one position, and otherwise as a way. */
export interface OsmFeature {
  readonly path: readonly Vector[];
  readonly tags: OsmTags;
}

interface OsmNode extends Point {
  readonly id: number;
  readonly tags: OsmTags;
}

interface OsmWay {
  readonly id: number;
  readonly nodeIds: readonly number[];
  readonly tags: OsmTags;
}

type InternString = (text: string) => number;

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { rawSize: 2, zlibData: 3 };
const HEADER_BLOCK = { requiredFeatures: 4 };
const PRIMITIVE_BLOCK = { stringTable: 1, primitiveGroup: 2 };
const STRING_TABLE = { strings: 1 };
const PRIMITIVE_GROUP = { denseNodes: 2, ways: 3 };
const DENSE_NODES = { ids: 1, latitudes: 8, longitudes: 9, keysAndValues: 10 };
const WAY = { id: 1, keys: 2, values: 3, nodeIds: 8 };

/** Ways that pass through the same position share a node there. */
export function encodeOsmPbf(features: readonly OsmFeature[]): Uint8Array {
  const { nodes, ways } = toElements(features);
  const header = new PbfWriter();
  header.writeStringField(HEADER_BLOCK.requiredFeatures, 'OsmSchema-V0.6');
  header.writeStringField(HEADER_BLOCK.requiredFeatures, 'DenseNodes');
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header.finish()),
    ...encodeDataBlocks(nodes, encodeNodeGroup),
    ...encodeDataBlocks(ways, encodeWayGroup),
  ]);
}

function toElements(features: readonly OsmFeature[]): { nodes: OsmNode[]; ways: OsmWay[] } {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const wayNodeIds = new Map<string, number>();

  const addNode = ({ lat, lon }: Point, tags: OsmTags): number => {
    const id = nodes.length + 1;
    nodes.push({ id, lat, lon, tags });
    return id;
  };
  const internWayNode = (point: Point): number => {
    const key = `${point.lat},${point.lon}`;
    const id = wayNodeIds.get(key) ?? addNode(point, {});
    wayNodeIds.set(key, id);
    return id;
  };

  for (const { path, tags } of features) {
    const points = path.map(toGeographicPoint);
    if (points.length > 1) {
      ways.push({ id: ways.length + 1, nodeIds: points.map(internWayNode), tags });
    } else if (points[0]) addNode(points[0], tags);
  }
  return { nodes, ways };
}

function* encodeDataBlocks<Element>(
  elements: readonly Element[],
  encodeGroup: (elements: readonly Element[], internString: InternString) => Uint8Array,
): Generator<Uint8Array> {
  for (let startIndex = 0; startIndex < elements.length; startIndex += ELEMENTS_PER_BLOCK) {
    // Index 0 is reserved: it ends the tags of a dense node.
    const stringIndexes = new Map([['', 0]]);
    const group = encodeGroup(
      elements.slice(startIndex, startIndex + ELEMENTS_PER_BLOCK),
      (text) => {
        const index = stringIndexes.get(text) ?? stringIndexes.size;
        stringIndexes.set(text, index);
        return index;
      },
    );
    const stringTable = new PbfWriter();
    for (const text of stringIndexes.keys()) {
      stringTable.writeStringField(STRING_TABLE.strings, text);
    }

    const block = new PbfWriter();
    block.writeBytesField(PRIMITIVE_BLOCK.stringTable, stringTable.finish());
    block.writeBytesField(PRIMITIVE_BLOCK.primitiveGroup, group);
    yield encodeFileBlock('OSMData', block.finish());
  }
}

function encodeNodeGroup(nodes: readonly OsmNode[], internString: InternString): Uint8Array {
  const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
  const dense = new PbfWriter();
  dense.writePackedSVarint(DENSE_NODES.ids, toDeltas(nodes.map(({ id }) => id)));
  dense.writePackedSVarint(DENSE_NODES.latitudes, toDeltas(nodes.map(({ lat }) => toUnits(lat))));
  dense.writePackedSVarint(DENSE_NODES.longitudes, toDeltas(nodes.map(({ lon }) => toUnits(lon))));
  dense.writePackedVarint(
    DENSE_NODES.keysAndValues,
    nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(internString), 0]),
  );
  const group = new PbfWriter();
  group.writeBytesField(PRIMITIVE_GROUP.denseNodes, dense.finish());
  return group.finish();
}

function encodeWayGroup(ways: readonly OsmWay[], internString: InternString): Uint8Array {
  const writeWay = ({ id, tags, nodeIds }: OsmWay, writer: PbfWriter): void => {
    writer.writeVarintField(WAY.id, id);
    writer.writePackedVarint(WAY.keys, Object.keys(tags).map(internString));
    writer.writePackedVarint(WAY.values, Object.values(tags).map(internString));
    writer.writePackedSVarint(WAY.nodeIds, toDeltas(nodeIds));
  };
  const group = new PbfWriter();
  for (const way of ways) group.writeMessage(PRIMITIVE_GROUP.ways, writeWay, way);
  return group.finish();
}

function toDeltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Uint8Array {
  const blobWriter = new PbfWriter();
  blobWriter.writeVarintField(BLOB.rawSize, content.length);
  blobWriter.writeBytesField(BLOB.zlibData, deflateSync(content));
  const blob = blobWriter.finish();

  const headerWriter = new PbfWriter();
  headerWriter.writeStringField(BLOB_HEADER.type, type);
  headerWriter.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  const header = headerWriter.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
