import { calculateDistanceMeters, type Coordinate, toPoint } from '@ochava/contract';
import type { Feature } from 'geojson';
import { z } from 'zod';

import { fromLngLat } from './lng-lat';
import type { MapFeatureReference } from './map-canvas-props';

type PressTarget = MapFeatureReference | { readonly kind: 'cluster'; readonly center: Coordinate };

const pressablePropertiesSchema = z.object({
  kind: z.enum(['line', 'polygon', 'point']),
  id: z.string(),
});

function toPressTarget({ geometry, properties }: Feature): PressTarget | undefined {
  if (geometry.type === 'Point' && properties?.point_count) {
    return { kind: 'cluster', center: fromLngLat(geometry.coordinates) };
  }
  return pressablePropertiesSchema.safeParse(properties).data;
}

/**
 * Returns the nearest point among the pressed features, or the first pressable line or polygon if
 * there is no point.
 */
export function findPressTarget(
  features: readonly Feature[],
  coordinate: Coordinate,
): PressTarget | undefined {
  function measureDistance({ geometry }: Feature): number {
    if (geometry.type !== 'Point') return Number.MAX_SAFE_INTEGER;
    return calculateDistanceMeters(toPoint(coordinate), toPoint(fromLngLat(geometry.coordinates)));
  }
  return [...features]
    .sort((left, right) => measureDistance(left) - measureDistance(right))
    .map(toPressTarget)
    .find((target) => target !== undefined);
}
