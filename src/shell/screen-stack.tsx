import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';

export function ScreenStack(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const router = useRouter();

  return (
    // The navigator's theme sets the background colour during a transition.
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <View
        collapsable={false}
        onAccessibilityEscape={() => router.canGoBack() && router.back()}
        style={styles.stack}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            // iOS 26 otherwise starts the back swipe anywhere, including on a map.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
