import { type Itinerary, toCoordinate } from '@ochava/contract';
import Flag from 'lucide-react-native/icons/flag';

import { getLegIcon, getLegLineStyle } from '@/core/components/leg-styles';
import type { MapLine, MapMarker, MapPoint, MapScene } from '@/core/map/map-canvas-props';
import { type ColorScheme, THEMES } from '@/core/theme/theme';

import { getLegFillColors } from './leg-fill-colors';

export function buildItineraryScene({ legs }: Itinerary, colorScheme: ColorScheme): MapScene {
  const { colors } = THEMES[colorScheme];
  const lines: MapLine[] = [];
  const points: MapPoint[] = [];
  const markers: MapMarker[] = [];

  legs.forEach((leg, legIndex) => {
    const { fill, onFill } = getLegFillColors(leg, colorScheme);
    const lineStyle = getLegLineStyle(leg, colorScheme);
    const id = `leg-${legIndex}`;
    const ring = { color: colors.surface, strokeColor: lineStyle.color };
    lines.push({ id, coordinates: leg.geometry, ...lineStyle });
    if (legIndex === 0) points.push({ id: 'origin', coordinate: toCoordinate(leg.from), ...ring });
    if (leg.mode !== 'walk') {
      markers.push({
        id,
        coordinate: toCoordinate(leg.from),
        icon: getLegIcon(leg),
        color: fill,
        iconColor: onFill,
        size: 'small',
        label: leg.mode === 'bus' ? leg.line.shortName : undefined,
      });
      points.push({ id, coordinate: toCoordinate(leg.to), ...ring });
    }
    if (legIndex === legs.length - 1) {
      markers.push({
        id: 'destination',
        coordinate: toCoordinate(leg.to),
        icon: Flag,
        color: colors.text,
        iconColor: colors.surface,
      });
    }
  });
  return { lines, points, markers };
}
