import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../theme/theme';

/** Hexadecimal alpha that keeps AA text contrast over any part of the blurred map. */
const TRANSLUCENT_ALPHA = 'E6';

/** The sheet's background: blurred on iOS, and opaque on Android, which cannot blur the map view. */
export function SheetSurface({ children, ...viewProps }: ViewProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isBlurred = Platform.OS === 'ios';
  const backgroundColor = colors.surface + (isBlurred ? TRANSLUCENT_ALPHA : '');
  return (
    <View {...viewProps}>
      {isBlurred && <BlurView tint={colorScheme} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      {children}
    </View>
  );
}
