import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { useTheme } from '@/core/theme/theme';

/** Hides the splash screen and matches the status bar and the window background to the theme. */
export function SystemChrome(): ReactNode {
  const { colors, colorScheme } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
