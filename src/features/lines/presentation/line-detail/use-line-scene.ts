import { toCoordinate } from '@ochava/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';

import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import type { MapMarker, MapPoint, MapScene } from '@/core/map/map-canvas-props';
import { MAP_PALETTES, MAP_WHITE } from '@/core/map/map-palette';
import { createRouteLines } from '@/core/map/route-scene';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';

import { isInsideCut } from '../../domain/line-timeline';
import type { LineRoute } from './use-line-route';

const TERMINUS_STYLE = { radius: 8, minZoom: 0 };
const STOP_STYLE = { radius: 3, minZoom: 11 };

/** A stop's id is its timeline key, and a vehicle's id is its trip id. */
export function useLineScene(route: LineRoute): MapScene {
  const { line, direction, effects, timeline, vehicles, getStop } = route;
  const { colors, colorScheme } = useTheme();
  const palette = MAP_PALETTES[colorScheme];
  const { fill: color, onFill } = useMemo(
    () => getLineColors(line.color, colorScheme),
    [line.color, colorScheme],
  );

  const lines = useMemo(
    () =>
      createRouteLines({ id: 'route', shape: direction.shape, color, effects, getStop, palette }),
    [direction, color, effects, getStop, palette],
  );
  const points = useMemo(
    () =>
      timeline.map((entry): MapPoint => ({
        id: entry.key,
        coordinate: toCoordinate(entry.stop),
        color: MAP_WHITE,
        strokeColor: entry.closure || isInsideCut(entry) ? palette.cut : color,
        ...(entry.incomingHop && entry.outgoingHop ? STOP_STYLE : TERMINUS_STYLE),
      })),
    [timeline, color, palette],
  );
  const markers = vehicles.map(({ tripId, position }): MapMarker => ({
    id: tripId,
    coordinate: toCoordinate(position),
    icon: VEHICLE_ICONS[line.vehicleType],
    color,
    iconColor: onFill,
    size: 'small',
    bearing: position.bearing,
  }));
  const temporaryStopMarkers = timeline
    .filter(({ temporaryAlertId }) => temporaryAlertId !== undefined)
    .map(({ key, stop }): MapMarker => ({
      id: key,
      coordinate: toCoordinate(stop),
      icon: Signpost,
      color: colors.warning,
      iconColor: colors.surface,
      size: 'small',
    }));
  return { lines, points, markers: [...temporaryStopMarkers, ...markers] };
}
