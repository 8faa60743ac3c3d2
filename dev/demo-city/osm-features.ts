import { isDeepStrictEqual } from 'node:util';

import { isInsidePolygon } from '@ochava/contract';

import { findBlocks } from './blocks.ts';
import { createBuildingFeatures } from './buildings.ts';
import { DEMO_CITY } from './city-profile.ts';
import { createFootbridgeFeatures } from './footbridge.ts';
import { interpolateSegment, translatePosition, type Vector } from './geometry.ts';
import { createGolfClubFeatures } from './golf-club.ts';
import { createLandscapeFeatures, createParkFeatures } from './landscape.ts';
import {
  DISTRICTS,
  type Park,
  PARKS,
  RIVER_CENTER_LINE,
  TRAIL_OFFSET_M,
  URBAN_OUTLINE,
} from './layout.ts';
import type { OsmFeature, OsmTags } from './osm-pbf.ts';
import { type Polygon } from './polygons.ts';
import { createProximityPredicate } from './segment-index.ts';
import type { StreetNetwork } from './street-network.ts';

const CITY_LABEL_POSITION: Vector = [450, 700];
/** Keeps a label clear of the stops at its district's main intersection. */
const DISTRICT_LABEL_OFFSET_M = 280;

export function createOsmFeatures(network: StreetNetwork): OsmFeature[] {
  const blocks = findBlocks(network);
  const parksByBlock = new Map(PARKS.map((park) => [findParkBlock(park, blocks), park]));
  return [
    { path: [CITY_LABEL_POSITION], tags: { place: 'city', name: DEMO_CITY.name } },
    ...DISTRICTS.map(({ name, origin }) => ({
      path: [translatePosition(origin, [1, -1], DISTRICT_LABEL_OFFSET_M)],
      tags: { place: 'suburb', name },
    })),
    ...createLandscapeFeatures(),
    ...[...parksByBlock].flatMap(([block, park]) => createParkFeatures(park, block)),
    ...createStreetFeatures(network),
    ...createFootbridgeFeatures(network),
    ...createGolfClubFeatures(network),
    ...createBuildingFeatures(
      network,
      blocks.filter((block) => !parksByBlock.has(block)),
    ),
  ];
}

function findParkBlock({ name, position }: Park, blocks: readonly Polygon[]): Polygon {
  const block = blocks.find((candidate) => isInsidePolygon(position, candidate));
  if (!block) throw new Error(`position [${position.join()}] of park "${name}" is in no block`);
  return block;
}

/** Joins consecutive edges with equal tags into one way. */
function createStreetFeatures({ forwardEdges }: StreetNetwork): OsmFeature[] {
  const isOverRiver = createProximityPredicate(RIVER_CENTER_LINE, TRAIL_OFFSET_M - 10);
  const ways: { path: Vector[]; tags: OsmTags }[] = [];
  for (const edge of forwardEdges) {
    const midpoint = interpolateSegment(edge, 0.5);
    const { cycleway, ...roadTags } = edge.street.tags;
    const tags = {
      ...roadTags,
      ...(cycleway !== undefined && isInsidePolygon(midpoint, URBAN_OUTLINE) && { cycleway }),
      ...(isOverRiver(midpoint) && { bridge: 'yes', layer: '1' }),
    };
    const way = ways.at(-1);
    if (way?.path.at(-1) === edge.from && isDeepStrictEqual(way.tags, tags)) way.path.push(edge.to);
    else ways.push({ path: [edge.from, edge.to], tags });
  }
  return ways;
}
