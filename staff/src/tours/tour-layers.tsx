import type { Coordinate, Tour } from '@ochava/contract';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/core/theme/theme';

import { PathLayer, Pin } from '../map/map-features.tsx';

interface TourLayersProps extends Pick<Tour, 'points' | 'pointNames' | 'mode' | 'route'> {
  readonly onMovePoint?: (index: number, coordinate: Coordinate) => void;
}

/** Draws the numbered points, joined by the street route or, without one, by a dashed line. */
export function TourLayers(props: TourLayersProps): ReactElement {
  const { points, pointNames, mode, route, onMovePoint } = props;
  const tone = mode === 'bike' ? 'bike' : 'accent';
  const color = useTheme().colors[tone];
  const paths = useMemo(
    () =>
      (route?.legs.map(({ geometry }) => geometry) ?? [points]).map((shape) => ({ shape, color })),
    [route, points, color],
  );
  return (
    <>
      <PathLayer id="tour" paths={paths} width={4} isDashed={!route} />
      {points.map((point, index) => (
        <Pin
          key={index}
          coordinate={point}
          label={pointNames[index] ?? ''}
          tone={tone}
          onMove={onMovePoint && ((coordinate) => onMovePoint(index, coordinate))}
        >
          {index + 1}
        </Pin>
      ))}
    </>
  );
}
