import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Line } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

/** A pin for `centerOverlay`. Its tip is at the centre of the drawing, whose lower half is empty. */
export function CenterPin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={40} height={104}>
      <Ellipse cx={20} cy={52} rx={7} ry={3} fill={colors.text} fillOpacity={0.25} />
      <Line
        x1={20}
        y1={30}
        x2={20}
        y2={51}
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={20} cy={18} r={16} fill={colors.danger} stroke={colors.surface} strokeWidth={3} />
      <Circle cx={20} cy={18} r={5} fill={colors.surface} />
    </Svg>
  );
}
