import type { MultiPolygon, Polygon } from 'geojson';
import convertOsmToGeoJson from 'osm2geojson-lite';

import {
  getWayCoordinates,
  type OsmElementType,
  type OsmExtract,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../osm/osm-elements.ts';
import { createAreaLabel } from './area-label.ts';
import { type BasemapFeature, toPosition } from './basemap-feature.ts';
import { classifyArea, classifyLabel, classifyLine, isCoastline } from './classify-tags.ts';

export function isBasemapElement(tags: OsmTags, type: OsmElementType): boolean {
  if (type === 'node') return 'place' in tags && classifyLabel(tags) !== undefined;

  const isArea = (classifyArea(tags) ?? classifyLabel(tags)) !== undefined;
  if (type === 'relation') return isArea && tags.type === 'multipolygon';
  return isArea || isCoastline(tags) || classifyLine(tags) !== undefined;
}

function createAreaFeatures(tags: OsmTags, geometry: Polygon | MultiPolygon): BasemapFeature[] {
  const areaClass = classifyArea(tags);
  return [areaClass && { ...areaClass, geometry }, createAreaLabel(tags, geometry)].filter(
    (feature) => feature !== undefined,
  );
}

function convertNode({ lat, lon, tags }: OsmNode): BasemapFeature[] {
  const labelClass = classifyLabel(tags);
  if (!labelClass) return [];
  return [{ ...labelClass, name: tags.name, geometry: { type: 'Point', coordinates: [lon, lat] } }];
}

function convertWay(extract: OsmExtract, way: OsmWay): BasemapFeature[] {
  const coordinates = getWayCoordinates(extract, way).map(toPosition);
  const isClosed = way.refs.at(0) === way.refs.at(-1) && coordinates.length >= 4;
  const areaFeatures = isClosed
    ? createAreaFeatures(way.tags, { type: 'Polygon', coordinates: [coordinates] })
    : [];
  if (areaFeatures.length > 0) return areaFeatures;

  const lineClass = classifyLine(way.tags);
  if (!lineClass || coordinates.length < 2) return [];
  return [{ ...lineClass, name: way.tags.name, geometry: { type: 'LineString', coordinates } }];
}

function convertRelation(extract: OsmExtract, relation: OsmRelation): BasemapFeature[] {
  const members = relation.members.flatMap((member) => {
    const way = member.type === 'way' ? extract.memberWays.get(member.ref) : undefined;
    if (!way) return [];
    const geometry = getWayCoordinates(extract, way).map(([lat, lon]) => ({ lat, lon }));
    return geometry.length > 1 ? { ...member, role: member.role || 'outer', geometry } : [];
  });
  const collection = convertOsmToGeoJson(
    { elements: [{ ...relation, members }] },
    { completeFeature: true },
  );
  if (collection?.type !== 'FeatureCollection') return [];

  return collection.features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' || geometry.type === 'MultiPolygon'
      ? createAreaFeatures(relation.tags, geometry)
      : [],
  );
}

/** The features of every layer except `coast`, which depends on the basemap's bounds. */
export function extractFeatures(extract: OsmExtract): BasemapFeature[] {
  return [
    ...extract.relations.flatMap((relation) => convertRelation(extract, relation)),
    ...extract.ways.flatMap((way) => convertWay(extract, way)),
    ...extract.nodes.flatMap(convertNode),
  ];
}
