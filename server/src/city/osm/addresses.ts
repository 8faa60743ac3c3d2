import { createPolyline, getPointAlong } from '@ochava/contract';
import type { HouseNumber } from '@ochava/engine/search/packed-geometry.ts';

import { getElementCenter } from './element-center.ts';
import {
  getWayCoordinates,
  type OsmExtract,
  type OsmNode,
  type OsmTags,
  type OsmWay,
} from './osm-elements.ts';

export interface OsmAddress extends HouseNumber {
  readonly streetName: string | undefined;
  readonly isBis: boolean;
}

export function isAddress(tags: OsmTags): boolean {
  return 'addr:housenumber' in tags || 'addr:interpolation' in tags;
}

/** The leading digits: "1250 bis" and "1250-1254" are 1250. */
function parseHouseNumber(tags: OsmTags): number | undefined {
  const digits = /^\d+/.exec(tags['addr:housenumber'] ?? '');
  return digits ? Number(digits[0]) : undefined;
}

function hasBisNumber(tags: OsmTags): boolean {
  return /\d ?bis\b/i.test(tags['addr:housenumber'] ?? '');
}

/**
 * Search interpolates in a straight line between known numbers. One extra number near each bend of
 * an interpolation way makes it follow the way, without storing every number.
 */
function listInterpolationAddresses(
  extract: OsmExtract,
  way: OsmWay,
  nodesById: ReadonlyMap<number, OsmNode>,
): OsmAddress[] {
  const numberStep = ['odd', 'even'].includes(way.tags['addr:interpolation'] ?? '') ? 2 : 1;
  const anchors = way.refs.flatMap((nodeId, index) => {
    const node = nodesById.get(nodeId);
    const number = node && parseHouseNumber(node.tags);
    return node && number !== undefined ? [{ index, number, tags: node.tags }] : [];
  });

  return anchors.flatMap((from, anchorIndex) => {
    const to = anchors[anchorIndex + 1];
    if (!to || to.number === from.number) return [];
    const isBis = hasBisNumber(from.tags);
    if (isBis !== hasBisNumber(to.tags)) return [];
    const refs = way.refs.slice(from.index, to.index + 1);
    const polyline = createPolyline(getWayCoordinates(extract, { ...way, refs }));
    const metersPerNumber = polyline.lengthM / (to.number - from.number);

    return polyline.segments.slice(1).map(({ startM }) => {
      const increment = Math.round(startM / metersPerNumber / numberStep) * numberStep;
      return {
        number: from.number + increment,
        isBis,
        streetName: from.tags['addr:street'] ?? way.tags['addr:street'],
        ...getPointAlong(polyline, increment * metersPerNumber),
      };
    });
  });
}

export function listAddresses(extract: OsmExtract): OsmAddress[] {
  const interpolationWays = extract.ways.filter(({ tags }) => 'addr:interpolation' in tags);
  const interpolatedStreetsByNodeId = new Map(
    interpolationWays.flatMap(({ refs, tags }) => refs.map((id) => [id, tags['addr:street']])),
  );
  const mappedAddresses = [...extract.nodes, ...extract.ways, ...extract.relations].flatMap(
    (element) => {
      const number = parseHouseNumber(element.tags);
      if (number === undefined) return [];
      const center = getElementCenter(extract, element);
      const streetName =
        element.tags['addr:street'] ??
        (element.type === 'node' ? interpolatedStreetsByNodeId.get(element.id) : undefined);
      return center ? [{ number, isBis: hasBisNumber(element.tags), streetName, ...center }] : [];
    },
  );

  const nodesById = new Map(extract.nodes.map((node) => [node.id, node]));
  return [
    ...mappedAddresses,
    ...interpolationWays.flatMap((way) => listInterpolationAddresses(extract, way, nodesById)),
  ];
}
