import { type Line, type Stop, toCoordinate } from '@ochava/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';

import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import type { MapMarker } from '@/core/map/map-canvas-props';
import { useTheme } from '@/core/theme/theme';
import { findStopBearing } from '@/core/transit/stop-bearing';

const MAX_MARKER_COUNT = 30;

/** Returns a marker for each stop that points in its direction of travel. Its id is the stop's. */
export function useStopMarkers(
  stops: readonly Stop[] | undefined,
  lines: readonly Line[] | undefined,
): MapMarker[] | undefined {
  const { colors } = useTheme();
  return useMemo(
    () =>
      stops?.slice(0, MAX_MARKER_COUNT).map((stop) => {
        const line = lines?.find(({ id }) => id === stop.lineIds[0]);
        return {
          id: stop.id,
          coordinate: toCoordinate(stop),
          icon: line ? VEHICLE_ICONS[line.vehicleType] : Signpost,
          color: stop.hasNoBoarding ? colors.neutral : colors.primary,
          iconColor: colors.onPrimary,
          size: 'small',
          bearing: findStopBearing(stop, lines ?? []),
        };
      }),
    [stops, lines, colors],
  );
}
