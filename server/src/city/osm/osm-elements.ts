import type { Coordinate } from '@ochava/contract';

export type OsmElementType = 'node' | 'way' | 'relation';
export type OsmTags = Readonly<Record<string, string>>;

export interface OsmNode {
  readonly type: 'node';
  readonly id: number;
  readonly lat: number;
  readonly lon: number;
  readonly tags: OsmTags;
}

export interface OsmWay {
  readonly type: 'way';
  readonly id: number;
  /** Node ids, in order. */
  readonly refs: readonly number[];
  readonly tags: OsmTags;
}

export interface OsmRelation {
  readonly type: 'relation';
  readonly id: number;
  readonly members: readonly {
    readonly type: OsmElementType;
    readonly ref: number;
    readonly role: string;
  }[];
  readonly tags: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** The elements that matched a tag filter, with everything that their geometry refers to. */
export interface OsmExtract {
  readonly nodes: readonly OsmNode[];
  readonly ways: readonly OsmWay[];
  readonly relations: readonly OsmRelation[];
  /** The member ways of `relations` by id. One that did not match the filter has empty tags. */
  readonly memberWays: ReadonlyMap<number, OsmWay>;
  /** Returns undefined for a node that was clipped from the file. */
  readonly getNodeCoordinate: (nodeId: number) => Coordinate | undefined;
}

/** Omits nodes that were clipped from the file. */
export function getWayCoordinates(extract: OsmExtract, way: OsmWay): Coordinate[] {
  return way.refs.map(extract.getNodeCoordinate).filter((coordinate) => coordinate !== undefined);
}
