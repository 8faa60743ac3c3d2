import {
  type AffectedSegment,
  type AlertPreview,
  type Coordinate,
  findAffectedPaths,
  type Point,
  type PreviewFeature,
  type PreviewStop,
  toStopReference,
} from '@ochava/contract';

import { removeDuplicates } from '../common/remove-duplicates.ts';
import type { AlertDerivation } from './alert-content.ts';
import type { LineNetwork } from './line-network.ts';

/** GeoJSON viewers apply these colors through the simplestyle `stroke` and `marker-color` properties. */
const OPEN_COLOR = '#D96A00';
const CLOSED_COLOR = '#B8241B';

function createLineFeature(
  path: readonly Coordinate[],
  properties: PreviewFeature['properties'],
): PreviewFeature {
  const coordinates = path.map(([lat, lon]): [number, number] => [lon, lat]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

function createPointFeature(
  { lat, lon }: Point,
  properties: PreviewFeature['properties'],
): PreviewFeature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function convertSegment(segment: AffectedSegment, network: LineNetwork): PreviewFeature[] {
  const { lineId, directionId, fromStopId, toStopId, shape } = segment;
  const [direction] = network.listDirections(lineId, directionId);
  if (!direction) return [];

  const lineProperties = { lineId, directionId, headsign: direction.headsign };
  const affectedPaths = findAffectedPaths(direction.shape, segment, (id) => network.getStop(id));
  const closedStops = segment.closedStopIds.flatMap((stopId) => network.getStop(stopId) ?? []);
  return [
    ...affectedPaths.map((path) =>
      createLineFeature(path, {
        role: 'affectedSegment',
        ...lineProperties,
        fromStopId,
        toStopId,
        stroke: CLOSED_COLOR,
      }),
    ),
    ...(shape
      ? [createLineFeature(shape, { role: 'detour', ...lineProperties, stroke: OPEN_COLOR })]
      : []),
    ...closedStops.map(({ id, code, name, ...point }) =>
      createPointFeature(point, {
        role: 'closedStop',
        ...lineProperties,
        stopId: id,
        code,
        name,
        'marker-color': CLOSED_COLOR,
      }),
    ),
    ...segment.replacementStops.map(({ lat, lon, ...stop }) =>
      createPointFeature(
        { lat, lon },
        { role: 'replacementStop', ...lineProperties, ...stop, 'marker-color': OPEN_COLOR },
      ),
    ),
  ];
}

function listClosedStops(
  segments: readonly AffectedSegment[],
  network: LineNetwork,
): PreviewStop[] {
  const stopIds = new Set(segments.flatMap(({ closedStopIds }) => closedStopIds));
  return [...stopIds]
    .flatMap((stopId) => network.getStop(stopId) ?? [])
    .map((stop) => {
      const closingSegments = segments.filter(({ closedStopIds }) =>
        closedStopIds.includes(stop.id),
      );
      const replacements = closingSegments
        .flatMap(({ replacementStops }) => replacementStops)
        .filter(({ closedStopId }) => closedStopId === stop.id)
        .sort((left, right) => left.distanceM - right.distanceM);
      return {
        ...toStopReference(stop),
        lineIds: [...new Set(closingSegments.map(({ lineId }) => lineId))],
        replacements: removeDuplicates(replacements),
      };
    });
}

export function createAlertPreview(
  { impact, directions, closedStreet }: AlertDerivation,
  network: LineNetwork,
): AlertPreview {
  const affectedSegments = [...impact.affectedSegments, ...(impact.cutSegments ?? [])];
  return {
    type: 'FeatureCollection',
    features: affectedSegments.flatMap((segment) => convertSegment(segment, network)),
    affectedSegments,
    lineIds: impact.lineIds,
    directions,
    closedStreet,
    closedStops: listClosedStops(affectedSegments, network),
    temporaryStops: impact.temporaryStops,
  };
}
