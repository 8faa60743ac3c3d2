import {
  calculateTourCoverBounds,
  type Coordinate,
  projectToMercator,
  toPoint,
  TOUR_COVER_ASPECT_RATIO,
} from '@ochava/contract';
import { type ReactNode, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  type RectProps,
  Stop,
  Text,
} from 'react-native-svg';

import { ON_CARD_COLOR } from '@/core/theme/colors';
import { FONT_FAMILIES } from '@/core/theme/typography';

import { type BadgeSize, buildPlaceBadges } from '../domain/place-badges';
import type { TranslatedTour } from '../domain/translated-tour';
import type { TourGradient } from './tour-colors';

const WIDTH = 360;
const HEIGHT = WIDTH / TOUR_COVER_ASPECT_RATIO;
/** Maximum number of numbered points on a cover. More would hide the route. */
const MAX_NUMBER_COUNT = 12;
const START_HALO_WIDTH = 6;
const BADGE_HEIGHT = 21;
const CHARACTER_WIDTH = 7;
const BADGE_PADDING = 12;

type Projection = (coordinate: Coordinate) => [x: number, y: number];

/** Returns a function that maps a coordinate into the drawing, with `extent` centred and fitted. */
function createProjection(extent: readonly Coordinate[]): Projection {
  const { west, north, east } = calculateTourCoverBounds(extent);
  const topLeft = projectToMercator({ lat: north, lon: west });
  const scale = WIDTH / (projectToMercator({ lat: north, lon: east }).x - topLeft.x);
  return (coordinate) => {
    const { x, y } = projectToMercator(toPoint(coordinate));
    return [(x - topLeft.x) * scale, (y - topLeft.y) * scale];
  };
}

function buildSvgPath(lines: readonly (readonly Coordinate[])[], projection: Projection): string {
  const formatPoint = (coordinate: Coordinate): string =>
    projection(coordinate)
      .map((value) => value.toFixed(1))
      .join(' ');
  return lines
    .filter((line) => line.length > 1)
    .map((line) => `M${line.map(formatPoint).join('L')}`)
    .join('');
}

function measureBadge(label: string): BadgeSize {
  const width = Math.max(BADGE_HEIGHT, label.length * CHARACTER_WIDTH + BADGE_PADDING);
  return { width, height: BADGE_HEIGHT };
}

function buildRoundedRect(width: number, height: number): RectProps {
  return { x: -width / 2, y: -height / 2, width, height, rx: height / 2 };
}

interface TourCoverProps {
  readonly tour: TranslatedTour;
  readonly gradient: TourGradient;
}

export function TourCover({ tour, gradient: [startColor, endColor] }: TourCoverProps): ReactNode {
  const gradientId = useId();
  const { badges, streetsPath, routePath } = useMemo(() => {
    const projection = createProjection(tour.extent);
    const placeCount = tour.places.length;
    const numberedPoints = tour.places
      .filter(
        ({ number }) => placeCount <= MAX_NUMBER_COUNT || number === 1 || number === placeCount,
      )
      .map(({ number, coordinate }) => {
        const [x, y] = projection(coordinate);
        return { number, x, y };
      });
    return {
      badges: buildPlaceBadges(numberedPoints, measureBadge),
      streetsPath: buildSvgPath(tour.route?.streets ?? [], projection),
      routePath: buildSvgPath([tour.path], projection),
    };
  }, [tour]);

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
        <G fill="none" stroke={ON_CARD_COLOR} strokeLinecap="round" strokeLinejoin="round">
          <Path d={streetsPath} strokeOpacity={0.2} strokeWidth={1} />
          <Path d={routePath} strokeWidth={3.5} />
        </G>
        {badges.map(({ points, label, x, y, width }) => (
          <G key={label} transform={`translate(${x} ${y})`} fill={ON_CARD_COLOR}>
            {points[0]?.number === 1 && (
              <Rect
                {...buildRoundedRect(
                  width + 2 * START_HALO_WIDTH,
                  BADGE_HEIGHT + 2 * START_HALO_WIDTH,
                )}
                fillOpacity={0.25}
              />
            )}
            <Rect {...buildRoundedRect(width, BADGE_HEIGHT)} />
            <Text
              y={4.3}
              fill={endColor}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={12}
              textAnchor="middle"
            >
              {label}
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
