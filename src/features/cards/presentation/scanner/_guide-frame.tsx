import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/core/device/card-scanner';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

/** Ratio of width to height of an ISO/IEC 7810 ID-1 card. */
const CARD_ASPECT_RATIO = 1.586;

function buildFramePath(previewSize: Size): string {
  const width = Math.min(previewSize.width, previewSize.height) - 2 * SPACING.lg;
  const height = width / CARD_ASPECT_RATIO;
  const radius = RADII.card;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${(previewSize.width - width) / 2 + radius} ${(previewSize.height - height) / 2}`,
    `h${width - 2 * radius} ${arc} ${radius} ${radius}`,
    `v${height - 2 * radius} ${arc} ${-radius} ${radius}`,
    `h${2 * radius - width} ${arc} ${-radius} ${-radius}`,
    `v${2 * radius - height} ${arc} ${radius} ${-radius} Z`,
  ].join(' ');
}

interface GuideFrameProps {
  readonly previewSize: Size;
  readonly isNumberRecognized: boolean;
}

/** Dims the camera preview around a card-shaped opening at its centre. */
export function GuideFrame({ previewSize, isNumberRecognized }: GuideFrameProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = previewSize;
  const framePath = buildFramePath(previewSize);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${framePath}`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        <Path
          d={framePath}
          fill="none"
          stroke={isNumberRecognized ? colors.primary : colors.text}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
