import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ThemeContext, THEMES } from '@/core/theme/theme';

const GLOW_COLOR = '#12603A';

/**
 * The Voice screen's theme, which is always dark and has translucent surfaces over the gradient.
 */
const VOICE_THEME = {
  ...THEMES.dark,
  colors: {
    ...THEMES.dark.colors,
    background: '#06140D',
    surface: '#FFFFFF1A',
    divider: '#FFFFFF14',
    textSecondary: '#BCCCC2',
    primaryTint: '#53D38A29',
    neutralTint: '#FFFFFF1A',
    neutral: '#BCCCC2',
  },
};

export function Backdrop({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.backdrop}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="voice-glow" cx="50%" cy="76%" r="62%">
            <Stop offset={0} stopColor={GLOW_COLOR} stopOpacity={0.95} />
            <Stop offset={0.55} stopColor={GLOW_COLOR} stopOpacity={0.45} />
            <Stop offset={1} stopColor={GLOW_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#voice-glow)" />
      </Svg>
      <ThemeContext value={VOICE_THEME}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: VOICE_THEME.colors.background },
});
