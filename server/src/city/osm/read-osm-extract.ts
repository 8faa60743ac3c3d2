import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

import { CityInputError } from '../city-input-error.ts';
import { NodeCoordinateTable } from './node-coordinate-table.ts';
import type {
  OsmElementType,
  OsmExtract,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from './osm-elements.ts';

type OsmTagFilter = (tags: OsmTags, type: OsmElementType) => boolean;

/** The parser omits `tags` from an element that has none. */
type Parsed<Element> = Omit<Element, 'tags'> & { readonly tags?: OsmTags };
type ParsedElement = Parsed<OsmNode> | Parsed<OsmWay> | Parsed<OsmRelation>;

/** `OSMTransform` throws on malformed input; this reports it as a stream error instead. */
class OsmParserStream extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('malformed block', { cause }));
    }
  }
}

async function visitElements(
  filePath: string,
  withTags: boolean,
  visitElement: (element: ParsedElement) => void,
): Promise<void> {
  try {
    await pipeline(
      createReadStream(filePath),
      new OsmParserStream({ withTags }),
      async (blocks: AsyncIterable<ParsedElement[]>) => {
        for await (const block of blocks) block.forEach(visitElement);
      },
    );
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    const problem = `is not a complete OSM PBF file (${reason})`;
    throw new CityInputError({ fileName: basename(filePath), problem }, { cause });
  }
}

function listMemberIds(relations: readonly OsmRelation[], type: OsmElementType): number[] {
  return relations.flatMap(({ members }) =>
    members.filter((member) => member.type === type).map(({ ref }) => ref),
  );
}

/**
 * Reads the elements whose tags match `isMatch` in two passes: first the elements, then the
 * coordinates of only the nodes that they refer to.
 */
export async function readOsmExtract(filePath: string, isMatch: OsmTagFilter): Promise<OsmExtract> {
  const { nodes, ways, relations, memberWays } = await readMatchingElements(filePath, isMatch);

  const nodeIds = listMemberIds(relations, 'node');
  for (const way of [...ways, ...memberWays.values()]) {
    for (const nodeId of way.refs) nodeIds.push(nodeId);
  }
  const coordinateTable = new NodeCoordinateTable(nodeIds);
  await visitElements(filePath, false, (element) => {
    if (element.type === 'node') {
      coordinateTable.setCoordinate(element.id, element.lat, element.lon);
    }
  });

  return {
    nodes,
    ways,
    relations,
    memberWays,
    getNodeCoordinate: (nodeId) => coordinateTable.getCoordinate(nodeId),
  };
}

async function readMatchingElements(
  filePath: string,
  isMatch: OsmTagFilter,
): Promise<Omit<OsmExtract, 'getNodeCoordinate'>> {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  // Relations come last in a file, so any way may still turn out to be a member.
  const waysById = new Map<number, OsmWay>();
  const emptyTags = {};

  await visitElements(filePath, true, (element) => {
    const { tags } = element;
    if (!tags || !isMatch(tags, element.type)) {
      if (element.type === 'way') waysById.set(element.id, { ...element, tags: emptyTags });
    } else if (element.type === 'node') {
      nodes.push({ ...element, tags });
    } else if (element.type === 'relation') {
      relations.push({ ...element, tags });
    } else {
      const way = { ...element, tags };
      ways.push(way);
      waysById.set(way.id, way);
    }
  });

  const memberWays = new Map<number, OsmWay>();
  for (const wayId of listMemberIds(relations, 'way')) {
    const way = waysById.get(wayId);
    if (way) memberWays.set(wayId, way);
  }
  return { nodes, ways, relations, memberWays };
}
