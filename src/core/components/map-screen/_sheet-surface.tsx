import { BlurView } from 'expo-blur';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { RADII, SHADOWS } from '../../theme/tokens';

/** Hexadecimal alpha that keeps AA text contrast over any part of the blurred map. */
const TRANSLUCENT_ALPHA = 'E6';

/** Blurred on iOS. Opaque elsewhere, because Android cannot blur the map's SurfaceView. */
export function SheetSurface({ children }: PropsWithChildren): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isBlurred = Platform.OS === 'ios';
  return (
    <View style={styles.surface}>
      {isBlurred && <BlurView tint={colorScheme} style={StyleSheet.absoluteFill} />}
      <View
        style={[
          styles.content,
          { backgroundColor: colors.surface + (isBlurred ? TRANSLUCENT_ALPHA : '') },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
    overflow: 'hidden',
  },
  content: { flex: 1 },
});
