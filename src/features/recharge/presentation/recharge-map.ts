import { type Point, type RechargePoint, toCoordinate } from '@ochava/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';

import type { MapFocus, MapScene } from '@/core/map/map-canvas-props';
import { useTheme } from '@/core/theme/theme';

import { isPointOpen } from '../domain/nearby-points';

const OPEN_POINT_RADIUS = 9;
const FOCUSED_POINT_COUNT = 5;

interface SceneInput {
  readonly points: readonly RechargePoint[];
  readonly selectedPoint: RechargePoint | undefined;
  readonly localMinute: number;
}

export function useRechargeScene({ points, selectedPoint, localMinute }: SceneInput): MapScene {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      points: points.map((point) => ({
        id: point.id,
        coordinate: toCoordinate(point),
        // A point that is not open is a smaller ring, so the two differ in more than colour.
        ...(isPointOpen(point, localMinute)
          ? { color: colors.primary, radius: OPEN_POINT_RADIUS }
          : { color: colors.surface, strokeColor: colors.neutral }),
      })),
      clusterStyle: { color: colors.primary, labelColor: colors.onPrimary },
      markers: selectedPoint && [
        {
          id: selectedPoint.id,
          coordinate: toCoordinate(selectedPoint),
          icon: Wallet,
          color: isPointOpen(selectedPoint, localMinute) ? colors.primary : colors.neutral,
          iconColor: colors.onPrimary,
          size: 'large',
        },
      ],
    }),
    [points, selectedPoint, localMinute, colors],
  );
}

interface FocusInput {
  /** The points of the list, in order of distance. */
  readonly listedPoints: readonly RechargePoint[];
  readonly selectedPoint: RechargePoint | undefined;
  readonly origin: Point;
  /** Changes when `origin` becomes another place, but not when the rider moves. */
  readonly originKey: string;
}

/**
 * Returns a focus on the selected point, or on `origin` and its nearest points if none is selected.
 */
export function getRechargeFocus({
  listedPoints,
  selectedPoint,
  origin,
  originKey,
}: FocusInput): MapFocus {
  if (selectedPoint)
    return { key: `point ${selectedPoint.id}`, coordinates: [toCoordinate(selectedPoint)] };
  return {
    key: `list ${originKey} ${listedPoints.length > 0}`,
    coordinates: [origin, ...listedPoints.slice(0, FOCUSED_POINT_COUNT)].map(toCoordinate),
  };
}
