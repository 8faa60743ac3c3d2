import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';

const ICON_TO_CIRCLE_RATIO = 0.55;

interface IconCircleProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'primary',
  size = 38,
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon size={Math.round(size * ICON_TO_CIRCLE_RATIO)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
