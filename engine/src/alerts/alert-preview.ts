import {
  type AffectedSegment,
  alertSchema,
  type Coordinate,
  findAffectedPaths,
  type Point,
} from '@ochava/contract';
import { z } from 'zod';

import type { LineNetwork } from './line-network.ts';

const positionSchema = z.tuple([z.number(), z.number()]).describe('[lon, lat]');

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.union([
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: z.array(positionSchema) }),
  ]),
  properties: z.looseObject({
    role: z.enum(['detour', 'affectedSegment', 'closedStop', 'replacementStop']),
  }),
});
type Feature = z.infer<typeof featureSchema>;

export const alertPreviewSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
  affectedSegments: alertSchema.shape.affectedSegments,
});

/** GeoJSON viewers apply these colors through the simplestyle `stroke` and `marker-color` properties. */
const OPEN_COLOR = '#D96A00';
const CLOSED_COLOR = '#B8241B';

function createLineFeature(
  path: readonly Coordinate[],
  properties: Feature['properties'],
): Feature {
  const coordinates = path.map(([lat, lon]): [number, number] => [lon, lat]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

function createPointFeature({ lat, lon }: Point, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function convertSegment(segment: AffectedSegment, network: LineNetwork): Feature[] {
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

export function createAlertPreview(
  affectedSegments: AffectedSegment[],
  network: LineNetwork,
): z.infer<typeof alertPreviewSchema> {
  const features = affectedSegments.flatMap((segment) => convertSegment(segment, network));
  return { type: 'FeatureCollection', features, affectedSegments };
}
