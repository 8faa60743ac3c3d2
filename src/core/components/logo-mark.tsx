import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { buildCutCornerPath } from './cut-corner-path';

const OUTLINE_PATH = buildCutCornerPath({ width: 100, height: 100, radius: 25, cut: 32 });

export function LogoMark({ size }: { readonly size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={OUTLINE_PATH} fill={colors.primary} />
      <Circle cx={48} cy={54} r={20} fill="none" stroke={colors.onPrimary} strokeWidth={12} />
    </Svg>
  );
}
