import {
  calculateBounds,
  type Coordinate,
  projectToMercator,
  toPoint,
  type Tour,
} from '@ochava/contract';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Polyline,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';

import { ON_CARD_COLOR } from '@/core/theme/colors';
import { FONT_FAMILIES } from '@/core/theme/typography';

import { getNumberedPoints } from '../domain/tour-points';
import type { TourGradient } from './tour-colors';

const WIDTH = 360;
const HEIGHT = 180;
const MARGIN = 26;
/** Maximum number of numbered points on a cover. More would hide the route. */
const MAX_NUMBER_COUNT = 12;

/** SVG path of a square grid that covers the drawing at any rotation. */
function buildGridPath(spacing: number): string {
  return Array.from({ length: (3 * WIDTH) / spacing }, (_, index) => index * spacing - WIDTH)
    .map((offset) => `M${offset} ${-WIDTH} V${2 * WIDTH} M${-WIDTH} ${offset} H${2 * WIDTH}`)
    .join(' ');
}

const STREET_GRID_PATH = buildGridPath(30);
const AVENUE_GRID_PATH = buildGridPath(120);

/** Returns a function that maps a coordinate into the drawing, with `route` centred and fitted. */
function createProjection(
  route: readonly Coordinate[],
): (coordinate: Coordinate) => [x: number, y: number] {
  const { south, west, north, east } = calculateBounds(route.map(toPoint));
  const topLeft = projectToMercator({ lat: north, lon: west });
  const bottomRight = projectToMercator({ lat: south, lon: east });
  const fittingScale = Math.min(
    (WIDTH - 2 * MARGIN) / (bottomRight.x - topLeft.x),
    (HEIGHT - 2 * MARGIN) / (bottomRight.y - topLeft.y),
  );
  const scale = Number.isFinite(fittingScale) ? fittingScale : 0;

  return (coordinate) => {
    const { x, y } = projectToMercator(toPoint(coordinate));
    return [
      WIDTH / 2 + (x - (topLeft.x + bottomRight.x) / 2) * scale,
      HEIGHT / 2 + (y - (topLeft.y + bottomRight.y) / 2) * scale,
    ];
  };
}

interface TourCoverProps {
  readonly tour: Tour;
  readonly gradient: TourGradient;
}

export function TourCover({ tour, gradient: [startColor, endColor] }: TourCoverProps): ReactNode {
  const gradientId = useId();
  const projectCoordinate = createProjection(tour.points);
  const points = getNumberedPoints(tour);
  const drawnPoints = points.filter(
    ({ number }) => points.length <= MAX_NUMBER_COUNT || number === 1 || number === points.length,
  );

  return (
    <View aria-hidden style={styles.cover}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <G transform="rotate(-14)" stroke={ON_CARD_COLOR} strokeOpacity={0.08}>
          <Path d={STREET_GRID_PATH} strokeWidth={1.5} />
          <Path d={AVENUE_GRID_PATH} strokeWidth={6} />
        </G>
        <Polyline
          points={tour.points.map(projectCoordinate).join(' ')}
          fill="none"
          stroke={ON_CARD_COLOR}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        {drawnPoints.map(({ number, coordinate }) => (
          <G key={number} transform={`translate(${projectCoordinate(coordinate).join(' ')})`}>
            {number === 1 && <Circle r={17} fill={ON_CARD_COLOR} fillOpacity={0.25} />}
            <Circle r={10.5} fill={ON_CARD_COLOR} />
            <Text
              y={4.3}
              fill={endColor}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={12}
              textAnchor="middle"
            >
              {number}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: WIDTH / HEIGHT },
});
