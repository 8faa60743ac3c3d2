import { type Alert, type Coordinate, findAffectedPaths, toCoordinate } from '@ochava/contract';
import { useMemo } from 'react';

import { useCity } from '@/core/api/city-context';
import type { StopLookup } from '@/core/api/use-stop-lookup';
import type { MapCanvasProps } from '@/core/map/map-canvas-props';
import { MAP_PALETTES } from '@/core/map/map-palette';
import {
  createClosureMarkers,
  createCutStopPoints,
  createRouteLines,
  removeRepeatedPatterns,
} from '@/core/map/route-scene';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';

import type { AffectedDirection } from '../../domain/alert-details';

const CITY_ZOOM = 12;

function listAffectedCoordinates(
  { direction, effects }: AffectedDirection,
  getStop: StopLookup,
): Coordinate[] {
  return effects.flatMap(({ segment }) => [
    ...findAffectedPaths(direction.shape, segment, getStop).flat(),
    ...(segment.shape ?? []),
  ]);
}

/**
 * Returns the scene of the affected lines with the alert applied, and a focus on the affected
 * segments.
 */
export function useAlertMap(
  alert: Alert,
  affectedDirections: readonly AffectedDirection[],
  getStop: StopLookup,
): Pick<MapCanvasProps, 'scene' | 'focus'> {
  const { colorScheme } = useTheme();
  const { center } = useCity();

  return useMemo(() => {
    const palette = MAP_PALETTES[colorScheme];
    const lines = affectedDirections.flatMap(
      ({ line, direction: { directionId, shape }, effects }) => {
        const color = getLineColors(line.color, colorScheme).fill;
        return createRouteLines({
          id: `${line.id} ${directionId}`,
          shape,
          color,
          effects,
          getStop,
          palette,
        });
      },
    );
    const effects = affectedDirections.flatMap((affected) => affected.effects);
    const markers = createClosureMarkers({ effects, getStop, palette });

    const coordinates = [
      ...affectedDirections.flatMap((affected) => listAffectedCoordinates(affected, getStop)),
      ...markers.map(({ coordinate }) => coordinate),
    ];
    // The count changes when the lines or the stops finish loading.
    const key = `${alert.id} ${alert.version} ${coordinates.length}`;
    const focus =
      coordinates.length > 0
        ? { key, coordinates }
        : { key, coordinates: [toCoordinate(center)], zoom: CITY_ZOOM };
    const points = createCutStopPoints({ effects, getStop, palette });
    return { scene: { lines: removeRepeatedPatterns(lines), points, markers }, focus };
  }, [alert, affectedDirections, getStop, colorScheme, center]);
}
