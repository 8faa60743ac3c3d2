import { calculateBounds, type Coordinate, toPoint } from '@ochava/contract';
import type { GazetteerTown } from '@ochava/engine/search/gazetteer.ts';
import { splitIntoWords } from '@ochava/engine/search/search-words.ts';
import { isEnclosed } from '@ochava/engine/search/towns.ts';

import { getElementOutline } from './element-center.ts';
import type { OsmExtract, OsmNode, OsmTags } from './osm-elements.ts';

/** Higher levels are districts and neighborhoods. */
const MAX_TOWN_ADMIN_LEVEL = 8;

export function isAdministrativeBoundary(tags: OsmTags): boolean {
  return tags.boundary === 'administrative' && Number(tags.admin_level) <= MAX_TOWN_ADMIN_LEVEL;
}

function hasTownName(tags: OsmTags, townName: string): boolean {
  const words = splitIntoWords(tags.name ?? '');
  return splitIntoWords(townName).every((word) => words.includes(word));
}

/** The innermost complete boundary that has the town's name and encloses its center. */
function findBoundary(extract: OsmExtract, town: OsmNode, name: string): Coordinate[][] {
  return (
    extract.relations
      .filter(({ tags }) => isAdministrativeBoundary(tags) && hasTownName(tags, name))
      .toSorted((left, right) => Number(right.tags.admin_level) - Number(left.tags.admin_level))
      .map((relation) => getElementOutline(extract, relation))
      .find((outline) => isEnclosed(town, outline)) ?? []
  );
}

export function buildGazetteerTowns(extract: OsmExtract): GazetteerTown[] {
  return extract.nodes.flatMap((node) => {
    const { name, place = '' } = node.tags;
    if (!name || !['city', 'town', 'village'].includes(place)) return [];
    const boundary = findBoundary(extract, node, name);
    const bounds = calculateBounds([node, ...boundary.flat().map(toPoint)]);
    return { name, lat: node.lat, lon: node.lon, boundary, bounds };
  });
}
