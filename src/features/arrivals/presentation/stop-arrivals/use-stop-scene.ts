import { findAlertEffects, isObservationFresh, type Stop, toCoordinate } from '@ochava/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';

import { getLinesQuery } from '@/core/api/city-queries';
import { useActiveAlerts } from '@/core/api/use-active-alerts';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useStopLookup } from '@/core/api/use-stop-lookup';
import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import type { MapLine, MapMarker, MapScene } from '@/core/map/map-canvas-props';
import { MAP_PALETTES } from '@/core/map/map-palette';
import { createRouteLines } from '@/core/map/route-scene';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';
import type { ArrivalGroup } from '@/core/transit/arrival-groups';

function useRouteLines(group: ArrivalGroup | undefined): MapLine[] {
  const { colorScheme } = useTheme();
  const activeAlerts = useActiveAlerts();
  const getStop = useStopLookup();
  const line = useApiQuery(getLinesQuery).data?.find(({ id }) => id === group?.line.id);
  const direction = line?.directions.find(({ directionId }) => directionId === group?.directionId);

  return useMemo(() => {
    if (!line || !direction) return [];
    return createRouteLines({
      id: line.id,
      shape: direction.shape,
      color: getLineColors(line.color, colorScheme).fill,
      effects: findAlertEffects(activeAlerts, {
        lineId: line.id,
        directionId: direction.directionId,
      }),
      getStop,
      palette: MAP_PALETTES[colorScheme],
    });
  }, [line, direction, activeAlerts, getStop, colorScheme]);
}

/** The stop, the route of `highlightedGroup`, and the next vehicle of each row; a vehicle's marker id is its group's key. */
export function useStopScene(
  stop: Stop,
  groups: readonly ArrivalGroup[],
  highlightedGroup: ArrivalGroup | undefined,
): MapScene {
  const { colors, colorScheme } = useTheme();
  const now = useNow();
  const lines = useRouteLines(highlightedGroup);

  const vehicleMarkers = groups.flatMap(({ key, line, running }): MapMarker | [] => {
    const position = running[0]?.arrival.vehiclePosition;
    if (!position || !isObservationFresh(position.observedAt, now)) return [];
    const { fill, onFill } = getLineColors(line.color, colorScheme);
    return {
      id: key,
      coordinate: toCoordinate(position),
      icon: VEHICLE_ICONS[line.vehicleType],
      color: fill,
      iconColor: onFill,
      size: 'small',
      label: line.shortName,
      bearing: position.bearing,
    };
  });
  const stopMarker: MapMarker = {
    id: 'stop',
    coordinate: toCoordinate(stop),
    icon: Signpost,
    color: colors.text,
    iconColor: colors.surface,
  };

  return { lines, markers: [...vehicleMarkers, stopMarker] };
}
