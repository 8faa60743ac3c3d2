import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { buildCutCornerPath } from './cut-corner-path';

const VIEW_WIDTH = 260;
const VIEW_HEIGHT = 150;
const ICON_TO_HEIGHT_RATIO = 0.32;
const TILE_PATH = buildCutCornerPath({ width: 100, height: 100, radius: 24, cut: 27 });
const ROUTE_PATH = 'M22 116 C60 116 52 74 96 74 H164 C208 74 200 36 238 36';

interface IllustrationProps {
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly height: number;
}

/** An icon on Ochava's cut-corner tile, with a dotted route behind it. */
export function Illustration({ icon: Icon, tone, height }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors[tone]}
          strokeOpacity={0.4}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 10"
        />
        <Circle
          cx={18}
          cy={116}
          r={7}
          fill={colors.surface}
          stroke={colors[tone]}
          strokeWidth={4}
        />
        <Circle cx={242} cy={36} r={8} fill={colors[tone]} />
        <Path
          d={TILE_PATH}
          transform="translate(94 14) rotate(12 50 50)"
          fill={colors[tone]}
          fillOpacity={0.18}
        />
        <Path d={TILE_PATH} transform="translate(80 25) rotate(-6 50 50)" fill={colors[tone]} />
      </Svg>
      <View style={styles.iconLayer}>
        <Icon size={height * ICON_TO_HEIGHT_RATIO} color={colors.surface} strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  iconLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
  },
});
