import { basename } from 'node:path';

import type { BikePath, Point } from '@ochava/contract';
import type { Gazetteer } from '@ochava/engine/search/gazetteer.ts';
import { buildStreetGraph } from '@ochava/engine/streets/build-street-graph.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';

import { CityInputError } from '../city-input-error.ts';
import { createBarrierLookup, isObstacleNode } from './barriers.ts';
import { buildBikePaths } from './bike-paths.ts';
import { buildGazetteer, isGazetteerElement } from './build-gazetteer.ts';
import { getDrivingSide } from './driving-side.ts';
import type { OsmElementType, OsmExtract, OsmTags } from './osm-elements.ts';
import { isPedestrianArea, listPedestrianAreaWays } from './pedestrian-areas.ts';
import { readOsmExtract } from './read-osm-extract.ts';
import { buildStreetEdges } from './street-edges.ts';
import { createStreetNameResolver, listStreetWays } from './street-ways.ts';
import { isTurnRestriction, listForbiddenTurns } from './turn-restrictions.ts';
import { isRoutableHighway } from './way-access.ts';

export interface OsmImport {
  readonly streetGraph: StreetGraph;
  readonly bikePaths: BikePath[];
  readonly gazetteer: Gazetteer;
}

interface OsmImportOptions {
  readonly fileName: string;
  /** Determines the driving side, for bike lanes, and the language of intersection names. */
  readonly countryCode: string;
  /** Of a place's entrances, the one nearest to these stops is kept. */
  readonly stops?: readonly Point[];
}

export function compileOsmExtract(
  extract: OsmExtract,
  { fileName, countryCode, stops = [] }: OsmImportOptions,
): OsmImport {
  const streetWays = listStreetWays(extract, getDrivingSide(countryCode));
  const resolveStreetName = createStreetNameResolver(streetWays);
  const edges = buildStreetEdges(
    [...streetWays, ...listPedestrianAreaWays(extract, streetWays)],
    resolveStreetName,
    createBarrierLookup(extract.nodes, streetWays),
  );
  if (edges.length === 0) {
    throw new CityInputError({ fileName, problem: 'has no usable way with a highway tag' });
  }

  const streetGraph = buildStreetGraph(edges, listForbiddenTurns(extract.relations, edges));
  return {
    streetGraph,
    bikePaths: buildBikePaths(streetWays, resolveStreetName),
    gazetteer: buildGazetteer({ extract, streetWays, streetGraph, stops, countryCode }),
  };
}

function isStreetElement(tags: OsmTags, type: OsmElementType): boolean {
  if (type === 'node') return isObstacleNode(tags);
  return type === 'way'
    ? isRoutableHighway(tags)
    : isTurnRestriction(tags) || isPedestrianArea(tags);
}

export function readImportedElements(filePath: string): Promise<OsmExtract> {
  return readOsmExtract(
    filePath,
    (tags, type) => isStreetElement(tags, type) || isGazetteerElement(tags, type),
  );
}

export async function importOsm(
  filePath: string,
  countryCode: string,
  stops?: readonly Point[],
): Promise<OsmImport> {
  const extract = await readImportedElements(filePath);
  return compileOsmExtract(extract, { fileName: basename(filePath), countryCode, stops });
}
