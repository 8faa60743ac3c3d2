import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { RADII, TRANSITION_DURATION_MS } from '../theme/tokens';
import { ListRow } from './list-row';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 4;

/**
 * Draws a non-interactive switch. The row is the control, and a native switch would nest a second
 * one.
 */
function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.divider }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.textSecondary },
          thumbStyle,
        ]}
      />
    </View>
  );
}

interface SwitchRowProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
